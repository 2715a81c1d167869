from queue import Queue
from threading import Event
from unittest.mock import Mock

from keyhall.core import background_sender
from keyhall.core.background_sender import BackgroundSender
from tests.support.sockets import WAIT_TIMEOUT_SECONDS, wait_until


def test_items_submitted_during_blocked_send_form_one_batch():
    batches, may_finish = Queue(), Event()

    def send_batch(batch):
        batches.put(batch)
        may_finish.wait()

    sender = BackgroundSender(send_batch, interval_seconds=0)
    sender.submit(0)
    batches.get(timeout=WAIT_TIMEOUT_SECONDS)

    for item in (1, 2, 3):
        sender.submit(item)
    may_finish.set()

    assert batches.get(timeout=WAIT_TIMEOUT_SECONDS) == [1, 2, 3]


def test_failed_batch_is_sent_again(monkeypatch):
    monkeypatch.setattr(background_sender, "RETRY_DELAY_SECONDS", 0)
    send_batch = Mock(side_effect=[ConnectionError, None])

    BackgroundSender(send_batch, interval_seconds=0).submit("event")

    wait_until(lambda: send_batch.call_count == 2)
    send_batch.assert_called_with(["event"])
