"""Listing and searching profiles."""

from typing import Any

from sqlalchemy import ColumnElement, Row, Select, and_, any_, func, or_, select, true

from keyhall.core.access import STAFF_ROLES
from keyhall.core.errors import ForbiddenError
from keyhall.core.pagination import Page, fetch_row_page
from keyhall.core.services import get_settings
from keyhall.core.text_search import MAX_QUERY_WORD_COUNT, contains_words, normalize_text
from keyhall.features.accounts.groups import Group
from keyhall.features.accounts.models import Office, Profile, Team
from keyhall.features.directory.schemas import ProfileQuery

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


def select_matching_group_ids(model: type[Group], word: str) -> ColumnElement[Any]:
    # With an array, unlike IN (subquery), PostgreSQL can OR the results of the three indexes.
    statement = select(model.id).where(contains_words(normalize_text(model.name), word))
    return func.array(statement.correlate(None).scalar_subquery())


def matches_word(word: str) -> ColumnElement[bool]:
    if "@" in word:
        return Profile.email.contains(word.lower(), autoescape=True)
    return or_(
        contains_words(Profile.search_text, word),
        Profile.office_id == any_(select_matching_group_ids(Office, word)),
        Profile.team_id == any_(select_matching_group_ids(Team, word)),
    )


def matches_search(text: str) -> ColumnElement[bool]:
    """Match profiles that have every word of `text` in their name, title, team or office."""
    return and_(true(), *map(matches_word, text.split()[:MAX_QUERY_WORD_COUNT]))


def list_profiles(query: ProfileQuery, actor: Profile) -> Page[Row[*tuple[Any, ...]]]:
    if not query.active and not actor.is_staff:
        raise ForbiddenError(f"role={actor.role} cannot list deactivated profiles")
    time_zone = func.coalesce(Office.time_zone, get_settings().default_time_zone)
    statement = SELECT_CONTACTS.add_columns(
        Profile.active, Profile.created_at, time_zone.label("time_zone")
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
