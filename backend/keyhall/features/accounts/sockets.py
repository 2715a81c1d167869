"""Admits a socket by its session token, and keeps it only while that session is live."""

import logging
from uuid import UUID

from flask import Flask
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import ARRAY, Uuid, any_, literal, select
from sqlalchemy.exc import SQLAlchemyError

from keyhall.core.database import open_transaction
from keyhall.core.errors import ApiError, ServiceUnavailableError, UnauthorizedError
from keyhall.core.realtime import get_profile_room, get_session_room
from keyhall.features.accounts.models import AuthSession, Profile
from keyhall.features.accounts.service.sessions import decode_token, is_session_live, load_identity

RECHECK_INTERVAL_SECONDS = 5

logger = logging.getLogger(__name__)


class SocketRegistry:
    """The sockets of this process. They hold no database connection and no row."""

    def __init__(self, app: Flask) -> None:
        self.app = app
        self.server = app.extensions["socketio"].server
        self.session_ids_by_socket_id: dict[str, UUID] = {}
        self.is_rechecking = False

    def handle_connect(self, socket_id: str, _environ: object, auth: object = None) -> None:
        try:
            self.admit_socket(socket_id, auth)
        except ApiError as error:
            raise SocketRefusedError(error.message, {"code": error.code}) from None
        except SQLAlchemyError:
            logger.exception("Socket admission failed")
            code = ServiceUnavailableError.code
            raise SocketRefusedError("The database is unavailable", {"code": code}) from None
        if not self.is_rechecking:
            self.is_rechecking = True
            self.server.start_background_task(self.recheck_sessions_forever)

    def handle_disconnect(self, socket_id: str, _reason: str) -> None:
        self.session_ids_by_socket_id.pop(socket_id, None)

    def admit_socket(self, socket_id: str, auth: object) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        if not isinstance(token, str):
            raise UnauthorizedError("auth.token is missing")
        with open_transaction(self.app):
            identity = load_identity(decode_token(token))
        self.session_ids_by_socket_id[socket_id] = identity.session_id
        self.server.enter_room(socket_id, get_session_room(identity.session_id))
        self.server.enter_room(socket_id, get_profile_room(identity.profile.id))

    def close_ended_sockets(self) -> None:
        session_ids_by_socket_id = self.session_ids_by_socket_id.copy()
        if not session_ids_by_socket_id:
            return
        session_ids = literal(list(session_ids_by_socket_id.values()), ARRAY(Uuid))
        statement = (
            select(AuthSession.id)
            .join(Profile, Profile.id == AuthSession.profile_id)
            .where(AuthSession.id == any_(session_ids), Profile.active, is_session_live())
        )
        with open_transaction(self.app) as session:
            live_session_ids = set(session.scalars(statement))
        for socket_id, session_id in session_ids_by_socket_id.items():
            if session_id not in live_session_ids:
                self.server.disconnect(socket_id, ignore_queue=True)

    def recheck_sessions_forever(self) -> None:
        """Catch the revocations that Redis did not relay or that raced with an admission."""
        while True:
            self.server.sleep(RECHECK_INTERVAL_SECONDS)
            try:
                self.close_ended_sockets()
            except Exception:
                logger.exception("Session recheck failed")


def init_sockets(app: Flask) -> None:
    registry = SocketRegistry(app)
    registry.server.on("connect", registry.handle_connect)
    registry.server.on("disconnect", registry.handle_disconnect)
