"""The stream lists and the archive search."""

from collections.abc import Sequence
from datetime import timedelta
from functools import reduce
from operator import add
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Row, cast, select, true

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.core.errors import ForbiddenError
from keyhall.core.pagination import Page, PageQuery, SortColumn, fetch_row_page
from keyhall.core.text_search import MAX_QUERY_WORD_COUNT, matches_prefixes
from keyhall.features.accounts.models import Profile
from keyhall.features.streams import schemas
from keyhall.features.streams.models import IS_PUBLISHED, Stream, StreamStatus, TranscriptLine

# A stream that has not started this long after its time leaves the upcoming list.
LATE_START_PERIOD = timedelta(hours=3)

SELECT_SUMMARIES = select(
    Stream.id, Stream.title, Stream.tags, Stream.scheduled_at, Stream.status, Stream.duration_sec
)
SELECT_LINES = select(
    TranscriptLine.position, TranscriptLine.start_sec, TranscriptLine.speaker, TranscriptLine.text
)
DATE_ORDER: list[SortColumn] = [Stream.scheduled_at, Stream.id]


def find_live_stream() -> Stream | None:
    return get_session().scalar(select(Stream).where(Stream.status == StreamStatus.LIVE))


def find_transcript_hits(
    stream_ids: Sequence[UUID], text: str
) -> dict[UUID, schemas.TranscriptLine]:
    """Return, for each stream that has one, the first line with the most words of `text`."""
    matched_word_count = reduce(
        add,
        (
            cast(matches_prefixes(TranscriptLine.search_vector, word).is_(true()), Integer)
            for word in text.split()[:MAX_QUERY_WORD_COUNT]
        ),
    )
    best_line = (
        SELECT_LINES.where(TranscriptLine.stream_id == Stream.id, matched_word_count > 0)
        .order_by(matched_word_count.desc(), TranscriptLine.position)
        .limit(1)
        .lateral()
    )
    rows = get_session().execute(
        select(Stream.id, best_line).join(best_line, true()).where(Stream.id.in_(stream_ids))
    )
    return {row.id: schemas.TranscriptLine.model_validate(row) for row in rows}


def build_page(page: Page[Row[*tuple[Any, ...]]]) -> Page[schemas.StreamListItem]:
    return Page(list(map(schemas.StreamListItem.model_validate, page.items)), page.next_cursor)


def search_archive(text: str, query: PageQuery) -> Page[schemas.StreamListItem]:
    """List the recordings that hold every word of `text`: title and tag matches, then the rest.

    Every role may open each result. It runs two queries, and only the page's lines are read.
    """
    statement = SELECT_SUMMARIES.where(IS_PUBLISHED, matches_prefixes(Stream.search_vector, text))
    is_title_match = matches_prefixes(Stream.title_vector, text).is_(true())
    page = build_page(
        fetch_row_page(statement, [is_title_match, *DATE_ORDER], query, descending=True)
    )
    if page.items:
        hits = find_transcript_hits([item.id for item in page.items], text)
        for item in page.items:
            item.hit = hits.get(item.id)
    return page


def list_streams(reader: Profile, query: schemas.StreamQuery) -> Page[schemas.StreamListItem]:
    condition: ColumnElement[bool]
    match query.section:
        case schemas.StreamSection.ARCHIVE:
            if query.query:
                return search_archive(query.query, query)
            condition = IS_PUBLISHED
        case schemas.StreamSection.UPCOMING:
            condition = (Stream.status == StreamStatus.SCHEDULED) & (
                Stream.scheduled_at > get_current_time() - LATE_START_PERIOD
            )
        case schemas.StreamSection.UNPUBLISHED:
            if not reader.is_admin:
                raise ForbiddenError(f"role={reader.role} cannot list section={query.section}")
            condition = Stream.recording_url.is_(None)
    descending = query.section == schemas.StreamSection.ARCHIVE
    statement = SELECT_SUMMARIES.where(condition)
    return build_page(fetch_row_page(statement, DATE_ORDER, query, descending=descending))
