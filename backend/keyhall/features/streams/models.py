from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from keyhall.core.models import Base, CreationTime, Entity
from keyhall.core.text_search import SEARCH_VECTOR_SQL

TITLE_AND_TAGS_SQL = "title || ' ' || join_words(tags)"


def build_search_column(text_sql: str) -> Mapped[str]:
    """Word positions are stripped: no query uses them, and they are most of a vector's size."""
    vector_sql = f"strip({SEARCH_VECTOR_SQL.format(text_sql)})"
    return mapped_column(TSVECTOR, Computed(vector_sql, persisted=True), deferred=True)


class StreamStatus(StrEnum):
    SCHEDULED = "scheduled"
    LIVE = "live"
    # Ended. The archive lists it once it has a recording.
    ARCHIVED = "archived"


class Stream(Entity):
    __tablename__ = "streams"
    __table_args__ = (
        CheckConstraint("status <> 'live' OR live_url IS NOT NULL", name="live_has_url"),
        CheckConstraint("recording_url IS NULL OR status = 'archived'", name="recorded_has_ended"),
        Index("uq_streams_live", "status", unique=True, postgresql_where=text("status = 'live'")),
        Index(None, "status", "scheduled_at", "id"),
        # A pending list of transcript words would make the planner prefer a table scan.
        Index(None, "search_vector", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )

    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    scheduled_at: Mapped[datetime]
    status: Mapped[StreamStatus] = mapped_column(default=StreamStatus.SCHEDULED)
    live_url: Mapped[str | None]
    # The first time that the stream went live.
    started_at: Mapped[datetime | None]
    recording_url: Mapped[str | None]
    # Known for an uploaded recording only.
    duration_sec: Mapped[int | None]
    # The text of all TranscriptLine rows, kept to feed `search_vector`.
    transcript: Mapped[str] = mapped_column(default="", deferred=True)
    transcript_line_count: Mapped[int] = mapped_column(default=0)
    creator_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    created_at: Mapped[CreationTime]
    title_vector: Mapped[str] = build_search_column(TITLE_AND_TAGS_SQL)
    search_vector: Mapped[str] = build_search_column(f"{TITLE_AND_TAGS_SQL} || ' ' || transcript")


IS_PUBLISHED = (Stream.status == StreamStatus.ARCHIVED) & Stream.recording_url.is_not(None)


class TranscriptLine(Base):
    __tablename__ = "transcript_lines"

    stream_id: Mapped[UUID] = mapped_column(
        ForeignKey("streams.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    # NULL in a transcript without times.
    start_sec: Mapped[int | None]
    speaker: Mapped[str | None]
    text: Mapped[str]
    search_vector: Mapped[str] = build_search_column("coalesce(speaker, '') || ' ' || text")
