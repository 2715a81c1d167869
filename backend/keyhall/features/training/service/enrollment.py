"""Creates assignments: by an admin, on joining a team, and a year after completion."""

from collections import defaultdict
from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, exists, false, select, true, update
from sqlalchemy.dialects.postgresql import insert

from keyhall.core.clock import get_current_time, get_day_end
from keyhall.core.database import get_session
from keyhall.core.records import acquire_transaction_lock
from keyhall.core.services import get_settings
from keyhall.features.accounts.models import Office, Profile, Team
from keyhall.features.training.models import Assignment, Course, ReminderStage
from keyhall.features.training.service import notices

RENEWAL_PERIOD = timedelta(days=365)


def lock_catalog() -> None:
    """Serialize course edits and enrollment, so that no joiner misses a rule being added."""
    acquire_transaction_lock("training_catalog")


def build_deadline(due_date: date, time_zone: ZoneInfo) -> dict[str, date | datetime | int]:
    """Return the deadline columns of an assignment whose learner is told of `due_date` now."""
    today = get_current_time().astimezone(time_zone).date()
    is_due_soon = (due_date - today).days <= notices.DUE_SOON_DAY_COUNT
    return {
        "due_date": due_date,
        "due_at": get_day_end(due_date, time_zone) - timedelta(seconds=1),
        "reminder_stage": ReminderStage.DUE_SOON if is_due_soon else ReminderStage.NONE,
    }


def enroll_profiles(course: Course, is_selected: ColumnElement[bool]) -> int:
    """Assign `course` to the selected active profiles that lack it, and return their count.

    The caller holds `lock_catalog`.
    """
    session = get_session()
    is_assigned = exists().where(
        Assignment.course_id == course.id, Assignment.user_id == Profile.id, Assignment.is_current
    )
    rows = session.execute(
        select(Profile.id, Office.time_zone)
        .outerjoin(Office)
        .where(Profile.active, is_selected, ~is_assigned)
    )
    user_ids_by_time_zone: defaultdict[ZoneInfo, list[UUID]] = defaultdict(list)
    for user_id, time_zone_name in rows:
        time_zone = ZoneInfo(time_zone_name or get_settings().default_time_zone)
        user_ids_by_time_zone[time_zone].append(user_id)

    for time_zone, user_ids in user_ids_by_time_zone.items():
        due_date = get_current_time().astimezone(time_zone).date() + timedelta(course.due_days)
        values = {
            "course_id": course.id,
            "course_title": course.title,
            "pass_mark": course.pass_mark,
            "module_count": course.module_count,
            **build_deadline(due_date, time_zone),
        }
        session.execute(
            insert(Assignment), [{"user_id": user_id, **values} for user_id in user_ids]
        )
        notices.notify_learners(
            course.id,
            user_ids,
            f"New course: {course.title}",
            f"Finish it by {notices.format_day(due_date)}.",
        )
    return sum(map(len, user_ids_by_time_zone.values()))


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
    courses = session.scalars(select(Course).where(Course.published, Course.repeats_yearly))
    for course in courses.all():
        user_ids = session.scalars(
            update(Assignment)
            .where(
                Assignment.course_id == course.id,
                Assignment.is_current,
                Assignment.completed_at <= get_current_time() - RENEWAL_PERIOD,
                Assignment.user.has(Profile.active),
            )
            .values(is_current=False)
            .returning(Assignment.user_id),
            execution_options={"synchronize_session": False},
        )
        enroll_profiles(course, Profile.id.in_(user_ids.all()))
