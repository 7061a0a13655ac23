"""Column types shared by all models."""

from collections.abc import Iterable
from datetime import UTC, datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Date,
    Dialect,
    Enum,
    Numeric,
    String,
    TypeDecorator,
    bindparam,
    literal_column,
)
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.orm import QueryableAttribute

from keelway.core.clock import get_now, get_today

# The default collation ignores case and accents, which is wrong for ids, addresses and keys.
BINARY_COLLATION = "utf8mb4_bin"

ID = String(36, collation=BINARY_COLLATION)
EMAIL = String(254, collation=BINARY_COLLATION)
DIGEST = String(64, collation=BINARY_COLLATION)
NAME = String(120)
MONEY = Numeric(17, 2)
TONNES = Numeric(12, 3)


class UtcDateTime(TypeDecorator[datetime]):
    """Stores an aware datetime as UTC with microseconds."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    @property
    def python_type(self) -> type[datetime]:
        return datetime

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        if value is None:
            return None
        if value.tzinfo is None:
            raise ValueError(f"UtcDateTime requires an aware datetime, got {value!r}")
        return value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


# For statements that are built once. The clock is read at each execution.
NOW = bindparam("now", callable_=get_now, type_=UtcDateTime)
TODAY = bindparam("today", callable_=get_today, type_=Date)

# Stored as VARCHAR, so that a new member needs no migration.
STRING_ENUM = Enum(
    StrEnum,
    native_enum=False,
    length=32,
    values_callable=lambda members: [member.value for member in members],
)


def is_one_of(column: QueryableAttribute[Any], members: Iterable[StrEnum]) -> ColumnElement[bool]:
    """Like `column.in_(members)`, without parameters to expand and escape at each execution."""
    return column.in_([literal_column(f"'{member.value}'") for member in sorted(members)])
