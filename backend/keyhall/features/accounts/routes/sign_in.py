"""The routes that a signed-out user calls."""

from apiflask import APIBlueprint
from flask import Response

from keyhall.core.access import allow_anonymous
from keyhall.core.error_handlers import build_error_response
from keyhall.core.services import get_services
from keyhall.features.accounts import schemas
from keyhall.features.accounts.errors import InvalidCodeError
from keyhall.features.accounts.models import Profile
from keyhall.features.accounts.routes import limits
from keyhall.features.accounts.service import codes, credentials, sessions, sso
from keyhall.features.accounts.service.emails import find_invitation, find_profile

blueprint = APIBlueprint("sign_in", __name__, url_prefix="/auth")


def complete_sign_in(profile: Profile, device_name: str) -> schemas.SignInResult:
    token = sessions.start_session(profile, device_name)
    return schemas.SignInResult(token=token, profile=schemas.Profile.from_model(profile))


def refuse_code() -> Response:
    """Raising would roll back the count of wrong attempts."""
    return build_error_response(InvalidCodeError())


@blueprint.get("/options")
@allow_anonymous
@blueprint.output(schemas.SignInOptions)
def get_sign_in_options() -> schemas.SignInOptions:
    return schemas.SignInOptions(has_sso=get_services().identity_verifier is not None)


@blueprint.post("/sign-in")
@allow_anonymous
@blueprint.input(schemas.SignInRequest, arg_name="body")
@blueprint.output(schemas.SignInResult)
@limits.limit_sign_in
def sign_in(body: schemas.SignInRequest) -> schemas.SignInResult:
    profile = credentials.verify_credentials(body.email, body.password)
    return complete_sign_in(profile, body.device_name)


@blueprint.post("/codes")
@allow_anonymous
@blueprint.input(schemas.SendCodeRequest, arg_name="body")
@blueprint.output({}, status_code=204)
@limits.limit_codes_per_email
@limits.limit_per_ip_address
def send_code(body: schemas.SendCodeRequest) -> None:
    codes.send_code(body.email)


@blueprint.post("/verify-code")
@allow_anonymous
@blueprint.input(schemas.VerifyCodeRequest, arg_name="body")
@blueprint.output(schemas.VerifiedAddress)
def verify_code(body: schemas.VerifyCodeRequest) -> schemas.VerifiedAddress | Response:
    """Check a code without using it up."""
    if not codes.check_code(body.email, body.code):
        return refuse_code()
    invitation = find_invitation(body.email)
    return schemas.VerifiedAddress(
        is_new_account=find_profile(body.email) is None, name=invitation.name if invitation else ""
    )


@blueprint.post("/set-password")
@allow_anonymous
@blueprint.input(schemas.SetPasswordRequest, arg_name="body")
@blueprint.output(schemas.SignInResult)
def set_password(body: schemas.SetPasswordRequest) -> schemas.SignInResult | Response:
    """Use a code to create an account or reset its password, and sign in."""
    if not codes.check_code(body.email, body.code):
        return refuse_code()
    profile = credentials.set_password_with_code(body.email, body.password, body.name)
    return complete_sign_in(profile, body.device_name)


@blueprint.post("/sso/attempts")
@allow_anonymous
@blueprint.output(schemas.SsoAttempt, status_code=201)
@limits.limit_per_ip_address
def start_sso_attempt() -> schemas.SsoAttempt:
    return sso.start_attempt()


@blueprint.post("/sso/sign-in")
@allow_anonymous
@blueprint.input(schemas.SsoSignInRequest, arg_name="body")
@blueprint.output(schemas.SignInResult)
def sign_in_with_sso(body: schemas.SsoSignInRequest) -> schemas.SignInResult:
    profile = sso.verify_sign_in(body.id_token, body.attempt_secret)
    return complete_sign_in(profile, body.device_name)
