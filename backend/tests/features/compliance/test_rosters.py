from uuid import uuid4

import pytest

from keyhall.core.clock import get_current_time
from tests.features.accounts.factories import create_office, create_profile, create_team
from tests.features.compliance.exports import read_csv
from tests.features.confirmations.factories import (
    confirm_reading,
    create_must_read_article,
    publish_must_read,
)
from tests.features.licenses.factories import create_insurance, create_license
from tests.support.database import assert_max_queries


@pytest.fixture
def post_id(staff_client, agent_client, other_agent):
    """Avery Agent has confirmed it, and Olive Other has not."""
    post_id = publish_must_read(staff_client)
    confirm_reading(agent_client, post_id)
    return post_id


@pytest.fixture
def holders(clock, office, staff):
    verification = {"verified_at": get_current_time(), "verifier_id": staff.id}
    for name, day_count in [("Expired", -1), ("Expiring", 90), ("Valid", 91)]:
        holder = create_profile(name=name, office_id=office.id)
        create_license(holder, day_count, **verification)
        create_license(holder, kind="insurance", state=None, **verification)
    create_license(create_profile(name="Uninsured"))
    create_insurance(create_profile(name="Deactivated", active=False), -1)


def list_names(client, path, **query):
    return [item["profile"]["name"] for item in client.get(path, query_string=query).json["items"]]


@pytest.mark.parametrize(
    "route",
    [
        "GET /must-reads",
        "GET /must-reads/{id}",
        "GET /must-reads/{id}/readers",
        "GET /must-reads/{id}/export",
        "POST /must-reads/{id}/reminders",
        "GET /license-roster",
        "GET /license-roster/counts",
        "GET /license-roster/export",
    ],
)
def test_agent_cannot_use_rosters(agent_client, route):
    method, path = route.format(id=uuid4()).split()

    assert agent_client.open(path, method=method).status_code == 403


def test_outstanding_omits_requester_and_deactivated(staff_client, post_id):
    create_profile(active=False)

    assert list_names(staff_client, f"/must-reads/{post_id}/readers") == ["Olive Other"]


def test_confirmed_readers_are_listed(staff_client, post_id):
    path = f"/must-reads/{post_id}/readers"

    assert list_names(staff_client, path, isConfirmed=True) == ["Avery Agent"]


def test_outstanding_filters_by_office_and_team(staff_client, post_id):
    office, team = create_office(), create_team()
    create_profile(name="Both", office_id=office.id, team_id=team.id)
    create_profile(office_id=office.id)
    create_profile(team_id=team.id)

    path = f"/must-reads/{post_id}/readers"

    assert list_names(staff_client, path, officeId=office.id, teamId=team.id) == ["Both"]


def test_list_and_report_agree_on_counts(staff_client, post_id):
    [summary] = staff_client.get("/must-reads").json["items"]
    report = staff_client.get(f"/must-reads/{post_id}").json

    assert (summary["confirmedCount"], summary["readerCount"]) == (1, 2)
    assert (report["confirmedCount"], report["readerCount"]) == (1, 2)


def test_draft_article_is_hidden_from_staff(staff_client, admin_client):
    article_id = create_must_read_article(admin_client, published=False)

    assert staff_client.get("/must-reads").json["items"] == []
    assert staff_client.get(f"/must-reads/{article_id}").status_code == 404


def test_unpublished_title_is_hidden_from_staff(staff_client, admin_client):
    article_id = create_must_read_article(admin_client)

    admin_client.patch(f"/articles/{article_id}", json={"published": False, "title": "Draft"})

    assert staff_client.get(f"/must-reads/{article_id}").json["title"] == "Fair housing"


def test_outstanding_readers_are_reminded_once_a_day(clock, staff_client, post_id):
    responses = [staff_client.post(f"/must-reads/{post_id}/reminders", json={}) for _ in range(2)]

    assert [response.json["readerCount"] for response in responses] == [1, 0]


def test_reader_export_lists_both_statuses(staff_client, post_id):
    rows = read_csv(staff_client, f"/must-reads/{post_id}/export")

    assert [(row["Name"], row["Status"], row["Revision"]) for row in rows] == [
        ("Avery Agent", "Confirmed", "1"),
        ("Olive Other", "Outstanding", ""),
    ]


@pytest.mark.parametrize(
    ("problem", "name"),
    [
        ("expired", "Expired"),
        ("expiring", "Expiring"),
        ("missing", "Uninsured"),
        ("unverified", "Uninsured"),
    ],
)
def test_license_roster_filters_by_problem(staff_client, holders, problem, name):
    assert list_names(staff_client, "/license-roster", problem=problem) == [name]


def test_license_roster_counts_people(staff_client, holders):
    counts = staff_client.get("/license-roster/counts").json

    assert counts == {"expired": 1, "expiring": 1, "missing": 1, "unverified": 1}


def test_license_export_keeps_number_as_text(staff_client, holders):
    rows = read_csv(staff_client, "/license-roster/export", problem="missing")

    assert [(row["Status"], row["Number"]) for row in rows] == [
        ("Valid", "No. 0012345"),
        ("Missing", ""),
    ]


@pytest.mark.parametrize("path", ["/must-reads", "/must-reads/{id}/readers", "/license-roster"])
def test_roster_query_count(staff_client, post_id, holders, path):
    with assert_max_queries(3):
        assert staff_client.get(path.format(id=post_id)).json["items"]
