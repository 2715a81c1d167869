from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, func, text
from sqlalchemy.orm import Mapped, mapped_column

from keyhall.core.models import Base, CreationTime, Entity


class NotificationKind(StrEnum):
    ANNOUNCEMENT = "announcement"
    BOOKING = "booking"
    COMMENT = "comment"
    COMPLIANCE = "compliance"
    ESCALATION = "escalation"
    EVENT = "event"
    STREAM = "stream"
    TRAINING = "training"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("profile_id", "deduplication_key"),
        Index(None, "profile_id", "created_at", "id"),
        Index(None, "path", "deduplication_key"),
        Index("ix_notifications_unread", "profile_id", postgresql_where=text("read_at IS NULL")),
    )

    # The database generates the ID because broadcasts are written with INSERT ... SELECT.
    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    path: Mapped[str]
    deduplication_key: Mapped[str | None]
    created_at: Mapped[CreationTime]
    read_at: Mapped[datetime | None]


class PendingPush(Base):
    """A push until its delivery. In a table of its own, a slow relay locks no notification."""

    __tablename__ = "pending_pushes"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    title: Mapped[str]
    body: Mapped[str]
    path: Mapped[str]
    due_at: Mapped[datetime] = mapped_column(index=True)
    failure_count: Mapped[int] = mapped_column(server_default="0")


class Broadcast(Entity):
    """A notification for everyone, until the delivery task copies it to each active user."""

    __tablename__ = "notification_broadcasts"

    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    path: Mapped[str]
    deduplication_key: Mapped[str | None]
    excluded_profile_id: Mapped[UUID | None] = mapped_column(ForeignKey("profiles.id"))
