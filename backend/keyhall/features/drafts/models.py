from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from keyhall.core.interfaces.assistant import CopyKind
from keyhall.core.models import CreationTime, Entity


class Draft(Entity):
    __tablename__ = "drafts"
    __table_args__ = (Index(None, "user_id", "updated_at", "id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    kind: Mapped[CopyKind]
    text: Mapped[str]
    # The number of wording flags at the last save, so that a list runs no check.
    flag_count: Mapped[int]
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]
