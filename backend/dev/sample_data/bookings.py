from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from random import Random
from typing import Any

from sqlalchemy import insert

from dev.sample_data.brokerage import Brokerage, read_seed_data
from keyhall.core.database import get_session
from keyhall.core.records import add_record
from keyhall.features.accounts.models import Profile
from keyhall.features.bookings.models import Booking, BookingSource, Space, SpaceKind
from keyhall.features.bookings.slots import ALL_WEEKDAYS, SLOT_DURATION, TimeRange

HISTORY_DAYS = 90
UPCOMING_DAYS = 7
# Free on every day, so that "book Room A tomorrow 2–3pm" works whenever it is tried.
FREE_SPACE_NAME = "Room A"
FREE_HOURS = (14, 15)
# Gives today's grid a free and a full tile.
TODAY_DEMAND_BY_SPACE = {"Room A": 0.0, "Closing Room": 1.0}
# Each test login's upcoming bookings: space name, days from today and starting hour.
LOGIN_BOOKINGS = {
    "Jordan Ellis": [("Room B", 0, 16), ("Closing Room", 1, 10), ("Drone Kit", 3, 9)],
    "Sofia Navarro": [("Room B", 1, 11), ("Photo Studio", 2, 16)],
    "Priya Raman": [("Room A", 2, 9)],
    "Marcus Bell": [("Photo Studio", 1, 10)],
    "Dana Whitfield": [("Boardroom", 1, 9)],
}


def create_space(brokerage: Brokerage, record: dict[str, Any]) -> Space:
    return add_record(
        Space(
            office=brokerage.offices[record["office"]],
            name=record["name"],
            kind=SpaceKind(record["kind"]),
            capacity=record["capacity"],
            floor=record["floor"],
            grid_x=record["cell"][0],
            grid_y=record["cell"][1],
            grid_width=record.get("width", 1),
            open_from=record["hours"][0] * 60,
            open_to=record["hours"][1] * 60,
            open_weekdays=record.get("weekdays", list(ALL_WEEKDAYS)),
            created_at=brokerage.now - timedelta(days=365),
        )
    )


def get_hour_range(space: Space, day: date, start_hour: int, end_hour: int) -> TimeRange:
    return TimeRange(
        datetime.combine(day, time(start_hour), space.time_zone),
        datetime.combine(day, time(end_hour), space.time_zone),
    )


def generate_ranges(space: Space, day: date, demand: float, random: Random) -> Iterator[TimeRange]:
    """`demand` is the probability that a booking starts in a free slot."""
    for open_range in space.opening_hours.list_open_ranges(day):
        start = open_range.start
        while start < open_range.end:
            if random.random() < demand:
                end = min(start + random.choice([2, 2, 3, 4]) * SLOT_DURATION, open_range.end)
                yield TimeRange(start, end)
                start = end
            else:
                start += SLOT_DURATION


def generate_bookings(
    brokerage: Brokerage, space: Space, demand: float
) -> Iterator[tuple[Profile, TimeRange]]:
    random = Random(space.name)
    today = brokerage.now.astimezone(space.time_zone).date()
    colleagues = [
        person
        for name, person in brokerage.people.items()
        if person.office_id == space.office_id and person.active and name not in LOGIN_BOOKINGS
    ]
    for day_offset in range(-HISTORY_DAYS, UPCOMING_DAYS + 1):
        day = today + timedelta(days=day_offset)
        reserved_ranges = []
        if space.name == FREE_SPACE_NAME:
            reserved_ranges.append(get_hour_range(space, day, *FREE_HOURS))
        for person_name, plans in LOGIN_BOOKINGS.items():
            for space_name, planned_offset, hour in plans:
                if (space_name, planned_offset) == (space.name, day_offset):
                    reserved_ranges.append(get_hour_range(space, day, hour, hour + 1))
                    yield brokerage.people[person_name], reserved_ranges[-1]
        day_demand = TODAY_DEMAND_BY_SPACE.get(space.name, demand) if day == today else demand
        for time_range in generate_ranges(space, day, day_demand, random):
            if not any(map(time_range.overlaps, reserved_ranges)):
                yield random.choice(colleagues), time_range


def seed_bookings(brokerage: Brokerage) -> None:
    for record in read_seed_data("spaces.json"):
        space = create_space(brokerage, record)
        bookings = generate_bookings(brokerage, space, record["demand"])
        rows = [
            {
                "space_id": space.id,
                "user_id": person.id,
                "start": time_range.start,
                "end": time_range.end,
                "created_via": BookingSource.APP if index % 5 else BookingSource.ASSISTANT,
                "created_at": min(time_range.start - timedelta(days=1), brokerage.now),
            }
            for index, (person, time_range) in enumerate(bookings)
        ]
        # With RETURNING, SQLAlchemy sends many rows in each statement.
        get_session().execute(insert(Booking).returning(Booking.id), rows)
