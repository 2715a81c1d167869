"""Socket events, sent after the commit. Clients refetch over REST whatever they miss."""

from collections.abc import Iterable
from functools import partial
from uuid import UUID
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, current_app
from flask_socketio import SocketIO

from keyhall.core.database import run_after_commit
from keyhall.core.schemas import ResponseModel
from keyhall.core.settings import Settings
from keyhall.core.socket_managers import LocalSocketManager, RedisSocketManager

# Clients send nothing but the session token.
MAX_CLIENT_MESSAGE_BYTES = 4096


def decline_socket_compression(application: WSGIApplication) -> WSGIApplication:
    """Android offers permessage-deflate, whose buffers would double the memory of a socket."""

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return application(environ, start_response)

    return handle_request


def create_socket_server(app: Flask, settings: Settings) -> SocketIO:
    manager = (
        RedisSocketManager(str(settings.redis_url)) if settings.redis_url else LocalSocketManager()
    )
    socket_server = SocketIO(
        app,
        async_mode=settings.socket_async_mode,
        client_manager=manager,
        transports=["websocket"],
        # A socket authenticates with a bearer token, never a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
        manage_session=False,
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
    )
    app.wsgi_app = decline_socket_compression(app.wsgi_app)  # type: ignore[method-assign, assignment]
    return socket_server


def get_socket_server() -> SocketIO:
    socket_server: SocketIO = current_app.extensions["socketio"]
    return socket_server


def get_profile_room(profile_id: UUID) -> str:
    return f"profile:{profile_id}"


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def close_session_sockets(session_ids: Iterable[UUID]) -> None:
    """Disconnect the sockets of `session_ids` in every process."""
    server = get_socket_server().server
    for session_id in session_ids:
        run_after_commit(partial(server.close_room, get_session_room(session_id)))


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
