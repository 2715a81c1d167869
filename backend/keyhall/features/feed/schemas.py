from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from keyhall.core.pagination import PageQuery, PageResponse
from keyhall.core.schemas import (
    CreateRequest,
    Instant,
    Name,
    PatchRequest,
    RequestModel,
    ResponseModel,
    Title,
)
from keyhall.features.accounts.schemas import PersonSummary
from keyhall.features.confirmations.schemas import MustReadState
from keyhall.features.feed.models import PostType, RsvpStatus
from keyhall.features.media.schemas import MediaUrl

MAX_BODY_LENGTH = 5000
MAX_COMMENT_LENGTH = 2000
MIN_OPTION_COUNT = 2
MAX_OPTION_COUNT = 6

PostBody = Annotated[str, StringConstraints(min_length=1, max_length=MAX_BODY_LENGTH)]
CommentBody = Annotated[str, StringConstraints(min_length=1, max_length=MAX_COMMENT_LENGTH)]
OptionLabels = Annotated[
    list[Name], Field(min_length=MIN_OPTION_COUNT, max_length=MAX_OPTION_COUNT)
]


class OptionalPostFields(RequestModel):
    image_url: MediaUrl | None = None
    event_start: Instant | None = None
    event_end: Instant | None = None
    location: Title | None = None
    poll_closes_at: Instant | None = None
    poll_options: OptionLabels | None = None


class CreatePostRequest(CreateRequest, OptionalPostFields):
    type: PostType
    body: PostBody
    pinned: bool = False
    requires_confirmation: bool = False


class UpdatePostRequest(PatchRequest, OptionalPostFields):
    nullable_fields = frozenset({"image_url"})

    body: PostBody | None = None
    pinned: bool | None = None
    requires_confirmation: bool | None = None
    # The revision that the editor started from. When given, a later one refuses the edit.
    base_revision: int | None = None


class PollOption(ResponseModel):
    id: UUID
    label: str
    position: int = Field(description="Counts from 0. Options are listed in this order.")
    vote_count: int


class PollResults(ResponseModel):
    poll_options: list[PollOption]
    poll_closes_at: datetime | None
    poll_version: int


class PollUpdate(PollResults):
    post_id: UUID


class VoteState(PollResults):
    my_option_id: UUID | None


class RsvpState(ResponseModel):
    my_rsvp: RsvpStatus | None
    going_count: int
    maybe_count: int


class ReactionState(ResponseModel):
    has_reacted: bool
    reaction_count: int


class Post(VoteState, RsvpState, ReactionState):
    """A post as one reader sees it."""

    id: UUID
    type: PostType
    author_id: UUID
    author: PersonSummary
    body: str
    image_url: str | None
    pinned: bool
    event_start: datetime | None
    event_end: datetime | None
    location: str | None
    is_poll_closed: bool
    comment_count: int
    must_read: MustReadState | None
    revision: int
    created_at: datetime
    edited_at: datetime | None


class PostPage(PageResponse[Post]):
    pass


class PostEvent(ResponseModel):
    post_id: UUID


class PostRevision(ResponseModel):
    id: UUID
    number: int
    editor: PersonSummary
    body: str
    image_url: str | None
    event_start: datetime | None
    event_end: datetime | None
    location: str | None
    poll_closes_at: datetime | None
    poll_options: list[str]
    created_at: datetime


class PostRevisionPage(PageResponse[PostRevision]):
    pass


class VoteRequest(RequestModel):
    option_id: UUID


class RsvpRequest(RequestModel):
    status: RsvpStatus


class AttendeeQuery(PageQuery):
    status: RsvpStatus = RsvpStatus.GOING


class AttendeePage(PageResponse[PersonSummary]):
    pass


class CreateCommentRequest(CreateRequest):
    body: CommentBody


class UpdateCommentRequest(RequestModel):
    body: CommentBody


class Comment(ResponseModel):
    id: UUID
    post_id: UUID
    author_id: UUID
    author: PersonSummary
    body: str
    created_at: datetime
    edited_at: datetime | None


class CommentPage(PageResponse[Comment]):
    pass
