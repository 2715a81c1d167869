from datetime import UTC, datetime, timedelta

import pytest

from keyhall.core.database import open_transaction
from keyhall.features.accounts.models import Profile
from keyhall.features.assistant.marketing.signature import list_signature_lines
from keyhall.features.notifications.models import Notification
from tests.features.accounts.factories import create_office, create_profile
from tests.features.licenses.factories import create_insurance, create_license, get_future_day
from tests.support.database import list_records

REMINDER_TASK = "licenses.send_expiry_reminders"


@pytest.fixture(autouse=True)
def _morning(clock):
    clock.move_to(datetime(2027, 1, 12, 16, tzinfo=UTC))


def test_each_reminder_is_sent_once(clock, run_tasks, agent):
    entry = create_license(agent, 92)

    for day_count in [1, 1, 1, 28, 1, 1, 28, 1, 1, 21, 1, 1, 10]:
        clock.shift(timedelta(days=day_count))
        run_tasks(REMINDER_TASK)

    sent_days = [notification.created_at.date() for notification in list_records(Notification)]
    assert sorted((entry.expires_on - day).days for day in sent_days) == [7, 30, 60, 90]


@pytest.mark.parametrize(("utc_hour", "expected_count"), [(19, 0), (20, 1)])
def test_reminder_waits_for_local_morning(app, clock, run_tasks, utc_hour, expected_count):
    create_license(create_profile(office_id=create_office(time_zone="Pacific/Honolulu").id), 20)
    clock.move_to(datetime(2027, 1, 12, utc_hour, tzinfo=UTC))

    run_tasks(REMINDER_TASK)

    assert len(list_records(Notification)) == expected_count


def test_late_entry_gets_one_reminder(run_tasks, agent):
    create_license(agent, 20)

    run_tasks(REMINDER_TASK, REMINDER_TASK)

    assert len(list_records(Notification)) == 1


def test_new_expiry_date_restarts_reminders(run_tasks, agent, agent_client):
    entry = create_license(agent, 20)
    run_tasks(REMINDER_TASK)
    agent_client.patch(f"/licenses/{entry.id}", json={"expiresOn": str(get_future_day(25))})

    run_tasks(REMINDER_TASK)

    assert len(list_records(Notification)) == 2


def test_deactivated_holder_is_not_reminded(app, run_tasks):
    create_license(create_profile(active=False), 20)

    run_tasks(REMINDER_TASK)

    assert list_records(Notification) == []


def test_signature_shows_only_unexpired_real_estate_licenses(app, agent):
    create_license(agent)
    create_license(agent, -1, state="CO", number="555")
    create_insurance(agent)

    with open_transaction(app) as session:
        lines = list_signature_lines(session.get_one(Profile, agent.id))

    assert [line for line in lines if "#" in line] == ["TX license #0012345"]
