"""Who may have a profile. Callers have proved that the user owns the address."""

from keyhall.core.audit import FieldChange, record_audit_event
from keyhall.core.database import get_session
from keyhall.core.records import add_record
from keyhall.core.services import get_settings
from keyhall.features.accounts.errors import NotInvitedError
from keyhall.features.accounts.models import Profile
from keyhall.features.accounts.service.emails import (
    find_invitation,
    find_profile,
    lock_email_assignments,
)
from keyhall.features.accounts.signals import profile_joined


def has_allowed_domain(email: str) -> bool:
    return email.rpartition("@")[2] in get_settings().allowed_email_domains


def is_admitted(email: str) -> bool:
    profile, invitation = find_profile(email), find_invitation(email)
    return profile.active if profile else invitation is not None or has_allowed_domain(email)


def admit_profile(email: str, name: str) -> Profile:
    """Return the profile of `email`, created now if this is its first sign-in."""
    lock_email_assignments()
    if existing_profile := find_profile(email):
        return existing_profile

    profile = Profile(email=email, name=name)
    if invitation := find_invitation(email):
        profile.name = name or invitation.name
        for field_name in ("title", "phone", "role", "office_id", "team_id"):
            setattr(profile, field_name, getattr(invitation, field_name))
        get_session().delete(invitation)
    elif not has_allowed_domain(email):
        raise NotInvitedError("email is neither invited nor in ALLOWED_EMAIL_DOMAINS")
    profile.name = profile.name or email.partition("@")[0]
    add_record(profile)
    record_audit_event(
        profile.id,
        "joined",
        subject_type="profile",
        subject_id=profile.id,
        subject_label=profile.name,
        changes={
            "email": FieldChange(before=None, after=email),
            "role": FieldChange(before=None, after=profile.role),
        },
    )
    profile_joined.send(profile)
    return profile
