"""What a learner reads."""

from uuid import UUID

from sqlalchemy import ColumnElement, Float, exists, func, select, true
from sqlalchemy.orm import contains_eager, undefer

from keyhall.core.database import get_session
from keyhall.core.errors import NotFoundError
from keyhall.core.pagination import Page, PageQuery, fetch_page
from keyhall.features.accounts.models import Profile
from keyhall.features.training import schemas
from keyhall.features.training.models import (
    IS_OUTSTANDING,
    IS_VISIBLE,
    Assignment,
    Course,
    Module,
    ModuleKind,
    ModuleProgress,
    QuizAttempt,
)
from keyhall.features.training.service.completion import load_learner_modules, mark_overdue

# Open assignments by due time, then completed ones, the latest first.
LIST_SORT_COLUMNS = [
    Assignment.completed_at.is_not(None),
    func.coalesce(
        -func.date_part("epoch", Assignment.completed_at, type_=Float),
        func.date_part("epoch", Assignment.due_at, type_=Float),
    ),
    Assignment.id.expression,
]


def get_visible_assignment(
    assignment_id: UUID, is_permitted: ColumnElement[bool], *, lock: bool = False
) -> Assignment:
    statement = (
        select(Assignment)
        .join(Course)
        .where(Assignment.id == assignment_id, IS_VISIBLE, is_permitted)
        .options(contains_eager(Assignment.course), undefer(Assignment.completed_modules))
    )
    if lock:
        statement = statement.with_for_update(key_share=True, of=Assignment)
    assignment = get_session().scalar(statement)
    if assignment is None:
        raise NotFoundError(f"Assignment id={assignment_id} does not exist")
    return assignment


def get_readable_assignment(assignment_id: UUID, reader: Profile) -> Assignment:
    """Staff read everyone's assignments, which they show to auditors."""
    is_permitted = true() if reader.is_staff else Assignment.user_id == reader.id
    return get_visible_assignment(assignment_id, is_permitted)


def build_detail(
    assignment: Assignment, modules: list[schemas.LearnerModule]
) -> schemas.Assignment:
    return schemas.Assignment.model_validate(assignment).model_copy(update={"modules": modules})


def load_detail(assignment_id: UUID, reader: Profile) -> schemas.Assignment:
    mark_overdue(Assignment.id == assignment_id)
    assignment = get_readable_assignment(assignment_id, reader)
    return build_detail(assignment, load_learner_modules(assignment))


def list_assignments(learner: Profile, query: schemas.AssignmentQuery) -> Page[Assignment]:
    mark_overdue(Assignment.user_id == learner.id)
    statement = (
        select(Assignment)
        .join(Course)
        .where(Assignment.user_id == learner.id, IS_VISIBLE)
        .options(contains_eager(Assignment.course).load_only(Course.category))
    )
    if query.course_id:
        statement = statement.where(Assignment.course_id == query.course_id)
    return fetch_page(statement, LIST_SORT_COLUMNS, query)


def find_next_module(learner: Profile) -> schemas.NextModule | None:
    """Return the first unfinished module of the assignment that is due soonest."""
    is_done = exists().where(
        ModuleProgress.assignment_id == Assignment.id,
        ModuleProgress.module_id == Module.id,
        ModuleProgress.done_at.is_not(None),
    )
    row = (
        get_session()
        .execute(
            select(Assignment.id, Module)
            .join_from(Assignment, Course)
            .join(Module, Module.course_id == Course.id)
            .where(Assignment.user_id == learner.id, IS_OUTSTANDING, ~Module.archived, ~is_done)
            .order_by(Assignment.due_at, Assignment.id, Module.position)
            .limit(1)
        )
        .first()
    )
    if row is None:
        return None
    assignment_id, module = row
    return schemas.NextModule(
        assignment_id=assignment_id, module=schemas.ModuleSummary.model_validate(module)
    )


def summarize_training(learner: Profile) -> schemas.TrainingSummary:
    totals = select(
        func.count(),
        func.coalesce(func.sum(Assignment.module_count), 0),
        func.coalesce(func.sum(Assignment.done_module_count), 0),
    ).join_from(Assignment, Course)
    course_count, module_count, done_module_count = (
        get_session()
        .execute(totals.where(Assignment.user_id == learner.id, Assignment.is_current, IS_VISIBLE))
        .one()
    )
    return schemas.TrainingSummary(
        course_count=course_count,
        module_count=module_count,
        done_module_count=done_module_count,
        next=find_next_module(learner),
    )


def get_quiz(assignment_id: UUID, module_id: UUID, learner: Profile) -> Module:
    assignment = get_visible_assignment(
        assignment_id, (Assignment.user_id == learner.id) & Course.published
    )
    module = get_session().scalar(
        select(Module).where(
            Module.id == module_id,
            Module.course_id == assignment.course_id,
            Module.kind == ModuleKind.QUIZ,
            ~Module.archived,
        )
    )
    if module is None:
        raise NotFoundError(f"Module id={module_id} is not a quiz of this assignment")
    return module


def list_attempts(assignment: Assignment, query: PageQuery) -> Page[QuizAttempt]:
    return fetch_page(
        select(QuizAttempt).where(QuizAttempt.assignment_id == assignment.id),
        [QuizAttempt.created_at, QuizAttempt.id],
        query,
        descending=True,
    )
