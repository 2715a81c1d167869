from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from keyhall.core.pagination import PageQuery, PageResponse
from keyhall.core.schemas import Day, RequestModel, ResponseModel, SearchText
from keyhall.features.accounts.schemas import PersonSummary, Profile
from keyhall.features.confirmations.models import MustReadKind
from keyhall.features.licenses.models import LicenseKind
from keyhall.features.licenses.schemas import LicenseSummary
from keyhall.features.training.schemas import AssignmentBase, QuizAttempt


class GroupFilter(RequestModel):
    office_id: UUID | None = None
    team_id: UUID | None = None


class MustReadReaderQuery(PageQuery, GroupFilter):
    is_confirmed: bool = False


class MustReadSummary(ResponseModel):
    id: UUID
    kind: MustReadKind
    title: str
    path: str
    is_active: bool
    required_revision: int
    requested_at: datetime
    reader_count: int = 0
    confirmed_count: int = 0


class MustReadPage(PageResponse[MustReadSummary]):
    pass


class MustReadGroupCount(ResponseModel):
    """The readers who share one office and one team."""

    office_id: UUID | None
    team_id: UUID | None
    reader_count: int
    confirmed_count: int


class MustReadReport(MustReadSummary):
    groups: list[MustReadGroupCount] = []  # noqa: RUF012


class MustReadReader(ResponseModel):
    profile: Profile
    confirmed_at: datetime | None
    revision: int | None


class MustReadReaderPage(PageResponse[MustReadReader]):
    pass


class RemindedReaders(ResponseModel):
    reader_count: int


class LicenseProblem(StrEnum):
    EXPIRED = "expired"
    EXPIRING = "expiring"
    MISSING = "missing"
    UNVERIFIED = "unverified"


class LicenseRosterFilter(GroupFilter):
    problem: LicenseProblem | None = None


class LicenseRosterQuery(PageQuery, LicenseRosterFilter):
    pass


class LicenseRosterCounts(ResponseModel):
    """The number of people with each problem."""

    expired: int
    expiring: int
    missing: int
    unverified: int


class LicenseHolder(ResponseModel):
    profile: Profile
    licenses: list[LicenseSummary]
    missing_kinds: list[LicenseKind]


class LicenseHolderPage(PageResponse[LicenseHolder]):
    pass


class RecordedCourse(AssignmentBase):
    attempt_count: int = 0
    latest_attempts: list[QuizAttempt] = []  # noqa: RUF012


class RecordedCoursePage(PageResponse[RecordedCourse]):
    pass


class ConfirmedSubject(ResponseModel):
    kind: MustReadKind
    path: str
    is_active: bool


class RecordedConfirmation(ResponseModel):
    id: UUID
    title: str
    revision: int
    confirmed_at: datetime
    must_read: ConfirmedSubject


class RecordedConfirmationPage(PageResponse[RecordedConfirmation]):
    pass


class AuditCategory(StrEnum):
    ACCOUNTS = "accounts"
    ARTICLES = "articles"
    COURSES = "courses"
    DUE_DATES = "due_dates"
    LICENSES = "licenses"
    MUST_READS = "must_reads"
    POSTS = "posts"
    ROUTES = "routes"
    WORKPLACE = "workplace"


class AuditFilter(RequestModel):
    category: AuditCategory | None = None
    actor_id: UUID | None = None
    query: SearchText = ""
    # Both are inclusive, in the reader's office.
    first_day: Day | None = None
    last_day: Day | None = None


class AuditQuery(PageQuery, AuditFilter):
    pass


class AuditChange(ResponseModel):
    label: str
    before: str | None
    after: str | None


class AuditEntry(ResponseModel):
    id: UUID
    created_at: datetime
    actor: PersonSummary | None
    category: AuditCategory
    summary: str
    subject_label: str
    changes: list[AuditChange]


class AuditEntryPage(PageResponse[AuditEntry]):
    pass


class TodayItemKind(StrEnum):
    BOOKING = "booking"
    ESCALATION = "escalation"
    TRAINING = "training"
    POST = "post"
    ARTICLE = "article"
    LICENSE = "license"


class TodayItem(ResponseModel):
    kind: TodayItemKind
    id: UUID
    title: str
    # When a booking starts, or when a question or a confirmation was asked.
    time: datetime | None
    # The zone of a booking's office.
    time_zone: str | None
    # When a course is due or a license expires.
    day: date | None
    # How many items of this kind there are, listed or not.
    kind_count: int


class Today(ResponseModel):
    items: list[TodayItem]
    # What an agent must have on file and has not.
    missing_license_kinds: list[LicenseKind]
