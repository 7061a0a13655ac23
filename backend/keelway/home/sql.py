from collections.abc import Iterable
from enum import StrEnum
from typing import Any

from sqlalchemy import ColumnElement, literal
from sqlalchemy.orm import InstrumentedAttribute


def is_one_of(
    column: InstrumentedAttribute[Any], members: Iterable[StrEnum]
) -> ColumnElement[bool]:
    """Like `column.in_(members)`, without the expansion of parameters at each execution."""
    return column.in_([literal(member.value) for member in sorted(members)])
