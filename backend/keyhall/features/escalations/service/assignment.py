"""Chooses and notifies the assignee of an escalation."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Text, bindparam, exists, func, or_, select

from keyhall.core.access import STAFF_ROLES, Role
from keyhall.core.database import get_session
from keyhall.core.realtime import emit_to_profiles
from keyhall.features.accounts.models import Profile
from keyhall.features.escalations.models import (
    IS_OPEN,
    Escalation,
    EscalationRoute,
    UnavailableAssignee,
    route_members,
)
from keyhall.features.escalations.schemas import EscalationEvent
from keyhall.features.escalations.service.routing import ADMIN_TEAM_NAME
from keyhall.features.notifications.models import NotificationKind
from keyhall.features.notifications.service.corrections import withdraw_profile_notifications
from keyhall.features.notifications.service.sending import (
    NotificationContent,
    notify_matching_profiles,
    notify_profiles,
)

# With IN, SQLAlchemy would expand the list at every execution.
IS_ACTIVE_STAFF = Profile.active & or_(*(Profile.role == role for role in sorted(STAFF_ROLES)))
IS_AVAILABLE = ~exists().where(UnavailableAssignee.profile_id == Profile.id)
OPEN_COUNT = select(func.count()).where(Escalation.assignee_id == Profile.id, IS_OPEN)

ASSIGNMENTS_LOCK_ID = func.hashtextextended("escalation_assignments", 0)
LOCK_ASSIGNMENTS = select(func.pg_advisory_xact_lock(ASSIGNMENTS_LOCK_ID))
LOCK_ROUTE_ASSIGNMENTS = select(
    func.pg_advisory_xact_lock_shared(ASSIGNMENTS_LOCK_ID),
    func.pg_advisory_xact_lock(func.hashtextextended(bindparam("route_key", type_=Text), 0)),
)


class Assignment(NamedTuple):
    assignee_id: UUID | None
    team_name: str


def lock_assignments() -> None:
    """Exclude every other change of assignee or route. Take it before any escalation's row lock."""
    get_session().execute(LOCK_ASSIGNMENTS)


def lock_route_assignments(route_id: UUID | None) -> None:
    """Exclude `lock_assignments`, and new escalations of `route_id`. Other routes proceed."""
    parameters = {"route_key": f"escalation_route:{route_id}"}
    get_session().connection().execute(LOCK_ROUTE_ASSIGNMENTS, parameters)


def build_notification(escalation: Escalation, title: str) -> NotificationContent:
    return NotificationContent(
        NotificationKind.ESCALATION, title, escalation.question, escalation.path
    )


def notify_admins(escalation: Escalation, title: str) -> None:
    notify_matching_profiles(
        (Profile.role == Role.ADMIN) & (Profile.id != escalation.requester_id),
        build_notification(escalation, title),
    )


def is_route_member(route_id: UUID | ColumnElement[UUID]) -> ColumnElement[bool]:
    return Profile.id.in_(
        select(route_members.c.profile_id).where(route_members.c.route_id == route_id)
    )


SELECT_ASSIGNEE_ID = (
    select(Profile.id)
    .where(IS_ACTIVE_STAFF, IS_AVAILABLE, Profile.id != bindparam("requester_id"))
    .order_by(OPEN_COUNT.scalar_subquery(), Profile.created_at, Profile.id)
    .limit(1)
)
SELECT_ADMIN_ASSIGNEE_ID = SELECT_ASSIGNEE_ID.where(Profile.role == Role.ADMIN)
SELECT_ROUTE_ASSIGNMENT = SELECT_ASSIGNEE_ID.add_columns(
    select(EscalationRoute.team_name)
    .where(EscalationRoute.id == bindparam("route_id"))
    .scalar_subquery()
).where(is_route_member(bindparam("route_id")))


def find_assignee_id(condition: ColumnElement[bool], requester_id: UUID) -> UUID | None:
    """Return the eligible profile under `condition` that has the fewest open escalations."""
    return get_session().scalar(SELECT_ASSIGNEE_ID.where(condition), {"requester_id": requester_id})


def choose_assignment(route_id: UUID | None, requester_id: UUID) -> Assignment:
    """Choose within the route, else an admin, else nobody. The caller holds an assignment lock."""
    connection = get_session().connection()
    parameters = {"route_id": route_id, "requester_id": requester_id}
    if route_id and (row := connection.execute(SELECT_ROUTE_ASSIGNMENT, parameters).first()):
        return Assignment(*row)
    return Assignment(connection.scalar(SELECT_ADMIN_ASSIGNEE_ID, parameters), ADMIN_TEAM_NAME)


def announce_assignment(escalation: Escalation) -> None:
    """Notify the assignee, or the admins if there is none."""
    requester_name = escalation.requester.name
    if escalation.assignee_id is None:
        notify_admins(escalation, f"Nobody is available to answer {requester_name}")
        return
    content = build_notification(escalation, f"Question from {requester_name}")
    notify_profiles([escalation.assignee_id], content)
    event = EscalationEvent(escalation_id=escalation.id)
    emit_to_profiles("escalation:assigned", event, [escalation.assignee_id])


def replace_assignee(escalation: Escalation, assignee_id: UUID | None) -> None:
    if assignee_id == escalation.assignee_id:
        return
    # The previous assignee's notifications hold the question, which they may no longer open.
    if escalation.assignee_id:
        withdraw_profile_notifications(escalation.assignee_id, escalation.path)
    escalation.assignee_id = assignee_id
    get_session().flush()
    announce_assignment(escalation)


def reassign_automatically(escalation: Escalation) -> None:
    assignment = choose_assignment(escalation.route_id, escalation.requester_id)
    escalation.team_name = assignment.team_name
    replace_assignee(escalation, assignment.assignee_id)


def lock_open_escalations(condition: ColumnElement[bool]) -> Sequence[Escalation]:
    lock_assignments()
    statement = (
        select(Escalation)
        .where(IS_OPEN, condition)
        .order_by(Escalation.created_at)
        .with_for_update(key_share=True)
    )
    return get_session().scalars(statement).all()


def assign_waiting_escalations() -> None:
    for escalation in lock_open_escalations(Escalation.assignee_id.is_(None)):
        reassign_automatically(escalation)
