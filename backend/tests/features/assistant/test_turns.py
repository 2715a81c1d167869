"""Sessions, turns and escalation, with the scripted engine."""

from uuid import uuid4

import pytest

from keyhall.core.interfaces.assistant import (
    AssistantAnswer,
    AssistantRefusalError,
    AssistantTimeoutError,
    Intent,
)
from keyhall.features.assistant.models import AssistantSession, AssistantTurn
from keyhall.features.escalations.models import Escalation
from tests.features.assistant.chat import Chat
from tests.features.assistant.scripted_engine import ScriptedAssistantEngine
from tests.features.escalations.factories import create_route
from tests.support.concurrency import run_concurrently
from tests.support.database import assert_max_queries, list_records

ARTICLE_ID = uuid4()


def create_answer(**values):
    defaults = {"text": "70/30.", "intent": Intent.POLICY, "cited_article_ids": [ARTICLE_ID]}
    return AssistantAnswer(**defaults | values)


@pytest.fixture(autouse=True)
def scripted_engine(services):
    services.assistant_engine = ScriptedAssistantEngine(
        {
            "split": create_answer(confidence=0.9, topic="commissions"),
            "threshold": create_answer(confidence=0.6),
            "unsure": create_answer(confidence=0.59),
            "uncited": create_answer(confidence=0.9, cited_article_ids=[]),
            "hello": create_answer(intent=Intent.OTHER, cited_article_ids=[]),
            "timeout": AssistantTimeoutError(),
            "refusal": AssistantRefusalError(),
        }
    )


def test_turn_has_the_documented_fields(chat):
    expected = {
        "text": "70/30.",
        "intent": "policy",
        "citedArticleIds": [str(ARTICLE_ID)],
        "confidence": 0.9,
        "escalation": None,
        "bookingProposal": None,
    }

    assert chat.ask("splits").items() >= expected.items()


@pytest.mark.parametrize(
    ("question", "is_escalated"),
    [("threshold", False), ("hello", False), ("unsure", True), ("uncited", True)],
)
def test_escalation_depends_on_confidence_and_citation(chat, admin, question, is_escalated):
    assert (chat.ask(question)["escalation"] is not None) == is_escalated


def test_automatic_escalation_names_the_routed_team(chat, staff):
    create_route([staff], keywords=["subpoena"])

    answer = chat.ask("I got a subpoena")

    assert answer["text"].endswith("Sent to the Compliance team; you'll be notified")
    assert answer["escalation"]["assigneeId"] == str(staff.id)


def test_automatic_escalation_pushes_to_the_assignee(chat, staff, services, run_tasks):
    create_route([staff], keywords=["subpoena"])

    chat.ask("I got a subpoena")
    run_tasks()

    assert [push.user_ids for push in services.push_gateway.pushes] == [[staff.id]]


def test_escalation_marks_the_session(chat, admin):
    chat.ask("unsure")

    assert [session.is_escalated for session in list_records(AssistantSession)] == [True]


@pytest.mark.parametrize("question", ["timeout", "refusal"])
def test_engine_failure_keeps_the_question_and_offers_escalation(chat, question):
    answer = chat.ask(question)

    assert answer["text"].startswith("I couldn't answer that")
    assert (answer["isFailed"], answer["escalation"]) == (True, None)
    assert chat.list_turns()[-1]["text"] == question


def test_manual_escalation_follows_the_cited_topic(chat, agent_client, staff):
    create_route([staff], topic="commissions", team_name="Accounting")
    answer = chat.ask("splits")

    response = agent_client.post(f"/assistant/turns/{answer['id']}/escalation")

    assert response.json["escalation"]["teamName"] == "Accounting"


def test_manual_escalation_query_count(chat, agent_client, admin):
    path = f"/assistant/turns/{chat.ask('splits')['id']}/escalation"

    with assert_max_queries(9):
        assert agent_client.post(path).status_code == 200


