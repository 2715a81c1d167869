"""Filtering and exporting the audit log."""

from collections.abc import Iterator
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Select, select

from keyhall.core.audit import AuditEvent
from keyhall.core.clock import get_day_end, get_day_start
from keyhall.core.database import get_session
from keyhall.core.downloads import CSV_BATCH_SIZE, CsvCell
from keyhall.core.pagination import fetch_row_page
from keyhall.core.text_search import contains_words, normalize_text
from keyhall.features.accounts.models import Profile
from keyhall.features.accounts.schemas import PersonSummary
from keyhall.features.compliance import schemas
from keyhall.features.compliance.schemas import AuditCategory
from keyhall.features.compliance.service import people
from keyhall.features.compliance.service.audit_wording import describe_changes, summarize_event

CSV_HEADER = ["Time", "By", "Email", "Event", "Subject", "Field", "From", "To"]
SYSTEM_ACTOR_NAME = "System"
# Every other subject type belongs to WORKPLACE.
CATEGORIES_BY_SUBJECT_TYPE = {
    "article": AuditCategory.ARTICLES,
    "assignment": AuditCategory.DUE_DATES,
    "comment": AuditCategory.POSTS,
    "course": AuditCategory.COURSES,
    "escalation_route": AuditCategory.ROUTES,
    "glossary_entry": AuditCategory.ARTICLES,
    "invitation": AuditCategory.ACCOUNTS,
    "license": AuditCategory.LICENSES,
    "must_read": AuditCategory.MUST_READS,
    "post": AuditCategory.POSTS,
    "profile": AuditCategory.ACCOUNTS,
}


def match_category(category: AuditCategory) -> ColumnElement[bool]:
    if category == AuditCategory.WORKPLACE:
        return AuditEvent.subject_type.not_in(CATEGORIES_BY_SUBJECT_TYPE)
    return AuditEvent.subject_type.in_(
        name for name, value in CATEGORIES_BY_SUBJECT_TYPE.items() if value == category
    )


def select_events(filters: schemas.AuditFilter, time_zone: ZoneInfo) -> Select[*tuple[Any, ...]]:
    conditions = []
    if filters.category:
        conditions.append(match_category(filters.category))
    if filters.actor_id:
        conditions.append(AuditEvent.actor_id == filters.actor_id)
    if filters.query:
        conditions.append(contains_words(normalize_text(AuditEvent.subject_label), filters.query))
    if filters.first_day:
        conditions.append(AuditEvent.created_at >= get_day_start(filters.first_day, time_zone))
    if filters.last_day:
        conditions.append(AuditEvent.created_at < get_day_end(filters.last_day, time_zone))
    return select(AuditEvent, Profile).outerjoin(Profile).where(*conditions)


def list_events(query: schemas.AuditQuery, time_zone: ZoneInfo) -> schemas.AuditEntryPage:
    sort_columns = [AuditEvent.created_at, AuditEvent.id]
    page = fetch_row_page(select_events(query, time_zone), sort_columns, query, descending=True)
    items = [
        schemas.AuditEntry(
            id=event.id,
            created_at=event.created_at,
            actor=PersonSummary.model_validate(actor) if actor else None,
            category=CATEGORIES_BY_SUBJECT_TYPE.get(event.subject_type, AuditCategory.WORKPLACE),
            summary=summarize_event(event),
            subject_label=event.subject_label,
            changes=describe_changes(event, time_zone),
        )
        for event, actor, *_ in page.items
    ]
    return schemas.AuditEntryPage(items=items, next_cursor=page.next_cursor)


def generate_csv_rows(filters: schemas.AuditFilter, time_zone: ZoneInfo) -> Iterator[list[CsvCell]]:
    """Yield one row for each changed field, or one for an event without any."""
    rows = get_session().execute(
        select_events(filters, time_zone)
        .order_by(AuditEvent.created_at.desc(), AuditEvent.id.desc())
        .execution_options(yield_per=CSV_BATCH_SIZE)
    )
    for event, actor in rows:
        cells: list[CsvCell] = [
            people.format_instant(event.created_at, time_zone),
            actor.name if actor else SYSTEM_ACTOR_NAME,
            actor.email if actor else None,
            summarize_event(event),
            event.subject_label,
        ]
        changes = describe_changes(event, time_zone)
        for change in changes:
            yield [*cells, change.label, change.before, change.after]
        if not changes:
            yield [*cells, None, None, None]
