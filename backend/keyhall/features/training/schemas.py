from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints, model_validator

from keyhall.core.pagination import PageQuery, PageResponse
from keyhall.core.schemas import (
    CreateRequest,
    Day,
    Instant,
    PatchRequest,
    RequestModel,
    ResponseModel,
    Title,
)
from keyhall.features.accounts.schemas import PersonSummary
from keyhall.features.media.schemas import MAX_DURATION_SEC, MediaOrWebUrl
from keyhall.features.training.models import AssignmentStatus, CourseCategory, ModuleKind

MAX_MODULE_COUNT = 50
MAX_QUESTION_COUNT = 100
MAX_OPTION_COUNT = 6
MAX_INTERVAL_COUNT = 2000
MAX_POSITION = 1_000_000


Description = Annotated[str, StringConstraints(max_length=2000)]
DueDays = Annotated[int, Field(ge=1, le=365)]
PassMark = Annotated[int, Field(ge=1, le=100)]
Position = Annotated[float, Field(ge=0, le=MAX_POSITION)]
OptionText = Annotated[str, StringConstraints(min_length=1, max_length=300)]


class CreateCourseRequest(CreateRequest):
    title: Title
    description: Description = ""
    category: CourseCategory = CourseCategory.GENERAL
    due_days: DueDays = 14
    pass_mark: PassMark = 80
    repeats_yearly: bool = False


class UpdateCourseRequest(PatchRequest):
    title: Title | None = None
    description: Description | None = None
    category: CourseCategory | None = None
    due_days: DueDays | None = None
    pass_mark: PassMark | None = None
    repeats_yearly: bool | None = None
    published: bool | None = None
    archived: bool | None = None


class MoveRequest(RequestModel):
    index: int = Field(ge=0, le=MAX_POSITION, description="The new index in the list.")


class QuizQuestionInput(RequestModel):
    prompt: Annotated[str, StringConstraints(min_length=1, max_length=500)]
    options: list[OptionText] = Field(min_length=2, max_length=MAX_OPTION_COUNT)
    correct_index: int = Field(ge=0)

    @model_validator(mode="after")
    def validate_correct_index(self) -> Self:
        if self.correct_index >= len(self.options):
            raise ValueError("Mark one of the answers as correct.")
        return self


class SaveModuleRequest(RequestModel):
    kind: ModuleKind
    title: Title
    media_url: MediaOrWebUrl | None = None
    duration_sec: int | None = Field(
        default=None, ge=1, le=MAX_DURATION_SEC, description="Ignored for an upload."
    )
    questions: list[QuizQuestionInput] = Field(default=[], max_length=MAX_QUESTION_COUNT)


class AssignCourseRequest(RequestModel):
    user_ids: list[UUID] = Field(default=[], max_length=1000)
    team_ids: list[UUID] = Field(default=[], max_length=200)
    everyone: bool = False


class CourseAudienceQuery(RequestModel):
    team_id: UUID | None = Field(default=None, description="Omit for the rule for everyone.")


class RemindLearnersRequest(RequestModel):
    assignment_id: UUID | None = None
    status: AssignmentStatus | None = None


class ExtendAssignmentRequest(RequestModel):
    due_date: Day


class CourseQuery(PageQuery):
    archived: bool = False


class RosterFilter(RequestModel):
    status: AssignmentStatus | None = None


class RosterQuery(PageQuery, RosterFilter):
    pass


class AssignmentQuery(PageQuery):
    course_id: UUID | None = None


class WatchedInterval(RequestModel):
    start: Position
    end: Position


class ProgressRequest(RequestModel):
    assignment_id: UUID
    module_id: UUID
    watched_sec: Position | None = Field(
        default=None, description="Distinct seconds played. Ignored with watchedIntervals."
    )
    done: bool | None = Field(default=None, description="Applies to a document only.")
    score: float | None = Field(default=None, description="Ignored: the server grades answers.")
    watched_intervals: list[WatchedInterval] | None = Field(
        default=None, max_length=MAX_INTERVAL_COUNT, description="In seconds."
    )
    resume_position: Position | None = Field(default=None, description="A second or a page.")
    recorded_at: Instant | None = Field(default=None, description="Orders resumePosition values.")
    answers: list[int] | None = Field(
        default=None, max_length=MAX_QUESTION_COUNT, description="An option index per question."
    )
    attempt_id: UUID = Field(default_factory=uuid4)
    revision: int | None = Field(default=None, description="Of the module that was shown.")


class AffectedLearners(ResponseModel):
    learner_count: int


class AssignmentCounts(ResponseModel):
    assigned: int = 0
    in_progress: int = 0
    completed: int = 0
    overdue: int = 0


class ModuleSummary(ResponseModel):
    id: UUID
    position: int
    kind: ModuleKind
    title: str
    media_url: str | None
    duration_sec: int | None
    page_count: int | None
    question_count: int
    revision: int


class LearnerQuestion(ResponseModel):
    id: UUID
    prompt: str
    options: list[str]


class QuizQuestion(LearnerQuestion):
    correct_index: int


class CourseModule(ModuleSummary):
    questions: list[QuizQuestion]


class Quiz(ResponseModel):
    title: str
    revision: int
    questions: list[LearnerQuestion]


class CourseSummary(ResponseModel):
    id: UUID
    title: str
    description: str
    category: CourseCategory
    due_days: int
    pass_mark: int
    published: bool
    archived: bool
    repeats_yearly: bool
    assigned_to_everyone: bool
    module_count: int
    counts: AssignmentCounts = AssignmentCounts()


class CoursePage(PageResponse[CourseSummary]):
    pass


class AssignedTeam(ResponseModel):
    id: UUID
    name: str


class Course(CourseSummary):
    teams: list[AssignedTeam]
    modules: list[ModuleSummary] = Field(default=[])
    publish_problem: str | None = None


class AssignmentBase(ResponseModel):
    id: UUID
    course_id: UUID
    user_id: UUID
    course_title: str
    status: AssignmentStatus
    assigned_at: datetime
    due_at: datetime
    due_date: date
    completed_at: datetime | None
    is_late: bool
    score: int | None
    pass_mark: int
    module_count: int
    done_module_count: int


class AssignedCourse(ResponseModel):
    category: CourseCategory


class AssignedCourseDetail(AssignedCourse):
    description: str
    repeats_yearly: bool


class AssignmentSummary(AssignmentBase):
    course: AssignedCourse


class AssignmentPage(PageResponse[AssignmentSummary]):
    pass


class LearnerModule(ModuleSummary):
    watched_sec: int = 0
    resume_position: int = 0
    done: bool = False
    done_at: datetime | None = None
    score: int | None = None
    attempts: int = 0


class Assignment(AssignmentBase):
    course: AssignedCourseDetail
    user: PersonSummary
    modules: list[LearnerModule] = Field(default=[])


class RosterEntry(AssignmentBase):
    user: PersonSummary


class RosterPage(PageResponse[RosterEntry]):
    pass


class NextModule(ResponseModel):
    assignment_id: UUID
    module: ModuleSummary


class TrainingSummary(ResponseModel):
    """Covers the current assignment of each course."""

    course_count: int
    module_count: int
    done_module_count: int
    next: NextModule | None


class QuizAttempt(ResponseModel):
    id: UUID
    module_id: UUID
    module_title: str
    correct_count: int
    question_count: int
    score: int
    pass_mark: int
    passed: bool
    created_at: datetime


class QuizAttemptPage(PageResponse[QuizAttempt]):
    pass


class ProgressResult(ResponseModel):
    assignment: Assignment
    attempt: QuizAttempt | None
