import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import partial

import pytest
import requests

from keyhall.features.notifications.service.sending import DELIVER_PUSHES_TASK
from tests.faults.deployment import wait_until_ready
from tests.support.concurrency import run_concurrently
from tests.support.sockets import WAIT_TIMEOUT_SECONDS, wait_until

pytestmark = pytest.mark.xdist_group("faults")

TEXTS = [f"Message {index:02}" for index in range(20)]
# The API process and beat may both find the queue empty.
MAX_WAITING_TASK_COUNT = 2


@contextmanager
def stop_process(process):
    process.kill()
    try:
        yield
    finally:
        process.start()


@contextmanager
def freeze_process(process):
    process.send_signal(signal.SIGSTOP)
    try:
        yield
    finally:
        process.send_signal(signal.SIGCONT)


def send_messages_across_fault(deployment, conversation, cause_fault):
    """Call `cause_fault` while the first request waits for a lock inside its transaction."""
    waiting_query = (
        "SELECT pid FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    with ThreadPoolExecutor(1) as executor:
        connection = deployment.engine.connect()
        try:
            connection.exec_driver_sql("LOCK TABLE messages")
            results = executor.map(conversation.send_with_retries, TEXTS)
            wait_until(lambda: deployment.execute(waiting_query))
            cause_fault()
        finally:
            connection.invalidate()
        list(results)


def wait_until_closed(sockets):
    wait_until(lambda: not any(socket.is_connected() for socket in sockets))


def test_message_reaches_socket_on_other_process(conversation, open_sockets):
    _, remote_socket = open_sockets(conversation.recipient)

    conversation.send("Hello")

    assert remote_socket.receive("message:new")["text"] == "Hello"


def test_worker_event_reaches_sockets(admin_user, conversation, open_sockets, wait_for_pushes):
    sockets = open_sockets(conversation.recipient)

    admin_user.call("POST", "/posts", type="announcement", body="Office closed")

    wait_until(lambda: conversation.recipient.call("GET", "/notifications")["items"])
    assert [socket.receive("notifications:changed") for socket in sockets] == [{}, {}]
    assert wait_for_pushes(conversation.recipient) == ["Office closed"]


def test_deactivation_closes_sockets_on_both_processes(admin_user, conversation, open_sockets):
    sockets = open_sockets(conversation.recipient)

    admin_user.call("PATCH", f"/profiles/{conversation.recipient.id}", active=False)

    wait_until_closed(sockets)


def test_concurrent_pdf_requests_are_all_answered(admin_user):
    request_count = 12
    url = f"{admin_user.api.url}/records/{admin_user.id}/pdf"
    headers = {"Authorization": f"Bearer {admin_user.token}"}
    request_pdf = partial(requests.get, url, headers=headers, timeout=WAIT_TIMEOUT_SECONDS)

    responses = run_concurrently([request_pdf] * request_count)

    assert [response.status_code for response in responses] == [200] * request_count


def test_sockets_hold_no_database_connection(deployment, conversation, open_sockets):
    user_count = 20
    sockets = [socket for _ in range(user_count) for socket in open_sockets(conversation.sender)]

    pids = deployment.execute("SELECT pid FROM pg_stat_activity WHERE datname = current_database()")

    assert len(pids) < user_count < len(sockets)


@pytest.mark.parametrize("interrupt", [freeze_process, stop_process])
def test_redis_outage_fails_no_write_and_loses_no_push(
    deployment, conversation, wait_for_pushes, interrupt
):
    with interrupt(deployment.redis):
        conversation.sender.token = conversation.sender.sign_in()
        for text in TEXTS:
            conversation.send(text)

    assert conversation.list_texts() == TEXTS
    assert wait_for_pushes(conversation.recipient) == TEXTS


def test_sign_out_closes_sockets_while_redis_hangs(deployment, conversation, open_sockets):
    sockets = open_sockets(conversation.sender)

    with freeze_process(deployment.redis):
        conversation.sender.call("POST", "/auth/sign-out")

        wait_until_closed(sockets)


def test_sockets_reconnect_and_receive_after_redis_restart(deployment, conversation, open_sockets):
    old_sockets = open_sockets(conversation.recipient)

    deployment.redis.kill()
    deployment.redis.start()
    # The app answers this by reconnecting and refetching what it missed.
    wait_until_closed(old_sockets)
    _, remote_socket = open_sockets(conversation.recipient)
    conversation.send("Back again")

    assert remote_socket.receive("message:new")["text"] == "Back again"


def test_beat_delivers_push_of_worker_killed_mid_task(
    deployment, conversation, push_relay, wait_for_pushes
):
    with push_relay.hang():
        conversation.send("Hello")
        wait_until(push_relay.has_waiting_request.is_set)
        deployment.push_worker.kill_children()

    assert wait_for_pushes(conversation.recipient) == ["Hello"]


def test_killed_api_process_loses_and_duplicates_nothing(deployment, conversation, wait_for_pushes):
    send_messages_across_fault(deployment, conversation, deployment.first_api.kill_children)

    assert conversation.list_texts() == TEXTS
    assert wait_for_pushes(conversation.recipient) == TEXTS


def test_metrics_include_requests_of_other_gunicorn_worker(deployment):
    api = deployment.second_api
    headers = {"Authorization": f"Bearer {deployment.environment['METRICS_TOKEN']}"}
    requests.get(f"{api.url}/health", timeout=WAIT_TIMEOUT_SECONDS)
    api.kill_children()
    wait_until_ready(api)

    requests.get(f"{api.url}/health", timeout=WAIT_TIMEOUT_SECONDS)
    response = requests.get(f"{api.url}/metrics", headers=headers, timeout=WAIT_TIMEOUT_SECONDS)

    assert '_total{endpoint="health.get_health",status_code="200"} 2.0' in response.text


def test_dropped_connections_lose_and_duplicate_nothing(deployment, conversation, wait_for_pushes):
    send_messages_across_fault(deployment, conversation, deployment.drop_database_connections)

    assert conversation.list_texts() == TEXTS
    assert wait_for_pushes(conversation.recipient) == TEXTS


def test_hanging_relay_delays_only_pushes(
    deployment, admin_user, conversation, push_relay, mail_server, wait_for_pushes
):
    with push_relay.hang():
        conversation.send(TEXTS[0])
        wait_until(push_relay.has_waiting_request.is_set)
        for text in TEXTS[1:]:
            conversation.send(text)
        admin_user.call("POST", "/invitations", email="first@brokerage.example")
        wait_until(lambda: "first@brokerage.example" in mail_server.received_items)
        assert deployment.redis_client.llen(DELIVER_PUSHES_TASK) <= MAX_WAITING_TASK_COUNT

    deployment.execute("UPDATE pending_pushes SET due_at = now()")
    assert sorted(wait_for_pushes(conversation.recipient)) == TEXTS


def test_hanging_mail_server_delays_only_mail(
    deployment, admin_user, conversation, mail_server, wait_for_pushes
):
    with mail_server.hang():
        admin_user.call("POST", "/invitations", email="second@brokerage.example")
        wait_until(mail_server.has_waiting_request.is_set)
        conversation.send("Hello")
        assert wait_for_pushes(conversation.recipient) == ["Hello"]

    # Skips the retry delay. Another invitation then starts the task without waiting for beat.
    deployment.execute("UPDATE outgoing_mail SET due_at = now()")
    admin_user.call("POST", "/invitations", email="third@brokerage.example")
    wait_until(lambda: not deployment.execute("SELECT id FROM outgoing_mail"))
    assert mail_server.received_items.count("second@brokerage.example") == 1
