from uuid import uuid4

import pytest

from keyhall.features.feed.models import Post
from keyhall.features.notifications.models import Notification
from tests.features.accounts.factories import create_profile
from tests.features.feed.factories import format_future_time, list_notification_bodies
from tests.features.media.factories import upload_image
from tests.support.concurrency import run_concurrently
from tests.support.database import list_records

UPDATE = {"type": "update", "body": "Signs are in."}
ANNOUNCEMENT = {"type": "announcement", "body": "New forms."}
EVENT = {
    "type": "event",
    "body": "Sales meeting",
    "eventStart": format_future_time(days=2),
    "eventEnd": format_future_time(days=3),
    "location": "Boardroom",
}
POLL = {
    "type": "poll",
    "body": "Which day?",
    "pollOptions": ["Monday", "Friday"],
    "pollClosesAt": format_future_time(days=2),
}


@pytest.mark.parametrize("body", [UPDATE, ANNOUNCEMENT, EVENT, POLL], ids=lambda body: body["type"])
def test_published_post_appears_in_feed(staff_client, agent_client, body):
    response = staff_client.post("/posts", json=body)

    assert response.status_code == 201
    assert agent_client.get("/posts").json["items"] == [response.json]


def test_poll_options_keep_their_order(staff_client):
    labels = list("FEDCBA")

    response = staff_client.post("/posts", json=POLL | {"pollOptions": labels})

    options = response.json["pollOptions"]
    assert [(option["position"], option["label"]) for option in options] == list(enumerate(labels))


def test_body_of_maximum_length_is_accepted(staff_client):
    assert staff_client.post("/posts", json=UPDATE | {"body": "é" * 5000}).status_code == 201


@pytest.mark.parametrize(
    ("body", "field", "value"),
    [
        (UPDATE, "body", " \n"),
        (UPDATE, "body", "x" * 5001),
        (UPDATE, "imageUrl", "https://images.example/a.jpg"),
        (UPDATE, "location", "Boardroom"),
        (EVENT, "pollOptions", ["Yes", "No"]),
        (EVENT, "eventStart", None),
        (EVENT, "location", None),
        (EVENT, "eventEnd", EVENT["eventStart"]),
        (EVENT | {"eventStart": "2020-01-01T10:00Z"}, "eventEnd", "2020-01-01T11:00Z"),
        (POLL, "pollOptions", None),
        (POLL, "pollOptions", ["Yes"]),
        (POLL, "pollOptions", list("ABCDEFG")),
        (POLL, "pollOptions", ["Yes", " yes "]),
        (POLL, "pollClosesAt", None),
        (POLL, "pollClosesAt", "2020-01-01T10:00Z"),
    ],
    ids=range(15),
)
def test_invalid_field_is_named(staff_client, body, field, value):
    response = staff_client.post("/posts", json=body | {field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


@pytest.mark.parametrize("text", ["a\x00b", "\ud800"], ids=["nul", "surrogate"])
def test_unstorable_text_is_rejected(staff_client, text):
    response = staff_client.post("/posts", json=POLL | {"pollOptions": ["Yes", text]})

    assert response.status_code == 422


def test_agent_cannot_publish(agent_client):
    assert agent_client.post("/posts", json=UPDATE).status_code == 403


def test_staff_cannot_publish_pinned_post(staff_client):
    response = staff_client.post("/posts", json=UPDATE | {"pinned": True})

    assert response.status_code == 403
    assert list_records(Post) == []


def test_admin_publishes_pinned_post(admin_client):
    assert admin_client.post("/posts", json=UPDATE | {"pinned": True}).json["pinned"] is True


def test_concurrent_retries_create_one_post(staff_client):
    body = UPDATE | {"id": str(uuid4())}

    responses = run_concurrently([lambda: staff_client.post("/posts", json=body)] * 5)

    assert [response.status_code for response in responses] == [201] * 5
    assert len(list_records(Post)) == 1


def test_image_becomes_readable_by_everyone(staff_client, agent_client):
    image_url = upload_image(staff_client)

    staff_client.post("/posts", json=UPDATE | {"imageUrl": image_url})

    assert agent_client.get(f"{image_url}/thumbnail").status_code == 200


def test_image_of_another_user_is_rejected(staff_client, agent_client):
    response = staff_client.post("/posts", json=UPDATE | {"imageUrl": upload_image(agent_client)})

    assert response.json["code"] == "invalid_media"


def test_announcement_pushes_to_other_active_users(staff_client, agent, admin, services, run_tasks):
    create_profile(active=False)

    staff_client.post("/posts", json=ANNOUNCEMENT)
    run_tasks()

    [push] = services.push_gateway.pushes
    assert set(push.user_ids) == {agent.id, admin.id}


def test_announcement_request_writes_no_row_per_user(staff_client, agent):
    staff_client.post("/posts", json=ANNOUNCEMENT)

    assert list_records(Notification) == []


def test_update_sends_no_push(staff_client, agent, services, run_tasks):
    staff_client.post("/posts", json=UPDATE)
    run_tasks()

    assert services.push_gateway.pushes == []


def test_edited_announcement_replaces_notification_text(staff_client, agent_client, run_tasks):
    post = staff_client.post("/posts", json={"type": "announcement", "body": "Code 4471"}).json
    run_tasks()

    staff_client.patch(f"/posts/{post['id']}", json={"body": "Ask for the code"})

    assert list_notification_bodies(agent_client) == ["Ask for the code"]


def test_announcement_edited_before_delivery_has_new_text(staff_client, agent_client, run_tasks):
    post = staff_client.post("/posts", json={"type": "announcement", "body": "Code 4471"}).json

    staff_client.patch(f"/posts/{post['id']}", json={"body": "Ask for the code"})
    run_tasks()

    assert list_notification_bodies(agent_client) == ["Ask for the code"]
