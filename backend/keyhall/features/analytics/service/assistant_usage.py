"""The lists behind the assistant's figures. They select no text of a chat and no asker."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, SQLColumnExpression, select, true
from sqlalchemy.orm import aliased

from keyhall.core.pagination import Page, PageQuery, RowPager
from keyhall.features.analytics.schemas import ChatQuery
from keyhall.features.analytics.service.periods import Period, is_in_period
from keyhall.features.assistant.models import (
    HAS_QUESTION,
    IS_USER_TURN,
    AssistantSession,
    AssistantTurn,
    TurnRole,
)
from keyhall.features.escalations.models import Escalation
from keyhall.features.knowledge.models import Article


def join_outcome(
    statement: Select[*tuple[Any, ...]],
    session_id: SQLColumnExpression[UUID],
    asked_at: SQLColumnExpression[Any],
    *,
    covers_whole_session: bool,
) -> Select[*tuple[Any, ...]]:
    """Add the first answer after `asked_at`, and the escalation of that answer or its session."""
    turn = aliased(AssistantTurn)
    answer = (
        select(turn.id, turn.intent, turn.cited_article_ids[1].label("article_id"))
        .where(turn.session_id == session_id, turn.role == TurnRole.ASSISTANT)
        .where(turn.created_at >= asked_at)
        .order_by(turn.created_at)
        .limit(1)
        .lateral()
    )
    is_related = (
        Escalation.session_id == session_id
        if covers_whole_session
        else Escalation.turn_id == answer.c.id
    )
    escalation = (
        select(
            Escalation.id.label("escalation_id"), Escalation.question.label("escalated_question")
        )
        .where(is_related)
        .order_by(Escalation.created_at)
        .limit(1)
        .lateral()
    )
    return (
        statement.outerjoin(answer, true())
        .outerjoin(Article, Article.id == answer.c.article_id)
        .outerjoin(escalation, true())
        .add_columns(asked_at.label("asked_at"), answer.c.intent, answer.c.article_id)
        .add_columns(Article.title.label("article_title"), *escalation.c)
    )


QUESTION_PAGER = RowPager(
    join_outcome(
        select(AssistantTurn.id)
        .select_from(AssistantTurn)
        .where(IS_USER_TURN, is_in_period(AssistantTurn.created_at)),
        AssistantTurn.session_id,
        AssistantTurn.created_at,
        covers_whole_session=False,
    ),
    [AssistantTurn.created_at, AssistantTurn.id],
    descending=True,
)
SELECT_CHATS = join_outcome(
    select(AssistantSession.id)
    .select_from(AssistantSession)
    .where(HAS_QUESTION, is_in_period(AssistantSession.first_question_at)),
    AssistantSession.id,
    AssistantSession.first_question_at,
    covers_whole_session=True,
)
# By the value of `ChatQuery.is_escalated`.
CHAT_PAGERS = {
    is_escalated: RowPager(
        statement, [AssistantSession.first_question_at, AssistantSession.id], descending=True
    )
    for is_escalated, statement in [
        (None, SELECT_CHATS),
        (True, SELECT_CHATS.where(AssistantSession.is_escalated)),
        (False, SELECT_CHATS.where(~AssistantSession.is_escalated)),
    ]
}


def list_questions(period: Period, query: PageQuery) -> Page[Row[*tuple[Any, ...]]]:
    return QUESTION_PAGER.fetch_page(query, **period.parameters)


def list_chats(period: Period, query: ChatQuery) -> Page[Row[*tuple[Any, ...]]]:
    return CHAT_PAGERS[query.is_escalated].fetch_page(query, **period.parameters)
