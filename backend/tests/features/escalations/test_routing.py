from uuid import uuid4

import pytest

from keyhall.core.audit import AuditEvent
from tests.features.escalations.factories import create_route
from tests.support.database import list_records, reload


@pytest.fixture
def routes(staff, admin):
    create_route([staff], keywords=["subpoena", "fair housing", "E&O"])
    create_route([staff], topic="commissions", team_name="Accounting", keywords=["fee", "housing"])


@pytest.fixture
def route_body(staff):
    return {"topic": "legal", "teamName": "Legal", "assigneeIds": [str(staff.id)]}


@pytest.mark.usefixtures("routes")
@pytest.mark.parametrize(
    ("question", "topic_hint", "expected_team"),
    [
        ("We got two SUBPOENAS!", None, "Compliance"),
        ("Does e&o cover this?", None, "Compliance"),
        ("When is my commission due?", None, "Accounting"),
        ("Is this a fair housing issue?", None, "Compliance"),
        ("Is coffee free?", None, "Admin"),
        ("Is coffee free?", "Commissions", "Accounting"),
        ("Is coffee free?", "office", "Admin"),
        ("Who gets a subpoena?", "commissions", "Compliance"),
        ("Is there a fee for a subpoena?", "compliance", "Compliance"),
        ("'; & | ! (", None, "Admin"),
    ],
)
def test_question_reaches_team(escalate, question, topic_hint, expected_team):
    assert escalate(question, topic_hint=topic_hint).team_name == expected_team


@pytest.mark.usefixtures("routes")
def test_cited_topic_outranks_keywords(escalate):
    escalation = escalate("Is a gift a fee?", topic_hint="compliance", is_automatic=False)

    assert escalation.team_name == "Compliance"


def test_new_route_receives_questions(admin_client, escalate, route_body, staff):
    admin_client.post("/escalation-routes", json=route_body | {"keywords": ["lawsuit"]})

    assert escalate("A client threatens a lawsuit").assignee_id == staff.id


def test_team_name_loses_team_suffix(admin_client, route_body):
    response = admin_client.post("/escalation-routes", json=route_body | {"teamName": "Legal Team"})

    assert response.json["teamName"] == "Legal"


def test_repeated_create_returns_first_route(admin_client, route_body):
    body = route_body | {"id": str(uuid4())}
    admin_client.post("/escalation-routes", json=body)

    assert admin_client.post("/escalation-routes", json=body).status_code == 201


@pytest.mark.usefixtures("route")
def test_topic_has_one_route(admin_client, route_body):
    response = admin_client.post("/escalation-routes", json=route_body | {"topic": "COMPLIANCE"})

    assert response.json["code"] == "topic_in_use"


def test_agent_cannot_be_route_assignee(admin_client, route_body, agent):
    body = route_body | {"assigneeIds": [str(agent.id)]}

    assert "assigneeIds" in admin_client.post("/escalation-routes", json=body).json["fields"]


def test_route_edit_is_audited_with_names(admin_client, route, route_body):
    admin_client.put(f"/escalation-routes/{route.id}", json=route_body)

    [event] = list_records(AuditEvent)
    assert event.changes["assignees"] == {
        "before": ["Sam Staff", "Tia Teammate"],
        "after": ["Sam Staff"],
    }


def test_deleting_route_keeps_its_escalations_assigned(admin_client, route, escalation, staff):
    admin_client.delete(f"/escalation-routes/{route.id}")

    assert (reload(escalation).route_id, reload(escalation).assignee_id) == (None, staff.id)
