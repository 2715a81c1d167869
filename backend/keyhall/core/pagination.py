"""Keyset pagination. A cursor holds the sort values of the last row of a page."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Row, Select, tuple_
from sqlalchemy.orm import QueryableAttribute

from keyhall.core.database import get_session
from keyhall.core.errors import InvalidInputError
from keyhall.core.schemas import RequestModel, ResponseModel

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 200

CURSOR_ADAPTER = TypeAdapter(list[object])
SORT_VALUE_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    value_type: TypeAdapter(value_type)
    for value_type in (bool, int, float, str, UUID, date, datetime)
}

ItemType = TypeVar("ItemType")
SortColumn = ColumnElement[Any] | QueryableAttribute[Any]


class PageQuery(RequestModel):
    cursor: str | None = Field(default=None, max_length=2000)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class PageResponse(ResponseModel, Generic[ItemType]):
    """Subclass it to name the schema: `class PostPage(PageResponse[Post])`."""

    items: list[ItemType]
    next_cursor: str | None


@dataclass(frozen=True)
class Page(Generic[ItemType]):
    items: Sequence[ItemType]
    next_cursor: str | None


class InvalidCursorError(InvalidInputError):
    code = "invalid_cursor"


def encode_cursor(sort_values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(sort_values)).decode()


def decode_cursor(cursor: str, sort_columns: Sequence[SortColumn]) -> tuple[object, ...]:
    try:
        values = CURSOR_ADAPTER.validate_json(base64.urlsafe_b64decode(cursor))
        return tuple(
            SORT_VALUE_ADAPTERS[column.type.python_type].validate_python(value)
            for column, value in zip(sort_columns, values, strict=True)
        )
    except ValueError:
        raise InvalidCursorError("cursor is not a nextCursor value of this list") from None


def fetch_row_page(
    statement: Select[*tuple[Any, ...]],
    sort_columns: Sequence[SortColumn],
    query: PageQuery,
    *,
    descending: bool = False,
) -> Page[Row[*tuple[Any, ...]]]:
    """Return one page of rows, each followed by its sort values.

    `sort_columns` are typed, never NULL and unique together, so they usually end with the ID.
    """
    if query.cursor:
        sort_key = tuple_(*sort_columns)
        position = decode_cursor(query.cursor, sort_columns)
        statement = statement.where(sort_key < position if descending else sort_key > position)
    statement = (
        statement.add_columns(
            *(column.label(f"sort_value_{index}") for index, column in enumerate(sort_columns))
        )
        .order_by(*(column.desc() if descending else column.asc() for column in sort_columns))
        .limit(query.limit + 1)
    )
    rows = get_session().execute(statement).all()
    if len(rows) <= query.limit:
        return Page(rows, None)
    return Page(rows[:-1], encode_cursor(rows[-2][-len(sort_columns) :]))


def fetch_page(
    statement: Select[ItemType],
    sort_columns: Sequence[SortColumn],
    query: PageQuery,
    *,
    descending: bool = False,
) -> Page[ItemType]:
    """Return one page of a statement that selects one entity."""
    page = fetch_row_page(statement, sort_columns, query, descending=descending)
    return Page([row[0] for row in page.items], page.next_cursor)
