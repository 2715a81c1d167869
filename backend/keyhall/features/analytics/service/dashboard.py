"""What needs an admin's attention."""

from datetime import timedelta
from typing import Any

from sqlalchemy import ColumnElement, Select, exists, func, select

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.features.accounts.models import Invitation, Office, Profile
from keyhall.features.analytics.schemas import AdminDashboard, SetupStep
from keyhall.features.analytics.service.completion import SELECT_OVERDUE_ASSIGNMENTS
from keyhall.features.bookings.models import Space
from keyhall.features.escalations.models import IS_OPEN, Escalation, EscalationRoute
from keyhall.features.escalations.service.unanswered import SELECT_UNANSWERED_KEYS
from keyhall.features.knowledge.models import Article
from keyhall.features.knowledge.schemas import ArticleStatus
from keyhall.features.knowledge.service.articles import STATUS_CONDITIONS
from keyhall.features.streams.models import Stream, StreamStatus
from keyhall.features.streams.schemas import StreamSummary
from keyhall.features.streams.service.listing import LATE_START_PERIOD, SELECT_SUMMARIES
from keyhall.features.training.models import Course

OLD_ESCALATION_AGE = timedelta(hours=48)
UPCOMING_STREAM_PERIOD = timedelta(hours=24)


def count_rows(statement: Select[*tuple[Any, ...]]) -> ColumnElement[int]:
    return select(func.count()).select_from(statement.subquery()).scalar_subquery()


def load_counts() -> dict[str, int]:
    open_escalations = select(Escalation.id).where(IS_OPEN)
    is_old = Escalation.created_at < get_current_time() - OLD_ESCALATION_AGE
    statements: dict[str, Select[*tuple[Any, ...]]] = {
        "open_escalation_count": open_escalations,
        "old_escalation_count": open_escalations.where(is_old),
        "unanswered_question_count": SELECT_UNANSWERED_KEYS,
        "draft_article_count": select(Article.id).where(STATUS_CONDITIONS[ArticleStatus.DRAFT]),
        "overdue_assignment_count": SELECT_OVERDUE_ASSIGNMENTS,
        "invitation_count": select(Invitation.id),
        "unpublished_recording_count": select(Stream.id).where(
            Stream.status == StreamStatus.ARCHIVED, Stream.recording_url.is_(None)
        ),
    }
    counts = get_session().execute(select(*map(count_rows, statements.values()))).one()
    return dict(zip(statements, counts, strict=True))


def list_completed_setup_steps(admin: Profile) -> list[SetupStep]:
    conditions: dict[SetupStep, ColumnElement[bool]] = {
        SetupStep.OFFICE: select(Office.id).exists(),
        SetupStep.PEOPLE: exists().where(Profile.id != admin.id) | select(Invitation.id).exists(),
        SetupStep.ARTICLE: exists().where(Article.published),
        SetupStep.ROUTE: select(EscalationRoute.id).exists(),
        SetupStep.SPACE: select(Space.id).exists(),
        SetupStep.COURSE: exists().where(Course.published | Course.archived),
    }
    results = get_session().execute(select(*conditions.values())).one()
    return [step for step, is_completed in zip(conditions, results, strict=True) if is_completed]


def find_next_stream() -> StreamSummary | None:
    now = get_current_time()
    is_live = Stream.status == StreamStatus.LIVE
    is_upcoming = (Stream.status == StreamStatus.SCHEDULED) & Stream.scheduled_at.between(
        now - LATE_START_PERIOD, now + UPCOMING_STREAM_PERIOD
    )
    statement = SELECT_SUMMARIES.where(is_live | is_upcoming).order_by(
        is_live.desc(), Stream.scheduled_at
    )
    row = get_session().execute(statement.limit(1)).first()
    return StreamSummary.model_validate(row) if row else None


def load_dashboard(admin: Profile) -> AdminDashboard:
    return AdminDashboard(
        stream=find_next_stream(),
        completed_setup_steps=list_completed_setup_steps(admin),
        **load_counts(),
    )
