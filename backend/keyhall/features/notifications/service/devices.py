"""Push tokens. Each belongs to the session of the device that registered it."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select, update

from keyhall.core.database import get_session
from keyhall.core.interfaces.push import DevicePlatform, DeviceToken
from keyhall.core.records import acquire_transaction_lock
from keyhall.features.accounts.models import AuthSession, Profile
from keyhall.features.accounts.service.sessions import is_session_live


@dataclass(frozen=True)
class Device:
    profile_id: UUID
    token: str
    platform: DevicePlatform


def delete_device_tokens(tokens: Sequence[str]) -> None:
    get_session().execute(
        update(AuthSession)
        .where(AuthSession.push_token.in_(tokens))
        .values(push_token=None, push_platform=None)
    )


def save_device_token(token: DeviceToken) -> None:
    """Move `token` to its session, so that a device gets only its latest user's pushes."""
    acquire_transaction_lock(f"push_token:{token.value}")
    delete_device_tokens([token.value])
    get_session().execute(
        update(AuthSession)
        .where(AuthSession.id == token.session_id)
        .values(push_token=token.value, push_platform=token.platform)
    )


def list_devices(profile_ids: Sequence[UUID]) -> list[Device]:
    rows = get_session().execute(
        select(AuthSession.profile_id, AuthSession.push_token, AuthSession.push_platform)
        .join(Profile, Profile.id == AuthSession.profile_id)
        .where(Profile.id.in_(profile_ids), Profile.active, is_session_live())
    )
    return [
        Device(profile_id, token, platform)
        for profile_id, token, platform in rows
        if token and platform
    ]
