"""Listing notifications, marking them read and deleting the old ones."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select, update

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.core.json_rows import JsonPager
from keyhall.core.pagination import Page, PageQuery
from keyhall.features.accounts.models import Profile
from keyhall.features.notifications import schemas
from keyhall.features.notifications.models import Notification
from keyhall.features.notifications.service.sending import emit_notifications_changed

# Longer than any reminder cycle, since a row is also what stops its reminder from repeating.
RETENTION_PERIOD = timedelta(days=400)

# SQLAlchemy would add a parameter that is named like a column to the SET clause, hence "reader".
IS_OWN = Notification.profile_id == bindparam("reader_id")
IS_OWN_UNREAD = IS_OWN & Notification.read_at.is_(None)

NOTIFICATION_PAGER = JsonPager(
    schemas.Notification, select(Notification).where(IS_OWN), ["created_at", "id"], descending=True
)
COUNT_UNREAD = select(func.count()).where(IS_OWN_UNREAD)
MARK_READ = update(Notification).where(IS_OWN_UNREAD).values(read_at=bindparam("now"))


def list_notifications(profile: Profile, query: PageQuery) -> Page[schemas.Notification]:
    return NOTIFICATION_PAGER.fetch_page(query, reader_id=profile.id)


def count_unread_notifications(profile: Profile) -> int:
    return get_session().scalars(COUNT_UNREAD, {"reader_id": profile.id}).one()


def mark_notifications_read(
    profile: Profile, *, notification_ids: Sequence[UUID] | None = None, path: str | None = None
) -> None:
    """Mark those that match `notification_ids` and `path`; None matches all."""
    statement = MARK_READ
    if notification_ids is not None:
        statement = statement.where(Notification.id.in_(notification_ids))
    if path is not None:
        statement = statement.where(Notification.path == path)
    parameters = {"reader_id": profile.id, "now": get_current_time()}
    if get_session().connection().execute(statement, parameters).rowcount:
        emit_notifications_changed([profile.id])


def delete_old_notifications() -> None:
    cutoff = get_current_time() - RETENTION_PERIOD
    get_session().execute(delete(Notification).where(Notification.created_at < cutoff))
