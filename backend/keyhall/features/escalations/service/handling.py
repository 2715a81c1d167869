"""What staff do with an escalation: reply, resolve and reassign."""

from uuid import UUID

from keyhall.core.clock import get_current_time
from keyhall.core.errors import ConflictError
from keyhall.core.realtime import emit_to_profiles
from keyhall.core.records import get_record
from keyhall.features.accounts.models import Profile
from keyhall.features.escalations.models import Escalation, EscalationRoute, EscalationStatus
from keyhall.features.escalations.schemas import EscalationEvent
from keyhall.features.escalations.service.assignment import (
    build_notification,
    find_assignee_id,
    is_route_member,
    lock_assignments,
    replace_assignee,
)
from keyhall.features.escalations.service.reading import lock_handled_escalation
from keyhall.features.messages.service.sending import send_direct_message
from keyhall.features.notifications.service.sending import notify_profiles, shorten_text


class EscalationNotOpenError(ConflictError):
    code = "escalation_not_open"


class AssigneeUnavailableError(ConflictError):
    code = "assignee_unavailable"


def require_open(escalation: Escalation) -> None:
    if escalation.status != EscalationStatus.OPEN:
        raise EscalationNotOpenError(
            f"Escalation id={escalation.id} has status={escalation.status}"
        )


def reply_to_escalation(escalation_id: UUID, handler: Profile, text: str) -> Escalation:
    """Send the one reply of an escalation. Whoever replies becomes its assignee."""
    escalation = lock_handled_escalation(escalation_id, handler)
    is_repeated_request = escalation.assignee_id == handler.id and escalation.reply == text
    if is_repeated_request:
        return escalation
    require_open(escalation)
    message_text = f"You asked: “{shorten_text(escalation.question)}”\n\n{text}"
    # The message brings its own push, and refuses a requester who is the handler or deactivated.
    send_direct_message(handler, escalation.requester_id, message_text)
    escalation.assignee_id = handler.id
    escalation.reply = text
    escalation.status = EscalationStatus.ANSWERED
    escalation.answered_at = get_current_time()
    event = EscalationEvent(escalation_id=escalation.id)
    emit_to_profiles("escalation:answered", event, [escalation.requester_id])
    return escalation


def resolve_escalation(escalation_id: UUID, handler: Profile) -> Escalation:
    escalation = lock_handled_escalation(escalation_id, handler)
    if escalation.status == EscalationStatus.RESOLVED:
        return escalation
    # The requester was promised a notification, and no reply will bring one.
    if escalation.status == EscalationStatus.OPEN and escalation.requester_id != handler.id:
        title = f"{handler.name} resolved your question"
        content = build_notification(escalation, title)
        notify_profiles([escalation.requester_id], content)
    escalation.status = EscalationStatus.RESOLVED
    escalation.resolved_at = get_current_time()
    return escalation


def reassign_escalation(
    escalation_id: UUID, handler: Profile, *, assignee_id: UUID | None, route_id: UUID | None
) -> Escalation:
    """Move the escalation to the least busy member of `route_id`, or else to `assignee_id`."""
    lock_assignments()
    escalation = lock_handled_escalation(escalation_id, handler)
    require_open(escalation)
    route = get_record(EscalationRoute, route_id) if route_id else None
    is_candidate = is_route_member(route.id) if route else Profile.id == assignee_id
    new_assignee_id = find_assignee_id(is_candidate, escalation.requester_id)
    if new_assignee_id is None:
        raise AssigneeUnavailableError(
            f"assigneeId={assignee_id}, routeId={route_id} names no available staff member "
            "other than the requester"
        )
    if route:
        escalation.route_id = route.id
        escalation.topic = route.topic
        escalation.team_name = route.team_name
    replace_assignee(escalation, new_assignee_id)
    return escalation
