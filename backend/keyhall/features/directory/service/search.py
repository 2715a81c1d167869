"""Listing and searching profiles."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, and_, func, select, true, union_all

from keyhall.core.access import STAFF_ROLES
from keyhall.core.database import get_session
from keyhall.core.errors import ForbiddenError
from keyhall.core.pagination import Page, fetch_row_page
from keyhall.core.text_search import MAX_QUERY_WORD_COUNT, contains_words, normalize_text
from keyhall.features.accounts.models import PROFILE_TIME_ZONE, Office, Profile, Team
from keyhall.features.directory.schemas import ProfileQuery

TRIGRAM_LENGTH = 3

SELECT_CONTACTS: Select[*tuple[Any, ...]] = (
    select(
        Profile.id,
        Profile.name,
        Profile.title,
        Profile.photo_url,
        Profile.email,
        Profile.phone,
        Profile.role,
        Profile.office_id,
        Profile.team_id,
    )
    .add_columns(Office.name.label("office"), Team.name.label("team"))
    .outerjoin(Profile.office)
    .outerjoin(Profile.team)
)


def find_matching_groups(words: Sequence[str]) -> list[list[UUID]]:
    """Return, for each word, the IDs of the offices and teams whose name holds it."""
    groups = union_all(select(Office.id, Office.name), select(Team.id, Team.name)).subquery()
    matching_ids = [
        func.array_agg(groups.c.id).filter(contains_words(normalize_text(groups.c.name), word))
        for word in words
    ]
    return [ids or [] for ids in get_session().execute(select(*matching_ids)).one()]


def matches_word(word: str, group_ids: Sequence[UUID]) -> ColumnElement[bool]:
    if "@" in word:
        return Profile.email.contains(word.lower(), autoescape=True)
    if len(word) < TRIGRAM_LENGTH:
        # For so short a word, LIKE can read the whole trigram index, which is slower than a scan.
        condition = func.strpos(Profile.search_text, normalize_text(word)) > 0
    else:
        condition = contains_words(Profile.search_text, word)
    if group_ids:
        condition |= Profile.office_id.in_(group_ids) | Profile.team_id.in_(group_ids)
    return condition


def matches_search(text: str) -> ColumnElement[bool]:
    """Match profiles that have every word of `text` in their name, title, team or office.

    The groups are found by a query of their own. With a subquery, PostgreSQL expects many
    matches and scans the table in name order instead of using the trigram index.
    """
    words = text.split()[:MAX_QUERY_WORD_COUNT]
    if not words:
        return true()
    return and_(*map(matches_word, words, find_matching_groups(words)))


def list_profiles(query: ProfileQuery, actor: Profile) -> Page[Row[*tuple[Any, ...]]]:
    if not query.active and not actor.is_staff:
        raise ForbiddenError(f"role={actor.role} cannot list deactivated profiles")
    statement = SELECT_CONTACTS.add_columns(
        Profile.active, Profile.created_at, PROFILE_TIME_ZONE.label("time_zone")
    ).where(Profile.active if query.active else ~Profile.active, matches_search(query.query))
    if query.office_id:
        statement = statement.where(Profile.office_id == query.office_id)
    if query.team_id:
        statement = statement.where(Profile.team_id == query.team_id)
    if query.role:
        statement = statement.where(Profile.role == query.role)
    if query.staff_only:
        statement = statement.where(Profile.role.in_(STAFF_ROLES))
    return fetch_row_page(statement, [Profile.sort_name, Profile.id], query)
