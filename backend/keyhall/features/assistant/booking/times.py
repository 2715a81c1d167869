"""Extracts clock times and durations from normalized text. Times are minutes after midnight."""

import re
from dataclasses import dataclass

from keyhall.features.assistant.booking.days import remove_match

NOON = 12 * 60
MIDNIGHT = 24 * 60
# Without am or pm, 7 to 11 are morning hours and 12 to 6 afternoon hours.
EARLIEST_IMPLIED_TIME = 7 * 60
DAY_PARTS = {
    "morning": range(NOON),
    "afternoon": range(NOON, 18 * 60),
    "evening": range(17 * 60, MIDNIGHT),
}

_CLOCK = r"(?<![\d:$])(?:2[0-4]|[01]?\d)(?::[0-5]\d)?(?: ?[ap]m)?\b(?![:%])"
CLOCK_PARTS = re.compile(r"(\d+)(?::(\d+))? ?([ap]m)?")
TIME_RANGE = re.compile(rf"({_CLOCK}) *(?:-|to|until|and) *({_CLOCK})")
END_TIME = re.compile(rf"\b(?:until|ending(?: at)?|end at) +({_CLOCK})")
START_TIMES = [
    re.compile(rf"\b(?:at|from|around|starting) +({_CLOCK})"),
    re.compile(rf"(?=\d\d?(?::| ?[ap]m))({_CLOCK})"),
    re.compile(rf"(?<!for )(?<!of )\b({_CLOCK})(?= *$| +(?:for|instead|please|pls|in the)\b)"),
]
HOURS_AND_MINUTES = re.compile(
    r"\b(?:(?P<hours>\d\d?(?:\.\d\d?)?)[ -]?(?:hours?|hrs?|h)(?![a-z])"
    r"(?: ?(?:and )?(?P<extra>\d\d) ?(?:minutes?|mins?|m)\b|(?P<joined>\d\d)\b)?"
    r"|(?P<minutes>\d{1,3})[ -]?(?:minutes?|mins?|m)\b)"
)
DAY_PART = re.compile(r"\b(morning|afternoon|evening)\b")


@dataclass(frozen=True)
class TimeMatch:
    start_minute: int | None
    # An end without a start, as in "until 4", which only an earlier start can resolve.
    end_clock: str | None
    duration_minutes: int | None
    day_part: str | None
    remainder: str


def list_readings(clock: str) -> list[int]:
    """Return the one or two times that `clock` can mean, in ascending order."""
    hour_text, minute_text, meridiem = CLOCK_PARTS.findall(clock)[0]
    hour, minute = int(hour_text), int(minute_text or 0)
    if hour > 12 or (hour_text.startswith("0") and not meridiem):
        return [hour * 60 + minute]
    morning_time = hour % 12 * 60 + minute
    if meridiem:
        return [morning_time + NOON if meridiem == "pm" else morning_time]
    return [morning_time, morning_time + NOON]


def resolve_start(clock: str, day_part: str | None) -> int:
    readings = list_readings(clock)
    if day_part:
        return readings[0] if day_part == "morning" else readings[-1]
    return readings[0] if readings[0] >= EARLIEST_IMPLIED_TIME else readings[-1]


def resolve_duration(start_minute: int, end_clock: str) -> int:
    """Return the minutes to the first reading of `end_clock` after `start_minute`."""
    return min((end - start_minute) % MIDNIGHT for end in list_readings(end_clock))


def resolve_range_start(start_clock: str, end_clock: str, day_part: str | None) -> int:
    if len(list_readings(end_clock)) > 1:
        return resolve_start(start_clock, day_part)
    return min(list_readings(start_clock), key=lambda start: resolve_duration(start, end_clock))


def extract_duration(text: str) -> tuple[int | None, str]:
    match = HOURS_AND_MINUTES.search(text)
    if match is None:
        return None, text
    minutes = int(match["extra"] or match["joined"] or match["minutes"] or 0)
    return round(float(match["hours"] or 0) * 60) + minutes, remove_match(text, match)


def extract_times(text: str) -> TimeMatch:
    duration, text = extract_duration(text)
    day_part = end_clock = None
    if match := DAY_PART.search(text):
        day_part, text = match[1], remove_match(text, match)
    if match := TIME_RANGE.search(text):
        start = resolve_range_start(match[1], match[2], day_part)
        duration = resolve_duration(start, match[2])
        return TimeMatch(start, None, duration, day_part, remove_match(text, match))
    if match := END_TIME.search(text):
        end_clock, text = match[1], remove_match(text, match)
    for pattern in START_TIMES:
        if match := pattern.search(text):
            start = resolve_start(match[1], day_part)
            return TimeMatch(start, end_clock, duration, day_part, remove_match(text, match))
    return TimeMatch(None, end_clock, duration, day_part, text)
