"""Writes to Redis from a background thread, so that no request waits for it."""

import logging
import time
from collections import deque
from collections.abc import Callable
from functools import partial
from threading import Event, Thread
from typing import Generic, TypeVar

from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry

MAX_BACKLOG_SIZE = 10_000
REDIS_TIMEOUT_SECONDS = 5
RETRY_DELAY_SECONDS = 1

ItemType = TypeVar("ItemType")
ResultType = TypeVar("ResultType")

logger = logging.getLogger(__name__)


def create_redis_client(redis_url: str) -> Redis:
    """The client reports each lost connection instead of retrying by itself."""
    return Redis.from_url(
        redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_keepalive=True,
        retry=Retry(NoBackoff(), 0),
    )


def retry_until_success(send: Callable[[], ResultType]) -> ResultType:
    while True:
        try:
            return send()
        except Exception as error:  # noqa: BLE001
            logger.warning("Sending to Redis failed: %r", error)
            time.sleep(RETRY_DELAY_SECONDS)


class BackgroundSender(Generic[ItemType]):
    """Passes items to `send_batch` in order, and repeats a batch until it raises no error.

    A full backlog drops its oldest item. The backlog ends with the process.
    """

    def __init__(
        self, send_batch: Callable[[list[ItemType]], None], *, interval_seconds: float
    ) -> None:
        """Items submitted within `interval_seconds` of a batch wait for the next one."""
        self.send_batch = send_batch
        self.interval_seconds = interval_seconds
        self.backlog: deque[ItemType] = deque(maxlen=MAX_BACKLOG_SIZE)
        self.has_backlog = Event()
        self.thread: Thread | None = None

    def submit(self, item: ItemType) -> None:
        self.backlog.append(item)
        self.has_backlog.set()
        # Started on first use, because a thread does not survive the fork of a Celery worker.
        if self.thread is None:
            self.thread = Thread(target=self.send_forever, daemon=True)
            self.thread.start()

    def send_forever(self) -> None:
        while True:
            self.has_backlog.wait()
            self.has_backlog.clear()
            if batch := [self.backlog.popleft() for _ in range(len(self.backlog))]:
                retry_until_success(partial(self.send_batch, batch))
                time.sleep(self.interval_seconds)
