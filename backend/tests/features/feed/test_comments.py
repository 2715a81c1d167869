from functools import partial
from uuid import uuid4

import pytest

from keyhall.core.audit import AuditEvent
from keyhall.features.notifications.models import PendingPush
from tests.features.feed.factories import (
    add_comment,
    create_post,
    list_notification_bodies,
    list_notification_titles,
)
from tests.support.concurrency import run_concurrently
from tests.support.database import assert_max_queries, list_records, reload
from tests.support.paging import list_all_items


@pytest.fixture
def post(staff):
    return create_post(staff)


@pytest.fixture
def comment_path(agent_client, post):
    return f"/comments/{add_comment(agent_client, post).json['id']}"


def test_comments_page_oldest_first(agent_client, post):
    for body in "ABC":
        add_comment(agent_client, post, body)

    comments = list_all_items(agent_client, f"{post.path}/comments", limit=2)

    assert [comment["body"] for comment in comments] == ["A", "B", "C"]


def test_comment_list_query_count(agent_client, other_agent_client, staff_client, post):
    add_comment(agent_client, post)
    add_comment(other_agent_client, post)

    with assert_max_queries(3):
        staff_client.get(f"{post.path}/comments")


def test_concurrent_retries_create_one_comment(agent_client, post):
    body = {"id": str(uuid4()), "body": "Thanks"}

    run_concurrently([partial(agent_client.post, f"{post.path}/comments", json=body)] * 4)

    assert reload(post).comment_count == 1


@pytest.mark.parametrize("body", [" ", "x" * 2001], ids=["blank", "too long"])
def test_invalid_comment_is_rejected(agent_client, post, body):
    assert add_comment(agent_client, post, body).status_code == 422


def test_author_is_notified_of_others_comments_only(agent_client, staff_client, post):
    add_comment(agent_client, post)
    add_comment(staff_client, post)

    assert list_notification_titles(staff_client) == ["Avery Agent commented on your post"]


@pytest.mark.parametrize("client_name", ["agent_client", "staff_client", "admin_client"])
def test_commenter_post_author_and_admin_remove_comment(request, post, comment_path, client_name):
    client = request.getfixturevalue(client_name)

    client.delete(comment_path)

    assert client.get(f"{post.path}/comments").json["items"] == []
    assert reload(post).comment_count == 0


def test_other_agent_cannot_remove_comment(other_agent_client, comment_path):
    assert other_agent_client.delete(comment_path).status_code == 403


def test_concurrent_removals_count_once(agent_client, post, comment_path):
    run_concurrently([partial(agent_client.delete, comment_path)] * 4)

    assert reload(post).comment_count == 0


def test_edited_comment_is_marked(agent_client, comment_path):
    assert agent_client.patch(comment_path, json={"body": "Fixed"}).json["editedAt"] is not None


def test_post_author_cannot_edit_comment(staff_client, comment_path):
    assert staff_client.patch(comment_path, json={"body": "Praise"}).status_code == 403


def test_only_changes_by_others_are_audited(agent_client, admin_client, staff_client, comment_path):
    agent_client.patch(comment_path, json={"body": "Own edit"})
    admin_client.patch(comment_path, json={"body": "Admin edit"})
    staff_client.delete(comment_path)

    assert sorted(event.action for event in list_records(AuditEvent)) == ["deleted", "updated"]


def test_removing_comment_withdraws_its_notification(
    agent_client, staff_client, post, comment_path
):
    add_comment(agent_client, post, "Kept")

    agent_client.delete(comment_path)

    assert list_notification_bodies(staff_client) == ["Kept"]


def test_removed_comment_is_not_pushed(agent_client, post, comment_path):
    add_comment(agent_client, post, "Kept")

    agent_client.delete(comment_path)

    assert [push.body for push in list_records(PendingPush)] == ["Kept"]


def test_edited_comment_replaces_notification_text(admin_client, staff_client, comment_path):
    admin_client.patch(comment_path, json={"body": "Moderated"})

    assert list_notification_bodies(staff_client) == ["Moderated"]


def test_edited_comment_replaces_text_of_waiting_push(admin_client, comment_path):
    admin_client.patch(comment_path, json={"body": "Moderated"})

    assert [push.body for push in list_records(PendingPush)] == ["Moderated"]
