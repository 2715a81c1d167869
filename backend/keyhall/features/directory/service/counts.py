from typing import Any

from sqlalchemy import ColumnElement, ScalarSelect, func, select

from keyhall.core.database import get_session
from keyhall.features.accounts.models import Invitation, Profile
from keyhall.features.directory.schemas import PeopleCounts

GROUPING = (Profile.active, Profile.office_id, Profile.team_id)
GROUP_COUNTS = select(*GROUPING, func.count().label("member_count")).group_by(*GROUPING).cte()
IS_ACTIVE = GROUP_COUNTS.c.active
MEMBER_COUNT = func.sum(GROUP_COUNTS.c.member_count)


def select_counts_by_id(group_id: ColumnElement[Any]) -> ScalarSelect[Any]:
    """Select one JSON object that maps each `group_id` to its number of active members."""
    counts = (
        select(group_id.label("group_id"), MEMBER_COUNT.label("member_count"))
        .where(IS_ACTIVE, group_id.is_not(None))
        .group_by(group_id)
        .subquery()
    )
    counts_by_id = func.coalesce(func.json_object_agg(*counts.c), func.json_build_object())
    return select(counts_by_id).scalar_subquery()


SELECT_PEOPLE_COUNTS = select(
    func.coalesce(MEMBER_COUNT.filter(IS_ACTIVE), 0).label("active_count"),
    func.coalesce(MEMBER_COUNT.filter(~IS_ACTIVE), 0).label("deactivated_count"),
    select(func.count()).select_from(Invitation).label("invited_count"),
    select_counts_by_id(GROUP_COUNTS.c.office_id).label("counts_by_office_id"),
    select_counts_by_id(GROUP_COUNTS.c.team_id).label("counts_by_team_id"),
)


def count_people() -> PeopleCounts:
    return PeopleCounts.model_validate(get_session().execute(SELECT_PEOPLE_COUNTS).one())
