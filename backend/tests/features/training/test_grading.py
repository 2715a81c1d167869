from decimal import ROUND_HALF_UP, Decimal
from itertools import pairwise

from hypothesis import given
from hypothesis import strategies as st

from keyhall.features.training.grading import calculate_score, merge_intervals, sum_interval_lengths

LIMIT = 100
intervals_strategy = st.lists(st.tuples(st.integers(0, 130), st.integers(0, 130)), max_size=12)


@given(intervals_strategy)
def test_merged_length_counts_each_instant_once(intervals):
    instants = {instant for start, end in intervals for instant in range(start, min(end, LIMIT))}

    assert sum_interval_lengths(merge_intervals(intervals, LIMIT)) == len(instants)


@given(intervals_strategy)
def test_merged_intervals_are_sorted_and_disjoint(intervals):
    merged = merge_intervals(intervals, LIMIT)

    assert all(first[1] < second[0] for first, second in pairwise(merged))


@given(intervals_strategy, intervals_strategy)
def test_merge_result_is_independent_of_order_and_repetition(first, second):
    in_order = merge_intervals(merge_intervals(first, LIMIT) + second, LIMIT)
    late_and_repeated = merge_intervals(merge_intervals(second + first, LIMIT) + first, LIMIT)

    assert in_order == late_and_repeated


@given(st.integers(1, 100).flatmap(lambda total: st.tuples(st.integers(0, total), st.just(total))))
def test_score_rounds_half_up(counts):
    correct_count, question_count = counts
    expected = (Decimal(100 * correct_count) / question_count).quantize(1, ROUND_HALF_UP)

    assert calculate_score(correct_count, question_count) == expected
