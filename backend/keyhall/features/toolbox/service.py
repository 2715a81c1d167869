from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import Text, func, select
from sqlalchemy.orm import joinedload

from keyhall.core.audit import FieldChange, apply_changes, record_audit_event
from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.core.errors import InvalidInputError
from keyhall.core.pagination import Page, PageQuery, fetch_page
from keyhall.core.records import add_record, find_repeated_create
from keyhall.features.accounts.models import Profile
from keyhall.features.media.models import MediaAudience, is_upload_url
from keyhall.features.media.service.access import attach_media, withdraw_media
from keyhall.features.toolbox.models import Resource, ResourceKind

CATEGORY_KEY = func.lower(Resource.category, type_=Text)


def list_resources(query: PageQuery) -> Page[Resource]:
    statement = select(Resource).options(joinedload(Resource.file))
    sort_columns = (CATEGORY_KEY, func.lower(Resource.title, type_=Text), Resource.id)
    return fetch_page(statement, sort_columns, query)


def get_category_spelling(category: str, resource_id: UUID) -> str:
    """Return `category` as the other resources spell it, so that case never splits a group."""
    statement = select(Resource.category).where(
        func.lower(category) == CATEGORY_KEY, Resource.id != resource_id
    )
    return get_session().scalar(statement.limit(1)) or category


def validate_url_for_kind(kind: ResourceKind, url: str) -> None:
    is_upload = is_upload_url(url)
    if kind == ResourceKind.LINK and is_upload:
        message = "Enter a link that starts with http:// or https://."
        raise InvalidInputError("kind=link needs a web url", fields={"url": message})
    if kind == ResourceKind.FILE and not is_upload:
        raise InvalidInputError("kind=file needs an upload", fields={"url": "Choose a file."})


def get_source_label(resource: Resource) -> str:
    return resource.file.file_name if resource.file else resource.url


def apply_resource_values(
    resource: Resource, actor: Profile, values: Mapping[str, Any]
) -> dict[str, FieldChange]:
    """Set `values`, attach a new upload and withdraw the replaced one. Return the changes."""
    values = dict(values)
    url = values.pop("url", resource.url)
    validate_url_for_kind(values.get("kind", resource.kind), url)
    if "category" in values:
        values["category"] = get_category_spelling(values["category"], resource.id)
    changes: dict[str, FieldChange] = {}
    if url != resource.url:
        previous_label = get_source_label(resource)
        withdraw_media(resource.url)
        is_upload = is_upload_url(url)
        resource.file = attach_media(url, actor, MediaAudience.EVERYONE) if is_upload else None
        resource.url = url
        changes["source"] = FieldChange(before=previous_label, after=get_source_label(resource))
    return changes | apply_changes(resource, values)


def record_resource_event(
    actor: Profile, action: str, resource: Resource, changes: Mapping[str, FieldChange]
) -> None:
    record_audit_event(
        actor.id,
        action,
        subject_type="resource",
        subject_id=resource.id,
        subject_label=resource.title,
        changes=changes,
    )


def create_resource(resource_id: UUID, actor: Profile, values: Mapping[str, Any]) -> Resource:
    if resource := find_repeated_create(Resource, resource_id, Resource.creator_id, actor.id):
        return resource
    resource = Resource(id=resource_id, creator_id=actor.id)
    changes = apply_resource_values(resource, actor, values)
    record_resource_event(actor, "created", add_record(resource), changes)
    return resource


def update_resource(resource: Resource, actor: Profile, values: Mapping[str, Any]) -> None:
    """The caller holds the row lock of `resource`."""
    if changes := apply_resource_values(resource, actor, values):
        resource.updated_at = get_current_time()
        record_resource_event(actor, "updated", resource, changes)


def delete_resource(resource: Resource, actor: Profile) -> None:
    change = FieldChange(before=get_source_label(resource), after=None)
    withdraw_media(resource.url)
    record_resource_event(actor, "deleted", resource, {"source": change})
    get_session().delete(resource)
