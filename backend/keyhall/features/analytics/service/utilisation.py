"""Room utilisation: confirmed booked minutes divided by open minutes, in each office's zone."""

from dataclasses import dataclass, replace
from datetime import date, timedelta
from typing import Any

from sqlalchemy import (
    CTE,
    ColumnElement,
    Integer,
    Row,
    SQLColumnExpression,
    any_,
    bindparam,
    cast,
    func,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import JSONB

from keyhall.core.pagination import Page, PageQuery, RowPager, SortColumn
from keyhall.features.accounts.models import Office, Profile
from keyhall.features.analytics.schemas import RoomUtilisation, RoomUtilisationPage
from keyhall.features.analytics.service.periods import (
    DAYS,
    PERIOD_END,
    PERIOD_START,
    PERIOD_TIME_ZONE,
    Period,
    compute_percent,
    convert_to_instant,
    convert_to_local_day,
)
from keyhall.features.bookings.models import IS_CONFIRMED, Booking, Space, SpaceKind
from keyhall.features.bookings.slots import MAX_BOOKING_DURATION

IS_ROOM = Space.kind == SpaceKind.ROOM


@dataclass(frozen=True)
class UtilisationSummary:
    """The percentages are those of all rooms. A day on which none was open has no entry."""

    busiest_rooms: list[RoomUtilisation]
    percent: int | None
    percents_by_day: dict[date, int | None]


def convert_to_minutes(duration: SQLColumnExpression[timedelta]) -> ColumnElement[int]:
    # EXTRACT returns a numeric, which is several times slower than this float.
    seconds = cast(func.date_part("epoch", duration), Integer)
    return func.coalesce(seconds // 60, 0)


def select_room_days() -> CTE:
    """Return the open and booked minutes of each room on each day that it existed and opened."""
    opens_at = convert_to_instant(DAYS.c.day, Office.time_zone, Space.open_from)
    closes_at = convert_to_instant(DAYS.c.day, Office.time_zone, Space.open_to)
    weekday = cast(func.date_part("isodow", DAYS.c.day), Integer)
    openings = (
        select(Space.id.label("space_id"), DAYS.c.day)
        .add_columns(opens_at.label("opens_at"), closes_at.label("closes_at"))
        .join_from(Space, Office)
        .join(DAYS, weekday == any_(Space.open_weekdays))
        .where(
            IS_ROOM,
            DAYS.c.day >= convert_to_local_day(Space.created_at, Office.time_zone),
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
        .cte("room_days")
    )


ROOM_DAYS = select_room_days()
BOOKED_MINUTES = func.coalesce(func.sum(ROOM_DAYS.c.booked_minutes), 0)
OPEN_MINUTES = func.coalesce(func.sum(ROOM_DAYS.c.open_minutes), 0)
PERCENT = compute_percent(BOOKED_MINUTES, OPEN_MINUTES).label("percent")
# An archived room is included if it was open during the period.
ROOMS = (
    select(Space.id, Space.name, Office.name.label("office_name"), PERCENT)
    .add_columns(BOOKED_MINUTES.label("booked_minutes"), OPEN_MINUTES.label("open_minutes"))
    .join_from(Space, Office)
    .outerjoin(ROOM_DAYS, ROOM_DAYS.c.space_id == Space.id)
    .where(IS_ROOM, Space.active | ROOM_DAYS.c.space_id.is_not(None))
    .group_by(Space.id, Office.id)
    .subquery()
)
BUSIEST_FIRST: list[SortColumn] = [-func.coalesce(ROOMS.c.percent, -1), ROOMS.c.name, ROOMS.c.id]
ROOM_PAGER = RowPager(select(ROOMS), BUSIEST_FIRST)
DAILY_PERCENTS = select(ROOM_DAYS.c.day, PERCENT).group_by(ROOM_DAYS.c.day).subquery()
# Each row repeats the totals, so that ROOM_DAYS, which takes most of the time, is computed once.
SUMMARY_PAGER = RowPager(
    select(
        ROOMS,
        select(PERCENT).label("total_percent"),
        select(func.jsonb_object_agg(*DAILY_PERCENTS.c, type_=JSONB)).label("daily_percents"),
    ),
    BUSIEST_FIRST,
)
BOOKING_PAGER = RowPager(
    select(Booking.id, Booking.start, Booking.end, Profile.name, Profile.photo_url)
    .add_columns(PERIOD_TIME_ZONE.label("time_zone"))
    .join(Booking.user)
    .where(IS_CONFIRMED, Booking.space_id == bindparam("space_id"))
    .where(Booking.end > PERIOD_START, Booking.start < PERIOD_END),
    [Booking.start, Booking.id],
    descending=True,
)


def load_summary(period: Period, query: PageQuery) -> UtilisationSummary:
    rows = SUMMARY_PAGER.fetch_page(query, **period.parameters).items
    if not rows:
        return UtilisationSummary(busiest_rooms=[], percent=None, percents_by_day={})
    daily_percents = rows[0].daily_percents or {}
    return UtilisationSummary(
        busiest_rooms=list(map(RoomUtilisation.model_validate, rows)),
        percent=rows[0].total_percent,
        percents_by_day={date.fromisoformat(day): value for day, value in daily_percents.items()},
    )


def list_rooms(period: Period, query: PageQuery) -> RoomUtilisationPage:
    return RoomUtilisationPage.model_validate(ROOM_PAGER.fetch_page(query, **period.parameters))


def list_bookings(space: Space, period: Period, query: PageQuery) -> Page[Row[*tuple[Any, ...]]]:
    office_period = replace(period, time_zone=space.time_zone)
    return BOOKING_PAGER.fetch_page(query, space_id=space.id, **office_period.parameters)
