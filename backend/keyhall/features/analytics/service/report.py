"""The figures and daily trends of the Analytics screen."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Row,
    Select,
    SQLColumnExpression,
    Subquery,
    bindparam,
    func,
    select,
)

from keyhall.core.database import get_session
from keyhall.core.pagination import PageQuery
from keyhall.features.analytics.schemas import AnalyticsDay, AnalyticsReport
from keyhall.features.analytics.service import activity, completion, utilisation
from keyhall.features.analytics.service.activity import WEEK_DAY_COUNT
from keyhall.features.analytics.service.periods import (
    DAYS,
    PERIOD_START,
    PERIOD_TIME_ZONE,
    Period,
    compute_percent,
    convert_to_instant,
    convert_to_local_day,
    is_in_period,
)
from keyhall.features.assistant.models import (
    HAS_QUESTION,
    IS_USER_TURN,
    AssistantSession,
    AssistantTurn,
)
from keyhall.features.escalations.models import IS_OPEN, Escalation
from keyhall.features.training.models import Assignment

PREVIEW_PAGE = PageQuery(limit=5)

COUNT_QUESTIONS = select(func.count()).select_from(AssistantTurn).where(IS_USER_TURN)
COUNT_CHATS = select(func.count()).select_from(AssistantSession).where(HAS_QUESTION)
COUNT_RESOLVED_CHATS = COUNT_CHATS.where(~AssistantSession.is_escalated)
COUNT_ESCALATIONS = select(func.count()).select_from(Escalation)


def count_in_period(count: Select[int], instant: SQLColumnExpression[Any]) -> ColumnElement[int]:
    return count.where(is_in_period(instant)).scalar_subquery()


def select_totals() -> Select[*tuple[Any, ...]]:
    asked_at, started_at = AssistantTurn.created_at, AssistantSession.first_question_at
    is_in_previous_period = (asked_at >= bindparam("previous_start")) & (asked_at < PERIOD_START)
    counts = {
        "question_count": count_in_period(COUNT_QUESTIONS, asked_at),
        "previous_question_count": COUNT_QUESTIONS.where(is_in_previous_period).scalar_subquery(),
        "chat_count": count_in_period(COUNT_CHATS, started_at),
        "resolved_chat_count": count_in_period(COUNT_RESOLVED_CHATS, started_at),
        "new_escalation_count": count_in_period(COUNT_ESCALATIONS, Escalation.created_at),
        "open_escalation_count": COUNT_ESCALATIONS.where(IS_OPEN).scalar_subquery(),
    }
    # Materialized, so that the percentage does not count the chats a second time.
    totals = (
        select(*(count.label(name) for name, count in counts.items()))
        .cte()
        .prefix_with("MATERIALIZED")
    )
    resolved_percent = compute_percent(totals.c.resolved_chat_count, totals.c.chat_count)
    return select(totals, resolved_percent.label("resolved_percent"))


def group_by_day(count: Select[int], instant: SQLColumnExpression[Any]) -> Subquery:
    """Return `count` as the column `row_count`, for each local `day` that has a row."""
    day = convert_to_local_day(instant, PERIOD_TIME_ZONE).label("day")
    return (
        count.with_only_columns(day, func.count().label("row_count"))
        .where(is_in_period(instant))
        .group_by(day)
        .subquery()
    )


def select_daily_counts() -> Select[*tuple[Any, ...]]:
    started_at = AssistantSession.first_question_at
    questions = group_by_day(COUNT_QUESTIONS, AssistantTurn.created_at)
    chats = group_by_day(COUNT_CHATS, started_at)
    resolved_chats = group_by_day(COUNT_RESOLVED_CHATS, started_at)
    completions = group_by_day(select(func.count()), Assignment.completed_at)

    def sum_week(counts: Subquery) -> ColumnElement[int]:
        row_count = func.coalesce(counts.c.row_count, 0)
        return func.sum(row_count).over(order_by=DAYS.c.day, rows=(1 - WEEK_DAY_COUNT, 0))

    day_end = (
        select(convert_to_instant(DAYS.c.day + 1, PERIOD_TIME_ZONE))
        .correlate(DAYS)
        .scalar_subquery()
    )
    closed_at = func.least(Escalation.answered_at, Escalation.resolved_at)
    # Materialized, so that each day reads these rows and not the whole history.
    escalations = (
        select(Escalation.created_at, closed_at.label("closed_at"))
        .where(IS_OPEN | (closed_at >= PERIOD_START))
        .cte()
        .prefix_with("MATERIALIZED")
    )
    is_open_at_day_end = (escalations.c.created_at < day_end) & (
        escalations.c.closed_at.is_(None) | (escalations.c.closed_at >= day_end)
    )
    open_escalation_count = select(func.count()).where(is_open_at_day_end).scalar_subquery()
    statement = select(
        DAYS.c.day,
        func.coalesce(questions.c.row_count, 0).label("question_count"),
        compute_percent(sum_week(resolved_chats), sum_week(chats)).label("weekly_resolved_percent"),
        open_escalation_count.label("open_escalation_count"),
        func.coalesce(completions.c.row_count, 0).label("completion_count"),
    ).select_from(DAYS)
    for counts in (questions, chats, resolved_chats, completions):
        statement = statement.outerjoin(counts, counts.c.day == DAYS.c.day)
    return statement.order_by(DAYS.c.day)


SELECT_TOTALS = select_totals()
SELECT_DAILY_COUNTS = select_daily_counts()


def load_totals(period: Period) -> Row[*tuple[Any, ...]]:
    previous_start = period.prepend_days(period.day_count).start
    parameters = {**period.parameters, "previous_start": previous_start}
    return get_session().execute(SELECT_TOTALS, parameters).one()


def load_daily_counts(period: Period) -> Sequence[Row[*tuple[Any, ...]]]:
    # The weekly percentage of the first day needs the six days before it.
    padded_period = period.prepend_days(WEEK_DAY_COUNT - 1)
    rows = get_session().execute(SELECT_DAILY_COUNTS, padded_period.parameters).all()
    return rows[-period.day_count :]


def build_report(period: Period) -> AnalyticsReport:
    user_counts = activity.count_weekly_active_users(period.prepend_days(WEEK_DAY_COUNT))
    room_summary = utilisation.load_summary(period, PREVIEW_PAGE)
    week_ago = period.last_day - timedelta(days=WEEK_DAY_COUNT)
    return AnalyticsReport(
        start_date=period.first_day,
        end_date=period.last_day,
        weekly_active_user_count=user_counts[period.last_day],
        previous_weekly_active_user_count=user_counts[week_ago],
        utilisation_percent=room_summary.percent,
        trend=[
            AnalyticsDay(
                weekly_active_user_count=user_counts[row.day],
                utilisation_percent=room_summary.percents_by_day.get(row.day),
                **row._asdict(),
            )
            for row in load_daily_counts(period)
        ],
        courses=completion.list_courses(period, PREVIEW_PAGE).items,
        rooms=room_summary.busiest_rooms,
        **load_totals(period)._asdict(),
    )
