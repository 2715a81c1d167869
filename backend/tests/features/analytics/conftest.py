import pytest

from tests.features.bookings.factories import get_instant


@pytest.fixture(autouse=True)
def tuesday_noon(time_machine):
    """The 7-day period is then Wednesday, January 6 to Tuesday, January 12, 2027, in Chicago."""
    time_machine.move_to(get_instant("12:00"))
