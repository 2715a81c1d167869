from datetime import date, datetime, timedelta

import pytest

from keyhall.features.bookings.models import BookingStatus, SpaceKind
from tests.features.accounts.factories import create_office
from tests.features.bookings.factories import TUESDAY, create_booking, create_space, get_instant
from tests.support.database import assert_max_queries

TEN, ELEVEN, NOON = get_instant("10:00"), get_instant("11:00"), get_instant("12:00")


def get_schedule(client, office, **query):
    return client.get("/spaces/schedule", query_string={"officeId": office.id, **query}).json


def get_alternatives(client, space, start, end):
    query = {"start": start.isoformat(), "end": end.isoformat()}
    return client.get(f"/spaces/{space.id}/alternatives", query_string=query).json


def parse_range(item):
    return datetime.fromisoformat(item["start"]), datetime.fromisoformat(item["end"])


def test_schedule_lists_only_active_spaces_of_the_office(agent_client, office, space):
    create_space(office, active=False)
    create_space(create_office())

    schedule = get_schedule(agent_client, office)

    assert [item["space"]["id"] for item in schedule["spaces"]] == [str(space.id)]


def test_schedule_lists_only_confirmed_bookings_of_the_day(agent_client, agent, office, space):
    booking = create_booking(space, agent, TEN, ELEVEN)
    create_booking(space, agent, ELEVEN, NOON, status=BookingStatus.CANCELLED)
    create_booking(space, agent, TEN + timedelta(days=1), ELEVEN + timedelta(days=1))

    bookings = get_schedule(agent_client, office)["spaces"][0]["bookings"]

    assert [(item["id"], item["isMine"]) for item in bookings] == [(str(booking.id), True)]


def test_booking_across_midnight_appears_on_the_second_day(agent_client, agent, office):
    space = create_space(office, open_from=0, open_to=24 * 60)
    wednesday = TUESDAY + timedelta(days=1)
    create_booking(space, agent, get_instant("23:00"), get_instant("01:00", wednesday))

    assert len(get_schedule(agent_client, office, day=wednesday)["spaces"][0]["bookings"]) == 1


def test_only_admins_see_who_booked(staff_client, admin_client, agent, office, space):
    create_booking(space, agent, TEN, ELEVEN)

    owner_names = [
        get_schedule(client, office)["spaces"][0]["bookings"][0]["ownerName"]
        for client in (staff_client, admin_client)
    ]

    assert owner_names == [None, agent.name]


def test_evening_booking_in_chicago_is_still_today_and_upcoming(agent_client, agent, office, clock):
    space = create_space(office, open_to=22 * 60)
    create_booking(space, agent, get_instant("20:00"), get_instant("21:00"))
    clock.move_to(get_instant("19:00"))

    schedule = get_schedule(agent_client, office)

    assert (schedule["day"], len(schedule["spaces"][0]["bookings"])) == (TUESDAY.isoformat(), 1)
    assert len(agent_client.get("/bookings").json["items"]) == 1


@pytest.mark.parametrize("day", [date(2027, 3, 14), date(2027, 11, 7)], ids=["spring", "autumn"])
def test_open_range_keeps_wall_clock_hours_on_daylight_saving_day(agent_client, office, space, day):
    (open_range,) = get_schedule(agent_client, office, day=day)["spaces"][0]["openRanges"]

    assert parse_range(open_range) == (get_instant("08:00", day), get_instant("18:00", day))


def test_closed_weekday_has_no_open_range(agent_client, office):
    create_space(office, open_weekdays=[6, 7])

    assert get_schedule(agent_client, office)["spaces"][0]["openRanges"] == []


def test_schedule_query_count(agent_client, agent, other_agent, office):
    for user in (agent, other_agent):
        create_booking(create_space(office), user, TEN, ELEVEN)

    with assert_max_queries(3):
        get_schedule(agent_client, office)


def test_nearest_range_moves_to_the_next_open_day(agent_client, agent, office):
    space = create_space(office, open_from=10 * 60, open_to=11 * 60, open_weekdays=[2, 5])
    create_booking(space, agent, TEN, ELEVEN)

    nearest_range = get_alternatives(agent_client, space, TEN, ELEVEN)["nearestRange"]

    assert parse_range(nearest_range) == (TEN + timedelta(days=3), ELEVEN + timedelta(days=3))


def test_other_spaces_are_free_open_rooms_of_the_office(agent_client, agent, office, space):
    create_space(office, name="Free")
    create_booking(create_space(office), agent, get_instant("10:30"), NOON)
    create_space(office, open_from=12 * 60)
    create_space(office, active=False)
    create_space(office, kind=SpaceKind.RESOURCE)
    create_space(create_office())

    other_spaces = get_alternatives(agent_client, space, TEN, ELEVEN)["otherSpaces"]

    assert [item["name"] for item in other_spaces] == ["Free"]


def test_other_spaces_that_seat_as_many_come_first(agent_client, office, space):
    for capacity in (5, 20, 8):
        create_space(office, capacity=capacity)

    other_spaces = get_alternatives(agent_client, space, TEN, ELEVEN)["otherSpaces"]

    assert [item["capacity"] for item in other_spaces] == [8, 20, 5]


def test_alternatives_query_count(agent_client, office, space):
    create_space(office)

    with assert_max_queries(4):
        get_alternatives(agent_client, space, TEN, ELEVEN)


def test_alternatives_refuse_an_overlong_range(agent_client, space):
    result = get_alternatives(agent_client, space, TEN, TEN + timedelta(days=36500))

    assert result["code"] == "booking_too_long"


def test_alternatives_to_resource_are_its_other_units(agent_client, office):
    projector = create_space(office, kind=SpaceKind.RESOURCE, name="Projector 1")
    for name in ("Projector", "Projector #2", "projector B", "Camera 1", "Drone"):
        create_space(office, kind=SpaceKind.RESOURCE, name=name)

    other_spaces = get_alternatives(agent_client, projector, TEN, ELEVEN)["otherSpaces"]

    assert {item["name"] for item in other_spaces} == {"Projector", "Projector #2", "projector B"}
