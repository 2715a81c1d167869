"""A profile's own sessions and turns. Another profile's are reported as missing."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from keyhall.core.database import get_session
from keyhall.core.errors import NotFoundError
from keyhall.core.pagination import EntityPager, Page, PageQuery
from keyhall.core.records import add_record, find_repeated_create, get_record
from keyhall.features.accounts.models import Profile
from keyhall.features.assistant.models import (
    HAS_QUESTION,
    AssistantSession,
    AssistantTurn,
    TurnRating,
    TurnRole,
)

SESSION_PAGER = EntityPager(
    select(AssistantSession).where(AssistantSession.user_id == bindparam("user_id"), HAS_QUESTION),
    [AssistantSession.last_question_at, AssistantSession.id],
    descending=True,
)
SELECT_TURNS = select(AssistantTurn).options(
    joinedload(AssistantTurn.escalation), joinedload(AssistantTurn.booking)
)
TURN_PAGER = EntityPager(
    SELECT_TURNS.where(AssistantTurn.session_id == bindparam("session_id")),
    [AssistantTurn.created_at, AssistantTurn.id],
    descending=True,
)
SELECT_OWN_ANSWER = SELECT_TURNS.join(AssistantSession).where(
    AssistantTurn.id == bindparam("turn_id"),
    AssistantTurn.role == TurnRole.ASSISTANT,
    AssistantSession.user_id == bindparam("user_id"),
)


def create_session(session_id: UUID, user: Profile) -> AssistantSession:
    repeated = find_repeated_create(AssistantSession, session_id, AssistantSession.user_id, user.id)
    return repeated or add_record(AssistantSession(id=session_id, user_id=user.id))


def get_own_session(session_id: UUID, user: Profile) -> AssistantSession:
    session = get_record(AssistantSession, session_id)
    if session.user_id != user.id:
        raise NotFoundError(f"AssistantSession id={session_id} does not exist")
    return session


def list_sessions(user: Profile, query: PageQuery) -> Page[AssistantSession]:
    return SESSION_PAGER.fetch_page(query, user_id=user.id)


def list_turns(session: AssistantSession, query: PageQuery) -> Page[AssistantTurn]:
    return TURN_PAGER.fetch_page(query, session_id=session.id)


def get_own_answer(turn_id: UUID, user: Profile) -> AssistantTurn:
    turn = get_session().scalar(SELECT_OWN_ANSWER, {"turn_id": turn_id, "user_id": user.id})
    if turn is None:
        raise NotFoundError(f"AssistantTurn id={turn_id} does not exist")
    return turn


def rate_answer(turn_id: UUID, user: Profile, rating: TurnRating | None) -> AssistantTurn:
    turn = get_own_answer(turn_id, user)
    turn.rating = rating
    return turn
