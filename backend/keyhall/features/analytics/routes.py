from uuid import UUID

from apiflask import APIBlueprint

from keyhall.core.access import require_admin
from keyhall.core.pagination import PageQuery
from keyhall.core.records import get_record
from keyhall.features.accounts.authentication import get_current_profile
from keyhall.features.analytics import schemas
from keyhall.features.analytics.service import (
    activity,
    assistant_usage,
    completion,
    dashboard,
    report,
    utilisation,
)
from keyhall.features.analytics.service.periods import Period, get_recent_period
from keyhall.features.bookings.models import Space

blueprint = APIBlueprint("analytics", __name__)


def get_period(day_count: int) -> Period:
    return get_recent_period(day_count, get_current_profile().time_zone)


@blueprint.get("/admin-dashboard")
@require_admin
@blueprint.output(schemas.AdminDashboard)
def get_dashboard() -> schemas.AdminDashboard:
    return dashboard.load_dashboard(get_current_profile())


@blueprint.get("/analytics")
@require_admin
@blueprint.input(schemas.PeriodQuery, location="query", arg_name="query")
@blueprint.output(schemas.AnalyticsReport)
def get_report(query: schemas.PeriodQuery) -> schemas.AnalyticsReport:
    return report.build_report(get_period(query.days))


@blueprint.get("/analytics/active-users")
@require_admin
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.ActiveUserPage)
def list_active_users(query: PageQuery) -> schemas.ActiveUserPage:
    page = activity.list_active_users(get_period(activity.WEEK_DAY_COUNT), query)
    return schemas.ActiveUserPage.model_validate(page)


@blueprint.get("/analytics/questions")
@require_admin
@blueprint.input(schemas.PeriodPageQuery, location="query", arg_name="query")
@blueprint.output(schemas.AssistantUsagePage)
def list_questions(query: schemas.PeriodPageQuery) -> schemas.AssistantUsagePage:
    page = assistant_usage.list_questions(get_period(query.days), query)
    return schemas.AssistantUsagePage.model_validate(page)


@blueprint.get("/analytics/chats")
@require_admin
@blueprint.input(schemas.ChatQuery, location="query", arg_name="query")
@blueprint.output(schemas.AssistantUsagePage)
def list_chats(query: schemas.ChatQuery) -> schemas.AssistantUsagePage:
    page = assistant_usage.list_chats(get_period(query.days), query)
    return schemas.AssistantUsagePage.model_validate(page)


@blueprint.get("/analytics/courses")
@require_admin
@blueprint.input(schemas.PeriodPageQuery, location="query", arg_name="query")
@blueprint.output(schemas.CourseCompletionPage)
def list_course_completion(query: schemas.PeriodPageQuery) -> schemas.CourseCompletionPage:
    return completion.list_courses(get_period(query.days), query)


@blueprint.get("/analytics/overdue-assignments")
@require_admin
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.OverdueAssignmentPage)
def list_overdue_assignments(query: PageQuery) -> schemas.OverdueAssignmentPage:
    return schemas.OverdueAssignmentPage.model_validate(completion.list_overdue_assignments(query))


@blueprint.get("/analytics/rooms")
@require_admin
@blueprint.input(schemas.PeriodPageQuery, location="query", arg_name="query")
@blueprint.output(schemas.RoomUtilisationPage)
def list_room_utilisation(query: schemas.PeriodPageQuery) -> schemas.RoomUtilisationPage:
    return utilisation.list_rooms(get_period(query.days), query)


@blueprint.get("/analytics/rooms/<uuid:id>/bookings")
@require_admin
@blueprint.input(schemas.PeriodPageQuery, location="query", arg_name="query")
@blueprint.output(schemas.CountedBookingPage)
def list_room_bookings(id: UUID, query: schemas.PeriodPageQuery) -> schemas.CountedBookingPage:
    page = utilisation.list_bookings(get_record(Space, id), get_period(query.days), query)
    return schemas.CountedBookingPage.model_validate(page)