def test_transcript_ends_at_the_escalated_turn(chat, agent_client, admin):
    answer = chat.ask("splits")
    chat.ask("hello")

    agent_client.post(f"/assistant/turns/{answer['id']}/escalation")

    [escalation] = list_records(Escalation)
    transcript = agent_client.get(f"/escalations/{escalation.id}").json["transcript"]
    assert [entry["text"] for entry in transcript] == ["splits", "70/30."]


def test_concurrent_escalations_of_a_turn_create_one(chat, create_client, agent, admin):
    path = f"/assistant/turns/{chat.ask('splits')['id']}/escalation"
    clients = [create_client(agent) for _ in range(4)]

    responses = run_concurrently([lambda client=client: client.post(path) for client in clients])

    assert {response.status_code for response in responses} == {200}
    assert len(list_records(Escalation)) == 1


def test_concurrent_retries_store_one_exchange(chat, create_client, agent, admin):
    body = {"id": str(uuid4()), "text": "unsure"}
    clients = [create_client(agent) for _ in range(4)]

    responses = run_concurrently(
        [lambda client=client: client.post(chat.turns_path, json=body) for client in clients]
    )

    assert len({response.json["escalation"]["id"] for response in responses}) == 1
    assert len(list_records(AssistantTurn)) == 2


def test_turn_id_of_another_session_is_refused(chat, other_agent_client):
    answer = chat.ask("splits")

    response = Chat(other_agent_client).post_turn("splits", id=answer["id"])

    assert response.json["code"] == "id_in_use"


@pytest.mark.parametrize("text", ["", "   ", "x" * 2001, "a\0b"])
def test_invalid_text_is_refused(chat, text):
    assert chat.post_turn(text).status_code == 422


@pytest.mark.parametrize("rating", ["helpful", "unhelpful", None])
def test_rating_is_stored(chat, agent_client, rating):
    path = f"/assistant/turns/{chat.ask('splits')['id']}/rating"
    agent_client.put(path, json={"rating": "helpful"})

    agent_client.put(path, json={"rating": rating})

    assert chat.list_turns()[0]["rating"] == rating


def test_session_is_private_even_from_admins(chat, admin_client):
    turn_path = f"/assistant/turns/{chat.ask('splits')['id']}"

    responses = [
        admin_client.get(chat.turns_path),
        admin_client.post(chat.turns_path, json={"text": "splits"}),
        admin_client.put(f"{turn_path}/rating", json={"rating": "helpful"}),
        admin_client.post(f"{turn_path}/escalation"),
        admin_client.post(f"{turn_path}/booking"),
    ]

    assert {response.status_code for response in responses} == {404}


def test_history_lists_own_sessions_with_a_question_latest_first(
    chat, agent_client, other_agent_client
):
    chat.ask("first split")
    Chat(agent_client).ask("second split")
    Chat(agent_client)
    Chat(other_agent_client).ask("other split")
    chat.ask("hello")

    with assert_max_queries(3):
        sessions = agent_client.get("/assistant/sessions").json["items"]

    assert [session["title"] for session in sessions] == ["first split", "second split"]


def test_turn_list_query_count_is_constant(chat, admin):
    for _ in range(4):
        chat.ask("unsure")

    with assert_max_queries(4):
        turns = chat.list_turns()

    assert [turn["role"] for turn in turns] == ["assistant", "user"] * 4


def test_trial_reports_the_route_and_stores_nothing(admin_client, staff):
    create_route([staff], keywords=["subpoena"])

    trial = admin_client.post("/assistant/trials", json={"text": "I got a subpoena"}).json

    assert (trial["wouldEscalate"], trial["teamName"]) == (True, "Compliance")
    assert list_records(Escalation) == list_records(AssistantTurn) == []


def test_trial_needs_an_admin(staff_client):
    assert staff_client.post("/assistant/trials", json={"text": "splits"}).status_code == 403
