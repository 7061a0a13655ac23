"""JSON logs. A request is logged by its route pattern, since a path can hold a share token."""

import logging
import time
from random import randbytes
from typing import Any

from flask import Flask, Response, g, has_request_context, request, request_started
from pythonjsonlogger.json import JsonFormatter

logger = logging.getLogger("keelway.requests")


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter(["asctime", "levelname", "name", "message"]))
    handler.addFilter(_add_request_id)
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("keelway").setLevel(logging.INFO)


def log_requests(app: Flask) -> None:
    request_started.connect(_start_request, app)
    app.after_request(_log_response)


def _start_request(_app: Flask, **_extra: Any) -> None:
    g.request_id = randbytes(16).hex()
    g.request_start_time = time.perf_counter()


def _add_request_id(record: logging.LogRecord) -> bool:
    if has_request_context():
        record.request_id = g.get("request_id")
    return True


def _log_response(response: Response) -> Response:
    response.headers["X-Request-Id"] = g.request_id
    fields = {
        "method": request.method,
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.request_start_time) * 1000, 1),
        "user_id": g.get("user_id"),
    }
    logger.info("request", extra=fields)
    return response
