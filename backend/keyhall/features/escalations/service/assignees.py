"""The staff who can receive escalations, with their workload and availability."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, delete, select
from sqlalchemy.dialects.postgresql import insert

from keyhall.core.audit import FieldChange, record_audit_event
from keyhall.core.database import get_session
from keyhall.core.errors import ForbiddenError, NotFoundError
from keyhall.core.pagination import Page, fetch_row_page
from keyhall.core.text_search import contains_words, normalize_text
from keyhall.features.accounts.models import PERSON_SUMMARY_COLUMNS, Profile
from keyhall.features.escalations.models import Escalation, UnavailableAssignee
from keyhall.features.escalations.schemas import AssigneeQuery
from keyhall.features.escalations.service.assignment import (
    IS_ACTIVE_STAFF,
    IS_AVAILABLE,
    OPEN_COUNT,
    assign_waiting_escalations,
    lock_assignments,
    lock_open_escalations,
    reassign_automatically,
)
from keyhall.features.escalations.service.route_management import remove_from_routes

AssigneeRow = Row[*tuple[Any, ...]]

SELECT_ASSIGNEES = select(
    *PERSON_SUMMARY_COLUMNS,
    IS_AVAILABLE.label("is_available"),
    OPEN_COUNT.label("open_count"),
).where(IS_ACTIVE_STAFF)


def list_assignees(query: AssigneeQuery) -> Page[AssigneeRow]:
    text = normalize_text(Profile.name + " " + Profile.title)
    statement = SELECT_ASSIGNEES.where(contains_words(text, query.query))
    return fetch_row_page(statement, [Profile.name, Profile.id], query)


def get_assignee(profile_id: UUID) -> AssigneeRow:
    assignee = get_session().execute(SELECT_ASSIGNEES.where(Profile.id == profile_id)).first()
    if assignee is None:
        raise NotFoundError(f"profile_id={profile_id} is not active staff")
    return assignee


def set_availability(profile_id: UUID, actor: Profile, *, is_available: bool) -> None:
    """Change who gets new escalations; those already assigned stay."""
    if profile_id != actor.id and not actor.is_admin:
        raise ForbiddenError(f"role={actor.role} cannot set availability of id={profile_id}")
    lock_assignments()
    assignee = get_assignee(profile_id)
    if assignee.is_available == is_available:
        return
    record_audit_event(
        actor.id,
        "updated",
        subject_type="profile",
        subject_id=profile_id,
        subject_label=assignee.name,
        changes={"available": FieldChange(before=assignee.is_available, after=is_available)},
    )
    session = get_session()
    if is_available:
        session.execute(
            delete(UnavailableAssignee).where(UnavailableAssignee.profile_id == profile_id)
        )
        assign_waiting_escalations()
    else:
        session.execute(insert(UnavailableAssignee).values(profile_id=profile_id))


def release_assignee(profile: Profile) -> None:
    """Take `profile` off its routes and open escalations, unless it is still active staff."""
    if profile.active and profile.is_staff:
        return
    for escalation in lock_open_escalations(Escalation.assignee_id == profile.id):
        reassign_automatically(escalation)
    remove_from_routes(profile)
