import logging
from collections import defaultdict
from collections.abc import Sequence
from datetime import time, timedelta
from uuid import UUID

from sqlalchemy import delete, select

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.core.interfaces.push import PushDeliveryError
from keyhall.core.services import get_services
from keyhall.core.tasks import BackgroundTask, enqueue_task
from keyhall.features.accounts.models import Profile
from keyhall.features.notifications import service
from keyhall.features.notifications.models import Broadcast, Notification, PendingPush

DELIVERY_BATCH_SIZE = 500
SWEEP_INTERVAL = timedelta(seconds=15)
FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(minutes=10)
# About a day of retries. The notification stays in the user's list.
MAX_PUSH_FAILURE_COUNT = 150
# Longer than any reminder cycle, since a row is also what stops its reminder from repeating.
RETENTION_PERIOD = timedelta(days=400)

logger = logging.getLogger(__name__)


def expand_broadcasts() -> None:
    session = get_session()
    for broadcast in session.scalars(select(Broadcast).with_for_update(skip_locked=True)).all():
        service.notify_matching_profiles(
            Profile.id.is_distinct_from(broadcast.excluded_profile_id),
            service.NotificationContent(
                broadcast.kind,
                broadcast.title,
                broadcast.body,
                broadcast.path,
                broadcast.deduplication_key,
            ),
        )
        session.delete(broadcast)


def schedule_retry(push: PendingPush) -> None:
    multiplier = min(2**push.failure_count, MAX_RETRY_DELAY / FIRST_RETRY_DELAY)
    push.due_at = get_current_time() + FIRST_RETRY_DELAY * multiplier
    push.failure_count += 1


def deliver_identical_pushes(pushes: Sequence[PendingPush]) -> None:
    content = pushes[0]
    unreached_profile_ids: set[UUID] = set()
    try:
        get_services().push_gateway.send(
            [push.profile_id for push in pushes],
            content.title,
            content.body,
            {"path": content.path},
        )
    except PushDeliveryError as error:
        logger.warning("Push delivery failed: %s", error)
        unreached_profile_ids = set(error.user_ids)
    for push in pushes:
        if push.profile_id in unreached_profile_ids and push.failure_count < MAX_PUSH_FAILURE_COUNT:
            schedule_retry(push)
        else:
            get_session().delete(push)


def deliver_pushes() -> None:
    """The rows stay locked until the commit, so a killed worker leaves them due."""
    statement = (
        select(PendingPush)
        .where(PendingPush.due_at <= get_current_time())
        .order_by(PendingPush.due_at)
        .limit(DELIVERY_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    pushes = get_session().scalars(statement).all()
    groups: defaultdict[tuple[str, str, str], list[PendingPush]] = defaultdict(list)
    for push in pushes:
        groups[push.title, push.body, push.path].append(push)
    for group in groups.values():
        deliver_identical_pushes(group)
    if len(pushes) == DELIVERY_BATCH_SIZE:
        enqueue_task(service.DELIVER_PUSHES_TASK)


def delete_old_notifications() -> None:
    cutoff = get_current_time() - RETENTION_PERIOD
    get_session().execute(delete(Notification).where(Notification.created_at < cutoff))


TASKS = [
    BackgroundTask(service.EXPAND_BROADCASTS_TASK, expand_broadcasts, SWEEP_INTERVAL),
    BackgroundTask(service.DELIVER_PUSHES_TASK, deliver_pushes, SWEEP_INTERVAL, queue="push"),
    BackgroundTask("notifications.delete_old", delete_old_notifications, time(3, 10)),
]
