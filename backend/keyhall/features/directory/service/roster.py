"""Checks the rows of a roster and invites the valid ones."""

from collections.abc import Collection, Mapping
from uuid import uuid4

from sqlalchemy import select

from keyhall.core.access import Role
from keyhall.core.database import get_session
from keyhall.core.records import acquire_transaction_lock
from keyhall.core.threads import ThreadQueue, run_in_thread
from keyhall.features.accounts.models import Invitation, Office, Profile, Team
from keyhall.features.accounts.schemas import (
    MAX_EMAIL_LENGTH,
    MAX_NAME_LENGTH,
    normalize_email,
    validate_phone,
)
from keyhall.features.accounts.service.emails import lock_email_assignments
from keyhall.features.accounts.service.groups import Group
from keyhall.features.accounts.service.invitations import send_invitations
from keyhall.features.directory.schemas import RosterInvitee, RosterRemark, RosterReport
from keyhall.features.directory.service.groups import create_group
from keyhall.features.directory.service.roster_file import (
    FileRow,
    normalize_keyword,
    parse_roster_file,
)

# The worker answers other requests while it waits for the inserts of a batch.
INVITATION_BATCH_SIZE = 200
ROLES_BY_SPELLING = {role.value: role for role in Role} | {"administrator": Role.ADMIN}


class InvalidRowError(Exception):
    """Its message is shown to the admin beside the row number."""


class UnknownOfficeError(InvalidRowError):
    def __init__(self, office_name: str) -> None:
        super().__init__(f"There is no office named “{office_name}” yet.")
        self.office_name = office_name


def load_groups_by_name(model: type[Group]) -> dict[str, Group]:
    """The keys are in lower case."""
    return {group.name.lower(): group for group in get_session().scalars(select(model))}


def get_row_name(row: FileRow) -> str:
    name_parts = [row.values.get("first_name"), row.values.get("last_name")]
    return row.values.get("name") or " ".join(filter(None, name_parts))


def parse_email(text: str | None) -> str:
    if not text:
        raise InvalidRowError("The email address is missing.")
    try:
        return normalize_email(text.removeprefix("mailto:"))
    except ValueError:
        raise InvalidRowError("This isn’t a valid email address.") from None


def parse_phone(text: str | None) -> str | None:
    try:
        # A leading apostrophe is how a spreadsheet keeps "+1 …" from being read as a formula.
        return validate_phone(text.removeprefix("'")) if text else None
    except ValueError:
        raise InvalidRowError(f"“{text}” isn’t a phone number.") from None


def parse_role(text: str) -> Role:
    if role := ROLES_BY_SPELLING.get(normalize_keyword(text)):
        return role
    raise InvalidRowError(f"“{text}” isn’t a role. Use Agent, Staff or Admin.")


def parse_office(text: str | None, offices: Mapping[str, Office]) -> str | None:
    if text is None:
        return None
    if office := offices.get(text.lower()):
        return office.name
    raise UnknownOfficeError(text)


def parse_invitee(row: FileRow, offices: Mapping[str, Office]) -> RosterInvitee:
    if row.has_extra_cells:
        raise InvalidRowError("It has more cells than there are headings.")
    values = row.values | {"name": get_row_name(row)}
    for field, value in values.items():
        max_length = MAX_EMAIL_LENGTH if field == "email" else MAX_NAME_LENGTH
        if len(value) > max_length:
            label = field.replace("_", " ")
            raise InvalidRowError(f"The {label} is longer than {max_length} characters.")
    return RosterInvitee(
        row_number=row.row_number,
        email=parse_email(values.get("email")),
        name=values["name"],
        title=values.get("title", ""),
        phone=parse_phone(values.get("phone")),
        role=parse_role(values.get("role", Role.AGENT)),
        office=parse_office(values.get("office"), offices),
        team=values.get("team"),
    )


def parse_roster(content: bytes, offices: Mapping[str, Office]) -> RosterReport:
    """Check each row by itself. This needs no database, so it runs off the event loop."""
    file = parse_roster_file(content)
    invitees, invalid_rows = [], []
    missing_offices: dict[str, str] = {}
    for row in file.rows:
        try:
            invitees.append(parse_invitee(row, offices))
        except InvalidRowError as error:
            label = (row.values.get("email") or get_row_name(row))[:MAX_NAME_LENGTH]
            invalid_rows.append(
                RosterRemark(row_number=row.row_number, label=label, message=str(error))
            )
            if isinstance(error, UnknownOfficeError):
                missing_offices.setdefault(error.office_name.lower(), error.office_name)
    return RosterReport(
        invitees=invitees,
        invalid_rows=invalid_rows,
        skipped_rows=[],
        new_teams=[],
        missing_offices=list(missing_offices.values()),
        ignored_columns=file.ignored_columns,
    )


def explain_known_emails(emails: Collection[str]) -> dict[str, str]:
    session = get_session()
    invited_emails = session.scalars(select(Invitation.email).where(Invitation.email.in_(emails)))
    profiles = session.execute(
        select(Profile.email, Profile.active).where(Profile.email.in_(emails))
    )
    return dict.fromkeys(invited_emails, "Already invited.") | {
        email: "Already has an account." if is_active else "Has a deactivated account."
        for email, is_active in profiles
    }


def skip_known_emails(report: RosterReport) -> None:
    reasons_by_email = explain_known_emails({invitee.email for invitee in report.invitees})
    new_invitees = []
    for invitee in report.invitees:
        if reason := reasons_by_email.get(invitee.email):
            report.skipped_rows.append(
                RosterRemark(row_number=invitee.row_number, label=invitee.email, message=reason)
            )
        else:
            reasons_by_email[invitee.email] = f"Same address as row {invitee.row_number}."
            new_invitees.append(invitee)
    report.invitees = new_invitees


def resolve_team_names(report: RosterReport) -> None:
    """Give each team one spelling: the existing team's, or else its first in the file."""
    spellings = {key: team.name for key, team in load_groups_by_name(Team).items()}
    for invitee in report.invitees:
        if invitee.team:
            if invitee.team.lower() not in spellings:
                report.new_teams.append(invitee.team)
            invitee.team = spellings.setdefault(invitee.team.lower(), invitee.team)


def review_roster(content: bytes) -> RosterReport:
    offices = load_groups_by_name(Office)
    report = run_in_thread(ThreadQueue.FILE_PARSING, lambda: parse_roster(content, offices))
    skip_known_emails(report)
    resolve_team_names(report)
    return report


def build_invitation(
    invitee: RosterInvitee, offices: Mapping[str, Office], teams: Mapping[str, Team]
) -> Invitation:
    return Invitation(
        **invitee.model_dump(exclude={"row_number", "office", "team"}),
        office_id=offices[invitee.office.lower()].id if invitee.office else None,
        team_id=teams[invitee.team.lower()].id if invitee.team else None,
    )


def import_roster(content: bytes, actor: Profile) -> RosterReport:
    lock_email_assignments()
    # The groups that the review finds must keep their names until the commit.
    acquire_transaction_lock(Office.__tablename__)
    acquire_transaction_lock(Team.__tablename__)
    report = review_roster(content)
    for name in report.new_teams:
        create_group(Team, uuid4(), {"name": name}, actor)
    offices, teams = load_groups_by_name(Office), load_groups_by_name(Team)
    for start in range(0, len(report.invitees), INVITATION_BATCH_SIZE):
        invitees = report.invitees[start : start + INVITATION_BATCH_SIZE]
        send_invitations([build_invitation(invitee, offices, teams) for invitee in invitees], actor)
    return report
