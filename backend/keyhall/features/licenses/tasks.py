from datetime import timedelta

from sqlalchemy import case, select

from keyhall.core.clock import format_day
from keyhall.core.database import get_session
from keyhall.core.tasks import BackgroundTask
from keyhall.features.accounts.models import IS_PROFILE_DAYTIME, PROFILE_CURRENT_DATE, Profile
from keyhall.features.licenses.models import IS_CURRENT, IS_EXPIRING, License
from keyhall.features.notifications.models import NotificationKind
from keyhall.features.notifications.service.sending import NotificationContent, notify_profiles

REMINDER_DAY_COUNTS = (7, 30, 60, 90)
# The nearest threshold that was reached, so that a late entry skips the earlier ones.
REACHED_DAY_COUNT = case(
    *((License.expires_on <= PROFILE_CURRENT_DATE + count, count) for count in REMINDER_DAY_COUNTS)
)
SELECT_DUE_REMINDERS = (
    select(License, REACHED_DAY_COUNT)
    .join(License.profile)
    .outerjoin(Profile.office)
    .where(
        IS_CURRENT,
        IS_EXPIRING,
        Profile.active,
        IS_PROFILE_DAYTIME,
        REACHED_DAY_COUNT.is_distinct_from(License.reminded_day_count),
    )
    .with_for_update(key_share=True, of=License, skip_locked=True)
)


def send_expiry_reminders() -> None:
    for entry, day_count in get_session().execute(SELECT_DUE_REMINDERS).all():
        entry.reminded_day_count = day_count
        content = NotificationContent(
            NotificationKind.COMPLIANCE,
            f"Your {entry.title} expires soon",
            f"It’s valid through {format_day(entry.expires_on)}. Update it once renewed.",
            f"/licenses/{entry.id}",
            deduplication_key=f"license-expiry:{entry.id}:{entry.expires_on}:{day_count}",
        )
        notify_profiles([entry.profile_id], content)


TASKS = [
    BackgroundTask("licenses.send_expiry_reminders", send_expiry_reminders, timedelta(minutes=15))
]
