from datetime import datetime
from enum import StrEnum
from typing import TypeVar

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import MetaData
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from keelway.core.columns import ID, STRING_ENUM, UtcDateTime
from keelway.core.errors import NotFoundError
from keelway.core.ids import generate_id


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
        "connect_args": {"charset": "utf8mb4", "connect_timeout": 2},
    },
    session_options={"expire_on_commit": False},
)

EntityT = TypeVar("EntityT", bound=Entity)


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
