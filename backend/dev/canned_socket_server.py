"""A Socket.IO server that emits canned events, for tests of the app's socket handling.

`python -m dev.canned_socket_server` prints its address. It admits any client that sends a token.
`POST /events/<name>` sends that payload of seed_data/socket_events.json to every client.
"""

import json
import logging
from http import HTTPStatus
from pathlib import Path

import socketio
from flask import Flask
from werkzeug.serving import make_server

HOST = "127.0.0.1"
PAYLOADS_PATH = Path(__file__).parent / "seed_data" / "socket_events.json"
PAYLOADS_BY_EVENT: dict[str, object] = json.loads(PAYLOADS_PATH.read_text(encoding="utf-8"))


def has_token(_socket_id: str, _environ: object, auth: object = None) -> bool:
    return isinstance(auth, dict) and bool(auth.get("token"))


def create_canned_app() -> socketio.WSGIApp:
    server = socketio.Server(
        async_mode="threading", transports=["websocket"], cors_allowed_origins="*"
    )
    server.on("connect", has_token)
    app = Flask(__name__)

    @app.post("/events/<name>")
    def emit_event(name: str) -> tuple[str, HTTPStatus]:
        if name not in PAYLOADS_BY_EVENT:
            return f"name={name} has no canned payload", HTTPStatus.NOT_FOUND
        if not any(server.manager.get_participants("/", None)):
            return "No client is connected", HTTPStatus.CONFLICT
        server.emit(name, PAYLOADS_BY_EVENT[name])
        return "", HTTPStatus.NO_CONTENT

    return socketio.WSGIApp(server, app)


if __name__ == "__main__":
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    http_server = make_server(HOST, 0, create_canned_app(), threaded=True)
    print(f"http://{HOST}:{http_server.port}", flush=True)
    http_server.serve_forever()
