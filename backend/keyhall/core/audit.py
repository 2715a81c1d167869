"""The audit log. A database trigger rejects UPDATE, DELETE and TRUNCATE on its table."""

from collections.abc import Mapping
from typing import Any, TypedDict
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import ForeignKey, Index, column, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from keyhall.core.database import get_session
from keyhall.core.models import CreationTime, Entity


class FieldChange(TypedDict):
    before: Any
    after: Any


class AuditEvent(Entity):
    __tablename__ = "audit_events"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "subject_type", "created_at", "id"),
        Index(None, "actor_id", "created_at", "id"),
        Index(None, "subject_id"),
        Index(
            "ix_audit_events_subject_label",
            func.normalize_text(column("subject_label")).label("search_text"),
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    # NULL for the command line and scheduled tasks.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("profiles.id"))
    subject_type: Mapped[str]
    subject_id: Mapped[UUID]
    subject_label: Mapped[str]
    action: Mapped[str]
    changes: Mapped[dict[str, FieldChange]] = mapped_column(JSONB)
    created_at: Mapped[CreationTime]


def apply_changes(record: Entity, values: Mapping[str, object]) -> dict[str, FieldChange]:
    """Set `values` on `record` and return the fields whose value changed."""
    changes: dict[str, FieldChange] = {}
    for name, value in values.items():
        previous_value = getattr(record, name)
        if previous_value != value:
            changes[name] = FieldChange(before=previous_value, after=value)
            setattr(record, name, value)
    return changes


def record_audit_event(
    actor_id: UUID | None,
    action: str,
    *,
    subject_type: str,
    subject_id: UUID,
    subject_label: str,
    changes: Mapping[str, FieldChange] | None = None,
) -> None:
    """Append an event, such as action="updated", subject_type="article".

    Auditors read `subject_label` and `changes`: pass names rather than IDs, and never message
    text, passwords, codes or tokens.
    """
    get_session().add(
        AuditEvent(
            actor_id=actor_id,
            action=action,
            subject_type=subject_type,
            subject_id=subject_id,
            subject_label=subject_label,
            changes=to_jsonable_python(changes or {}),
        )
    )
