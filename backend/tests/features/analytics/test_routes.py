import pytest

from tests.features.analytics.factories import get_report
from tests.features.bookings.factories import create_space
from tests.support.database import assert_max_queries

LIST_NAMES = ["active-users", "questions", "chats", "courses", "overdue-assignments", "rooms"]
LIST_PATHS = [f"/analytics/{name}" for name in LIST_NAMES]


def test_empty_brokerage_has_no_percentages(admin_client):
    report = get_report(admin_client)

    assert (report["resolvedPercent"], report["utilisationPercent"]) == (None, None)


@pytest.mark.parametrize("days", [7, 30, 90])
def test_trend_has_each_day_of_period(admin_client, days):
    trend = get_report(admin_client, days)["trend"]

    assert (len(trend), trend[-1]["day"]) == (days, "2027-01-12")


@pytest.mark.parametrize("days", [0, 91, "week"])
def test_unsupported_period_is_refused(admin_client, days):
    assert admin_client.get("/analytics", query_string={"days": days}).status_code == 422


@pytest.mark.parametrize("path", ["/analytics", "/admin-dashboard", *LIST_PATHS])
def test_staff_are_refused(staff_client, path):
    assert staff_client.get(path).status_code == 403


@pytest.mark.parametrize("path", ["/admin-dashboard", *LIST_PATHS, "/analytics/rooms/{}/bookings"])
def test_route_runs_at_most_five_queries(admin_client, office, path):
    room = create_space(office)

    with assert_max_queries(5):
        response = admin_client.get(path.format(room.id))

    assert response.status_code == 200
