import pytest

from keyhall.core.access import Role
from tests.features.accounts.factories import create_office, create_profile, create_team
from tests.support.database import assert_max_queries
from tests.support.paging import list_all_items


def list_names(client, **query):
    return [profile["name"] for profile in list_all_items(client, "/profiles", **query)]


@pytest.fixture
def marian(app):
    return create_profile(
        name="Marián Kováč",
        title="Listing Specialist",
        email="mk@brokerage.example",
        office_id=create_office(name="Cañon City").id,
        team_id=create_team(name="Luxury").id,
    )


@pytest.mark.parametrize(
    "query",
    [
        "Marian",
        "KOVÁČ",
        "kovac mar",
        "KÓ",
        "listing",
        "luxury",
        "canon",
        "marian luxury",
        "MK@broker",
    ],
)
def test_search_ignores_case_and_accents_in_every_field(agent_client, marian, query):
    assert list_names(agent_client, query=query) == ["Marián Kováč"]


@pytest.mark.parametrize("query", ["marian downtown", "%", "_", "\\", "'; --", "%@"])
def test_search_needs_every_word_as_literal_text(agent_client, marian, query):
    assert list_names(agent_client, query=query) == []


def test_pages_are_in_name_order_without_case_or_accents(agent_client):
    for name in ["Zoe Young", "Élodie Marchand", "de la Cruz", "Evan Stone"]:
        create_profile(name=name)

    assert list_names(agent_client, limit=2) == [
        "Avery Agent",
        "de la Cruz",
        "Élodie Marchand",
        "Evan Stone",
        "Zoe Young",
    ]


def test_office_filter(agent_client, marian):
    assert list_names(agent_client, officeId=marian.office_id) == [marian.name]


def test_team_filter(agent_client, marian):
    assert list_names(agent_client, teamId=marian.team_id) == [marian.name]


def test_role_filter(agent_client, staff, admin):
    assert list_names(agent_client, role=Role.STAFF.value) == [staff.name]


def test_staff_filter_includes_admins(agent_client, staff, admin):
    assert list_names(agent_client, staffOnly="true") == [admin.name, staff.name]


def test_deactivated_profile_is_not_listed(agent_client, agent):
    create_profile(active=False)

    assert list_names(agent_client) == [agent.name]


def test_staff_list_deactivated_profiles(staff_client):
    create_profile(name="Former Agent", active=False)

    assert list_names(staff_client, active="false") == ["Former Agent"]


def test_agent_cannot_list_deactivated_profiles(agent_client):
    assert agent_client.get("/profiles?active=false").status_code == 403


def test_list_item_equals_detail(agent_client, marian):
    item = agent_client.get("/profiles?query=marian").json["items"][0]

    assert item == agent_client.get(f"/profiles/{marian.id}").json


@pytest.mark.parametrize("path", ["/profiles?query=a", "/offices", "/teams"])
def test_list_query_count(agent_client, marian, path):
    with assert_max_queries(3):
        assert agent_client.get(path).json["items"]
