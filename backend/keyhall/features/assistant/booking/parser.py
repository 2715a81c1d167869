"""Reads the space, day and time from a booking request in everyday English."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from pydantic import BaseModel

from keyhall.features.assistant.booking.days import extract_day, remove_match
from keyhall.features.assistant.booking.normalization import normalize_text
from keyhall.features.assistant.booking.space_names import extract_space
from keyhall.features.assistant.booking.times import MIDNIGHT, extract_times, resolve_duration
from keyhall.features.bookings.slots import SLOT_MINUTES

HEAD_COUNT = re.compile(
    r"\b(\d{1,3}) (?:people|persons?|ppl|guests|clients|agents|attendees|seats|of us)\b"
    r"|\b(?:party of|group of|team of|seats|fits) (\d{1,3})\b"
)
# Once the times are gone, the number in "a room for 6" counts people.
BARE_HEAD_COUNT = re.compile(r"\bfor (\d{1,3})\b")
NOW = re.compile(r"\b(?:right now|now|asap)\b")
DELAY = re.compile(r"\bin (?=[\d.]+ ?(?:hours?|hrs?|min))")
# A duration next to one of these changes a value: the factors apply to (start, duration).
ADJUSTMENTS = [
    (re.compile(r"\b(?:earlier|sooner|up)\b"), (-1, 0)),
    (re.compile(r"\b(?:later|back)\b"), (1, 0)),
    (re.compile(r"\b(?:longer|extend|extra|more|another|add)\b"), (0, 1)),
    (re.compile(r"\b(?:shorter|shorten|less)\b"), (0, -1)),
]
DEFAULT_DURATION_MINUTES = 60


class BookingRequest(BaseModel):
    """What the user has said so far. `start_minute` counts from the office's midnight."""

    space_id: UUID | None = None
    day: date | None = None
    start_minute: int | None = None
    duration_minutes: int | None = None
    day_part: str | None = None
    head_count: int | None = None


@dataclass(frozen=True)
class ParsedBooking:
    request: BookingRequest
    end_clock: str | None
    unknown_space_name: str | None
    # The normalized text without the parts that were understood.
    remainder: str

    @property
    def has_space(self) -> bool:
        return bool(self.request.space_id or self.unknown_space_name)

    @property
    def has_day_or_time(self) -> bool:
        return self.request.day is not None or self.request.start_minute is not None

    @property
    def is_empty(self) -> bool:
        return self.request == BookingRequest() and not (self.end_clock or self.has_space)

    def apply_to(self, earlier: BookingRequest) -> BookingRequest:
        """Return `earlier` with the values that this message gave."""
        merged = earlier.model_copy(update=self.request.model_dump(exclude_none=True))
        # "For 2 hours" states a length, whatever else the message says.
        is_difference = not self.has_day_or_time and "for" not in self.remainder.split()
        if self.request.duration_minutes and is_difference:
            merged = adjust_request(merged, earlier, self.remainder)
        if self.unknown_space_name:
            merged.space_id = None
        if self.request.day_part and self.request.start_minute is None:
            merged.start_minute = None
        if self.end_clock and merged.start_minute is not None:
            merged.duration_minutes = resolve_duration(merged.start_minute, self.end_clock)
        return merged


def adjust_request(merged: BookingRequest, earlier: BookingRequest, text: str) -> BookingRequest:
    """Read `merged.duration_minutes` as a difference if `text` says so, as in "an hour later"."""
    factors = next((factors for pattern, factors in ADJUSTMENTS if pattern.search(text)), None)
    if factors is None or earlier.start_minute is None or merged.duration_minutes is None:
        return merged
    start_change, duration_change = (factor * merged.duration_minutes for factor in factors)
    duration = (earlier.duration_minutes or DEFAULT_DURATION_MINUTES) + duration_change
    return merged.model_copy(
        update={
            "start_minute": min(max(earlier.start_minute + start_change, 0), MIDNIGHT),
            "duration_minutes": max(duration, SLOT_MINUTES),
        }
    )


def extract_head_count(pattern: re.Pattern[str], text: str) -> tuple[int | None, str]:
    match = pattern.search(text)
    if match is None:
        return None, text
    return int(next(filter(None, match.groups()))), remove_match(text, match)


def parse_booking(text: str, space_names: Mapping[UUID, str], now: datetime) -> ParsedBooking:
    """`now` is in the office's time zone."""
    names = {space_id: normalize_text(name) for space_id, name in space_names.items()}
    space = extract_space(normalize_text(text), names)
    head_count, remainder = extract_head_count(HEAD_COUNT, space.remainder)
    day_match = extract_day(remainder, now.date())
    times = extract_times(day_match.remainder)
    bare_head_count, remainder = extract_head_count(BARE_HEAD_COUNT, times.remainder)

    day, start_minute = day_match.day, times.start_minute
    current_slot_minute = now.hour * 60 + now.minute // SLOT_MINUTES * SLOT_MINUTES
    if start_minute is None and day in (None, now.date()) and (match := NOW.search(remainder)):
        day, start_minute = now.date(), current_slot_minute
        remainder = remove_match(remainder, match)
    duration = times.duration_minutes
    if duration and day is None and start_minute is None and DELAY.search(day_match.remainder):
        minute = now.hour * 60 + now.minute + duration
        day, start_minute, duration = now.date(), minute // SLOT_MINUTES * SLOT_MINUTES, None
    has_passed = start_minute is not None and start_minute < current_slot_minute
    if day_match.is_weekday_name and day == now.date() and has_passed:
        day = now.date() + timedelta(weeks=1)

    request = BookingRequest(
        space_id=space.space_id,
        day=day,
        start_minute=start_minute,
        duration_minutes=duration,
        day_part=times.day_part,
        head_count=head_count or bare_head_count,
    )
    return ParsedBooking(request, times.end_clock, space.unknown_name, " ".join(remainder.split()))
