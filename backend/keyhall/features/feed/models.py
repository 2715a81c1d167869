from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from keyhall.core.models import CreationTime, Entity
from keyhall.features.accounts.models import Profile


class PostType(StrEnum):
    UPDATE = "update"
    ANNOUNCEMENT = "announcement"


class Post(Entity):
    __tablename__ = "posts"
    __table_args__ = (
        Index(None, "pinned", "created_at", "id", postgresql_where=text("deleted_at IS NULL")),
    )

    author_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    type: Mapped[PostType]
    body: Mapped[str]
    pinned: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
    deleted_at: Mapped[datetime | None]

    author: Mapped[Profile] = relationship()
