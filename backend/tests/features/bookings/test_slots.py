from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from keyhall.features.bookings.slots import (
    ALL_WEEKDAYS,
    MINUTES_PER_DAY,
    SLOT_DURATION,
    SLOT_MINUTES,
    OpeningHours,
    TimeRange,
    find_nearest_free_range,
    get_day_range,
    has_slot_ended,
    is_slot_boundary,
    merge_slots,
)
from tests.features.bookings.factories import CHICAGO, TUESDAY, get_instant

SPRING_DAY, AUTUMN_DAY = date(2027, 3, 14), date(2027, 11, 7)
ORIGIN = datetime(2027, 1, 12, 6, tzinfo=UTC)

# Havana changes its clocks at midnight, Lord Howe by 30 minutes, and Kathmandu is at +05:45.
zone_days = st.one_of(
    st.tuples(
        st.sampled_from(["America/Chicago", "America/Havana"]).map(ZoneInfo),
        st.sampled_from([SPRING_DAY, AUTUMN_DAY]),
    ),
    st.tuples(
        st.just(ZoneInfo("Australia/Lord_Howe")),
        st.sampled_from([date(2027, 4, 4), date(2027, 10, 3)]),
    ),
    st.tuples(
        st.sampled_from(["America/Chicago", "Asia/Kathmandu", "Pacific/Auckland"]).map(ZoneInfo),
        st.dates(date(2027, 1, 1), date(2030, 12, 31)),
    ),
)
minute_pairs = st.lists(
    st.sampled_from(range(0, MINUTES_PER_DAY + 1, SLOT_MINUTES)),
    min_size=2,
    max_size=2,
    unique=True,
).map(sorted)
slot_starts = st.integers(0, 47).map(lambda index: ORIGIN + index * SLOT_DURATION)
time_ranges = st.builds(
    lambda start, slot_count: TimeRange(start, start + slot_count * SLOT_DURATION),
    slot_starts,
    st.integers(1, 8),
)


def list_slot_starts(ranges):
    return [start for time_range in ranges for start in time_range.list_slot_starts()]


@given(time_ranges, time_ranges)
def test_ranges_overlap_exactly_when_they_share_a_slot(first, second):
    shared_slots = set(first.list_slot_starts()) & set(second.list_slot_starts())

    assert first.overlaps(second) == bool(shared_slots)


@given(st.sets(slot_starts).map(sorted))
def test_merging_keeps_every_slot(starts):
    assert list_slot_starts(merge_slots(starts)) == starts


@given(zone_days)
def test_slots_of_a_day_are_local_boundaries_on_that_date(zone_day):
    time_zone, day = zone_day

    starts = get_day_range(day, time_zone).list_slot_starts()

    assert all(is_slot_boundary(start, time_zone) for start in starts)
    assert {start.astimezone(time_zone).date() for start in starts} == {day}


@given(zone_days, minute_pairs)
def test_open_slots_are_those_whose_wall_clock_time_is_within_hours(zone_day, minutes):
    time_zone, day = zone_day
    opening, closing = (f"{minute // 60:02}:{minute % 60:02}" for minute in minutes)
    expected = [
        start
        for start in get_day_range(day, time_zone).list_slot_starts()
        if opening <= f"{start.astimezone(time_zone):%H:%M}" < closing
    ]

    open_ranges = OpeningHours(time_zone, *minutes, ALL_WEEKDAYS).list_open_ranges(day)

    assert list_slot_starts(open_ranges) == expected


@given(time_ranges, st.lists(time_ranges, max_size=6), minute_pairs, st.integers(0, 12 * 60))
def test_nearest_free_range_is_the_closest_bookable_one(requested, booked, minutes, elapsed):
    now = ORIGIN + timedelta(minutes=elapsed)
    hours = OpeningHours(CHICAGO, *minutes, ALL_WEEKDAYS)
    day_range = get_day_range(TUESDAY, CHICAGO)
    open_slots = set(list_slot_starts(hours.list_open_ranges(TUESDAY)))
    free_slots = open_slots - set(list_slot_starts(booked))
    bookable_starts = [
        start
        for start in sorted(free_slots, reverse=True)
        if not has_slot_ended(start, now)
        and free_slots.issuperset(TimeRange(start, start + requested.duration).list_slot_starts())
    ]
    expected = min(bookable_starts, key=lambda start: abs(start - requested.start), default=None)

    nearest = find_nearest_free_range(requested, day_range, hours, booked, now)

    assert nearest == (expected and TimeRange(expected, expected + requested.duration))


@pytest.mark.parametrize(
    ("day", "expected_slot_count"), [(TUESDAY, 48), (SPRING_DAY, 46), (AUTUMN_DAY, 50)]
)
def test_slot_count_follows_daylight_saving(day, expected_slot_count):
    hours = OpeningHours(CHICAGO, 0, MINUTES_PER_DAY, ALL_WEEKDAYS)

    assert len(list_slot_starts(hours.list_open_ranges(day))) == expected_slot_count


def test_slot_ends_thirty_minutes_after_its_start():
    start = get_instant("10:00")

    assert not has_slot_ended(start, get_instant("10:29:59"))
    assert has_slot_ended(start, get_instant("10:30"))
