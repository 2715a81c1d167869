from uuid import uuid4

from keyhall.core.audit import AuditEvent
from tests.features.accounts.factories import create_team
from tests.support.concurrency import run_concurrently
from tests.support.database import list_records


def test_created_office_is_listed_for_agents(admin_client, agent_client):
    admin_client.post("/offices", json={"name": "Aspen", "timeZone": "America/Denver"})

    first_office = agent_client.get("/offices").json["items"][0]

    assert (first_office["name"], first_office["timeZone"]) == ("Aspen", "America/Denver")


def test_unknown_time_zone_is_refused(admin_client):
    response = admin_client.post("/offices", json={"name": "Aspen", "timeZone": "Mountain"})

    assert list(response.json["fields"]) == ["timeZone"]


def test_time_zones_are_listed(admin_client):
    assert "America/Phoenix" in admin_client.get("/time-zones").json["names"]


def test_repeated_create_returns_first_team(admin_client):
    body = {"id": str(uuid4()), "name": "Luxury"}

    responses = [admin_client.post("/teams", json=body).json for _ in range(2)]

    assert responses == [body, body]


def test_concurrent_creates_of_one_name_make_one_team(create_client, admin):
    first, second = create_client(admin), create_client(admin)

    responses = run_concurrently(
        [
            lambda: first.post("/teams", json={"name": "Luxury"}),
            lambda: second.post("/teams", json={"name": "LUXURY"}),
        ]
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_rename_to_existing_name_is_refused(admin_client):
    create_team(name="Luxury")

    response = admin_client.patch(f"/teams/{create_team().id}", json={"name": "luxury"})

    assert response.json["code"] == "name_in_use"


def test_rename_is_audited(admin_client, office):
    admin_client.patch(f"/offices/{office.id}", json={"name": "Uptown"})

    [event] = list_records(AuditEvent)
    assert event.changes == {"name": {"before": "Downtown", "after": "Uptown"}}


def test_empty_team_is_deleted(admin_client):
    admin_client.delete(f"/teams/{create_team().id}")

    assert admin_client.get("/teams").json["items"] == []


def test_office_with_members_is_kept(admin_client, office):
    assert admin_client.delete(f"/offices/{office.id}").json["code"] == "group_in_use"


def test_time_zone_that_postgresql_reads_as_fixed_offset_is_refused(admin_client):
    response = admin_client.post("/offices", json={"name": "Paris", "timeZone": "CET"})

    assert response.status_code == 422
