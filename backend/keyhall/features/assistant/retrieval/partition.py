"""Consecutive groups along an array's last axis, such as the sentences of each passage."""

from typing import Self

import numpy as np
from numpy.typing import ArrayLike, NDArray

FloatArray = NDArray[np.float32]
IndexArray = NDArray[np.intp]


class Partition:
    def __init__(self, sizes: ArrayLike) -> None:
        """`sizes` holds the number of items in each group; none may be 0."""
        self.sizes = np.asarray(sizes, np.intp)
        self.starts = np.cumsum(self.sizes) - self.sizes
        # The group of each item.
        self.group_indexes = np.repeat(np.arange(len(self.sizes)), self.sizes)

    def get_slice(self, group_index: int) -> slice:
        start = self.starts[group_index]
        return slice(start, start + self.sizes[group_index])

    def select_groups(self, group_indexes: IndexArray) -> tuple[IndexArray, Self]:
        """Return the indexes of the items in these groups, and the partition of those items."""
        selection = type(self)(self.sizes[group_indexes])
        offsets = np.repeat(self.starts[group_indexes] - selection.starts, selection.sizes)
        return offsets + np.arange(len(offsets)), selection

    def compute_maxima(self, item_values: FloatArray) -> FloatArray:
        return np.maximum.reduceat(item_values, self.starts, axis=-1)

    def repeat_values(self, group_values: FloatArray) -> FloatArray:
        """Give each item the value of its group."""
        return group_values.take(self.group_indexes, axis=-1)

    def spread_maxima(self, item_values: FloatArray) -> FloatArray:
        """Give each item the greatest value in its group."""
        return self.repeat_values(self.compute_maxima(item_values))
