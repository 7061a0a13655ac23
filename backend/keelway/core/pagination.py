"""Keyset pagination. A cursor holds the sort key of the previous page's last row."""

import base64
from collections.abc import Callable, Sequence
from functools import cache, cached_property
from typing import Any, Generic, NamedTuple, TypeVar, cast

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import ColumnElement, Integer, Select, and_, bindparam, or_
from sqlalchemy.orm import QueryableAttribute

from keelway.core.database import AnyRow, db, fetch_rows
from keelway.core.errors import FieldError
from keelway.core.i18n import _
from keelway.core.schemas import RequestModel, ResponseModel

ItemT = TypeVar("ItemT")
SortColumn = ColumnElement[Any] | QueryableAttribute[Any]
AnySelect = Select[*tuple[Any, ...]]
Rows = Sequence[AnyRow]

_ROW_LIMIT = bindparam("row_limit", type_=Integer)
_get_adapter: Callable[[type], TypeAdapter[object]] = cache(TypeAdapter)


class PageQuery(RequestModel):
    limit: int = Field(default=20, ge=1, le=100)
    cursor: str | None = Field(default=None, max_length=1000)


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


class Details(NamedTuple):
    statement: AnySelect
    id_column: SortColumn


class PagedStatement:
    """A statement and its order. Keeping an instance saves building the SQL for each request.

    `sort_columns` must be non-null and unique together. Each row ends with their values.

    With `details`, the last of `sort_columns` is an id, and `statement` only chooses the page. The
    columns come from `details`, so MySQL joins and encodes no row that the sort discards.
    """

    def __init__(
        self,
        statement: AnySelect,
        *sort_columns: SortColumn,
        is_descending: bool = True,
        details: Details | None = None,
    ) -> None:
        self._statement = statement
        self._sort_columns = sort_columns
        self._is_descending = is_descending
        self._details = details
        self._first_page_statement = self._build_page(statement)
        self._has_entities = any(
            isinstance(description["type"], type)
            for description in self._first_page_statement.column_descriptions
        )

    def fetch_page(self, query: PageQuery, **parameters: object) -> tuple[Rows, str | None]:
        """Return one page of rows and the next cursor. `parameters` fill each `bindparam`."""
        statement, columns = self._first_page_statement, self._sort_columns
        parameters["row_limit"] = query.limit + 1
        if query.cursor:
            statement = self._next_page_statement
            parameters |= _decode_cursor(query.cursor, columns)
        if self._has_entities:
            rows: Rows = db.session.execute(statement, parameters).all()
        else:
            rows = fetch_rows(statement, **parameters)
        if len(rows) <= query.limit:
            return rows, None
        last_values = list(rows[query.limit - 1][-len(columns) :])
        return rows[: query.limit], base64.urlsafe_b64encode(to_json(last_values)).decode()

    @cached_property
    def _next_page_statement(self) -> AnySelect:
        columns = self._sort_columns
        values: list[object] = [bindparam(f"after_{index}") for index in range(len(columns))]
        is_after = _build_after_condition(columns, values, self._is_descending)
        return self._build_page(self._statement.where(is_after))

    def _build_page(self, statement: AnySelect) -> AnySelect:
        page = self._add_order(statement, self._sort_columns).limit(_ROW_LIMIT)
        if self._details is None:
            return page
        sort_keys = list(page.subquery().c)[-len(self._sort_columns) :]
        details, id_column = self._details
        return self._add_order(details.where(id_column == sort_keys[-1]), sort_keys)

    def _add_order(self, statement: AnySelect, columns: Sequence[SortColumn]) -> AnySelect:
        return statement.add_columns(
            *(column.label(f"sort_key_{index}") for index, column in enumerate(columns))
        ).order_by(*(column.desc() if self._is_descending else column for column in columns))


def fetch_page(
    statement: AnySelect, query: PageQuery, *sort_columns: SortColumn, is_descending: bool = True
) -> tuple[Rows, str | None]:
    """Page a statement that was built for this request."""
    return PagedStatement(statement, *sort_columns, is_descending=is_descending).fetch_page(query)


def _build_after_condition(
    columns: Sequence[SortColumn], values: Sequence[object], is_descending: bool
) -> ColumnElement[bool]:
    # MySQL does not use an index range for a row comparison such as (a, b) > (1, 2).
    column, value = columns[0], values[0]
    is_after = column < value if is_descending else column > value
    if len(columns) == 1:
        return is_after
    is_after_on_tie = _build_after_condition(columns[1:], values[1:], is_descending)
    return or_(is_after, and_(column == value, is_after_on_tie))


def _decode_cursor(cursor: str, columns: Sequence[SortColumn]) -> dict[str, object]:
    try:
        values = from_json(base64.urlsafe_b64decode(cursor))
        return {
            f"after_{index}": _get_adapter(cast(type, column.type.python_type)).validate_python(
                value
            )
            for index, (column, value) in enumerate(zip(columns, values, strict=True))
        }
    except (ValueError, TypeError) as error:
        raise FieldError("cursor", _("This list has changed. Refresh it.")) from error
