"""Replays the first successful response of a request that repeats its Idempotency-Key."""

import hashlib
import json
from collections.abc import Callable
from datetime import datetime, timedelta
from functools import wraps
from typing import Any

from flask import Response, make_response, request
from sqlalchemy import bindparam, delete, update
from sqlalchemy.dialects.mysql import MEDIUMTEXT
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Mapped, mapped_column

from keelway.core.clock import get_now
from keelway.core.columns import DIGEST, ID
from keelway.core.database import Base, db, execute_statement, insert_rows
from keelway.core.errors import FieldError
from keelway.core.i18n import _
from keelway.core.jobs import register_periodic_job

HEADER_NAME = "Idempotency-Key"
RETENTION = timedelta(days=7)


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    user_id: Mapped[str] = mapped_column(ID, primary_key=True)
    key_digest: Mapped[str] = mapped_column(DIGEST, primary_key=True)
    request_digest: Mapped[str] = mapped_column(DIGEST)
    status_code: Mapped[int] = mapped_column(default=0)
    response_body: Mapped[str] = mapped_column(MEDIUMTEXT, default="")
    created_at: Mapped[datetime] = mapped_column(default=get_now, index=True)


_UPDATE_STATEMENT = update(IdempotencyRecord).filter_by(
    user_id=bindparam("owner_id"), key_digest=bindparam("key")
)


def accept_idempotency_key(view: Callable[..., Any]) -> Callable[..., Any]:
    """Decorate a JSON view, directly below its `require_permission` or `require_session`."""

    @wraps(view)
    def replay_or_run(**kwargs: Any) -> Any:
        key = request.headers.get(HEADER_NAME)
        if not key:
            return view(**kwargs)
        actor = kwargs.get("actor")
        user_id = (actor or kwargs["identity"]).user_id
        key_digest = _hash_json([actor and actor.org_id, key])
        request_digest = _hash_json([request.path, request.get_json(force=True, silent=True)])
        try:
            # A concurrent request with the same key blocks here until the first one ends.
            insert_rows(
                IdempotencyRecord,
                [{"user_id": user_id, "key_digest": key_digest, "request_digest": request_digest}],
            )
        except IntegrityError:
            db.session.rollback()
            return _replay_response(user_id, key_digest, request_digest)
        response = make_response(view(**kwargs))
        execute_statement(
            _UPDATE_STATEMENT,
            owner_id=user_id,
            key=key_digest,
            status_code=response.status_code,
            response_body=response.get_data(as_text=True),
        )
        return response

    replay_or_run.accepts_idempotency_key = True  # type: ignore[attr-defined]
    return replay_or_run


def _replay_response(user_id: str, key_digest: str, request_digest: str) -> Response:
    first = db.session.get_one(IdempotencyRecord, (user_id, key_digest))
    if first.request_digest != request_digest:
        raise FieldError(
            HEADER_NAME, _("This key was used for a different request."), "idempotency_key_reused"
        )
    return Response(first.response_body, first.status_code, mimetype="application/json")


def _hash_json(value: object) -> str:
    return hashlib.sha256(json.dumps(value, sort_keys=True).encode()).hexdigest()


@register_periodic_job(timedelta(hours=1))
def delete_expired_idempotency_records() -> None:
    db.session.execute(
        delete(IdempotencyRecord).where(IdempotencyRecord.created_at < get_now() - RETENTION)
    )
