"""Limits on attempts at passwords and codes. They go below `@blueprint.input`.

The tight limits are per email address. Those per IP address are loose, because a whole office
shares one. Unknown addresses are counted like known ones.
"""

from collections.abc import Callable
from typing import ParamSpec, TypeVar

from flask import request
from flask_limiter.util import get_remote_address
from werkzeug import Response

from keyhall.core.errors import UnauthorizedError
from keyhall.core.rate_limits import limiter
from keyhall.features.accounts.authentication import get_current_profile
from keyhall.features.accounts.schemas import EmailRequest, SendCodeRequest

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def get_sign_in_email() -> str:
    return EmailRequest.model_validate(request.get_json()).email


def get_sign_in_email_and_address() -> str:
    return f"{get_sign_in_email()}|{get_remote_address()}"


def get_code_recipient() -> str:
    """The normalized form, so that another spelling of an address shares its count."""
    return SendCodeRequest.model_validate(request.get_json()).email


def get_profile_key() -> str:
    return str(get_current_profile().id)


def is_unauthorized(response: Response) -> bool:
    return response.status_code == UnauthorizedError.status_code


def limit_sign_in(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    for limit in (
        # Failures count only once answered, so this bounds a burst of concurrent guesses.
        limiter.limit("30/minute", key_func=get_sign_in_email),
        limiter.limit(
            "10 per 15 minutes", key_func=get_sign_in_email_and_address, deduct_when=is_unauthorized
        ),
        limiter.limit("50/hour", key_func=get_sign_in_email, deduct_when=is_unauthorized),
        limiter.limit("300 per 5 minutes", deduct_when=is_unauthorized),
    ):
        view = limit(view)
    return view


limit_codes_per_email = limiter.limit("5/hour; 15/day", key_func=get_code_recipient)
limit_per_ip_address = limiter.limit("600 per 5 minutes")
limit_password_changes = limiter.limit("10 per 15 minutes", key_func=get_profile_key)
