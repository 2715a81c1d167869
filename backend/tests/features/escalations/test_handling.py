import pytest

from keyhall.features.escalations.models import EscalationStatus
from keyhall.features.messages.models import Message
from keyhall.features.notifications.models import Notification
from tests.features.accounts.factories import create_profile
from tests.features.assistant.chat import Chat
from tests.features.escalations.factories import create_escalation, create_route, create_staff
from tests.support.concurrency import run_concurrently
from tests.support.database import assert_max_queries, list_records, reload
from tests.support.paging import list_all_items


def send_reply(client, escalation, text="Send it to me."):
    return client.post(f"/escalations/{escalation.id}/reply", json={"text": text})


def post_reassignment(client, escalation, **target):
    return client.post(f"/escalations/{escalation.id}/reassign", json=target)


def list_ids(client, path="/escalations", **query):
    return [item["id"] for item in list_all_items(client, path, limit=1, **query)]


def test_reply_sets_answered(staff_client, escalation):
    assert send_reply(staff_client, escalation).json["status"] == "answered"


def test_reply_arrives_as_direct_message(staff_client, escalation):
    send_reply(staff_client, escalation)

    [message] = list_records(Message)
    assert message.text == "You asked: “Who answers a subpoena?”\n\nSend it to me."


def test_reply_pushes_once_to_requester(staff_client, escalation, agent, services, run_tasks):
    send_reply(staff_client, escalation)
    run_tasks()

    assert [push.user_ids for push in services.push_gateway.pushes] == [[agent.id]]


def test_reply_emits_answered(staff_client, agent_client, escalation, connect_socket):
    socket = connect_socket(agent_client)

    send_reply(staff_client, escalation)

    assert socket.receive("escalation:answered") == {"escalationId": str(escalation.id)}


def test_repeated_reply_sends_one_message(staff_client, escalation):
    send_reply(staff_client, escalation)

    assert send_reply(staff_client, escalation).status_code == 200
    assert len(list_records(Message)) == 1


def test_concurrent_replies_accept_one(create_client, staff, teammate, escalation):
    clients = [create_client(staff), create_client(teammate)]

    responses = run_concurrently(
        [lambda client=client: send_reply(client, escalation) for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_replying_teammate_becomes_assignee(create_client, teammate, escalation):
    detail = send_reply(create_client(teammate), escalation).json

    assert detail["assigneeId"] == detail["assignee"]["id"] == str(teammate.id)


def test_reply_query_count_in_an_existing_conversation(staff_client, escalation, agent, staff):
    send_reply(staff_client, create_escalation(agent, staff))

    with assert_max_queries(7):
        assert send_reply(staff_client, escalation).status_code == 200


def test_reply_to_deactivated_requester_is_refused(staff_client, staff):
    escalation = create_escalation(create_profile(active=False), staff)

    assert send_reply(staff_client, escalation).json["code"] == "recipient_deactivated"


def test_resolving_without_reply_notifies_requester(staff_client, escalation, agent):
    response = staff_client.post(f"/escalations/{escalation.id}/resolve")

    assert response.json["status"] == "resolved"
    assert [notification.profile_id for notification in list_records(Notification)] == [agent.id]


def test_reassign_notifies_new_assignee(staff_client, escalation, teammate):
    response = post_reassignment(staff_client, escalation, assigneeId=str(teammate.id))

    assert response.json["assigneeId"] == str(teammate.id)
    assert [notification.profile_id for notification in list_records(Notification)] == [teammate.id]


def test_reassign_to_route_changes_team(staff_client, escalation):
    accountant = create_staff()
    route = create_route([accountant], topic="commissions", team_name="Accounting")

    detail = post_reassignment(staff_client, escalation, routeId=str(route.id)).json

    assert (detail["teamName"], detail["assigneeId"]) == ("Accounting", str(accountant.id))


def test_reassign_to_agent_is_refused(staff_client, escalation, other_agent):
    response = post_reassignment(staff_client, escalation, assigneeId=str(other_agent.id))

    assert response.json["code"] == "assignee_unavailable"


def test_answered_escalation_cannot_be_reassigned(staff_client, escalation, teammate):
    send_reply(staff_client, escalation)

    response = post_reassignment(staff_client, escalation, assigneeId=str(teammate.id))

    assert response.json["code"] == "escalation_not_open"


def test_staff_of_other_team_cannot_read(create_client, escalation):
    client = create_client(create_staff())

    assert client.get(f"/escalations/{escalation.id}").status_code == 404
    assert list_ids(client, scope="team") == []


def test_staff_of_other_team_cannot_reply(create_client, escalation):
    assert send_reply(create_client(create_staff()), escalation).status_code == 404
    assert reload(escalation).status == EscalationStatus.OPEN


def test_other_agent_cannot_read(other_agent_client, escalation):
    assert other_agent_client.get(f"/escalations/{escalation.id}").status_code == 404
    assert list_ids(other_agent_client, "/me/escalations") == []


@pytest.mark.usefixtures("route")
def test_requester_reads_transcript_but_cannot_handle(agent_client, escalate):
    detail = agent_client.get(f"/escalations/{escalate('Compliance?').id}").json

    assert detail["transcript"] == [{"role": "user", "text": "Compliance?"}]
    assert not detail["canHandle"]


def test_transcript_omits_later_turns(agent_client, admin_client):
    chat = Chat(agent_client)
    chat.ask("Hello")
    escalation_id = chat.ask("Can I land a zeppelin on the roof?")["escalation"]["id"]
    chat.ask("Thanks")

    transcript = admin_client.get(f"/escalations/{escalation_id}").json["transcript"]

    questions = [entry["text"] for entry in transcript if entry["role"] == "user"]
    assert questions == ["Hello", "Can I land a zeppelin on the roof?"]


def test_inbox_filters_by_scope_and_status(staff_client, escalation, agent, staff, teammate, route):
    teammates = create_escalation(agent, teammate, route_id=route.id)
    answered = create_escalation(agent, staff, status=EscalationStatus.ANSWERED)

    assert list_ids(staff_client) == [str(escalation.id)]
    assert list_ids(staff_client, scope="team") == [str(escalation.id), str(teammates.id)]
    assert list_ids(staff_client, status="answered") == [str(answered.id)]


def test_my_questions_lists_newest_first(agent_client, escalation, agent, staff):
    newer = create_escalation(agent, staff)

    assert list_ids(agent_client, "/me/escalations") == [str(newer.id), str(escalation.id)]


@pytest.mark.parametrize(
    "path",
    [
        "/escalations?scope=team",
        "/me/escalations",
        "/escalation-routes",
        "/escalation-assignees",
        "/unanswered-questions",
    ],
)
def test_list_query_count(admin_client, admin, path):
    for index in range(3):
        assignee = create_staff()
        create_route([assignee], topic=f"Topic {index}")
        create_escalation(admin, assignee, question=f"Question {index}")

    with assert_max_queries(3):
        assert len(admin_client.get(path).json["items"]) >= 3
