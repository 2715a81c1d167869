"""Checking, setting and changing the password of an account."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import undefer

from keyhall.core.database import get_session, release_connection
from keyhall.features.accounts.errors import InvalidCredentialsError, WrongPasswordError
from keyhall.features.accounts.models import AuthSession, Profile
from keyhall.features.accounts.service.admission import admit_profile
from keyhall.features.accounts.service.codes import delete_code
from keyhall.features.accounts.service.devices import revoke_other_sessions
from keyhall.features.accounts.service.passwords import hash_password, verify_password
from keyhall.features.accounts.service.sessions import revoke_sessions


def verify_credentials(email: str, password: str) -> Profile:
    profile = get_session().scalar(
        select(Profile).where(Profile.email == email).options(undefer(Profile.password_hash))
    )
    release_connection()
    is_match = verify_password(password, profile.password_hash if profile else None)
    if profile is None or not is_match:
        raise InvalidCredentialsError
    return profile


def set_password_with_code(email: str, password: str, name: str) -> Profile:
    """Create or recover the account of `email`, whose code the caller has checked."""
    password_hash = hash_password(password)
    delete_code(email)
    profile = admit_profile(email, name)
    profile.password_hash = password_hash
    revoke_sessions(AuthSession.profile_id == profile.id)
    return profile


def change_password(
    profile: Profile, current_password: str, new_password: str, current_session_id: UUID
) -> None:
    if not verify_password(current_password, profile.password_hash):
        raise WrongPasswordError
    profile.password_hash = hash_password(new_password)
    revoke_other_sessions(profile, current_session_id)
