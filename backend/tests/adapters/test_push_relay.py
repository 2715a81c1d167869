import pytest

from keyhall.adapters import push_relay
from keyhall.core.database import open_transaction
from keyhall.core.interfaces.push import PushDeliveryError
from keyhall.features.notifications.service.devices import list_devices

IOS_TOKEN = "0123456789" + "a" * 44 + "9876543210"
MASKED_IOS_TOKEN = "*" * 10 + "a" * 44 + "*" * 10
ANDROID_TOKEN = "instance:APA91b" + "b" * 100


@pytest.fixture
def send_push(app, httpserver, agent, create_client):
    for platform, token in {"ios": IOS_TOKEN, "android": ANDROID_TOKEN}.items():
        create_client(agent).put("/me/push-token", json={"token": token, "platform": platform})
    gateway = push_relay.RelayPushGateway(httpserver.url_for("/"), "com.example.keyhall")

    def send_with_reply(logs=(), status=200):
        httpserver.expect_request("/api/push").respond_with_json({"logs": list(logs)}, status)
        with open_transaction(app):
            gateway.send([agent.id], "Title", "Body", {"path": "/bookings"})
        return [request.json["notifications"] for request, _ in httpserver.log]

    return send_with_reply


def test_tokens_are_grouped_by_platform(send_push):
    [notifications] = send_push()

    assert [
        (entry["platform"], entry["tokens"], entry.get("topic")) for entry in notifications
    ] == [
        (1, [IOS_TOKEN], "com.example.keyhall"),
        (2, [ANDROID_TOKEN], None),
    ]


def test_ios_data_is_an_object_under_body(send_push):
    [[ios_notification, _]] = send_push()

    assert ios_notification["data"] == {"body": {"path": "/bookings"}}


def test_android_data_holds_only_strings_and_names_the_channel(send_push):
    [[_, android_notification]] = send_push()

    assert android_notification["data"] == {"body": '{"path": "/bookings"}', "channelId": "default"}


def test_tokens_are_sent_in_batches(send_push, monkeypatch):
    monkeypatch.setattr(push_relay, "BATCH_SIZE", 1)

    assert len(send_push()) == 2


@pytest.mark.parametrize("reported_token", [IOS_TOKEN, MASKED_IOS_TOKEN])
def test_invalid_token_is_deleted(app, agent, send_push, reported_token):
    send_push([{"token": reported_token, "error": "BadDeviceToken"}])

    with open_transaction(app):
        assert [device.token for device in list_devices([agent.id])] == [ANDROID_TOKEN]


@pytest.mark.parametrize(
    "reply", [{"status": 500}, {"logs": [{"token": IOS_TOKEN, "error": "ServiceUnavailable"}]}]
)
def test_temporary_failure_names_users_to_retry(agent, send_push, reply):
    with pytest.raises(PushDeliveryError) as raised:
        send_push(**reply)

    assert set(raised.value.user_ids) == {agent.id}
