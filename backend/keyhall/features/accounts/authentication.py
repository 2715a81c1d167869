"""Authenticates and authorizes every request before its route runs."""

from uuid import UUID

from flask import current_app, g, request

from keyhall.core.access import get_allowed_roles, is_public
from keyhall.core.errors import ForbiddenError, UnauthorizedError
from keyhall.features.accounts.models import Profile
from keyhall.features.accounts.service.sessions import Identity, decode_token, load_identity


def authenticate_request() -> None:
    # Flask itself answers unknown paths and OPTIONS, and runs no route for them.
    if request.endpoint is None or request.method == "OPTIONS":
        return
    view = current_app.view_functions[request.endpoint]
    if is_public(view):
        return
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthorizedError("The Authorization header has no bearer token")
    identity = load_identity(decode_token(authorization.token))
    if identity.profile.role not in get_allowed_roles(view):
        raise ForbiddenError(f"role={identity.profile.role} cannot call {request.endpoint}")
    g.identity = identity


def get_current_profile() -> Profile:
    identity: Identity = g.identity
    return identity.profile


def get_current_session_id() -> UUID:
    identity: Identity = g.identity
    return identity.session_id
