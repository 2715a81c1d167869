from functools import partial
from uuid import uuid4

import pytest

from tests.features.accounts.factories import create_profile
from tests.features.feed.factories import cast_vote, create_poll, create_post, format_future_time
from tests.support.concurrency import run_concurrently


@pytest.fixture
def poll(staff):
    return create_poll(staff)


def list_vote_counts(body):
    return [option["voteCount"] for option in body["pollOptions"]]


def test_changed_vote_moves_to_new_option(agent_client, poll):
    cast_vote(agent_client, poll, 0)

    cast_vote(agent_client, poll, 2)

    assert list_vote_counts(agent_client.get(poll.path).json) == [0, 0, 1]


def test_repeated_vote_counts_once(agent_client, poll):
    cast_vote(agent_client, poll, 1)

    assert list_vote_counts(cast_vote(agent_client, poll, 1).json) == [0, 1, 0]


def test_concurrent_votes_of_one_user_count_once(agent_client, poll):
    run_concurrently([partial(cast_vote, agent_client, poll, index % 3) for index in range(6)])

    assert sum(list_vote_counts(agent_client.get(poll.path).json)) == 1


def test_concurrent_votes_of_many_users_all_count(create_client, poll):
    clients = [create_client(create_profile()) for _ in range(8)]

    run_concurrently([partial(cast_vote, client, poll, 0) for client in clients])

    assert list_vote_counts(clients[0].get(poll.path).json) == [8, 0, 0]


def test_vote_cannot_change_after_close(agent_client, poll, clock):
    cast_vote(agent_client, poll, 0)
    clock.move_to(poll.poll_closes_at)

    assert cast_vote(agent_client, poll, 1).json["code"] == "poll_closed"


def test_poll_is_reported_closed_by_server_clock(agent_client, poll, clock):
    assert agent_client.get(poll.path).json["isPollClosed"] is False

    clock.move_to(poll.poll_closes_at)

    assert agent_client.get(poll.path).json["isPollClosed"] is True


def test_closed_poll_cannot_reopen(staff_client, poll, clock):
    clock.move_to(poll.poll_closes_at)

    response = staff_client.patch(poll.path, json={"pollClosesAt": format_future_time(days=1)})

    assert response.json["code"] == "poll_closed"


def test_option_of_another_poll_is_rejected(agent_client, staff, poll):
    option_id = str(create_poll(staff).poll_options[0].id)

    response = agent_client.put(f"{poll.path}/vote", json={"optionId": option_id})

    assert response.json["code"] == "poll_changed"


def test_vote_on_update_is_not_found(agent_client, staff, poll):
    option_id = str(poll.poll_options[0].id)

    response = agent_client.put(f"{create_post(staff).path}/vote", json={"optionId": option_id})

    assert response.status_code == 404


def test_options_are_editable_before_first_vote(staff_client, poll):
    edited = staff_client.patch(poll.path, json={"pollOptions": ["Yes", "No"]}).json

    assert [option["label"] for option in edited["pollOptions"]] == ["Yes", "No"]


def test_vote_on_previous_question_is_rejected(staff_client, agent_client, poll):
    staff_client.patch(poll.path, json={"body": "Which day does not suit you?"})

    assert cast_vote(agent_client, poll, 0).json["code"] == "poll_changed"


@pytest.mark.parametrize("changes", [{"body": "Other question"}, {"pollOptions": ["Yes", "No"]}])
def test_first_vote_locks_question_and_options(staff_client, agent_client, poll, changes):
    cast_vote(agent_client, poll, 0)

    assert staff_client.patch(poll.path, json=changes).json["code"] == "poll_locked"


def test_extending_close_time_keeps_votes(staff_client, agent_client, poll):
    cast_vote(agent_client, poll, 0)

    response = staff_client.patch(poll.path, json={"pollClosesAt": format_future_time(days=5)})

    assert list_vote_counts(response.json) == [1, 0, 0]


def test_admin_cannot_see_voter(agent_client, admin_client, agent, poll):
    cast_vote(agent_client, poll, 0)

    assert str(agent.id) not in admin_client.get(poll.path).text


def test_rejected_option_leaves_previous_vote(agent_client, poll):
    cast_vote(agent_client, poll, 0)

    agent_client.put(f"{poll.path}/vote", json={"optionId": str(uuid4())})

    assert list_vote_counts(agent_client.get(poll.path).json) == [1, 0, 0]


def test_repeated_vote_keeps_poll_version(agent_client, poll):
    cast_vote(agent_client, poll, 1)

    assert cast_vote(agent_client, poll, 1).json["pollVersion"] == 1
