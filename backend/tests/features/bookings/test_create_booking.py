from collections import Counter
from datetime import date, timedelta
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from keyhall.core.database import open_transaction
from keyhall.features.bookings.errors import SlotTakenError
from keyhall.features.bookings.models import Booking, BookingSource, BookingStatus, Space
from keyhall.features.bookings.service import availability, bookings
from keyhall.features.bookings.slots import TimeRange
from tests.features.accounts.factories import create_office, create_profile
from tests.features.bookings.factories import (
    TUESDAY,
    create_booking,
    create_space,
    get_instant,
    post_booking,
)
from tests.support.concurrency import run_concurrently
from tests.support.database import assert_max_queries, list_records

TEN, ELEVEN, NOON = get_instant("10:00"), get_instant("11:00"), get_instant("12:00")


def test_booking_is_confirmed_and_created_via_app(agent_client, space):
    response = post_booking(agent_client, space, TEN, ELEVEN, createdVia="assistant")

    assert response.status_code == 201
    assert (response.json["status"], response.json["createdVia"]) == ("confirmed", "app")


@pytest.mark.parametrize(
    ("start", "end", "expected_code"),
    [
        ("11:00", "10:00", "booking_end_not_after_start"),
        ("10:00", "10:00", "booking_end_not_after_start"),
        ("10:15", "11:00", "booking_off_boundary"),
        ("10:00", "11:00:01", "booking_off_boundary"),
        ("10:00", "14:30", "booking_too_long"),
        ("08:30", "10:00", "booking_in_past"),
        ("17:30", "18:30", "booking_outside_hours"),
    ],
)
def test_each_rule_has_its_own_code(agent_client, space, start, end, expected_code):
    response = post_booking(agent_client, space, get_instant(start), get_instant(end))

    assert (response.status_code, response.json["code"]) == (422, expected_code)


@pytest.mark.parametrize(
    ("start", "end"),
    [("09:00", "09:30"), ("10:00", "14:00"), ("17:30", "18:00")],
    ids=["running slot", "four hours", "last slot"],
)
def test_range_at_a_limit_is_accepted(agent_client, space, start, end):
    response = post_booking(agent_client, space, get_instant(start), get_instant(end))

    assert response.status_code == 201


def test_closed_weekday_is_refused(agent_client, office):
    space = create_space(office, open_weekdays=[1, 3])

    assert post_booking(agent_client, space, TEN, ELEVEN).json["code"] == "booking_outside_hours"


def test_archived_space_is_refused(agent_client, office):
    space = create_space(office, active=False)

    assert post_booking(agent_client, space, TEN, ELEVEN).json["code"] == "space_archived"


def test_instant_without_offset_is_refused(agent_client, space):
    response = post_booking(agent_client, space, TEN.replace(tzinfo=None), ELEVEN)

    assert list(response.json["fields"]) == ["start"]


def test_overlap_answers_slot_just_taken(agent_client, other_agent, space):
    create_booking(space, other_agent, TEN, ELEVEN)

    response = post_booking(agent_client, space, get_instant("10:30"), get_instant("11:30"))

    assert response.status_code == 409
    assert response.json == {"code": "slot_taken", "message": "Slot just taken"}


def test_back_to_back_bookings_are_accepted(agent_client, other_agent, space):
    create_booking(space, other_agent, TEN, ELEVEN)

    assert post_booking(agent_client, space, ELEVEN, NOON).status_code == 201


def test_cancelled_booking_frees_its_slots(agent_client, other_agent, space):
    create_booking(space, other_agent, TEN, ELEVEN, status=BookingStatus.CANCELLED)

    assert post_booking(agent_client, space, TEN, ELEVEN).status_code == 201


def test_database_rejects_overlap_without_the_service(agent, space):
    create_booking(space, agent, TEN, NOON)

    with pytest.raises(IntegrityError, match="ex_bookings_overlap"):
        create_booking(space, agent, ELEVEN, NOON)


