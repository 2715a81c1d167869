"""Whose licenses and insurance are expired, expiring, missing or unverified."""

from collections import defaultdict
from collections.abc import Callable, Collection, Iterator, Sequence
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    Uuid,
    any_,
    bindparam,
    exists,
    func,
    or_,
    select,
)

from keyhall.core.access import Role
from keyhall.core.database import get_session
from keyhall.core.downloads import CSV_BATCH_SIZE, CsvCell
from keyhall.core.pagination import fetch_page
from keyhall.features.accounts.models import Office, Profile
from keyhall.features.accounts.schemas import Profile as ProfileSchema
from keyhall.features.compliance import schemas
from keyhall.features.compliance.schemas import LicenseProblem
from keyhall.features.compliance.service import people
from keyhall.features.licenses.models import (
    INSURANCE_TITLE,
    IS_CURRENT,
    IS_EXPIRED,
    IS_EXPIRING,
    License,
    LicenseKind,
)
from keyhall.features.licenses.schemas import LicenseSummary
from keyhall.features.licenses.service import SORT_COLUMNS, load_current_licenses

CSV_HEADER = [*people.PERSON_CSV_HEADER, "Entry", "Status", "Number", "Expires", "Verified at"]
KIND_TITLES = {
    LicenseKind.REAL_ESTATE: "Real estate license",
    LicenseKind.INSURANCE: INSURANCE_TITLE,
}
IS_AGENT = Profile.role == Role.AGENT
SELECT_ENTRIES = (
    select(License)
    .where(License.profile_id == any_(bindparam("profile_ids", type_=ARRAY(Uuid))), IS_CURRENT)
    .order_by(*SORT_COLUMNS)
)


def match_holder(*conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    return exists().where(License.profile_id == Profile.id, IS_CURRENT, *conditions)


def build_problem_conditions(
    match_any_entry: Callable[[ColumnElement[bool]], ColumnElement[bool]],
) -> dict[LicenseProblem, ColumnElement[bool]]:
    """The conditions need an outer join to Office, whose zone decides the date."""
    lacks_kind = or_(*(~match_any_entry(License.kind == kind) for kind in LicenseKind))
    return {
        LicenseProblem.EXPIRED: match_any_entry(IS_EXPIRED),
        LicenseProblem.EXPIRING: match_any_entry(IS_EXPIRING),
        LicenseProblem.MISSING: IS_AGENT & lacks_kind,
        LicenseProblem.UNVERIFIED: match_any_entry(License.verified_at.is_(None)),
    }


def match_grouped_holder(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """`match_holder` for a join that is grouped by profile, which reads each table once."""
    return func.bool_or(License.id.is_not(None) & condition)


PROBLEM_CONDITIONS = build_problem_conditions(match_holder)
PROBLEM_FLAGS = [
    condition.label(problem)
    for problem, condition in build_problem_conditions(match_grouped_holder).items()
]


def count_problems(groups: schemas.GroupFilter) -> schemas.LicenseRosterCounts:
    flags = (
        select(*PROBLEM_FLAGS)
        .outerjoin_from(Profile, Office)
        .outerjoin(License, (License.profile_id == Profile.id) & IS_CURRENT)
        .where(Profile.active, *people.match_groups(groups))
        .group_by(Profile.id)
        .subquery()
    )
    statement = select(*(func.count().filter(flag).label(flag.name) for flag in flags.c))
    return schemas.LicenseRosterCounts.model_validate(get_session().execute(statement).one())


def select_holders(roster_filter: schemas.LicenseRosterFilter) -> Select[Profile]:
    """Staff and admins need no license, so they appear only with an entry."""
    problem = roster_filter.problem
    condition = PROBLEM_CONDITIONS[problem] if problem else IS_AGENT | match_holder()
    return (
        select(Profile)
        .outerjoin(Office)
        .where(Profile.active, condition, *people.match_groups(roster_filter))
        .options(*people.LOAD_GROUPS)
    )


def list_missing_kinds(profile: Profile, held_kinds: Collection[LicenseKind]) -> list[LicenseKind]:
    required_kinds = list(LicenseKind) if profile.role == Role.AGENT else []
    return [kind for kind in required_kinds if kind not in held_kinds]


def build_holder(profile: Profile, entries: Sequence[License]) -> schemas.LicenseHolder:
    return schemas.LicenseHolder(
        profile=ProfileSchema.from_model(profile),
        licenses=list(map(LicenseSummary.model_validate, entries)),
        missing_kinds=list_missing_kinds(profile, {entry.kind for entry in entries}),
    )


def load_holder(profile: Profile) -> schemas.LicenseHolder:
    return build_holder(profile, load_current_licenses(profile))


def load_entries_by_profile_id(profiles: Sequence[Profile]) -> defaultdict[UUID, list[License]]:
    entries_by_profile_id: defaultdict[UUID, list[License]] = defaultdict(list)
    for entry in get_session().scalars(
        SELECT_ENTRIES, {"profile_ids": [profile.id for profile in profiles]}
    ):
        entries_by_profile_id[entry.profile_id].append(entry)
    return entries_by_profile_id


def list_holders(query: schemas.LicenseRosterQuery) -> schemas.LicenseHolderPage:
    page = fetch_page(select_holders(query), people.NAME_SORT_COLUMNS, query)
    entries_by_profile_id = load_entries_by_profile_id(page.items)
    items = [build_holder(profile, entries_by_profile_id[profile.id]) for profile in page.items]
    return schemas.LicenseHolderPage(items=items, next_cursor=page.next_cursor)


def format_number(number: str) -> str:
    """The prefix keeps a spreadsheet from reading a number and dropping its leading zeros."""
    return f"No. {number}"


def generate_csv_rows(roster_filter: schemas.LicenseRosterFilter) -> Iterator[list[CsvCell]]:
    result = get_session().scalars(
        select_holders(roster_filter)
        .order_by(*people.NAME_SORT_COLUMNS)
        .execution_options(yield_per=CSV_BATCH_SIZE)
    )
    for profiles in result.partitions():
        entries_by_profile_id = load_entries_by_profile_id(profiles)
        for profile in profiles:
            cells, entries = people.list_person_cells(profile), entries_by_profile_id[profile.id]
            for entry in entries:
                verified_at = entry.verified_at
                yield [
                    *cells,
                    entry.title,
                    entry.status.capitalize(),
                    format_number(entry.number),
                    entry.expires_on.isoformat(),
                    people.format_instant(verified_at, profile.time_zone) if verified_at else None,
                ]
            for kind in list_missing_kinds(profile, {entry.kind for entry in entries}):
                yield [*cells, KIND_TITLES[kind], "Missing", None, None, None]
