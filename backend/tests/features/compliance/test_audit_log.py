from datetime import UTC, date, datetime

import pytest

from tests.features.compliance.exports import read_csv
from tests.features.escalations.factories import create_route
from tests.features.feed.factories import add_comment, create_post
from tests.features.knowledge.factories import create_article
from tests.features.licenses.factories import create_license, verify_license
from tests.features.media.factories import upload_image
from tests.features.training.factories import build_quiz, create_assignment, create_course
from tests.support.database import assert_max_queries


def read_log(client, **query):
    """Return (summary, subject, changes) for each event."""
    return [
        (
            item["summary"],
            item["subjectLabel"],
            [
                tuple(change[key] for key in ("label", "before", "after"))
                for change in item["changes"]
            ],
        )
        for item in client.get("/audit-events", query_string=query).json["items"]
    ]


@pytest.mark.parametrize("path", ["/audit-events", "/audit-events/export"])
def test_staff_cannot_read_audit_log(staff_client, path):
    assert staff_client.get(path).status_code == 403


def test_role_change_is_logged(admin_client, agent):
    admin_client.patch(f"/profiles/{agent.id}", json={"role": "staff"})

    assert read_log(admin_client) == [("Role changed", "Avery Agent", [("Role", "Agent", "Staff")])]


def test_deactivation_is_logged(admin_client, agent):
    admin_client.patch(f"/profiles/{agent.id}", json={"active": False})

    assert read_log(admin_client) == [
        ("Account deactivated", "Avery Agent", [("Active", "Yes", "No")])
    ]


def test_article_edit_is_logged(admin_client):
    admin_client.patch(f"/articles/{create_article().id}", json={"body": "New text"})

    assert read_log(admin_client) == [
        ("Article updated", "Commission splits", [("Revision", "1", "2")])
    ]


def test_course_edit_is_logged(admin_client, admin):
    admin_client.patch(f"/courses/{create_course(admin, [build_quiz()]).id}", json={"passMark": 90})

    assert read_log(admin_client) == [
        ("Course updated", "Fair housing", [("Pass mark (%)", "80", "90")])
    ]


def test_due_date_change_is_logged(admin_client, admin, agent):
    course = create_course(admin, [build_quiz()])
    assignment = create_assignment(course, agent, due_date=date(2100, 1, 5))

    admin_client.patch(f"/assignments/{assignment.id}", json={"dueDate": "2100-02-01"})

    change = ("Due date", "January 5, 2100", "February 1, 2100")
    assert read_log(admin_client) == [("Due date extended", "Avery Agent: Fair housing", [change])]


def test_route_change_is_logged(admin_client, staff, admin):
    route = create_route([staff])
    body = {"topic": "compliance", "teamName": "Compliance", "assigneeIds": [str(admin.id)]}

    admin_client.put(f"/escalation-routes/{route.id}", json=body)

    change = ("Assignees", "Sam Staff", "Ada Admin")
    assert read_log(admin_client) == [("Escalation route updated", "compliance", [change])]


def test_verification_is_logged(admin_client, staff_client, agent):
    verify_license(staff_client, create_license(agent))

    subject = "Avery Agent: TX real estate license"
    assert read_log(admin_client) == [("License verified", subject, [("Verified", "No", "Yes")])]


def test_upload_is_named_without_its_id(admin_client, agent_client, agent):
    entry = create_license(agent)

    agent_client.patch(f"/licenses/{entry.id}", json={"proofUrl": upload_image(agent_client)})

    assert read_log(admin_client)[0][2] == [("Proof", None, "Uploaded file")]


def test_moderated_comment_text_is_not_logged(admin_client, agent_client, staff):
    comment_id = add_comment(agent_client, create_post(staff), "Private remark").json["id"]

    admin_client.delete(f"/comments/{comment_id}")

    [(summary, _, changes)] = read_log(admin_client)
    assert (summary, changes) == ("Comment deleted", [])


@pytest.fixture
def _two_events(clock, create_client, admin, staff, agent):
    """A role change late on January 12 in Chicago, then a verification on January 13."""
    clock.move_to(datetime(2027, 1, 13, 5, tzinfo=UTC))
    create_client(admin).patch(f"/profiles/{agent.id}", json={"role": "staff", "name": "=José"})
    clock.move_to(datetime(2027, 1, 13, 7, tzinfo=UTC))
    verify_license(create_client(staff), create_license(admin))


@pytest.mark.usefixtures("_two_events")
@pytest.mark.parametrize(
    ("query", "summary"),
    [
        ({"category": "accounts"}, "Role changed"),
        ({"query": "jose"}, "Role changed"),
        ({"lastDay": "2027-01-12"}, "Role changed"),
        ({"firstDay": "2027-01-13"}, "License verified"),
    ],
)
def test_filter_selects_event(admin_client, query, summary):
    assert [event[0] for event in read_log(admin_client, **query)] == [summary]


@pytest.mark.usefixtures("_two_events")
def test_export_has_row_for_each_field_of_actor(admin_client, admin):
    rows = read_csv(admin_client, "/audit-events/export", actorId=admin.id)

    assert [(row["Time"], row["Field"], row["To"]) for row in rows] == [
        ("2027-01-12 23:00:00 CST", "Name", "'=José"),
        ("2027-01-12 23:00:00 CST", "Role", "Staff"),
    ]


@pytest.mark.usefixtures("_two_events")
def test_audit_log_query_count(admin_client):
    with assert_max_queries(3):
        assert len(read_log(admin_client)) == 2
