from uuid import UUID

from apiflask import APIBlueprint

from keyhall.core.access import require_admin
from keyhall.features.accounts import schemas
from keyhall.features.accounts.authentication import get_current_profile
from keyhall.features.accounts.service import invitations

blueprint = APIBlueprint("invitations", __name__)


@blueprint.get("/invitations")
@require_admin
@blueprint.input(schemas.InvitationQuery, location="query", arg_name="query")
@blueprint.output(schemas.InvitationPage)
def list_invitations(query: schemas.InvitationQuery) -> schemas.InvitationPage:
    return schemas.InvitationPage.model_validate(invitations.list_invitations(query))


@blueprint.post("/invitations")
@require_admin
@blueprint.input(schemas.CreateInvitationRequest, arg_name="body")
@blueprint.output(schemas.Invitation, status_code=201)
def create_invitation(body: schemas.CreateInvitationRequest) -> schemas.Invitation:
    invitation = invitations.create_invitation(body, get_current_profile())
    return schemas.Invitation.model_validate(invitation)


@blueprint.post("/invitations/<uuid:id>/resend")
@require_admin
@blueprint.output(schemas.Invitation)
def resend_invitation(id: UUID) -> schemas.Invitation:
    invitation = invitations.resend_invitation(id, get_current_profile())
    return schemas.Invitation.model_validate(invitation)


@blueprint.delete("/invitations/<uuid:id>")
@require_admin
@blueprint.output({}, status_code=204)
def revoke_invitation(id: UUID) -> None:
    invitations.revoke_invitation(id, get_current_profile())
