from functools import cache
from pathlib import Path

import pytest

from keelway.core.database import db
from tests.support.application import get_app, reset_state, storage_directory
from tests.support.populated import create_populated_organization


@cache
def create_snapshot():
    """Return a populated organization, its rows by table and its stored files by path."""
    organization = create_populated_organization()
    with get_app().app_context(), db.engine.begin() as connection:
        rows_by_table = {
            name: [tuple(row) for row in connection.exec_driver_sql(f"SELECT * FROM {name}")]
            for name in db.metadata.tables
        }
    paths = [path for path in Path(storage_directory.name).rglob("*") if path.is_file()]
    reset_state()
    return organization, rows_by_table, {path: path.read_bytes() for path in paths}


@pytest.fixture
def organization():
    """Restored from a snapshot, which is much faster than building it through the API."""
    organization, rows_by_table, contents_by_path = create_snapshot()
    with get_app().app_context(), db.engine.begin() as connection:
        connection.exec_driver_sql("SET foreign_key_checks = 0")
        for name, rows in rows_by_table.items():
            if rows:
                placeholders = ", ".join(["%s"] * len(rows[0]))
                connection.exec_driver_sql(f"INSERT INTO {name} VALUES ({placeholders})", rows)
        connection.exec_driver_sql("SET foreign_key_checks = 1")
    for path, content in contents_by_path.items():
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)
    return organization
