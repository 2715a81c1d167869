"""Routes, assigns and stores a new escalation."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.features.accounts.models import Profile
from keyhall.features.escalations.models import Escalation, EscalationRoute, TranscriptEntry
from keyhall.features.escalations.service.assignment import (
    announce_assignment,
    choose_assignment,
    lock_route_assignments,
)
from keyhall.features.escalations.service.reminders import compute_reminder_times
from keyhall.features.escalations.service.routing import DEFAULT_TOPIC, find_route

# The subquery gives NULL for a route that was deleted while the request waited for its lock.
EXISTING_ROUTE_ID = select(EscalationRoute.id).where(
    EscalationRoute.id == bindparam("matched_route_id")
)
INSERT_UNLESS_ESCALATED = select(Escalation).from_statement(
    insert(Escalation)
    .values(route_id=EXISTING_ROUTE_ID.scalar_subquery())
    .on_conflict_do_nothing(index_elements=[Escalation.turn_id])
    .returning(Escalation)
)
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
    cited article's topic as `topic_hint`, or None. The route's lock is held until the commit, so
    call this after any slow work.
    """
    route = find_route(question, topic_hint, is_topic_certain=not is_automatic)
    route_id = route.id if route else None
    now = get_current_time()
    values = {
        "id": uuid4(),
        "requester_id": requester.id,
        "session_id": session_id,
        "turn_id": turn_id,
        "question": question,
        "transcript": list(transcript),
        "is_automatic": is_automatic,
        "topic": route.topic if route else topic_hint or DEFAULT_TOPIC,
        "matched_route_id": route_id,
        "created_at": now,
        **compute_reminder_times(now, requester.time_zone),
    }
    lock_route_assignments(route_id)
    values |= choose_assignment(route_id, requester.id)._asdict()
    session = get_session()
    escalation: Escalation | None = session.scalar(INSERT_UNLESS_ESCALATED, values)
    if escalation is None:
        return session.scalars(SELECT_BY_TURN, {"turn_id": turn_id}).one()
    announce_assignment(escalation)
    return escalation
