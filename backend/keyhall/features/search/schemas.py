from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from keyhall.core.pagination import PageQuery, PageResponse
from keyhall.core.schemas import RequestModel, ResponseModel, SearchText


class SearchKind(StrEnum):
    ARTICLE = "article"
    PERSON = "person"
    RESOURCE = "resource"
    COURSE = "course"
    POST = "post"
    RECORDING = "recording"


class SearchQuery(RequestModel):
    query: SearchText = ""


class SearchKindQuery(SearchQuery, PageQuery):
    kind: SearchKind


class SearchResult(ResponseModel):
    id: UUID
    kind: SearchKind
    title: str = Field(description="For a post, the name of its author.")
    snippet: str = Field(description="Plain text around the first match, or a description.")
    path: str = Field(description="The app route that opens the result.")
    photo_url: str | None = None
    published_at: datetime | None = None
    start_sec: int | None = Field(default=None, description="The time of a transcript's line.")
    is_approximate: bool = Field(
        default=False, description="The title is spelled like the query but does not match it."
    )


class SearchResultPage(PageResponse[SearchResult]):
    pass


class SearchGroup(ResponseModel):
    kind: SearchKind
    items: list[SearchResult]
    has_more: bool


class SearchOverview(ResponseModel):
    groups: list[SearchGroup]
