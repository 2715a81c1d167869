"""Keyset pagination. A cursor holds the sort values of the last row of a page."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from functools import cached_property
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Connection, Integer, Row, Select, bindparam, tuple_
from sqlalchemy.orm import QueryableAttribute, Session

from keyhall.core.database import get_session
from keyhall.core.errors import InvalidInputError
from keyhall.core.schemas import RequestModel, ResponseModel

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 200

PAGE_ROW_COUNT = bindparam("page_row_count", type_=Integer)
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


class RowPager:
    """Pages through a statement. Each row is followed by its sort values.

    Building a statement costs more than running it, so a frequent list keeps its pager in a module
    constant and passes values for the statement's `bindparam`s. `sort_columns` are typed, never
    NULL and unique together, so they usually end with the ID.
    """

    def __init__(
        self,
        statement: Select[*tuple[Any, ...]],
        sort_columns: Sequence[SortColumn],
        *,
        descending: bool = False,
    ) -> None:
        self.sort_columns = sort_columns
        self.descending = descending
        self.cursor_names = [f"cursor_value_{index}" for index in range(len(sort_columns))]
        self.select_first_page = (
            statement.add_columns(
                *(column.label(f"sort_value_{index}") for index, column in enumerate(sort_columns))
            )
            .order_by(*(column.desc() if descending else column.asc() for column in sort_columns))
            .limit(PAGE_ROW_COUNT)
        )

    @cached_property
    def select_next_page(self) -> Select[*tuple[Any, ...]]:
        sort_key = tuple_(*self.sort_columns)
        position = tuple_(
            *(
                bindparam(name, type_=column.type)
                for name, column in zip(self.cursor_names, self.sort_columns, strict=True)
            )
        )
        return self.select_first_page.where(
            sort_key < position if self.descending else sort_key > position
        )

    def get_executor(self) -> Session | Connection:
        return get_session()

    def fetch_page(self, query: PageQuery, **parameters: object) -> Page[Row[*tuple[Any, ...]]]:
        statement = self.select_first_page
        parameters[PAGE_ROW_COUNT.key] = query.limit + 1
        if query.cursor:
            statement = self.select_next_page
            position = decode_cursor(query.cursor, self.sort_columns)
            parameters.update(zip(self.cursor_names, position, strict=True))
        rows = self.get_executor().execute(statement, parameters).all()
        if len(rows) <= query.limit:
            return Page(rows, None)
        return Page(rows[:-1], encode_cursor(rows[-2][-len(self.sort_columns) :]))


class EntityPager(Generic[ItemType]):
    """A RowPager for a statement that selects one entity."""

    def __init__(
        self,
        statement: Select[ItemType],
        sort_columns: Sequence[SortColumn],
        *,
        descending: bool = False,
    ) -> None:
        self.row_pager = RowPager(statement, sort_columns, descending=descending)

    def fetch_page(self, query: PageQuery, **parameters: object) -> Page[ItemType]:
        page = self.row_pager.fetch_page(query, **parameters)
        return Page([row[0] for row in page.items], page.next_cursor)


def fetch_row_page(
    statement: Select[*tuple[Any, ...]],
    sort_columns: Sequence[SortColumn],
    query: PageQuery,
    *,
    descending: bool = False,
) -> Page[Row[*tuple[Any, ...]]]:
    """Return one page of a statement that is built for this request."""
    return RowPager(statement, sort_columns, descending=descending).fetch_page(query)


def fetch_page(
    statement: Select[ItemType],
    sort_columns: Sequence[SortColumn],
    query: PageQuery,
    *,
    descending: bool = False,
) -> Page[ItemType]:
    """Return one page of a statement that selects one entity."""
    return EntityPager(statement, sort_columns, descending=descending).fetch_page(query)
