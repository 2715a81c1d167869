"""Derives an assignment's status and counters from its modules."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import bindparam, func, select, update

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.features.training import schemas
from keyhall.features.training.grading import divide_half_up
from keyhall.features.training.models import (
    IS_OPEN,
    Assignment,
    AssignmentStatus,
    Course,
    Module,
    ModuleProgress,
)

ModuleState = tuple[Module, ModuleProgress | None]

SELECT_MODULE_STATES = (
    select(Module, ModuleProgress)
    .outerjoin(
        ModuleProgress,
        (ModuleProgress.module_id == Module.id)
        & (ModuleProgress.assignment_id == bindparam("assignment_id")),
    )
    .where(Module.course_id == bindparam("course_id"), ~Module.archived)
    .order_by(Module.position)
)


def load_module_states(assignment: Assignment) -> list[ModuleState]:
    parameters = {"assignment_id": assignment.id, "course_id": assignment.course_id}
    rows = get_session().execute(SELECT_MODULE_STATES, parameters)
    return [(module, progress) for module, progress in rows]


def build_learner_module(module: Module, progress: ModuleProgress | None) -> schemas.LearnerModule:
    learner_module = schemas.LearnerModule.model_validate(module)
    if progress:
        learner_module.watched_sec = progress.watched_sec
        learner_module.resume_position = progress.resume_position
        learner_module.done = progress.done_at is not None
        learner_module.done_at = progress.done_at
        learner_module.score = progress.score
        learner_module.attempts = progress.attempts
    return learner_module


def load_learner_modules(assignment: Assignment) -> list[schemas.LearnerModule]:
    if assignment.completed_modules is not None:
        return list(map(schemas.LearnerModule.model_validate, assignment.completed_modules))
    return [build_learner_module(*state) for state in load_module_states(assignment)]


def complete_assignment(
    assignment: Assignment, modules: Sequence[schemas.LearnerModule], completed_at: datetime
) -> None:
    scores = [module.score for module in modules if module.score is not None]
    # Loading these flushes the session, so it precedes the columns that a constraint pairs.
    assignment.learner_name = assignment.user.name
    assignment.completion_date = completed_at.astimezone(assignment.user.time_zone).date()
    assignment.status = AssignmentStatus.COMPLETED
    assignment.completed_at = completed_at
    assignment.is_late = completed_at > assignment.due_at
    assignment.score = divide_half_up(sum(scores), len(scores)) if scores else None
    assignment.completed_modules = [module.model_dump(mode="json") for module in modules]


def refresh_assignment(assignment: Assignment, states: Sequence[ModuleState]) -> None:
    """The caller holds the lock of `assignment`, which is open and has at least one module."""
    done_times = [progress.done_at for _, progress in states if progress and progress.done_at]
    assignment.module_count = len(states)
    assignment.done_module_count = len(done_times)
    if len(done_times) == len(states):
        modules = [build_learner_module(*state) for state in states]
        complete_assignment(assignment, modules, max(done_times))
    elif get_current_time() > assignment.due_at:
        assignment.status = AssignmentStatus.OVERDUE
    elif any(progress for _, progress in states):
        assignment.status = AssignmentStatus.IN_PROGRESS
    else:
        assignment.status = AssignmentStatus.ASSIGNED


def synchronize_open_assignments(course: Course) -> None:
    """Apply an edit of the published `course`. The caller holds `lock_course_for_edit`."""
    session = get_session()
    is_affected = IS_OPEN & (Assignment.course_id == course.id)
    done_module_count = (
        select(func.count())
        .join_from(ModuleProgress, Module)
        .where(
            ModuleProgress.assignment_id == Assignment.id,
            ModuleProgress.done_at.is_not(None),
            ~Module.archived,
        )
        .scalar_subquery()
    )
    session.execute(
        update(Assignment)
        .where(is_affected)
        .values(
            course_title=course.title,
            pass_mark=course.pass_mark,
            module_count=course.module_count,
            done_module_count=done_module_count,
        ),
        execution_options={"synchronize_session": False},
    )
    finished_assignments = session.scalars(
        select(Assignment).where(is_affected, Assignment.done_module_count == course.module_count)
    )
    for assignment in finished_assignments.all():
        refresh_assignment(assignment, load_module_states(assignment))
