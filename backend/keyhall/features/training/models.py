from datetime import date, datetime
from enum import IntEnum, StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, SmallInteger, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from keyhall.core.models import Base, CreationTime, Entity
from keyhall.core.text_search import SEARCH_VECTOR_SQL
from keyhall.features.accounts.models import Profile, Team


class CourseCategory(StrEnum):
    COMPLIANCE = "compliance"
    SECURITY = "security"
    ONBOARDING = "onboarding"
    SALES = "sales"
    GENERAL = "general"


class ModuleKind(StrEnum):
    VIDEO = "video"
    DOCUMENT = "document"
    QUIZ = "quiz"


class AssignmentStatus(StrEnum):
    ASSIGNED = "assigned"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    OVERDUE = "overdue"


class ReminderStage(IntEnum):
    NONE = 0
    DUE_SOON = 1
    OVERDUE = 2


class Course(Entity):
    __tablename__ = "courses"
    __table_args__ = (
        CheckConstraint("NOT (published AND archived)", name="archived_is_unpublished"),
        CheckConstraint("pass_mark BETWEEN 1 AND 100", name="pass_mark_is_percent"),
        Index(None, "search_vector", postgresql_using="gin"),
    )

    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    category: Mapped[CourseCategory] = mapped_column(default=CourseCategory.GENERAL)
    due_days: Mapped[int]
    pass_mark: Mapped[int]
    published: Mapped[bool] = mapped_column(default=False)
    archived: Mapped[bool] = mapped_column(default=False)
    repeats_yearly: Mapped[bool] = mapped_column(default=False)
    assigned_to_everyone: Mapped[bool] = mapped_column(default=False)
    # Orders the admin's list.
    position: Mapped[int] = mapped_column(default=0)
    module_count: Mapped[int] = mapped_column(default=0)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    created_at: Mapped[CreationTime]
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR,
        Computed(SEARCH_VECTOR_SQL.format("title || ' ' || description"), persisted=True),
        deferred=True,
    )

    teams: Mapped[list[Team]] = relationship(secondary="course_teams", order_by=Team.name)


class CourseTeam(Base):
    """Present and future members of the team are assigned the course."""

    __tablename__ = "course_teams"

    course_id: Mapped[UUID] = mapped_column(ForeignKey("courses.id"), primary_key=True)
    team_id: Mapped[UUID] = mapped_column(
        ForeignKey("teams.id", ondelete="CASCADE"), primary_key=True
    )


class Module(Entity):
    __tablename__ = "course_modules"
    __table_args__ = (Index(None, "course_id", "position"),)

    course_id: Mapped[UUID] = mapped_column(ForeignKey("courses.id"))
    position: Mapped[int]
    kind: Mapped[ModuleKind]
    title: Mapped[str]
    media_url: Mapped[str | None]
    duration_sec: Mapped[int | None]
    page_count: Mapped[int | None]
    question_count: Mapped[int] = mapped_column(default=0)
    # Increases when the media or the questions change.
    revision: Mapped[int] = mapped_column(default=1)
    archived: Mapped[bool] = mapped_column(default=False)

    questions: Mapped[list["QuizQuestion"]] = relationship(
        order_by="QuizQuestion.position", cascade="all, delete-orphan"
    )


class QuizQuestion(Entity):
    __tablename__ = "quiz_questions"
    __table_args__ = (
        CheckConstraint(
            "correct_index >= 0 AND correct_index < cardinality(options)", name="answer_is_option"
        ),
    )

    module_id: Mapped[UUID] = mapped_column(ForeignKey("course_modules.id"), index=True)
    position: Mapped[int]
    prompt: Mapped[str]
    options: Mapped[list[str]] = mapped_column(ARRAY(Text))
    correct_index: Mapped[int]


