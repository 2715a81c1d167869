"""Loads and lists escalations, for those who may see them."""

from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, select, true
from sqlalchemy.orm import joinedload, undefer

from keyhall.core.database import get_session
from keyhall.core.errors import NotFoundError
from keyhall.core.pagination import EntityPager, Page, PageQuery
from keyhall.features.accounts.models import Profile
from keyhall.features.escalations.models import Escalation, EscalationStatus, route_members
from keyhall.features.escalations.schemas import InboxQuery, InboxScope

PROFILE_ID = bindparam("profile_id", type_=Profile.id.type)
IS_ASSIGNED = Escalation.assignee_id == PROFILE_ID
IS_ASSIGNED_OR_ROUTED = IS_ASSIGNED | Escalation.route_id.in_(
    select(route_members.c.route_id).where(route_members.c.profile_id == PROFILE_ID)
)
HAS_ID = Escalation.id == bindparam("escalation_id")
SELECT_IS_ASSIGNED_OR_ROUTED = select(exists().where(HAS_ID, IS_ASSIGNED_OR_ROUTED))

SELECT_WITH_REQUESTER = select(Escalation).options(joinedload(Escalation.requester, innerjoin=True))
SELECT_WITH_PEOPLE = SELECT_WITH_REQUESTER.options(joinedload(Escalation.assignee))
SELECT_DETAIL = SELECT_WITH_PEOPLE.where(HAS_ID).options(undefer(Escalation.transcript))
# The assignee is not joined: it can change while the statement waits for the lock.
LOCK_DETAIL = (
    SELECT_WITH_REQUESTER.where(HAS_ID)
    .options(undefer(Escalation.transcript))
    .with_for_update(key_share=True, of=Escalation)
)
SORT_COLUMNS = [Escalation.created_at, Escalation.id]
REQUESTED_PAGER = EntityPager(
    SELECT_WITH_PEOPLE.where(Escalation.requester_id == PROFILE_ID), SORT_COLUMNS, descending=True
)


class EscalationNotFoundError(NotFoundError):
    def __init__(self, escalation_id: UUID) -> None:
        super().__init__(f"Escalation id={escalation_id} does not exist")


def can_handle_escalation(profile: Profile, escalation: Escalation) -> bool:
    """Staff handle their own escalations and those of their routes. Admins handle all."""
    if not profile.is_staff:
        return False
    if profile.is_admin or escalation.assignee_id == profile.id:
        return True
    parameters = {"escalation_id": escalation.id, "profile_id": profile.id}
    return get_session().scalars(SELECT_IS_ASSIGNED_OR_ROUTED, parameters).one()


def get_readable_escalation(escalation_id: UUID, reader: Profile) -> Escalation:
    escalation = get_session().scalar(SELECT_DETAIL, {"escalation_id": escalation_id})
    if escalation and (
        escalation.requester_id == reader.id or can_handle_escalation(reader, escalation)
    ):
        return escalation
    raise EscalationNotFoundError(escalation_id)


def lock_handled_escalation(escalation_id: UUID, handler: Profile) -> Escalation:
    escalation = get_session().scalar(LOCK_DETAIL, {"escalation_id": escalation_id})
    if escalation and can_handle_escalation(handler, escalation):
        return escalation
    raise EscalationNotFoundError(escalation_id)


@cache
def build_inbox_pager(
    scope: InboxScope, status: EscalationStatus, *, is_admin: bool
) -> EntityPager[Escalation]:
    is_in_scope: ColumnElement[bool] = IS_ASSIGNED
    if scope == InboxScope.TEAM:
        is_in_scope = true() if is_admin else IS_ASSIGNED_OR_ROUTED
    statement = SELECT_WITH_PEOPLE.where(is_in_scope, Escalation.status == status)
    return EntityPager(statement, SORT_COLUMNS, descending=status != EscalationStatus.OPEN)


def list_inbox(handler: Profile, query: InboxQuery) -> Page[Escalation]:
    """List open escalations oldest first, and the others newest first."""
    pager = build_inbox_pager(query.scope, query.status, is_admin=handler.is_admin)
    return pager.fetch_page(query, profile_id=handler.id)


def list_requested_escalations(requester: Profile, query: PageQuery) -> Page[Escalation]:
    return REQUESTED_PAGER.fetch_page(query, profile_id=requester.id)
