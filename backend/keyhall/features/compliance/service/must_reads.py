"""Who has confirmed a must-read and who is outstanding."""

from collections.abc import Iterator
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import BindParameter, Select, Text, bindparam, cast, func, select
from sqlalchemy.orm import aliased

from keyhall.core.audit import FieldChange
from keyhall.core.database import get_session
from keyhall.core.downloads import CSV_BATCH_SIZE, CsvCell
from keyhall.core.errors import NotFoundError
from keyhall.core.pagination import PageQuery, RowPager, fetch_row_page
from keyhall.core.records import get_record
from keyhall.features.accounts.models import Profile
from keyhall.features.accounts.schemas import Profile as ProfileSchema
from keyhall.features.compliance import schemas
from keyhall.features.compliance.service import people
from keyhall.features.confirmations.models import Confirmation, MustRead
from keyhall.features.confirmations.service import (
    lock_active_must_read,
    match_valid_confirmation,
    record_must_read_event,
)
from keyhall.features.notifications.models import NotificationKind
from keyhall.features.notifications.service.sending import (
    NotificationContent,
    notify_matching_profiles,
)

CSV_HEADER = [*people.PERSON_CSV_HEADER, "Title", "Status", "Revision", "Confirmed at"]
IS_ASKED = Profile.active & (Profile.id != MustRead.requester_id)
# On the join column, so that PostgreSQL plans the negation as an anti join.
IS_CONFIRMED = Confirmation.profile_id.is_not(None)


def select_readers(
    must_read_id: BindParameter[UUID] | UUID, *columns: Any
) -> Select[*tuple[Any, ...]]:
    """Pair each profile with its valid confirmation; a person has one at most."""
    return (
        select(*columns)
        .select_from(Profile)
        .join(MustRead, MustRead.id == must_read_id)
        .outerjoin(Confirmation, match_valid_confirmation(Profile.id))
    )


def get_requested_must_read(must_read_id: UUID) -> MustRead:
    """The must-read of a draft is hidden, like the draft."""
    must_read = get_record(MustRead, must_read_id)
    if must_read.requested_at is None:
        raise NotFoundError(f"MustRead id={must_read_id} does not exist")
    return must_read


Requester = aliased(Profile)
CONFIRMED_COUNT = (
    select(func.count())
    .where(
        Confirmation.must_read_id == MustRead.id,
        Confirmation.revision >= MustRead.required_revision,
        Confirmation.profile_id != MustRead.requester_id,
        # One hashed set for the whole page; a join would read every profile for each row.
        Confirmation.profile_id.not_in(select(Profile.id).where(~Profile.active)),
    )
    .correlate(MustRead)
    .scalar_subquery()
)
ACTIVE_PROFILE_COUNT = select(func.count()).where(Profile.active).scalar_subquery()
MUST_READ_PAGER = RowPager(
    select(MustRead, ACTIVE_PROFILE_COUNT, Requester.active, CONFIRMED_COUNT)
    .join(Requester, Requester.id == MustRead.requester_id)
    .where(MustRead.requested_at.is_not(None)),
    [MustRead.requested_at, MustRead.id],
    descending=True,
)
GROUP_COUNTS = (
    select_readers(
        bindparam("must_read_id"),
        Profile.office_id,
        Profile.team_id,
        func.count().label("reader_count"),
        func.count(Confirmation.profile_id).label("confirmed_count"),
    )
    .where(IS_ASKED)
    .group_by(Profile.office_id, Profile.team_id)
    .subquery()
)
# One JSON array, since a large brokerage has hundreds of groups.
SELECT_GROUP_COUNTS = select(
    cast(func.to_json(func.array(select(GROUP_COUNTS.table_valued()).scalar_subquery())), Text)
)
GROUP_COUNTS_ADAPTER = TypeAdapter(list[schemas.MustReadGroupCount])


def list_must_reads(query: PageQuery) -> schemas.MustReadPage:
    page = MUST_READ_PAGER.fetch_page(query)
    items = []
    for must_read, profile_count, is_requester_active, confirmation_count, *_ in page.items:
        summary = schemas.MustReadSummary.model_validate(must_read)
        summary.reader_count = profile_count - int(is_requester_active)
        summary.confirmed_count = confirmation_count
        items.append(summary)
    return schemas.MustReadPage(items=items, next_cursor=page.next_cursor)


def build_report(must_read: MustRead) -> schemas.MustReadReport:
    document = get_session().scalars(SELECT_GROUP_COUNTS, {"must_read_id": must_read.id}).one()
    report = schemas.MustReadReport.model_validate(must_read)
    report.groups = GROUP_COUNTS_ADAPTER.validate_json(document)
    report.reader_count = sum(group.reader_count for group in report.groups)
    report.confirmed_count = sum(group.confirmed_count for group in report.groups)
    return report


def list_readers(
    must_read: MustRead, query: schemas.MustReadReaderQuery
) -> schemas.MustReadReaderPage:
    statement = (
        select_readers(must_read.id, Profile, Confirmation.confirmed_at, Confirmation.revision)
        .where(IS_ASKED, IS_CONFIRMED if query.is_confirmed else ~IS_CONFIRMED)
        .where(*people.match_groups(query))
        .options(*people.LOAD_GROUPS)
    )
    page = fetch_row_page(statement, people.NAME_SORT_COLUMNS, query)
    items = [
        schemas.MustReadReader(
            profile=ProfileSchema.from_model(profile), confirmed_at=confirmed_at, revision=revision
        )
        for profile, confirmed_at, revision, *_ in page.items
    ]
    return schemas.MustReadReaderPage(items=items, next_cursor=page.next_cursor)


def remind_readers(must_read_id: UUID, actor: Profile, groups: schemas.GroupFilter) -> int:
    """Notify the outstanding readers, each at most once a day, and return how many."""
    must_read = lock_active_must_read(must_read_id)
    outstanding_ids = (
        select_readers(must_read.id, Profile.id)
        .where(IS_ASKED, ~IS_CONFIRMED, *people.match_groups(groups))
        .correlate(None)
    )
    content = NotificationContent(
        NotificationKind.COMPLIANCE,
        "Reminder: please read and confirm",
        must_read.title,
        must_read.path,
        deduplication_key=f"must-read-reminder:{must_read.id}:{actor.current_date}",
    )
    reader_count = notify_matching_profiles(Profile.id.in_(outstanding_ids), content)
    if reader_count:
        change = FieldChange(before=None, after=reader_count)
        record_must_read_event(must_read, actor, "reminded", reader_count=change)
    return reader_count


def generate_csv_rows(must_read: MustRead, groups: schemas.GroupFilter) -> Iterator[list[CsvCell]]:
    """Unlike the roster, include deactivated people who confirmed."""
    rows = get_session().execute(
        select_readers(must_read.id, Profile, Confirmation)
        .where(IS_ASKED | IS_CONFIRMED, *people.match_groups(groups))
        .options(*people.LOAD_GROUPS)
        .order_by(*people.NAME_SORT_COLUMNS)
        .execution_options(yield_per=CSV_BATCH_SIZE)
    )
    for profile, confirmation in rows:
        cells = people.list_person_cells(profile)
        if confirmation is None:
            yield [*cells, must_read.title, "Outstanding", None, None]
        else:
            confirmed_at = people.format_instant(confirmation.confirmed_at, profile.time_zone)
            yield [*cells, confirmation.title, "Confirmed", confirmation.revision, confirmed_at]
