"""Records the days on which people use the app, and counts weekly active users."""

from datetime import date
from typing import Any

from sqlalchemy import Row, Select, func, select
from sqlalchemy.dialects.postgresql import insert

from keyhall.core.database import get_session
from keyhall.core.pagination import Page, PageQuery, RowPager
from keyhall.features.accounts.models import PROFILE_CURRENT_DATE, Office, Profile
from keyhall.features.analytics.models import ActiveDay
from keyhall.features.analytics.service.periods import DAYS, FIRST_DAY, LAST_DAY, Period

WEEK_DAY_COUNT = 7


def record_active_day(profile: Profile) -> None:
    row = (
        select(PROFILE_CURRENT_DATE, Profile.id)
        .outerjoin_from(Profile, Office)
        .where(Profile.id == profile.id)
    )
    get_session().execute(
        insert(ActiveDay).from_select(["day", "profile_id"], row).on_conflict_do_nothing()
    )


def select_weekly_user_counts() -> Select[date, int]:
    """Count, for each day of the period, the people active in the week that ends with it.

    A person counts once, by their last active day of that week. Grouping those rows first
    avoids a COUNT(DISTINCT) over seven copies of the table.
    """
    next_day = func.lead(ActiveDay.day, 1, date.max).over(
        partition_by=ActiveDay.profile_id, order_by=ActiveDay.day
    )
    visits = (
        select(ActiveDay.day, next_day.label("next_day"))
        .where(ActiveDay.day > FIRST_DAY - WEEK_DAY_COUNT)
        .subquery()
    )
    groups = select(visits, func.count().label("user_count")).group_by(*visits.c).subquery()
    is_last_visit_of_week = (
        (groups.c.day <= DAYS.c.day)
        & (DAYS.c.day - groups.c.day < WEEK_DAY_COUNT)
        & (groups.c.next_day > DAYS.c.day)
    )
    return (
        select(DAYS.c.day, func.coalesce(func.sum(groups.c.user_count), 0))
        .outerjoin(groups, is_last_visit_of_week)
        .group_by(DAYS.c.day)
    )


def select_active_users() -> Select[*tuple[Any, ...]]:
    activity = (
        select(
            ActiveDay.profile_id,
            func.max(ActiveDay.day).label("last_active_day"),
            func.count().label("active_day_count"),
        )
        .where(ActiveDay.day.between(FIRST_DAY, LAST_DAY))
        .group_by(ActiveDay.profile_id)
        .subquery()
    )
    return select(Profile.id, Profile.name, Profile.photo_url, activity).join(
        activity, activity.c.profile_id == Profile.id
    )


SELECT_WEEKLY_USER_COUNTS = select_weekly_user_counts()
ACTIVE_USER_PAGER = RowPager(select_active_users(), [Profile.sort_name, Profile.id])


def count_weekly_active_users(period: Period) -> dict[date, int]:
    rows = get_session().execute(SELECT_WEEKLY_USER_COUNTS, period.parameters)
    return {day: int(user_count) for day, user_count in rows}


def list_active_users(period: Period, query: PageQuery) -> Page[Row[*tuple[Any, ...]]]:
    return ACTIVE_USER_PAGER.fetch_page(query, **period.parameters)
