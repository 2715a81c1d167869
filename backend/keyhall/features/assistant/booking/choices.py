"""The free rooms, days and times that the assistant offers."""

from collections.abc import Sequence
from datetime import date, timedelta
from math import ceil

from keyhall.core.clock import get_current_time
from keyhall.core.interfaces.assistant import SuggestedReply
from keyhall.features.assistant.booking import formatting
from keyhall.features.assistant.booking.times import DAY_PARTS, MIDNIGHT
from keyhall.features.bookings.models import Space
from keyhall.features.bookings.service.availability import find_alternatives, list_booked_ranges
from keyhall.features.bookings.slots import TimeRange, get_day_range

MAX_SPACE_CHOICE_COUNT = 6
MAX_TIME_CHOICE_COUNT = 6
MAX_DAY_CHOICE_COUNT = 4


def suggest_spaces(spaces: Sequence[Space]) -> list[SuggestedReply]:
    return [
        SuggestedReply(label=formatting.format_space(space), text=space.name)
        for space in spaces[:MAX_SPACE_CHOICE_COUNT]
    ]


def suggest_days(space: Space) -> list[SuggestedReply]:
    now = get_current_time()
    today = now.astimezone(space.time_zone).date()
    days = [today + timedelta(days=offset) for offset in range(8)]
    relative_names = {days[0]: "Today", days[1]: "Tomorrow"}
    labels = [
        relative_names.get(day, formatting.format_day(day))
        for day in days
        if any(item.end > now for item in space.opening_hours.list_open_ranges(day))
    ]
    return [SuggestedReply(label=label, text=label) for label in labels[:MAX_DAY_CHOICE_COUNT]]


def list_free_ranges(
    space: Space, day: date, duration: timedelta, day_part: str | None
) -> list[TimeRange]:
    """Return ranges that do not overlap each other, spread over the rest of `day`."""
    day_range = get_day_range(day, space.time_zone)
    booked_ranges = list_booked_ranges(space, day_range)
    start_minutes = DAY_PARTS[day_part] if day_part else range(MIDNIGHT)
    earliest_start = get_current_time()
    free_ranges = []
    for start in day_range.list_slot_starts():
        candidate = TimeRange(start, start + duration)
        local_start = start.astimezone(space.time_zone)
        if (
            start >= earliest_start
            and local_start.hour * 60 + local_start.minute in start_minutes
            and space.opening_hours.includes_range(candidate)
            and not any(map(candidate.overlaps, booked_ranges))
        ):
            free_ranges.append(candidate)
            earliest_start = candidate.end
    step = 1 if day_part else max(1, ceil(len(free_ranges) / MAX_TIME_CHOICE_COUNT))
    return free_ranges[::step][:MAX_TIME_CHOICE_COUNT]


def suggest_times(space: Space, time_ranges: Sequence[TimeRange]) -> list[SuggestedReply]:
    labels = [formatting.format_times(time_range, space.time_zone) for time_range in time_ranges]
    return [SuggestedReply(label=label, text=label) for label in labels]


def suggest_alternatives(
    space: Space, time_range: TimeRange, head_count: int | None
) -> list[SuggestedReply]:
    alternatives = find_alternatives(space, time_range)
    options = [
        (other, time_range)
        for other in alternatives.other_spaces
        if other.capacity >= (head_count or 0)
    ]
    if alternatives.nearest_range:
        options.insert(0, (space, alternatives.nearest_range))
    replies = []
    for option_space, option_range in options:
        is_same_day = (
            option_range.start.astimezone(space.time_zone).date()
            == time_range.start.astimezone(space.time_zone).date()
        )
        format_when = formatting.format_times if is_same_day else formatting.format_range
        label = f"{option_space.name} · {format_when(option_range, space.time_zone)}"
        replies.append(
            SuggestedReply(label=label, text=formatting.format_request(option_space, option_range))
        )
    return replies
