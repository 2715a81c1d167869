import re
from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field, StringConstraints

from keyhall.core.pagination import PageQuery, PageResponse
from keyhall.core.schemas import (
    CreateRequest,
    Day,
    Instant,
    Name,
    PatchRequest,
    RequestModel,
    ResponseModel,
)
from keyhall.features.bookings.models import BookingSource, BookingStatus, SpaceKind
from keyhall.features.bookings.slots import ALL_WEEKDAYS, MINUTES_PER_DAY, format_minute_of_day

HALF_HOUR_PATTERN = re.compile(r"(?:[01][0-9]|2[0-3]):[03]0|24:00")


def parse_minute_of_day(value: object) -> int:
    if not isinstance(value, str) or not HALF_HOUR_PATTERN.fullmatch(value):
        raise ValueError("Choose a time on the hour or half hour, such as 08:00 or 17:30.")
    hours, minutes = value.split(":")
    return int(hours) * 60 + int(minutes)


def parse_closing_minute(value: object) -> int:
    """Read both "00:00" and "24:00" as the midnight that ends the day."""
    return parse_minute_of_day(value) or MINUTES_PER_DAY


def normalize_weekdays(weekdays: list[int]) -> list[int]:
    return sorted(set(weekdays))


OpeningTime = Annotated[int, BeforeValidator(parse_minute_of_day, json_schema_input_type=str)]
ClosingTime = Annotated[int, BeforeValidator(parse_closing_minute, json_schema_input_type=str)]
TimeOfDayText = Annotated[str, BeforeValidator(format_minute_of_day)]
Weekdays = Annotated[
    list[Annotated[int, Field(ge=1, le=7)]],
    Field(min_length=1, max_length=7, description="ISO numbering: Monday is 1."),
    AfterValidator(normalize_weekdays),
]
Capacity = Annotated[int, Field(ge=1, le=1000)]
FloorName = Annotated[str, StringConstraints(min_length=1, max_length=40)]
GridIndex = Annotated[int, Field(ge=0, le=199)]
GridWidth = Annotated[int, Field(ge=1, le=2)]


class CreateSpaceRequest(CreateRequest):
    office_id: UUID
    name: Name
    kind: SpaceKind
    capacity: Capacity
    floor: FloorName
    grid_x: GridIndex
    grid_y: GridIndex
    grid_width: GridWidth = 1
    open_from: OpeningTime
    open_to: ClosingTime
    open_weekdays: Weekdays = Field(default=list(ALL_WEEKDAYS))


class SpaceChanges(PatchRequest):
    name: Name | None = None
    kind: SpaceKind | None = None
    capacity: Capacity | None = None
    floor: FloorName | None = None
    grid_x: GridIndex | None = None
    grid_y: GridIndex | None = None
    grid_width: GridWidth | None = None
    open_from: OpeningTime | None = None
    open_to: ClosingTime | None = None
    open_weekdays: Weekdays | None = None
    active: bool | None = None


class UpdateSpaceRequest(SpaceChanges):
    affected_booking_count: int = Field(
        default=0,
        ge=0,
        exclude=True,
        description="The count that the admin was shown. More affected bookings give a 409.",
    )


class SpaceListQuery(PageQuery):
    office_id: UUID | None = None
    active: bool = True


class ScheduleQuery(RequestModel):
    office_id: UUID
    day: Day | None = Field(default=None, description="Defaults to today in the office.")


class TimeRangeQuery(RequestModel):
    start: Instant
    end: Instant


class CreateBookingRequest(CreateRequest, TimeRangeQuery):
    space_id: UUID


class SpaceOffice(ResponseModel):
    id: UUID
    name: str
    time_zone: str


class SpaceSummary(ResponseModel):
    id: UUID
    office_id: UUID
    name: str
    kind: SpaceKind
    capacity: int
    floor: str


class Space(SpaceSummary):
    grid_x: int
    grid_y: int
    grid_width: int
    open_from: TimeOfDayText
    open_to: TimeOfDayText
    open_weekdays: list[int]
    active: bool


class SpaceDetail(Space):
    office: SpaceOffice


class SpacePage(PageResponse[Space]):
    pass


class SlotRange(ResponseModel):
    start: datetime
    end: datetime


class BookedSpace(SpaceSummary):
    office: SpaceOffice


class Booking(SlotRange):
    id: UUID
    space_id: UUID
    space: BookedSpace
    user_id: UUID
    status: BookingStatus
    created_via: BookingSource


class BookingPage(PageResponse[Booking]):
    pass


class ScheduledBooking(SlotRange):
    id: UUID
    is_mine: bool
    owner_name: str | None = Field(description="Sent to admins only.")


class SpaceSchedule(ResponseModel):
    space: Space
    open_ranges: list[SlotRange]
    bookings: list[ScheduledBooking]


class DaySchedule(ResponseModel):
    office: SpaceOffice
    day: date
    spaces: list[SpaceSchedule]


class BookingAlternatives(ResponseModel):
    nearest_range: SlotRange | None
    other_spaces: list[SpaceSummary]


class AffectedBooking(SlotRange):
    id: UUID
    owner_name: str


class AffectedBookings(ResponseModel):
    items: list[AffectedBooking] = Field(description="The earliest 50.")
    total_count: int
