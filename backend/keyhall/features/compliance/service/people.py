"""What the rosters and exports share."""

from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement
from sqlalchemy.orm import joinedload

from keyhall.core.downloads import CsvCell
from keyhall.features.accounts.models import Profile
from keyhall.features.compliance.schemas import GroupFilter

PERSON_CSV_HEADER = ("Name", "Email", "Office", "Team", "Account")
LOAD_GROUPS = (joinedload(Profile.office), joinedload(Profile.team))
NAME_SORT_COLUMNS = (Profile.sort_name, Profile.id)


def match_groups(groups: GroupFilter) -> list[ColumnElement[bool]]:
    group_ids = {Profile.office_id: groups.office_id, Profile.team_id: groups.team_id}
    return [column == group_id for column, group_id in group_ids.items() if group_id]


def list_person_cells(profile: Profile) -> list[CsvCell]:
    return [
        profile.name,
        profile.email,
        profile.office.name if profile.office else None,
        profile.team.name if profile.team else None,
        "Active" if profile.active else "Deactivated",
    ]


def format_instant(instant: datetime, time_zone: ZoneInfo) -> str:
    return f"{instant.astimezone(time_zone):%Y-%m-%d %H:%M:%S %Z}"
