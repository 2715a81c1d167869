"""Managing offices and teams."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.exc import IntegrityError

from keyhall.core.audit import FieldChange, apply_changes, record_audit_event
from keyhall.core.database import get_session
from keyhall.core.errors import ConflictError
from keyhall.core.pagination import Page, PageQuery, fetch_page
from keyhall.core.records import IdInUseError, acquire_transaction_lock, add_record, get_record
from keyhall.core.text_search import normalize_text
from keyhall.features.accounts.models import Office, Profile, Team
from keyhall.features.accounts.service.groups import Group
from keyhall.features.accounts.signals import office_time_zone_changed


class NameInUseError(ConflictError):
    code = "name_in_use"


class GroupInUseError(ConflictError):
    code = "group_in_use"


def list_groups(model: type[Group], query: PageQuery) -> Page[Group]:
    return fetch_page(select(model), [normalize_text(model.name), model.id], query)


def record_group_event(
    group: Office | Team,
    action: str,
    actor: Profile,
    changes: Mapping[str, FieldChange] | None = None,
) -> None:
    record_audit_event(
        actor.id,
        action,
        subject_type=type(group).__name__.lower(),
        subject_id=group.id,
        subject_label=group.name,
        changes=changes,
    )


def require_unused_name(model: type[Group], group_id: UUID, name: str) -> None:
    """The caller holds the lock on the table's name."""
    is_duplicate = exists().where(func.lower(model.name) == func.lower(name), model.id != group_id)
    if get_session().scalar(select(is_duplicate)):
        raise NameInUseError(
            f"{model.__name__} name={name!r} exists",
            fields={"name": f"Another {model.__name__.lower()} has this name."},
        )


def create_group(
    model: type[Group], group_id: UUID, values: Mapping[str, Any], actor: Profile
) -> Group:
    acquire_transaction_lock(model.__tablename__)
    if existing_group := get_session().get(model, group_id):
        if existing_group.name != values["name"]:
            raise IdInUseError(f"{model.__name__} id={group_id} has another name")
        return existing_group
    require_unused_name(model, group_id, values["name"])
    group = model(id=group_id)
    changes = apply_changes(group, values)
    record_group_event(group, "created", actor, changes)
    return add_record(group)


def update_group(
    model: type[Group], group_id: UUID, values: Mapping[str, Any], actor: Profile
) -> Group:
    acquire_transaction_lock(model.__tablename__)
    group = get_record(model, group_id)
    if "name" in values:
        require_unused_name(model, group_id, values["name"])
    if changes := apply_changes(group, values):
        record_group_event(group, "updated", actor, changes)
    if "time_zone" in changes:
        office_time_zone_changed.send(group)
    return group


def delete_group(model: type[Group], group_id: UUID, actor: Profile) -> None:
    acquire_transaction_lock(model.__tablename__)
    group = get_record(model, group_id)
    record_group_event(group, "deleted", actor)
    get_session().delete(group)
    try:
        get_session().flush()
    except IntegrityError:
        raise GroupInUseError(f"{model.__name__} id={group_id} is still referenced") from None
