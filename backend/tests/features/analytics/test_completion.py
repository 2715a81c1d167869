from keyhall.features.training.models import AssignmentStatus
from tests.features.accounts.factories import create_profile
from tests.features.analytics.factories import get_january_instant, get_report, get_trend
from tests.features.training.factories import create_assignment, create_course
from tests.support.paging import list_all_items


def complete_course(course, learner, day_of_month):
    completed_at = get_january_instant(day_of_month)
    create_assignment(course, learner, status=AssignmentStatus.COMPLETED, completed_at=completed_at)


def test_completion_covers_current_assignments_of_active_people(admin_client, admin):
    course = create_course(admin, [])
    complete_course(course, create_profile(), 2)
    complete_course(course, create_profile(), 8)
    create_assignment(course, create_profile())
    create_assignment(course, create_profile(), is_current=False)
    create_assignment(course, create_profile(active=False))

    (figures,) = get_report(admin_client)["courses"]

    # 2 of 3 is 66.7%; one of the two falls in the period.
    assert (figures["percent"], figures["completedInPeriodCount"]) == (67, 1)


def test_completion_trend_counts_each_day(admin_client, admin, agent):
    complete_course(create_course(admin, []), agent, 8)

    assert get_trend(admin_client, "completionCount") == [0, 0, 1, 0, 0, 0, 0]


def test_unassigned_course_has_no_percent(admin_client, admin):
    create_course(admin, [])

    assert get_report(admin_client)["courses"][0]["percent"] is None


def test_course_list_omits_drafts(admin_client, admin):
    create_course(admin, [], published=False)

    assert list_all_items(admin_client, "/analytics/courses") == []


def test_overdue_list_has_lapsed_assignments_of_active_people(admin_client, admin, agent, staff):
    course = create_course(admin, [])
    create_assignment(course, agent, due_at=get_january_instant(11))
    create_assignment(course, staff, due_at=get_january_instant(13))
    create_assignment(course, create_profile(active=False), due_at=get_january_instant(11))

    assignments = list_all_items(admin_client, "/analytics/overdue-assignments")

    assert [item["name"] for item in assignments] == [agent.name]
