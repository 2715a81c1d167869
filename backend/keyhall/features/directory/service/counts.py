from collections import Counter
from uuid import UUID

from sqlalchemy import func, select

from keyhall.core.database import get_session
from keyhall.features.accounts.models import Invitation, Profile
from keyhall.features.directory.schemas import PeopleCounts


def count_people() -> PeopleCounts:
    session = get_session()
    grouping = (Profile.active, Profile.office_id, Profile.team_id)
    counts_by_active: Counter[bool] = Counter()
    counts_by_office_id: Counter[UUID] = Counter()
    counts_by_team_id: Counter[UUID] = Counter()
    for is_active, office_id, team_id, count in session.execute(
        select(*grouping, func.count()).group_by(*grouping)
    ):
        counts_by_active[is_active] += count
        if is_active and office_id:
            counts_by_office_id[office_id] += count
        if is_active and team_id:
            counts_by_team_id[team_id] += count
    return PeopleCounts(
        active_count=counts_by_active[True],
        deactivated_count=counts_by_active[False],
        invited_count=session.scalars(select(func.count()).select_from(Invitation)).one(),
        counts_by_office_id=counts_by_office_id,
        counts_by_team_id=counts_by_team_id,
    )
