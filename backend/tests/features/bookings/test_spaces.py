from functools import partial
from uuid import uuid4

import pytest

from keyhall.core.audit import AuditEvent
from keyhall.features.bookings.models import Booking, BookingStatus, Space
from keyhall.features.bookings.service import spaces
from keyhall.features.notifications.models import Notification
from tests.features.bookings.factories import (
    create_booking,
    create_space,
    get_instant,
    post_booking,
)
from tests.support.concurrency import run_concurrently
from tests.support.database import assert_max_queries, list_records, reload

TEN, ELEVEN = get_instant("10:00"), get_instant("11:00")


@pytest.fixture
def body(office):
    return {
        "officeId": str(office.id),
        "name": "Room A",
        "kind": "room",
        "capacity": 6,
        "floor": "1",
        "gridX": 0,
        "gridY": 0,
        "openFrom": "08:00",
        "openTo": "18:00",
    }


@pytest.fixture
def late_booking(space, agent):
    return create_booking(space, agent, get_instant("16:00"), get_instant("17:30"))


def patch_space(client, space, **changes):
    return client.patch(f"/spaces/{space.id}", json=changes)


def test_new_space_is_open_on_every_weekday(admin_client, body):
    response = admin_client.post("/spaces", json=body)

    assert response.status_code == 201
    assert response.json.items() >= (body | {"openWeekdays": [1, 2, 3, 4, 5, 6, 7]}).items()


@pytest.mark.parametrize("closing_time", ["00:00", "24:00"])
def test_space_can_close_at_midnight(admin_client, body, closing_time):
    response = admin_client.post("/spaces", json=body | {"openTo": closing_time})

    assert response.json["openTo"] == "24:00"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("capacity", 0),
        ("gridX", -1),
        ("openFrom", "08:15"),
        ("openFrom", 480),
        ("openTo", "07:00"),
        ("openTo", "24:30"),
        ("openWeekdays", []),
        ("officeId", "00000000-0000-4000-8000-000000000000"),
    ],
)
def test_invalid_field_is_named(admin_client, body, field, value):
    response = admin_client.post("/spaces", json=body | {field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_staff_cannot_manage_spaces(staff_client, body, space):
    responses = [
        staff_client.post("/spaces", json=body),
        patch_space(staff_client, space, active=False),
        staff_client.post(f"/spaces/{space.id}/affected-bookings", json={"active": False}),
    ]

    assert [response.status_code for response in responses] == [403] * 3


def test_repeated_create_returns_the_same_space(admin_client, body):
    request = partial(admin_client.post, "/spaces", json=body | {"id": str(uuid4())})

    responses = run_concurrently([request] * 3)

    assert [response.status_code for response in responses] == [201] * 3
    assert len(list_records(Space)) == 1


def test_name_is_unique_in_an_office_regardless_of_case(admin_client, body, space):
    response = admin_client.post("/spaces", json=body | {"name": "room a"})

    assert response.json["code"] == "space_name_taken"


def test_restoring_is_refused_once_the_name_is_reused(admin_client, office, space):
    archived_space = create_space(office, name=space.name, active=False)

    assert patch_space(admin_client, archived_space, active=True).json["code"] == "space_name_taken"


def test_office_limit_is_enforced(admin_client, body, space, monkeypatch):
    monkeypatch.setattr(spaces, "MAX_ACTIVE_SPACES_PER_OFFICE", 1)

    response = admin_client.post("/spaces", json=body | {"name": "Room B"})

    assert response.json["code"] == "space_limit_reached"


def test_list_separates_archived_spaces(admin_client, office, space):
    create_space(office, name="Old Room", active=False)

    items = admin_client.get("/spaces?active=false").json["items"]

    assert [item["name"] for item in items] == ["Old Room"]


def test_list_query_count(agent_client, office, space):
    create_space(office)

    with assert_max_queries(2):
        agent_client.get(f"/spaces?officeId={office.id}")


def test_update_is_audited_with_readable_hours(admin_client, space):
    patch_space(admin_client, space, openTo="19:30", openWeekdays=[2, 1], capacity=space.capacity)

    (event,) = list_records(AuditEvent, AuditEvent.subject_id == space.id)
    assert event.changes == {
        "open_to": {"before": "18:00", "after": "19:30"},
        "open_weekdays": {"before": "Mon, Tue, Wed, Thu, Fri, Sat, Sun", "after": "Mon, Tue"},
    }


@pytest.mark.parametrize(
    ("changes", "expected_count"),
    [
        ({"active": False}, 2),
        ({"openTo": "17:00"}, 1),
        ({"openTo": "17:30"}, 0),
        ({"openWeekdays": [1]}, 2),
        ({"name": "Renamed"}, 0),
    ],
)
def test_preview_counts_future_bookings_that_no_longer_fit(
    admin_client, agent, space, late_booking, changes, expected_count
):
    create_booking(space, agent, get_instant("09:00"), TEN)
    create_booking(space, agent, TEN, ELEVEN)

    response = admin_client.post(f"/spaces/{space.id}/affected-bookings", json=changes)

    assert response.json["totalCount"] == len(response.json["items"]) == expected_count


def test_change_is_refused_while_affected_bookings_are_unreviewed(
    admin_client, space, late_booking
):
    response = patch_space(admin_client, space, active=False)

    assert response.json["code"] == "bookings_affected"
    assert (reload(space).active, reload(late_booking).status) == (True, "confirmed")


def test_shorter_hours_cancel_only_affected_bookings(admin_client, agent, space, late_booking):
    morning_booking = create_booking(space, agent, TEN, ELEVEN)

    patch_space(admin_client, space, openTo="17:00", affectedBookingCount=1)

    statuses = [reload(booking).status for booking in (morning_booking, late_booking)]
    assert statuses == ["confirmed", "cancelled"]


def test_archiving_notifies_the_owner(admin_client, agent, space, late_booking):
    patch_space(admin_client, space, active=False, affectedBookingCount=1)

    (notification,) = list_records(Notification, Notification.profile_id == agent.id)
    assert notification.title == "Your Room A booking was cancelled"


def test_booking_made_during_archiving_does_not_survive(admin_client, agent_client, space):
    requests = [
        partial(
            post_booking, agent_client, space, get_instant(f"{hour}:00"), get_instant(f"{hour}:30")
        )
        for hour in range(10, 18)
    ]
    archive = partial(patch_space, admin_client, space, active=False, affectedBookingCount=8)

    run_concurrently([*requests, archive])

    assert list_records(Booking, Booking.status == BookingStatus.CONFIRMED) == []


def test_spaces_may_share_grid_cell(admin_client, body):
    admin_client.post("/spaces", json=body)

    assert admin_client.post("/spaces", json=body | {"name": "Room B"}).status_code == 201


@pytest.mark.usefixtures("late_booking")
def test_time_zone_that_excludes_booking_is_refused(admin_client, office):
    response = admin_client.patch(f"/offices/{office.id}", json={"timeZone": "America/New_York"})

    assert response.status_code == 409
    assert "1 upcoming booking" in response.json["fields"]["timeZone"]
    assert reload(office).time_zone == "America/Chicago"


@pytest.mark.usefixtures("late_booking")
def test_time_zone_that_includes_every_booking_is_accepted(admin_client, office):
    response = admin_client.patch(f"/offices/{office.id}", json={"timeZone": "America/Denver"})

    assert response.status_code == 200
