"""Notifications to the owner of a booking."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from keyhall.core.clock import format_time_range, get_current_time
from keyhall.core.database import get_session
from keyhall.features.bookings.models import IS_UNREMINDED, Booking, Space
from keyhall.features.notifications.models import NotificationKind
from keyhall.features.notifications.service.sending import NotificationContent, notify_profiles

REMINDER_LEAD_TIME = timedelta(minutes=15)
MY_BOOKINGS_PATH = "/bookings/mine"


def format_booking_time(booking: Booking) -> str:
    return format_time_range(booking.start, booking.end, booking.space.time_zone)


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
        .where(IS_UNREMINDED, Booking.start.between(now, now + REMINDER_LEAD_TIME))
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
