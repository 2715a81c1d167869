"""The devices that a user is signed in on."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, select

from keyhall.core.database import get_session
from keyhall.core.errors import NotFoundError
from keyhall.core.pagination import Page, PageQuery, SortColumn, fetch_row_page
from keyhall.features.accounts.models import AuthSession, Profile
from keyhall.features.accounts.service.sessions import is_session_live, revoke_sessions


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
