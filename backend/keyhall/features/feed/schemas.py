from datetime import datetime
from uuid import UUID

from pydantic import Field

from keyhall.core.pagination import PageResponse
from keyhall.core.schemas import CreateRequest, ResponseModel
from keyhall.features.accounts.schemas import PersonSummary
from keyhall.features.feed.models import PostType

MAX_BODY_LENGTH = 5000


class CreatePostRequest(CreateRequest):
    type: PostType
    body: str = Field(min_length=1, max_length=MAX_BODY_LENGTH)
    pinned: bool = False


class Post(ResponseModel):
    id: UUID
    type: PostType
    author_id: UUID
    author: PersonSummary
    body: str
    pinned: bool
    created_at: datetime


class PostPage(PageResponse[Post]):
    pass
