from datetime import UTC, date, datetime, time, timedelta
from functools import cache
from typing import Annotated
from zoneinfo import ZoneInfo, available_timezones

from pydantic import AfterValidator

# PostgreSQL reads the four abbreviations as fixed offsets, while zoneinfo applies daylight saving.
EXCLUDED_TIME_ZONE_NAMES = frozenset({"localtime", "Factory", "CET", "EET", "MET", "WET"})


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_current_date(time_zone: ZoneInfo) -> date:
    return get_current_time().astimezone(time_zone).date()


def get_day_start(day: date, time_zone: ZoneInfo) -> datetime:
    """Return the UTC instant at which `day` begins in `time_zone`."""
    return datetime.combine(day, time.min, time_zone).astimezone(UTC)


def get_day_end(day: date, time_zone: ZoneInfo) -> datetime:
    """Return the exclusive end of `day`, 23 to 25 hours after its start."""
    return get_day_start(day + timedelta(days=1), time_zone)


def format_day(day: date) -> str:
    return f"{day:%B} {day.day}, {day.year}"


def format_clock_time(local_time: datetime) -> str:
    return f"{local_time:%I:%M %p}".removeprefix("0")


def format_time_range(start: datetime, end: datetime, time_zone: ZoneInfo) -> str:
    """Return text such as "Tue, Jan 12, 10:00 AM – 11:00 AM CST"; a later end day is named."""
    start, end = start.astimezone(time_zone), end.astimezone(time_zone)
    end_day = "" if start.date() == end.date() else f"{end:%a, %b} {end.day}, "
    return (
        f"{start:%a, %b} {start.day}, {format_clock_time(start)} – "
        f"{end_day}{format_clock_time(end)} {end:%Z}"
    )


@cache
def list_time_zone_names() -> frozenset[str]:
    return frozenset(available_timezones() - EXCLUDED_TIME_ZONE_NAMES)


def validate_time_zone_name(name: str) -> str:
    if name not in list_time_zone_names():
        raise ValueError("Choose a time zone such as America/Chicago.")
    return name


TimeZoneName = Annotated[str, AfterValidator(validate_time_zone_name)]
