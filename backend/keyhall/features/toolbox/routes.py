from uuid import UUID

from apiflask import APIBlueprint

from keyhall.core.access import require_admin
from keyhall.core.pagination import PageQuery
from keyhall.core.records import get_record
from keyhall.features.accounts.authentication import get_current_profile
from keyhall.features.toolbox import schemas, service
from keyhall.features.toolbox.models import Resource

blueprint = APIBlueprint("toolbox", __name__)


@blueprint.get("/resources")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.ResourcePage)
def list_resources(query: PageQuery) -> schemas.ResourcePage:
    return schemas.ResourcePage.model_validate(service.list_resources(query))


@blueprint.get("/resources/<uuid:id>")
@blueprint.output(schemas.Resource)
def get_resource(id: UUID) -> schemas.Resource:
    return schemas.Resource.model_validate(get_record(Resource, id))


@blueprint.post("/resources")
@require_admin
@blueprint.input(schemas.CreateResourceRequest, arg_name="body")
@blueprint.output(schemas.Resource, status_code=201)
def create_resource(body: schemas.CreateResourceRequest) -> schemas.Resource:
    values = body.model_dump(exclude={"id"})
    resource = service.create_resource(body.id, get_current_profile(), values)
    return schemas.Resource.model_validate(resource)


@blueprint.patch("/resources/<uuid:id>")
@require_admin
@blueprint.input(schemas.UpdateResourceRequest, arg_name="body")
@blueprint.output(schemas.Resource)
def update_resource(id: UUID, body: schemas.UpdateResourceRequest) -> schemas.Resource:
    resource = get_record(Resource, id, lock=True)
    service.update_resource(resource, get_current_profile(), body.get_changes())
    return schemas.Resource.model_validate(resource)


@blueprint.delete("/resources/<uuid:id>")
@require_admin
@blueprint.output({}, status_code=204)
def delete_resource(id: UUID) -> None:
    service.delete_resource(get_record(Resource, id, lock=True), get_current_profile())
