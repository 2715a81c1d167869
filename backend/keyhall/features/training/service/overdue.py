"""Marks the assignments whose deadline has passed: on load, and nightly."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, Update, bindparam, case, literal, select, update

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.features.training.models import Assignment, AssignmentStatus

PENDING_STATUSES = (AssignmentStatus.ASSIGNED, AssignmentStatus.IN_PROGRESS)
NOW = bindparam("now", type_=DateTime(timezone=True), callable_=get_current_time)
IS_NEWLY_OVERDUE = (
    Assignment.is_current & Assignment.status.in_(PENDING_STATUSES) & (Assignment.due_at < NOW)
)
# `Assignment.status` as it will be once it is marked.
CURRENT_STATUS = case(
    (IS_NEWLY_OVERDUE, literal(AssignmentStatus.OVERDUE, Assignment.status.type)),
    else_=Assignment.status,
)


def build_overdue_update(*conditions: ColumnElement[bool]) -> Update:
    # A locked row belongs to a write that derives the status itself, or is marked on the next load.
    overdue_ids = (
        select(Assignment.id)
        .where(IS_NEWLY_OVERDUE, *conditions)
        .with_for_update(key_share=True, skip_locked=True)
    )
    return (
        update(Assignment)
        .where(Assignment.id.in_(overdue_ids))
        .values(status=AssignmentStatus.OVERDUE)
        .execution_options(synchronize_session="fetch")
    )


MARK_LEARNER_OVERDUE = build_overdue_update(Assignment.user_id == bindparam("learner_id"))


def mark_overdue(*conditions: ColumnElement[bool]) -> None:
    get_session().execute(build_overdue_update(*conditions))


def mark_learner_overdue(learner_id: UUID) -> None:
    get_session().connection().execute(MARK_LEARNER_OVERDUE, {"learner_id": learner_id})


def mark_loaded_overdue(assignments: Iterable[Assignment]) -> None:
    """Update `assignments` and their rows. It runs no query unless one of them is newly overdue."""
    now = get_current_time()
    overdue_ids = [
        assignment.id
        for assignment in assignments
        if assignment.status in PENDING_STATUSES and assignment.due_at < now
    ]
    if overdue_ids:
        mark_overdue(Assignment.id.in_(overdue_ids))
