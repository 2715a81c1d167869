from datetime import UTC, datetime, timedelta

import pytest
from icalendar import Calendar

from tests.features.feed.factories import (
    create_event,
    create_post,
    format_future_time,
    list_notification_titles,
    send_rsvp,
)
from tests.support.database import assert_max_queries

REMINDER_TASK = "feed.send_event_reminders"


@pytest.fixture
def event(staff, agent_client, other_agent_client):
    """`agent` is going and `other_agent` is not."""
    event = create_event(staff)
    send_rsvp(agent_client, event, "going")
    send_rsvp(other_agent_client, event, "no")
    return event


def test_changed_rsvp_moves_between_counts(agent_client, event):
    response = send_rsvp(agent_client, event, "maybe")

    assert response.json == {"myRsvp": "maybe", "goingCount": 0, "maybeCount": 1}


def test_rsvp_after_end_is_rejected(agent_client, event, clock):
    clock.move_to(event.event_end)

    assert send_rsvp(agent_client, event, "no").json["code"] == "event_ended"


def test_rsvp_to_update_is_not_found(agent_client, staff):
    assert send_rsvp(agent_client, create_post(staff), "going").status_code == 404


@pytest.mark.parametrize(
    ("status", "expected_names"),
    [("going", ["Avery Agent"]), ("maybe", []), ("no", ["Olive Other"])],
)
def test_attendees_are_listed_by_status(staff_client, event, status, expected_names):
    with assert_max_queries(3):
        people = staff_client.get(f"{event.path}/attendees?status={status}").json["items"]

    assert [person["name"] for person in people] == expected_names


def test_calendar_file_describes_event(agent_client, event):
    [entry] = Calendar.from_ical(agent_client.get(f"{event.path}/calendar").data).events

    assert (entry["summary"], entry["location"]) == ("Sales meeting", "Boardroom")
    assert entry.start == event.event_start.replace(microsecond=0)


def test_attendees_are_reminded_once(agent_client, other_agent_client, event, clock, run_tasks):
    clock.move_to(event.event_start - timedelta(minutes=59))

    run_tasks(REMINDER_TASK, REMINDER_TASK)

    assert list_notification_titles(agent_client) == ["Starting soon: Sales meeting"]
    assert list_notification_titles(other_agent_client) == []


def test_no_reminder_is_sent_early(agent_client, event, clock, run_tasks):
    clock.move_to(event.event_start - timedelta(minutes=61))

    run_tasks(REMINDER_TASK)

    assert list_notification_titles(agent_client) == []


def test_postponed_event_reminds_again(agent_client, staff_client, event, clock, run_tasks):
    clock.move_to(event.event_start - timedelta(minutes=30))
    run_tasks(REMINDER_TASK)
    times = {"eventStart": format_future_time(hours=5), "eventEnd": format_future_time(hours=6)}
    staff_client.patch(event.path, json=times)
    clock.shift(timedelta(hours=4, minutes=30))

    run_tasks(REMINDER_TASK)

    assert list_notification_titles(agent_client).count("Starting soon: Sales meeting") == 2


def test_attendees_are_notified_once_of_move(agent_client, other_agent_client, staff_client, event):
    changes = {"eventEnd": format_future_time(days=2), "location": "Rooftop"}

    staff_client.patch(event.path, json=changes)
    staff_client.patch(event.path, json=changes)

    assert list_notification_titles(agent_client) == ["Event moved: Sales meeting"]
    assert list_notification_titles(other_agent_client) == []


def test_move_notification_gives_office_time(agent_client, staff_client, event):
    start = datetime(2100, 1, 12, 15, tzinfo=UTC)
    end = start + timedelta(minutes=90)

    staff_client.patch(
        event.path, json={"eventStart": start.isoformat(), "eventEnd": end.isoformat()}
    )

    [notification] = agent_client.get("/notifications").json["items"]
    assert notification["body"] == "Tue, Jan 12, 9:00 AM – 10:30 AM CST · Boardroom"


def test_text_edit_notifies_nobody(agent_client, staff_client, event):
    staff_client.patch(event.path, json={"body": "Sales meeting, with lunch"})

    assert list_notification_titles(agent_client) == []


def test_deleted_event_sends_cancellation_and_no_reminder(
    agent_client, staff_client, event, clock, run_tasks
):
    staff_client.delete(event.path)
    clock.move_to(event.event_start - timedelta(minutes=30))

    run_tasks(REMINDER_TASK)

    assert list_notification_titles(agent_client) == ["Event cancelled: Sales meeting"]


def test_deleting_past_event_notifies_nobody(agent_client, staff_client, event, clock):
    clock.move_to(event.event_end)

    staff_client.delete(event.path)

    assert list_notification_titles(agent_client) == []


def test_text_of_past_event_is_editable(staff_client, event, clock):
    clock.move_to(event.event_end)

    assert staff_client.patch(event.path, json={"body": "Thanks, all"}).status_code == 200


def test_deactivation_withdraws_rsvp(admin_client, agent, event):
    admin_client.patch(f"/profiles/{agent.id}", json={"active": False})

    assert admin_client.get(f"{event.path}/attendees").json["items"] == []
    assert admin_client.get(event.path).json["goingCount"] == 0


def test_deactivation_keeps_rsvp_of_past_event(admin_client, agent, event, clock):
    clock.shift(timedelta(days=2))

    admin_client.patch(f"/profiles/{agent.id}", json={"active": False})

    assert admin_client.get(event.path).json["goingCount"] == 1
