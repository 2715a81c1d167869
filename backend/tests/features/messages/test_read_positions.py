from functools import partial

import pytest

from tests.features.messages.factories import (
    get_unread_count,
    list_messages,
    mark_read,
    send_message,
    start_conversation,
)
from tests.support.concurrency import run_concurrently


@pytest.fixture
def unread_path(other_agent_client, conversation_path):
    """A conversation in which `agent` has three unread messages."""
    for _ in range(3):
        send_message(other_agent_client, conversation_path)
    return conversation_path


def test_unread_count_sums_conversations(agent, agent_client, staff_client, unread_path):
    send_message(staff_client, start_conversation(staff_client, agent))

    assert get_unread_count(agent_client) == 4


def test_own_messages_are_not_unread(other_agent_client, unread_path):
    assert get_unread_count(other_agent_client) == 0


def test_sending_does_not_mark_earlier_messages_read(agent_client, unread_path):
    send_message(agent_client, unread_path)

    assert get_unread_count(agent_client) == 3


def test_reading_on_one_device_clears_another(agent, agent_client, create_client, unread_path):
    mark_read(create_client(agent), unread_path, 3)

    assert get_unread_count(agent_client) == 0


def test_later_messages_of_peer_stay_unread(agent_client, unread_path):
    send_message(agent_client, unread_path)

    assert mark_read(agent_client, unread_path, 1).json["unreadCount"] == 2


def test_read_position_never_moves_back(agent_client, unread_path):
    mark_read(agent_client, unread_path, 3)

    assert mark_read(agent_client, unread_path, 1).json["readSequence"] == 3


def test_read_position_stops_at_last_message(agent_client, unread_path):
    assert mark_read(agent_client, unread_path, 10**30).json["readSequence"] == 3


def test_read_by_follows_read_position(
    agent, agent_client, other_agent, other_agent_client, unread_path
):
    mark_read(agent_client, unread_path, 1)

    readers = [message["readBy"] for message in list_messages(other_agent_client, unread_path)]

    sender_id, reader_id = str(other_agent.id), str(agent.id)
    assert readers == [[sender_id], [sender_id], [sender_id, reader_id]]


def test_messages_sent_during_read_stay_unread(agent_client, other_agent_client, unread_path):
    send = partial(send_message, other_agent_client, unread_path)
    read = partial(mark_read, agent_client, unread_path, 3)

    run_concurrently([send, read] * 4)

    assert get_unread_count(agent_client) == 4
