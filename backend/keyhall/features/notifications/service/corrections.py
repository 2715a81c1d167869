"""Withdrawing and rewording notifications, and the pushes that still wait for delivery."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Delete,
    Text,
    Update,
    Uuid,
    any_,
    bindparam,
    delete,
    func,
    select,
    tuple_,
    update,
)
from sqlalchemy.sql.dml import ReturningDelete, ReturningUpdate

from keyhall.core.database import get_session
from keyhall.features.notifications.models import Broadcast, Notification, PendingPush
from keyhall.features.notifications.service.sending import (
    NotificationContent,
    emit_notifications_changed,
    shorten_text,
)

# SQLAlchemy would add a parameter that is named like a column to the SET clause, hence the prefix.
PATH = bindparam("sent_path", type_=Text)
DEDUPLICATION_KEY = bindparam("sent_deduplication_key", type_=Text)
PROFILE_ID = bindparam("sent_profile_id", type_=Uuid)
NEW_BODY = bindparam("new_body", type_=Text)

IS_SENT_CONTENT = (Notification.path == PATH) & (
    Notification.deduplication_key == DEDUPLICATION_KEY
)
SENT_TEXT = select(Notification.title, Notification.body).where(IS_SENT_CONTENT).limit(1)
# A push has no `deduplication_key`, so it is matched by the text of its notification.
IS_PUSHED_CONTENT = (PendingPush.path == PATH) & (
    tuple_(PendingPush.title, PendingPush.body) == SENT_TEXT.correlate(None).scalar_subquery()
)


def match_waiting_pushes(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """A locked push is being delivered; waiting for it would tie this request to the relay."""
    push_ids = select(PendingPush.id).where(condition).with_for_update(skip_locked=True)
    return PendingPush.id == any_(func.array(push_ids.correlate(None).scalar_subquery()))


def build_withdrawal(
    condition: ColumnElement[bool], push_condition: ColumnElement[bool]
) -> ReturningDelete[UUID]:
    return (
        delete(Notification)
        .where(condition)
        .add_cte(delete(PendingPush).where(match_waiting_pushes(push_condition)).cte())
        .returning(Notification.profile_id)
    )


WITHDRAW_PATH = build_withdrawal(Notification.path == PATH, PendingPush.path == PATH)
WITHDRAW_PROFILE_PATH = build_withdrawal(
    (Notification.profile_id == PROFILE_ID) & (Notification.path == PATH),
    (PendingPush.profile_id == PROFILE_ID) & (PendingPush.path == PATH),
)
WITHDRAW_CONTENT = build_withdrawal(IS_SENT_CONTENT, IS_PUSHED_CONTENT)
REPLACE_BODY = (
    update(Notification)
    .where(IS_SENT_CONTENT, Notification.body != NEW_BODY)
    .values(body=NEW_BODY)
    .add_cte(
        update(PendingPush)
        .where(match_waiting_pushes(IS_PUSHED_CONTENT))
        .values(body=NEW_BODY)
        .cte()
    )
    .returning(Notification.profile_id)
)
WITHDRAW_BROADCAST = delete(Broadcast).where(Broadcast.path == PATH)
REPLACE_BROADCAST_BODY = (
    update(Broadcast)
    .where(Broadcast.path == PATH, Broadcast.deduplication_key == DEDUPLICATION_KEY)
    .values(body=NEW_BODY)
)


def apply_correction(
    statement: ReturningDelete[UUID] | ReturningUpdate[UUID], parameters: Mapping[str, object]
) -> None:
    emit_notifications_changed(set(get_session().connection().scalars(statement, parameters)))


def correct_broadcasts(statement: Delete | Update, parameters: Mapping[str, object]) -> None:
    """Call first: it waits for a running expansion, whose rows the next statement then sees."""
    session = get_session()
    session.flush()
    session.connection().execute(statement, parameters)


def withdraw_notifications(path: str) -> None:
    """Remove the notifications that open `path`, because their item is gone."""
    correct_broadcasts(WITHDRAW_BROADCAST, {PATH.key: path})
    apply_correction(WITHDRAW_PATH, {PATH.key: path})


def withdraw_profile_notifications(profile_id: UUID, path: str) -> None:
    """Remove the notifications of one profile that open `path`, which no longer concerns it."""
    apply_correction(WITHDRAW_PROFILE_PATH, {PROFILE_ID.key: profile_id, PATH.key: path})


def build_content_parameters(content: NotificationContent) -> dict[str, object]:
    return {
        PATH.key: content.path,
        DEDUPLICATION_KEY.key: content.deduplication_key,
        NEW_BODY.key: shorten_text(content.body),
    }


def withdraw_content(content: NotificationContent) -> None:
    """Remove the notifications with the `path` and `deduplication_key` of `content`."""
    apply_correction(WITHDRAW_CONTENT, build_content_parameters(content))


def replace_content_body(content: NotificationContent) -> None:
    """Set `body` in the notifications with the `path` and `deduplication_key` of `content`."""
    apply_correction(REPLACE_BODY, build_content_parameters(content))


def replace_broadcast_body(content: NotificationContent) -> None:
    """`replace_content_body` for content that was sent with `notify_everyone`."""
    correct_broadcasts(REPLACE_BROADCAST_BODY, build_content_parameters(content))
    replace_content_body(content)
