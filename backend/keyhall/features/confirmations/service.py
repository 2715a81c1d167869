"""Asking people to confirm that they have read something, and recording that they did."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, Select, SQLColumnExpression, bindparam, select

from keyhall.core.audit import FieldChange, record_audit_event
from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.core.errors import ConflictError, ForbiddenError, NotFoundError
from keyhall.core.records import IdInUseError, add_record, get_record
from keyhall.features.accounts.models import Profile
from keyhall.features.confirmations.models import Confirmation, MustRead, MustReadKind
from keyhall.features.confirmations.schemas import MustReadState
from keyhall.features.notifications.models import NotificationKind
from keyhall.features.notifications.service.corrections import replace_broadcast_body
from keyhall.features.notifications.service.inbox import mark_notifications_read
from keyhall.features.notifications.service.sending import NotificationContent, notify_everyone

ProfileId = SQLColumnExpression[UUID] | UUID


class RevisionOutdatedError(ConflictError):
    code = "revision_outdated"


@dataclass(frozen=True)
class Subject:
    """The current state of a post or an article."""

    id: UUID
    kind: MustReadKind
    author_id: UUID
    title: str
    revision: int
    is_published: bool


def match_valid_confirmation(profile_id: ProfileId) -> ColumnElement[bool]:
    """Match the confirmations by `profile_id` that satisfy the MustRead of the outer query."""
    return (
        (Confirmation.must_read_id == MustRead.id)
        & (Confirmation.profile_id == profile_id)
        & (Confirmation.revision >= MustRead.required_revision)
    )


def select_confirmation_time(profile_id: ProfileId) -> ScalarSelect[datetime]:
    return (
        select(Confirmation.confirmed_at)
        .where(match_valid_confirmation(profile_id))
        .limit(1)
        .correlate_except(Confirmation)
        .scalar_subquery()
    )


def select_state(
    subject_id: SQLColumnExpression[UUID], reader_id: ProfileId
) -> Select[*tuple[Any, ...]]:
    """Select the fields of MustReadState; no row unless confirmation is required."""
    return select(
        MustRead.required_revision,
        (MustRead.requester_id == reader_id).label("is_requester"),
        select_confirmation_time(reader_id).label("confirmed_at"),
    ).where(MustRead.id == subject_id, MustRead.is_required)


SELECT_STATE = select_state(bindparam("subject_id"), bindparam("reader_id"))


def find_state(subject_id: UUID, reader: Profile) -> MustReadState | None:
    parameters = {"subject_id": subject_id, "reader_id": reader.id}
    row = get_session().execute(SELECT_STATE, parameters).first()
    return MustReadState.model_validate(row) if row else None


def get_state(must_read: MustRead, reader: Profile) -> MustReadState:
    state = find_state(must_read.id, reader)
    if state is None:
        raise NotFoundError(f"MustRead id={must_read.id} has is_required=False")
    return state


def record_must_read_event(
    must_read: MustRead, actor: Profile, action: str, **changes: FieldChange
) -> None:
    record_audit_event(
        actor.id,
        action,
        subject_type="must_read",
        subject_id=must_read.id,
        subject_label=must_read.title,
        changes=changes,
    )


def build_request(must_read: MustRead, *, is_repeated: bool = False) -> NotificationContent:
    return NotificationContent(
        NotificationKind.COMPLIANCE,
        "Updated: please confirm again" if is_repeated else "Please read and confirm",
        must_read.title,
        must_read.path,
        deduplication_key=f"must-read:{must_read.id}:{must_read.required_revision}",
    )


def request_confirmations(must_read: MustRead, requester: Profile) -> None:
    """Ask everyone but `requester` to confirm the current revision."""
    previous_revision = must_read.required_revision if must_read.requested_at else None
    must_read.required_revision = must_read.revision
    must_read.requester_id = requester.id
    must_read.requested_at = get_current_time()
    record_must_read_event(
        must_read,
        requester,
        "requested_again" if previous_revision else "requested",
        revision=FieldChange(before=previous_revision, after=must_read.revision),
    )
    content = build_request(must_read, is_repeated=previous_revision is not None)
    notify_everyone(content, excluded_profile_id=requester.id)


def synchronize_must_read(
    subject: Subject, actor: Profile, *, is_required: bool | None = None
) -> None:
    """Call after each change to `subject`, under its lock. None keeps the current requirement."""
    must_read = get_session().get(MustRead, subject.id, with_for_update={"key_share": True})
    if must_read is None:
        if not is_required:
            return
        must_read = MustRead(
            id=subject.id,
            kind=subject.kind,
            author_id=subject.author_id,
            requester_id=actor.id,
            required_revision=subject.revision,
        )
    elif must_read.kind != subject.kind:
        raise IdInUseError(f"id={subject.id} belongs to a {must_read.kind}")

    was_active, previous_title = must_read.is_active, must_read.title
    # Staff read this title, and must not learn that of an unpublished edit.
    if subject.is_published or must_read.requested_at is None:
        must_read.title = subject.title
    must_read.revision = subject.revision
    if is_required is not None:
        must_read.is_required = is_required
    must_read.is_active = must_read.is_required and subject.is_published
    add_record(must_read)
    if must_read.is_active and not was_active:
        request_confirmations(must_read, actor)
    elif was_active and not must_read.is_active:
        record_must_read_event(must_read, actor, "requirement_ended")
    if was_active and must_read.title != previous_title:
        replace_broadcast_body(build_request(must_read))


def lock_active_must_read(must_read_id: UUID) -> MustRead:
    must_read = get_record(MustRead, must_read_id, lock=True)
    if not must_read.is_active:
        raise NotFoundError(f"MustRead id={must_read_id} is not active")
    return must_read


def confirm_reading(must_read_id: UUID, reader: Profile, revision: int) -> MustReadState:
    must_read = lock_active_must_read(must_read_id)
    state = get_state(must_read, reader)
    if state.confirmed_at:
        return state
    if revision != must_read.revision:
        raise RevisionOutdatedError(f"revision={revision}, expected {must_read.revision}")
    confirmation = Confirmation(
        must_read=must_read, profile_id=reader.id, revision=revision, title=must_read.title
    )
    state.confirmed_at = add_record(confirmation).confirmed_at
    mark_notifications_read(reader, path=must_read.path)
    return state


def renew_request(must_read_id: UUID, actor: Profile) -> MustReadState:
    """Ask again after an edit. Without one nothing changes, so a retry is harmless."""
    must_read = lock_active_must_read(must_read_id)
    if not actor.is_admin and actor.id != must_read.author_id:
        raise ForbiddenError(f"profile_id={actor.id} is not the author of id={must_read_id}")
    if must_read.revision > must_read.required_revision:
        request_confirmations(must_read, actor)
    return get_state(must_read, actor)
