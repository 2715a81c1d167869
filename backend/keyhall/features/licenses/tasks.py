from datetime import time, timedelta

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from keyhall.core.clock import format_day, get_current_time
from keyhall.core.database import get_session
from keyhall.core.tasks import BackgroundTask
from keyhall.features.accounts.models import Profile
from keyhall.features.licenses.models import IS_CURRENT, License
from keyhall.features.notifications.models import NotificationKind
from keyhall.features.notifications.service.sending import NotificationContent, notify_profiles

REMINDER_DAY_COUNTS = (7, 30, 60, 90)
# An office's date differs from the UTC date by one day at most.
TIME_ZONE_MARGIN = timedelta(days=1)


def find_due_reminder(entry: License) -> int | None:
    """Return the nearest threshold that was reached and not yet sent; missed ones are skipped."""
    reached_counts = [
        count for count in REMINDER_DAY_COUNTS if 0 <= entry.days_until_expiry <= count
    ]
    if not reached_counts or reached_counts[0] == entry.reminded_day_count:
        return None
    return reached_counts[0]


def send_expiry_reminders() -> None:
    today = get_current_time().date()
    last_day = today + timedelta(days=max(REMINDER_DAY_COUNTS))
    entries = get_session().scalars(
        select(License)
        .join(License.profile)
        .where(
            IS_CURRENT,
            Profile.active,
            License.expires_on.between(today - TIME_ZONE_MARGIN, last_day + TIME_ZONE_MARGIN),
        )
        .options(contains_eager(License.profile))
        .with_for_update(key_share=True, of=License, skip_locked=True)
    )
    for entry in entries.all():
        if day_count := find_due_reminder(entry):
            entry.reminded_day_count = day_count
            content = NotificationContent(
                NotificationKind.COMPLIANCE,
                f"Your {entry.title} expires soon",
                f"It’s valid through {format_day(entry.expires_on)}. Update it once renewed.",
                f"/licenses/{entry.id}",
                deduplication_key=f"license-expiry:{entry.id}:{entry.expires_on}:{day_count}",
            )
            notify_profiles([entry.profile_id], content)


TASKS = [BackgroundTask("licenses.send_expiry_reminders", send_expiry_reminders, time(10, 10))]
