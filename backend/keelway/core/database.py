from collections.abc import Mapping, Sequence
from datetime import date, datetime
from enum import StrEnum
from functools import cache
from typing import Any, TypeVar

from flask_sqlalchemy import SQLAlchemy
from flask_sqlalchemy.session import Session
from pymysql.constants import FIELD_TYPE
from pymysql.converters import conversions
from sqlalchemy import (
    Connection,
    CursorResult,
    Engine,
    Executable,
    MetaData,
    Row,
    Select,
    bindparam,
    insert,
    select,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, SessionTransaction, mapped_column

from keelway.core.columns import ID, STRING_ENUM, UtcDateTime
from keelway.core.errors import NotFoundError
from keelway.core.ids import generate_id

AnyRow = Row[*tuple[Any, ...]]

READ_ONLY_BIND = "read_only"

_CONNECT_ARGS = {
    "charset": "utf8mb4",
    "connect_timeout": 2,
    # PyMySQL's own date parsers are written in Python, and ten times slower.
    "conv": conversions
    | {FIELD_TYPE.DATE: date.fromisoformat, FIELD_TYPE.DATETIME: datetime.fromisoformat},
}
READ_ONLY_ENGINE_OPTIONS = {
    "isolation_level": "AUTOCOMMIT",
    "skip_autocommit_rollback": True,
    "connect_args": _CONNECT_ARGS | {"init_command": "SET SESSION TRANSACTION READ ONLY"},
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
        }
    )
    type_annotation_map = {datetime: UtcDateTime, StrEnum: STRING_ENUM}  # noqa: RUF012


class Entity(Base):
    """A row with a server-generated id, which is assigned at flush."""

    __abstract__ = True

    id: Mapped[str] = mapped_column(ID, primary_key=True, default=generate_id, sort_order=-1)


class RoutingSession(Session):
    """Sends every statement to the engine in `info["bind"]`, if there is one."""

    def get_bind(self, *args: Any, **kwargs: Any) -> Engine | Connection:
        return self.info.get("bind") or db.engine


db = SQLAlchemy(
    metadata=Base.metadata,
    engine_options={
        # Under REPEATABLE READ, a read after a lock still sees the snapshot from before the lock.
        "isolation_level": "READ COMMITTED",
        # Keeps users' values out of exception messages and logs.
        "hide_parameters": True,
        "pool_recycle": 1800,
        # A session ends its transaction before it returns a connection. The pool's own ROLLBACK
        # would add a round trip to every request.
        "pool_reset_on_return": None,
        # The Market alone has several hundred combinations of filters.
        "query_cache_size": 2000,
        "connect_args": _CONNECT_ARGS,
    },
    session_options={"class_": RoutingSession, "expire_on_commit": False},
)

EntityT = TypeVar("EntityT", bound=Entity)


def fetch_rows(statement: Executable, **parameters: object) -> Sequence[AnyRow]:
    """Select columns without the overhead of the ORM. `parameters` fill each `bindparam`."""
    session = db.session()
    session.flush()
    return session.connection().execute(statement, parameters).all()


def fetch_row(statement: Executable, **parameters: object) -> AnyRow:
    """Return the first of `fetch_rows`, or raise a 404."""
    rows = fetch_rows(statement, **parameters)
    if not rows:
        raise NotFoundError
    return rows[0]


def execute_statement(statement: Executable, /, **parameters: object) -> CursorResult[Any]:
    """Like `fetch_rows`, but flush nothing, so that an entity's changes make one UPDATE later.

    `statement` must not depend on pending changes, nor change the row of a loaded entity.
    """
    return db.session.connection().execute(statement, parameters)


def insert_rows(model: type[Base], rows: Sequence[Mapping[str, object]]) -> None:
    """Insert `rows`, which have the same keys, in one statement. Flush nothing."""
    if rows:
        db.session.connection().execute(_build_insert_statement(model), rows)


def insert_entity(entity: EntityT) -> EntityT:
    """Add and flush `entity`, so that its id and defaults are set."""
    db.session.add(entity)
    db.session.flush()
    return entity


def find_loaded_entity(model: type[EntityT], entity_id: str) -> EntityT | None:
    """Return the entity if the session has loaded it already."""
    session = db.session()
    is_loaded = session.identity_key(model, entity_id) in session.identity_map
    return session.get(model, entity_id) if is_loaded else None


def get_entity(model: type[EntityT], entity_id: str) -> EntityT:
    # `Session.get` would build this statement again.
    entity: EntityT | None = find_loaded_entity(model, entity_id) or db.session.scalar(
        _build_get_statement(model), {"entity_id": entity_id}
    )
    if entity is None:
        raise NotFoundError
    return entity


def lock_entity(model: type[EntityT], entity_id: str) -> EntityT:
    """Lock a row until the transaction ends, and reload it unless it is locked already.

    Lock in this order: organization, vessel, voyage, cargo order, booking, wallet, transaction.
    Lock rows of one table by ascending id.
    """
    entity = lock_entity_if_present(model, entity_id)
    if entity is None:
        raise NotFoundError
    return entity


def lock_entity_if_present(model: type[EntityT], entity_id: str) -> EntityT | None:
    session = db.session()
    # The references also keep the entities in the session's weak identity map.
    locked: dict[object, Any] = session.info.setdefault("locked_entities", {})
    entity: EntityT | None = locked.get((_get_innermost_transaction(), model, entity_id))
    if entity is None:
        entity = session.scalar(_build_lock_statement(model), {"entity_id": entity_id})
        locked[_get_innermost_transaction(), model, entity_id] = entity
    return entity


def _get_innermost_transaction() -> SessionTransaction | None:
    session = db.session()
    return session.get_nested_transaction() or session.get_transaction()


@cache
def _build_insert_statement(model: type[Base]) -> Executable:
    return insert(Base.metadata.tables[model.__tablename__])


@cache
def _build_get_statement(model: type[Entity]) -> Select[Any]:
    return select(model).where(model.id == bindparam("entity_id"))


@cache
def _build_lock_statement(model: type[Entity]) -> Executable:
    return _build_get_statement(model).with_for_update().execution_options(populate_existing=True)
