from functools import partial
from uuid import uuid4

import pytest

from keyhall.core.pagination import encode_cursor
from keyhall.features.messages.models import Conversation
from tests.features.accounts.factories import create_profile
from tests.features.messages.factories import mark_read, send_message, start_conversation
from tests.support.concurrency import run_concurrently
from tests.support.database import assert_max_queries, list_records
from tests.support.paging import list_all_items


def list_peer_names(client, **query):
    return [item["peer"]["name"] for item in list_all_items(client, "/conversations", **query)]


def search_messages(client, query, **paging):
    return list_all_items(client, "/messages", query=query, **paging)


def test_pair_that_starts_at_once_gets_one_conversation(
    agent, agent_client, other_agent, other_agent_client
):
    requests = [
        partial(start_conversation, agent_client, other_agent),
        partial(start_conversation, other_agent_client, agent),
    ]

    paths = run_concurrently(requests * 3)

    [conversation] = list_records(Conversation)
    assert set(paths) == {f"/conversations/{conversation.id}"}


def test_conversation_with_oneself_is_refused(agent, agent_client):
    response = agent_client.post("/conversations", json={"profileId": str(agent.id)})

    assert response.json["code"] == "self_conversation"


def test_conversation_with_unknown_profile_is_refused(agent_client):
    assert agent_client.post("/conversations", json={"profileId": str(uuid4())}).status_code == 404


def test_new_conversation_with_deactivated_profile_is_refused(agent_client):
    profile = create_profile(active=False)

    response = agent_client.post("/conversations", json={"profileId": str(profile.id)})

    assert response.json["code"] == "recipient_deactivated"


def test_list_omits_conversation_without_messages(other_agent_client, conversation_path):
    assert list_peer_names(other_agent_client) == []


def test_list_orders_by_last_message(agent_client, staff, admin, other_agent):
    for peer in (staff, admin, other_agent, staff):
        send_message(agent_client, start_conversation(agent_client, peer))

    assert list_peer_names(agent_client, limit=1) == ["Sam Staff", "Olive Other", "Ada Admin"]


def test_list_gives_last_message(agent_client, other_agent_client, conversation_path):
    send_message(agent_client, conversation_path)
    reply = send_message(other_agent_client, conversation_path, "Yes").json

    [conversation] = agent_client.get("/conversations").json["items"]

    assert conversation["lastMessage"] == reply
    assert conversation["lastMessageAt"] == reply["createdAt"]


def test_list_filters_by_peer_name(agent_client, staff):
    for peer in (staff, create_profile(name="José Núñez")):
        send_message(agent_client, start_conversation(agent_client, peer))

    assert list_peer_names(agent_client, query="nunez") == ["José Núñez"]


@pytest.mark.parametrize(
    ("path", "query_count"),
    [("/conversations", 2), ("/messages?query=lockbox", 2), ("{conversation}/messages", 3)],
)
def test_list_query_count(agent_client, staff, conversation_path, path, query_count):
    for thread_path in [conversation_path, start_conversation(agent_client, staff)] * 2:
        send_message(agent_client, thread_path, "Lockbox")

    with assert_max_queries(query_count):
        response = agent_client.get(path.format(conversation=conversation_path))

    assert len(response.json["items"]) >= 2


@pytest.mark.parametrize("limit", [1, 2, 4, 5, 6])
def test_pages_hold_each_message_once(agent_client, conversation_path, limit):
    for _ in range(5):
        send_message(agent_client, conversation_path)

    messages = list_all_items(agent_client, f"{conversation_path}/messages", limit=limit)

    assert [message["sequence"] for message in messages] == [5, 4, 3, 2, 1]


@pytest.mark.parametrize("sequence", [-(2**31), 10**30, "one"])
def test_cursor_outside_integer_range_is_refused(agent_client, conversation_path, sequence):
    send_message(agent_client, conversation_path)
    query = {"cursor": encode_cursor([sequence])}

    assert agent_client.get(f"{conversation_path}/messages", query_string=query).status_code == 422


def test_admin_cannot_use_conversation_of_others(agent_client, admin_client, conversation_path):
    send_message(agent_client, conversation_path)

    responses = [
        admin_client.get(conversation_path),
        admin_client.get(f"{conversation_path}/messages"),
        send_message(admin_client, conversation_path),
        mark_read(admin_client, conversation_path, 1),
    ]

    assert [response.status_code for response in responses] == [404] * 4


def test_search_matches_word_prefixes_newest_first(
    agent_client, other_agent_client, conversation_path
):
    send_message(agent_client, conversation_path, "The Café inspection is at two")
    send_message(agent_client, conversation_path, "The inspection moved")
    send_message(other_agent_client, conversation_path, "Inspector is at the cafe")

    matches = search_messages(agent_client, "cafe inspect", limit=1)

    assert [(match["sequence"], match["peer"]["name"]) for match in matches] == [
        (3, "Olive Other"),
        (1, "Olive Other"),
    ]


def test_search_omits_conversations_of_others(agent_client, admin_client, conversation_path):
    send_message(agent_client, conversation_path, "Lockbox")

    assert search_messages(admin_client, "lockbox") == []


def test_search_without_words_matches_nothing(agent_client, conversation_path):
    send_message(agent_client, conversation_path)

    assert search_messages(agent_client, "% & !:*") == []
