from functools import partial

from tests.features.feed.factories import create_post
from tests.support.concurrency import run_concurrently
from tests.support.database import reload


def test_concurrent_reactions_count_once_per_user(agent_client, other_agent_client, staff):
    post = create_post(staff)
    clients = [agent_client, other_agent_client] * 3

    run_concurrently([partial(client.put, f"{post.path}/reaction") for client in clients])

    assert reload(post).reaction_count == 2


def test_repeated_removal_subtracts_once(agent_client, other_agent_client, staff):
    path = f"{create_post(staff).path}/reaction"
    agent_client.put(path)
    other_agent_client.put(path)

    agent_client.delete(path)

    assert agent_client.delete(path).json == {"hasReacted": False, "reactionCount": 1}
