from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from keyhall.core.models import Base


class ActiveDay(Base):
    """A date, in the time zone of the profile's office, on which the profile used the app."""

    __tablename__ = "active_days"

    day: Mapped[date] = mapped_column(primary_key=True)
    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"), primary_key=True)
