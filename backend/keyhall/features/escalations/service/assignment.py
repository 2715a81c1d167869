"""Chooses and notifies the assignee of an escalation."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, func, select

from keyhall.core.access import STAFF_ROLES, Role
from keyhall.core.audit import FieldChange, record_audit_event
from keyhall.core.database import get_session
from keyhall.core.realtime import emit_to_profiles
from keyhall.core.records import acquire_transaction_lock, get_record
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

IS_ACTIVE_STAFF = Profile.active & Profile.role.in_(sorted(STAFF_ROLES))
IS_AVAILABLE = ~exists().where(UnavailableAssignee.profile_id == Profile.id)
OPEN_COUNT = select(func.count()).where(Escalation.assignee_id == Profile.id, IS_OPEN)


def lock_assignments() -> None:
    """Serialize every change of assignee or route. Take it before any escalation's row lock.

    One lock covers all routes because a person may belong to several.
    """
    acquire_transaction_lock("escalation_assignments")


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


SELECT_ASSIGNEE = (
    select(Profile)
    .where(IS_ACTIVE_STAFF, IS_AVAILABLE, Profile.id != bindparam("requester_id"))
    .order_by(OPEN_COUNT.scalar_subquery(), Profile.created_at, Profile.id)
    .limit(1)
)
SELECT_ADMIN_ASSIGNEE = SELECT_ASSIGNEE.where(Profile.role == Role.ADMIN)
SELECT_ROUTE_ASSIGNEE = SELECT_ASSIGNEE.where(is_route_member(bindparam("route_id")))


def find_assignee(condition: ColumnElement[bool], requester_id: UUID) -> Profile | None:
    """Return the eligible profile under `condition` that has the fewest open escalations."""
    return get_session().scalar(SELECT_ASSIGNEE.where(condition), {"requester_id": requester_id})


def replace_assignee(escalation: Escalation, assignee: Profile | None) -> None:
    """The previous assignee's notifications hold the question, which they may no longer open."""
    if escalation.assignee_id:
        withdraw_profile_notifications(escalation.assignee_id, escalation.path)
    escalation.assignee = assignee
    get_session().flush()


def assign_to_profile(escalation: Escalation, assignee: Profile) -> None:
    replace_assignee(escalation, assignee)
    title = f"Question from {escalation.requester.name}"
    notify_profiles([assignee.id], build_notification(escalation, title))
    event = EscalationEvent(escalation_id=escalation.id)
    emit_to_profiles("escalation:assigned", event, [assignee.id])


def assign_automatically(escalation: Escalation) -> None:
    """Assign within the route, else to an admin, else to nobody. Needs `lock_assignments`."""
    session = get_session()
    parameters = {"route_id": escalation.route_id, "requester_id": escalation.requester_id}
    if escalation.route_id:
        assignee = session.scalar(SELECT_ROUTE_ASSIGNEE, parameters)
        if assignee:
            escalation.team_name = get_record(EscalationRoute, escalation.route_id).team_name
            assign_to_profile(escalation, assignee)
            return
    escalation.team_name = ADMIN_TEAM_NAME
    if admin := session.scalar(SELECT_ADMIN_ASSIGNEE, parameters):
        assign_to_profile(escalation, admin)
    else:
        replace_assignee(escalation, None)


def assign_or_notify_admins(escalation: Escalation) -> None:
    assign_automatically(escalation)
    if escalation.assignee is None:
        notify_admins(escalation, f"Nobody is available to answer {escalation.requester.name}")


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
        assign_automatically(escalation)


def remove_from_routes(profile: Profile) -> None:
    statement = select(EscalationRoute).where(EscalationRoute.assignees.contains(profile))
    for route in get_session().scalars(statement).all():
        previous_names = [assignee.name for assignee in route.assignees]
        route.assignees.remove(profile)
        names = [assignee.name for assignee in route.assignees]
        record_audit_event(
            None,
            "updated",
            subject_type="escalation_route",
            subject_id=route.id,
            subject_label=route.topic,
            changes={"assignees": FieldChange(before=previous_names, after=names)},
        )


def release_assignee(profile: Profile) -> None:
    """Take `profile` off its routes and open escalations, unless it is still active staff."""
    if profile.active and profile.is_staff:
        return
    for escalation in lock_open_escalations(Escalation.assignee_id == profile.id):
        assign_or_notify_admins(escalation)
    remove_from_routes(profile)
