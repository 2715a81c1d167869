from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from keyhall.core.database import open_transaction
from keyhall.features.messages.service.sending import send_direct_message
from tests.features.messages.factories import list_messages, mark_read, send_message
from tests.support.database import open_session
from tests.support.sockets import wait_until

COUNT_LOCK_WAITS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def is_waiting_for_lock():
    with open_session() as session:
        return session.scalar(COUNT_LOCK_WAITS) > 0


def test_both_members_receive_new_message(
    agent_client, other_agent_client, conversation_path, connect_socket
):
    sockets = [connect_socket(agent_client), connect_socket(other_agent_client)]

    message = send_message(agent_client, conversation_path).json

    assert [socket.receive("message:new") for socket in sockets] == [message, message]


def test_both_members_receive_read_position(
    agent_client, other_agent_client, conversation_path, connect_socket
):
    sockets = [connect_socket(agent_client), connect_socket(other_agent_client)]
    send_message(agent_client, conversation_path)

    position = mark_read(other_agent_client, conversation_path, 1).json

    assert [socket.receive("message:read") for socket in sockets] == [position, position]


def test_admin_receives_no_event_of_others(
    agent_client, other_agent_client, admin_client, conversation_path, connect_socket
):
    member_socket, admin_socket = connect_socket(agent_client), connect_socket(admin_client)

    send_message(agent_client, conversation_path)
    mark_read(other_agent_client, conversation_path, 1)

    member_socket.receive("message:read")
    assert not admin_socket.has_received("message:new")
    assert not admin_socket.has_received("message:read")


def test_message_cannot_precede_one_that_commits_late(
    app, agent, other_agent, other_agent_client, conversation_path
):
    with ThreadPoolExecutor(1) as executor, open_transaction(app):
        send_direct_message(agent, other_agent.id, "slow")
        executor.submit(send_message, other_agent_client, conversation_path, "fast")
        wait_until(is_waiting_for_lock)

    messages = list_messages(other_agent_client, conversation_path)
    assert [(message["sequence"], message["text"]) for message in messages] == [
        (2, "fast"),
        (1, "slow"),
    ]
