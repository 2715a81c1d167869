"""Creating notifications, in the transaction of whatever caused them, and reading them."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Uuid,
    any_,
    bindparam,
    delete,
    func,
    select,
    tuple_,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.sql.dml import ReturningInsert

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.core.pagination import Page, PageQuery, fetch_page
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
COUNT_UNREAD = select(func.count()).where(
    Notification.profile_id == bindparam("profile_id"), Notification.read_at.is_(None)
)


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


def queue_pushes(profile_ids: Collection[UUID], title: str, body: str, path: str) -> None:
    """Push without an entry in the notification list, as for a message."""
    if not profile_ids:
        return
    content = {
        "title": shorten_text(title),
        "body": shorten_text(body),
        "path": path,
        "due_at": get_current_time(),
    }
    get_session().connection().execute(
        INSERT_PUSH, [{"profile_id": profile_id, **content} for profile_id in profile_ids]
    )
    enqueue_task(DELIVER_PUSHES_TASK)


def build_notification_insert(condition: ColumnElement[bool]) -> ReturningInsert[UUID]:
    values = [bindparam(f"new_{column.key}", type_=column.type) for column in CONTENT_COLUMNS]
    rows = select(Profile.id, *values).where(Profile.active, condition)
    return (
        insert(Notification)
        .from_select([Notification.profile_id, *CONTENT_COLUMNS], rows)
        .on_conflict_do_nothing()
        .returning(Notification.profile_id)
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
    queue_pushes(profile_ids, content.title, content.body, content.path)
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


def match_waiting_pushes(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """A locked push is being delivered; waiting for it would tie this request to the relay."""
    push_ids = select(PendingPush.id).where(condition).with_for_update(skip_locked=True)
    return PendingPush.id == any_(func.array(push_ids.correlate(None).scalar_subquery()))


def delete_notifications(
    condition: ColumnElement[bool], push_condition: ColumnElement[bool]
) -> None:
    session = get_session()
    session.execute(delete(PendingPush).where(match_waiting_pushes(push_condition)))
    profile_ids = session.scalars(
        delete(Notification).where(condition).returning(Notification.profile_id)
    )
    emit_notifications_changed(set(profile_ids))


def withdraw_notifications(path: str) -> None:
    """Remove the notifications that open `path`, because their item is gone."""
    get_session().execute(delete(Broadcast).where(Broadcast.path == path))
    delete_notifications(Notification.path == path, PendingPush.path == path)


def withdraw_profile_notifications(profile_id: UUID, path: str) -> None:
    """Remove the notifications of one profile that open `path`, which no longer concerns it."""
    delete_notifications(
        (Notification.profile_id == profile_id) & (Notification.path == path),
        (PendingPush.profile_id == profile_id) & (PendingPush.path == path),
    )


def is_sent_as(content: NotificationContent) -> ColumnElement[bool]:
    return (Notification.path == content.path) & (
        Notification.deduplication_key == content.deduplication_key
    )


def is_pushed_as(content: NotificationContent) -> ColumnElement[bool]:
    """A push has no `deduplication_key`, so it is matched by the text of its notification."""
    sent_text = select(Notification.title, Notification.body).where(is_sent_as(content)).limit(1)
    return (PendingPush.path == content.path) & (
        tuple_(PendingPush.title, PendingPush.body) == sent_text.scalar_subquery()
    )


def withdraw_content(content: NotificationContent) -> None:
    """Remove the notifications with the `path` and `deduplication_key` of `content`."""
    delete_notifications(is_sent_as(content), is_pushed_as(content))


def replace_content_body(content: NotificationContent) -> None:
    """Set `body` wherever the `path` and `deduplication_key` of `content` were sent."""
    session = get_session()
    body = shorten_text(content.body)
    # First, because it waits for a running expansion, whose rows the next statements then see.
    session.execute(
        update(Broadcast)
        .filter_by(path=content.path, deduplication_key=content.deduplication_key)
        .values(body=body)
    )
    is_waiting = match_waiting_pushes(is_pushed_as(content))
    session.execute(update(PendingPush).where(is_waiting).values(body=body))
    condition = is_sent_as(content) & (Notification.body != body)
    profile_ids = session.scalars(
        update(Notification).where(condition).values(body=body).returning(Notification.profile_id)
    )
    emit_notifications_changed(profile_ids.all())


def list_notifications(profile: Profile, query: PageQuery) -> Page[Notification]:
    return fetch_page(
        select(Notification).where(Notification.profile_id == profile.id),
        [Notification.created_at, Notification.id],
        query,
        descending=True,
    )


def is_unread_by(profile: Profile) -> ColumnElement[bool]:
    return (Notification.profile_id == profile.id) & Notification.read_at.is_(None)


def count_unread_notifications(profile: Profile) -> int:
    return get_session().scalars(COUNT_UNREAD, {"profile_id": profile.id}).one()


def mark_notifications_read(profile: Profile, notification_ids: Sequence[UUID] | None) -> None:
    statement = update(Notification).where(is_unread_by(profile)).values(read_at=get_current_time())
    if notification_ids is not None:
        statement = statement.where(Notification.id.in_(notification_ids))
    get_session().execute(statement)
    emit_notifications_changed([profile.id])
