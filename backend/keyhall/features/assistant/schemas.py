from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field

from keyhall.core.interfaces.assistant import AnswerDetails, AssistantAnswer, Intent
from keyhall.core.pagination import PageResponse
from keyhall.core.schemas import CreateRequest, RequestModel, ResponseModel
from keyhall.features.assistant import models
from keyhall.features.bookings.models import BookingStatus
from keyhall.features.escalations.schemas import EscalationRouteSummary, EscalationSummary

MAX_QUESTION_LENGTH = 2000


class AssistantSession(ResponseModel):
    id: UUID
    title: str
    is_escalated: bool
    created_at: datetime
    last_question_at: datetime | None


class AssistantSessionPage(PageResponse[AssistantSession]):
    pass


class CreateAssistantSessionRequest(CreateRequest):
    pass


class AssistantBooking(ResponseModel):
    id: UUID
    status: BookingStatus


class AssistantTurn(AnswerDetails):
    """`intent` and `confidence` are null on a user's turn."""

    id: UUID
    session_id: UUID
    role: models.TurnRole
    text: str
    intent: Intent | None
    cited_article_ids: list[UUID]
    confidence: float | None
    is_failed: bool
    rating: models.TurnRating | None
    escalation: EscalationSummary | None
    booking: AssistantBooking | None
    created_at: datetime

    @classmethod
    def from_record(cls, turn: models.AssistantTurn) -> Self:
        column_names = cls.model_fields.keys() - AnswerDetails.model_fields.keys()
        return cls.model_validate(
            turn.details | {name: getattr(turn, name) for name in column_names}
        )


class AssistantTurnPage(PageResponse[AssistantTurn]):
    pass


class AssistantQuestionRequest(RequestModel):
    text: str = Field(min_length=1, max_length=MAX_QUESTION_LENGTH)


class CreateAssistantTurnRequest(AssistantQuestionRequest, CreateRequest):
    """`id` becomes the ID of the answer."""


class RateAssistantTurnRequest(RequestModel):
    rating: models.TurnRating | None


class AssistantTrial(AssistantAnswer):
    """`route` and `teamName` say who would receive an escalation; a null route is the admins."""

    would_escalate: bool
    route: EscalationRouteSummary | None
    team_name: str
