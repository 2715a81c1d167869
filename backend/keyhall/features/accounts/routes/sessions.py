"""The signed-in user's own account and devices."""

from uuid import UUID

from apiflask import APIBlueprint

from keyhall.core.pagination import PageQuery
from keyhall.features.accounts import schemas
from keyhall.features.accounts.authentication import get_current_profile, get_current_session_id
from keyhall.features.accounts.models import AuthSession
from keyhall.features.accounts.routes import limits
from keyhall.features.accounts.service import credentials, devices
from keyhall.features.accounts.service.sessions import revoke_sessions

blueprint = APIBlueprint("accounts", __name__)


@blueprint.get("/me")
@blueprint.output(schemas.Profile)
def get_own_profile() -> schemas.Profile:
    return schemas.Profile.from_model(get_current_profile())


@blueprint.post("/auth/change-password")
@blueprint.input(schemas.ChangePasswordRequest, arg_name="body")
@blueprint.output({}, status_code=204)
@limits.limit_password_changes
def change_password(body: schemas.ChangePasswordRequest) -> None:
    credentials.change_password(
        get_current_profile(), body.current_password, body.new_password, get_current_session_id()
    )


@blueprint.post("/auth/sign-out")
@blueprint.output({}, status_code=204)
def sign_out() -> None:
    revoke_sessions(AuthSession.id == get_current_session_id())


@blueprint.post("/auth/sign-out-others")
@blueprint.output({}, status_code=204)
def sign_out_other_devices() -> None:
    devices.revoke_other_sessions(get_current_profile(), get_current_session_id())


@blueprint.get("/auth/sessions")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.DeviceSessionPage)
def list_sessions(query: PageQuery) -> schemas.DeviceSessionPage:
    page = devices.list_sessions(get_current_profile(), get_current_session_id(), query)
    return schemas.DeviceSessionPage.model_validate(page)


@blueprint.delete("/auth/sessions/<uuid:id>")
@blueprint.output({}, status_code=204)
def revoke_session(id: UUID) -> None:
    devices.revoke_own_session(get_current_profile(), id)
