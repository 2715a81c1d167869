"""Withdrawing and rewording notifications, and the pushes that still wait for delivery."""

from uuid import UUID

from sqlalchemy import ColumnElement, any_, delete, func, select, tuple_, update

from keyhall.core.database import get_session
from keyhall.features.notifications.models import Broadcast, Notification, PendingPush
from keyhall.features.notifications.service.sending import (
    NotificationContent,
    emit_notifications_changed,
    shorten_text,
)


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
