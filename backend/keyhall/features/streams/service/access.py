"""Who may watch and broadcast on BROADCAST_HOST, which asks through MediaMTX's HTTP hook."""

import hmac
from urllib.parse import urlsplit
from uuid import UUID

from itsdangerous import BadSignature, URLSafeSerializer

from keyhall.core.errors import UnauthorizedError
from keyhall.core.records import find_record
from keyhall.core.services import get_settings
from keyhall.features.accounts.models import Profile
from keyhall.features.accounts.service.sessions import load_identity
from keyhall.features.streams.models import Stream, StreamStatus
from keyhall.features.streams.schemas import AccessRequest

VIEWER_USER_NAME = "viewer"


def create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(get_settings().secret_key.get_secret_value(), salt="stream-viewer")


def get_watchable_url(stream: Stream, viewer: Profile) -> str | None:
    """An admin may also watch a stream that is not live, to preview it."""
    return stream.live_url if stream.status == StreamStatus.LIVE or viewer.is_admin else None


def build_playback_url(stream: Stream, viewer: Profile, session_id: UUID) -> str | None:
    """On BROADCAST_HOST, the URL gets a password that names the stream and the session.

    The password has no timestamp, because a changed URL would restart the player.
    """
    url = get_watchable_url(stream, viewer)
    if url is None:
        return None
    parts = urlsplit(url)
    if parts.hostname is None or parts.hostname != get_settings().broadcast_host:
        return url
    password = create_serializer().dumps([stream.id.hex, session_id.hex])
    address = parts.netloc.rpartition("@")[2]
    return parts._replace(netloc=f"{VIEWER_USER_NAME}:{password}@{address}").geturl()


def authorize_viewer(password: str, path: str) -> None:
    try:
        stream_id, session_id = map(UUID, create_serializer().loads(password))
    except BadSignature:
        raise UnauthorizedError("password is not a viewer's password") from None
    viewer = load_identity(session_id).profile
    stream = find_record(Stream, stream_id)
    url = get_watchable_url(stream, viewer) if stream else None
    if url is None or urlsplit(url).path.rpartition("/")[0] != f"/{path}":
        raise UnauthorizedError(f"Stream id={stream_id} is not live on path={path}")


def authorize_broadcaster(password: str) -> None:
    expected_password = get_settings().broadcast_password
    if expected_password is None or not hmac.compare_digest(
        password.encode(), expected_password.get_secret_value().encode()
    ):
        raise UnauthorizedError("password is not BROADCAST_PASSWORD")


def authorize_access(request: AccessRequest) -> None:
    match request.action:
        case "read":
            authorize_viewer(request.password, request.path)
        case "publish":
            authorize_broadcaster(request.password)
        case _:
            raise UnauthorizedError(f"action={request.action} is neither read nor publish")
