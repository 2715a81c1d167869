from sqlalchemy import select
from sqlalchemy.orm import undefer

from keyhall.core.database import get_session
from keyhall.features.accounts.errors import InvalidCredentialsError
from keyhall.features.accounts.models import Profile
from keyhall.features.accounts.passwords import verify_password


def verify_credentials(email: str, password: str) -> Profile:
    profile = get_session().scalar(
        select(Profile).where(Profile.email == email).options(undefer(Profile.password_hash))
    )
    is_match = verify_password(password, profile.password_hash if profile else None)
    if profile is None or not is_match:
        raise InvalidCredentialsError
    return profile
