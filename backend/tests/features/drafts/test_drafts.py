from uuid import uuid4

import pytest

from tests.support.database import assert_max_queries


def post_draft(client, **values):
    return client.post("/drafts", json={"kind": "listing", "text": "A bright condo."} | values)


def list_texts(client):
    return [draft["text"] for draft in client.get("/drafts").json["items"]]


def test_list_puts_the_latest_edit_first(agent_client):
    first = post_draft(agent_client, text="First").json
    post_draft(agent_client, text="Second")
    agent_client.patch(f"/drafts/{first['id']}", json={"text": "Edited"})

    with assert_max_queries(2):
        assert list_texts(agent_client) == ["Edited", "Second"]


def test_repeated_create_saves_once(agent_client):
    draft_id = str(uuid4())

    post_draft(agent_client, id=draft_id)
    post_draft(agent_client, id=draft_id)

    assert len(list_texts(agent_client)) == 1


def test_edit_is_checked_for_wording(agent_client):
    draft = post_draft(agent_client).json

    edited = agent_client.patch(f"/drafts/{draft['id']}", json={"text": "No children."}).json

    assert (draft["flagCount"], edited["flagCount"]) == (0, 1)


def test_delete_removes_the_draft(agent_client):
    agent_client.delete(f"/drafts/{post_draft(agent_client).json['id']}")

    assert list_texts(agent_client) == []


def test_draft_is_private_even_from_admins(agent_client, admin_client):
    path = f"/drafts/{post_draft(agent_client).json['id']}"

    responses = [
        admin_client.get(path),
        admin_client.patch(path, json={"text": "Mine"}),
        admin_client.delete(path),
    ]

    assert {response.status_code for response in responses} == {404}
    assert list_texts(admin_client) == []


@pytest.mark.parametrize("values", [{"text": " "}, {"text": "x" * 5001}, {"kind": "flyer"}])
def test_invalid_draft_is_refused(agent_client, values):
    assert post_draft(agent_client, **values).status_code == 422


def test_wording_check_gives_a_reason_and_an_alternative(agent_client):
    [flag] = agent_client.post("/wording-checks", json={"text": "No children."}).json["flags"]

    assert "familial status" in flag["reason"]
    assert "bedrooms" in flag["alternative"]
