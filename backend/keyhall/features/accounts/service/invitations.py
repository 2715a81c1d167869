from collections.abc import Mapping, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from keyhall.core.access import Role
from keyhall.core.audit import FieldChange, record_audit_event
from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.core.pagination import Page, fetch_page
from keyhall.core.records import find_repeated_create, get_record
from keyhall.core.services import get_settings
from keyhall.core.text_search import contains_words, normalize_text
from keyhall.features.accounts.models import Invitation, Office, OutgoingMail, Profile, Team
from keyhall.features.accounts.schemas import CreateInvitationRequest, InvitationQuery
from keyhall.features.accounts.service.emails import (
    find_invitation,
    find_profile,
    lock_email_assignments,
    require_unused_email,
)
from keyhall.features.accounts.service.groups import get_selected_group
from keyhall.features.accounts.service.mail import delete_mail, queue_mail

MAIL_RETRY_PERIOD = timedelta(days=3)
INVITATION_MAIL_BODY = """\
{greeting}

{inviter_name} has invited you to Keyhall, the app for news, answers, rooms and training
at {brokerage_name}.

1. Open Keyhall on your phone and tap "Set up your account".
2. Enter {email}.
3. Enter the code that we then email to you, and choose a password.

If the app shows "Continue with company sign-in", you can use that instead.
"""


def compose_invitation_mail(invitation: Invitation, actor: Profile | None) -> OutgoingMail:
    brokerage_name = get_settings().brokerage_name
    return OutgoingMail(
        recipient=invitation.email,
        subject=f"Join {brokerage_name} on Keyhall",
        body=INVITATION_MAIL_BODY.format(
            greeting=f"Hello {invitation.name}," if invitation.name else "Hello,",
            inviter_name=actor.name if actor else "Your administrator",
            brokerage_name=brokerage_name,
            email=invitation.email,
        ),
        expires_at=get_current_time() + MAIL_RETRY_PERIOD,
    )


def record_invitation_event(
    invitation: Invitation,
    action: str,
    actor: Profile | None,
    changes: Mapping[str, FieldChange] | None = None,
) -> None:
    record_audit_event(
        actor.id if actor else None,
        action,
        subject_type="invitation",
        subject_id=invitation.id,
        subject_label=invitation.email,
        changes=changes,
    )


def send_invitations(invitations: Sequence[Invitation], actor: Profile | None) -> None:
    """The caller holds the lock of `lock_email_assignments` and has checked the addresses."""
    for invitation in invitations:
        invitation.inviter_id = actor.id if actor else None
    get_session().add_all(invitations)
    get_session().flush()
    for invitation in invitations:
        role_change = FieldChange(before=None, after=invitation.role)
        record_invitation_event(invitation, "created", actor, {"role": role_change})
    queue_mail(compose_invitation_mail(invitation, actor) for invitation in invitations)


def create_invitation(request: CreateInvitationRequest, actor: Profile) -> Invitation:
    if invitation := find_repeated_create(Invitation, request.id, Invitation.inviter_id, actor.id):
        return invitation
    lock_email_assignments()
    require_unused_email(request.email)
    invitation = Invitation(
        **request.model_dump(exclude={"office_id", "team_id"}),
        office=get_selected_group(Office, request.office_id),
        team=get_selected_group(Team, request.team_id),
    )
    send_invitations([invitation], actor)
    return invitation


def list_invitations(query: InvitationQuery) -> Page[Invitation]:
    search_text = normalize_text(Invitation.name + " " + Invitation.email)
    statement = select(Invitation).where(contains_words(search_text, query.query))
    return fetch_page(statement, [Invitation.created_at, Invitation.id], query, descending=True)


def resend_invitation(invitation_id: UUID, actor: Profile) -> Invitation:
    invitation = get_record(Invitation, invitation_id, lock=True)
    invitation.sent_at = get_current_time()
    queue_mail([compose_invitation_mail(invitation, actor)])
    record_invitation_event(invitation, "resent", actor)
    return invitation


def revoke_invitation(invitation_id: UUID, actor: Profile | None) -> None:
    lock_email_assignments()
    invitation = get_record(Invitation, invitation_id)
    delete_mail(OutgoingMail.recipient == invitation.email)
    record_invitation_event(invitation, "revoked", actor)
    get_session().delete(invitation)
    get_session().flush()


def send_admin_invitation(email: str) -> Invitation | None:
    """Replace any invitation of `email` with an admin's. Return None if it has a profile."""
    lock_email_assignments()
    if find_profile(email):
        return None
    if previous_invitation := find_invitation(email):
        revoke_invitation(previous_invitation.id, actor=None)
    invitation = Invitation(email=email, role=Role.ADMIN)
    send_invitations([invitation], actor=None)
    return invitation
