from uuid import UUID

from apiflask.fields import UploadFile

from keyhall.core.access import Role
from keyhall.core.clock import TimeZoneName
from keyhall.core.pagination import PageQuery, PageResponse
from keyhall.core.schemas import (
    CreateRequest,
    Name,
    PatchRequest,
    RequestModel,
    ResponseModel,
    SearchText,
)
from keyhall.features.accounts.schemas import EmailAddress, OptionalName, Phone, Profile
from keyhall.features.media.schemas import MediaUrl


class ProfileQuery(PageQuery):
    query: SearchText = ""
    office_id: UUID | None = None
    team_id: UUID | None = None
    role: Role | None = None
    # Staff and admins, who can both be assigned staff work.
    staff_only: bool = False
    active: bool = True


class ProfilePage(PageResponse[Profile]):
    pass


class UpdateProfileRequest(PatchRequest):
    nullable_fields = frozenset({"phone", "photo_url", "office_id", "team_id"})

    name: Name | None = None
    title: OptionalName | None = None
    phone: Phone | None = None
    photo_url: MediaUrl | None = None
    email: EmailAddress | None = None
    role: Role | None = None
    active: bool | None = None
    office_id: UUID | None = None
    team_id: UUID | None = None


class ProfileChangedEvent(ResponseModel):
    """`profile:changed` tells a user's devices to fetch `/me` again."""


class Team(ResponseModel):
    id: UUID
    name: str


class Office(Team):
    time_zone: str


class TeamPage(PageResponse[Team]):
    pass


class OfficePage(PageResponse[Office]):
    pass


class TimeZoneList(ResponseModel):
    names: list[str]


class CreateTeamRequest(CreateRequest):
    name: Name


class CreateOfficeRequest(CreateTeamRequest):
    time_zone: TimeZoneName


class UpdateTeamRequest(PatchRequest):
    name: Name | None = None


class UpdateOfficeRequest(UpdateTeamRequest):
    time_zone: TimeZoneName | None = None


class PeopleCounts(ResponseModel):
    active_count: int
    deactivated_count: int
    invited_count: int
    # Active members. A group without any is absent.
    counts_by_office_id: dict[UUID, int]
    counts_by_team_id: dict[UUID, int]


class RosterRequest(RequestModel):
    file: UploadFile


class RosterInvitee(ResponseModel):
    row_number: int
    email: str
    name: str
    title: str
    phone: str | None
    role: Role
    office: str | None
    team: str | None


class RosterRemark(ResponseModel):
    row_number: int
    # The row's address or name, as written.
    label: str
    message: str


class RosterReport(ResponseModel):
    invitees: list[RosterInvitee]
    # Rows that need a correction.
    invalid_rows: list[RosterRemark]
    # Rows that repeat an earlier row, an account or an invitation.
    skipped_rows: list[RosterRemark]
    new_teams: list[str]
    # Offices that rows name and that an admin must add, because each needs a time zone.
    missing_offices: list[str]
    ignored_columns: list[str]
