"""Slot arithmetic. Instants are in UTC; opening hours are wall-clock times in an office's zone."""

import heapq
from bisect import bisect_left
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from keyhall.core.clock import get_day_end, get_day_start

SLOT_MINUTES = 30
SLOT_DURATION = timedelta(minutes=SLOT_MINUTES)
MAX_BOOKING_DURATION = timedelta(hours=4)
MINUTES_PER_DAY = 24 * 60
ALL_WEEKDAYS = (1, 2, 3, 4, 5, 6, 7)


@dataclass(frozen=True)
class TimeRange:
    """A half-open range: `end` is excluded."""

    start: datetime
    end: datetime

    @property
    def duration(self) -> timedelta:
        return self.end - self.start

    def overlaps(self, other: "TimeRange") -> bool:
        return self.start < other.end and other.start < self.end

    def list_slot_starts(self) -> list[datetime]:
        slot_count = self.duration // SLOT_DURATION
        return [self.start + index * SLOT_DURATION for index in range(slot_count)]


@dataclass(frozen=True)
class OpeningHours:
    time_zone: ZoneInfo
    # Minutes after local midnight; a `to_minute` of MINUTES_PER_DAY is the following midnight.
    from_minute: int
    to_minute: int
    # ISO numbering: Monday is 1.
    weekdays: tuple[int, ...]

    def includes_slot(self, slot_start: datetime) -> bool:
        local_time = slot_start.astimezone(self.time_zone)
        minute = local_time.hour * 60 + local_time.minute
        return (
            local_time.isoweekday() in self.weekdays and self.from_minute <= minute < self.to_minute
        )

    def includes_range(self, time_range: TimeRange) -> bool:
        return all(map(self.includes_slot, time_range.list_slot_starts()))

    def list_open_ranges(self, day: date) -> list[TimeRange]:
        """Return no range for a closed day, and two if a clock change repeats a closed time."""
        slot_starts = get_day_range(day, self.time_zone).list_slot_starts()
        return merge_slots(filter(self.includes_slot, slot_starts))


def get_day_range(day: date, time_zone: ZoneInfo) -> TimeRange:
    return TimeRange(get_day_start(day, time_zone), get_day_end(day, time_zone))


def merge_slots(slot_starts: Iterable[datetime]) -> list[TimeRange]:
    ranges: list[TimeRange] = []
    for slot_start in slot_starts:
        is_adjacent = bool(ranges) and ranges[-1].end == slot_start
        range_start = ranges.pop().start if is_adjacent else slot_start
        ranges.append(TimeRange(range_start, slot_start + SLOT_DURATION))
    return ranges


def is_slot_boundary(instant: datetime, time_zone: ZoneInfo) -> bool:
    local_time = instant.astimezone(time_zone)
    return local_time.minute % SLOT_MINUTES == local_time.second == local_time.microsecond == 0


def has_slot_ended(slot_start: datetime, now: datetime) -> bool:
    return slot_start + SLOT_DURATION <= now


def find_nearest_free_range(
    requested_range: TimeRange,
    search_range: TimeRange,
    hours: OpeningHours,
    booked_ranges: Sequence[TimeRange],
    now: datetime,
) -> TimeRange | None:
    """Return the bookable range of equal duration that starts nearest; the later one on a tie."""
    slot_starts = search_range.list_slot_starts()
    index = bisect_left(slot_starts, requested_range.start)
    starts_by_distance = heapq.merge(
        slot_starts[index:],
        reversed(slot_starts[:index]),
        key=lambda start: abs(start - requested_range.start),
    )
    for start in starts_by_distance:
        candidate = TimeRange(start, start + requested_range.duration)
        if (
            not has_slot_ended(start, now)
            and candidate.end <= search_range.end
            and hours.includes_range(candidate)
            and not any(map(candidate.overlaps, booked_ranges))
        ):
            return candidate
    return None


def format_minute_of_day(minute: int) -> str:
    return f"{minute // 60:02}:{minute % 60:02}"
