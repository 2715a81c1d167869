"""Settings for `gunicorn --config python:keyhall.gunicorn_config`.

The master process loads this module. It must import nothing that uses sockets, because each
worker applies gevent's patches only after the fork.
"""

import gc
import os
import resource
import shutil
import tempfile

MAX_OPEN_FILE_COUNT = 65536
# Python's default of 700 starts a collection in nearly every request.
GC_ALLOCATION_THRESHOLD = 10_000

wsgi_app = "keyhall.wsgi:app"
bind = "127.0.0.1:8000"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_class = "gevent"
# Sockets count as connections, and HTTP stalls once a worker has reached this number.
worker_connections = 10_000
# Preloading imports psycopg before gevent's patches, so that every query blocks the worker.
preload_app = False
# Longer than the 60 s for which proxies keep an idle connection, so the proxy closes it first.
keepalive = 75
# Sockets never finish, so a worker that has one waits this long at each shutdown.
graceful_timeout = 10
# Its default path is the same for every server of a user.
control_socket_disable = True


def on_starting(_server: object) -> None:
    _, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    is_unlimited = hard_limit == resource.RLIM_INFINITY
    soft_limit = MAX_OPEN_FILE_COUNT if is_unlimited else min(hard_limit, MAX_OPEN_FILE_COUNT)
    resource.setrlimit(resource.RLIMIT_NOFILE, (soft_limit, hard_limit))
    # Each worker writes its metrics here, and the one that answers a scrape adds them up.
    os.environ["PROMETHEUS_MULTIPROC_DIR"] = tempfile.mkdtemp(prefix="keyhall-metrics-")


def post_worker_init(_worker: object) -> None:
    # The loaded app lives as long as the worker, so no later collection needs to traverse it.
    gc.collect()
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


def on_exit(_server: object) -> None:
    shutil.rmtree(os.environ["PROMETHEUS_MULTIPROC_DIR"])
