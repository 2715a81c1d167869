from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from keyhall.features.escalations.service.reminders import add_business_days
from keyhall.features.notifications.models import Notification
from tests.support.database import list_records

CHICAGO = ZoneInfo("America/Chicago")
FRIDAY_AFTERNOON = datetime(2027, 1, 8, 15, tzinfo=CHICAGO)


def parse_local_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=CHICAGO)


@pytest.mark.parametrize(
    ("start", "day_count", "expected"),
    [
        ("2027-01-05 15:00", 1, "2027-01-06 15:00"),
        ("2027-01-07 15:00", 2, "2027-01-11 15:00"),
        ("2027-01-08 23:30", 1, "2027-01-11 23:30"),
        ("2027-01-09 20:00", 1, "2027-01-12 09:00"),
        ("2027-03-12 15:00", 1, "2027-03-15 15:00"),
    ],
)
def test_add_business_days(start, day_count, expected):
    result = add_business_days(parse_local_time(start), day_count, CHICAGO)

    assert result == parse_local_time(expected)


@pytest.fixture
def friday_escalation(clock, escalate, route, admin):
    clock.move_to(FRIDAY_AFTERNOON)
    return escalate()


@pytest.fixture
def list_reminded_ids(clock, run_tasks):
    """Run the task twice, `day_count` days after the escalation, and list who was reminded."""

    def run_reminders_after(day_count):
        clock.move_to(FRIDAY_AFTERNOON + timedelta(days=day_count, minutes=1))
        run_tasks("escalations.send_reminders", "escalations.send_reminders")
        reminders = list_records(Notification, Notification.title.contains("wait"))
        return sorted(reminder.profile_id for reminder in reminders)

    return run_reminders_after


@pytest.mark.usefixtures("friday_escalation")
def test_weekend_sends_no_reminder(list_reminded_ids):
    assert list_reminded_ids(2) == []


@pytest.mark.usefixtures("friday_escalation")
def test_assignee_is_reminded_once_after_one_business_day(list_reminded_ids, staff):
    assert list_reminded_ids(3) == [staff.id]


@pytest.mark.usefixtures("friday_escalation")
def test_admins_are_reminded_once_after_two_business_days(list_reminded_ids, staff, admin):
    assert list_reminded_ids(4) == sorted([staff.id, admin.id])


def test_answered_escalation_sends_no_reminder(
    friday_escalation, create_client, staff, list_reminded_ids
):
    create_client(staff).post(f"/escalations/{friday_escalation.id}/reply", json={"text": "Yes."})

    assert list_reminded_ids(4) == []


@pytest.mark.usefixtures("friday_escalation")
def test_deactivated_requester_causes_no_reminder(admin_client, agent, list_reminded_ids):
    admin_client.patch(f"/profiles/{agent.id}", json={"active": False})

    assert list_reminded_ids(4) == []
