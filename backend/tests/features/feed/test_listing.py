import pytest

from keyhall.core.clock import get_current_time
from tests.features.accounts.factories import create_profile
from tests.features.feed.factories import (
    cast_vote,
    create_event,
    create_poll,
    create_post,
    send_rsvp,
)
from tests.support.database import assert_max_queries
from tests.support.paging import list_all_items


def test_feed_lists_pinned_posts_first_then_newest(agent_client, staff):
    pinned, older, newer = create_post(staff, pinned=True), create_post(staff), create_post(staff)

    items = list_all_items(agent_client, "/posts", limit=1)

    assert [item["id"] for item in items] == [str(post.id) for post in (pinned, newer, older)]


def test_paging_neither_skips_nor_repeats_while_posts_arrive(agent_client, staff):
    created_at = get_current_time()
    posts = [create_post(staff, created_at=created_at) for _ in range(5)]
    first_page = agent_client.get("/posts?limit=2").json
    create_post(staff)
    create_post(staff, pinned=True)

    later_items = list_all_items(agent_client, "/posts", limit=2, cursor=first_page["nextCursor"])

    listed_ids = [item["id"] for item in first_page["items"] + later_items]
    assert sorted(listed_ids) == sorted(str(post.id) for post in posts)


def test_feed_of_mixed_posts_runs_one_query_after_session_check(agent_client, staff, admin):
    for author in (staff, admin):
        create_post(author)
        cast_vote(agent_client, create_poll(author), 0)
        send_rsvp(agent_client, create_event(author), "going")

    with assert_max_queries(2):
        response = agent_client.get("/posts")

    assert len(response.json["items"]) == 6


def test_feed_holds_only_readers_own_responses(agent_client, other_agent_client, staff):
    event, poll = create_event(staff), create_poll(staff)
    cast_vote(agent_client, poll, 1)
    send_rsvp(agent_client, event, "maybe")
    agent_client.put(f"{event.path}/reaction")

    def list_responses(client):
        poll_item, event_item = client.get("/posts").json["items"]
        return poll_item["myOptionId"], event_item["myRsvp"], event_item["hasReacted"]

    assert list_responses(agent_client) == (str(poll.poll_options[1].id), "maybe", True)
    assert list_responses(other_agent_client) == (None, None, False)


def test_post_of_deactivated_author_remains(agent_client):
    create_post(create_profile(name="Former Manager", active=False))

    [item] = agent_client.get("/posts").json["items"]

    assert (item["author"]["name"], item["author"]["active"]) == ("Former Manager", False)


def test_body_is_returned_unchanged(agent_client, staff):
    body = 'Línea "uno"\n\\u0041 <b>二</b> 🏡'

    assert agent_client.get(create_post(staff, body=body).path).json["body"] == body


@pytest.mark.parametrize("cursor", ["x", "WzFd", "bnVsbA=="])
def test_invalid_cursor_is_rejected(agent_client, cursor):
    assert agent_client.get(f"/posts?cursor={cursor}").json["code"] == "invalid_cursor"
