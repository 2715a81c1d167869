from functools import partial

import pytest
from sqlalchemy import delete
from sqlalchemy.exc import DBAPIError

from keyhall.core.access import Role
from keyhall.features.confirmations.models import Confirmation
from tests.features.accounts.factories import create_profile
from tests.features.confirmations.factories import (
    confirm_reading,
    create_must_read_article,
    publish_must_read,
)
from tests.features.feed.factories import list_notification_bodies, list_notification_titles
from tests.support.concurrency import run_concurrently
from tests.support.database import list_records, open_session


@pytest.fixture
def post_id(staff_client):
    return publish_must_read(staff_client)


def edit_post(client, post_id):
    client.patch(f"/posts/{post_id}", json={"body": "Corrected agreement"})


def get_confirmation_time(client, post_id):
    return client.get(f"/posts/{post_id}").json["mustRead"]["confirmedAt"]


def test_confirmation_records_revision_and_title(agent_client, staff_client, post_id):
    edit_post(staff_client, post_id)

    confirm_reading(agent_client, post_id, revision=2)

    [confirmation] = list_records(Confirmation)
    assert (confirmation.revision, confirmation.title) == (2, "Corrected agreement")


def test_feed_shows_each_reader_own_state(agent_client, other_agent_client, post_id):
    confirm_reading(agent_client, post_id)

    [post] = other_agent_client.get("/posts").json["items"]

    assert post["mustRead"] == {"requiredRevision": 1, "isRequester": False, "confirmedAt": None}


def test_concurrent_confirmations_record_one(create_client, agent, post_id):
    requests = [partial(confirm_reading, create_client(agent), post_id) for _ in range(3)]

    responses = run_concurrently(requests)

    assert [response.status_code for response in responses] == [200] * 3
    assert len(list_records(Confirmation)) == 1


def test_confirming_outdated_revision_is_rejected(agent_client, staff_client, post_id):
    edit_post(staff_client, post_id)

    assert confirm_reading(agent_client, post_id).json["code"] == "revision_outdated"


def test_edit_alone_keeps_confirmation(agent_client, staff_client, post_id):
    confirm_reading(agent_client, post_id)

    edit_post(staff_client, post_id)

    assert get_confirmation_time(agent_client, post_id) is not None


@pytest.mark.parametrize("client_name", ["staff_client", "admin_client"])
def test_renewal_after_edit_asks_again(request, agent_client, staff_client, post_id, client_name):
    confirm_reading(agent_client, post_id)
    edit_post(staff_client, post_id)

    request.getfixturevalue(client_name).post(f"/must-reads/{post_id}/renewal")

    assert get_confirmation_time(agent_client, post_id) is None


def test_renewal_without_edit_keeps_confirmation(agent_client, staff_client, post_id):
    confirm_reading(agent_client, post_id)

    staff_client.post(f"/must-reads/{post_id}/renewal")

    assert get_confirmation_time(agent_client, post_id) is not None


@pytest.mark.parametrize("role", [Role.AGENT, Role.STAFF])
def test_only_author_or_admin_renews(create_client, post_id, role):
    client = create_client(create_profile(role=role))

    assert client.post(f"/must-reads/{post_id}/renewal").status_code == 403


def test_must_read_announcement_notifies_once(agent_client, run_tasks, post_id):
    run_tasks()

    assert list_notification_titles(agent_client) == ["Please read and confirm"]


def test_update_cannot_require_confirmation(staff_client):
    body = {"type": "update", "body": "Hello", "requiresConfirmation": True}

    assert staff_client.post("/posts", json=body).status_code == 422


def test_requirement_can_be_ended(staff_client, post_id):
    response = staff_client.patch(f"/posts/{post_id}", json={"requiresConfirmation": False})

    assert response.json["mustRead"] is None


def test_deleted_post_cannot_be_confirmed(agent_client, staff_client, post_id):
    staff_client.delete(f"/posts/{post_id}")

    assert confirm_reading(agent_client, post_id).status_code == 404


def test_article_shows_confirmation(agent_client, admin_client):
    article_id = create_must_read_article(admin_client)

    state = confirm_reading(agent_client, article_id).json

    assert agent_client.get(f"/articles/{article_id}").json["mustRead"] == state


def test_draft_article_cannot_be_confirmed(agent_client, admin_client):
    article_id = create_must_read_article(admin_client, published=False)

    assert confirm_reading(agent_client, article_id).status_code == 404


def test_publishing_draft_asks_for_confirmation(agent_client, admin_client, run_tasks):
    article_id = create_must_read_article(admin_client, published=False)

    admin_client.patch(f"/articles/{article_id}", json={"published": True})
    run_tasks()

    assert list_notification_titles(agent_client) == ["Please read and confirm"]


def test_post_cannot_take_over_must_read_of_article(staff_client, admin_client):
    article_id = create_must_read_article(admin_client)

    body = {"id": article_id, "type": "announcement", "body": "Hi", "requiresConfirmation": True}

    assert staff_client.post("/posts", json=body).json["code"] == "id_in_use"


def test_confirmations_are_append_only(agent_client, post_id):
    confirm_reading(agent_client, post_id)

    with pytest.raises(DBAPIError, match="append-only"), open_session.begin() as session:
        session.execute(delete(Confirmation))


def test_archiving_article_withdraws_its_notifications(admin_client, agent_client, run_tasks):
    article_id = create_must_read_article(admin_client)
    run_tasks()

    admin_client.patch(f"/articles/{article_id}", json={"archived": True})

    assert list_notification_titles(agent_client) == []


def test_edit_replaces_text_of_request(agent_client, staff_client, run_tasks, post_id):
    run_tasks()

    edit_post(staff_client, post_id)

    assert list_notification_bodies(agent_client) == ["Corrected agreement"]


def test_confirming_marks_request_read(agent_client, run_tasks, post_id):
    run_tasks()

    confirm_reading(agent_client, post_id)

    assert agent_client.get("/notifications/unread-count").json["count"] == 0
