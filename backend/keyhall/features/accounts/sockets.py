"""Admits a socket by its session token and joins it to its user's room."""

from flask import Flask
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import delete

from keyhall.core.database import open_transaction
from keyhall.core.errors import ApiError, UnauthorizedError
from keyhall.core.realtime import get_profile_room, get_socket_server
from keyhall.features.accounts.models import AuthSession, SocketConnection
from keyhall.features.accounts.sessions import decode_token, load_identity


def admit_socket(app: Flask, socket_id: str, auth: object) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        raise UnauthorizedError("auth.token is missing")
    with open_transaction(app) as session:
        session_id = decode_token(token)
        # With the row locked, a concurrent revocation either precedes the check or sees the socket.
        session.get(AuthSession, session_id, with_for_update={"key_share": True})
        identity = load_identity(session_id)
        session.add(SocketConnection(socket_id=socket_id, session_id=session_id))
        get_socket_server().server.enter_room(socket_id, get_profile_room(identity.profile.id))


def init_sockets(app: Flask) -> None:
    def handle_connect(socket_id: str, _environ: object, auth: object = None) -> None:
        try:
            admit_socket(app, socket_id, auth)
        except ApiError as error:
            raise SocketRefusedError(error.message, {"code": error.code}) from None

    def handle_disconnect(socket_id: str, _reason: str) -> None:
        with open_transaction(app) as session:
            session.execute(delete(SocketConnection).where(SocketConnection.socket_id == socket_id))

    server = app.extensions["socketio"].server
    server.on("connect", handle_connect)
    server.on("disconnect", handle_disconnect)
