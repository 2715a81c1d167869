from datetime import UTC, date, datetime, time, timedelta
from functools import cache
from typing import Annotated
from zoneinfo import ZoneInfo, available_timezones

from pydantic import AfterValidator


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_day_start(day: date, time_zone: ZoneInfo) -> datetime:
    """Return the UTC instant at which `day` begins in `time_zone`."""
    return datetime.combine(day, time.min, time_zone).astimezone(UTC)


def get_day_end(day: date, time_zone: ZoneInfo) -> datetime:
    """Return the exclusive end of `day`, 23 to 25 hours after its start."""
    return get_day_start(day + timedelta(days=1), time_zone)


def format_day(day: date) -> str:
    return f"{day:%B} {day.day}, {day.year}"


@cache
def list_time_zone_names() -> frozenset[str]:
    return frozenset(available_timezones() - {"localtime", "Factory"})


def validate_time_zone_name(name: str) -> str:
    if name not in list_time_zone_names():
        raise ValueError("Choose a time zone such as America/Chicago.")
    return name


TimeZoneName = Annotated[str, AfterValidator(validate_time_zone_name)]
