"""The routes that admins maintain."""

from uuid import UUID

from sqlalchemy import Text, func, select
from sqlalchemy.orm import selectinload

from keyhall.core.audit import FieldChange, record_audit_event
from keyhall.core.database import get_session
from keyhall.core.errors import ConflictError, InvalidInputError
from keyhall.core.pagination import Page, PageQuery, fetch_page
from keyhall.core.records import add_record, find_repeated_create, get_record
from keyhall.features.accounts.models import Profile
from keyhall.features.escalations.models import EscalationRoute
from keyhall.features.escalations.schemas import EscalationRouteValues
from keyhall.features.escalations.service.assignment import IS_ACTIVE_STAFF, lock_assignments


class TopicInUseError(ConflictError):
    code = "topic_in_use"


def list_routes(query: PageQuery) -> Page[EscalationRoute]:
    statement = select(EscalationRoute).options(selectinload(EscalationRoute.assignees))
    return fetch_page(statement, [func.lower(EscalationRoute.topic, type_=Text)], query)


def describe_route(route: EscalationRoute) -> dict[str, object]:
    return {
        "topic": route.topic,
        "team_name": route.team_name,
        "keywords": route.keywords,
        "assignees": [assignee.name for assignee in route.assignees],
    }


def record_route_event(
    actor: Profile | None,
    action: str,
    route: EscalationRoute,
    before: dict[str, object],
    after: dict[str, object],
) -> None:
    changes = {
        name: FieldChange(before=before.get(name), after=after.get(name))
        for name in before | after
        if before.get(name) != after.get(name)
    }
    if changes:
        record_audit_event(
            actor.id if actor else None,
            action,
            subject_type="escalation_route",
            subject_id=route.id,
            subject_label=route.topic,
            changes=changes,
        )


def apply_route_values(route: EscalationRoute, values: EscalationRouteValues) -> None:
    """Validate and set `values`. The caller holds the assignment lock."""
    session = get_session()
    has_same_topic = func.lower(EscalationRoute.topic) == func.lower(values.topic)
    if session.scalar(
        select(EscalationRoute.id).where(has_same_topic, EscalationRoute.id != route.id)
    ):
        raise TopicInUseError(
            f"topic={values.topic} already has a route",
            fields={"topic": "This topic already has a route."},
        )
    assignees = session.scalars(
        select(Profile)
        .where(Profile.id.in_(values.assignee_ids), IS_ACTIVE_STAFF)
        .order_by(Profile.name)
    ).all()
    if len(assignees) != len(set(values.assignee_ids)):
        raise InvalidInputError(
            "assigneeIds must name active staff or admins",
            fields={"assigneeIds": "Choose only active staff and admins."},
        )
    route.topic = values.topic
    route.team_name = values.team_name
    route.keywords = values.keywords
    route.assignees = list(assignees)


def create_route(route_id: UUID, author: Profile, values: EscalationRouteValues) -> EscalationRoute:
    lock_assignments()
    if route := find_repeated_create(
        EscalationRoute, route_id, EscalationRoute.author_id, author.id
    ):
        return route
    route = EscalationRoute(id=route_id, author_id=author.id)
    apply_route_values(route, values)
    record_route_event(author, "created", route, {}, describe_route(route))
    return add_record(route)


def update_route(route_id: UUID, editor: Profile, values: EscalationRouteValues) -> EscalationRoute:
    lock_assignments()
    route = get_record(EscalationRoute, route_id)
    before = describe_route(route)
    apply_route_values(route, values)
    record_route_event(editor, "updated", route, before, describe_route(route))
    return route


def delete_route(route_id: UUID, actor: Profile) -> None:
    """Delete the route. Its escalations stay with their assignees."""
    lock_assignments()
    route = get_record(EscalationRoute, route_id)
    record_route_event(actor, "deleted", route, describe_route(route), {})
    get_session().delete(route)


def remove_from_routes(profile: Profile) -> None:
    statement = select(EscalationRoute).where(EscalationRoute.assignees.contains(profile))
    for route in get_session().scalars(statement).all():
        before = describe_route(route)
        route.assignees.remove(profile)
        record_route_event(None, "updated", route, before, describe_route(route))
