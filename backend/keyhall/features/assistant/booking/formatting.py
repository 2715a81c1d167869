"""Days, times and spaces as the assistant words them. The parser reads each of them back."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from keyhall.core.clock import format_clock_time
from keyhall.features.bookings.models import Space, SpaceKind
from keyhall.features.bookings.slots import TimeRange


def format_day(day: date) -> str:
    return f"{day:%a, %b} {day.day}"


def format_time_of_day(minute: int) -> str:
    hour, minute_of_hour = divmod(minute, 60)
    return format_clock_time(datetime.min.replace(hour=hour % 24, minute=minute_of_hour))  # noqa: DTZ901


def format_times(time_range: TimeRange, time_zone: ZoneInfo) -> str:
    start = format_clock_time(time_range.start.astimezone(time_zone))
    end = format_clock_time(time_range.end.astimezone(time_zone))
    return f"{start.removesuffix(end[-3:])}–{end}"


def format_range(time_range: TimeRange, time_zone: ZoneInfo) -> str:
    day = time_range.start.astimezone(time_zone).date()
    return f"{format_day(day)}, {format_times(time_range, time_zone)}"


def format_request(space: Space, time_range: TimeRange) -> str:
    return f"Book {space.name} on {format_range(time_range, space.time_zone)}"


def get_seat_count(space: Space) -> int | None:
    return space.capacity if space.kind == SpaceKind.ROOM else None


def format_space(space: Space) -> str:
    seat_count = get_seat_count(space)
    return f"{space.name} · seats {seat_count}" if seat_count else space.name
