from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    Computed,
    ForeignKey,
    Index,
    UniqueConstraint,
)
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from keyhall.core.models import Base, CreationTime, Entity
from keyhall.core.text_search import SEARCH_VECTOR_SQL


class Conversation(Entity):
    """Every write to a conversation's messages or members holds the lock on this row."""

    __tablename__ = "conversations"

    last_sequence: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]


class ConversationMember(Base):
    """One person's side of a conversation; `peer_id` is the other person."""

    __tablename__ = "conversation_members"
    __table_args__ = (
        UniqueConstraint("profile_id", "peer_id"),
        CheckConstraint("profile_id <> peer_id", name="peer_is_another_profile"),
        CheckConstraint("unread_count >= 0", name="unread_count_is_not_negative"),
        Index(
            "ix_conversation_members_recency", "profile_id", "last_message_at", "conversation_id"
        ),
    )

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"), primary_key=True)
    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"), primary_key=True)
    peer_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    read_sequence: Mapped[int] = mapped_column(default=0)
    # The number of the peer's messages after `read_sequence`.
    unread_count: Mapped[int] = mapped_column(default=0)
    last_message_at: Mapped[datetime | None]


class Message(Entity):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence"),
        CheckConstraint("text <> '' OR image_url IS NOT NULL", name="has_content"),
    )

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"))
    # Counts from 1 without gaps, in commit order.
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    text: Mapped[str]
    image_url: Mapped[str | None]
    created_at: Mapped[CreationTime]
    # Not indexed: a search reads only one person's conversations, and sending stays cheap.
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR, Computed(SEARCH_VECTOR_SQL.format("text"), persisted=True), deferred=True
    )
