"""Runs a search over all kinds, or pages through one kind."""

from collections import defaultdict
from typing import Any
from urllib.parse import quote, urlencode

from sqlalchemy import Row, exists, false, func, literal, select, true, union_all

from keyhall.core.database import get_session
from keyhall.core.pagination import Page, PageQuery, decode_cursor, fetch_row_page
from keyhall.features.accounts.models import Profile
from keyhall.features.search.schemas import SearchGroup, SearchKind, SearchKindQuery, SearchResult
from keyhall.features.search.service.snippets import build_markdown_snippet, build_snippet
from keyhall.features.search.service.sources import (
    POST_ORDER,
    TITLED_SOURCES,
    ResultSelect,
    Source,
    build_parameters,
    build_post_source,
    inline_number,
    match_similar_titles,
)
from keyhall.features.streams.schemas import StreamListItem
from keyhall.features.streams.service.listing import search_archive

GROUP_SIZE = 3
# pg_trgm's default of 0.6 misses two swapped letters in a short name.
SET_SIMILARITY_THRESHOLD = select(
    func.set_config("pg_trgm.word_similarity_threshold", "0.5", true())
)


def select_first_rows(source: Source, row_count: int) -> ResultSelect:
    """Select the first matches with their `position`, since a UNION keeps no order."""
    ordering = [column.desc() if source.descending else column for column in source.sort_columns]
    # Only the IDs of all matches are sorted; the other columns are computed for the first alone.
    record_id = source.sort_columns[-1]
    first_ids = (
        source.statement.with_only_columns(record_id)
        .where(source.is_match)
        .order_by(*ordering)
        .limit(inline_number(row_count))
        .correlate(None)
    )
    position = func.row_number().over(order_by=ordering).label("position")
    return source.statement.add_columns(position).where(record_id.in_(first_ids))


def select_group(kind: SearchKind, source: Source) -> list[ResultSelect]:
    """Select the matches of one kind or, if it has none, its similar titles."""
    kind_column = literal(kind.value).label("kind")
    matches = select_first_rows(source, GROUP_SIZE + 1).cte(f"{kind}_matches")
    statements: list[ResultSelect] = [select(matches, kind_column, false().label("is_approximate"))]
    if similar_source := match_similar_titles(source):
        similar_rows = select_first_rows(similar_source, GROUP_SIZE + 1).subquery()
        has_matches = exists().select_from(matches)
        statements.append(select(similar_rows, kind_column, true()).where(~has_matches))
    return statements


OVERVIEW_SOURCES = TITLED_SOURCES | {SearchKind.POST: build_post_source(GROUP_SIZE + 1)}
SELECT_OVERVIEW = union_all(
    *(part for kind, source in OVERVIEW_SOURCES.items() for part in select_group(kind, source))
).order_by("position")


def build_result(
    kind: SearchKind, row: Row[*tuple[Any, ...]], text: str, *, is_approximate: bool = False
) -> SearchResult:
    cut_snippet = build_markdown_snippet if kind == SearchKind.ARTICLE else build_snippet
    return SearchResult(
        id=row.id,
        kind=kind,
        title=row.title,
        snippet=cut_snippet(row.body, text),
        path=row.path,
        photo_url=row.photo_url,
        published_at=row.published_at,
        is_approximate=is_approximate,
    )


def build_recording_result(stream: StreamListItem, text: str) -> SearchResult:
    start_sec = stream.hit.start_sec if stream.hit else None
    parameters = {"query": text} if start_sec is None else {"at": start_sec, "query": text}
    return SearchResult(
        id=stream.id,
        kind=SearchKind.RECORDING,
        title=stream.title,
        snippet=build_snippet(stream.hit.text, text) if stream.hit else ", ".join(stream.tags),
        path=f"/streams/{stream.id}?{urlencode(parameters, quote_via=quote)}",
        published_at=stream.scheduled_at,
        start_sec=start_sec,
    )


def search_recordings(text: str, query: PageQuery) -> Page[SearchResult]:
    page = search_archive(text, query)
    return Page([build_recording_result(item, text) for item in page.items], page.next_cursor)


def search_all_kinds(reader: Profile, text: str) -> list[SearchGroup]:
    """Return a group for each kind with results; those with only similar titles come last."""
    if not text:
        return []
    session = get_session()
    session.execute(SET_SIMILARITY_THRESHOLD)
    rows_by_kind = defaultdict(list)
    for row in session.execute(SELECT_OVERVIEW, build_parameters(reader, text)):
        rows_by_kind[SearchKind(row.kind)].append(row)
    groups = {
        kind: SearchGroup(
            kind=kind,
            items=[
                build_result(kind, row, text, is_approximate=row.is_approximate)
                for row in rows[:GROUP_SIZE]
            ],
            has_more=len(rows) > GROUP_SIZE,
        )
        for kind, rows in rows_by_kind.items()
    }
    recordings = search_recordings(text, PageQuery(limit=GROUP_SIZE))
    if recordings.items:
        groups[SearchKind.RECORDING] = SearchGroup(
            kind=SearchKind.RECORDING,
            items=list(recordings.items),
            has_more=recordings.next_cursor is not None,
        )
    ordered_groups = [groups[kind] for kind in SearchKind if kind in groups]
    return sorted(ordered_groups, key=lambda group: group.items[0].is_approximate)


def list_matches(reader: Profile, query: SearchKindQuery) -> Page[SearchResult]:
    if query.kind == SearchKind.RECORDING:
        return search_recordings(query.query, query)
    if query.kind == SearchKind.POST:
        position = decode_cursor(query.cursor, POST_ORDER) if query.cursor else None
        source = build_post_source(query.limit + 1, position)
    else:
        source = TITLED_SOURCES[query.kind]
    statement = source.statement.where(source.is_match).params(
        build_parameters(reader, query.query)
    )
    page = fetch_row_page(statement, source.sort_columns, query, descending=source.descending)
    results = [build_result(query.kind, row, query.query) for row in page.items]
    return Page(results, page.next_cursor)


def list_similar_titles(reader: Profile, query: SearchKindQuery) -> list[SearchResult]:
    source = match_similar_titles(OVERVIEW_SOURCES[query.kind])
    if source is None:
        return []
    session = get_session()
    session.execute(SET_SIMILARITY_THRESHOLD)
    rows = session.execute(
        select_first_rows(source, query.limit).order_by("position"),
        build_parameters(reader, query.query),
    )
    return [build_result(query.kind, row, query.query, is_approximate=True) for row in rows]


def search_kind(reader: Profile, query: SearchKindQuery) -> Page[SearchResult]:
    """Return a page of matches. A kind without any gets a single page of similar titles."""
    if not query.query:
        return Page([], None)
    page = list_matches(reader, query)
    if page.items or query.cursor:
        return page
    return Page(list_similar_titles(reader, query), None)
