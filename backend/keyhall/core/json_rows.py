"""Rows that PostgreSQL returns as JSON and Pydantic parses into response models.

This spares the Python object that each column would need, which is most of the cost of a list.
A statement's columns are labelled like the fields of its model; other columns are ignored.
"""

from collections.abc import Sequence
from typing import Any, Generic, TypeVar

from sqlalchemy import Connection, ScalarSelect, Select, Subquery, Text, cast, func, select

from keyhall.core.database import get_session
from keyhall.core.pagination import Page, PageQuery, RowPager
from keyhall.core.schemas import ResponseModel

ModelType = TypeVar("ModelType", bound=ResponseModel)


def nest_row(statement: Select[*tuple[Any, ...]]) -> ScalarSelect[Any]:
    """Return the one row of the correlated `statement` as a JSON object, or null without a row."""
    return select(statement.subquery().table_valued()).scalar_subquery()


def select_json(rows: Subquery) -> Select[str]:
    return select(cast(func.row_to_json(rows.table_valued()), Text))


def get_flushed_connection() -> Connection:
    """JSON needs no ORM loading, which adds half again to the cost of executing a statement."""
    session = get_session()
    session.flush()
    return session.connection()


class ConnectionPager(RowPager):
    def get_executor(self) -> Connection:
        return get_flushed_connection()


class JsonLoader(Generic[ModelType]):
    """Loads the one row of a statement."""

    def __init__(self, model: type[ModelType], statement: Select[*tuple[Any, ...]]) -> None:
        self.model = model
        self.statement = select_json(statement.subquery())

    def find_item(self, **parameters: object) -> ModelType | None:
        document = get_flushed_connection().scalar(self.statement, parameters)
        return None if document is None else self.model.model_validate_json(document)


class JsonPager(Generic[ModelType]):
    """A RowPager whose `sort_names` are labels of the statement's columns."""

    def __init__(
        self,
        model: type[ModelType],
        statement: Select[*tuple[Any, ...]],
        sort_names: Sequence[str],
        *,
        descending: bool = False,
    ) -> None:
        self.model = model
        rows = statement.subquery()
        sort_columns = [rows.c[name] for name in sort_names]
        self.row_pager = ConnectionPager(select_json(rows), sort_columns, descending=descending)

    def fetch_page(self, query: PageQuery, **parameters: object) -> Page[ModelType]:
        page = self.row_pager.fetch_page(query, **parameters)
        items = [self.model.model_validate_json(row[0]) for row in page.items]
        return Page(items, page.next_cursor)
