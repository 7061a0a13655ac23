"""The application under test: one per process, started on first use, on real MySQL."""

import os
import tempfile
from contextlib import contextmanager
from datetime import timedelta
from functools import cache
from pathlib import Path

from sqlalchemy import Engine, event, make_url, text

from dev.clock import clock
from dev.database import create_database
from dev.mailbox import mailbox
from dev.payment_gateway import FakePaymentGateway
from keelway.app import create_app
from keelway.core.database import db
from keelway.core.rate_limits import limiter
from keelway.core.settings import Settings
from keelway.core.transactions import run_in_transaction
from keelway.integrations.file_storage import DiskFileStorage
from keelway.integrations.registry import Integrations
from tests.support.push import push_sender

DEFAULT_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306/keelway_test"

storage_directory = tempfile.TemporaryDirectory(prefix="keelway-test-")
payments_directory = tempfile.TemporaryDirectory(prefix="keelway-test-payments-")


def get_database_url(suffix=""):
    url = make_url(os.environ.get("TEST_DATABASE_URL", DEFAULT_DATABASE_URL))
    name = url.database + os.environ.get("PYTEST_XDIST_WORKER", "") + suffix
    return url.set(database=name).render_as_string(hide_password=False)


@cache
def get_app():
    settings = Settings(
        secret_key="test-only-secret-key-0123456789abcdef",
        database_url=get_database_url(),
        public_url="https://keelway.example",
        storage_directory=Path(storage_directory.name),
        redis_url=None,
        bank_transfer_instructions="Pay to account 12345678",
    )
    create_database(settings.database_url, is_replacing=True)
    gateway = FakePaymentGateway(Path(payments_directory.name), settings.public_url)
    integrations = Integrations(
        clock=clock,
        file_storage=DiskFileStorage(settings.storage_directory),
        mail_sender=mailbox,
        payment_gateway=gateway,
        push_sender=push_sender,
    )
    app = create_app(settings, integrations)
    app.testing = True
    with app.app_context():
        db.create_all()
    return app


def reset_state():
    clock.offset = timedelta()
    mailbox.messages.clear()
    push_sender.messages.clear()
    if get_app.cache_info().currsize == 0:
        return
    with get_app().app_context(), db.engine.begin() as connection:
        limiter.reset()
        connection.execute(text("SET foreign_key_checks = 0"))
        for table in db.metadata.tables.values():
            connection.execute(table.delete())
        connection.execute(text("SET foreign_key_checks = 1"))


def call_service(function, *args, **kwargs):
    """Call `function` in its own application context and transaction, as a request would."""
    with get_app().app_context():
        return run_in_transaction(lambda: function(*args, **kwargs))


def fetch_all(statement):
    """Return the first column or entity of each row."""
    return call_service(lambda: db.session.scalars(statement).all())


@contextmanager
def record_statements():
    """Yield a list that receives each SQL statement that runs inside the block."""
    statements = []

    def record(_connection, _cursor, statement, *_rest):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", record)
