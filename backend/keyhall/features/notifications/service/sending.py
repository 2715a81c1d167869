"""Creating notifications, in the transaction of whatever caused them."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.sql.dml import ReturningInsert

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.core.realtime import emit_to_profiles
from keyhall.core.tasks import enqueue_task
from keyhall.core.text import truncate_text
from keyhall.features.accounts.models import Profile
from keyhall.features.notifications.models import (
    Broadcast,
    Notification,
    NotificationKind,
    PendingPush,
)
from keyhall.features.notifications.schemas import NotificationsChangedEvent

EXPAND_BROADCASTS_TASK = "notifications.expand_broadcasts"
DELIVER_PUSHES_TASK = "notifications.deliver_pushes"
# Keeps a push well under the 4 KB that Apple and Google accept.
MAX_TEXT_LENGTH = 200

CONTENT_COLUMNS = (
    Notification.kind,
    Notification.title,
    Notification.body,
    Notification.path,
    Notification.deduplication_key,
    Notification.created_at,
)
INSERT_PUSH = insert(PendingPush).inline()


@dataclass(frozen=True)
class NotificationContent:
    kind: NotificationKind
    title: str
    body: str
    # The app route that a tap opens, such as "/posts/<id>".
    path: str
    # A user gets one notification at most for a key, such as "booking-reminder:<id>".
    deduplication_key: str | None = None


def shorten_text(text: str) -> str:
    return truncate_text(" ".join(text.split()), MAX_TEXT_LENGTH)


def emit_notifications_changed(profile_ids: Collection[UUID]) -> None:
    emit_to_profiles("notifications:changed", NotificationsChangedEvent(), profile_ids)


def queue_push(profile_id: UUID, title: str, body: str, path: str) -> None:
    """Push without an entry in the notification list, as for a message."""
    values = {
        "profile_id": profile_id,
        "title": shorten_text(title),
        "body": shorten_text(body),
        "path": path,
        "due_at": get_current_time(),
    }
    get_session().connection().execute(INSERT_PUSH, values)
    enqueue_task(DELIVER_PUSHES_TASK)


def build_notification_insert(condition: ColumnElement[bool]) -> ReturningInsert[UUID]:
    """Insert a notification and its push for each matching profile that lacks the notification."""
    values = [bindparam(f"new_{column.key}", type_=column.type) for column in CONTENT_COLUMNS]
    rows = select(Profile.id, *values).where(Profile.active, condition)
    notifications = (
        insert(Notification)
        .from_select([Notification.profile_id, *CONTENT_COLUMNS], rows)
        .on_conflict_do_nothing()
        .returning(
            Notification.profile_id,
            Notification.title,
            Notification.body,
            Notification.path,
            Notification.created_at.label("due_at"),
        )
        .cte()
    )
    return (
        insert(PendingPush)
        .from_select(notifications.c.keys(), select(notifications))
        .returning(PendingPush.profile_id)
    )


NOTIFY_PROFILES = build_notification_insert(
    Profile.id == any_(bindparam("profile_ids", type_=ARRAY(Uuid)))
)


def insert_notifications(
    statement: ReturningInsert[UUID], content: NotificationContent, **parameters: object
) -> int:
    parameters.update(
        new_kind=content.kind,
        new_title=shorten_text(content.title),
        new_body=shorten_text(content.body),
        new_path=content.path,
        new_deduplication_key=content.deduplication_key,
        new_created_at=get_current_time(),
    )
    session = get_session()
    session.flush()
    profile_ids = session.connection().scalars(statement, parameters).all()
    if profile_ids:
        enqueue_task(DELIVER_PUSHES_TASK)
    emit_notifications_changed(profile_ids)
    return len(profile_ids)


def notify_matching_profiles(condition: ColumnElement[bool], content: NotificationContent) -> int:
    """Notify the active profiles that match `condition` and return how many were notified."""
    return insert_notifications(build_notification_insert(condition), content)


def notify_profiles(profile_ids: Collection[UUID], content: NotificationContent) -> int:
    return insert_notifications(NOTIFY_PROFILES, content, profile_ids=list(profile_ids))


def notify_everyone(content: NotificationContent, *, excluded_profile_id: UUID | None) -> None:
    """Write one row, however many users there are; a task copies it to each of them."""
    get_session().add(Broadcast(**vars(content), excluded_profile_id=excluded_profile_id))
    enqueue_task(EXPAND_BROADCASTS_TASK)
