"""Reminds the assignee of an open escalation after one business day, and the admins after two."""

from calendar import SATURDAY
from collections.abc import Sequence
from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.features.accounts.models import Profile
from keyhall.features.escalations.models import IS_OPEN, Escalation
from keyhall.features.escalations.service.assignment import build_notification, notify_admins
from keyhall.features.notifications.service.sending import notify_profiles

BUSINESS_DAY_START = time(9)


def skip_weekend(local_time: datetime) -> datetime:
    while local_time.weekday() >= SATURDAY:
        local_time += timedelta(days=1)
    return local_time


def add_business_days(start: datetime, day_count: int, time_zone: ZoneInfo) -> datetime:
    """Count Monday to Friday in `time_zone`. A weekend `start` counts from Monday morning."""
    local_time = start.astimezone(time_zone)
    if local_time.weekday() >= SATURDAY:
        local_time = datetime.combine(skip_weekend(local_time), BUSINESS_DAY_START, time_zone)
    for _ in range(day_count):
        local_time = skip_weekend(local_time + timedelta(days=1))
    return local_time.astimezone(UTC)


def compute_reminder_times(created_at: datetime, time_zone: ZoneInfo) -> dict[str, datetime]:
    """Return the values of a new escalation's reminder columns."""
    return {
        "assignee_reminder_at": add_business_days(created_at, 1, time_zone),
        "admin_reminder_at": add_business_days(created_at, 2, time_zone),
    }


def lock_due_escalations(
    reminder_column: InstrumentedAttribute[datetime | None],
) -> Sequence[Escalation]:
    statement = (
        select(Escalation)
        .where(IS_OPEN, reminder_column <= get_current_time())
        # A deactivated requester cannot receive a reply.
        .where(Escalation.requester.has(Profile.active))
        .with_for_update(key_share=True, skip_locked=True)
    )
    return get_session().scalars(statement).all()


def send_reminders() -> None:
    for escalation in lock_due_escalations(Escalation.assignee_reminder_at):
        if escalation.assignee_id:
            escalation.assignee_reminder_at = None
            title = f"{escalation.requester.name} is still waiting for your answer"
            content = build_notification(escalation, title)
            notify_profiles([escalation.assignee_id], content)
    for escalation in lock_due_escalations(Escalation.admin_reminder_at):
        escalation.admin_reminder_at = None
        notify_admins(escalation, f"{escalation.requester.name} has waited two business days")
