"""Transactional outbox: side effects are stored with the change and delivered after its commit.

Delivery is at least once. A delivered message is deleted.
"""

import logging
from collections.abc import Callable
from datetime import datetime, timedelta
from functools import partial
from typing import Any

from celery import shared_task
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy import JSON, String, bindparam, delete, select
from sqlalchemy.orm import Mapped, mapped_column

from keelway.core.batching import BatchSender
from keelway.core.clock import get_now
from keelway.core.columns import ID
from keelway.core.database import Entity, db, execute_statement, insert_rows
from keelway.core.ids import generate_id
from keelway.core.jobs import register_periodic_job
from keelway.core.settings import get_settings
from keelway.core.transactions import call_after_commit, call_before_commit, run_in_transaction

logger = logging.getLogger(__name__)

RETRY_INTERVAL = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(minutes=5)
RETRY_BATCH_SIZE = 1000
# Publishing a task costs a tenth of a write, so the writes of this interval share one.
DISPATCH_INTERVAL_SECONDS = 0.03
# A batch is one transaction, so a worker that is killed repeats at most this many messages.
DELIVERY_BATCH_SIZE = 10

OutboxHandler = Callable[..., None]
_handlers: dict[str, OutboxHandler] = {}
_priority_kinds: set[str] = set()


class OutboxMessage(Entity):
    __tablename__ = "outbox_messages"

    kind: Mapped[str] = mapped_column(String(32))
    payload: Mapped[dict[str, Any]] = mapped_column(JSON)
    # The user whose personal data the payload holds, for the purge.
    user_id: Mapped[str | None] = mapped_column(ID)
    attempt_count: Mapped[int] = mapped_column(default=0)
    retry_at: Mapped[datetime] = mapped_column(index=True)


_HAS_ID = OutboxMessage.id == bindparam("message_id")
_LOCK_STATEMENT = select(OutboxMessage).where(_HAS_ID).with_for_update(skip_locked=True)
_DELETE_STATEMENT = delete(OutboxMessage).where(_HAS_ID)


def register_outbox_handler(
    kind: str, *, has_priority: bool = False
) -> Callable[[OutboxHandler], OutboxHandler]:
    """Register the function that receives each `kind` payload as keyword arguments.

    A task delivers the kinds with `has_priority` first, so that a slow SMTP call cannot delay them.
    """

    def register(handler: OutboxHandler) -> OutboxHandler:
        _handlers[kind] = handler
        if has_priority:
            _priority_kinds.add(kind)
        return handler

    return register


def enqueue_message(kind: str, payload: dict[str, Any], user_id: str | None = None) -> None:
    """Store the message with the others of its transaction, just before the commit."""
    session = db.session()
    row = {
        "id": generate_id(),
        "kind": kind,
        "payload": payload,
        "user_id": user_id,
        "retry_at": get_now() + RETRY_INTERVAL,
    }
    if session.in_nested_transaction():
        # Stored now, so that a rollback to the savepoint removes it.
        insert_rows(OutboxMessage, [row])
    else:
        session.info.setdefault("outbox_rows", []).append(row)
        call_before_commit(_insert_enqueued_messages)
    session.info.setdefault("outbox_ids", []).append(row["id"])
    call_after_commit(_dispatch_enqueued_messages)


def _insert_enqueued_messages() -> None:
    insert_rows(OutboxMessage, db.session.info.pop("outbox_rows"))


def _dispatch_enqueued_messages() -> None:
    message_ids = db.session.info.pop("outbox_ids")
    if get_settings().redis_url:
        _task_sender.add_items(message_ids)
    else:
        _publish_task(message_ids)


def _publish_task(message_ids: list[str]) -> None:
    try:
        deliver_messages.delay(message_ids)
    except BrokerError:
        logger.warning("Broker unavailable; retry_due_messages will deliver", exc_info=True)


_task_sender = BatchSender(_publish_task, DISPATCH_INTERVAL_SECONDS)


@shared_task
def deliver_messages(message_ids: list[str]) -> None:
    sorted_ids = _sort_by_priority(message_ids)
    for start in range(0, len(sorted_ids), DELIVERY_BATCH_SIZE):
        run_in_transaction(partial(_deliver_batch, sorted_ids[start : start + DELIVERY_BATCH_SIZE]))


@register_periodic_job(RETRY_INTERVAL)
def retry_due_messages() -> None:
    message_ids = db.session.scalars(
        select(OutboxMessage.id)
        .where(OutboxMessage.retry_at <= get_now())
        .order_by(OutboxMessage.retry_at)
        .limit(RETRY_BATCH_SIZE)
    )
    deliver_messages(list(message_ids))


def _sort_by_priority(message_ids: list[str]) -> list[str]:
    """The sort is stable, so a socket disconnect still precedes the events enqueued after it."""
    if len(message_ids) <= 1:
        return message_ids
    statement = select(OutboxMessage.id).where(
        OutboxMessage.id.in_(message_ids), OutboxMessage.kind.in_(_priority_kinds)
    )
    priority_ids = set(db.session.scalars(statement))
    return sorted(message_ids, key=lambda message_id: message_id not in priority_ids)


def _deliver_batch(message_ids: list[str]) -> None:
    for message_id in message_ids:
        _deliver_message(message_id)


def _deliver_message(message_id: str) -> None:
    message = db.session.scalar(_LOCK_STATEMENT, {"message_id": message_id})
    if message is None:
        return
    try:
        with db.session.begin_nested():
            _handlers[message.kind](**message.payload)
    except Exception:
        logger.exception("Outbox message %s of kind %s failed", message.id, message.kind)
        message.attempt_count += 1
        message.retry_at = get_now() + min(RETRY_INTERVAL * message.attempt_count, MAX_RETRY_DELAY)
    else:
        execute_statement(_DELETE_STATEMENT, message_id=message_id)
