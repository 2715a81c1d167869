from datetime import UTC, date, datetime, time
from uuid import uuid4
from zoneinfo import ZoneInfo

from keyhall.features.bookings.models import Booking, Space, SpaceKind
from tests.support.database import save

CHICAGO = ZoneInfo("America/Chicago")
TUESDAY = date(2027, 1, 12)


def get_instant(clock_time, day=TUESDAY):
    """Return the UTC instant of a wall-clock time in Chicago, such as "10:30"."""
    return datetime.combine(day, time.fromisoformat(clock_time), CHICAGO).astimezone(UTC)


def create_space(office, **values):
    defaults = {
        "office_id": office.id,
        "name": f"Room {uuid4().hex[:8]}",
        "kind": SpaceKind.ROOM,
        "capacity": 6,
        "floor": "1",
        "grid_x": 0,
        "grid_y": 0,
        "open_from": 8 * 60,
        "open_to": 18 * 60,
    }
    return save(Space(**defaults | values))


def create_booking(space, user, start, end, **values):
    return save(Booking(space_id=space.id, user_id=user.id, start=start, end=end, **values))


def post_booking(client, space, start, end, **values):
    body = {"spaceId": str(space.id), "start": start.isoformat(), "end": end.isoformat()}
    return client.post("/bookings", json=body | values)
