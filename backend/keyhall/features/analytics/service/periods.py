"""The period of a report, and the SQL expressions that its figures share.

A statement is built once, with the parameters below, and runs with `Period.parameters`.
"""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Integer,
    Numeric,
    SQLColumnExpression,
    Text,
    bindparam,
    cast,
    func,
    select,
)

from keyhall.core.clock import get_current_date, get_day_end, get_day_start

FIRST_DAY = bindparam("first_day", type_=Date)
LAST_DAY = bindparam("last_day", type_=Date)
PERIOD_START = bindparam("period_start", type_=DateTime(timezone=True))
PERIOD_END = bindparam("period_end", type_=DateTime(timezone=True))
PERIOD_TIME_ZONE = bindparam("period_time_zone", type_=Text)
DAY_OFFSET = func.generate_series(0, LAST_DAY - FIRST_DAY).column_valued("day_offset")
# One row for each date of the period.
DAYS = select(cast(FIRST_DAY + DAY_OFFSET, Date).label("day")).subquery()


@dataclass(frozen=True)
class Period:
    """Whole calendar days; both dates are included."""

    first_day: date
    last_day: date
    time_zone: ZoneInfo

    @property
    def day_count(self) -> int:
        return (self.last_day - self.first_day).days + 1

    @property
    def start(self) -> datetime:
        return get_day_start(self.first_day, self.time_zone)

    @property
    def parameters(self) -> dict[str, object]:
        return {
            FIRST_DAY.key: self.first_day,
            LAST_DAY.key: self.last_day,
            PERIOD_START.key: self.start,
            PERIOD_END.key: get_day_end(self.last_day, self.time_zone),
            PERIOD_TIME_ZONE.key: self.time_zone.key,
        }

    def prepend_days(self, day_count: int) -> "Period":
        return Period(self.first_day - timedelta(days=day_count), self.last_day, self.time_zone)


def get_recent_period(day_count: int, time_zone: ZoneInfo) -> Period:
    today = get_current_date(time_zone)
    return Period(today - timedelta(days=day_count - 1), today, time_zone)


def is_in_period(instant: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    return (instant >= PERIOD_START) & (instant < PERIOD_END)


def convert_to_local_day(
    instant: SQLColumnExpression[Any], time_zone: SQLColumnExpression[str]
) -> ColumnElement[date]:
    return cast(func.timezone(time_zone, instant), Date)


def convert_to_instant(
    day: SQLColumnExpression[date],
    time_zone: SQLColumnExpression[str],
    minute_of_day: SQLColumnExpression[int] | int = 0,
) -> ColumnElement[datetime]:
    """Return the instant at which the clocks of `time_zone` show `minute_of_day` on `day`."""
    wall_clock_time = day + func.make_interval(0, 0, 0, 0, 0, minute_of_day)
    return func.timezone(time_zone, wall_clock_time, type_=DateTime(timezone=True))


def compute_percent(
    part: SQLColumnExpression[Any], total: SQLColumnExpression[Any]
) -> ColumnElement[int]:
    """Return the percentage, rounded half up, or NULL when `total` is zero."""
    return cast(func.round(cast(part, Numeric) * 100 / func.nullif(total, 0)), Integer)
