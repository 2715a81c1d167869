from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from keyhall.core.access import STAFF_ROLES, Role
from keyhall.core.interfaces.push import DevicePlatform
from keyhall.core.models import Base, CreationTime, Entity
from keyhall.core.services import get_settings


class Office(Entity):
    __tablename__ = "offices"
    __table_args__ = (Index("uq_offices_name", text("lower(name)"), unique=True),)

    name: Mapped[str]
    time_zone: Mapped[str]


class Team(Entity):
    __tablename__ = "teams"
    __table_args__ = (Index("uq_teams_name", text("lower(name)"), unique=True),)

    name: Mapped[str]


class Profile(Entity):
    __tablename__ = "profiles"
    __table_args__ = (CheckConstraint("email = lower(email)", name="email_is_lower_case"),)

    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None] = mapped_column(deferred=True)
    auth_subject: Mapped[str | None] = mapped_column(unique=True)
    name: Mapped[str]
    title: Mapped[str] = mapped_column(default="")
    phone: Mapped[str | None]
    photo_url: Mapped[str | None]
    role: Mapped[Role] = mapped_column(default=Role.AGENT)
    active: Mapped[bool] = mapped_column(default=True)
    office_id: Mapped[UUID | None] = mapped_column(ForeignKey("offices.id"), index=True)
    team_id: Mapped[UUID | None] = mapped_column(ForeignKey("teams.id"), index=True)
    created_at: Mapped[CreationTime]

    office: Mapped[Office | None] = relationship()
    team: Mapped[Team | None] = relationship()

    @property
    def is_admin(self) -> bool:
        return self.role == Role.ADMIN

    @property
    def is_staff(self) -> bool:
        """True for staff and admins."""
        return self.role in STAFF_ROLES

    @property
    def time_zone(self) -> ZoneInfo:
        return ZoneInfo(self.office.time_zone if self.office else get_settings().default_time_zone)


class AuthSession(Entity):
    """One signed-in device. Deleting or revoking the row ends its token, sockets and pushes."""

    __tablename__ = "auth_sessions"

    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"), index=True)
    device_name: Mapped[str]
    push_token: Mapped[str | None] = mapped_column(unique=True)
    push_platform: Mapped[DevicePlatform | None]
    created_at: Mapped[CreationTime]
    last_seen_at: Mapped[CreationTime]
    revoked_at: Mapped[datetime | None]


class SocketConnection(Base):
    """An open socket, recorded so that any process can close it when its session ends."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
