"""Socket events, sent after the commit. Clients refetch over REST whatever they miss."""

from collections.abc import Iterable
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO

from keyhall.core.database import run_after_commit
from keyhall.core.schemas import ResponseModel
from keyhall.core.settings import Settings

# Clients send nothing but the session token.
MAX_CLIENT_MESSAGE_BYTES = 4096


def create_socket_server(app: Flask, settings: Settings) -> SocketIO:
    return SocketIO(
        app,
        async_mode=settings.socket_async_mode,
        message_queue=str(settings.redis_url) if settings.redis_url else None,
        transports=["websocket"],
        # A socket authenticates with a bearer token, never a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
        manage_session=False,
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
    )


def get_socket_server() -> SocketIO:
    socket_server: SocketIO = current_app.extensions["socketio"]
    return socket_server


def get_profile_room(profile_id: UUID) -> str:
    return f"profile:{profile_id}"


def emit_to_profiles(event: str, payload: ResponseModel, profile_ids: Iterable[UUID]) -> None:
    rooms = [get_profile_room(profile_id) for profile_id in profile_ids]
    # Socket.IO broadcasts to everyone when the list of rooms is empty.
    if rooms:
        data = payload.model_dump(mode="json", by_alias=True)
        run_after_commit(lambda: get_socket_server().server.emit(event, data, to=rooms))


def emit_to_everyone(event: str, payload: ResponseModel) -> None:
    """Send to all signed-in users; `payload` must be fit for every role."""
    data = payload.model_dump(mode="json", by_alias=True)
    run_after_commit(lambda: get_socket_server().emit(event, data))
