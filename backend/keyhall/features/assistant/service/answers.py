"""Asks the engine, and stores the question and its answer as turns."""

import logging
from collections.abc import Mapping
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm.attributes import set_committed_value

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.core.interfaces.assistant import (
    CONFIDENCE_THRESHOLD,
    AnswerDetails,
    AssistantAnswer,
    AssistantRefusalError,
    AssistantTimeoutError,
    Intent,
)
from keyhall.core.records import IdInUseError, get_record
from keyhall.core.services import get_services
from keyhall.features.accounts.models import Profile
from keyhall.features.assistant.models import (
    AssistantSession,
    AssistantTurn,
    TurnRole,
    derive_question_id,
)
from keyhall.features.assistant.schemas import AssistantTrial
from keyhall.features.assistant.service.escalation import describe_escalation, escalate_turn
from keyhall.features.escalations.service.routing import ADMIN_TEAM_NAME, find_route

MAX_TITLE_LENGTH = 200
# An answer sorts directly after its question, however long the engine took.
ANSWER_SORT_OFFSET = timedelta(microseconds=1)
INSERT_NEW_TURN = insert(AssistantTurn).on_conflict_do_nothing().returning(AssistantTurn)
FAILED_ANSWER = AssistantAnswer(
    text="I couldn't answer that. Tap Escalate and I’ll send your question to the right team.",
    intent=Intent.OTHER,
    confidence=0,
)

logger = logging.getLogger(__name__)


def request_answer(session_id: UUID | None, text: str) -> AssistantAnswer:
    try:
        return get_services().assistant_engine.answer(session_id, text)
    except (AssistantTimeoutError, AssistantRefusalError) as error:
        logger.warning("The assistant engine gave no answer: %r", error)
        return FAILED_ANSWER


def requires_escalation(answer: AssistantAnswer) -> bool:
    """A failure is only offered for escalation, because asking again may succeed."""
    is_uncited = answer.intent == Intent.POLICY and not answer.cited_article_ids
    return answer is not FAILED_ANSWER and (answer.confidence < CONFIDENCE_THRESHOLD or is_uncited)


def build_question_values(
    answer_id: UUID, session_id: UUID, text: str, asked_at: datetime
) -> dict[str, object]:
    return {
        "id": derive_question_id(answer_id),
        "session_id": session_id,
        "role": TurnRole.USER,
        "text": text,
        "created_at": asked_at,
    }


def build_answer_values(
    answer_id: UUID, session_id: UUID, answer: AssistantAnswer, asked_at: datetime
) -> dict[str, object]:
    detail_names = set(AnswerDetails.model_fields)
    return {
        "id": answer_id,
        "session_id": session_id,
        "role": TurnRole.ASSISTANT,
        "text": answer.text,
        "intent": answer.intent,
        "cited_article_ids": answer.cited_article_ids,
        "confidence": answer.confidence,
        "details": answer.model_dump(mode="json", include=detail_names, exclude_defaults=True),
        "is_failed": answer is FAILED_ANSWER,
        "created_at": asked_at + ANSWER_SORT_OFFSET,
    }


def insert_turn(values: Mapping[str, object]) -> AssistantTurn | None:
    """Return None if the ID exists. An uncommitted insert of the same ID is waited for."""
    return get_session().scalar(INSERT_NEW_TURN, values)


def get_repeated_turn(turn_id: UUID, session: AssistantSession, role: TurnRole) -> AssistantTurn:
    turn = get_record(AssistantTurn, turn_id)
    if turn.session_id != session.id or turn.role != role:
        raise IdInUseError(f"AssistantTurn id={turn_id} belongs to another session or role")
    return turn


def record_question_time(session: AssistantSession, question: AssistantTurn) -> None:
    if session.first_question_at is None:
        session.first_question_at = question.created_at
        session.title = " ".join(question.text.split())[:MAX_TITLE_LENGTH]
    session.last_question_at = question.created_at


def create_turn(
    answer_id: UUID, session: AssistantSession, user: Profile, text: str
) -> AssistantTurn:
    """Store `text` and its answer. A repeated `answer_id` returns the first answer.

    The engine may commit, so a retry can find the question stored and the answer still pending.
    """
    question = insert_turn(build_question_values(answer_id, session.id, text, get_current_time()))
    if question is None:
        question = get_repeated_turn(derive_question_id(answer_id), session, TurnRole.USER)
        if get_session().get(AssistantTurn, answer_id):
            return get_repeated_turn(answer_id, session, TurnRole.ASSISTANT)
    record_question_time(session, question)

    # Without autoflush, the session row is written once, together with the engine's state.
    with get_session().no_autoflush:
        answer = request_answer(session.id, question.text)
    turn = insert_turn(build_answer_values(answer_id, session.id, answer, question.created_at))
    if turn is None:
        return get_repeated_turn(answer_id, session, TurnRole.ASSISTANT)
    set_committed_value(turn, "escalation", None)
    if requires_escalation(answer):
        escalation = escalate_turn(turn, user, is_automatic=True)
        turn.text += f"\n\n{describe_escalation(escalation)}"
    return turn


def run_trial(text: str) -> AssistantTrial:
    answer = request_answer(None, text)
    would_escalate = requires_escalation(answer)
    route = find_route(text, answer.topic, is_topic_certain=not would_escalate)
    return AssistantTrial(
        **dict(answer),
        would_escalate=would_escalate,
        route=route,
        team_name=route.team_name if route else ADMIN_TEAM_NAME,
    )
