"""Socket.IO client managers: one for a single process, one that links processes through Redis."""

import json
import logging
import time
from collections.abc import Iterator
from typing import Any

from redis import RedisError
from socketio import Manager, PubSubManager

from keyhall.core.background_sender import (
    RETRY_DELAY_SECONDS,
    BackgroundSender,
    create_redis_client,
)

NAMESPACE = "/"
CHANNEL = "keyhall:socket-events"
PUBLISH_INTERVAL_SECONDS = 0.01
LISTEN_TIMEOUT_SECONDS = 30

logger = logging.getLogger(__name__)


class LocalSocketManager(Manager):  # type: ignore[misc]
    def close_room(self, room: str, namespace: str) -> None:
        """Disconnect the members of `room`, which Socket.IO would only remove from it."""
        self.disconnect_local_sockets(room)

    def disconnect_local_sockets(self, room: str | None) -> None:
        """A `room` of None stands for every socket of this process."""
        for socket_id, _ in self.get_participants(NAMESPACE, room):
            self.server.disconnect(socket_id, namespace=NAMESPACE, ignore_queue=True)


class RedisSocketManager(PubSubManager, LocalSocketManager):  # type: ignore[misc]
    """PubSubManager relays each call to every process, where LocalSocketManager carries it out.

    Socket.IO's own Redis manager publishes inside the request and hides gaps in its subscription.
    """

    def __init__(self, redis_url: str) -> None:
        super().__init__(channel=CHANNEL)
        self.redis = create_redis_client(redis_url)
        self.sender = BackgroundSender(
            self.publish_batch, interval_seconds=PUBLISH_INTERVAL_SECONDS
        )

    def publish_batch(self, messages: list[str]) -> None:
        pipeline = self.redis.pipeline(transaction=False)
        for message in messages:
            pipeline.publish(CHANNEL, message)
        pipeline.execute()

    def _publish(self, data: dict[str, object]) -> None:
        self.sender.submit(json.dumps(data))

    def _listen(self) -> Iterator[bytes]:
        has_missed_events = False
        while True:
            try:
                for message in self.receive_messages():
                    if message["type"] == "message":
                        yield message["data"]
                    elif message["type"] == "subscribe" and has_missed_events:
                        # The app reconnects and then refetches over REST.
                        self.disconnect_local_sockets(None)
            except RedisError as error:
                logger.warning("Subscription to channel=%s failed: %r", CHANNEL, error)
                has_missed_events = True
                time.sleep(RETRY_DELAY_SECONDS)

    def receive_messages(self) -> Iterator[dict[str, Any]]:
        with self.redis.pubsub() as subscription:
            subscription.subscribe(CHANNEL)
            while True:
                if message := subscription.get_message(timeout=LISTEN_TIMEOUT_SECONDS):
                    yield message
