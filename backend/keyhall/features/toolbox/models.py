from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from keyhall.core.models import CreationTime, Entity
from keyhall.core.text_search import SEARCH_VECTOR_SQL
from keyhall.features.media.models import Media


class ResourceKind(StrEnum):
    LINK = "link"
    FILE = "file"
    # A file or a link.
    TEMPLATE = "template"


class Resource(Entity):
    __tablename__ = "resources"
    __table_args__ = (
        CheckConstraint(
            "kind = 'template' OR (kind = 'file') = (file_id IS NOT NULL)", name="kind_matches_url"
        ),
        Index("ix_resources_category", text("lower(category)"), text("lower(title)"), "id"),
        Index(None, "search_vector", postgresql_using="gin"),
    )

    category: Mapped[str]
    kind: Mapped[ResourceKind]
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    # A web link, or the URL of `file`.
    url: Mapped[str]
    file_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"), index=True)
    creator_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    updated_at: Mapped[CreationTime]
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR,
        Computed(
            SEARCH_VECTOR_SQL.format("title || ' ' || category || ' ' || description"),
            persisted=True,
        ),
        deferred=True,
    )

    file: Mapped[Media | None] = relationship()
