"""Creates assignments: by an admin, on joining a team, and a year after completion."""

from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Select, false, func, literal, select, true, update
from sqlalchemy.dialects.postgresql import insert

from keyhall.core.clock import format_day, get_current_date, get_current_time, get_day_end
from keyhall.core.database import get_session
from keyhall.core.records import acquire_transaction_lock
from keyhall.features.accounts.models import (
    IS_PROFILE_DAYTIME,
    PROFILE_TIME_ZONE,
    Office,
    Profile,
    Team,
)
from keyhall.features.training.models import Assignment, Course, ReminderStage
from keyhall.features.training.service import notifications

RENEWAL_PERIOD = timedelta(days=365)


def lock_catalog() -> None:
    """Serialize course edits and enrollment, so that no joiner misses a rule being added."""
    acquire_transaction_lock("training_catalog")


def build_deadline(due_date: date, time_zone: ZoneInfo) -> dict[str, date | datetime | int]:
    """Return the deadline columns of an assignment whose learner is notified of `due_date` now."""
    today = get_current_date(time_zone)
    is_due_soon = (due_date - today).days <= notifications.DUE_SOON_DAY_COUNT
    return {
        "due_date": due_date,
        "due_at": get_day_end(due_date, time_zone) - timedelta(seconds=1),
        "reminder_stage": ReminderStage.DUE_SOON if is_due_soon else ReminderStage.NONE,
    }


def create_assignments(course: Course, profile_ids: Select[UUID], time_zone: ZoneInfo) -> int:
    """Assign `course` to the profiles in `time_zone` that lack it, and return their count."""
    due_date = get_current_date(time_zone) + timedelta(course.due_days)
    values = {
        "course_id": course.id,
        "course_title": course.title,
        "pass_mark": course.pass_mark,
        "module_count": course.module_count,
        **build_deadline(due_date, time_zone),
    }
    rows = profile_ids.add_columns(func.gen_random_uuid(), *map(literal, values.values()))
    statement = (
        insert(Assignment)
        .from_select(["user_id", "id", *values], rows)
        .on_conflict_do_nothing()
        .returning(Assignment.user_id)
    )
    user_ids = get_session().scalars(statement).all()
    if user_ids:
        body = f"Finish it by {format_day(due_date)}."
        notifications.notify_learners(course.id, user_ids, f"New course: {course.title}", body)
    return len(user_ids)


def enroll_profiles(course: Course, is_selected: ColumnElement[bool]) -> int:
    """Assign `course` to the selected active profiles. The caller holds `lock_catalog`."""
    profile_ids = (
        select(Profile.id).select_from(Profile).outerjoin(Office).where(Profile.active, is_selected)
    )
    names = get_session().scalars(profile_ids.with_only_columns(PROFILE_TIME_ZONE).distinct())
    return sum(
        create_assignments(
            course, profile_ids.where(literal(name) == PROFILE_TIME_ZONE), ZoneInfo(name)
        )
        for name in names.all()
    )


def is_in_audience(course: Course) -> ColumnElement[bool]:
    if course.assigned_to_everyone:
        return true()
    return Profile.team_id.in_([team.id for team in course.teams])


def enroll_joined_profile(profile: Profile) -> None:
    lock_catalog()
    is_for_team = Course.teams.any(Team.id == profile.team_id) if profile.team_id else false()
    courses = get_session().scalars(
        select(Course).where(Course.published, Course.assigned_to_everyone | is_for_team)
    )
    for course in courses.all():
        enroll_profiles(course, Profile.id == profile.id)


def renew_yearly_assignments() -> None:
    lock_catalog()
    session = get_session()
    daytime_profile_ids = (
        select(Profile.id).outerjoin(Profile.office).where(Profile.active, IS_PROFILE_DAYTIME)
    )
    courses = session.scalars(select(Course).where(Course.published, Course.repeats_yearly))
    for course in courses.all():
        user_ids = session.scalars(
            update(Assignment)
            .where(
                Assignment.course_id == course.id,
                Assignment.is_current,
                Assignment.completed_at <= get_current_time() - RENEWAL_PERIOD,
                Assignment.user_id.in_(daytime_profile_ids),
            )
            .values(is_current=False)
            .returning(Assignment.user_id),
            execution_options={"synchronize_session": False},
        ).all()
        if user_ids:
            enroll_profiles(course, Profile.id.in_(user_ids))
