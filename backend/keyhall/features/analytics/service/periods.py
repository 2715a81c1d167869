"""The period of a report, and the SQL expressions that its figures share."""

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
    Subquery,
    cast,
    func,
    literal,
    select,
)

from keyhall.core.clock import get_current_date, get_day_end, get_day_start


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
    def end(self) -> datetime:
        return get_day_end(self.last_day, self.time_zone)

    def prepend_days(self, day_count: int) -> "Period":
        return Period(self.first_day - timedelta(days=day_count), self.last_day, self.time_zone)

    def contains(self, instant: SQLColumnExpression[Any]) -> ColumnElement[bool]:
        return (instant >= self.start) & (instant < self.end)


def get_recent_period(day_count: int, time_zone: ZoneInfo) -> Period:
    today = get_current_date(time_zone)
    return Period(today - timedelta(days=day_count - 1), today, time_zone)


def select_days(period: Period) -> Subquery:
    """Return one row, with the column `day`, for each date of `period`."""
    day_offset = func.generate_series(0, period.day_count - 1).column_valued("day_offset")
    return select(cast(literal(period.first_day) + day_offset, Date).label("day")).subquery()


def convert_to_local_day(
    instant: SQLColumnExpression[Any] | datetime, time_zone: SQLColumnExpression[str]
) -> ColumnElement[date]:
    return cast(func.timezone(time_zone, instant), Date)


def convert_to_instant(
    day: SQLColumnExpression[date],
    time_zone: SQLColumnExpression[str] | str,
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
