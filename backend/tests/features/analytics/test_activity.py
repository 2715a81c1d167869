from datetime import date, timedelta

from keyhall.features.analytics.models import ActiveDay
from tests.features.accounts.factories import create_office, create_profile
from tests.features.analytics.factories import create_active_days, get_report, get_trend
from tests.support.database import assert_max_queries, list_records
from tests.support.paging import list_all_items


def list_days(profile):
    return sorted(row.day for row in list_records(ActiveDay, ActiveDay.profile_id == profile.id))


def test_use_records_one_row_for_each_day(agent, agent_client, clock):
    for hour_count in (1, 1, 24):
        clock.shift(timedelta(hours=hour_count))
        agent_client.get("/me")

    assert list_days(agent) == [date(2027, 1, 12), date(2027, 1, 13)]


def test_request_soon_after_another_writes_no_activity(agent_client):
    with assert_max_queries(3):
        response = agent_client.get("/notifications")

    assert response.status_code == 200


def test_active_day_is_in_time_zone_of_office(create_client):
    profile = create_profile(office_id=create_office(time_zone="Asia/Tokyo").id)

    create_client(profile)

    assert list_days(profile) == [date(2027, 1, 13)]


def test_weekly_active_users_counts_each_person_once(admin_client, agent, other_agent):
    create_active_days(agent, 6, 7, 11)
    create_active_days(other_agent, 5)

    report = get_report(admin_client)

    # January 6 to 12: the agent and the admin. December 30 to January 5: the other agent.
    assert report["weeklyActiveUserCount"] == 2
    assert report["previousWeeklyActiveUserCount"] == 1


def test_weekly_active_trend_counts_visit_for_seven_days(admin_client, agent, other_agent):
    create_active_days(agent, 1, 2)
    create_active_days(other_agent, 7, 8)

    # The agent counts until January 8, the other agent from January 7, the admin on January 12.
    assert get_trend(admin_client, "weeklyActiveUserCount") == [1, 2, 2, 1, 1, 1, 2]


def test_active_users_list_has_people_of_last_seven_days(admin_client, agent, other_agent):
    create_active_days(agent, 5, 6, 11)
    create_active_days(other_agent, 5)

    users = list_all_items(admin_client, "/analytics/active-users", limit=1)

    assert [(user["name"], user["activeDayCount"], user["lastActiveDay"]) for user in users] == [
        ("Ada Admin", 1, "2027-01-12"),
        ("Avery Agent", 2, "2027-01-11"),
    ]
