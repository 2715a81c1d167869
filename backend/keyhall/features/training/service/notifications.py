"""Notifications to learners. They open `/courses/<id>`, so one statement serves a whole roster."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from keyhall.core.clock import format_day, get_current_time
from keyhall.core.database import get_session
from keyhall.features.accounts.models import IS_PROFILE_DAYTIME, PROFILE_CURRENT_DATE, Profile
from keyhall.features.notifications.models import NotificationKind
from keyhall.features.notifications.service.sending import NotificationContent, notify_profiles
from keyhall.features.training.models import IS_OUTSTANDING, Assignment, Course, ReminderStage

DUE_SOON_DAY_COUNT = 3


def get_course_path(course_id: UUID) -> str:
    return f"/courses/{course_id}"


def notify_learners(
    course_id: UUID, user_ids: Collection[UUID], title: str, body: str, key: str | None = None
) -> int:
    content = NotificationContent(
        kind=NotificationKind.TRAINING,
        title=title,
        body=body,
        path=get_course_path(course_id),
        deduplication_key=key and f"training-{key}:{course_id}",
    )
    return notify_profiles(user_ids, content)


def send_stage_reminders(
    stage: ReminderStage, is_reached: ColumnElement[bool], title_prefix: str, body_prefix: str
) -> None:
    pending_ids = (
        select(Assignment.id)
        .join(Course)
        .join(Profile, Profile.id == Assignment.user_id)
        .outerjoin(Profile.office)
        .where(IS_OUTSTANDING, Assignment.reminder_stage < stage, is_reached)
        .where(Profile.active, IS_PROFILE_DAYTIME)
        .with_for_update(key_share=True, of=Assignment, skip_locked=True)
    )
    rows = get_session().execute(
        update(Assignment)
        .where(Assignment.id.in_(pending_ids))
        .values(reminder_stage=stage)
        .returning(
            Assignment.course_id, Assignment.course_title, Assignment.due_date, Assignment.user_id
        ),
        execution_options={"synchronize_session": False},
    )
    user_ids_by_deadline = defaultdict(list)
    for course_id, course_title, due_date, user_id in rows:
        user_ids_by_deadline[course_id, course_title, due_date].append(user_id)
    for (course_id, course_title, due_date), user_ids in user_ids_by_deadline.items():
        notify_learners(
            course_id,
            user_ids,
            f"{title_prefix}: {course_title}",
            f"{body_prefix} {format_day(due_date)}.",
            key=f"{stage.name.lower()}:{due_date}",
        )


def send_reminders() -> None:
    now = get_current_time()
    # OVERDUE comes first, so that a past-due assignment is not also announced as due soon.
    send_stage_reminders(ReminderStage.OVERDUE, Assignment.due_at < now, "Overdue", "It was due")
    is_due_soon = Assignment.due_date <= PROFILE_CURRENT_DATE + DUE_SOON_DAY_COUNT
    send_stage_reminders(ReminderStage.DUE_SOON, is_due_soon, "Due soon", "Finish it by")
