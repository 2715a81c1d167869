"""What needs one person now. Every feed load runs this, so its statements are prebuilt."""

from datetime import timedelta
from typing import Any

from sqlalchemy import (
    Boolean,
    Date,
    DateTime,
    Select,
    SQLColumnExpression,
    Text,
    bindparam,
    cast,
    func,
    literal,
    null,
    select,
    union_all,
)

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.features.accounts.models import PROFILE_CURRENT_DATE, Office, Profile
from keyhall.features.bookings.models import IS_CONFIRMED, Booking, Space
from keyhall.features.bookings.slots import MAX_BOOKING_DURATION
from keyhall.features.compliance.schemas import Today, TodayItem, TodayItemKind
from keyhall.features.compliance.service.license_roster import list_missing_kinds
from keyhall.features.confirmations.models import MustRead, MustReadKind
from keyhall.features.confirmations.service import select_confirmation_time
from keyhall.features.escalations.models import IS_OPEN, Escalation
from keyhall.features.licenses.models import EXPIRING_PERIOD, IS_CURRENT, TITLE_SQL, License
from keyhall.features.training.models import IS_OUTSTANDING, Assignment, Course

MAX_ITEMS_PER_KIND = 20
MAX_TITLE_LENGTH = 200
BOOKING_PERIOD = timedelta(days=7)
TRAINING_PERIOD = timedelta(days=14)

PROFILE_ID = bindparam("profile_id", type_=Profile.id.type)
NOW = bindparam("now", type_=DateTime(timezone=True))
TODAY = (
    select(PROFILE_CURRENT_DATE)
    .outerjoin_from(Profile, Office)
    .where(Profile.id == PROFILE_ID)
    .scalar_subquery()
)

Column = SQLColumnExpression[Any]
NO_TIME = cast(null(), DateTime(timezone=True))
NO_DAY = cast(null(), Date)
NO_TIME_ZONE = cast(null(), Text)


def select_items(
    kind: TodayItemKind,
    item_id: Column,
    title: Column,
    *,
    time: Column = NO_TIME,
    time_zone: Column = NO_TIME_ZONE,
    day: Column = NO_DAY,
) -> Select[*tuple[Any, ...]]:
    return (
        select(
            literal(kind.value).label("kind"),
            item_id.label("id"),
            func.left(title, MAX_TITLE_LENGTH).label("title"),
            time.label("time"),
            time_zone.label("time_zone"),
            day.label("day"),
            func.count().over().label("kind_count"),
        )
        .order_by("day", "time")
        .limit(MAX_ITEMS_PER_KIND)
    )


def select_must_reads(kind: MustReadKind) -> Select[*tuple[Any, ...]]:
    return select_items(
        TodayItemKind(kind), MustRead.id, MustRead.title, time=MustRead.requested_at
    ).where(
        MustRead.is_active,
        MustRead.kind == kind,
        MustRead.requester_id != PROFILE_ID,
        select_confirmation_time(PROFILE_ID).is_(None),
    )


ITEMS = union_all(
    select_items(
        TodayItemKind.BOOKING,
        Booking.id,
        Space.name,
        time=Booking.start,
        time_zone=Office.time_zone,
    )
    .join_from(Booking, Space)
    .join(Office)
    .where(
        IS_CONFIRMED,
        Booking.user_id == PROFILE_ID,
        Booking.start.between(NOW - MAX_BOOKING_DURATION, NOW + BOOKING_PERIOD),
        Booking.end > NOW,
    )
    .limit(1),
    select_items(
        TodayItemKind.ESCALATION, Escalation.id, Escalation.question, time=Escalation.created_at
    ).where(bindparam("is_staff", type_=Boolean), IS_OPEN, Escalation.assignee_id == PROFILE_ID),
    select_items(
        TodayItemKind.TRAINING, Assignment.id, Assignment.course_title, day=Assignment.due_date
    )
    .join_from(Assignment, Course)
    .where(
        IS_OUTSTANDING,
        Assignment.user_id == PROFILE_ID,
        Assignment.due_date <= TODAY + TRAINING_PERIOD.days,
    ),
    select_must_reads(MustReadKind.POST),
    select_must_reads(MustReadKind.ARTICLE),
    select_items(TodayItemKind.LICENSE, License.id, TITLE_SQL, day=License.expires_on).where(
        IS_CURRENT,
        License.profile_id == PROFILE_ID,
        License.expires_on <= TODAY + EXPIRING_PERIOD.days,
    ),
).subquery()
SELECT_ITEMS = select(ITEMS).order_by(ITEMS.c.day, ITEMS.c.time, ITEMS.c.id)
SELECT_HELD_KINDS = select(License.kind).where(IS_CURRENT, License.profile_id == PROFILE_ID)
KIND_INDEXES = {kind: index for index, kind in enumerate(TodayItemKind)}


def load_today(profile: Profile) -> Today:
    parameters = {"profile_id": profile.id, "is_staff": profile.is_staff, "now": get_current_time()}
    session = get_session()
    items = map(TodayItem.model_validate, session.execute(SELECT_ITEMS, parameters))
    held_kinds = set(session.scalars(SELECT_HELD_KINDS, parameters))
    return Today(
        items=sorted(items, key=lambda item: KIND_INDEXES[item.kind]),
        missing_license_kinds=list_missing_kinds(profile, held_kinds),
    )
