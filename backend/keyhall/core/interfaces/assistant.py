"""The assistant engine, its answers, and the language model that it may use."""

from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from pydantic import Field

from keyhall.core.schemas import ResponseModel

# An answer with a lower confidence is escalated.
CONFIDENCE_THRESHOLD = 0.6


class Intent(StrEnum):
    POLICY = "policy"
    MARKETING = "marketing"
    BOOKING = "booking"
    GUIDE = "guide"
    OTHER = "other"


class CopyKind(StrEnum):
    LISTING = "listing"
    SOCIAL = "social"
    EMAIL = "email"


class CopyTone(StrEnum):
    WARM = "warm"
    PROFESSIONAL = "professional"
    ELEGANT = "elegant"
    UPBEAT = "upbeat"


class PassageReference(ResponseModel):
    """`start` and `end` are character offsets into the article's body."""

    article_id: UUID
    title: str
    start: int
    end: int


class ScreenLink(ResponseModel):
    label: str
    path: str


class Guide(ResponseModel):
    """The app shows `introduction` and the card instead of the answer's text."""

    title: str
    introduction: str
    steps: list[str]


class BookingProposal(ResponseModel):
    space_id: UUID
    start: datetime
    end: datetime
    space_name: str
    office_name: str
    # None for equipment.
    seat_count: int | None
    time_zone: str
    # A request for exactly this proposal, which the app sends to get alternatives.
    request_text: str
    # How the proposal falls short of the request. The answer's text also says so.
    warnings: list[str] = Field(default_factory=list)


class WordingFlag(ResponseModel):
    phrase: str
    reason: str
    alternative: str


class MarketingCopy(ResponseModel):
    kind: CopyKind
    tone: CopyTone
    text: str
    flags: list[WordingFlag]
    # Wording of the request that was kept out of `text`.
    omitted_wording: list[WordingFlag]
    # Parts of the request that were kept out because they are no recognized property facts.
    omitted_notes: list[str] = Field(default_factory=list)


class SuggestedReply(ResponseModel):
    label: str
    text: str


class AnswerDetails(ResponseModel):
    """What the app shows in addition to an answer's text."""

    citations: list[PassageReference] = Field(default_factory=list)
    related_articles: list[PassageReference] = Field(default_factory=list)
    guide: Guide | None = None
    link: ScreenLink | None = None
    booking_proposal: BookingProposal | None = None
    marketing_copy: MarketingCopy | None = None
    suggested_replies: list[SuggestedReply] = Field(default_factory=list)
    # The topic of the closest article, which helps to route an escalation.
    topic: str | None = None


class AssistantAnswer(AnswerDetails):
    text: str
    intent: Intent
    cited_article_ids: list[UUID] = Field(default_factory=list)
    confidence: float = Field(default=1, ge=0, le=1)


class AssistantTimeoutError(Exception):
    pass


class AssistantRefusalError(Exception):
    pass


class AssistantEngine(Protocol):
    def answer(self, session_id: UUID | None, text: str) -> AssistantAnswer:
        """Answer the current profile, or raise AssistantTimeoutError or AssistantRefusalError.

        A `session_id` of None is a trial without a conversation. The engine may commit the
        request's transaction, to release its connection before a long wait.
        """


class LanguageModelUnavailableError(Exception):
    """The server is unreachable, or its response does not follow the protocol."""


class LanguageModel(Protocol):
    def complete_prompt(self, instructions: str, prompt: str, timeout_seconds: float) -> str:
        """Raises AssistantTimeoutError, AssistantRefusalError or LanguageModelUnavailableError."""
