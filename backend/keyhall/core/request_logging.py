"""JSON logs on standard error, each with the ID of the request that wrote it."""

import logging
import re
import time
from uuid import uuid4

from flask import Flask, Response, g, has_app_context, request
from gevent.monkey import get_original
from pythonjsonlogger.json import JsonFormatter

from keyhall.core.metrics import record_request

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9-]{8,64}")

logger = logging.getLogger("keyhall.request")


def add_request_id(record: logging.LogRecord) -> bool:
    if has_app_context() and "request_id" in g:
        record.request_id = g.request_id
    return True


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter(["levelname", "name", "message"], timestamp=True))
    handler.addFilter(add_request_id)
    # Libraries also log from native threads, which can hang on a lock that gevent has patched.
    handler.lock = get_original("_thread", "RLock")()
    logging.basicConfig(level=level, handlers=[handler], force=True)
    # It reports each step of embedding a font, with the letters of the document.
    logging.getLogger("fontTools").setLevel(logging.WARNING)


def init_request_logging(app: Flask) -> None:
    @app.before_request
    def start_request() -> None:
        proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
        is_valid = REQUEST_ID_PATTERN.fullmatch(proxy_request_id)
        g.request_id = proxy_request_id if is_valid else uuid4().hex
        g.request_start_time = time.perf_counter()

    @app.after_request
    def log_request(response: Response) -> Response:
        response.headers[REQUEST_ID_HEADER] = g.request_id
        duration_seconds = time.perf_counter() - g.request_start_time
        record_request(request.endpoint, response.status_code, duration_seconds)
        # The query string is left out because it holds search text and link signatures.
        logger.info(
            "Request finished",
            extra={
                "method": request.method,
                "path": request.path,
                "status_code": response.status_code,
                "duration_ms": round(duration_seconds * 1000, 1),
            },
        )
        return response
