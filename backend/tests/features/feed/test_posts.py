from uuid import uuid4

from keyhall.features.feed.models import Post
from tests.features.feed.factories import create_post
from tests.support.concurrency import run_concurrently
from tests.support.database import assert_max_queries, list_records
from tests.support.paging import list_all_items


def test_feed_lists_pinned_posts_first_then_newest(agent_client, staff):
    pinned, older, newer = create_post(staff, pinned=True), create_post(staff), create_post(staff)

    items = list_all_items(agent_client, "/posts", limit=1)

    assert [item["id"] for item in items] == [str(post.id) for post in (pinned, newer, older)]


def test_feed_query_count(agent_client, staff, admin):
    for author in (staff, admin):
        create_post(author)

    with assert_max_queries(2):
        agent_client.get("/posts")


def test_concurrent_retries_create_one_post(staff_client):
    body = {"id": str(uuid4()), "type": "update", "body": "Signs are in."}

    responses = run_concurrently([lambda: staff_client.post("/posts", json=body)] * 5)

    assert [response.status_code for response in responses] == [201] * 5
    assert len(list_records(Post)) == 1


def test_staff_cannot_pin(staff_client):
    response = staff_client.post("/posts", json={"type": "update", "body": "Hi", "pinned": True})

    assert response.status_code == 403
