from datetime import datetime
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import CheckConstraint, ForeignKey, Index, SmallInteger, text
from sqlalchemy.dialects.postgresql import ARRAY, ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from keyhall.core.models import CreationTime, Entity
from keyhall.features.accounts.models import Office, Profile
from keyhall.features.bookings.slots import ALL_WEEKDAYS, OpeningHours, TimeRange

# SQL text rather than a bound parameter, so that prepared statements match the partial indexes.
IS_CONFIRMED = text("bookings.status = 'confirmed'")
IS_UNREMINDED = text("bookings.status = 'confirmed' AND bookings.reminded_at IS NULL")


class SpaceKind(StrEnum):
    ROOM = "room"
    RESOURCE = "resource"


class BookingStatus(StrEnum):
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"


class BookingSource(StrEnum):
    APP = "app"
    ASSISTANT = "assistant"


class Space(Entity):
    __tablename__ = "spaces"
    __table_args__ = (
        CheckConstraint(
            "0 <= open_from AND open_from < open_to AND open_to <= 1440", name="opening_hours"
        ),
        Index(
            "uq_spaces_active_name",
            "office_id",
            text("lower(name)"),
            unique=True,
            postgresql_where=text("active"),
        ),
        Index(None, "office_id", "name", "id"),
    )

    office_id: Mapped[UUID] = mapped_column(ForeignKey("offices.id"))
    name: Mapped[str]
    kind: Mapped[SpaceKind]
    capacity: Mapped[int]
    floor: Mapped[str]
    grid_x: Mapped[int]
    grid_y: Mapped[int]
    grid_width: Mapped[int] = mapped_column(default=1)
    # Minutes after midnight in the office's time zone, because Python's `time` cannot hold 24:00.
    open_from: Mapped[int]
    open_to: Mapped[int]
    open_weekdays: Mapped[list[int]] = mapped_column(
        ARRAY(SmallInteger), default=lambda: list(ALL_WEEKDAYS)
    )
    active: Mapped[bool] = mapped_column(default=True)
    creator_id: Mapped[UUID | None] = mapped_column(ForeignKey("profiles.id"))
    created_at: Mapped[CreationTime]
    archived_at: Mapped[datetime | None]

    office: Mapped[Office] = relationship()

    @property
    def time_zone(self) -> ZoneInfo:
        return ZoneInfo(self.office.time_zone)

    @property
    def opening_hours(self) -> OpeningHours:
        return OpeningHours(self.time_zone, self.open_from, self.open_to, tuple(self.open_weekdays))


class Booking(Entity):
    __tablename__ = "bookings"
    __table_args__ = (
        CheckConstraint(
            """start < "end" AND "end" - start <= interval '4 hours'""", name="duration"
        ),
        ExcludeConstraint(
            ("space_id", "="),
            (text('tstzrange(start, "end")'), "&&"),
            name="ex_bookings_overlap",
            where=IS_CONFIRMED,
        ),
        Index(None, "space_id", "start", postgresql_include=["end"], postgresql_where=IS_CONFIRMED),
        Index(None, "user_id", "start", "id", postgresql_where=IS_CONFIRMED),
        # An index of all starts would be chosen for one space too, and scan every office's rows.
        Index("ix_bookings_unreminded", "start", postgresql_where=IS_UNREMINDED),
    )

    space_id: Mapped[UUID] = mapped_column(ForeignKey("spaces.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    start: Mapped[datetime]
    end: Mapped[datetime]
    status: Mapped[BookingStatus] = mapped_column(default=BookingStatus.CONFIRMED)
    created_via: Mapped[BookingSource] = mapped_column(default=BookingSource.APP)
    created_at: Mapped[CreationTime]
    reminded_at: Mapped[datetime | None]

    space: Mapped[Space] = relationship()
    user: Mapped[Profile] = relationship()

    @property
    def time_range(self) -> TimeRange:
        return TimeRange(self.start, self.end)
