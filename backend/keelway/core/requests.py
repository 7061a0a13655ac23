from typing import Any

from flask import Flask, Request, request
from flask.sessions import SecureCookieSession, SecureCookieSessionInterface

API_PREFIX = "/api/v1"


class JsonRequest(Request):
    """Reads an absent body as `{}`, so that a route whose fields are all optional needs none."""

    def on_json_loading_failed(self, e: ValueError | None) -> Any:
        return super().on_json_loading_failed(e) if self.get_data() else {}


class PageSessionInterface(SecureCookieSessionInterface):
    """Opens no cookie session for the API, which authenticates with bearer tokens."""

    def open_session(self, app: Flask, request: Request) -> SecureCookieSession | None:
        return None if request.path.startswith(API_PREFIX) else super().open_session(app, request)


def is_api_read() -> bool:
    return request.method == "GET" and request.path.startswith(API_PREFIX)
