from uuid import UUID

from apiflask import APIBlueprint

from keyhall.features.accounts.authentication import get_current_profile
from keyhall.features.confirmations import schemas, service

blueprint = APIBlueprint("confirmations", __name__)


@blueprint.put("/must-reads/<uuid:id>/confirmation")
@blueprint.input(schemas.ConfirmReadingRequest, arg_name="body")
@blueprint.output(schemas.MustReadState)
def confirm_reading(id: UUID, body: schemas.ConfirmReadingRequest) -> schemas.MustReadState:
    return service.confirm_reading(id, get_current_profile(), body.revision)


@blueprint.post("/must-reads/<uuid:id>/renewal")
@blueprint.output(schemas.MustReadState)
def renew_request(id: UUID) -> schemas.MustReadState:
    return service.renew_request(id, get_current_profile())
