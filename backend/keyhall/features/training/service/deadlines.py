"""Keeps a deadline at the end of its due date when the learner's time zone changes."""

from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, select, update

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.features.accounts.models import Office, Profile
from keyhall.features.training.models import IS_OPEN, Assignment
from keyhall.features.training.service.enrollment import build_deadline, lock_catalog


def move_deadlines(is_learner: ColumnElement[bool], time_zone: ZoneInfo) -> None:
    """A deadline that has passed stays, as a completed assignment's does."""
    lock_catalog()
    session = get_session()
    is_pending = IS_OPEN & (Assignment.due_at >= get_current_time()) & is_learner
    for due_date in session.scalars(select(Assignment.due_date).where(is_pending).distinct()).all():
        session.execute(
            update(Assignment)
            .where(is_pending, Assignment.due_date == due_date)
            .values(due_at=build_deadline(due_date, time_zone)["due_at"]),
            execution_options={"synchronize_session": False},
        )


def move_profile_deadlines(profile: Profile) -> None:
    move_deadlines(Assignment.user_id == profile.id, profile.time_zone)


def move_office_deadlines(office: Office) -> None:
    move_deadlines(Assignment.user.has(Profile.office_id == office.id), ZoneInfo(office.time_zone))
