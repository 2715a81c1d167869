"""One day of an office's spaces, as the floor grid and the timelines show it."""

from collections import defaultdict
from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, select

from keyhall.core.clock import get_current_date
from keyhall.core.database import get_session
from keyhall.core.records import get_record
from keyhall.features.accounts.models import Office, Profile
from keyhall.features.bookings import schemas
from keyhall.features.bookings.models import Booking, Space
from keyhall.features.bookings.service.availability import (
    IS_CONFIRMED_IN_RANGE,
    bind_range,
    list_active_spaces,
)
from keyhall.features.bookings.slots import TimeRange, get_day_range

SELECT_OFFICE_BOOKINGS = (
    select(Booking.id, Booking.space_id, Booking.user_id, Booking.start, Booking.end, Profile.name)
    .join(Booking.space)
    .join(Booking.user)
    .where(Space.office_id == bindparam("office_id"), IS_CONFIRMED_IN_RANGE)
    .order_by(Booking.start)
)


def list_bookings_by_space(
    viewer: Profile, office: Office, day_range: TimeRange
) -> defaultdict[UUID, list[schemas.ScheduledBooking]]:
    parameters = {"office_id": office.id, **bind_range(day_range)}
    rows = get_session().execute(SELECT_OFFICE_BOOKINGS, parameters)
    bookings_by_space = defaultdict(list)
    for booking_id, space_id, user_id, start, end, owner_name in rows:
        bookings_by_space[space_id].append(
            schemas.ScheduledBooking(
                id=booking_id,
                start=start,
                end=end,
                is_mine=user_id == viewer.id,
                owner_name=owner_name if viewer.is_admin else None,
            )
        )
    return bookings_by_space


def get_day_schedule(viewer: Profile, office_id: UUID, day: date | None) -> schemas.DaySchedule:
    spaces = list_active_spaces(office_id)
    office = spaces[0].office if spaces else get_record(Office, office_id)
    time_zone = ZoneInfo(office.time_zone)
    day = day or get_current_date(time_zone)
    hours_by_space = {space: space.opening_hours for space in spaces}
    # Most spaces of an office share their hours.
    open_ranges_by_hours = {
        hours: [schemas.SlotRange.model_validate(item) for item in hours.list_open_ranges(day)]
        for hours in set(hours_by_space.values())
    }
    bookings_by_space = list_bookings_by_space(viewer, office, get_day_range(day, time_zone))
    return schemas.DaySchedule(
        office=schemas.SpaceOffice.model_validate(office),
        day=day,
        spaces=[
            schemas.SpaceSchedule(
                space=schemas.Space.model_validate(space),
                open_ranges=open_ranges_by_hours[hours],
                bookings=bookings_by_space[space.id],
            )
            for space, hours in hours_by_space.items()
        ],
    )
