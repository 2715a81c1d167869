"""Creating and reading escalations."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, select, true
from sqlalchemy.orm import joinedload

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.core.errors import NotFoundError
from keyhall.core.pagination import Page, PageQuery, fetch_page
from keyhall.core.records import add_record, get_record
from keyhall.features.accounts.models import Profile
from keyhall.features.escalations.models import (
    Escalation,
    EscalationStatus,
    TranscriptEntry,
    route_members,
)
from keyhall.features.escalations.schemas import InboxQuery, InboxScope
from keyhall.features.escalations.service.assignment import (
    assign_or_notify_admins,
    lock_assignments,
)
from keyhall.features.escalations.service.reminders import schedule_reminders
from keyhall.features.escalations.service.routing import ADMIN_TEAM_NAME, DEFAULT_TOPIC, find_route

MAX_TRANSCRIPT_ENTRY_COUNT = 40
SELECT_BY_TURN = select(Escalation).where(Escalation.turn_id == bindparam("turn_id"))


def create_escalation(
    requester: Profile,
    *,
    session_id: UUID,
    turn_id: UUID,
    question: str,
    topic_hint: str | None,
    transcript: Sequence[TranscriptEntry],
    is_automatic: bool,
) -> Escalation:
    """Route and assign the question, or return the escalation that `turn_id` already has.

    `transcript` is oldest first and ends with the escalated turn. A manual escalation passes the
    cited article's topic as `topic_hint`, or None. The assignment lock is held until the commit,
    so call this after any slow work.
    """
    lock_assignments()
    if escalation := get_session().scalar(SELECT_BY_TURN, {"turn_id": turn_id}):
        return escalation
    route = find_route(question, topic_hint, is_topic_certain=not is_automatic)
    escalation = Escalation(
        requester=requester,
        session_id=session_id,
        turn_id=turn_id,
        question=question,
        transcript=list(transcript[-MAX_TRANSCRIPT_ENTRY_COUNT:]),
        is_automatic=is_automatic,
        topic=route.topic if route else topic_hint or DEFAULT_TOPIC,
        route_id=route.id if route else None,
        team_name=route.team_name if route else ADMIN_TEAM_NAME,
        created_at=get_current_time(),
    )
    schedule_reminders(escalation, requester.time_zone)
    assign_or_notify_admins(add_record(escalation))
    return escalation


def is_handled_by(profile: Profile) -> ColumnElement[bool]:
    """Match what staff `profile` may handle: its own and its routes'; for an admin, all."""
    if profile.is_admin:
        return true()
    route_ids = select(route_members.c.route_id).where(route_members.c.profile_id == profile.id)
    return (Escalation.assignee_id == profile.id) | Escalation.route_id.in_(route_ids)


def can_handle_escalation(profile: Profile, escalation: Escalation) -> bool:
    if not profile.is_staff:
        return False
    condition = exists().where(Escalation.id == escalation.id, is_handled_by(profile))
    return get_session().scalars(select(condition)).one()


def get_readable_escalation(escalation_id: UUID, reader: Profile) -> Escalation:
    escalation = get_record(Escalation, escalation_id)
    if escalation.requester_id != reader.id and not can_handle_escalation(reader, escalation):
        raise NotFoundError(f"Escalation id={escalation_id} does not exist")
    return escalation


def lock_handled_escalation(escalation_id: UUID, handler: Profile) -> Escalation:
    escalation = get_record(Escalation, escalation_id, lock=True)
    if not can_handle_escalation(handler, escalation):
        raise NotFoundError(f"Escalation id={escalation_id} does not exist")
    return escalation


def fetch_escalation_page(
    condition: ColumnElement[bool], query: PageQuery, *, descending: bool
) -> Page[Escalation]:
    statement = (
        select(Escalation)
        .where(condition)
        .options(joinedload(Escalation.requester), joinedload(Escalation.assignee))
    )
    sort_columns = [Escalation.created_at, Escalation.id]
    return fetch_page(statement, sort_columns, query, descending=descending)


def list_inbox(handler: Profile, query: InboxQuery) -> Page[Escalation]:
    """List open escalations oldest first, and the others newest first."""
    is_in_scope = (
        is_handled_by(handler)
        if query.scope == InboxScope.TEAM
        else Escalation.assignee_id == handler.id
    )
    return fetch_escalation_page(
        is_in_scope & (Escalation.status == query.status),
        query,
        descending=query.status != EscalationStatus.OPEN,
    )


def list_requested_escalations(requester: Profile, query: PageQuery) -> Page[Escalation]:
    return fetch_escalation_page(Escalation.requester_id == requester.id, query, descending=True)
