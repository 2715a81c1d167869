"""What an admin does with the learners of a course."""

from collections.abc import Iterator
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, true
from sqlalchemy.orm import contains_eager

from keyhall.core.audit import FieldChange, record_audit_event
from keyhall.core.clock import format_day
from keyhall.core.database import get_session
from keyhall.core.downloads import CSV_BATCH_SIZE, CsvCell
from keyhall.core.errors import InvalidInputError
from keyhall.core.pagination import Page, fetch_page
from keyhall.features.accounts.models import Profile, Team
from keyhall.features.accounts.service.groups import get_selected_group
from keyhall.features.notifications.service.corrections import withdraw_profile_notifications
from keyhall.features.training import schemas
from keyhall.features.training.errors import AssignmentCompletedError, CourseNotPublishedError
from keyhall.features.training.models import (
    IS_OPEN,
    Assignment,
    AssignmentStatus,
    Course,
    QuizAttempt,
)
from keyhall.features.training.service import (
    assignments,
    completion,
    courses,
    enrollment,
    notifications,
    overdue,
)

STATUS_LABELS = {
    AssignmentStatus.ASSIGNED: "Not started",
    AssignmentStatus.IN_PROGRESS: "In progress",
    AssignmentStatus.COMPLETED: "Completed",
    AssignmentStatus.OVERDUE: "Overdue",
}
CSV_HEADER = [
    *("Name", "Email", "Team", "Office", "Account", "Course", "Status", "Assigned", "Due"),
    *("Completed", "Late", "Modules done", "Modules", "Score", "Pass mark", "Quiz attempts"),
]


def require_published(course: Course) -> None:
    if not course.published:
        raise CourseNotPublishedError(f"Course id={course.id} is not published")


def describe_audience(course: Course) -> list[str]:
    names = sorted(team.name for team in course.teams)
    return ["Everyone", *names] if course.assigned_to_everyone else names


def assign_course(course_id: UUID, actor: Profile, request: schemas.AssignCourseRequest) -> int:
    course = courses.lock_course(course_id)
    require_published(course)
    previous_audience = describe_audience(course)
    course.assigned_to_everyone |= request.everyone
    for team_id in request.team_ids:
        team = get_selected_group(Team, team_id)
        if team and team not in course.teams:
            course.teams.append(team)

    is_selected = Profile.id.in_(request.user_ids) | Profile.team_id.in_(request.team_ids)
    learner_count = enrollment.enroll_profiles(course, true() if request.everyone else is_selected)
    names = get_session().scalars(select(Profile.name).where(Profile.id.in_(request.user_ids)))
    audience = [*describe_audience(course), *sorted(names)]
    if learner_count or describe_audience(course) != previous_audience:
        change = FieldChange(before=previous_audience, after=audience)
        courses.record_course_event(actor, "assigned", course, {"audience": change})
    return learner_count


def remove_audience(course_id: UUID, actor: Profile, team_id: UUID | None) -> None:
    """Stop assigning the course to people who join; existing assignments stay."""
    course = courses.lock_course(course_id)
    previous_audience = describe_audience(course)
    if team_id:
        course.teams = [team for team in course.teams if team.id != team_id]
    else:
        course.assigned_to_everyone = False
    if describe_audience(course) != previous_audience:
        change = FieldChange(before=previous_audience, after=describe_audience(course))
        courses.record_course_event(actor, "updated", course, {"audience": change})


def match_roster(course: Course, status: AssignmentStatus | None) -> ColumnElement[bool]:
    """Mark the overdue assignments of `course` and return the condition for `status`."""
    is_in_course = Assignment.course_id == course.id
    overdue.mark_overdue(is_in_course)
    return is_in_course & (Assignment.status == status) if status else is_in_course


def list_roster(course: Course, query: schemas.RosterQuery) -> Page[Assignment]:
    statement = (
        select(Assignment)
        .join(Assignment.user)
        .where(match_roster(course, query.status), Assignment.is_current, Profile.active)
        .options(contains_eager(Assignment.user))
    )
    return fetch_page(statement, [Profile.sort_name, Profile.id], query)


