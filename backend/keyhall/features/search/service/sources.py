"""What each kind of result selects, who may see it, and how it matches and sorts.

The statements are built once. `build_parameters` supplies the values of a request.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import (
    Boolean,
    ColumnElement,
    DateTime,
    Select,
    SQLColumnExpression,
    Text,
    bindparam,
    cast,
    false,
    func,
    literal_column,
    select,
    true,
    tuple_,
    union_all,
)

from keyhall.core.pagination import SortColumn
from keyhall.core.text_search import MAX_QUERY_WORD_COUNT, normalize_text
from keyhall.features.accounts.models import Profile
from keyhall.features.feed.models import IS_NOT_DELETED, Post
from keyhall.features.knowledge.models import Article
from keyhall.features.search.models import build_title_vector
from keyhall.features.search.schemas import SearchKind
from keyhall.features.streams.models import IS_PUBLISHED, Stream
from keyhall.features.toolbox.models import Resource
from keyhall.features.training.models import IS_VISIBLE, Assignment, Course

ResultSelect = Select[*tuple[Any, ...]]

RECENT_POST_COUNT = 500
MIN_SIMILAR_TEXT_LENGTH = 4

SEARCH_TEXT = bindparam("search_text", type_=Text)
# As a subquery, the text is parsed once and the plan does not depend on it.
SEARCH_QUERY = select(func.build_search_query(SEARCH_TEXT)).scalar_subquery()
NORMALIZED_SEARCH_TEXT = select(normalize_text(SEARCH_TEXT)).scalar_subquery()
POST_ORDER: list[SortColumn] = [Post.pinned, Post.created_at, Post.id]


@dataclass(frozen=True)
class Source:
    # Every row of this kind that the reader may open.
    statement: ResultSelect
    is_match: ColumnElement[bool]
    # The last one is the ID.
    sort_columns: Sequence[SortColumn]
    # Has a trigram index. None for a kind without titles.
    normalized_title: SQLColumnExpression[str] | None
    descending: bool = False


def build_parameters(reader: Profile, text: str) -> dict[str, object]:
    return {
        "search_text": " ".join(text.split()[:MAX_QUERY_WORD_COUNT]),
        "reader_id": reader.id,
        "is_admin": reader.is_admin,
    }


def inline_number(value: int) -> ColumnElement[int]:
    """A LIMIT that is a bound parameter makes PostgreSQL plan the statement on every execution."""
    return literal_column(f"{value:d}")


def matches_query(vector: SQLColumnExpression[str]) -> ColumnElement[bool]:
    return vector.bool_op("@@")(SEARCH_QUERY)


def select_results(
    record_id: SQLColumnExpression[Any],
    path: SQLColumnExpression[str],
    title: SQLColumnExpression[str],
    body: SQLColumnExpression[str],
    photo_url: SQLColumnExpression[str | None] | None = None,
    published_at: SQLColumnExpression[Any] | None = None,
) -> ResultSelect:
    """Give every kind the same columns, so that one UNION can load them all."""
    return select(
        record_id.label("id"),
        path.label("path"),
        title.label("title"),
        body.label("body"),
        cast(photo_url, Text).label("photo_url"),
        cast(published_at, DateTime(timezone=True)).label("published_at"),
    )


def build_path(prefix: str, record_id: SQLColumnExpression[Any]) -> ColumnElement[str]:
    return prefix + cast(record_id, Text)


def order_title_matches_first(
    record_id: SortColumn, title: SQLColumnExpression[str], sort_title: SortColumn
) -> list[SortColumn]:
    title_matches = select(record_id).where(matches_query(build_title_vector(title)))
    return [record_id.not_in(title_matches.correlate(None)), sort_title, record_id]


def build_titled_source(
    model: type[Article | Resource | Course], statement: ResultSelect
) -> Source:
    return Source(
        statement,
        matches_query(model.search_vector),
        order_title_matches_first(model.id, model.title, func.lower(model.title, type_=Text)),
        normalize_text(model.title),
    )


def build_course_source() -> Source:
    """A learner opens their own assignment; an admin without one opens the course's admin page."""
    assignment_path = (
        select(build_path("/assignments/", Assignment.id))
        .where(Assignment.course_id == Course.id, Assignment.user_id == bindparam("reader_id"))
        .where(IS_VISIBLE)
        .order_by(Assignment.assigned_at.desc())
        .limit(inline_number(1))
        .scalar_subquery()
    )
    path = func.coalesce(assignment_path, build_path("/admin/courses/", Course.id))
    is_admin = bindparam("is_admin", type_=Boolean)
    can_open = (is_admin & Course.published) | assignment_path.is_not(None)
    statement = select_results(Course.id, path, Course.title, Course.description).where(can_open)
    return build_titled_source(Course, statement)


