from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from keyhall.core.openapi import describe_file_response
from keyhall.core.pagination import PageQuery
from keyhall.core.pdf import build_pdf_response
from keyhall.features.accounts.authentication import get_current_profile
from keyhall.features.training import schemas
from keyhall.features.training.service import assignments, attempts, certificates, progress

blueprint = APIBlueprint("training", __name__)


@blueprint.get("/assignments")
@blueprint.input(schemas.AssignmentQuery, location="query", arg_name="query")
@blueprint.output(schemas.AssignmentPage)
def list_assignments(query: schemas.AssignmentQuery) -> schemas.AssignmentPage:
    page = assignments.list_assignments(get_current_profile(), query)
    return schemas.AssignmentPage.model_validate(page)


@blueprint.get("/training-summary")
@blueprint.output(schemas.TrainingSummary)
def get_training_summary() -> schemas.TrainingSummary:
    return assignments.summarize_training(get_current_profile())


@blueprint.get("/assignments/<uuid:id>")
@blueprint.output(schemas.Assignment)
def get_assignment(id: UUID) -> schemas.Assignment:
    return assignments.load_detail(id, get_current_profile())


@blueprint.get("/assignments/<uuid:id>/quizzes/<uuid:module_id>")
@blueprint.output(schemas.Quiz)
def get_quiz(id: UUID, module_id: UUID) -> schemas.Quiz:
    return assignments.load_quiz(id, module_id, get_current_profile())


@blueprint.get("/assignments/<uuid:id>/attempts")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.QuizAttemptPage)
def list_attempts(id: UUID, query: PageQuery) -> schemas.QuizAttemptPage:
    assignment = assignments.get_readable_assignment(id, get_current_profile())
    return schemas.QuizAttemptPage.model_validate(attempts.list_attempts(assignment, query))


@blueprint.get("/assignments/<uuid:id>/certificate")
@blueprint.doc(responses=describe_file_response("application/pdf"))
def download_certificate(id: UUID) -> Response:
    assignment = assignments.get_readable_assignment(id, get_current_profile())
    return build_pdf_response("certificate.pdf", certificates.render_certificate(assignment))


@blueprint.put("/progress")
@blueprint.input(schemas.ProgressRequest, arg_name="body")
@blueprint.output(schemas.ProgressResult)
def record_progress(body: schemas.ProgressRequest) -> schemas.ProgressResult:
    return progress.record_progress(get_current_profile(), body)
