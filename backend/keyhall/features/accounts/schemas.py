import re
from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, StringConstraints, validate_email

from keyhall.core.access import Role
from keyhall.core.pagination import PageQuery, PageResponse
from keyhall.core.schemas import CreateRequest, Name, RequestModel, ResponseModel, SearchText
from keyhall.features.accounts import models

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 200
MAX_NAME_LENGTH = 100
MAX_EMAIL_LENGTH = 254
CODE_LENGTH = 8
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


def validate_new_password(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise ValueError(f"Use at least {MIN_PASSWORD_LENGTH} characters.")
    return password


EmailText = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_EMAIL_LENGTH, to_lower=True)
]
EmailAddress = Annotated[EmailText, AfterValidator(normalize_email)]
Phone = Annotated[str, StringConstraints(max_length=40), AfterValidator(validate_phone)]
OptionalName = Annotated[str, StringConstraints(max_length=MAX_NAME_LENGTH)]
Password = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH, strip_whitespace=False)
]
NewPassword = Annotated[Password, AfterValidator(validate_new_password)]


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


class EmailRequest(RequestModel):
    email: EmailText


class StartSessionRequest(RequestModel):
    device_name: Name = "Unknown device"


class SignInRequest(EmailRequest, StartSessionRequest):
    password: Password


class SignInResult(ResponseModel):
    token: str
    profile: Profile


class SendCodeRequest(RequestModel):
    email: EmailAddress


class VerifyCodeRequest(SendCodeRequest):
    code: Annotated[str, StringConstraints(max_length=CODE_LENGTH)]


class VerifiedAddress(ResponseModel):
    is_new_account: bool
    # The name on the invitation, if it has one.
    name: str


class SetPasswordRequest(VerifyCodeRequest, StartSessionRequest):
    password: NewPassword
    # For a new account only.
    name: OptionalName = ""


class ChangePasswordRequest(RequestModel):
    current_password: Password
    new_password: NewPassword


class SignInOptions(ResponseModel):
    has_sso: bool


class SsoAttempt(ResponseModel):
    client_id: str
    authorization_endpoint: str
    token_endpoint: str
    nonce: str
    attempt_secret: str


class SsoSignInRequest(StartSessionRequest):
    id_token: Annotated[str, StringConstraints(max_length=16_000)]
    attempt_secret: Annotated[str, StringConstraints(max_length=100)]


class DeviceSession(ResponseModel):
    id: UUID
    device_name: str
    created_at: datetime
    last_seen_at: datetime
    is_current: bool


class DeviceSessionPage(PageResponse[DeviceSession]):
    pass


class InviteeDetails(RequestModel):
    email: EmailAddress
    name: OptionalName = ""
    title: OptionalName = ""
    phone: Phone | None = None
    role: Role = Role.AGENT


class CreateInvitationRequest(CreateRequest, InviteeDetails):
    office_id: UUID | None = None
    team_id: UUID | None = None


class InvitationQuery(PageQuery):
    query: SearchText = ""


class Invitation(ResponseModel):
    id: UUID
    email: str
    name: str
    role: Role
    office_id: UUID | None
    team_id: UUID | None
    sent_at: datetime


class InvitationPage(PageResponse[Invitation]):
    pass
