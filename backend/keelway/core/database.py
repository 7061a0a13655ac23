from collections.abc import Sequence
from datetime import date, datetime
from enum import StrEnum
from typing import Any, TypeVar

from flask_sqlalchemy import SQLAlchemy
from flask_sqlalchemy.session import Session
from pymysql.constants import FIELD_TYPE
from pymysql.converters import conversions
from sqlalchemy import Connection, Engine, Executable, MetaData, Row
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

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


def insert_entity(entity: EntityT) -> EntityT:
    """Add and flush `entity`, so that its id and defaults are set."""
    db.session.add(entity)
    db.session.flush()
    return entity


def get_entity(model: type[EntityT], entity_id: str) -> EntityT:
    entity = db.session.get(model, entity_id)
    if entity is None:
        raise NotFoundError
    return entity


def lock_entity(model: type[EntityT], entity_id: str) -> EntityT:
    """Lock a row until the transaction ends, and reload it.

    Lock in this order: organization, vessel, voyage, cargo order, booking, wallet, transaction.
    Lock rows of one table by ascending id.
    """
    db.session.flush()
    entity = db.session.get(model, entity_id, with_for_update=True, populate_existing=True)
    if entity is None:
        raise NotFoundError
    return entity
