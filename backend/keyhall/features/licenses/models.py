from datetime import date, datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Date, ForeignKey, Index, bindparam, func, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from keyhall.core.clock import get_current_time
from keyhall.core.models import CreationTime, Entity
from keyhall.features.accounts.models import PROFILE_CURRENT_DATE, Profile
from keyhall.features.media.models import MediaKind

EXPIRING_PERIOD = timedelta(days=90)
LICENSE_TITLE_SUFFIX = " real estate license"
INSURANCE_TITLE = "E&O insurance"
# An office's date differs from the UTC date by one day at most.
TIME_ZONE_MARGIN = timedelta(days=1)


class LicenseKind(StrEnum):
    REAL_ESTATE = "real_estate"
    INSURANCE = "insurance"


class LicenseStatus(StrEnum):
    VALID = "valid"
    EXPIRING = "expiring"
    EXPIRED = "expired"


class License(Entity):
    """A person has one for each state, and one insurance policy. A renewal is an edit."""

    __tablename__ = "licenses"
    __table_args__ = (
        CheckConstraint("(kind = 'real_estate') = (state IS NOT NULL)", name="state_matches_kind"),
        CheckConstraint("(verified_at IS NULL) = (verifier_id IS NULL)", name="verifier_is_known"),
        Index(
            "uq_licenses_current",
            "profile_id",
            "state",
            unique=True,
            postgresql_nulls_not_distinct=True,
            postgresql_where=text("removed_at IS NULL"),
        ),
        Index(None, "expires_on", postgresql_where=text("removed_at IS NULL")),
    )

    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"), index=True)
    kind: Mapped[LicenseKind]
    state: Mapped[str | None]
    insurer: Mapped[str | None]
    number: Mapped[str]
    # The last valid day, in the holder's office.
    expires_on: Mapped[date]
    proof_url: Mapped[str | None]
    proof_kind: Mapped[MediaKind | None]
    # Increases with each edit, so that a verification names what was checked.
    revision: Mapped[int] = mapped_column(default=1)
    verified_at: Mapped[datetime | None]
    verifier_id: Mapped[UUID | None] = mapped_column(ForeignKey("profiles.id"))
    # The last reminder for this `expires_on`: 90, 60, 30 or 7.
    reminded_day_count: Mapped[int | None]
    created_at: Mapped[CreationTime]
    removed_at: Mapped[datetime | None]

    profile: Mapped[Profile] = relationship(foreign_keys=profile_id)
    verifier: Mapped[Profile | None] = relationship(foreign_keys=verifier_id)

    @property
    def title(self) -> str:
        return self.state + LICENSE_TITLE_SUFFIX if self.state else INSURANCE_TITLE

    @property
    def days_until_expiry(self) -> int:
        return (self.expires_on - self.profile.current_date).days

    @property
    def status(self) -> LicenseStatus:
        if self.days_until_expiry < 0:
            return LicenseStatus.EXPIRED
        if self.days_until_expiry <= EXPIRING_PERIOD.days:
            return LicenseStatus.EXPIRING
        return LicenseStatus.VALID


IS_CURRENT = License.removed_at.is_(None)
# Excludes most rows before the holder's date is computed, which costs more than reading a row.
MAY_NEED_RENEWAL = License.expires_on <= bindparam(
    "last_expiring_day",
    type_=Date,
    callable_=lambda: get_current_time().date() + EXPIRING_PERIOD + TIME_ZONE_MARGIN,
)
# These two need a join to the holder's Profile and an outer join to its Office.
IS_EXPIRED = MAY_NEED_RENEWAL & (License.expires_on < PROFILE_CURRENT_DATE)
IS_EXPIRING = MAY_NEED_RENEWAL & License.expires_on.between(
    PROFILE_CURRENT_DATE, PROFILE_CURRENT_DATE + EXPIRING_PERIOD.days
)
TITLE_SQL = func.coalesce(License.state + LICENSE_TITLE_SUFFIX, INSURANCE_TITLE)
