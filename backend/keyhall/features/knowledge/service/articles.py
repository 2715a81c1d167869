"""Reading and editing articles, and their revisions."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Text, func, select
from sqlalchemy.orm import defer, joinedload

from keyhall.core.audit import FieldChange, apply_changes, record_audit_event
from keyhall.core.clock import get_current_time
from keyhall.core.errors import ConflictError, ForbiddenError, NotFoundError
from keyhall.core.pagination import Page, PageQuery, SortColumn, fetch_page, fetch_row_page
from keyhall.core.records import add_record, find_repeated_create, get_record
from keyhall.core.text_search import contains_words, matches_prefixes, normalize_text
from keyhall.features.accounts.models import Profile
from keyhall.features.confirmations.models import MustReadKind
from keyhall.features.confirmations.service import Subject, synchronize_must_read
from keyhall.features.knowledge.models import Article, ArticleRevision
from keyhall.features.knowledge.schemas import ArticleQuery, ArticleStatus
from keyhall.features.knowledge.service.excerpts import build_excerpt
from keyhall.features.notifications.service.corrections import withdraw_notifications

REVISED_FIELDS = ("title", "body", "topic")

STATUS_CONDITIONS: dict[ArticleStatus, ColumnElement[bool]] = {
    ArticleStatus.PUBLISHED: Article.published.expression,
    ArticleStatus.DRAFT: ~Article.published & ~Article.archived,
    ArticleStatus.ARCHIVED: Article.archived.expression,
}


class ArticleChangedError(ConflictError):
    code = "article_changed"


def list_articles(reader: Profile, query: ArticleQuery) -> Page[Article]:
    """List by title. A search lists title matches first."""
    if query.status != ArticleStatus.PUBLISHED and not reader.is_admin:
        raise ForbiddenError(f"role={reader.role} cannot list status={query.status}")
    statement = select(Article).where(STATUS_CONDITIONS[query.status]).options(defer(Article.body))
    sort_columns: list[SortColumn] = [func.lower(Article.title, type_=Text), Article.id]
    if query.topic:
        statement = statement.where(func.lower(Article.topic) == func.lower(query.topic))
    if query.query:
        statement = statement.where(matches_prefixes(Article.search_vector, query.query))
        is_title_match = contains_words(normalize_text(Article.title), query.query)
        sort_columns.insert(0, is_title_match.is_(False))
    return fetch_page(statement, sort_columns, query)


def list_topics(query: PageQuery) -> Page[Row[*tuple[Any, ...]]]:
    """List the topics of published articles. Topics that differ only in case are one."""
    key = func.lower(Article.topic, type_=Text)
    statement = (
        select(func.min(Article.topic).label("name"), func.count().label("article_count"))
        .where(Article.published)
        .group_by(key)
    )
    return fetch_row_page(statement, [key], query)


def get_readable_article(article_id: UUID, reader: Profile) -> Article:
    article = get_record(Article, article_id)
    if not article.published and not reader.is_admin:
        raise NotFoundError(f"Article id={article_id} does not exist")
    return article


def record_article_event(
    actor: Profile, action: str, article: Article, changes: Mapping[str, FieldChange]
) -> None:
    record_audit_event(
        actor.id,
        action,
        subject_type="article",
        subject_id=article.id,
        subject_label=article.title,
        changes=changes,
    )


def add_revision(article: Article, author: Profile) -> None:
    add_record(
        ArticleRevision(
            article_id=article.id,
            number=article.revision,
            title=article.title,
            body=article.body,
            topic=article.topic,
            author_id=author.id,
            created_at=article.updated_at,
        )
    )


def update_must_read(article: Article, actor: Profile, *, is_required: bool | None) -> None:
    subject = Subject(
        id=article.id,
        kind=MustReadKind.ARTICLE,
        author_id=article.author_id,
        title=article.title,
        revision=article.revision,
        is_published=article.published,
    )
    synchronize_must_read(subject, actor, is_required=is_required)


def create_article(
    article_id: UUID,
    author: Profile,
    *,
    title: str,
    body: str,
    topic: str,
    published: bool,
    requires_confirmation: bool = False,
) -> Article:
    if article := find_repeated_create(Article, article_id, Article.author_id, author.id):
        return article
    article = Article(id=article_id, author_id=author.id, body=body, excerpt=build_excerpt(body))
    changes = apply_changes(article, {"title": title, "topic": topic, "published": published})
    add_revision(add_record(article), author)
    record_article_event(author, "created", article, changes)
    update_must_read(article, author, is_required=requires_confirmation)
    return article


def update_article(
    article_id: UUID, editor: Profile, values: Mapping[str, Any], base_revision: int | None
) -> Article:
    """Apply `values` under the article's row lock.

    A stale `base_revision` is accepted when nothing would change, as for a repeated request.
    """
    article = get_record(Article, article_id, lock=True)
    values = dict(values)
    is_required = values.pop("requires_confirmation", None)
    if values.get("archived"):
        values["published"] = False
    if values.get("published"):
        values["archived"] = False
    changes = apply_changes(article, values)
    if not changes:
        update_must_read(article, editor, is_required=is_required)
        return article
    if base_revision not in (None, article.revision):
        raise ArticleChangedError(
            f"Article id={article.id} is at revision={article.revision}, "
            f"not baseRevision={base_revision}"
        )
    if changes.keys() & REVISED_FIELDS:
        changes |= apply_changes(article, {"revision": article.revision + 1})
        article.updated_at = get_current_time()
        add_revision(article, editor)
    # The revision numbers identify both bodies, which are too long for the audit log.
    if changes.pop("body", None):
        article.excerpt = build_excerpt(article.body)
    record_article_event(editor, "updated", article, changes)
    if "archived" in changes and article.archived:
        withdraw_notifications(article.path)
    update_must_read(article, editor, is_required=is_required)
    return article


def list_revisions(article: Article, query: PageQuery) -> Page[ArticleRevision]:
    statement = (
        select(ArticleRevision)
        .where(ArticleRevision.article_id == article.id)
        .options(defer(ArticleRevision.body), joinedload(ArticleRevision.author))
    )
    return fetch_page(statement, [ArticleRevision.number], query, descending=True)


def restore_revision(revision: ArticleRevision, editor: Profile) -> Article:
    """Save the content of `revision` as a new revision, so that the history stays complete."""
    values = {name: getattr(revision, name) for name in REVISED_FIELDS}
    return update_article(revision.article_id, editor, values, base_revision=None)
