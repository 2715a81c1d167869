"""Listing notifications, marking them read and deleting the old ones."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, func, select, update

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.core.pagination import Page, PageQuery, fetch_page
from keyhall.features.accounts.models import Profile
from keyhall.features.notifications.models import Notification
from keyhall.features.notifications.service.sending import emit_notifications_changed

# Longer than any reminder cycle, since a row is also what stops its reminder from repeating.
RETENTION_PERIOD = timedelta(days=400)

COUNT_UNREAD = select(func.count()).where(
    Notification.profile_id == bindparam("profile_id"), Notification.read_at.is_(None)
)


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


def delete_old_notifications() -> None:
    cutoff = get_current_time() - RETENTION_PERIOD
    get_session().execute(delete(Notification).where(Notification.created_at < cutoff))
