"""What the assistant indexes, and the version that tells it when to index again."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from keyhall.core.database import get_session
from keyhall.features.knowledge.models import Article, GlossaryEntry, KnowledgeVersion, Phrasing

# The version of a database whose knowledge tables were never written.
EMPTY_VERSION = UUID(int=0)
SELECT_VERSION = select(KnowledgeVersion.version).where(KnowledgeVersion.id)


@dataclass(frozen=True, slots=True)
class PublishedArticle:
    id: UUID
    title: str
    body: str
    topic: str
    phrasings: tuple[str, ...]


def get_knowledge_version() -> UUID:
    """Read it before the loaders, so that a cache is never older than its version."""
    return get_session().scalar(SELECT_VERSION) or EMPTY_VERSION


def load_published_articles() -> list[PublishedArticle]:
    phrasings = (
        select(Phrasing.text).where(Phrasing.article_id == Article.id).order_by(Phrasing.created_at)
    )
    rows = get_session().execute(
        select(
            Article.id,
            Article.title,
            Article.body,
            Article.topic,
            func.array(phrasings.scalar_subquery()),
        )
        .where(Article.published)
        .order_by(Article.created_at, Article.id)
    )
    return [
        PublishedArticle(article_id, title, body, topic, tuple(texts))
        for article_id, title, body, topic, texts in rows
    ]


def load_glossary_groups() -> list[list[str]]:
    return list(get_session().scalars(select(GlossaryEntry.terms).order_by(GlossaryEntry.id)))
