import pytest

from tests.features.bookings.factories import create_space, get_instant


@pytest.fixture
def app(app, clock):
    """The app on a Tuesday at 9:10 AM in Chicago."""
    clock.move_to(get_instant("09:10"))
    return app


@pytest.fixture
def space(office):
    return create_space(office, name="Room A")
