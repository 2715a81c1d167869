"""Starts the development API: `python -m dev`."""

from gevent import monkey

# Sockets and threads must be patched before anything else imports them.
monkey.patch_all()

from dev.server import run_server  # noqa: E402

run_server()
