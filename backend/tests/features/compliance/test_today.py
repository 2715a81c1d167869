from datetime import UTC, date, datetime, timedelta

import pytest

from keyhall.core.clock import get_current_time
from keyhall.features.compliance.service.today import MAX_ITEMS_PER_KIND
from tests.features.bookings.factories import create_booking, create_space
from tests.features.confirmations.factories import (
    confirm_reading,
    create_must_read_article,
    publish_must_read,
)
from tests.features.escalations.factories import create_escalation
from tests.features.licenses.factories import create_license
from tests.features.training.factories import build_quiz, create_assignment, create_course
from tests.support.database import assert_max_queries, save


def book_room(office, user, name, hour_count, **values):
    start = get_current_time() + timedelta(hours=hour_count)
    create_booking(
        create_space(office, name=name), user, start, start + timedelta(hours=1), **values
    )


def list_items(client, field_name="title"):
    return [item[field_name] for item in client.get("/today").json["items"]]


def list_missing_license_kinds(client):
    return client.get("/today").json["missingLicenseKinds"]


@pytest.fixture
def _staff_tasks(office, staff, agent, admin, admin_client):
    book_room(office, staff, "Boardroom", 2)
    create_escalation(agent, staff)
    create_assignment(create_course(admin, [build_quiz()], due_days=3), staff)
    publish_must_read(admin_client)
    create_must_read_article(admin_client)
    create_license(staff, 20)


@pytest.mark.usefixtures("_staff_tasks")
def test_every_kind_is_listed_in_order(staff_client):
    with assert_max_queries(3):
        kinds = list_items(staff_client, "kind")

    assert kinds == ["booking", "escalation", "training", "post", "article", "license"]


@pytest.mark.usefixtures("_staff_tasks")
def test_items_of_others_are_absent(admin_client):
    assert list_items(admin_client) == []


def test_distant_deadlines_are_absent(office, agent, admin, agent_client):
    book_room(office, agent, "Boardroom", 24 * 8)
    create_assignment(create_course(admin, [build_quiz()], due_days=30), agent)
    create_license(agent, 120)

    assert list_items(agent_client) == []


def test_only_next_booking_is_listed(office, agent, agent_client):
    book_room(office, agent, "Ended", -2)
    book_room(office, agent, "Cancelled", 1, status="cancelled")
    book_room(office, agent, "Later", 5)
    book_room(office, agent, "Next", 3)

    assert list_items(agent_client) == ["Next"]


def test_confirmed_post_is_absent(agent_client, staff_client):
    confirm_reading(agent_client, publish_must_read(staff_client))

    assert list_items(agent_client) == []


def test_agent_sees_no_escalation(agent, other_agent, agent_client):
    create_escalation(other_agent, agent)

    assert list_items(agent_client) == []


def test_long_list_is_cut_and_counted(agent, staff, staff_client):
    for _ in range(MAX_ITEMS_PER_KIND + 1):
        create_escalation(agent, staff)

    assert list_items(staff_client, "kindCount") == [MAX_ITEMS_PER_KIND + 1] * MAX_ITEMS_PER_KIND


def test_expiring_period_starts_on_office_date(create_client, agent, clock):
    # 7 PM on January 12 in Chicago; April 13 is 91 days later.
    clock.move_to(datetime(2027, 1, 13, 1, tzinfo=UTC))
    entry = create_license(agent)
    entry.expires_on = date(2027, 4, 13)
    save(entry)

    assert list_items(create_client(agent)) == []


def test_agent_is_asked_for_kind_that_is_not_on_file(agent, agent_client):
    create_license(agent)

    assert list_missing_license_kinds(agent_client) == ["insurance"]


def test_removed_license_counts_as_missing(agent, agent_client):
    agent_client.delete(f"/licenses/{create_license(agent).id}")

    assert list_missing_license_kinds(agent_client) == ["real_estate", "insurance"]


def test_staff_are_asked_for_no_license(staff_client):
    assert list_missing_license_kinds(staff_client) == []
