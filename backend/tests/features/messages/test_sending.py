from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from keyhall.core.database import open_transaction
from keyhall.features.messages.schemas import MAX_TEXT_LENGTH
from keyhall.features.messages.service.sending import send_direct_message
from tests.features.media.factories import PDF_CONTENT, upload_file, upload_image
from tests.features.messages.factories import (
    get_unread_count,
    list_messages,
    send_message,
    start_conversation,
)
from tests.support.concurrency import run_concurrently
from tests.support.database import assert_max_queries, save
from tests.support.paging import list_all_items


def deactivate_profile(profile):
    profile.active = False
    save(profile)


def test_recipient_reads_sent_message(agent_client, other_agent_client, conversation_path):
    sent = send_message(agent_client, conversation_path).json

    assert list_messages(other_agent_client, conversation_path) == [sent]


def test_send_query_count(agent_client, conversation_path):
    with assert_max_queries(4):
        response = send_message(agent_client, conversation_path)

    assert response.status_code == 201


def test_only_recipient_gets_push(
    agent_client, other_agent, conversation_path, services, run_tasks
):
    send_message(agent_client, conversation_path, "Running late")
    run_tasks()

    [push] = services.push_gateway.pushes
    assert (push.user_ids, push.title, push.body) == (
        [other_agent.id],
        "Avery Agent",
        "Running late",
    )
    assert push.data == {"path": conversation_path}


@pytest.mark.parametrize("text", ["", " \n ", "x" * (MAX_TEXT_LENGTH + 1), "a\x00b"], ids=len)
def test_invalid_text_is_refused(agent_client, conversation_path, text):
    assert send_message(agent_client, conversation_path, text).status_code == 422


def test_concurrent_messages_get_consecutive_sequences(
    agent_client, other_agent_client, conversation_path
):
    clients = [agent_client, other_agent_client] * 4

    run_concurrently([partial(send_message, client, conversation_path) for client in clients])

    messages = list_messages(agent_client, conversation_path)
    assert [message["sequence"] for message in messages] == [8, 7, 6, 5, 4, 3, 2, 1]


def test_order_ignores_timestamps(agent_client, conversation_path, clock):
    send_message(agent_client, conversation_path, "first")
    clock.shift(timedelta(minutes=-5))
    send_message(agent_client, conversation_path, "second")

    messages = list_all_items(agent_client, f"{conversation_path}/messages", limit=1)

    assert [message["text"] for message in messages] == ["second", "first"]


def test_concurrent_retries_deliver_one_message(
    agent_client, other_agent_client, conversation_path, services, run_tasks
):
    retry = partial(send_message, agent_client, conversation_path, id=str(uuid4()))

    responses = run_concurrently([retry] * 5)
    run_tasks()

    [message] = list_messages(other_agent_client, conversation_path)
    assert [response.json for response in responses] == [message] * 5
    assert get_unread_count(other_agent_client) == 1
    assert [len(push.user_ids) for push in services.push_gateway.pushes] == [1]


def test_retry_leaves_no_sequence_gap(agent_client, conversation_path):
    message_id = send_message(agent_client, conversation_path).json["id"]
    send_message(agent_client, conversation_path, id=message_id)

    assert send_message(agent_client, conversation_path).json["sequence"] == 2


def test_id_of_another_senders_message_is_refused(
    agent_client, staff, staff_client, other_agent, conversation_path
):
    message_id = send_message(agent_client, conversation_path).json["id"]

    response = send_message(
        staff_client, start_conversation(staff_client, other_agent), id=message_id
    )

    assert response.json["code"] == "id_in_use"


def test_deactivated_recipient_makes_conversation_read_only(
    agent_client, other_agent, conversation_path
):
    earlier_message = send_message(agent_client, conversation_path).json
    deactivate_profile(other_agent)

    response = send_message(agent_client, conversation_path)

    assert response.json["code"] == "recipient_deactivated"
    assert list_messages(agent_client, conversation_path) == [earlier_message]


def test_retry_succeeds_after_recipient_is_deactivated(
    agent_client, other_agent, conversation_path
):
    message = send_message(agent_client, conversation_path).json
    deactivate_profile(other_agent)

    assert send_message(agent_client, conversation_path, id=message["id"]).json == message


def test_only_members_read_image(agent_client, other_agent_client, admin_client, conversation_path):
    image_url = upload_image(agent_client)

    send_message(agent_client, conversation_path, "", imageUrl=image_url)

    assert other_agent_client.get(image_url).status_code == 200
    assert admin_client.get(image_url).status_code == 404


def test_retry_of_image_message_returns_first_result(agent_client, conversation_path):
    fields = {"id": str(uuid4()), "imageUrl": upload_image(agent_client)}
    message = send_message(agent_client, conversation_path, **fields).json

    assert send_message(agent_client, conversation_path, **fields).json == message


def test_file_that_is_no_image_is_refused(agent_client, conversation_path):
    url = upload_file(agent_client, PDF_CONTENT, "contract.pdf")

    response = send_message(agent_client, conversation_path, imageUrl=url)

    assert response.json["code"] == "wrong_media_kind"
    assert list_messages(agent_client, conversation_path) == []


def test_send_direct_message_starts_conversation(app, staff, agent, agent_client):
    text = "x" * (2 * MAX_TEXT_LENGTH)

    with open_transaction(app):
        send_direct_message(staff, agent.id, text)

    [conversation] = agent_client.get("/conversations").json["items"]
    assert (conversation["peer"]["id"], conversation["unreadCount"]) == (str(staff.id), 1)
    assert conversation["lastMessage"]["text"] == text
