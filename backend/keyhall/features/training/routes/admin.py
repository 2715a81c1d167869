from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from keyhall.core.access import require_admin
from keyhall.core.downloads import build_csv_response
from keyhall.core.openapi import describe_file_response
from keyhall.core.records import get_record
from keyhall.features.accounts.authentication import get_current_profile
from keyhall.features.training import schemas
from keyhall.features.training.models import Course
from keyhall.features.training.service import courses, modules, roster

blueprint = APIBlueprint("courses", __name__)


@blueprint.get("/courses")
@require_admin
@blueprint.input(schemas.CourseQuery, location="query", arg_name="query")
@blueprint.output(schemas.CoursePage)
def list_courses(query: schemas.CourseQuery) -> schemas.CoursePage:
    return courses.list_courses(query)


@blueprint.post("/courses")
@require_admin
@blueprint.input(schemas.CreateCourseRequest, arg_name="body")
@blueprint.output(schemas.Course, status_code=201)
def create_course(body: schemas.CreateCourseRequest) -> schemas.Course:
    values = body.model_dump(exclude={"id"})
    return courses.load_detail(courses.create_course(body.id, get_current_profile(), values))


@blueprint.get("/courses/<uuid:id>")
@require_admin
@blueprint.output(schemas.Course)
def get_course(id: UUID) -> schemas.Course:
    return courses.load_detail(get_record(Course, id))


@blueprint.patch("/courses/<uuid:id>")
@require_admin
@blueprint.input(schemas.UpdateCourseRequest, arg_name="body")
@blueprint.output(schemas.Course)
def update_course(id: UUID, body: schemas.UpdateCourseRequest) -> schemas.Course:
    return courses.load_detail(courses.update_course(id, get_current_profile(), body.get_changes()))


@blueprint.put("/courses/<uuid:id>/position")
@require_admin
@blueprint.input(schemas.MoveRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def move_course(id: UUID, body: schemas.MoveRequest) -> None:
    courses.move_course(id, body.index)


@blueprint.get("/courses/<uuid:id>/modules/<uuid:module_id>")
@require_admin
@blueprint.output(schemas.CourseModule)
def get_module(id: UUID, module_id: UUID) -> schemas.CourseModule:
    return schemas.CourseModule.model_validate(modules.get_module(id, module_id))


@blueprint.put("/courses/<uuid:id>/modules/<uuid:module_id>")
@require_admin
@blueprint.input(schemas.SaveModuleRequest, arg_name="body")
@blueprint.output(schemas.CourseModule)
def save_module(id: UUID, module_id: UUID, body: schemas.SaveModuleRequest) -> schemas.CourseModule:
    module = modules.save_module(id, module_id, get_current_profile(), body)
    return schemas.CourseModule.model_validate(module)


@blueprint.delete("/courses/<uuid:id>/modules/<uuid:module_id>")
@require_admin
@blueprint.output({}, status_code=204)
def archive_module(id: UUID, module_id: UUID) -> None:
    modules.archive_module(id, module_id, get_current_profile())


@blueprint.put("/courses/<uuid:id>/modules/<uuid:module_id>/position")
@require_admin
@blueprint.input(schemas.MoveRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def move_module(id: UUID, module_id: UUID, body: schemas.MoveRequest) -> None:
    modules.move_module(id, module_id, get_current_profile(), body.index)


@blueprint.post("/courses/<uuid:id>/assignments")
@require_admin
@blueprint.input(schemas.AssignCourseRequest, arg_name="body")
@blueprint.output(schemas.AffectedLearners)
def assign_course(id: UUID, body: schemas.AssignCourseRequest) -> schemas.AffectedLearners:
    learner_count = roster.assign_course(id, get_current_profile(), body)
    return schemas.AffectedLearners(learner_count=learner_count)


@blueprint.delete("/courses/<uuid:id>/audience")
@require_admin
@blueprint.input(schemas.CourseAudienceQuery, location="query", arg_name="query")
@blueprint.output({}, status_code=204)
def remove_audience(id: UUID, query: schemas.CourseAudienceQuery) -> None:
    roster.remove_audience(id, get_current_profile(), query.team_id)


@blueprint.get("/courses/<uuid:id>/assignments")
@require_admin
@blueprint.input(schemas.RosterQuery, location="query", arg_name="query")
@blueprint.output(schemas.RosterPage)
def list_roster(id: UUID, query: schemas.RosterQuery) -> schemas.RosterPage:
    return schemas.RosterPage.model_validate(roster.list_roster(get_record(Course, id), query))


@blueprint.get("/courses/<uuid:id>/assignments/export")
@require_admin
@blueprint.input(schemas.RosterFilter, location="query", arg_name="query")
@blueprint.doc(responses=describe_file_response("text/csv"))
def export_roster(id: UUID, query: schemas.RosterFilter) -> Response:
    is_selected = roster.match_roster(get_record(Course, id), query.status)
    return build_csv_response(
        "roster.csv", roster.CSV_HEADER, roster.generate_csv_rows(is_selected)
    )


@blueprint.post("/courses/<uuid:id>/reminders")
@require_admin
@blueprint.input(schemas.RemindLearnersRequest, arg_name="body")
@blueprint.output(schemas.AffectedLearners)
def remind_learners(id: UUID, body: schemas.RemindLearnersRequest) -> schemas.AffectedLearners:
    learner_count = roster.remind_learners(get_record(Course, id), get_current_profile(), body)
    return schemas.AffectedLearners(learner_count=learner_count)


@blueprint.patch("/assignments/<uuid:id>")
@require_admin
@blueprint.input(schemas.ExtendAssignmentRequest, arg_name="body")
@blueprint.output(schemas.RosterEntry)
def extend_assignment(id: UUID, body: schemas.ExtendAssignmentRequest) -> schemas.RosterEntry:
    assignment = roster.extend_assignment(id, get_current_profile(), body.due_date)
    return schemas.RosterEntry.model_validate(assignment)


@blueprint.delete("/assignments/<uuid:id>")
@require_admin
@blueprint.output({}, status_code=204)
def withdraw_assignment(id: UUID) -> None:
    roster.withdraw_assignment(id, get_current_profile())
