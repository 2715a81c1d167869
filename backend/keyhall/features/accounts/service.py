from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.orm import undefer

from keyhall.core.database import get_session
from keyhall.core.errors import NotFoundError
from keyhall.core.pagination import Page, PageQuery, SortColumn, fetch_row_page
from keyhall.features.accounts.admission import admit_profile
from keyhall.features.accounts.codes import delete_code
from keyhall.features.accounts.errors import InvalidCredentialsError, WrongPasswordError
from keyhall.features.accounts.models import AuthSession, Profile
from keyhall.features.accounts.passwords import hash_password, verify_password
from keyhall.features.accounts.sessions import is_session_live, revoke_sessions


def verify_credentials(email: str, password: str) -> Profile:
    profile = get_session().scalar(
        select(Profile).where(Profile.email == email).options(undefer(Profile.password_hash))
    )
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


def revoke_other_sessions(profile: Profile, current_session_id: UUID) -> None:
    revoke_sessions((AuthSession.profile_id == profile.id) & (AuthSession.id != current_session_id))


def revoke_own_session(profile: Profile, session_id: UUID) -> None:
    auth_session = get_session().get(AuthSession, session_id)
    if auth_session is None or auth_session.profile_id != profile.id:
        raise NotFoundError(f"session_id={session_id} does not exist")
    revoke_sessions(AuthSession.id == session_id)


def list_sessions(
    profile: Profile, current_session_id: UUID, query: PageQuery
) -> Page[Row[*tuple[Any, ...]]]:
    is_current = AuthSession.id == current_session_id
    statement = select(
        AuthSession.id,
        AuthSession.device_name,
        AuthSession.created_at,
        AuthSession.last_seen_at,
        is_current.label("is_current"),
    ).where(AuthSession.profile_id == profile.id, is_session_live())
    sort_columns: list[SortColumn] = [is_current, AuthSession.created_at, AuthSession.id]
    return fetch_row_page(statement, sort_columns, query, descending=True)
