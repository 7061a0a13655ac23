import logging

from apiflask import APIFlask, HTTPError
from flask import Response, jsonify, request
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from keelway.core.errors import (
    ApiError,
    NotFoundError,
    SizeLimitError,
    UnavailableError,
    ValidationFailedError,
)
from keelway.core.html_pages import render_message_page
from keelway.core.i18n import Message, _, get_request_language
from keelway.core.requests import API_PREFIX
from keelway.core.schemas import build_error_body
from keelway.core.validation_messages import get_field_messages

logger = logging.getLogger(__name__)


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(OperationalError, _handle_database_error)
    app.register_error_handler(PoolTimeoutError, _handle_database_error)
    app.error_processor(_handle_http_error)


def _handle_api_error(error: ApiError) -> Response:
    return _build_response(error, error.status_code)


def _handle_database_error(error: Exception) -> Response:
    logger.error("Database operation failed", exc_info=error)
    return _handle_api_error(UnavailableError())


def _handle_http_error(error: HTTPError) -> Response:
    if isinstance(error.__cause__, ValidationError):
        return _handle_api_error(ValidationFailedError(get_field_messages(error.__cause__)))
    if error.status_code == 404:
        return _handle_api_error(NotFoundError())
    if error.status_code == 413:
        return _handle_api_error(SizeLimitError(request.max_content_length or 0))
    response = _build_response(ApiError(*_describe_status(error.status_code)), error.status_code)
    response.headers.update(error.headers)
    return response


def _describe_status(status_code: int) -> tuple[str, Message]:
    match status_code:
        case 429:
            return "rate_limited", _("Too many attempts. Wait a few minutes and try again.")
        case _ if status_code < 500:
            return "bad_request", _("This request isn’t valid.")
        case _:
            return "internal_error", _("Something went wrong on our side. Try again.")


def _build_response(error: ApiError, status_code: int) -> Response:
    if _is_page_request():
        title = _("Page not found") if status_code == 404 else _("That didn’t work")
        return render_message_page(status_code, title, error.message)
    response = jsonify(build_error_body(error, get_request_language()).model_dump())
    response.status_code = status_code
    return response


def _is_page_request() -> bool:
    """Return whether a browser is navigating to a URL outside the API."""
    accepted_types = request.accept_mimetypes
    prefers_html = accepted_types["text/html"] > accepted_types["application/json"]
    return prefers_html and not request.path.startswith(API_PREFIX)
