from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import AfterValidator, Field, StringConstraints

from keyhall.core.pagination import PageQuery, PageResponse
from keyhall.core.schemas import (
    CreateRequest,
    Instant,
    PatchRequest,
    RequestModel,
    ResponseModel,
    SearchText,
    Title,
    WebUrl,
)
from keyhall.features.media.schemas import MediaOrWebUrl
from keyhall.features.streams.models import StreamStatus

MAX_TAG_COUNT = 10


def remove_repeated_tags(tags: list[str]) -> list[str]:
    """Keep the first spelling of each tag, so that "MLS" is shown in capitals."""
    tags_by_key: dict[str, str] = {}
    for tag in tags:
        tags_by_key.setdefault(tag.casefold(), tag)
    return list(tags_by_key.values())


Description = Annotated[str, StringConstraints(max_length=2000)]
Tag = Annotated[str, StringConstraints(min_length=1, max_length=40)]
Tags = Annotated[list[Tag], Field(max_length=MAX_TAG_COUNT), AfterValidator(remove_repeated_tags)]


class StreamSection(StrEnum):
    ARCHIVE = "archive"
    UPCOMING = "upcoming"
    # For admins: every stream without a recording.
    UNPUBLISHED = "unpublished"


class StreamQuery(PageQuery):
    section: StreamSection = StreamSection.ARCHIVE
    query: SearchText = Field(default="", description="Searches the archive section.")


class CreateStreamRequest(CreateRequest):
    title: Title
    description: Description = ""
    tags: Tags = Field(default_factory=list)
    scheduled_at: Instant
    live_url: WebUrl | None = None


class UpdateStreamRequest(PatchRequest):
    nullable_fields = frozenset({"live_url"})

    title: Title | None = None
    description: Description | None = None
    tags: Tags | None = None
    scheduled_at: Instant | None = None
    live_url: WebUrl | None = None


class PublishRecordingRequest(RequestModel):
    recording_url: MediaOrWebUrl


class TranscriptTextRequest(RequestModel):
    text: str


class TranscriptFileRequest(RequestModel):
    file: UploadFile


class AccessRequest(RequestModel):
    """The fields that are used of what MediaMTX posts to its `authHTTPAddress`."""

    action: str = Field(max_length=20, description="`read` or `publish`.")
    path: str = Field(max_length=2000)
    password: str = Field(max_length=2000)


class TranscriptLine(ResponseModel):
    position: int
    start_sec: int | None
    speaker: str | None
    text: str


class Transcript(ResponseModel):
    lines: list[TranscriptLine]


class StreamSummary(ResponseModel):
    id: UUID
    title: str
    tags: list[str]
    scheduled_at: datetime
    status: StreamStatus
    duration_sec: int | None


class StreamListItem(StreamSummary):
    hit: TranscriptLine | None = Field(
        default=None, description="In a search, the line that holds most words of the query."
    )


class StreamPage(PageResponse[StreamListItem]):
    pass


class Stream(StreamSummary):
    description: str
    live_url: str | None = Field(description="Only admins get it unless the stream is live.")
    playback_url: str | None = Field(
        default=None, description="`liveUrl`, with the caller's own password on BROADCAST_HOST."
    )
    started_at: datetime | None
    recording_url: str | None
    transcript_line_count: int


class CurrentStream(ResponseModel):
    stream: Stream | None


class StreamEvent(ResponseModel):
    """The payload of `stream:live` and `stream:ended`."""

    stream_id: UUID
    title: str
