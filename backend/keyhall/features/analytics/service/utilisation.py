"""Room utilisation: confirmed booked minutes divided by open minutes, in each office's zone."""

from dataclasses import replace
from datetime import date, timedelta
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Integer,
    Row,
    SQLColumnExpression,
    Subquery,
    any_,
    cast,
    extract,
    func,
    literal,
    select,
    true,
)

from keyhall.core.database import get_session
from keyhall.core.pagination import Page, PageQuery, SortColumn, fetch_row_page
from keyhall.features.accounts.models import Office, Profile
from keyhall.features.analytics.schemas import RoomUtilisationPage
from keyhall.features.analytics.service.periods import (
    Period,
    compute_percent,
    convert_to_instant,
    convert_to_local_day,
    select_days,
)
from keyhall.features.bookings.models import IS_CONFIRMED, Booking, Space, SpaceKind
from keyhall.features.bookings.slots import MAX_BOOKING_DURATION

IS_ROOM = Space.kind == SpaceKind.ROOM


def convert_to_minutes(duration: SQLColumnExpression[timedelta]) -> ColumnElement[int]:
    return func.coalesce(cast(extract("epoch", duration) / 60, Integer), 0)


def select_room_days(period: Period) -> Subquery:
    """Return the open and booked minutes of each room on each day that it existed and opened."""
    days = select_days(period)
    opens_at = convert_to_instant(days.c.day, Office.time_zone, Space.open_from)
    closes_at = convert_to_instant(days.c.day, Office.time_zone, Space.open_to)
    openings = (
        select(Space.id.label("space_id"), days.c.day)
        .add_columns(opens_at.label("opens_at"), closes_at.label("closes_at"))
        .join_from(Space, Office)
        .join(days, extract("isodow", days.c.day) == any_(Space.open_weekdays))
        .where(
            IS_ROOM,
            days.c.day >= convert_to_local_day(Space.created_at, Office.time_zone),
            Space.archived_at.is_(None) | (opens_at < Space.archived_at),
        )
        .cte()
        # Converts each opening time once, not once for each booking that it is compared with.
        .prefix_with("MATERIALIZED")
    )
    overlap = func.least(Booking.end, openings.c.closes_at) - func.greatest(
        Booking.start, openings.c.opens_at
    )
    booked = (
        select(convert_to_minutes(func.sum(overlap)).label("booked_minutes"))
        .where(
            IS_CONFIRMED,
            Booking.space_id == openings.c.space_id,
            Booking.start > openings.c.opens_at - MAX_BOOKING_DURATION,
            Booking.start < openings.c.closes_at,
            Booking.end > openings.c.opens_at,
        )
        .lateral()
    )
    open_minutes = convert_to_minutes(openings.c.closes_at - openings.c.opens_at)
    return (
        select(openings.c.space_id, openings.c.day, open_minutes.label("open_minutes"), booked)
        .join_from(openings, booked, true())
        .subquery()
    )


def compute_daily_percents(period: Period) -> dict[date | None, int | None]:
    """Return the utilisation of all rooms by open day; the key None has the whole period's."""
    room_days = select_room_days(period)
    percent = compute_percent(
        func.sum(room_days.c.booked_minutes), func.sum(room_days.c.open_minutes)
    )
    rows = get_session().execute(
        select(room_days.c.day, percent).group_by(func.rollup(room_days.c.day))
    )
    return {row[0]: row[1] for row in rows}


def list_rooms(period: Period, query: PageQuery) -> RoomUtilisationPage:
    """List the busiest first. An archived room is listed if it was open during `period`."""
    room_days = select_room_days(period)
    booked_minutes = func.coalesce(func.sum(room_days.c.booked_minutes), 0)
    open_minutes = func.coalesce(func.sum(room_days.c.open_minutes), 0)
    rooms = (
        select(Space.id, Space.name, Office.name.label("office_name"))
        .add_columns(booked_minutes.label("booked_minutes"), open_minutes.label("open_minutes"))
        .add_columns(compute_percent(booked_minutes, open_minutes).label("percent"))
        .join_from(Space, Office)
        .outerjoin(room_days, room_days.c.space_id == Space.id)
        .where(IS_ROOM, Space.active | room_days.c.space_id.is_not(None))
        .group_by(Space.id, Office.id)
        .subquery()
    )
    busiest_first = -func.coalesce(rooms.c.percent, -1)
    sort_columns: list[SortColumn] = [busiest_first, rooms.c.name, rooms.c.id]
    return RoomUtilisationPage.model_validate(fetch_row_page(select(rooms), sort_columns, query))


def list_bookings(space: Space, period: Period, query: PageQuery) -> Page[Row[*tuple[Any, ...]]]:
    office_period = replace(period, time_zone=space.time_zone)
    statement = (
        select(Booking.id, Booking.start, Booking.end, Profile.name, Profile.photo_url)
        .add_columns(literal(space.office.time_zone).label("time_zone"))
        .join(Booking.user)
        .where(IS_CONFIRMED, Booking.space_id == space.id)
        .where(Booking.end > office_period.start, Booking.start < office_period.end)
    )
    return fetch_row_page(statement, [Booking.start, Booking.id], query, descending=True)
