from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    Computed,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    Text,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from keyhall.core.models import Base, CreationTime, Entity
from keyhall.core.text_search import SEARCH_VECTOR_SQL
from keyhall.features.accounts.models import Profile

IS_NOT_DELETED = text("deleted_at IS NULL")


def build_post_path(post_id: UUID) -> str:
    """Return the app route that opens the post."""
    return f"/posts/{post_id}"


class PostType(StrEnum):
    UPDATE = "update"
    ANNOUNCEMENT = "announcement"
    EVENT = "event"
    POLL = "poll"


class RsvpStatus(StrEnum):
    GOING = "going"
    MAYBE = "maybe"
    NO = "no"


class Post(Entity):
    """Every change to a counter, here or on a poll option, holds the lock of this row."""

    __tablename__ = "posts"
    __table_args__ = (
        CheckConstraint(
            "num_nonnulls(event_start, event_end, location)"
            " = CASE type WHEN 'event' THEN 3 ELSE 0 END",
            name="event_fields_match_type",
        ),
        CheckConstraint("event_start < event_end", name="event_starts_before_end"),
        CheckConstraint("(type = 'poll') = (poll_closes_at IS NOT NULL)", name="poll_closes"),
        Index(None, "pinned", "created_at", "id", postgresql_where=IS_NOT_DELETED),
        Index(None, "event_start", postgresql_where=text("event_start IS NOT NULL")),
        Index(None, "search_vector", postgresql_using="gin"),
    )

    author_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    type: Mapped[PostType]
    body: Mapped[str]
    image_url: Mapped[str | None]
    pinned: Mapped[bool] = mapped_column(default=False)
    event_start: Mapped[datetime | None]
    event_end: Mapped[datetime | None]
    location: Mapped[str | None]
    poll_closes_at: Mapped[datetime | None]
    # The number of the latest PostRevision. Pinning does not change it.
    revision: Mapped[int] = mapped_column(default=1)
    # Increases with each change to the poll, so that clients can drop an out-of-order event.
    poll_version: Mapped[int] = mapped_column(server_default="0")
    reaction_count: Mapped[int] = mapped_column(server_default="0")
    comment_count: Mapped[int] = mapped_column(server_default="0")
    going_count: Mapped[int] = mapped_column(server_default="0")
    maybe_count: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[CreationTime]
    edited_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR,
        Computed(SEARCH_VECTOR_SQL.format("body || ' ' || coalesce(location, '')"), persisted=True),
        deferred=True,
    )

    author: Mapped[Profile] = relationship()
    poll_options: Mapped[list["PollOption"]] = relationship(
        order_by="PollOption.position", cascade="all, delete-orphan"
    )

    @property
    def path(self) -> str:
        return build_post_path(self.id)


class PostRevision(Entity):
    """The content of a post as published or after one edit. A trigger makes it append-only."""

    __tablename__ = "post_revisions"
    __table_args__ = (UniqueConstraint("post_id", "number"),)

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id"))
    number: Mapped[int]
    editor_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    body: Mapped[str]
    image_url: Mapped[str | None]
    event_start: Mapped[datetime | None]
    event_end: Mapped[datetime | None]
    location: Mapped[str | None]
    poll_closes_at: Mapped[datetime | None]
    poll_options: Mapped[list[str]] = mapped_column(ARRAY(Text))
    created_at: Mapped[CreationTime]

    editor: Mapped[Profile] = relationship()


class PollOption(Entity):
    __tablename__ = "poll_options"
    __table_args__ = (UniqueConstraint("post_id", "id"),)

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id"))
    label: Mapped[str]
    position: Mapped[int]
    vote_count: Mapped[int] = mapped_column(default=0)


class PollVote(Base):
    __tablename__ = "poll_votes"
    __table_args__ = (
        ForeignKeyConstraint(["post_id", "option_id"], ["poll_options.post_id", "poll_options.id"]),
    )

    post_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"), primary_key=True)
    option_id: Mapped[UUID]


class Rsvp(Base):
    __tablename__ = "rsvps"
    __table_args__ = (Index(None, "post_id", "status", "created_at", "user_id"),)

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"), primary_key=True)
    status: Mapped[RsvpStatus]
    created_at: Mapped[CreationTime]


class Reaction(Base):
    __tablename__ = "reactions"

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"), primary_key=True)


class Comment(Entity):
    __tablename__ = "comments"
    __table_args__ = (Index(None, "post_id", "created_at", "id", postgresql_where=IS_NOT_DELETED),)

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    body: Mapped[str]
    created_at: Mapped[CreationTime]
    edited_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    author: Mapped[Profile] = relationship()
