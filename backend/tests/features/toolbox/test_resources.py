from uuid import uuid4

import pytest

from keyhall.core.audit import AuditEvent
from keyhall.features.toolbox.models import Resource
from tests.features.media.factories import upload_file
from tests.features.toolbox.factories import create_resource
from tests.support.database import assert_max_queries, list_records
from tests.support.paging import list_all_items

LINK_BODY = {"category": "Forms", "kind": "link", "title": "Portal", "url": "https://example.com/"}


def post_file_resource(client, kind="file"):
    body = LINK_BODY | {"kind": kind, "url": upload_file(client, b"a,b", "net-sheet.csv")}
    return client.post("/resources", json=body)


def test_list_is_ordered_by_category_and_title(agent_client):
    for category, title in [("Marketing", "Logo"), ("Forms", "Offer"), ("Forms", "addendum")]:
        create_resource(category=category, title=title)

    items = list_all_items(agent_client, "/resources", limit=1)

    assert [item["title"] for item in items] == ["addendum", "Offer", "Logo"]


def test_list_loads_files_in_one_query(admin_client):
    for _ in range(3):
        post_file_resource(admin_client)

    with assert_max_queries(2):
        items = admin_client.get("/resources").json["items"]

    assert [item["file"]["fileName"] for item in items] == ["net-sheet.csv"] * 3


@pytest.mark.parametrize("kind", ["file", "template"])
def test_agent_downloads_resource_file(admin_client, agent_client, kind):
    resource = post_file_resource(admin_client, kind).json

    assert agent_client.get(resource["url"]).data == b"a,b"


@pytest.mark.parametrize("url", ["javascript:void(0)", "ftp://example.com", "mailto:a@b.c", "/me"])
def test_link_must_be_http(admin_client, url):
    response = admin_client.post("/resources", json=LINK_BODY | {"url": url})

    assert response.json["fields"] == {"url": "Enter a link that starts with http:// or https://."}


def test_link_rejects_upload(admin_client):
    assert post_file_resource(admin_client, "link").status_code == 422


def test_link_cannot_become_file_without_upload(admin_client):
    response = admin_client.patch(f"/resources/{create_resource().id}", json={"kind": "file"})

    assert response.json["fields"] == {"url": "Choose a file."}


def test_file_can_become_link(admin_client):
    resource = post_file_resource(admin_client).json

    response = admin_client.patch(f"/resources/{resource['id']}", json=LINK_BODY)

    assert (response.json["kind"], response.json["file"]) == ("link", None)


def test_repeated_create_adds_one_resource(admin_client):
    body = LINK_BODY | {
        "id": str(uuid4()),
        "kind": "file",
        "url": upload_file(admin_client, b"a,b", "a"),
    }

    status_codes = [admin_client.post("/resources", json=body).status_code for _ in range(2)]

    assert status_codes == [201, 201]
    assert len(list_records(Resource)) == 1


def test_category_takes_existing_spelling(admin_client):
    create_resource(category="Forms")

    response = admin_client.post("/resources", json=LINK_BODY | {"category": "FORMS"})

    assert response.json["category"] == "Forms"


def test_replaced_file_is_withdrawn(admin_client, agent_client):
    resource = post_file_resource(admin_client).json
    new_url = upload_file(admin_client, b"a,b", "net-sheet-2.csv")

    admin_client.patch(f"/resources/{resource['id']}", json={"url": new_url})

    assert agent_client.get(resource["url"]).status_code == 404
    assert agent_client.get(new_url).status_code == 200


def test_replacement_is_audited_by_file_name(admin_client):
    resource = post_file_resource(admin_client).json

    url = upload_file(admin_client, b"a,b", "net-sheet-2.csv")
    admin_client.patch(f"/resources/{resource['id']}", json={"url": url})

    [event] = list_records(AuditEvent, AuditEvent.action == "updated")
    assert event.changes == {"source": {"before": "net-sheet.csv", "after": "net-sheet-2.csv"}}


def test_unchanged_save_keeps_update_time(admin_client):
    resource = post_file_resource(admin_client).json

    response = admin_client.patch(f"/resources/{resource['id']}", json=resource)

    assert response.json == resource


def test_delete_removes_resource_and_its_file(admin_client, agent_client):
    resource = post_file_resource(admin_client).json

    admin_client.delete(f"/resources/{resource['id']}")

    assert agent_client.get(f"/resources/{resource['id']}").status_code == 404
    assert agent_client.get(resource["url"]).status_code == 404
