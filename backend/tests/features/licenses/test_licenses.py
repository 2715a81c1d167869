from functools import partial
from uuid import uuid4

import pytest

from tests.features.licenses.factories import (
    create_insurance,
    create_license,
    post_license,
    verify_license,
)
from tests.features.media.factories import upload_file, upload_image
from tests.support.concurrency import run_concurrently
from tests.support.database import assert_max_queries
from tests.support.paging import list_all_items


@pytest.fixture
def entry(agent):
    return create_license(agent)


def test_number_keeps_leading_zeros(agent_client):
    assert post_license(agent_client, number="000123").json["number"] == "000123"


@pytest.mark.parametrize(
    "fields",
    [
        {"state": None},
        {"state": "ZZ"},
        {"kind": "insurance"},
        {"insurer": "Harbor Mutual"},
        {"number": 123},
        {"number": " "},
        {"expiresOn": "9999-01-01"},
    ],
)
def test_invalid_entry_is_rejected(agent_client, fields):
    assert post_license(agent_client, **fields).status_code == 422


def test_repeated_create_returns_first_entry(agent_client):
    license_id = str(uuid4())
    post_license(agent_client, id=license_id)

    assert post_license(agent_client, id=license_id).json["id"] == license_id


def test_create_query_count(agent_client):
    with assert_max_queries(6):
        assert post_license(agent_client).status_code == 201


def test_second_insurance_conflicts(agent_client, agent):
    create_insurance(agent)

    response = post_license(agent_client, kind="insurance", state=None)

    assert response.json["code"] == "duplicate_license"


def test_concurrent_entries_for_one_state_conflict(create_client, agent):
    requests = [partial(post_license, create_client(agent)) for _ in range(3)]

    responses = run_concurrently(requests)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_edit_to_held_state_conflicts(agent_client, agent, entry):
    create_license(agent, state="CO")

    assert agent_client.patch(f"/licenses/{entry.id}", json={"state": "CO"}).status_code == 409


def test_removed_entry_frees_its_state(agent_client, entry):
    agent_client.delete(f"/licenses/{entry.id}")

    assert post_license(agent_client).status_code == 201


@pytest.mark.parametrize(
    ("day_count", "status"), [(-1, "expired"), (0, "expiring"), (90, "expiring"), (91, "valid")]
)
def test_status_follows_office_date(clock, agent_client, agent, day_count, status):
    entry = create_license(agent, day_count)

    assert agent_client.get(f"/licenses/{entry.id}").json["status"] == status


def test_list_pages_own_entries_by_state(agent_client, agent, other_agent, entry):
    create_insurance(agent)
    create_license(agent, state="CO")
    create_license(other_agent, state="AZ")

    items = list_all_items(agent_client, "/licenses", limit=1)

    assert [item["title"][:3] for item in items] == ["CO ", "TX ", "E&O"]


def test_list_query_count(agent_client, agent, entry):
    create_insurance(agent)

    with assert_max_queries(3):
        agent_client.get("/licenses")


def test_other_agent_cannot_read_entry(other_agent_client, entry):
    assert other_agent_client.get(f"/licenses/{entry.id}").status_code == 404


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_staff_cannot_change_entry_of_agent(staff_client, entry, method):
    response = staff_client.open(f"/licenses/{entry.id}", method=method, json={"number": "1"})

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("client_name", "status_code"),
    [("agent", 200), ("staff", 200), ("admin", 200), ("other_agent", 404)],
)
def test_proof_is_visible_to_owner_and_staff(request, agent_client, client_name, status_code):
    proof_url = upload_image(agent_client)
    post_license(agent_client, proofUrl=proof_url)

    with request.getfixturevalue(f"{client_name}_client").get(proof_url) as response:
        assert response.status_code == status_code


def test_proof_must_be_image_or_pdf(agent_client):
    response = post_license(agent_client, proofUrl=upload_file(agent_client, b"text", "a.txt"))

    assert response.json["fields"] == {"proofUrl": "Choose a photo or a PDF."}


def test_staff_verifies_entry(staff_client, entry):
    assert verify_license(staff_client, entry).json["verifier"]["name"] == "Sam Staff"


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_agent_cannot_change_verification(agent_client, entry, method):
    path = f"/licenses/{entry.id}/verification"

    assert agent_client.open(path, method=method, json={"revision": 1}).status_code == 403


def test_staff_cannot_verify_own_entry(staff_client, staff):
    assert verify_license(staff_client, create_license(staff)).status_code == 403


def test_edit_clears_verification(agent_client, staff_client, entry):
    verify_license(staff_client, entry)

    response = agent_client.patch(f"/licenses/{entry.id}", json={"number": "0099999"})

    assert response.json["verifiedAt"] is None


def test_unchanged_save_keeps_verification(agent_client, staff_client, entry):
    verify_license(staff_client, entry)

    response = agent_client.patch(f"/licenses/{entry.id}", json={"number": entry.number})

    assert response.json["verifiedAt"] is not None


def test_verification_of_earlier_revision_is_rejected(agent_client, staff_client, entry):
    agent_client.patch(f"/licenses/{entry.id}", json={"number": "0099999"})

    assert verify_license(staff_client, entry, revision=1).json["code"] == "license_changed"
