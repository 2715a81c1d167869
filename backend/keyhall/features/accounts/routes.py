from apiflask import APIBlueprint

from keyhall.core.access import allow_anonymous
from keyhall.features.accounts import schemas, service, sessions
from keyhall.features.accounts.authentication import get_current_profile, get_current_session_id
from keyhall.features.accounts.models import AuthSession

blueprint = APIBlueprint("accounts", __name__)


@blueprint.post("/auth/sign-in")
@allow_anonymous
@blueprint.input(schemas.SignInRequest, arg_name="body")
@blueprint.output(schemas.SignInResult)
def sign_in(body: schemas.SignInRequest) -> schemas.SignInResult:
    profile = service.verify_credentials(body.email, body.password)
    token = sessions.start_session(profile, body.device_name)
    return schemas.SignInResult(token=token, profile=schemas.Profile.from_model(profile))


@blueprint.post("/auth/sign-out")
@blueprint.output({}, status_code=204)
def sign_out() -> None:
    sessions.revoke_sessions(AuthSession.id == get_current_session_id())


@blueprint.get("/me")
@blueprint.output(schemas.Profile)
def get_own_profile() -> schemas.Profile:
    return schemas.Profile.from_model(get_current_profile())
