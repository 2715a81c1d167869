"""Session rows and the bearer tokens that name them."""

from dataclasses import dataclass
from datetime import timedelta
from functools import cache, lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import ColumnElement, bindparam, delete, select, update

from keyhall.core.clock import get_current_time
from keyhall.core.database import commit_transaction, get_session
from keyhall.core.errors import UnauthorizedError
from keyhall.core.realtime import close_session_sockets
from keyhall.core.records import add_record
from keyhall.core.services import get_settings
from keyhall.features.accounts.errors import AccountDisabledError
from keyhall.features.accounts.models import AuthSession, Profile
from keyhall.features.accounts.signals import profile_seen

TOKEN_ALGORITHM = "HS256"
IDLE_TIMEOUT = timedelta(days=60)
VERIFIED_TOKEN_CACHE_SIZE = 10_000
LAST_SEEN_RESOLUTION = timedelta(minutes=15)

# Built once, because every request runs it.
SELECT_IDENTITY = (
    select(Profile, AuthSession.last_seen_at, AuthSession.revoked_at)
    .join(AuthSession, AuthSession.profile_id == Profile.id)
    .where(AuthSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class Identity:
    profile: Profile
    session_id: UUID


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(session_id: UUID) -> str:
    signing_key = load_signing_key(get_settings().secret_key)
    return jwt.encode({"sid": str(session_id)}, signing_key, TOKEN_ALGORITHM)


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def verify_token(token: str, secret_key: SecretStr) -> UUID:
    """A token only names a session and has no expiry, so the cached result grants nothing."""
    signing_key = load_signing_key(secret_key)
    try:
        claims = jwt.decode(token, signing_key, [TOKEN_ALGORITHM], options={"require": ["sid"]})
    except jwt.InvalidTokenError:
        raise UnauthorizedError("The bearer token is invalid") from None
    return UUID(claims["sid"])


def decode_token(token: str) -> UUID:
    return verify_token(token, get_settings().secret_key)


def start_session(profile: Profile, device_name: str) -> str:
    """Return the token of a new session. The session row, not the token, holds its expiry."""
    if not profile.active:
        raise AccountDisabledError
    auth_session = add_record(AuthSession(profile_id=profile.id, device_name=device_name))
    profile_seen.send(profile)
    return encode_token(auth_session.id)


def load_identity(session_id: UUID) -> Identity:
    """Return the user of a live session and extend the session, or raise 401 or 403."""
    row = get_session().execute(SELECT_IDENTITY, {"session_id": session_id}).first()
    if row is None:
        raise UnauthorizedError(f"session_id={session_id} does not exist")
    profile, last_seen_at, revoked_at = row
    if not profile.active:
        raise AccountDisabledError
    now = get_current_time()
    if revoked_at is not None or now - last_seen_at > IDLE_TIMEOUT:
        raise UnauthorizedError(f"session_id={session_id} has ended")
    if now - last_seen_at > LAST_SEEN_RESOLUTION:
        get_session().execute(
            update(AuthSession).where(AuthSession.id == session_id).values(last_seen_at=now)
        )
        profile_seen.send(profile)
        # Holding the row's lock through the request would deadlock with a revocation.
        commit_transaction()
    return Identity(profile, session_id)


def is_session_live() -> ColumnElement[bool]:
    return AuthSession.revoked_at.is_(None) & (
        AuthSession.last_seen_at >= get_current_time() - IDLE_TIMEOUT
    )


def close_sockets(condition: ColumnElement[bool]) -> None:
    """Disconnect, in every process, the sockets of the sessions that match `condition`."""
    close_session_sockets(get_session().scalars(select(AuthSession.id).where(condition)))


def revoke_sessions(condition: ColumnElement[bool]) -> None:
    get_session().execute(
        update(AuthSession)
        .where(condition, AuthSession.revoked_at.is_(None))
        .values(revoked_at=get_current_time(), push_token=None, push_platform=None)
    )
    close_sockets(condition)


def delete_expired_sessions() -> None:
    is_expired = AuthSession.last_seen_at < get_current_time() - IDLE_TIMEOUT
    close_sockets(is_expired)
    get_session().execute(delete(AuthSession).where(is_expired))
