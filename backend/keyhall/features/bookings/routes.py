from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from keyhall.core.access import require_admin
from keyhall.core.downloads import build_calendar_response
from keyhall.core.openapi import describe_file_response
from keyhall.core.pagination import PageQuery
from keyhall.features.accounts.authentication import get_current_profile
from keyhall.features.bookings import schemas
from keyhall.features.bookings.models import BookingSource
from keyhall.features.bookings.service import (
    availability,
    bookings,
    notifications,
    schedule,
    spaces,
)
from keyhall.features.bookings.slots import TimeRange

blueprint = APIBlueprint("bookings", __name__)


@blueprint.get("/spaces")
@blueprint.input(schemas.SpaceListQuery, location="query", arg_name="query")
@blueprint.output(schemas.SpacePage)
def list_spaces(query: schemas.SpaceListQuery) -> schemas.SpacePage:
    page = spaces.list_spaces(query.office_id, query, active=query.active)
    return schemas.SpacePage.model_validate(page)


@blueprint.post("/spaces")
@require_admin
@blueprint.input(schemas.CreateSpaceRequest, arg_name="body")
@blueprint.output(schemas.Space, status_code=201)
def create_space(body: schemas.CreateSpaceRequest) -> schemas.Space:
    values = body.model_dump(exclude={"id", "office_id"})
    space = spaces.create_space(body.id, get_current_profile(), body.office_id, values)
    return schemas.Space.model_validate(space)


@blueprint.get("/spaces/schedule")
@blueprint.input(schemas.ScheduleQuery, location="query", arg_name="query")
@blueprint.output(schemas.DaySchedule)
def get_day_schedule(query: schemas.ScheduleQuery) -> schemas.DaySchedule:
    return schedule.get_day_schedule(get_current_profile(), query.office_id, query.day)


@blueprint.get("/spaces/<uuid:id>")
@blueprint.output(schemas.SpaceDetail)
def get_space(id: UUID) -> schemas.SpaceDetail:
    return schemas.SpaceDetail.model_validate(availability.get_space(id))


@blueprint.patch("/spaces/<uuid:id>")
@require_admin
@blueprint.input(schemas.UpdateSpaceRequest, arg_name="body")
@blueprint.output(schemas.Space)
def update_space(id: UUID, body: schemas.UpdateSpaceRequest) -> schemas.Space:
    space = spaces.update_space(
        id, get_current_profile(), body.get_changes(), body.affected_booking_count
    )
    return schemas.Space.model_validate(space)


@blueprint.post("/spaces/<uuid:id>/affected-bookings")
@require_admin
@blueprint.input(schemas.SpaceChanges, arg_name="body")
@blueprint.output(schemas.AffectedBookings)
def preview_affected_bookings(id: UUID, body: schemas.SpaceChanges) -> schemas.AffectedBookings:
    """List the bookings that these changes would cancel, without changing anything."""
    return spaces.preview_affected_bookings(id, body.get_changes())


@blueprint.get("/spaces/<uuid:id>/alternatives")
@blueprint.input(schemas.TimeRangeQuery, location="query", arg_name="query")
@blueprint.output(schemas.BookingAlternatives)
def find_alternatives(id: UUID, query: schemas.TimeRangeQuery) -> schemas.BookingAlternatives:
    alternatives = availability.find_alternatives(
        availability.get_space(id), TimeRange(query.start, query.end)
    )
    return schemas.BookingAlternatives.model_validate(alternatives)


@blueprint.get("/bookings")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.BookingPage)
def list_upcoming_bookings(query: PageQuery) -> schemas.BookingPage:
    """List the caller's confirmed bookings that have not ended, earliest first."""
    page = bookings.list_upcoming_bookings(get_current_profile(), query)
    return schemas.BookingPage.model_validate(page)


@blueprint.post("/bookings")
@blueprint.input(schemas.CreateBookingRequest, arg_name="body")
@blueprint.output(schemas.Booking, status_code=201)
def create_booking(body: schemas.CreateBookingRequest) -> schemas.Booking:
    time_range = TimeRange(body.start, body.end)
    booking = bookings.create_booking(
        body.id, get_current_profile(), body.space_id, time_range, BookingSource.APP
    )
    return schemas.Booking.model_validate(booking)


@blueprint.post("/bookings/<uuid:id>/cancel")
@blueprint.output(schemas.Booking)
def cancel_booking(id: UUID) -> schemas.Booking:
    return schemas.Booking.model_validate(bookings.cancel_booking(id, get_current_profile()))


@blueprint.get("/bookings/<uuid:id>/calendar")
@blueprint.doc(responses=describe_file_response("text/calendar"))
def download_booking_calendar(id: UUID) -> Response:
    booking = bookings.get_managed_booking(id, get_current_profile())
    return build_calendar_response(
        booking.id,
        summary=booking.space.name,
        start=booking.start,
        end=booking.end,
        location=notifications.format_location(booking.space),
    )
