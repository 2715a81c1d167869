from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from keyhall.core.interfaces.assistant import Intent
from keyhall.core.pagination import PageQuery, PageResponse
from keyhall.core.schemas import RequestModel, ResponseModel
from keyhall.features.streams.schemas import StreamSummary

MAX_PERIOD_DAY_COUNT = 90


class PeriodQuery(RequestModel):
    days: int = Field(
        default=30, ge=1, le=MAX_PERIOD_DAY_COUNT, description="Calendar days, ending with today."
    )


class PeriodPageQuery(PeriodQuery, PageQuery):
    pass


class ChatQuery(PeriodPageQuery):
    is_escalated: bool | None = None


class ActiveUser(ResponseModel):
    id: UUID
    name: str
    photo_url: str | None
    last_active_day: date
    active_day_count: int


class ActiveUserPage(PageResponse[ActiveUser]):
    pass


class AssistantUsage(ResponseModel):
    """A question or a chat. Chats are private, so it has neither the asker nor their words."""

    id: UUID
    asked_at: datetime
    intent: Intent | None
    article_id: UUID | None
    article_title: str | None
    escalation_id: UUID | None
    escalated_question: str | None


class AssistantUsagePage(PageResponse[AssistantUsage]):
    pass


class CourseCompletion(ResponseModel):
    id: UUID
    title: str
    assignment_count: int
    completed_count: int
    completed_in_period_count: int
    percent: int | None


class CourseCompletionPage(PageResponse[CourseCompletion]):
    pass


class OverdueAssignment(ResponseModel):
    id: UUID
    name: str
    photo_url: str | None
    course_id: UUID
    course_title: str
    due_date: date


class OverdueAssignmentPage(PageResponse[OverdueAssignment]):
    pass


class RoomUtilisation(ResponseModel):
    id: UUID
    name: str
    office_name: str
    booked_minutes: int
    open_minutes: int
    percent: int | None


class RoomUtilisationPage(PageResponse[RoomUtilisation]):
    pass


class CountedBooking(ResponseModel):
    id: UUID
    name: str
    photo_url: str | None
    start: datetime
    end: datetime
    time_zone: str


class CountedBookingPage(PageResponse[CountedBooking]):
    pass


class AnalyticsDay(ResponseModel):
    day: date
    weekly_active_user_count: int = Field(description="In the 7 days that end with `day`.")
    question_count: int
    weekly_resolved_percent: int | None = Field(description="In the 7 days that end with `day`.")
    open_escalation_count: int = Field(description="At the end of `day`.")
    completion_count: int
    utilisation_percent: int | None


class AnalyticsReport(ResponseModel):
    """A percentage is null when its denominator is zero."""

    start_date: date
    end_date: date
    weekly_active_user_count: int
    previous_weekly_active_user_count: int
    question_count: int
    previous_question_count: int
    chat_count: int
    resolved_chat_count: int
    resolved_percent: int | None
    open_escalation_count: int
    new_escalation_count: int
    utilisation_percent: int | None
    trend: list[AnalyticsDay]
    courses: list[CourseCompletion] = Field(description="The first of /analytics/courses.")
    rooms: list[RoomUtilisation] = Field(description="The first of /analytics/rooms.")


class SetupStep(StrEnum):
    OFFICE = "office"
    PEOPLE = "people"
    ARTICLE = "article"
    ROUTE = "route"
    SPACE = "space"
    COURSE = "course"


class AdminDashboard(ResponseModel):
    open_escalation_count: int
    old_escalation_count: int = Field(description="Open for more than 48 hours.")
    unanswered_question_count: int
    draft_article_count: int
    overdue_assignment_count: int
    invitation_count: int
    unpublished_recording_count: int
    stream: StreamSummary | None = Field(description="Live, or else the next within 24 hours.")
    completed_setup_steps: list[SetupStep]
