from uuid import UUID

from apiflask import APIBlueprint

from keyhall.core.access import require_admin, require_staff
from keyhall.core.pagination import PageQuery
from keyhall.core.records import get_record
from keyhall.features.accounts.authentication import get_current_profile
from keyhall.features.escalations import schemas
from keyhall.features.escalations.models import Escalation, EscalationRoute
from keyhall.features.escalations.service import (
    assignees,
    handling,
    reading,
    route_management,
    teaching,
    unanswered,
)
from keyhall.features.knowledge.service.articles import get_readable_article

blueprint = APIBlueprint("escalations", __name__)


def serialize_detail(escalation: Escalation) -> schemas.EscalationDetail:
    detail = schemas.EscalationDetail.model_validate(escalation)
    detail.can_handle = reading.can_handle_escalation(get_current_profile(), escalation)
    if detail.can_handle and escalation.article:
        detail.taught_article = schemas.EscalationArticle.model_validate(escalation.article)
    return detail


@blueprint.get("/escalations")
@require_staff
@blueprint.input(schemas.InboxQuery, location="query", arg_name="query")
@blueprint.output(schemas.EscalationPage)
def list_inbox(query: schemas.InboxQuery) -> schemas.EscalationPage:
    return schemas.EscalationPage.model_validate(reading.list_inbox(get_current_profile(), query))


@blueprint.get("/me/escalations")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.EscalationPage)
def list_requested_escalations(query: PageQuery) -> schemas.EscalationPage:
    page = reading.list_requested_escalations(get_current_profile(), query)
    return schemas.EscalationPage.model_validate(page)


@blueprint.get("/escalations/<uuid:id>")
@blueprint.output(schemas.EscalationDetail)
def get_escalation(id: UUID) -> schemas.EscalationDetail:
    return serialize_detail(reading.get_readable_escalation(id, get_current_profile()))


@blueprint.post("/escalations/<uuid:id>/reply")
@require_staff
@blueprint.input(schemas.ReplyToEscalationRequest, arg_name="body")
@blueprint.output(schemas.EscalationDetail)
def reply_to_escalation(
    id: UUID, body: schemas.ReplyToEscalationRequest
) -> schemas.EscalationDetail:
    return serialize_detail(handling.reply_to_escalation(id, get_current_profile(), body.text))


@blueprint.post("/escalations/<uuid:id>/resolve")
@require_staff
@blueprint.output(schemas.EscalationDetail)
def resolve_escalation(id: UUID) -> schemas.EscalationDetail:
    return serialize_detail(handling.resolve_escalation(id, get_current_profile()))


@blueprint.post("/escalations/<uuid:id>/reassign")
@require_staff
@blueprint.input(schemas.ReassignEscalationRequest, arg_name="body")
@blueprint.output(schemas.EscalationDetail)
def reassign_escalation(
    id: UUID, body: schemas.ReassignEscalationRequest
) -> schemas.EscalationDetail:
    escalation = handling.reassign_escalation(
        id, get_current_profile(), assignee_id=body.assignee_id, route_id=body.route_id
    )
    return serialize_detail(escalation)


@blueprint.post("/escalations/<uuid:id>/phrasing")
@require_staff
@blueprint.input(schemas.AttachQuestionRequest, arg_name="body")
@blueprint.output(schemas.EscalationDetail)
def attach_question(id: UUID, body: schemas.AttachQuestionRequest) -> schemas.EscalationDetail:
    handler = get_current_profile()
    escalation = reading.lock_handled_escalation(id, handler)
    article = get_readable_article(body.article_id, handler)
    teaching.attach_question(escalation, article, handler, body.question)
    return serialize_detail(escalation)


@blueprint.post("/escalations/<uuid:id>/draft-article")
@require_staff
@blueprint.input(schemas.DraftArticleRequest, arg_name="body")
@blueprint.output(schemas.EscalationDetail)
def create_draft_article(id: UUID, body: schemas.DraftArticleRequest) -> schemas.EscalationDetail:
    handler = get_current_profile()
    escalation = reading.lock_handled_escalation(id, handler)
    teaching.create_draft_article(escalation, handler, body)
    return serialize_detail(escalation)


@blueprint.get("/unanswered-questions")
@require_admin
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.UnansweredQuestionPage)
def list_unanswered_questions(query: PageQuery) -> schemas.UnansweredQuestionPage:
    return schemas.UnansweredQuestionPage.model_validate(
        unanswered.list_unanswered_questions(query)
    )


@blueprint.get("/escalation-routes")
@require_staff
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.EscalationRoutePage)
def list_routes(query: PageQuery) -> schemas.EscalationRoutePage:
    return schemas.EscalationRoutePage.model_validate(route_management.list_routes(query))


@blueprint.post("/escalation-routes")
@require_admin
@blueprint.input(schemas.CreateEscalationRouteRequest, arg_name="body")
@blueprint.output(schemas.EscalationRoute, status_code=201)
def create_route(body: schemas.CreateEscalationRouteRequest) -> schemas.EscalationRoute:
    route = route_management.create_route(body.id, get_current_profile(), body)
    return schemas.EscalationRoute.model_validate(route)


@blueprint.get("/escalation-routes/<uuid:id>")
@require_admin
@blueprint.output(schemas.EscalationRoute)
def get_route(id: UUID) -> schemas.EscalationRoute:
    return schemas.EscalationRoute.model_validate(get_record(EscalationRoute, id))


@blueprint.put("/escalation-routes/<uuid:id>")
@require_admin
@blueprint.input(schemas.EscalationRouteValues, arg_name="body")
@blueprint.output(schemas.EscalationRoute)
def update_route(id: UUID, body: schemas.EscalationRouteValues) -> schemas.EscalationRoute:
    route = route_management.update_route(id, get_current_profile(), body)
    return schemas.EscalationRoute.model_validate(route)


@blueprint.delete("/escalation-routes/<uuid:id>")
@require_admin
@blueprint.output({}, status_code=204)
def delete_route(id: UUID) -> None:
    route_management.delete_route(id, get_current_profile())


@blueprint.get("/escalation-assignees")
@require_staff
@blueprint.input(schemas.AssigneeQuery, location="query", arg_name="query")
@blueprint.output(schemas.EscalationAssigneePage)
def list_assignees(query: schemas.AssigneeQuery) -> schemas.EscalationAssigneePage:
    return schemas.EscalationAssigneePage.model_validate(assignees.list_assignees(query))


@blueprint.get("/escalation-assignees/<uuid:id>")
@require_staff
@blueprint.output(schemas.EscalationAssignee)
def get_assignee(id: UUID) -> schemas.EscalationAssignee:
    return schemas.EscalationAssignee.model_validate(assignees.get_assignee(id))


@blueprint.put("/escalation-assignees/<uuid:id>/availability")
@require_staff
@blueprint.input(schemas.SetAvailabilityRequest, arg_name="body")
@blueprint.output(schemas.EscalationAssignee)
def set_availability(id: UUID, body: schemas.SetAvailabilityRequest) -> schemas.EscalationAssignee:
    assignees.set_availability(id, get_current_profile(), is_available=body.is_available)
    return schemas.EscalationAssignee.model_validate(assignees.get_assignee(id))
