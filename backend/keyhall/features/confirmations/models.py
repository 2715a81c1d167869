from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from keyhall.core.models import CreationTime, Entity


class MustReadKind(StrEnum):
    POST = "post"
    ARTICLE = "article"


class MustRead(Entity):
    """A post or an article that needs, or needed, confirmation. `id` is that of the subject."""

    __tablename__ = "must_reads"
    __table_args__ = (
        CheckConstraint("is_required OR NOT is_active", name="active_is_required"),
        CheckConstraint("required_revision <= revision", name="required_revision_exists"),
        Index(None, "requested_at", "id"),
        Index("ix_must_reads_active", "requested_at", postgresql_where=text("is_active")),
    )

    kind: Mapped[MustReadKind]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    title: Mapped[str]
    revision: Mapped[int]
    is_required: Mapped[bool]
    # Required, and the subject is published.
    is_active: Mapped[bool] = mapped_column(default=False)
    # A confirmation of this revision or a later one counts.
    required_revision: Mapped[int]
    # The one person who is not asked to confirm.
    requester_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    # NULL until the subject is first published.
    requested_at: Mapped[datetime | None]

    @property
    def path(self) -> str:
        """The app route that opens the subject."""
        return f"/{self.kind}s/{self.id}"


class Confirmation(Entity):
    """A trigger makes it append-only."""

    __tablename__ = "confirmations"
    __table_args__ = (
        UniqueConstraint("must_read_id", "profile_id", "revision"),
        Index(None, "profile_id", "confirmed_at", "id"),
    )

    must_read_id: Mapped[UUID] = mapped_column(ForeignKey("must_reads.id"))
    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    revision: Mapped[int]
    # The title of that revision.
    title: Mapped[str]
    confirmed_at: Mapped[CreationTime]

    must_read: Mapped[MustRead] = relationship()
