import re
from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, StringConstraints, validate_email

from keyhall.core.access import Role
from keyhall.core.schemas import Name, RequestModel, ResponseModel
from keyhall.features.accounts import models

MAX_PASSWORD_LENGTH = 200
PHONE_PATTERN = re.compile(r"\+?([ ().\-–]*[0-9]){7,15}( *(x|ext\.?) *[0-9]{1,6})?", re.IGNORECASE)


def normalize_email(email: str) -> str:
    try:
        return validate_email(email)[1].lower()
    except ValueError:
        raise ValueError("Enter an email address such as name@example.com.") from None


def validate_phone(phone: str) -> str:
    if not PHONE_PATTERN.fullmatch(phone):
        raise ValueError("Enter a phone number such as (512) 555-0100.")
    return phone


EmailText = Annotated[str, StringConstraints(min_length=1, max_length=254, to_lower=True)]
EmailAddress = Annotated[EmailText, AfterValidator(normalize_email)]
Phone = Annotated[str, StringConstraints(max_length=40), AfterValidator(validate_phone)]
OptionalName = Annotated[str, StringConstraints(max_length=100)]
Password = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH, strip_whitespace=False)
]


class PersonSummary(ResponseModel):
    """A person as other resources embed them."""

    id: UUID
    name: str
    title: str
    photo_url: str | None
    active: bool


class Profile(PersonSummary):
    email: str
    phone: str | None
    role: Role
    office: str | None
    office_id: UUID | None
    team: str | None
    team_id: UUID | None
    time_zone: str
    created_at: datetime

    @classmethod
    def from_model(cls, profile: models.Profile) -> Self:
        return cls(
            id=profile.id,
            name=profile.name,
            title=profile.title,
            photo_url=profile.photo_url,
            active=profile.active,
            email=profile.email,
            phone=profile.phone,
            role=profile.role,
            office=profile.office.name if profile.office else None,
            office_id=profile.office_id,
            team=profile.team.name if profile.team else None,
            team_id=profile.team_id,
            time_zone=profile.time_zone.key,
            created_at=profile.created_at,
        )


class SignInRequest(RequestModel):
    email: EmailText
    password: Password
    device_name: Name = "Unknown device"


class SignInResult(ResponseModel):
    token: str
    profile: Profile
