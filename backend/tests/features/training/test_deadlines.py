from datetime import UTC, date, datetime

import pytest

from tests.features.accounts.factories import create_office
from tests.features.training.factories import create_assignment
from tests.support.database import reload

DUE_DATE = date(2027, 7, 15)
CHICAGO_DUE_AT = datetime(2027, 7, 16, 4, 59, 59, tzinfo=UTC)
HONOLULU_DUE_AT = datetime(2027, 7, 16, 9, 59, 59, tzinfo=UTC)


@pytest.fixture
def app(app, clock):
    clock.move_to(datetime(2027, 7, 1, tzinfo=UTC))
    return app


@pytest.fixture
def assignment(course, agent):
    return create_assignment(course, agent, due_date=DUE_DATE, due_at=CHICAGO_DUE_AT)


def set_honolulu_time_zone(client, office):
    client.patch(f"/offices/{office.id}", json={"timeZone": "Pacific/Honolulu"})


def test_deadline_follows_learner_to_another_office(admin_client, agent, assignment):
    office = create_office(time_zone="Pacific/Honolulu")

    admin_client.patch(f"/profiles/{agent.id}", json={"officeId": str(office.id)})

    assert reload(assignment).due_at == HONOLULU_DUE_AT


def test_deadline_follows_office_time_zone(admin_client, office, assignment):
    set_honolulu_time_zone(admin_client, office)

    assert reload(assignment).due_at == HONOLULU_DUE_AT


def test_time_zone_of_another_office_leaves_deadline(admin_client, assignment):
    set_honolulu_time_zone(admin_client, create_office())

    assert reload(assignment).due_at == CHICAGO_DUE_AT


def test_time_zone_change_leaves_missed_deadline(admin_client, office, assignment, clock):
    clock.move_to(datetime(2027, 7, 16, 6, tzinfo=UTC))

    set_honolulu_time_zone(admin_client, office)

    assert reload(assignment).due_at == CHICAGO_DUE_AT
