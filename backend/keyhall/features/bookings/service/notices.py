"""What the owner of a booking is told."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.features.bookings.models import IS_CONFIRMED, Booking, Space
from keyhall.features.notifications.models import NotificationKind
from keyhall.features.notifications.service import NotificationContent, notify_profiles

REMINDER_LEAD_TIME = timedelta(minutes=15)
MY_BOOKINGS_PATH = "/bookings/mine"


def format_clock_time(local_time: datetime) -> str:
    return f"{local_time:%I:%M %p}".removeprefix("0")


def format_booking_time(booking: Booking) -> str:
    """Return text such as "Tue, Jan 12, 10:00 AM – 11:00 AM CST"."""
    start = booking.start.astimezone(booking.space.time_zone)
    end = booking.end.astimezone(booking.space.time_zone)
    return (
        f"{start:%a, %b} {start.day}, "
        f"{format_clock_time(start)} – {format_clock_time(end)} {end:%Z}"
    )


def format_location(space: Space) -> str:
    floor = f"Floor {space.floor}" if space.floor.isdigit() else space.floor
    return f"{space.office.name}, {floor}"


def notify_cancellation(booking: Booking, reason: str) -> None:
    content = NotificationContent(
        kind=NotificationKind.BOOKING,
        title=f"Your {booking.space.name} booking was cancelled",
        body=f"{format_booking_time(booking)}. {reason}",
        path=MY_BOOKINGS_PATH,
        deduplication_key=f"booking-cancelled:{booking.id}",
    )
    notify_profiles([booking.user_id], content)


def send_reminders() -> None:
    now = get_current_time()
    bookings = get_session().scalars(
        select(Booking)
        .where(
            IS_CONFIRMED,
            Booking.start.between(now, now + REMINDER_LEAD_TIME),
            Booking.reminded_at.is_(None),
        )
        .options(joinedload(Booking.space).joinedload(Space.office))
        .with_for_update(of=Booking, key_share=True, skip_locked=True)
    )
    for booking in bookings.all():
        booking.reminded_at = now
        content = NotificationContent(
            kind=NotificationKind.BOOKING,
            title=f"Your {booking.space.name} booking starts soon",
            body=f"{format_booking_time(booking)} · {format_location(booking.space)}",
            path=MY_BOOKINGS_PATH,
            deduplication_key=f"booking-reminder:{booking.id}",
        )
        notify_profiles([booking.user_id], content)
