"""The booking rules, and what is free. Nothing here writes."""

import re
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import DateTime, and_, bindparam, select
from sqlalchemy.orm import joinedload

from keyhall.core.clock import get_current_time, get_day_end, get_day_start
from keyhall.core.database import get_session
from keyhall.core.errors import NotFoundError
from keyhall.features.bookings import errors
from keyhall.features.bookings.models import IS_CONFIRMED, Booking, Space, SpaceKind
from keyhall.features.bookings.slots import (
    MAX_BOOKING_DURATION,
    SLOT_MINUTES,
    TimeRange,
    find_nearest_free_range,
    format_minute_of_day,
    has_slot_ended,
    is_slot_boundary,
)

ALTERNATIVE_SEARCH_DURATION = timedelta(days=7)
MAX_ALTERNATIVE_SPACES = 3
UNIT_SUFFIX_PATTERN = re.compile(r"[\s#-]+(?:\d+|[a-z])$")

RANGE_START = bindparam("range_start", type_=DateTime(timezone=True))
# The first comparison gives the indexes a lower bound.
IS_CONFIRMED_AFTER_START = and_(
    IS_CONFIRMED, Booking.start > RANGE_START - MAX_BOOKING_DURATION, Booking.end > RANGE_START
)
IS_CONFIRMED_IN_RANGE = IS_CONFIRMED_AFTER_START & (Booking.start < bindparam("range_end"))
SELECT_BOOKED_RANGES = select(Booking.start, Booking.end).where(
    Booking.space_id == bindparam("space_id"), IS_CONFIRMED_IN_RANGE
)
SELECT_SPACES_WITH_OFFICE = select(Space).options(joinedload(Space.office, innerjoin=True))
SELECT_SPACE = SELECT_SPACES_WITH_OFFICE.where(Space.id == bindparam("space_id"))
SELECT_ACTIVE_SPACES = SELECT_SPACES_WITH_OFFICE.where(
    Space.office_id == bindparam("office_id"), Space.active
).order_by(Space.name)
SELECT_UNBOOKED_SPACES = SELECT_ACTIVE_SPACES.where(
    ~select(Booking.id).where(Booking.space_id == Space.id, IS_CONFIRMED_IN_RANGE).exists()
)


@dataclass(frozen=True)
class Alternatives:
    nearest_range: TimeRange | None
    other_spaces: list[Space]


def bind_range(time_range: TimeRange) -> dict[str, datetime]:
    """Return the parameters of IS_CONFIRMED_IN_RANGE."""
    return {"range_start": time_range.start, "range_end": time_range.end}


def get_space(space_id: UUID) -> Space:
    """Return the space with its office, or raise 404."""
    space = get_session().scalar(SELECT_SPACE, {"space_id": space_id})
    if space is None:
        raise NotFoundError(f"Space id={space_id} does not exist")
    return space


def list_active_spaces(office_id: UUID) -> list[Space]:
    return list(get_session().scalars(SELECT_ACTIVE_SPACES, {"office_id": office_id}))


def list_booked_ranges(space: Space, time_range: TimeRange) -> list[TimeRange]:
    parameters = {"space_id": space.id, **bind_range(time_range)}
    rows = get_session().execute(SELECT_BOOKED_RANGES, parameters)
    return [TimeRange(start, end) for start, end in rows]


def validate_range_shape(space: Space, time_range: TimeRange) -> None:
    start, end = time_range.start, time_range.end
    values = f"start={start.isoformat()}, end={end.isoformat()}"
    if end <= start:
        raise errors.EndNotAfterStartError(f"end must be after start: {values}")
    if not (is_slot_boundary(start, space.time_zone) and is_slot_boundary(end, space.time_zone)):
        raise errors.OffSlotBoundaryError(
            f"start and end must be on {SLOT_MINUTES}-minute boundaries: {values}"
        )
    if time_range.duration > MAX_BOOKING_DURATION:
        raise errors.BookingTooLongError(
            f"duration={time_range.duration} exceeds the maximum of {MAX_BOOKING_DURATION}"
        )


def validate_booking_rules(space: Space, time_range: TimeRange) -> None:
    """Check every rule except overlap."""
    if not space.active:
        raise errors.SpaceArchivedError(f"space_id={space.id} is archived")
    validate_range_shape(space, time_range)
    if has_slot_ended(time_range.start, get_current_time()):
        raise errors.BookingInPastError(f"start={time_range.start.isoformat()} is in the past")
    if not space.opening_hours.includes_range(time_range):
        raise errors.OutsideOpeningHoursError(
            f"The range is outside openFrom={format_minute_of_day(space.open_from)}, "
            f"openTo={format_minute_of_day(space.open_to)}, openWeekdays={space.open_weekdays} "
            f"in timeZone={space.time_zone}"
        )


def check_availability(space: Space, time_range: TimeRange) -> None:
    """Raise the error that `create_booking` would raise for `time_range`, without booking."""
    validate_booking_rules(space, time_range)
    if list_booked_ranges(space, time_range):
        raise errors.SlotTakenError


def list_free_spaces(office_id: UUID, time_range: TimeRange) -> list[Space]:
    """Return the active spaces that are open and unbooked throughout `time_range`."""
    parameters = {"office_id": office_id, **bind_range(time_range)}
    spaces = get_session().scalars(SELECT_UNBOOKED_SPACES, parameters)
    return [space for space in spaces if space.opening_hours.includes_range(time_range)]


def find_nearest_range(space: Space, time_range: TimeRange, now: datetime) -> TimeRange | None:
    first_day = max(time_range.start, now).astimezone(space.time_zone).date()
    search_range = TimeRange(
        get_day_start(first_day, space.time_zone),
        get_day_end(first_day + ALTERNATIVE_SEARCH_DURATION, space.time_zone),
    )
    booked_ranges = list_booked_ranges(space, search_range)
    return find_nearest_free_range(
        time_range, search_range, space.opening_hours, booked_ranges, now
    )


def remove_unit_suffix(name: str) -> str:
    """Return "projector" for "Projector 2", "Projector #2" and "Projector B"."""
    return UNIT_SUFFIX_PATTERN.sub("", name.lower())


def can_substitute(candidate: Space, space: Space) -> bool:
    """Any other room replaces a room, but only another unit of a resource replaces it."""
    if candidate.id == space.id or candidate.kind != space.kind:
        return False
    is_other_unit = remove_unit_suffix(candidate.name) == remove_unit_suffix(space.name)
    return space.kind == SpaceKind.ROOM or is_other_unit


def list_similar_free_spaces(space: Space, time_range: TimeRange) -> list[Space]:
    """Return substitutes for `space`: those that seat as many first, then by closest capacity."""
    candidates = [
        candidate
        for candidate in list_free_spaces(space.office_id, time_range)
        if can_substitute(candidate, space)
    ]
    candidates.sort(
        key=lambda other: (other.capacity < space.capacity, abs(other.capacity - space.capacity))
    )
    return candidates[:MAX_ALTERNATIVE_SPACES]


def find_alternatives(space: Space, time_range: TimeRange) -> Alternatives:
    """Return the nearest free time in `space`, and other spaces that are free in `time_range`."""
    validate_range_shape(space, time_range)
    now = get_current_time()
    is_past = has_slot_ended(time_range.start, now)
    return Alternatives(
        nearest_range=find_nearest_range(space, time_range, now) if space.active else None,
        other_spaces=[] if is_past else list_similar_free_spaces(space, time_range),
    )
