import csv
import io
from datetime import UTC, datetime, timedelta
from functools import partial

import pytest

from keyhall.core.clock import get_current_time
from tests.features.accounts.factories import create_office, create_profile, create_team
from tests.features.training.factories import (
    assign_course,
    create_assignment,
    list_assignments,
    list_notification_titles,
)
from tests.support.concurrency import run_concurrently
from tests.support.database import assert_max_queries, reload, save
from tests.support.paging import list_all_items


@pytest.fixture
def overdue_assignment(course, other_agent):
    return create_assignment(course, other_agent, due_at=get_current_time() - timedelta(days=2))


def test_concurrent_assigning_makes_one_assignment(create_client, admin, agent, course):
    run_concurrently(
        [partial(assign_course, create_client(admin), course, everyone=True) for _ in range(4)]
    )

    assert len(list_assignments(agent)) == 1
    assert list_notification_titles(agent) == ["New course: Fair housing"]


def test_assignment_is_due_at_end_of_day_in_learners_office(clock, create_client, admin, course):
    clock.move_to(datetime(2027, 3, 2, 3, tzinfo=UTC))
    learner = create_profile(office_id=create_office(time_zone="America/Denver").id)

    assign_course(create_client(admin), course, userIds=[learner.id])

    # March 1 in Denver plus 14 days, after daylight saving time has begun.
    assert list_assignments(learner)[0].due_at == datetime(2027, 3, 16, 5, 59, 59, tzinfo=UTC)


def test_team_assignment_reaches_later_member(admin_client, agent, course):
    team = create_team()
    assign_course(admin_client, course, teamIds=[team.id])
    assert list_assignments(agent) == []

    admin_client.patch(f"/profiles/{agent.id}", json={"teamId": team.id})

    assert len(list_assignments(agent)) == 1


def test_removed_team_rule_skips_later_member(admin_client, agent, course):
    team = create_team()
    assign_course(admin_client, course, teamIds=[team.id])
    admin_client.delete(f"/courses/{course.id}/audience?teamId={team.id}")

    admin_client.patch(f"/profiles/{agent.id}", json={"teamId": team.id})

    assert list_assignments(agent) == []


def test_republishing_reaches_people_who_joined_meanwhile(admin_client, course):
    assign_course(admin_client, course, everyone=True)
    admin_client.patch(f"/courses/{course.id}", json={"published": False})
    learner = create_profile()

    admin_client.patch(f"/courses/{course.id}", json={"published": True})

    assert len(list_assignments(learner)) == 1


def test_draft_course_cannot_be_assigned(admin_client, course):
    admin_client.patch(f"/courses/{course.id}", json={"published": False})

    assert assign_course(admin_client, course, everyone=True).json["code"] == "course_not_published"


def test_roster_filters_by_status(admin_client, course, assignment, overdue_assignment):
    items = list_all_items(admin_client, f"/courses/{course.id}/assignments", status="overdue")

    assert [item["user"]["name"] for item in items] == ["Olive Other"]


def test_roster_query_count(admin_client, course):
    for _ in range(5):
        create_assignment(course, create_profile())

    with assert_max_queries(4):
        assert len(admin_client.get(f"/courses/{course.id}/assignments").json["items"]) == 5


def test_remind_notifies_once_a_day(admin_client, course, assignment, overdue_assignment):
    path = f"/courses/{course.id}/reminders"
    admin_client.post(path, json={"status": "overdue"})

    assert admin_client.post(path, json={}).json == {"learnerCount": 1}


def test_extension_clears_overdue(admin_client, course, overdue_assignment):
    admin_client.get(f"/courses/{course.id}/assignments")
    due_date = get_current_time().date() + timedelta(days=7)

    response = admin_client.patch(
        f"/assignments/{overdue_assignment.id}", json={"dueDate": due_date.isoformat()}
    )

    assert response.json["status"] == "assigned"


def test_due_date_cannot_move_earlier(admin_client, assignment):
    due_date = (assignment.due_date - timedelta(days=1)).isoformat()

    response = admin_client.patch(f"/assignments/{assignment.id}", json={"dueDate": due_date})

    assert response.status_code == 422


def test_completed_assignment_cannot_be_extended(admin_client, assignment, complete_course):
    complete_course()

    response = admin_client.patch(f"/assignments/{assignment.id}", json={"dueDate": "2199-01-01"})

    assert response.json["code"] == "assignment_completed"


def test_withdrawn_assignment_is_hidden_but_kept(admin_client, agent_client, assignment):
    admin_client.delete(f"/assignments/{assignment.id}")

    assert agent_client.get("/assignments").json["items"] == []
    assert not reload(assignment).is_current


def test_export_escapes_formulas(admin_client, agent, course, complete_course):
    complete_course()
    agent.name = "=HYPERLINK(1)"
    save(agent)

    response = admin_client.get(f"/courses/{course.id}/assignments/export")

    [row] = csv.DictReader(io.StringIO(response.data.decode("utf-8-sig")))
    assert (row["Name"], row["Status"], row["Score"]) == ("'=HYPERLINK(1)", "Completed", "80")


def test_withdrawal_removes_learner_notifications(admin_client, agent, other_agent, course):
    assign_course(admin_client, course, userIds=[str(agent.id), str(other_agent.id)])

    admin_client.delete(f"/assignments/{list_assignments(agent)[0].id}")

    assert list_notification_titles(agent) == []
    assert list_notification_titles(other_agent) == ["New course: Fair housing"]
