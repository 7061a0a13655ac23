"""Runs a read without a transaction, which saves the round trip of its COMMIT."""

from collections.abc import Callable
from typing import TypeVar

from sqlalchemy.exc import OperationalError

from keelway.core.database import READ_ONLY_BIND, db
from keelway.core.transactions import (
    get_error_number,
    run_before_commit_callbacks,
    run_in_transaction,
)

ER_CANT_EXECUTE_IN_READ_ONLY_TRANSACTION = 1792

ResultT = TypeVar("ResultT")


def run_read(operation: Callable[[], ResultT]) -> ResultT:
    """Run `operation` on a read-only connection, and again in a transaction if it writes or locks.

    Each statement has its own snapshot, as it does under READ COMMITTED.
    """
    try:
        return _run_read_only(operation)
    except OperationalError as error:
        is_write = get_error_number(error) == ER_CANT_EXECUTE_IN_READ_ONLY_TRANSACTION
        # After a restart of MySQL, the other pool may already have reconnected.
        if not is_write and not error.connection_invalidated:
            raise
    return run_in_transaction(operation)


def _run_read_only(operation: Callable[[], ResultT]) -> ResultT:
    session = db.session()
    session.info["bind"] = db.engines[READ_ONLY_BIND]
    try:
        result = operation()
        # A deferred write, such as an outbox message, must also be refused rather than dropped.
        run_before_commit_callbacks()
        session.flush()
        return result
    finally:
        session.info.clear()
        session.close()
