import json
from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, Response
from werkzeug.middleware.proxy_fix import ProxyFix

# Load balancers probe these directly, without TLS.
PROBE_PATHS = {"/health", "/ready"}
REFUSAL_BODY = json.dumps({"code": "https_required", "message": "Use HTTPS.", "fields": {}})


def enforce_https(app: Flask, trusted_proxy_count: int) -> None:
    """Trust the proxies' forwarded address and scheme, refuse plain HTTP and send HSTS."""
    app.config["SESSION_COOKIE_SECURE"] = True
    app.after_request(_add_security_headers)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        _refuse_plain_http(app.wsgi_app), x_for=trusted_proxy_count, x_proto=1
    )


def _refuse_plain_http(application: WSGIApplication) -> WSGIApplication:
    """A WSGI middleware, so that it covers Socket.IO. A redirect would hide a leaking client."""

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if environ["wsgi.url_scheme"] in ("https", "wss") or environ["PATH_INFO"] in PROBE_PATHS:
            return application(environ, start_response)
        return Response(REFUSAL_BODY, 403, mimetype="application/json")(environ, start_response)

    return handle_request


def _add_security_headers(response: Response) -> Response:
    response.headers["Strict-Transport-Security"] = "max-age=31536000"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
