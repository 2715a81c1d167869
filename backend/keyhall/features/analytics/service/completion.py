"""Training figures. Like a course's roster, they cover the current assignments of active people."""

from typing import Any

from sqlalchemy import Row, func, select, true

from keyhall.core.pagination import Page, PageQuery, RowPager
from keyhall.features.accounts.models import Profile
from keyhall.features.analytics.schemas import CourseCompletionPage
from keyhall.features.analytics.service.periods import Period, compute_percent, is_in_period
from keyhall.features.training.models import IS_OUTSTANDING, Assignment, Course
from keyhall.features.training.service.overdue import NOW

COMPLETED_COUNT = func.count(Assignment.completed_at)
COURSE_COUNTS = (
    select(
        func.count().label("assignment_count"),
        COMPLETED_COUNT.label("completed_count"),
        func.count()
        .filter(is_in_period(Assignment.completed_at))
        .label("completed_in_period_count"),
        compute_percent(COMPLETED_COUNT, func.count()).label("percent"),
    )
    .join_from(Assignment, Profile)
    .where(Assignment.course_id == Course.id, Assignment.is_current, Profile.active)
    .lateral()
)
COURSE_PAGER = RowPager(
    select(Course.id, Course.title, COURSE_COUNTS)
    .join_from(Course, COURSE_COUNTS, true())
    .where(Course.published),
    [Course.position, Course.id],
)
# It compares `due_at`, because `status` is not updated until a load or the nightly task.
SELECT_OVERDUE_ASSIGNMENTS = (
    select(Assignment.id, Assignment.course_id, Assignment.course_title, Assignment.due_date)
    .add_columns(Profile.name, Profile.photo_url)
    .join(Assignment.user)
    .join(Assignment.course)
    .where(IS_OUTSTANDING, Assignment.due_at < NOW, Profile.active)
)
OVERDUE_PAGER = RowPager(SELECT_OVERDUE_ASSIGNMENTS, [Assignment.due_at, Assignment.id])


def list_courses(period: Period, query: PageQuery) -> CourseCompletionPage:
    return CourseCompletionPage.model_validate(COURSE_PAGER.fetch_page(query, **period.parameters))


def list_overdue_assignments(query: PageQuery) -> Page[Row[*tuple[Any, ...]]]:
    return OVERDUE_PAGER.fetch_page(query)
