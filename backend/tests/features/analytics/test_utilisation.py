from datetime import UTC, date, datetime

import pytest

from keyhall.features.bookings.models import BookingStatus, SpaceKind
from tests.features.accounts.factories import create_office
from tests.features.analytics.factories import get_january_instant, get_report, get_trend
from tests.features.bookings.factories import create_booking, create_space, get_instant
from tests.support.paging import list_all_items

LAST_YEAR = datetime(2026, 1, 1, tzinfo=UTC)


def create_room(office, **values):
    return create_space(office, **{"created_at": LAST_YEAR} | values)


def book_room(room, user, day_of_month, start, end, **values):
    times = (get_january_instant(day_of_month, time) for time in (start, end))
    return create_booking(room, user, *times, **values)


def get_minutes(client, days=7):
    (room,) = get_report(client, days)["rooms"]
    return room["bookedMinutes"], room["openMinutes"]


def test_utilisation_divides_confirmed_by_open_minutes(admin_client, office, agent):
    room = create_room(office, open_weekdays=[1, 2, 3, 4, 5])
    book_room(room, agent, 6, "08:00", "12:00")
    book_room(room, agent, 12, "15:00", "16:00")
    book_room(room, agent, 7, "08:00", "12:00", status=BookingStatus.CANCELLED)
    book_room(room, agent, 5, "08:00", "12:00")
    book_room(room, agent, 13, "08:00", "12:00")

    # 240 + 60 minutes booked of 5 weekdays of 600 minutes.
    assert get_minutes(admin_client) == (300, 3000)
    assert get_report(admin_client)["utilisationPercent"] == 10
    assert get_trend(admin_client, "utilisationPercent") == [40, 0, 0, None, None, 0, 10]


def test_booking_across_period_start_is_clipped(admin_client, office, agent):
    room = create_room(office, open_from=0, open_to=1440)
    create_booking(room, agent, get_january_instant(5, "22:00"), get_january_instant(6, "01:00"))

    assert get_minutes(admin_client) == (60, 7 * 1440)


def test_days_are_those_of_room_office(admin_client, agent):
    room = create_room(create_office(time_zone="America/New_York"), open_from=0, open_to=1440)
    # 11 PM on January 5 in Chicago is midnight of January 6 in New York.
    book_room(room, agent, 5, "22:00", "23:30")

    assert get_minutes(admin_client) == (30, 7 * 1440)


@pytest.mark.parametrize(("day", "hour_count"), [(date(2027, 3, 14), 23), (date(2027, 11, 7), 25)])
def test_clock_change_alters_open_minutes(create_client, admin, office, clock, day, hour_count):
    create_room(office, open_from=0, open_to=1440)
    clock.move_to(get_instant("12:00", day))

    assert get_minutes(create_client(admin), days=1) == (0, hour_count * 60)


def test_room_counts_only_from_creation_to_archiving(admin_client, office):
    create_room(
        office,
        created_at=get_january_instant(7),
        archived_at=get_january_instant(10, "07:00"),
        active=False,
    )

    # January 7, 8 and 9.
    assert get_minutes(admin_client) == (0, 3 * 600)


def test_room_without_open_day_has_no_percent(admin_client, office):
    create_room(office, open_weekdays=[7])

    assert get_report(admin_client, days=1)["rooms"][0]["percent"] is None


def test_room_list_has_rooms_only_and_busiest_first(admin_client, office, agent):
    create_room(office, name="Attic")
    create_room(office, name="Drone", kind=SpaceKind.RESOURCE)
    book_room(create_room(office, name="Boardroom"), agent, 7, "08:00", "12:00")

    rooms = list_all_items(admin_client, "/analytics/rooms", days=7, limit=1)

    # 240 of 4,200 minutes is 5.7%.
    assert [(room["name"], room["percent"]) for room in rooms] == [("Boardroom", 6), ("Attic", 0)]


def test_booking_list_has_confirmed_bookings_of_period(admin_client, office, agent):
    room = create_room(office)
    booking = book_room(room, agent, 6, "08:00", "09:00")
    book_room(room, agent, 5, "08:00", "09:00")
    book_room(room, agent, 7, "08:00", "09:00", status=BookingStatus.CANCELLED)

    bookings = list_all_items(admin_client, f"/analytics/rooms/{room.id}/bookings", days=7)

    assert [item["id"] for item in bookings] == [str(booking.id)]
