"""Sentry set-up. An event holds stack traces, the route and the user id, and nothing else."""

from typing import Any, cast

import sentry_sdk
from flask import g, has_request_context, request
from sentry_sdk.types import Event, Hint

KEPT_EVENT_KEYS = ("event_id", "timestamp", "level", "logger", "platform", "release", "environment")
KEPT_FRAME_KEYS = ("filename", "module", "function", "lineno", "context_line", "in_app")


def init_crash_reports(dsn: str) -> None:
    sentry_sdk.init(dsn=dsn, before_send=remove_personal_data)


def remove_personal_data(event: Event, _hint: Hint) -> Event:
    """Copy the listed keys only, so that a field that the SDK adds later cannot leak."""
    source = cast(dict[str, Any], event)
    result = {key: source[key] for key in KEPT_EVENT_KEYS if key in source}
    if "exception" in source:
        exceptions = source["exception"]["values"]
        result["exception"] = {"values": [_copy_exception(item) for item in exceptions]}
    if "logentry" in source:
        result["logentry"] = {"message": source["logentry"]["message"]}
    if has_request_context():
        result["transaction"] = request.endpoint
        result["user"] = {"id": g.get("user_id")}
        result["tags"] = {"request_id": g.get("request_id")}
    return cast(Event, result)


def _copy_exception(exception: dict[str, Any]) -> dict[str, Any]:
    # The message is omitted: database and SMTP errors quote values such as e-mail addresses.
    frames = (exception.get("stacktrace") or {}).get("frames", [])
    return {
        "type": exception.get("type"),
        "module": exception.get("module"),
        "stacktrace": {
            "frames": [{key: frame.get(key) for key in KEPT_FRAME_KEYS} for frame in frames]
        },
    }