def remind_learners(course: Course, actor: Profile, request: schemas.RemindLearnersRequest) -> int:
    """Notify each matching learner, at most once a day, and return how many were notified."""
    require_published(course)
    statement = select(Assignment.user_id).where(match_roster(course, request.status), IS_OPEN)
    if request.assignment_id:
        statement = statement.where(Assignment.id == request.assignment_id)
    learner_count = notifications.notify_learners(
        course.id,
        get_session().scalars(statement).all(),
        f"Reminder: {course.title}",
        f"{actor.name} asks you to finish this course.",
        key=f"reminder:{actor.current_date}",
    )
    if learner_count:
        change = FieldChange(before=None, after=learner_count)
        courses.record_course_event(actor, "reminded", course, {"learner_count": change})
    return learner_count


def lock_open_assignment(assignment_id: UUID) -> Assignment:
    assignment = assignments.get_visible_assignment(assignment_id, None, lock=True)
    if assignment.completed_at:
        raise AssignmentCompletedError(f"Assignment id={assignment_id} is completed")
    return assignment


def record_due_date_event(
    actor: Profile, action: str, assignment: Assignment, day: date | None
) -> None:
    record_audit_event(
        actor.id,
        action,
        subject_type="assignment",
        subject_id=assignment.id,
        subject_label=f"{assignment.user.name}: {assignment.course_title}",
        changes={"due_date": FieldChange(before=assignment.due_date, after=day)},
    )


def extend_assignment(assignment_id: UUID, actor: Profile, due_date: date) -> Assignment:
    assignment = lock_open_assignment(assignment_id)
    if due_date == assignment.due_date:
        return assignment
    if due_date < max(assignment.due_date, assignment.user.current_date):
        raise InvalidInputError(
            f"dueDate={due_date} is in the past or before {assignment.due_date}",
            fields={"dueDate": "Choose a date after the current due date, and not in the past."},
        )
    record_due_date_event(actor, "due_date_extended", assignment, due_date)
    for name, value in enrollment.build_deadline(due_date, assignment.user.time_zone).items():
        setattr(assignment, name, value)
    completion.refresh_assignment(assignment, completion.load_module_states(assignment))
    notifications.notify_learners(
        assignment.course_id,
        [assignment.user_id],
        f"More time: {assignment.course_title}",
        f"It’s now due {format_day(due_date)}.",
    )
    return assignment


def withdraw_assignment(assignment_id: UUID, actor: Profile) -> None:
    assignment = lock_open_assignment(assignment_id)
    assignment.is_current = False
    withdraw_profile_notifications(
        assignment.user_id, notifications.get_course_path(assignment.course_id)
    )
    record_due_date_event(actor, "withdrawn", assignment, None)


def generate_csv_rows(is_selected: ColumnElement[bool]) -> Iterator[list[CsvCell]]:
    """Unlike the roster, include earlier years and deactivated people."""
    attempt_count = (
        select(func.count()).where(QuizAttempt.assignment_id == Assignment.id).scalar_subquery()
    )
    rows = get_session().execute(
        select(Assignment, attempt_count)
        .join(Assignment.user)
        .where(is_selected, Assignment.is_current | Assignment.completed_at.is_not(None))
        .options(
            contains_eager(Assignment.user).joinedload(Profile.office),
            contains_eager(Assignment.user).joinedload(Profile.team),
        )
        .order_by(Profile.sort_name, Assignment.assigned_at)
        .execution_options(yield_per=CSV_BATCH_SIZE)
    )
    for assignment, attempts in rows:
        user = assignment.user
        yield [
            user.name,
            user.email,
            user.team.name if user.team else None,
            user.office.name if user.office else None,
            "Active" if user.active else "Deactivated",
            assignment.course_title,
            STATUS_LABELS[assignment.status],
            assignment.assigned_at.astimezone(user.time_zone).date().isoformat(),
            assignment.due_date.isoformat(),
            assignment.completion_date.isoformat() if assignment.completion_date else None,
            "Yes" if assignment.is_late else "No",
            assignment.done_module_count,
            assignment.module_count,
            assignment.score,
            assignment.pass_mark,
            attempts,
        ]
