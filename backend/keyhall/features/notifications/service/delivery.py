"""Copying a broadcast to each person, and handing pushes to the gateway."""

import logging
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from keyhall.core.clock import get_current_time
from keyhall.core.database import commit_transaction, get_session
from keyhall.core.interfaces.push import PushDeliveryError, PushGatewayUnavailableError
from keyhall.core.services import get_services
from keyhall.features.accounts.models import Profile
from keyhall.features.notifications.models import Broadcast, PendingPush
from keyhall.features.notifications.service.sending import (
    NotificationContent,
    notify_matching_profiles,
)

DELIVERY_BATCH_SIZE = 500
FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(minutes=10)
# About a day of retries. The notification stays in the user's list.
MAX_PUSH_FAILURE_COUNT = 150

logger = logging.getLogger(__name__)


def expand_broadcasts() -> None:
    session = get_session()
    for broadcast in session.scalars(select(Broadcast).with_for_update(skip_locked=True)).all():
        notify_matching_profiles(
            Profile.id.is_distinct_from(broadcast.excluded_profile_id),
            NotificationContent(
                broadcast.kind,
                broadcast.title,
                broadcast.body,
                broadcast.path,
                broadcast.deduplication_key,
            ),
        )
        session.delete(broadcast)


def lock_next_pushes() -> Sequence[PendingPush]:
    """Return the longest-due push and those that were queued with it, or nothing."""
    session = get_session()
    statement = select(PendingPush).with_for_update(skip_locked=True)
    first_push = session.scalar(
        statement.where(PendingPush.due_at <= get_current_time())
        .order_by(PendingPush.due_at)
        .limit(1)
    )
    if first_push is None:
        return []
    return session.scalars(
        statement.filter_by(
            due_at=first_push.due_at,
            title=first_push.title,
            body=first_push.body,
            path=first_push.path,
        ).limit(DELIVERY_BATCH_SIZE)
    ).all()


def reschedule_or_delete_pushes(
    pushes: Sequence[PendingPush], unreached_profile_ids: set[UUID]
) -> None:
    """Schedule a retry for `unreached_profile_ids` and delete the other pushes."""
    now = get_current_time()
    finished_ids = []
    for push in pushes:
        if push.profile_id in unreached_profile_ids and push.failure_count < MAX_PUSH_FAILURE_COUNT:
            multiplier = min(2**push.failure_count, MAX_RETRY_DELAY / FIRST_RETRY_DELAY)
            push.due_at = now + FIRST_RETRY_DELAY * multiplier
            push.failure_count += 1
        else:
            finished_ids.append(push.id)
    get_session().execute(delete(PendingPush).where(PendingPush.id.in_(finished_ids)))


def deliver_pushes() -> None:
    """Each batch stays locked until its own commit, so a killed worker repeats only that one."""
    gateway = get_services().push_gateway
    while pushes := lock_next_pushes():
        content = pushes[0]
        profile_ids = [push.profile_id for push in pushes]
        try:
            gateway.send(profile_ids, content.title, content.body, {"path": content.path})
        except PushDeliveryError as error:
            logger.warning("Push delivery failed: %s", error)
            reschedule_or_delete_pushes(pushes, set(error.user_ids))
            # Trying the rest would cost one timeout each. They stay due for the next run.
            if isinstance(error, PushGatewayUnavailableError):
                return
        else:
            reschedule_or_delete_pushes(pushes, set())
        commit_transaction()
