"""The commit boundary: one transaction per request or job step."""

from collections.abc import Callable, Iterable
from functools import partial
from typing import TypeVar

from pymysql.constants import ER
from sqlalchemy.exc import OperationalError

from keelway.core.database import db

MAX_ATTEMPT_COUNT = 4

ResultT = TypeVar("ResultT")


def run_in_transaction(operation: Callable[[], ResultT]) -> ResultT:
    """Run `operation`, commit, then run the `call_after_commit` callbacks.

    Any exception rolls back. A deadlock victim runs again, so `operation` must have no side
    effect outside the database that is unsafe to repeat.
    """
    for _ in range(MAX_ATTEMPT_COUNT - 1):
        try:
            return _run_once(operation)
        except OperationalError as error:
            if get_error_number(error) != ER.LOCK_DEADLOCK:
                raise
    return _run_once(operation)


def run_for_each_id(operation: Callable[[str], object], entity_ids: Iterable[str]) -> None:
    """Run `operation` in one transaction per id. A failure is raised after the other ids ran."""
    errors = []
    for entity_id in list(entity_ids):
        try:
            run_in_transaction(partial(operation, entity_id))
        except Exception as error:
            error.add_note(f"entity_id: {entity_id}")
            errors.append(error)
    if errors:
        raise ExceptionGroup(f"{operation.__name__} failed", errors)


def call_before_commit(callback: Callable[[], None]) -> None:
    """Register `callback` to run once, as the last step of the current transaction."""
    _register_callback("before_commit", callback)


def call_after_commit(callback: Callable[[], None]) -> None:
    """Register `callback` to run once if the current transaction commits."""
    _register_callback("after_commit", callback)


def run_before_commit_callbacks() -> None:
    for callback in db.session.info.pop("before_commit", []):
        callback()


def get_error_number(error: OperationalError) -> int | None:
    return error.orig.args[0] if error.orig and error.orig.args else None


def _register_callback(stage: str, callback: Callable[[], None]) -> None:
    callbacks = db.session.info.setdefault(stage, [])
    if callback not in callbacks:
        callbacks.append(callback)


def _run_once(operation: Callable[[], ResultT]) -> ResultT:
    session = db.session()
    try:
        result = operation()
        run_before_commit_callbacks()
        session.commit()
    except Exception:
        session.rollback()
        session.info.clear()
        raise
    for callback in session.info.pop("after_commit", []):
        callback()
    session.info.clear()
    return result
