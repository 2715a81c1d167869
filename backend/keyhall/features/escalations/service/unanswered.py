"""The recent escalated questions that no published article has learned."""

from datetime import timedelta
from typing import Any

from sqlalchemy import Row, bindparam, exists, func, select

from keyhall.core.clock import get_current_time
from keyhall.core.pagination import Page, PageQuery, RowPager
from keyhall.features.escalations.models import Escalation
from keyhall.features.knowledge.models import Article, Phrasing

UNANSWERED_PERIOD = timedelta(days=90)

PERIOD_START = bindparam(
    "period_start",
    type_=Escalation.created_at.type,
    callable_=lambda: get_current_time() - UNANSWERED_PERIOD,
)
IS_UNTAUGHT = Escalation.article_id.is_(None) | ~exists().where(
    Article.id == Escalation.article_id, Article.published
)
QUESTION_GROUPS = (
    select(
        Escalation.question_key,
        func.count().label("ask_count"),
        func.max(Escalation.created_at).label("last_asked_at"),
    )
    .where(Escalation.created_at >= PERIOD_START, IS_UNTAUGHT)
    .group_by(Escalation.question_key)
    .subquery()
)
PUBLISHED_PHRASING_KEYS = (
    select(Phrasing.question_key).join_from(Phrasing, Article).where(Article.published)
)
SELECT_UNANSWERED_KEYS = select(QUESTION_GROUPS.c.question_key).where(
    QUESTION_GROUPS.c.question_key.not_in(PUBLISHED_PHRASING_KEYS)
)
# PostgreSQL evaluates these subqueries after the limit, for the rows of the page only.
LATEST_ID, LATEST_QUESTION = (
    select(column)
    .where(
        Escalation.question_key == QUESTION_GROUPS.c.question_key,
        Escalation.created_at == QUESTION_GROUPS.c.last_asked_at,
    )
    .order_by(Escalation.id)
    .limit(1)
    .label(column.key)
    for column in (Escalation.id, Escalation.question)
)
UNANSWERED_PAGER = RowPager(
    SELECT_UNANSWERED_KEYS.add_columns(
        LATEST_ID, LATEST_QUESTION, QUESTION_GROUPS.c.ask_count, QUESTION_GROUPS.c.last_asked_at
    ),
    [QUESTION_GROUPS.c.ask_count, QUESTION_GROUPS.c.last_asked_at, QUESTION_GROUPS.c.question_key],
    descending=True,
)


def list_unanswered_questions(query: PageQuery) -> Page[Row[*tuple[Any, ...]]]:
    """List the most asked first."""
    return UNANSWERED_PAGER.fetch_page(query)
