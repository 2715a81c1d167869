import pytest

from keyhall.core.audit import AuditEvent
from tests.features.feed.factories import create_post, list_notification_titles
from tests.features.media.factories import upload_image
from tests.support.database import assert_max_queries, list_records, reload


@pytest.fixture
def post(staff):
    return create_post(staff, body="First text")


def test_edit_marks_post_and_raises_revision(staff_client, post):
    edited = staff_client.patch(post.path, json={"body": "Second text"}).json

    assert (edited["body"], edited["revision"]) == ("Second text", 2)
    assert edited["editedAt"] is not None


def test_edit_without_change_keeps_revision(staff_client, post):
    edited = staff_client.patch(post.path, json={"body": post.body}).json

    assert (edited["revision"], edited["editedAt"]) == (1, None)


def test_pinning_keeps_revision(admin_client, post):
    edited = admin_client.patch(post.path, json={"pinned": True}).json

    assert (edited["pinned"], edited["revision"], edited["editedAt"]) == (True, 1, None)


def test_revisions_outlive_edit_and_deletion(staff_client, admin_client, post):
    admin_client.patch(post.path, json={"body": "Second text"})
    admin_client.delete(post.path)

    with assert_max_queries(3):
        revisions = staff_client.get(f"{post.path}/revisions").json["items"]

    assert [(item["number"], item["body"], item["editor"]["name"]) for item in revisions] == [
        (2, "Second text", "Ada Admin"),
        (1, "First text", "Sam Staff"),
    ]


def test_edit_of_outdated_revision_is_rejected(staff_client, admin_client, post):
    admin_client.patch(post.path, json={"body": "Admin text"})

    response = staff_client.patch(post.path, json={"body": "Staff text", "baseRevision": 1})

    assert response.json["code"] == "stale_revision"


def test_retry_of_saved_edit_succeeds(staff_client, post):
    body = {"body": "Second text", "baseRevision": 1}
    staff_client.patch(post.path, json=body)

    assert staff_client.patch(post.path, json=body).json["revision"] == 2


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_staff_cannot_change_post_of_another_author(staff_client, admin, method):
    response = staff_client.open(create_post(admin).path, method=method, json={"body": "Mine"})

    assert response.status_code == 403


def test_author_cannot_unpin(staff_client, staff):
    post = create_post(staff, pinned=True)

    assert staff_client.patch(post.path, json={"pinned": False}).status_code == 403


def test_admin_edit_is_audited_with_both_revision_numbers(admin_client, admin, post):
    admin_client.patch(post.path, json={"body": "Second text"})

    [event] = list_records(AuditEvent)
    assert (event.actor_id, event.action, event.subject_id) == (admin.id, "updated", post.id)
    assert event.changes == {"revision": {"before": 1, "after": 2}}


def test_admin_pin_and_deletion_are_audited(admin_client, post):
    admin_client.patch(post.path, json={"pinned": True})
    admin_client.delete(post.path)

    assert {event.action for event in list_records(AuditEvent)} == {"pinned", "deleted"}


def test_changes_to_own_post_are_not_audited(staff_client, post):
    staff_client.patch(post.path, json={"body": "Second text"})
    staff_client.delete(post.path)

    assert list_records(AuditEvent) == []


def test_deleted_post_leaves_feed_and_keeps_its_row(staff_client, post):
    assert staff_client.delete(post.path).status_code == 204

    assert staff_client.get("/posts").json["items"] == []
    assert reload(post).deleted_at is not None


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("PATCH", ""), ("GET", "/comments"), ("POST", "/comments"), ("PUT", "/reaction")],
)
def test_deleted_post_is_not_found(staff_client, post, method, suffix):
    staff_client.delete(post.path)

    response = staff_client.open(post.path + suffix, method=method, json={"body": "Hello"})

    assert response.status_code == 404


def test_deleted_announcement_leaves_notification_lists(staff_client, agent_client, run_tasks):
    post = staff_client.post("/posts", json={"type": "announcement", "body": "Oops"}).json
    run_tasks()

    staff_client.delete(f"/posts/{post['id']}")

    assert list_notification_titles(agent_client) == []


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_withdrawn_image_is_readable_by_staff_only(
    staff_client, admin_client, agent_client, post, method
):
    image_url = upload_image(staff_client)
    staff_client.patch(post.path, json={"imageUrl": image_url})

    staff_client.open(post.path, method=method, json={"imageUrl": None})

    assert agent_client.get(image_url).status_code == 404
    assert admin_client.get(image_url).status_code == 200
