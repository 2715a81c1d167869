"""Turns escalations into knowledge, so that the assistant answers the next asker itself."""

from datetime import timedelta
from typing import Any

from sqlalchemy import Row, Select, Uuid, exists, func, select
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by

from keyhall.core.access import Role
from keyhall.core.clock import get_current_time
from keyhall.core.errors import ConflictError
from keyhall.core.pagination import Page, PageQuery, SortColumn, fetch_row_page
from keyhall.core.records import find_repeated_create
from keyhall.features.accounts.models import Profile
from keyhall.features.escalations.models import Escalation
from keyhall.features.escalations.schemas import DraftArticleRequest
from keyhall.features.knowledge.models import Article, Phrasing
from keyhall.features.knowledge.service.articles import create_article
from keyhall.features.knowledge.service.phrasings import add_phrasing, lock_phrasings
from keyhall.features.notifications.models import NotificationKind
from keyhall.features.notifications.service.sending import (
    NotificationContent,
    notify_matching_profiles,
)

UNANSWERED_PERIOD = timedelta(days=90)


class NotAnsweredError(ConflictError):
    code = "escalation_not_answered"


def attach_question(
    escalation: Escalation, article: Article, actor: Profile, question: str | None
) -> None:
    add_phrasing(article, question or escalation.question, actor)
    escalation.article = article


def create_draft_article(
    escalation: Escalation, author: Profile, draft: DraftArticleRequest
) -> None:
    if find_repeated_create(Article, draft.id, Article.author_id, author.id):
        return
    if escalation.reply is None:
        raise NotAnsweredError(f"Escalation id={escalation.id} has no reply")
    lock_phrasings()
    article = create_article(
        draft.id, author, title=draft.title, body=draft.body, topic=draft.topic, published=False
    )
    attach_question(escalation, article, author, draft.question)
    notify_matching_profiles(
        (Profile.role == Role.ADMIN) & (Profile.id != author.id),
        NotificationContent(
            NotificationKind.ESCALATION,
            f"{author.name} drafted an article for you to review",
            article.title,
            article.path,
        ),
    )


def select_unanswered_questions() -> Select[*tuple[Any, ...]]:
    """Select the recent escalated questions that no published article has learned."""
    is_taught = exists().where(Article.id == Escalation.article_id, Article.published)
    newest_first = aggregate_order_by(Escalation.id, Escalation.created_at.desc())
    groups = (
        select(
            Escalation.question_key,
            func.array_agg(newest_first, type_=ARRAY(Uuid))[1].label("latest_id"),
            func.count().label("ask_count"),
        )
        .where(Escalation.created_at >= get_current_time() - UNANSWERED_PERIOD, ~is_taught)
        .group_by(Escalation.question_key)
        .subquery()
    )
    # NOT IN hashes each phrasing once; a correlated EXISTS can repeat that for each question.
    phrasing_keys = (
        select(func.md5(func.split_words(Phrasing.text)))
        .join_from(Phrasing, Article)
        .where(Article.published)
    )
    return (
        select(
            Escalation.id,
            Escalation.question,
            groups.c.ask_count,
            Escalation.created_at.label("last_asked_at"),
        )
        .join(groups, groups.c.latest_id == Escalation.id)
        .where(groups.c.question_key.not_in(phrasing_keys))
    )


def list_unanswered_questions(query: PageQuery) -> Page[Row[*tuple[Any, ...]]]:
    """List the most asked first."""
    statement = select_unanswered_questions()
    ask_count = statement.selected_columns.ask_count
    sort_columns: list[SortColumn] = [ask_count, Escalation.created_at, Escalation.id]
    return fetch_row_page(statement, sort_columns, query, descending=True)
