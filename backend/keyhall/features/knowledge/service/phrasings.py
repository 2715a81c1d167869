"""Alternate questions that lead the assistant to an article."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select

from keyhall.core.audit import FieldChange
from keyhall.core.database import get_session
from keyhall.core.pagination import Page, PageQuery, fetch_page
from keyhall.core.records import acquire_transaction_lock, add_record, get_record
from keyhall.features.accounts.models import Profile
from keyhall.features.knowledge.models import Article, Phrasing
from keyhall.features.knowledge.service.articles import record_article_event


def lock_phrasings() -> None:
    """Serialize changes, because adding a question removes it from another article."""
    acquire_transaction_lock("article_phrasings")


def hash_question(question: SQLColumnExpression[str] | str) -> ColumnElement[str]:
    """Return the expression of the unique index on `Phrasing.text`."""
    return func.md5(func.lower(question))


def list_phrasings(article: Article, query: PageQuery) -> Page[Phrasing]:
    statement = select(Phrasing).where(Phrasing.article_id == article.id)
    return fetch_page(statement, [Phrasing.created_at, Phrasing.id], query, descending=True)


def remove_phrasing(phrasing_id: UUID, actor: Profile) -> None:
    lock_phrasings()
    phrasing = get_record(Phrasing, phrasing_id)
    article = get_record(Article, phrasing.article_id)
    change = FieldChange(before=phrasing.text, after=None)
    record_article_event(actor, "updated", article, {"phrasing": change})
    get_session().delete(phrasing)
    get_session().flush()


def add_phrasing(article: Article, question: str, actor: Profile) -> Phrasing:
    """Attach `question` to `article`, and detach it from any other article."""
    lock_phrasings()
    existing_phrasing = get_session().scalar(
        select(Phrasing).where(hash_question(Phrasing.text) == hash_question(question))
    )
    if existing_phrasing:
        if existing_phrasing.article_id == article.id:
            return existing_phrasing
        remove_phrasing(existing_phrasing.id, actor)
    change = FieldChange(before=None, after=question)
    record_article_event(actor, "updated", article, {"phrasing": change})
    return add_record(Phrasing(article_id=article.id, text=question))
