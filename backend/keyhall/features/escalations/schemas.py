import re
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from keyhall.core.pagination import PageQuery, PageResponse
from keyhall.core.schemas import (
    CreateRequest,
    Name,
    RequestModel,
    ResponseModel,
    SearchText,
    Title,
)
from keyhall.features.accounts.schemas import PersonSummary
from keyhall.features.escalations.models import EscalationStatus
from keyhall.features.knowledge.schemas import (
    MAX_PHRASING_LENGTH,
    ArticleBody,
    ArticleReference,
    remove_repeated_terms,
)

MAX_REPLY_LENGTH = 3500
MAX_KEYWORD_COUNT = 100
MAX_ROUTE_ASSIGNEE_COUNT = 50


def remove_team_suffix(team_name: str) -> str:
    """The app and the assistant append "team" themselves."""
    return re.sub(r"\s+team$", "", team_name, flags=re.IGNORECASE)


class InboxScope(StrEnum):
    MINE = "mine"
    TEAM = "team"


class InboxQuery(PageQuery):
    scope: InboxScope = InboxScope.MINE
    status: EscalationStatus = EscalationStatus.OPEN


class EscalationSummary(ResponseModel):
    """An escalation as other resources embed it. Serializing it loads no related row."""

    id: UUID
    status: EscalationStatus
    topic: str
    team_name: str
    assignee_id: UUID | None
    is_automatic: bool


class Escalation(EscalationSummary):
    requester_id: UUID
    requester: PersonSummary
    assignee: PersonSummary | None
    session_id: UUID
    question: str
    reply: str | None
    created_at: datetime
    answered_at: datetime | None
    resolved_at: datetime | None


class EscalationPage(PageResponse[Escalation]):
    pass


class EscalationTranscriptEntry(ResponseModel):
    role: Literal["user", "assistant"]
    text: str


class EscalationArticle(ArticleReference):
    published: bool


class EscalationDetail(Escalation):
    transcript: list[EscalationTranscriptEntry]
    # The next two are for those who handle the escalation; a requester gets the defaults.
    can_handle: bool = False
    taught_article: EscalationArticle | None = None


class EscalationEvent(ResponseModel):
    escalation_id: UUID


class ReplyToEscalationRequest(RequestModel):
    text: str = Field(min_length=1, max_length=MAX_REPLY_LENGTH)


class ReassignEscalationRequest(RequestModel):
    assignee_id: UUID | None = None
    route_id: UUID | None = None

    @model_validator(mode="after")
    def require_one_target(self) -> Self:
        if (self.assignee_id is None) == (self.route_id is None):
            raise ValueError("Send either assigneeId or routeId.")
        return self


class TeachingRequest(RequestModel):
    question: str | None = Field(
        default=None,
        min_length=1,
        max_length=MAX_PHRASING_LENGTH,
        description="The phrasing to save. The default is the escalation's question.",
    )


class AttachQuestionRequest(TeachingRequest):
    article_id: UUID


class DraftArticleRequest(TeachingRequest, CreateRequest):
    title: Title
    body: ArticleBody
    topic: Name


class UnansweredQuestion(ResponseModel):
    """`id` and `question` are those of the latest escalation of this question."""

    id: UUID
    question: str
    ask_count: int
    last_asked_at: datetime


class UnansweredQuestionPage(PageResponse[UnansweredQuestion]):
    pass


class EscalationRouteValues(RequestModel):
    topic: Name
    team_name: Annotated[Name, AfterValidator(remove_team_suffix)]
    keywords: Annotated[
        list[Name], Field(max_length=MAX_KEYWORD_COUNT), AfterValidator(remove_repeated_terms)
    ] = Field(default_factory=list)
    assignee_ids: list[UUID] = Field(min_length=1, max_length=MAX_ROUTE_ASSIGNEE_COUNT)


class CreateEscalationRouteRequest(EscalationRouteValues, CreateRequest):
    pass


class EscalationRouteSummary(ResponseModel):
    id: UUID
    topic: str
    team_name: str


class EscalationRoute(EscalationRouteSummary):
    keywords: list[str]
    assignee_ids: list[UUID]
    assignees: list[PersonSummary]


class EscalationRoutePage(PageResponse[EscalationRoute]):
    pass


class AssigneeQuery(PageQuery):
    query: SearchText = ""


class EscalationAssignee(PersonSummary):
    is_available: bool
    open_count: int


class EscalationAssigneePage(PageResponse[EscalationAssignee]):
    pass


class SetAvailabilityRequest(RequestModel):
    is_available: bool
