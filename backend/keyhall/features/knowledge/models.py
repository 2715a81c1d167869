from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from keyhall.core.models import Base, CreationTime, Entity
from keyhall.core.text_search import SEARCH_VECTOR_SQL
from keyhall.features.accounts.models import Profile

# Equal for questions that differ only in case, accents and punctuation.
QUESTION_KEY_SQL = "md5(split_words({}))"


class Article(Entity):
    __tablename__ = "articles"
    __table_args__ = (
        CheckConstraint("NOT (published AND archived)", name="archived_is_unpublished"),
        Index("ix_articles_title", text("lower(title)"), "id"),
        Index("ix_articles_topic", text("lower(topic)"), text("lower(title)"), "id"),
        Index(None, "search_vector", postgresql_using="gin"),
    )

    title: Mapped[str]
    body: Mapped[str]
    # The start of `body` as plain text, so that lists neither load nor parse Markdown.
    excerpt: Mapped[str] = mapped_column(default="")
    topic: Mapped[str]
    published: Mapped[bool] = mapped_column(default=False)
    archived: Mapped[bool] = mapped_column(default=False)
    # Increases when `title`, `body` or `topic` changes; publishing and archiving leave it.
    revision: Mapped[int] = mapped_column(default=1)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR,
        Computed(SEARCH_VECTOR_SQL.format("title || ' ' || topic || ' ' || body"), persisted=True),
        deferred=True,
    )

    @property
    def path(self) -> str:
        """The app route that opens this article."""
        return f"/articles/{self.id}"


class ArticleRevision(Entity):
    __tablename__ = "article_revisions"
    __table_args__ = (UniqueConstraint("article_id", "number"),)

    article_id: Mapped[UUID] = mapped_column(ForeignKey("articles.id"))
    number: Mapped[int]
    title: Mapped[str]
    body: Mapped[str]
    topic: Mapped[str]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    created_at: Mapped[CreationTime]

    author: Mapped[Profile] = relationship()


class Phrasing(Entity):
    """A question that its article answers. A question belongs to one article at most."""

    __tablename__ = "article_phrasings"
    __table_args__ = (
        # The hash keeps a long question within the size of a B-tree entry.
        Index("uq_article_phrasings_text", text("md5(lower(text))"), unique=True),
        Index(None, "article_id", "created_at", "id"),
    )

    article_id: Mapped[UUID] = mapped_column(ForeignKey("articles.id"))
    text: Mapped[str]
    question_key: Mapped[str] = mapped_column(
        Computed(QUESTION_KEY_SQL.format("text"), persisted=True), deferred=True
    )
    created_at: Mapped[CreationTime]


class GlossaryEntry(Entity):
    """Terms that mean the same at this brokerage."""

    __tablename__ = "glossary_entries"

    terms: Mapped[list[str]] = mapped_column(ARRAY(Text))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))


class KnowledgeVersion(Base):
    """One row. Triggers replace `version` when a write to the knowledge tables commits."""

    __tablename__ = "knowledge_version"
    __table_args__ = (CheckConstraint("id", name="single_row"),)

    id: Mapped[bool] = mapped_column(primary_key=True)
    version: Mapped[UUID]
