from typing import Any, Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext

from keelway.core.columns import UtcDateTime
from keelway.core.database import db


def render_item(kind: str, item: Any, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render UtcDateTime as its storage type, so that migrations import no application code."""
    if kind == "type" and isinstance(item, UtcDateTime):
        autogen_context.imports.add("from sqlalchemy.dialects import mysql")
        return "mysql.DATETIME(fsp=6)"
    return False


with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
