from uuid import UUID

from apiflask import APIBlueprint

from keyhall.core.pagination import PageQuery
from keyhall.features.accounts.authentication import get_current_profile
from keyhall.features.drafts import schemas, service, wording

blueprint = APIBlueprint("drafts", __name__)


@blueprint.get("/drafts")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.DraftPage)
def list_drafts(query: PageQuery) -> schemas.DraftPage:
    return schemas.DraftPage.model_validate(service.list_drafts(get_current_profile(), query))


@blueprint.post("/drafts")
@blueprint.input(schemas.CreateDraftRequest, arg_name="body")
@blueprint.output(schemas.Draft, status_code=201)
def create_draft(body: schemas.CreateDraftRequest) -> schemas.Draft:
    draft = service.create_draft(body.id, get_current_profile(), body.kind, body.text)
    return schemas.Draft.model_validate(draft)


@blueprint.get("/drafts/<uuid:id>")
@blueprint.output(schemas.Draft)
def get_draft(id: UUID) -> schemas.Draft:
    return schemas.Draft.model_validate(service.get_own_draft(id, get_current_profile()))


@blueprint.patch("/drafts/<uuid:id>")
@blueprint.input(schemas.DraftTextRequest, arg_name="body")
@blueprint.output(schemas.Draft)
def update_draft(id: UUID, body: schemas.DraftTextRequest) -> schemas.Draft:
    return schemas.Draft.model_validate(service.update_draft(id, get_current_profile(), body.text))


@blueprint.delete("/drafts/<uuid:id>")
@blueprint.output({}, status_code=204)
def delete_draft(id: UUID) -> None:
    service.delete_draft(id, get_current_profile())


@blueprint.post("/wording-checks")
@blueprint.input(schemas.DraftTextRequest, arg_name="body")
@blueprint.output(schemas.WordingCheck)
def check_wording(body: schemas.DraftTextRequest) -> schemas.WordingCheck:
    return schemas.WordingCheck(flags=wording.check_wording(body.text))
