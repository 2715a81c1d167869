from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from keyhall.core.pagination import PageQuery, PageResponse
from keyhall.core.schemas import CreateRequest, RequestModel, ResponseModel, SearchText
from keyhall.features.accounts.schemas import PersonSummary
from keyhall.features.media.schemas import MediaUrl

MAX_TEXT_LENGTH = 5000


class StartConversationRequest(RequestModel):
    profile_id: UUID


class SendMessageRequest(CreateRequest):
    text: str = Field(default="", max_length=MAX_TEXT_LENGTH)
    image_url: MediaUrl | None = None

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        if not self.text and self.image_url is None:
            raise ValueError("Write a message or add a photo.")
        return self


class MarkConversationReadRequest(RequestModel):
    sequence: int = Field(ge=0, description="The newest message that the reader has seen.")


class ConversationQuery(PageQuery):
    query: SearchText = Field(default="", description="Matches the other member's name.")


class MessageSearchQuery(PageQuery):
    query: SearchText


class Message(ResponseModel):
    """Also the payload of `message:new`."""

    id: UUID
    conversation_id: UUID
    sequence: int = Field(description="Counts from 1 without gaps within the conversation.")
    sender_id: UUID
    text: str
    image_url: str | None
    created_at: datetime
    read_by: list[UUID] = Field(description="The sender, and the recipient once they have read it.")


class MessagePage(PageResponse[Message]):
    pass


class Conversation(ResponseModel):
    id: UUID
    member_ids: list[UUID]
    peer: PersonSummary = Field(description="The member who is not the caller.")
    last_message: Message | None
    last_message_at: datetime | None
    unread_count: int
    read_sequence: int
    peer_read_sequence: int


class ConversationPage(PageResponse[Conversation]):
    pass


class MessageMatch(ResponseModel):
    id: UUID
    conversation_id: UUID
    sequence: int
    sender_id: UUID
    text: str
    created_at: datetime
    peer: PersonSummary


class MessageMatchPage(PageResponse[MessageMatch]):
    pass


class UnreadMessageCount(ResponseModel):
    count: int


class ReadPosition(ResponseModel):
    """Also the payload of `message:read`."""

    conversation_id: UUID
    profile_id: UUID
    read_sequence: int
    unread_count: int
