from dataclasses import replace
from datetime import timedelta
from unittest.mock import Mock

import pytest

from keyhall.core.database import open_transaction
from keyhall.core.interfaces.push import PushDeliveryError, PushGatewayUnavailableError
from keyhall.features.notifications.models import Notification, NotificationKind, PendingPush
from keyhall.features.notifications.service import corrections, sending
from keyhall.features.notifications.service.inbox import RETENTION_PERIOD
from tests.features.accounts.factories import create_profile
from tests.support.database import assert_max_queries, list_records

CONTENT = sending.NotificationContent(
    NotificationKind.BOOKING, "Room A", "Starts soon", "/bookings"
)


@pytest.fixture
def notify_profile(app):
    def notify_in_transaction(profile, content=CONTENT):
        with open_transaction(app):
            sending.notify_profiles([profile.id], content)

    return notify_in_transaction


def register_device(client, token):
    client.put("/me/push-token", json={"token": token, "platform": "ios"})


def get_unread_count(client):
    return client.get("/notifications/unread-count").json["count"]


def test_list_holds_only_own_notifications(notify_profile, agent, other_agent, agent_client):
    notify_profile(agent)
    notify_profile(other_agent, replace(CONTENT, title="Room B"))

    with assert_max_queries(2):
        items = agent_client.get("/notifications").json["items"]

    assert [item["title"] for item in items] == ["Room A"]


def test_deduplication_key_notifies_once(notify_profile, agent, agent_client):
    for _ in range(2):
        notify_profile(agent, replace(CONTENT, deduplication_key="reminder"))

    assert get_unread_count(agent_client) == 1


def test_marking_read_leaves_other_notifications_unread(notify_profile, agent, agent_client):
    for _ in range(2):
        notify_profile(agent)
    notification_id = agent_client.get("/notifications").json["items"][0]["id"]

    agent_client.post("/notifications/read", json={"ids": [notification_id]})

    assert get_unread_count(agent_client) == 1


def test_marking_path_read_leaves_other_paths_unread(notify_profile, agent, agent_client):
    notify_profile(agent)
    notify_profile(agent, replace(CONTENT, path="/training"))

    agent_client.post("/notifications/read", json={"path": "/training"})

    items = agent_client.get("/notifications").json["items"]
    assert [item["path"] for item in items if not item["readAt"]] == [CONTENT.path]


def test_old_notifications_are_deleted(notify_profile, agent, run_tasks, clock):
    notify_profile(agent, replace(CONTENT, title="Old"))
    clock.shift(RETENTION_PERIOD)
    notify_profile(agent, replace(CONTENT, title="Recent"))
    clock.shift(timedelta(days=1))

    run_tasks("notifications.delete_old")

    assert [notification.title for notification in list_records(Notification)] == ["Recent"]


def test_notification_reaches_only_its_recipients_socket(
    notify_profile, agent, agent_client, other_agent_client, connect_socket
):
    recipient, other_socket = connect_socket(agent_client), connect_socket(other_agent_client)

    notify_profile(agent)

    assert recipient.receive("notifications:changed") == {}
    assert not other_socket.has_received("notifications:changed")


def test_push_reaches_every_signed_in_device(
    notify_profile, agent, create_client, run_tasks, services
):
    clients = {name: create_client(agent) for name in ("phone", "tablet", "signed-out")}
    for name, client in clients.items():
        register_device(client, name)
    clients["signed-out"].post("/auth/sign-out")

    notify_profile(agent)
    run_tasks()

    assert sorted(services.push_gateway.pushes[0].device_tokens) == ["phone", "tablet"]


def test_device_token_belongs_to_its_latest_user(
    notify_profile, agent, agent_client, other_agent_client, run_tasks, services
):
    register_device(agent_client, "shared-phone")
    register_device(other_agent_client, "shared-phone")

    notify_profile(agent)
    run_tasks()

    assert services.push_gateway.pushes[0].device_tokens == []


def test_broadcast_skips_sender_and_deactivated(app, agent, staff, run_tasks, services):
    create_profile(active=False)

    with open_transaction(app):
        sending.notify_everyone(CONTENT, excluded_profile_id=staff.id)
    run_tasks()

    assert [push.user_ids for push in services.push_gateway.pushes] == [[agent.id]]


def test_failed_push_is_delivered_once_later(
    notify_profile, agent, run_tasks, services, monkeypatch, clock
):
    def fail_delivery(user_ids, *_content):
        raise PushDeliveryError("relay is down", user_ids)

    notify_profile(agent)
    with monkeypatch.context() as patch:
        patch.setattr(services.push_gateway, "send", fail_delivery)
        run_tasks()

    clock.shift(timedelta(minutes=1))
    run_tasks(sending.DELIVER_PUSHES_TASK, sending.DELIVER_PUSHES_TASK)

    assert len(services.push_gateway.pushes) == 1


def test_withdrawn_notification_is_neither_listed_nor_pushed(
    app, notify_profile, agent, agent_client, run_tasks, services
):
    notify_profile(agent)

    with open_transaction(app):
        corrections.withdraw_notifications(CONTENT.path)
    run_tasks()

    assert (get_unread_count(agent_client), services.push_gateway.pushes) == (0, [])


def test_unavailable_gateway_is_called_once_for_many_distinct_pushes(
    notify_profile, agent, run_tasks, services, monkeypatch
):
    send = Mock(side_effect=PushGatewayUnavailableError("relay timed out", [agent.id]))
    monkeypatch.setattr(services.push_gateway, "send", send)
    for index in range(5):
        notify_profile(agent, replace(CONTENT, title=f"Room {index}"))
    services.task_queue.task_names.queue.clear()

    run_tasks(sending.DELIVER_PUSHES_TASK)

    assert (send.call_count, len(list_records(PendingPush))) == (1, 5)


def test_crash_during_delivery_keeps_only_unsent_pushes(
    notify_profile, agent, run_tasks, services, monkeypatch
):
    monkeypatch.setattr(services.push_gateway, "send", Mock(side_effect=[None, MemoryError]))
    for title in ("Sent", "Unsent"):
        notify_profile(agent, replace(CONTENT, title=title))

    with pytest.raises(MemoryError):
        run_tasks()

    assert [push.title for push in list_records(PendingPush)] == ["Unsent"]
