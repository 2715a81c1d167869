"""Passes an answered question, with its transcript, to the escalations feature."""

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm.attributes import set_committed_value

from keyhall.core.database import get_session
from keyhall.core.interfaces.assistant import AnswerDetails
from keyhall.features.accounts.models import Profile
from keyhall.features.assistant.models import AssistantSession, AssistantTurn, derive_question_id
from keyhall.features.escalations.models import Escalation, TranscriptEntry
from keyhall.features.escalations.service.creation import create_escalation

MAX_TRANSCRIPT_ENTRY_COUNT = 40
MARK_SESSION_ESCALATED = (
    update(AssistantSession)
    .where(AssistantSession.id == bindparam("session_id"), ~AssistantSession.is_escalated)
    .values(is_escalated=True)
)
# One round trip for the write and the transcript.
MARK_SESSION_AND_SELECT_TURNS = (
    select(AssistantTurn.id, AssistantTurn.role, AssistantTurn.text)
    .where(
        AssistantTurn.session_id == bindparam("session_id"),
        AssistantTurn.created_at <= bindparam("end_time"),
    )
    .order_by(AssistantTurn.created_at.desc())
    .limit(MAX_TRANSCRIPT_ENTRY_COUNT)
    .add_cte(MARK_SESSION_ESCALATED.cte())
)


def describe_escalation(escalation: Escalation) -> str:
    return f"Sent to the {escalation.team_name} team; you'll be notified"


def escalate_turn(turn: AssistantTurn, user: Profile, *, is_automatic: bool) -> Escalation:
    """Return the turn's escalation, which is created if it has none."""
    # The session row is locked before the route, in the same order as in `create_turn`.
    parameters = {"session_id": turn.session_id, "end_time": turn.created_at}
    rows = get_session().connection().execute(MARK_SESSION_AND_SELECT_TURNS, parameters).all()
    question_id = derive_question_id(turn.id)
    escalation = create_escalation(
        user,
        session_id=turn.session_id,
        turn_id=turn.id,
        question=next(row.text for row in rows if row.id == question_id),
        topic_hint=AnswerDetails.model_validate(turn.details).topic,
        transcript=[TranscriptEntry(role=row.role.value, text=row.text) for row in reversed(rows)],
        is_automatic=is_automatic,
    )
    set_committed_value(turn, "escalation", escalation)
    return escalation