class Assignment(Entity):
    """One person's run through a course. Nothing changes a completed one but `is_current`."""

    __tablename__ = "assignments"
    __table_args__ = (
        CheckConstraint(
            "(status = 'completed') = (completed_at IS NOT NULL)", name="completed_has_time"
        ),
        CheckConstraint("done_module_count <= module_count", name="progress_is_bounded"),
        Index(
            "uq_assignments_current",
            "course_id",
            "user_id",
            unique=True,
            postgresql_where=text("is_current"),
        ),
        Index(None, "course_id", "status", "due_at"),
    )

    course_id: Mapped[UUID] = mapped_column(ForeignKey("courses.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"), index=True)
    status: Mapped[AssignmentStatus] = mapped_column(default=AssignmentStatus.ASSIGNED)
    # False once it is withdrawn, or the next year's assignment replaces it.
    is_current: Mapped[bool] = mapped_column(default=True)
    assigned_at: Mapped[CreationTime]
    due_date: Mapped[date]
    # The last second of `due_date` in the learner's office.
    due_at: Mapped[datetime]
    reminder_stage: Mapped[int] = mapped_column(SmallInteger, default=ReminderStage.NONE)
    # These four follow the course until completion.
    course_title: Mapped[str]
    pass_mark: Mapped[int]
    module_count: Mapped[int]
    done_module_count: Mapped[int] = mapped_column(default=0)
    # The rest is written at completion.
    completed_at: Mapped[datetime | None]
    # The day of `completed_at` in the learner's office at that time.
    completion_date: Mapped[date | None]
    is_late: Mapped[bool] = mapped_column(default=False)
    # The mean of the best score of each quiz; NULL without a quiz.
    score: Mapped[int | None]
    learner_name: Mapped[str | None]
    # `schemas.LearnerModule` values.
    completed_modules: Mapped[list[dict[str, object]] | None] = mapped_column(
        JSONB(none_as_null=True), deferred=True
    )

    course: Mapped[Course] = relationship()
    user: Mapped[Profile] = relationship()


class ModuleProgress(Base):
    __tablename__ = "module_progress"

    assignment_id: Mapped[UUID] = mapped_column(ForeignKey("assignments.id"), primary_key=True)
    module_id: Mapped[UUID] = mapped_column(
        ForeignKey("course_modules.id"), primary_key=True, index=True
    )
    # Disjoint [start, end] pairs, in milliseconds.
    watched_intervals: Mapped[list[tuple[int, int]]] = mapped_column(JSONB, default=list)
    watched_sec: Mapped[int] = mapped_column(default=0)
    # Where to resume: a second of a video or a page of a document.
    resume_position: Mapped[int] = mapped_column(default=0)
    resume_recorded_at: Mapped[datetime | None]
    done_at: Mapped[datetime | None]
    # The best score.
    score: Mapped[int | None]
    attempts: Mapped[int] = mapped_column(default=0)


class RecordedAnswer(TypedDict):
    prompt: str
    answer: str
    is_correct: bool


class QuizAttempt(Entity):
    """Holds the text that the learner saw. A trigger rejects UPDATE and DELETE."""

    __tablename__ = "quiz_attempts"
    __table_args__ = (Index(None, "assignment_id", "created_at", "id"),)

    assignment_id: Mapped[UUID] = mapped_column(ForeignKey("assignments.id"))
    module_id: Mapped[UUID] = mapped_column(ForeignKey("course_modules.id"))
    module_title: Mapped[str]
    answers: Mapped[list[RecordedAnswer]] = mapped_column(JSONB, deferred=True)
    correct_count: Mapped[int]
    question_count: Mapped[int]
    score: Mapped[int]
    pass_mark: Mapped[int]
    passed: Mapped[bool]
    created_at: Mapped[CreationTime]


IS_OPEN = Assignment.is_current & (Assignment.status != AssignmentStatus.COMPLETED)
# The two below need a join to Course. An unpublished course suspends its open assignments.
IS_OUTSTANDING = IS_OPEN & Course.published
IS_VISIBLE = (Assignment.status == AssignmentStatus.COMPLETED) | IS_OUTSTANDING
