from datetime import datetime
from enum import StrEnum
from typing import Literal, TypedDict
from uuid import UUID

from sqlalchemy import Column, Computed, ForeignKey, Index, Table, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from keyhall.core.models import Base, CreationTime, Entity
from keyhall.features.accounts.models import Profile
from keyhall.features.knowledge.models import QUESTION_KEY_SQL, Article


class EscalationStatus(StrEnum):
    OPEN = "open"
    ANSWERED = "answered"
    RESOLVED = "resolved"


class TranscriptEntry(TypedDict):
    role: Literal["user", "assistant"]
    text: str


route_members = Table(
    "escalation_route_members",
    Base.metadata,
    Column("route_id", ForeignKey("escalation_routes.id", ondelete="CASCADE"), primary_key=True),
    Column("profile_id", ForeignKey("profiles.id"), primary_key=True, index=True),
)


class EscalationRoute(Entity):
    __tablename__ = "escalation_routes"
    __table_args__ = (Index("uq_escalation_routes_topic", text("lower(topic)"), unique=True),)

    topic: Mapped[str]
    team_name: Mapped[str]
    keywords: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))

    assignees: Mapped[list[Profile]] = relationship(secondary=route_members, order_by=Profile.name)

    @property
    def assignee_ids(self) -> list[UUID]:
        return [assignee.id for assignee in self.assignees]


class UnavailableAssignee(Base):
    """A staff member who receives no new escalations while this row exists."""

    __tablename__ = "unavailable_assignees"

    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"), primary_key=True)


class Escalation(Entity):
    __tablename__ = "escalations"
    __table_args__ = (
        Index(None, "assignee_id", "status", "created_at", "id"),
        Index(None, "route_id", "status", "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        Index(None, "requester_id", "created_at", "id"),
        Index(None, "created_at", postgresql_include=["question_key", "article_id"]),
        Index(None, "question_key", "created_at"),
    )

    requester_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    # No foreign keys: the assistant depends on this feature, and the record outlives its chat.
    session_id: Mapped[UUID] = mapped_column(index=True)
    turn_id: Mapped[UUID] = mapped_column(unique=True)
    question: Mapped[str]
    question_key: Mapped[str] = mapped_column(
        Computed(QUESTION_KEY_SQL.format("question"), persisted=True), deferred=True
    )
    transcript: Mapped[list[TranscriptEntry]] = mapped_column(JSONB, deferred=True)
    is_automatic: Mapped[bool]
    topic: Mapped[str]
    route_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("escalation_routes.id", ondelete="SET NULL")
    )
    team_name: Mapped[str]
    # NULL while neither the team nor any admin is available.
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("profiles.id"))
    status: Mapped[EscalationStatus] = mapped_column(default=EscalationStatus.OPEN)
    reply: Mapped[str | None]
    # The article that received the question as a phrasing.
    article_id: Mapped[UUID | None] = mapped_column(ForeignKey("articles.id"))
    created_at: Mapped[CreationTime]
    answered_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None]
    # Each becomes NULL when its reminder is sent.
    assignee_reminder_at: Mapped[datetime | None]
    admin_reminder_at: Mapped[datetime | None]

    requester: Mapped[Profile] = relationship(foreign_keys=requester_id)
    assignee: Mapped[Profile | None] = relationship(foreign_keys=assignee_id)
    article: Mapped[Article | None] = relationship()

    @property
    def path(self) -> str:
        """The app route that opens this escalation."""
        return f"/escalations/{self.id}"


IS_OPEN = Escalation.status == EscalationStatus.OPEN