def build_post_source(row_count: int, position: tuple[object, ...] | None = None) -> Source:
    """Match the first `row_count` posts after `position` in the feed's order.

    A common word fills the page from the recent posts alone. Only a rare word reaches the
    full-text index, where few rows match. Either method alone is slow for the other's words.
    """
    newest_first = [column.desc() for column in POST_ORDER]
    is_listed = tuple_(*POST_ORDER) < position if position else true()
    posts = select(*POST_ORDER).where(IS_NOT_DELETED, is_listed).correlate(None)
    recent_posts = (
        posts.add_columns(Post.search_vector)
        .order_by(*newest_first)
        .limit(inline_number(RECENT_POST_COUNT))
        .subquery()
    )
    recent_matches = (
        select(recent_posts.c.id)
        .where(matches_query(recent_posts.c.search_vector))
        .order_by(*(recent_posts.c[str(column.key)].desc() for column in POST_ORDER))
        .limit(inline_number(row_count))
        .cte()
    )
    has_too_few = select(func.count()).select_from(recent_matches).scalar_subquery() < row_count
    # Materialized, so that PostgreSQL does not read the whole feed in order to avoid the sort.
    all_matches = (
        posts.where(has_too_few, matches_query(Post.search_vector))
        .cte()
        .prefix_with("MATERIALIZED")
    )
    first_matches = (
        select(all_matches.c.id)
        .order_by(*(column.desc() for column in all_matches.c))
        .limit(inline_number(row_count))
    )
    path = build_path("/posts/", Post.id)
    return Source(
        select_results(Post.id, path, Profile.name, Post.body, Profile.photo_url, Post.created_at)
        .select_from(Post)
        .join(Post.author),
        Post.id.in_(union_all(select(recent_matches.c.id), first_matches)),
        POST_ORDER,
        normalized_title=None,
        descending=True,
    )


TITLED_SOURCES = {
    SearchKind.ARTICLE: build_titled_source(
        Article,
        select_results(
            Article.id, build_path("/articles/", Article.id), Article.title, Article.body
        ).where(Article.published),
    ),
    SearchKind.PERSON: Source(
        select_results(
            Profile.id,
            build_path("/directory/", Profile.id),
            Profile.name,
            Profile.title,
            Profile.photo_url,
        ).where(Profile.active),
        matches_query(Profile.search_vector),
        order_title_matches_first(Profile.id, Profile.name, Profile.sort_name),
        Profile.search_text,
    ),
    SearchKind.RESOURCE: build_titled_source(
        Resource,
        select_results(
            Resource.id,
            build_path("/toolbox/", Resource.id),
            Resource.title,
            func.coalesce(func.nullif(Resource.description, ""), Resource.category),
        ),
    ),
    SearchKind.COURSE: build_course_source(),
    # The streams feature finds the exact matches, so this source only supplies similar titles.
    SearchKind.RECORDING: Source(
        select_results(
            Stream.id,
            build_path("/streams/", Stream.id),
            Stream.title,
            Stream.description,
            published_at=Stream.scheduled_at,
        ).where(IS_PUBLISHED),
        false(),
        [Stream.id],
        normalize_text(Stream.title),
    ),
}


def match_similar_titles(source: Source) -> Source | None:
    """Return `source` changed to match titles that are spelled like the text, closest first."""
    title = source.normalized_title
    if title is None:
        return None
    is_long_enough = func.length(NORMALIZED_SEARCH_TEXT) >= MIN_SIMILAR_TEXT_LENGTH
    return Source(
        source.statement,
        is_long_enough & title.bool_op("%>")(NORMALIZED_SEARCH_TEXT),
        [title.op("<->>")(NORMALIZED_SEARCH_TEXT), source.sort_columns[-1]],
        title,
    )
