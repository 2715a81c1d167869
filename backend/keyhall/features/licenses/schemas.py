from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from keyhall.core.pagination import PageResponse
from keyhall.core.schemas import CreateRequest, Day, Name, PatchRequest, RequestModel, ResponseModel
from keyhall.features.accounts.schemas import PersonSummary
from keyhall.features.licenses.models import LicenseKind, LicenseStatus
from keyhall.features.media.models import MediaKind
from keyhall.features.media.schemas import MediaUrl

StateCode = Literal[
    "AL", "AK", "AZ", "AR", "CA", "CO", "CT", "DE", "DC", "FL", "GA", "GU", "HI", "ID", "IL", "IN",
    "IA", "KS", "KY", "LA", "ME", "MD", "MA", "MI", "MN", "MS", "MO", "MT", "NE", "NV", "NH", "NJ",
    "NM", "NY", "NC", "ND", "OH", "OK", "OR", "PA", "PR", "RI", "SC", "SD", "TN", "TX", "UT", "VT",
    "VI", "VA", "WA", "WV", "WI", "WY",
]  # fmt: skip
LicenseNumber = Annotated[
    str, StringConstraints(min_length=1, max_length=40, pattern=r"^[^\n\r]*$")
]


class CreateLicenseRequest(CreateRequest):
    kind: LicenseKind = LicenseKind.REAL_ESTATE
    state: StateCode | None = None
    insurer: Name | None = None
    number: LicenseNumber
    expires_on: Day
    proof_url: MediaUrl | None = None


class UpdateLicenseRequest(PatchRequest):
    nullable_fields = frozenset({"proof_url"})

    state: StateCode | None = None
    insurer: Name | None = None
    number: LicenseNumber | None = None
    expires_on: Day | None = None
    proof_url: MediaUrl | None = None


class VerifyLicenseRequest(RequestModel):
    revision: int


class LicenseSummary(ResponseModel):
    id: UUID
    kind: LicenseKind
    title: str
    state: StateCode | None
    number: str
    expires_on: date
    days_until_expiry: int
    status: LicenseStatus
    verified_at: datetime | None


class License(LicenseSummary):
    profile: PersonSummary
    insurer: str | None
    proof_url: str | None
    proof_kind: MediaKind | None
    revision: int
    verifier: PersonSummary | None


class LicensePage(PageResponse[LicenseSummary]):
    pass