def test_one_of_fifty_concurrent_overlapping_requests_succeeds(create_client, space):
    requests = [
        partial(
            post_booking,
            create_client(create_profile()),
            space,
            TEN + timedelta(minutes=30 * (index % 4)),
            NOON + timedelta(minutes=30 * (index % 3)),
        )
        for index in range(50)
    ]

    responses = run_concurrently(requests)

    outcomes = Counter((item.status_code, item.json.get("message")) for item in responses)
    assert outcomes == {(201, None): 1, (409, "Slot just taken"): 49}


def test_concurrent_retries_return_the_same_booking(agent_client, space):
    request = partial(post_booking, agent_client, space, TEN, ELEVEN, id=str(uuid4()))

    responses = run_concurrently([request] * 5)

    assert [response.status_code for response in responses] == [201] * 5
    assert len(list_records(Booking)) == 1


def test_retry_after_the_slot_has_ended_returns_the_booking(agent_client, space, clock):
    request = partial(post_booking, agent_client, space, TEN, ELEVEN, id=str(uuid4()))
    first_response = request()
    clock.move_to(NOON)

    assert request().json == first_response.json


def test_retry_with_another_range_returns_the_first_booking(agent_client, space):
    booking_id = str(uuid4())
    first_response = post_booking(agent_client, space, TEN, ELEVEN, id=booking_id)

    response = post_booking(agent_client, space, ELEVEN, NOON, id=booking_id)

    assert response.json == first_response.json


def test_create_query_count(agent_client, space):
    with assert_max_queries(5):
        post_booking(agent_client, space, TEN, ELEVEN)


def test_id_of_another_users_booking_is_refused(agent_client, other_agent, space):
    booking = create_booking(space, other_agent, TEN, ELEVEN)

    response = post_booking(agent_client, space, TEN, ELEVEN, id=str(booking.id))

    assert response.json["code"] == "id_in_use"


def test_transaction_stays_usable_after_a_conflict(app, agent, space):
    create_booking(space, agent, TEN, ELEVEN)
    time_range = TimeRange(TEN, ELEVEN)

    with open_transaction(app) as session:
        with pytest.raises(SlotTakenError):
            bookings.create_booking(uuid4(), agent, space.id, time_range, BookingSource.ASSISTANT)
        alternatives = availability.find_alternatives(session.get(Space, space.id), time_range)

    assert alternatives.nearest_range == TimeRange(ELEVEN, NOON)


def test_check_availability_reports_overlap(app, agent, space):
    create_booking(space, agent, TEN, ELEVEN)

    with open_transaction(app) as session, pytest.raises(SlotTakenError):
        availability.check_availability(session.get(Space, space.id), TimeRange(TEN, NOON))


def test_last_slot_before_midnight_is_accepted(agent_client, office):
    space = create_space(office, open_to=24 * 60)
    midnight = get_instant("00:00", TUESDAY + timedelta(days=1))

    assert post_booking(agent_client, space, get_instant("23:30"), midnight).status_code == 201


def test_boundaries_follow_the_office_time_zone(agent_client):
    space = create_space(create_office(time_zone="Asia/Kathmandu"), open_from=0, open_to=24 * 60)

    on_utc_hour = post_booking(agent_client, space, TEN, ELEVEN)
    on_local_hour = post_booking(agent_client, space, get_instant("10:15"), get_instant("11:15"))

    assert (on_utc_hour.json["code"], on_local_hour.status_code) == ("booking_off_boundary", 201)


@pytest.mark.parametrize("day", [date(2027, 3, 14), date(2027, 11, 7)], ids=["spring", "autumn"])
def test_opening_time_holds_on_daylight_saving_day(agent_client, space, day):
    opening_time = get_instant("08:00", day)

    early = post_booking(agent_client, space, get_instant("07:30", day), opening_time)
    on_time = post_booking(agent_client, space, opening_time, get_instant("08:30", day))

    assert (early.json["code"], on_time.status_code) == ("booking_outside_hours", 201)


def test_duration_limit_counts_the_repeated_hour(agent_client, office):
    space = create_space(office, open_from=0)
    day = date(2027, 11, 7)

    response = post_booking(
        agent_client, space, get_instant("00:00", day), get_instant("04:00", day)
    )

    assert response.json["code"] == "booking_too_long"
