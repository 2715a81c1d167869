"""Reads the space, day and time from a booking request in everyday English."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from pydantic import BaseModel
from rapidfuzz.distance import OSA

from keyhall.features.assistant.booking.days import extract_day, remove_match
from keyhall.features.assistant.booking.space_names import extract_space
from keyhall.features.assistant.booking.times import MIDNIGHT, extract_times, resolve_duration
from keyhall.features.bookings.slots import SLOT_MINUTES

NUMBER_WORDS = "one two three four five six seven eight nine ten eleven twelve".split()  # noqa: SIM905
REPLACEMENTS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"[–—−‑]", "-"),  # noqa: RUF001
        (r"['’]", ""),
        ("@", " at "),
        (r"\b1/2 (?:an )?(?:hour|hr)\b", "30 min"),
        (r"(?<![a-z])([ap])\.m\b\.?", r"\1m"),
        (r"(?<=\d)([ap])\b", r"\1m"),
        (r"[^\w:/.$%-]|(?<!\d)[.:/]|[.:/](?!\d)|(?<=[a-z]{3})-(?=[a-z])", " "),
        (r" +", " "),
        *((rf"\b{word}\b", str(number)) for number, word in enumerate(NUMBER_WORDS, start=1)),
        (r"\brm\b", "room"),
        (r"\b(?:12 )?(?:noon|midday|lunch ?time)\b", "12pm"),
        (r"\bmidnight\b", "12am"),
        (r"\b(\d\d?(?::\d\d)?(?: ?[ap]m)?)[ -]?ish\b", r"at \1"),
        (r"\bfirst thing(?: in the morning)?\b", "morning"),
        (r"\bquarter (?:past|after) (\d\d?)\b", r"\1:15"),
        (r"\btonight\b", "this evening"),
        (r"\b(?:till?|thru|through)\b", "until"),
        (r"\b(\d\d?) ?oclock\b", r"\1:00"),
        (r"\b(?:an?|1) hour and a half\b", "90 min"),
        (r"\b(\d) (?:and a half hours?|hours? and a half)\b", r"\1.5 hours"),
        (r"\b(?:a )?half (?:an )?(?:hour|hr)\b", "30 min"),
        (r"\b(?:a )?couple (?:of )?hours\b", "2 hours"),
        (r"\ban (?:hour|hr)\b", "1 hour"),
        (r"\bthirty min", "30 min"),
        (r"\bninety min", "90 min"),
        (r"\bhalf past (\d\d?)\b", r"\1:30"),
        (r"\b(\d\d?) thirty\b", r"\1:30"),
        (r"\b(\d\d?)\.([0-5]\d)(?! ?h|\d)", r"\1:\2"),
        (r"(?<!room )\b(\d\d?)([03]0)(?= ?[ap]m\b|-\d)", r"\1:\2"),
        (r"(?:(?<=-)|(?<=\bat ))(\d\d?)([03]0)\b", r"\1:\2"),
        # In "Friday, not tomorrow" the rejected value must not be read.
        (
            r"\b(?:not|instead of|rather than) (?:at |on |the )?"
            r"(?:room \w+|\w+day|tomorrow|\d\d?(?::\d\d)?(?: ?[ap]m)?)\b",
            " ",
        ),
    ]
]
# A word that is one edit from one of these is a typo.
KEYWORDS = (
    *("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"),
    *("tomorrow", "morning", "afternoon", "reserve", "available", "conference"),
)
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


def correct_keyword(match: re.Match[str]) -> str:
    word = match[0]
    # "Mondays" and "deserve" are other words, not typos.
    candidates = (item for item in KEYWORDS if item[0] == word[0] and not word.startswith(item))
    return next((item for item in candidates if OSA.distance(word, item) == 1), word)


def normalize_text(text: str) -> str:
    text = re.sub(r"[a-z]{5,}", correct_keyword, text.lower())
    for pattern, replacement in REPLACEMENTS:
        text = pattern.sub(replacement, text)
    return text.strip()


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
