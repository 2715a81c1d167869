from datetime import datetime
from uuid import UUID

from pydantic import Field

from keyhall.core.interfaces.assistant import CopyKind, WordingFlag
from keyhall.core.pagination import PageResponse
from keyhall.core.schemas import CreateRequest, RequestModel, ResponseModel

MAX_DRAFT_LENGTH = 5000


class Draft(ResponseModel):
    id: UUID
    user_id: UUID
    kind: CopyKind
    text: str
    flag_count: int
    created_at: datetime
    updated_at: datetime


class DraftPage(PageResponse[Draft]):
    pass


class DraftTextRequest(RequestModel):
    text: str = Field(min_length=1, max_length=MAX_DRAFT_LENGTH)


class CreateDraftRequest(DraftTextRequest, CreateRequest):
    kind: CopyKind


class WordingCheck(ResponseModel):
    """No flags means that no known phrase was found, not that the text is compliant."""

    flags: list[WordingFlag]
