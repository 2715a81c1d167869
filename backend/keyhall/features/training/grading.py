"""The arithmetic of completion, in integers so that no threshold depends on float rounding."""

from collections.abc import Iterable

WATCHED_PERCENT_THRESHOLD = 90
MILLISECONDS_PER_SECOND = 1000

Interval = tuple[int, int]


def divide_half_up(numerator: int, denominator: int) -> int:
    return (2 * numerator + denominator) // (2 * denominator)


def calculate_score(correct_count: int, question_count: int) -> int:
    return divide_half_up(100 * correct_count, question_count)


def merge_intervals(intervals: Iterable[Interval], limit: int) -> list[Interval]:
    """Return the union of `intervals` up to `limit`, as sorted, disjoint intervals."""
    merged: list[Interval] = []
    for start, end in sorted((start, min(end, limit)) for start, end in intervals):
        if start >= end:
            continue
        if merged and start <= merged[-1][1]:
            merged[-1] = (merged[-1][0], max(merged[-1][1], end))
        else:
            merged.append((start, end))
    return merged


def sum_interval_lengths(intervals: Iterable[Interval]) -> int:
    return sum(end - start for start, end in intervals)


def is_video_done(watched_ms: int, duration_ms: int) -> bool:
    return 100 * watched_ms >= WATCHED_PERCENT_THRESHOLD * duration_ms
