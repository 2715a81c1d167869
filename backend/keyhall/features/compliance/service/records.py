"""One person's courses and confirmations. They outlast a deactivation."""

from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, any_, bindparam, func, select
from sqlalchemy.orm import aliased, joinedload

from keyhall.core.database import get_session
from keyhall.core.errors import ForbiddenError
from keyhall.core.pagination import Page, PageQuery, fetch_page
from keyhall.core.records import get_record
from keyhall.features.accounts.models import Profile
from keyhall.features.compliance import schemas
from keyhall.features.confirmations.models import Confirmation
from keyhall.features.training.models import IS_VISIBLE, Assignment, Course, QuizAttempt
from keyhall.features.training.schemas import QuizAttempt as QuizAttemptSchema
from keyhall.features.training.service.overdue import mark_learner_overdue

MAX_LISTED_ATTEMPTS = 5

RANKED_ATTEMPTS = (
    select(
        QuizAttempt,
        func.count().over(partition_by=QuizAttempt.assignment_id).label("attempt_count"),
        func.row_number()
        .over(partition_by=QuizAttempt.assignment_id, order_by=QuizAttempt.created_at.desc())
        .label("rank"),
    )
    .where(QuizAttempt.assignment_id == any_(bindparam("assignment_ids", type_=ARRAY(Uuid))))
    .subquery()
)
SELECT_LATEST_ATTEMPTS = (
    select(aliased(QuizAttempt, RANKED_ATTEMPTS), RANKED_ATTEMPTS.c.attempt_count)
    .where(RANKED_ATTEMPTS.c.rank <= MAX_LISTED_ATTEMPTS)
    .order_by(RANKED_ATTEMPTS.c.rank)
)


def get_record_owner(profile_id: UUID, reader: Profile) -> Profile:
    if profile_id != reader.id and not reader.is_staff:
        raise ForbiddenError(f"role={reader.role} cannot read the record of id={profile_id}")
    return get_record(Profile, profile_id)


def mark_overdue_assignments(owner: Profile) -> None:
    mark_learner_overdue(owner.id)


def select_assignments(owner: Profile) -> Select[Assignment]:
    return select(Assignment).join(Course).where(Assignment.user_id == owner.id, IS_VISIBLE)


def select_confirmations(owner: Profile) -> Select[Confirmation]:
    return (
        select(Confirmation)
        .where(Confirmation.profile_id == owner.id)
        .options(joinedload(Confirmation.must_read, innerjoin=True))
    )


def add_latest_attempts(courses: list[schemas.RecordedCourse]) -> None:
    courses_by_id = {course.id: course for course in courses}
    rows = get_session().execute(SELECT_LATEST_ATTEMPTS, {"assignment_ids": list(courses_by_id)})
    for attempt, attempt_count in rows:
        course = courses_by_id[attempt.assignment_id]
        course.attempt_count = attempt_count
        course.latest_attempts.append(QuizAttemptSchema.model_validate(attempt))


def list_courses(owner: Profile, query: PageQuery) -> schemas.RecordedCoursePage:
    mark_overdue_assignments(owner)
    sort_columns = [Assignment.assigned_at, Assignment.id]
    page = schemas.RecordedCoursePage.model_validate(
        fetch_page(select_assignments(owner), sort_columns, query, descending=True)
    )
    add_latest_attempts(page.items)
    return page


def list_confirmations(owner: Profile, query: PageQuery) -> Page[Confirmation]:
    sort_columns = [Confirmation.confirmed_at, Confirmation.id]
    return fetch_page(select_confirmations(owner), sort_columns, query, descending=True)
