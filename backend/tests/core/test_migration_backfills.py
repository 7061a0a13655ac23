"""Stores rows in the schema of revision 0022, and checks what the later revisions derive."""

import os
import subprocess
import sys
from datetime import date, datetime
from decimal import Decimal
from uuid import uuid4

import pytest
from sqlalchemy import JSON, MetaData, NullPool, Table, create_engine, text

from dev.database import create_database
from keelway.ports.catalog import get_cell, get_port
from tests.support.application import get_database_url

EARLIER, SUBMITTED_AT, LATER = (datetime.fromisoformat(f"2027-01-0{day}") for day in (1, 2, 3))
DEFAULT_VALUES = {int: 1, float: 1, Decimal: 1, date: LATER.date(), datetime: LATER}
LOAD_PORTS = ("BRSSZ", "NLRTM", "SGSIN")


def upgrade_database(database_url, revision):
    command = [sys.executable, "-m", "flask", "--app", "dev.app", "db", "upgrade", revision]
    subprocess.run(command, env=os.environ | {"DATABASE_URL": database_url}, check=True)


def build_value(column_type):
    if isinstance(column_type, JSON):
        return {}
    if column_type.python_type is str:
        return uuid4().hex[: column_type.length]
    return DEFAULT_VALUES[column_type.python_type]


def insert_row(connection, table_name, **values):
    """Fill the required columns that `values` omits with arbitrary values."""
    table = Table(table_name, MetaData(), autoload_with=connection, resolve_fks=False)
    defaults = {
        column.name: build_value(column.type) for column in table.columns if not column.nullable
    }
    connection.execute(table.insert().values(defaults | values))


def insert_documents(connection):
    submissions = {
        "approved": {"decided_at": LATER, "is_revoked": False},
        "revoked": {"decided_at": LATER, "rejection_reason": "Expired", "is_revoked": True},
        "rejected": {"decided_at": LATER, "rejection_reason": "Illegible", "is_revoked": False},
        "pending": {"is_revoked": False},
    }
    document = {"entity_type": "organization", "uploaded_at": EARLIER}
    for name, values in submissions.items():
        insert_row(
            connection, "verification_submissions", org_id=name, submitted_at=SUBMITTED_AT, **values
        )
        insert_row(connection, "documents", id=name, org_id=name, **document)
    for name, values in {
        "late": {"uploaded_at": LATER},
        "vessel": {"entity_type": "vessel"},
    }.items():
        insert_row(connection, "documents", id=name, org_id="approved", **document | values)


def insert_listings(connection):
    for code in LOAD_PORTS:
        insert_row(connection, "listings", id=code, tab="vessels", load_port=code, search_text="")
    search_text = "soy soy polytetrafluoroethylene"
    insert_row(connection, "listings", id="portless", tab="cargo", search_text=search_text)


def insert_enquiries(connection):
    for name, status, author_ids in (
        ("unanswered", "open", ["sender"]),
        ("answered", "open", ["sender", "recipient"]),
        ("closed", "closed", ["sender"]),
    ):
        insert_row(connection, "enquiries", id=name, status=status)
        insert_row(connection, "enquiry_parties", enquiry_id=name, org_id="sender", box="sent")
        insert_row(connection, "enquiry_parties", enquiry_id=name, org_id="recipient", box="inbox")
        for number, org_id in enumerate(author_ids, start=1):
            insert_row(
                connection, "enquiry_messages", enquiry_id=name, org_id=org_id, number=number
            )


@pytest.fixture(scope="module")
def connection():
    database_url = get_database_url("_backfills")
    create_database(database_url, is_replacing=True)
    upgrade_database(database_url, "0022")
    engine = create_engine(database_url, poolclass=NullPool)
    with engine.begin() as connection:
        # The backfills read none of the parent rows.
        connection.execute(text("SET foreign_key_checks = 0"))
        insert_documents(connection)
        insert_listings(connection)
        insert_enquiries(connection)
    upgrade_database(database_url, "0026")
    with engine.connect() as connection:
        yield connection


def fetch_row_set(connection, query):
    return set(map(tuple, connection.execute(text(query))))


def test_0023_marks_the_company_documents_of_an_approved_submission(connection):
    rows = fetch_row_set(connection, "SELECT id FROM documents WHERE is_approved")

    assert rows == {("approved",), ("revoked",)}


def test_0024_stores_the_cell_and_position_of_the_load_port(connection):
    expected = {
        (port.code, get_cell(port), port.lat, port.lon) for port in map(get_port, LOAD_PORTS)
    }

    rows = fetch_row_set(connection, "SELECT id, load_cell, load_lat, load_lon FROM listings")

    assert rows == expected | {("portless", None, None, None)}


def test_0024_indexes_each_word_once_and_truncates_it(connection):
    rows = fetch_row_set(connection, "SELECT tab, word, listing_id FROM listing_words")

    assert rows == {("cargo", "soy", "portless"), ("cargo", "polytetrafluoroethyl", "portless")}


def test_0026_flags_the_recipient_of_an_open_enquiry_without_a_reply(connection):
    query = "SELECT enquiry_id, org_id FROM enquiry_parties WHERE is_unanswered"

    assert fetch_row_set(connection, query) == {("unanswered", "recipient")}
