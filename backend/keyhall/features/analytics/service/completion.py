"""Training figures. Like a course's roster, they cover the current assignments of active people."""

from typing import Any

from sqlalchemy import Row, Select, func, select, true

from keyhall.core.clock import get_current_time
from keyhall.core.pagination import Page, PageQuery, fetch_row_page
from keyhall.features.accounts.models import Profile
from keyhall.features.analytics.schemas import CourseCompletionPage
from keyhall.features.analytics.service.periods import Period, compute_percent
from keyhall.features.training.models import IS_OUTSTANDING, Assignment, Course


def list_courses(period: Period, query: PageQuery) -> CourseCompletionPage:
    completed_count = func.count(Assignment.completed_at)
    counts = (
        select(
            func.count().label("assignment_count"),
            completed_count.label("completed_count"),
            func.count()
            .filter(period.contains(Assignment.completed_at))
            .label("completed_in_period_count"),
            compute_percent(completed_count, func.count()).label("percent"),
        )
        .join_from(Assignment, Profile)
        .where(Assignment.course_id == Course.id, Assignment.is_current, Profile.active)
        .lateral()
    )
    statement = (
        select(Course.id, Course.title, counts)
        .join_from(Course, counts, true())
        .where(Course.published)
    )
    page = fetch_row_page(statement, [Course.position, Course.id], query)
    return CourseCompletionPage.model_validate(page)


def select_overdue_assignments() -> Select[*tuple[Any, ...]]:
    """Compare `due_at`, because `status` stays behind until a load or the nightly check."""
    return (
        select(Assignment.id, Assignment.course_id, Assignment.course_title, Assignment.due_date)
        .add_columns(Profile.name, Profile.photo_url)
        .join(Assignment.user)
        .join(Assignment.course)
        .where(IS_OUTSTANDING, Assignment.due_at < get_current_time(), Profile.active)
    )


def list_overdue_assignments(query: PageQuery) -> Page[Row[*tuple[Any, ...]]]:
    return fetch_row_page(select_overdue_assignments(), [Assignment.due_at, Assignment.id], query)
