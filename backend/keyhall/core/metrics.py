"""Prometheus metrics of the API processes."""

import os

from prometheus_client import REGISTRY, CollectorRegistry, Counter, Histogram, generate_latest
from prometheus_client.multiprocess import MultiProcessCollector

DURATION_BUCKETS_SECONDS = (0.005, 0.025, 0.1, 0.25, 1, 5, 15)
UNKNOWN_ENDPOINT = "unknown"

REQUEST_COUNT = Counter(
    "keyhall_http_requests", "HTTP requests answered.", ["endpoint", "status_code"]
)
REQUEST_DURATION = Histogram(
    "keyhall_http_request_duration_seconds",
    "Time until the response starts.",
    ["endpoint"],
    buckets=DURATION_BUCKETS_SECONDS,
)


def record_request(endpoint: str | None, status_code: int, duration_seconds: float) -> None:
    """The label is the endpoint, not the path, so that callers cannot add series."""
    REQUEST_COUNT.labels(endpoint or UNKNOWN_ENDPOINT, status_code).inc()
    REQUEST_DURATION.labels(endpoint or UNKNOWN_ENDPOINT).observe(duration_seconds)


def render_request_metrics() -> bytes:
    """Under gunicorn, add up the figures of all its workers."""
    if "PROMETHEUS_MULTIPROC_DIR" not in os.environ:
        return generate_latest(REGISTRY)
    registry = CollectorRegistry()
    MultiProcessCollector(registry)  # type: ignore[no-untyped-call]
    return generate_latest(registry)
