"""Which profile or invitation an email address belongs to."""

from sqlalchemy import select

from keyhall.core.database import get_session
from keyhall.core.records import acquire_transaction_lock
from keyhall.features.accounts.errors import AlreadyInvitedError, EmailInUseError
from keyhall.features.accounts.models import Invitation, Profile


def lock_email_assignments() -> None:
    """Keep an address out of `profiles` and `invitations` at once; no constraint spans both."""
    acquire_transaction_lock("email_assignments")


def find_profile(email: str) -> Profile | None:
    return get_session().scalar(select(Profile).where(Profile.email == email))


def find_invitation(email: str) -> Invitation | None:
    return get_session().scalar(select(Invitation).where(Invitation.email == email))


def require_unused_email(email: str) -> None:
    """The caller holds the lock of `lock_email_assignments`."""
    if find_profile(email):
        raise EmailInUseError
    if find_invitation(email):
        raise AlreadyInvitedError
