from datetime import UTC, datetime, timedelta

import pytest

from tests.features.accounts.factories import create_office, create_profile
from tests.features.training.factories import (
    assign_course,
    create_assignment,
    list_assignments,
    list_notification_titles,
)

# 10:00 in Chicago, 05:00 in Honolulu.
CHICAGO_MORNING = datetime(2027, 6, 1, 15, tzinfo=UTC)


@pytest.fixture
def app(app, clock):
    clock.move_to(CHICAGO_MORNING)
    return app


def test_each_reminder_is_sent_once_on_its_day(clock, admin_client, agent, course, run_tasks):
    assign_course(admin_client, course, userIds=[agent.id])

    counts = []
    for _ in range(17):
        run_tasks("training.send_reminders")
        counts.append(len(list_notification_titles(agent)))
        clock.shift(timedelta(days=1))

    # Due on day 14: due soon on day 11, overdue on day 15.
    assert counts == [1] * 11 + [2] * 4 + [3] * 2


@pytest.mark.parametrize(
    ("hour_count", "expected_titles"), [(0, []), (5, ["Overdue: Fair housing"]), (13, [])]
)
def test_reminder_is_sent_in_daytime_of_learners_office(
    clock, course, run_tasks, hour_count, expected_titles
):
    learner = create_profile(office_id=create_office(time_zone="Pacific/Honolulu").id)
    create_assignment(course, learner, due_at=CHICAGO_MORNING - timedelta(days=1))
    clock.shift(timedelta(hours=hour_count))

    run_tasks("training.send_reminders")

    assert list_notification_titles(learner) == expected_titles


def test_completed_assignment_gets_no_reminder(clock, agent, complete_course, run_tasks):
    complete_course()
    clock.shift(timedelta(days=20))

    run_tasks("training.send_reminders")

    assert list_notification_titles(agent) == []


@pytest.mark.parametrize(
    ("elapsed_time", "expected_statuses"),
    [
        pytest.param(timedelta(days=364), ["completed"], id="within the year"),
        pytest.param(timedelta(days=365, hours=12), ["completed"], id="at night"),
        pytest.param(timedelta(days=366), ["assigned", "completed"], id="in daytime"),
    ],
)
def test_yearly_course_is_reassigned_a_year_after_completion(
    clock, admin_client, agent, course, complete_course, run_tasks, elapsed_time, expected_statuses
):
    admin_client.patch(f"/courses/{course.id}", json={"repeatsYearly": True})
    complete_course()
    clock.shift(elapsed_time)

    run_tasks("training.renew_assignments", "training.renew_assignments")

    assert sorted(item.status for item in list_assignments(agent)) == expected_statuses
