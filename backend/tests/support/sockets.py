"""Real Socket.IO clients, connected to the app over a loopback port."""

import time
from collections import defaultdict
from queue import Empty, Queue
from threading import Thread

import pytest
import socketio
from werkzeug.serving import make_server

# Reached only when a test fails, so it is generous enough for a loaded machine.
WAIT_TIMEOUT_SECONDS = 120


def wait_until(predicate):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"predicate is false after {WAIT_TIMEOUT_SECONDS} s"
        time.sleep(0.02)


class SocketClient:
    def __init__(self, server_url, token):
        self.payloads_by_event = defaultdict(Queue)
        self.client = socketio.Client(reconnection=False)
        self.client.on("*", lambda event, payload: self.payloads_by_event[event].put(payload))
        self.client.connect(
            server_url,
            auth={"token": token},
            transports=["websocket"],
            wait_timeout=WAIT_TIMEOUT_SECONDS,
        )

    def receive(self, event):
        """Return the payload of the next `event`, waiting for it."""
        return self.payloads_by_event[event].get(timeout=WAIT_TIMEOUT_SECONDS)

    def has_received(self, event):
        """For asserting absence; check it after another client has received the event."""
        try:
            self.payloads_by_event[event].get(timeout=0.2)
        except Empty:
            return False
        return True

    def is_connected(self):
        return "/" in self.client.namespaces


@pytest.fixture(scope="session")
def server_url(shared_app):
    server = make_server("127.0.0.1", 0, shared_app, threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    yield f"http://127.0.0.1:{server.port}"
    server.shutdown()


@pytest.fixture
def connect_socket(app, server_url):
    """Open a socket with the session of the given HTTP client."""
    sockets = []

    def connect_with_session(client):
        sockets.append(SocketClient(server_url, client.token))
        return sockets[-1]

    yield connect_with_session
    for socket in sockets:
        socket.client.disconnect()
