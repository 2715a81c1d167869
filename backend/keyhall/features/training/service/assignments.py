"""What a learner reads."""

from uuid import UUID

from sqlalchemy import Float, bindparam, exists, func, select
from sqlalchemy.orm import contains_eager, undefer

from keyhall.core.database import get_session
from keyhall.core.errors import NotFoundError
from keyhall.core.pagination import EntityPager, Page
from keyhall.features.accounts.models import Profile
from keyhall.features.training import schemas
from keyhall.features.training.models import (
    IS_OUTSTANDING,
    IS_VISIBLE,
    Assignment,
    Course,
    Module,
    ModuleProgress,
    QuizQuestion,
)
from keyhall.features.training.service.completion import load_learner_modules
from keyhall.features.training.service.overdue import mark_loaded_overdue

# Open assignments by due time, then completed ones, the latest first.
LIST_SORT_COLUMNS = [
    Assignment.completed_at.is_not(None),
    func.coalesce(
        -func.date_part("epoch", Assignment.completed_at, type_=Float),
        func.date_part("epoch", Assignment.due_at, type_=Float),
    ),
    Assignment.id.expression,
]

IS_OWN = Assignment.user_id == bindparam("learner_id")
SELECT_ASSIGNMENT = (
    select(Assignment)
    .join(Course)
    .where(Assignment.id == bindparam("assignment_id"), IS_VISIBLE)
    .options(contains_eager(Assignment.course), undefer(Assignment.completed_modules))
)
SELECT_OWN_ASSIGNMENT = SELECT_ASSIGNMENT.where(IS_OWN)
LOCK_ASSIGNMENT = SELECT_ASSIGNMENT.with_for_update(key_share=True, of=Assignment)
LOCK_OWN_ASSIGNMENT = LOCK_ASSIGNMENT.where(IS_OWN)
SELECT_OWN_ASSIGNMENTS = (
    select(Assignment)
    .join(Course)
    .where(IS_OWN, IS_VISIBLE)
    .options(contains_eager(Assignment.course).load_only(Course.category))
)
ASSIGNMENT_PAGER = EntityPager(SELECT_OWN_ASSIGNMENTS, LIST_SORT_COLUMNS)
COURSE_ASSIGNMENT_PAGER = EntityPager(
    SELECT_OWN_ASSIGNMENTS.where(Assignment.course_id == bindparam("course_id")), LIST_SORT_COLUMNS
)
SELECT_QUIZ_QUESTIONS = (
    select(
        Module.title, Module.revision, QuizQuestion.id, QuizQuestion.prompt, QuizQuestion.options
    )
    .join_from(Assignment, Course)
    .join(Module, Module.course_id == Course.id)
    .join(Module.questions)
    .where(Assignment.id == bindparam("assignment_id"), IS_OWN, IS_VISIBLE, Course.published)
    .where(Module.id == bindparam("module_id"), ~Module.archived)
    .order_by(QuizQuestion.position)
)
IS_MODULE_DONE = exists().where(
    ModuleProgress.assignment_id == Assignment.id,
    ModuleProgress.module_id == Module.id,
    ModuleProgress.done_at.is_not(None),
)
SELECT_NEXT_MODULE = (
    select(Assignment.id, Module)
    .join_from(Assignment, Course)
    .join(Module, Module.course_id == Course.id)
    .where(IS_OWN, IS_OUTSTANDING, ~Module.archived, ~IS_MODULE_DONE)
    .order_by(Assignment.due_at, Assignment.id, Module.position)
    .limit(1)
)
SELECT_TOTALS = (
    select(
        func.count(),
        func.coalesce(func.sum(Assignment.module_count), 0),
        func.coalesce(func.sum(Assignment.done_module_count), 0),
    )
    .join_from(Assignment, Course)
    .where(IS_OWN, Assignment.is_current, IS_VISIBLE)
)


def get_visible_assignment(
    assignment_id: UUID, learner: Profile | None, *, lock: bool = False
) -> Assignment:
    """Return an assignment of `learner`, or of anyone if `learner` is None."""
    parameters = {"assignment_id": assignment_id}
    if learner:
        statement = LOCK_OWN_ASSIGNMENT if lock else SELECT_OWN_ASSIGNMENT
        parameters["learner_id"] = learner.id
    else:
        statement = LOCK_ASSIGNMENT if lock else SELECT_ASSIGNMENT
    assignment = get_session().scalar(statement, parameters)
    if assignment is None:
        raise NotFoundError(f"Assignment id={assignment_id} does not exist")
    return assignment


def get_readable_assignment(assignment_id: UUID, reader: Profile) -> Assignment:
    """Staff read everyone's assignments, which they show to auditors."""
    return get_visible_assignment(assignment_id, None if reader.is_staff else reader)


def build_detail(
    assignment: Assignment, modules: list[schemas.LearnerModule]
) -> schemas.Assignment:
    detail = schemas.Assignment.model_validate(assignment)
    detail.modules = modules
    return detail


def load_detail(assignment_id: UUID, reader: Profile) -> schemas.Assignment:
    assignment = get_readable_assignment(assignment_id, reader)
    mark_loaded_overdue([assignment])
    return build_detail(assignment, load_learner_modules(assignment))


def list_assignments(learner: Profile, query: schemas.AssignmentQuery) -> Page[Assignment]:
    pager = COURSE_ASSIGNMENT_PAGER if query.course_id else ASSIGNMENT_PAGER
    page = pager.fetch_page(query, learner_id=learner.id, course_id=query.course_id)
    mark_loaded_overdue(page.items)
    return page


def find_next_module(learner: Profile) -> schemas.NextModule | None:
    """Return the first unfinished module of the assignment that is due soonest."""
    row = get_session().execute(SELECT_NEXT_MODULE, {"learner_id": learner.id}).first()
    if row is None:
        return None
    assignment_id, module = row
    return schemas.NextModule(
        assignment_id=assignment_id, module=schemas.ModuleSummary.model_validate(module)
    )


def summarize_training(learner: Profile) -> schemas.TrainingSummary:
    totals = get_session().execute(SELECT_TOTALS, {"learner_id": learner.id})
    course_count, module_count, done_module_count = totals.one()
    return schemas.TrainingSummary(
        course_count=course_count,
        module_count=module_count,
        done_module_count=done_module_count,
        next=find_next_module(learner),
    )


def load_quiz(assignment_id: UUID, module_id: UUID, learner: Profile) -> schemas.Quiz:
    parameters = {"assignment_id": assignment_id, "module_id": module_id, "learner_id": learner.id}
    rows = get_session().execute(SELECT_QUIZ_QUESTIONS, parameters).all()
    # Each quiz of a published course has a question.
    if not rows:
        raise NotFoundError(f"Module id={module_id} is not a quiz of assignment_id={assignment_id}")
    return schemas.Quiz(
        title=rows[0].title,
        revision=rows[0].revision,
        questions=list(map(schemas.LearnerQuestion.model_validate, rows)),
    )
