from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Computed,
    Date,
    DateTime,
    ForeignKey,
    Identity,
    Index,
    Text,
    bindparam,
    func,
    text,
)
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from keyhall.core.access import STAFF_ROLES, Role
from keyhall.core.clock import get_current_date, get_current_time
from keyhall.core.interfaces.push import DevicePlatform
from keyhall.core.models import Base, CreationTime, Entity
from keyhall.core.services import get_settings
from keyhall.core.text_search import SEARCH_VECTOR_SQL

NAME_AND_TITLE_SQL = "name || ' ' || title"


def build_partial_unique_index(column_name: str) -> Index:
    """Under a full unique index, PostgreSQL locks the row FOR UPDATE when the column changes.

    That lock blocks every insert that refers to the profile. It would deadlock with a course or
    escalation assignment, whose advisory lock the profile change then waits for.
    """
    return Index(
        f"uq_profiles_{column_name}",
        column_name,
        unique=True,
        postgresql_where=text(f"{column_name} IS NOT NULL"),
    )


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
    __table_args__ = (
        CheckConstraint("email = lower(email)", name="email_is_lower_case"),
        build_partial_unique_index("email"),
        build_partial_unique_index("auth_subject"),
        Index(None, "active", "sort_name", "id"),
        Index(None, "role", "sort_name", "id"),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
        Index(None, "search_vector", postgresql_using="gin"),
    )

    email: Mapped[str]
    password_hash: Mapped[str | None] = mapped_column(deferred=True)
    auth_subject: Mapped[str | None]
    name: Mapped[str]
    title: Mapped[str] = mapped_column(default="")
    phone: Mapped[str | None]
    photo_url: Mapped[str | None]
    role: Mapped[Role] = mapped_column(default=Role.AGENT)
    active: Mapped[bool] = mapped_column(default=True)
    office_id: Mapped[UUID | None] = mapped_column(ForeignKey("offices.id"), index=True)
    team_id: Mapped[UUID | None] = mapped_column(ForeignKey("teams.id"), index=True)
    created_at: Mapped[CreationTime]
    sort_name: Mapped[str] = mapped_column(
        Computed("normalize_text(name)", persisted=True), deferred=True
    )
    search_text: Mapped[str] = mapped_column(
        Computed(f"normalize_text({NAME_AND_TITLE_SQL})", persisted=True), deferred=True
    )
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR,
        Computed(SEARCH_VECTOR_SQL.format(NAME_AND_TITLE_SQL), persisted=True),
        deferred=True,
    )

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

    @property
    def current_date(self) -> date:
        return get_current_date(self.time_zone)


# The fields of `schemas.PersonSummary`.
PERSON_SUMMARY_COLUMNS = (
    Profile.id,
    Profile.name,
    Profile.title,
    Profile.photo_url,
    Profile.active,
)
# `Profile.time_zone` in SQL, for a statement with an outer join from Profile to Office.
PROFILE_TIME_ZONE = func.coalesce(
    Office.time_zone,
    bindparam("default_time_zone", type_=Text, callable_=lambda: get_settings().default_time_zone),
)
PROFILE_LOCAL_TIME = func.timezone(
    PROFILE_TIME_ZONE,
    bindparam("current_time", type_=DateTime(timezone=True), callable_=get_current_time),
)
PROFILE_CURRENT_DATE = func.date(PROFILE_LOCAL_TIME, type_=Date)
# From 10:00 to 17:59, when a scheduled task may send a push.
IS_PROFILE_DAYTIME = func.date_part("hour", PROFILE_LOCAL_TIME).between(10, 17)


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


class Invitation(Entity):
    """An address that may create a profile with these values. The first sign-in deletes it."""

    __tablename__ = "invitations"
    __table_args__ = (
        CheckConstraint("email = lower(email)", name="email_is_lower_case"),
        Index(None, "created_at", "id"),
    )

    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str] = mapped_column(default="")
    title: Mapped[str] = mapped_column(default="")
    phone: Mapped[str | None]
    role: Mapped[Role] = mapped_column(default=Role.AGENT)
    office_id: Mapped[UUID | None] = mapped_column(ForeignKey("offices.id"))
    team_id: Mapped[UUID | None] = mapped_column(ForeignKey("teams.id"))
    # NULL for the command line.
    inviter_id: Mapped[UUID | None] = mapped_column(ForeignKey("profiles.id"))
    created_at: Mapped[CreationTime]
    sent_at: Mapped[CreationTime]

    office: Mapped[Office | None] = relationship()
    team: Mapped[Team | None] = relationship()


class EmailCode(Base):
    """The latest code that was requested for an address."""

    __tablename__ = "email_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failure_count: Mapped[int]
    expires_at: Mapped[datetime]


class SsoAttempt(Base):
    """A single sign-on in progress. Its nonce is accepted once."""

    __tablename__ = "sso_attempts"

    nonce: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class OutgoingMail(Base):
    """A message until its delivery or expiry. Both delete the row, which may hold a code."""

    __tablename__ = "outgoing_mail"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    recipient: Mapped[str] = mapped_column(index=True)
    subject: Mapped[str]
    body: Mapped[str]
    due_at: Mapped[CreationTime]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    failure_count: Mapped[int] = mapped_column(default=0)
