"""A push relay and a mail server on loopback, which a test can make hang."""

import asyncio
from contextlib import contextmanager
from threading import Event

from aiosmtpd.controller import Controller
from pytest_httpserver import HTTPServer
from werkzeug import Response

from tests.faults.processes import find_free_port


class Inbox:
    def __init__(self):
        self.received_items = []
        self.is_responsive = Event()
        self.is_responsive.set()
        self.has_waiting_request = Event()

    @contextmanager
    def hang(self):
        self.has_waiting_request.clear()
        self.is_responsive.clear()
        try:
            yield
        finally:
            self.is_responsive.set()

    def accept(self, items):
        """Record `items`, unless the server hangs: that request fails when the hang ends."""
        if self.is_responsive.is_set():
            self.received_items += items
            return True
        self.has_waiting_request.set()
        self.is_responsive.wait()
        return False


class PushRelay(Inbox):
    """Its items are `(device token, message)`."""

    def __init__(self):
        super().__init__()
        self.server = HTTPServer("127.0.0.1", threaded=True)
        self.server.expect_request("/api/push").respond_with_handler(self.handle_push)

    def handle_push(self, request):
        pushes = [
            (token, notification["message"])
            for notification in request.json["notifications"]
            for token in notification["tokens"]
        ]
        return Response('{"logs": []}', status=200 if self.accept(pushes) else 502)


class MailServer(Inbox):
    """Its items are recipient addresses. `tls_options` go to aiosmtpd."""

    def __init__(self, **tls_options):
        super().__init__()
        self.server = Controller(
            self,
            "127.0.0.1",
            find_free_port(),
            server_hostname="localhost",
            ready_timeout=60,
            **tls_options,
        )

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        is_accepted = await asyncio.to_thread(self.accept, envelope.rcpt_tos)
        return "250 OK" if is_accepted else "451 Try again later"
