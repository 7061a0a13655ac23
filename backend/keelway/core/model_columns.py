"""Selects a response model as one JSON column.

PyMySQL decodes each column and value in Python. MySQL and pydantic-core do the same work in C.
"""

from typing import Any, TypeVar

from pydantic import BaseModel
from sqlalchemy import (
    ColumnElement,
    Dialect,
    Float,
    Numeric,
    String,
    TypeDecorator,
    cast,
    func,
    literal_column,
    select,
)
from sqlalchemy.orm import QueryableAttribute

from keelway.core.columns import UtcDateTime

ModelT = TypeVar("ModelT", bound=BaseModel)
AnyColumn = ColumnElement[Any] | QueryableAttribute[Any]


class _ModelJson(TypeDecorator[BaseModel]):
    impl = String
    cache_ok = True

    def __init__(self, model: type[BaseModel]) -> None:
        super().__init__()
        self.model = model

    def process_result_value(self, value: Any, dialect: Dialect) -> BaseModel | None:
        return None if value is None else self.model.model_validate_json(value)


def build_model_column(
    model: type[ModelT], entity: object, /, **columns: AnyColumn
) -> ColumnElement[ModelT]:
    """Return a column whose value is an instance of `model`.

    A field comes from `columns`, else from the column or hybrid property of `entity` that has its
    name, else from its default. The result can itself be one of another model's `columns`.
    """
    arguments: list[AnyColumn] = []
    for name in model.model_fields:
        column = columns.get(name, getattr(entity, name, None))
        if isinstance(column, ColumnElement | QueryableAttribute):
            arguments += [literal_column(f"'{name}'"), _convert_for_json(column)]
    return func.json_object(*arguments, type_=_ModelJson(model))


def build_list_column(item: AnyColumn, condition: ColumnElement[bool]) -> ColumnElement[Any]:
    """Return the `item` of each row that meets `condition`, unordered, for `build_model_column`."""
    items = select(func.json_arrayagg(item)).where(condition).scalar_subquery()
    return func.coalesce(items, func.json_array())


def _convert_for_json(column: AnyColumn) -> AnyColumn:
    if isinstance(column.type, UtcDateTime):
        return func.concat(column, literal_column("'Z'"))
    # A JSON number would lose the trailing zeros and the precision of a decimal.
    if isinstance(column.type, Numeric) and not isinstance(column.type, Float):
        return cast(column, String)
    return column
