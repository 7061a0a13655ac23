"""Assembles the back office: its cookie, CSRF protection, authentication and error pages."""

from apiflask import APIBlueprint
from flask import Response, g, redirect, request, session, url_for
from flask.blueprints import BlueprintSetupState
from flask.typing import ResponseReturnValue
from flask_wtf.csrf import CSRFError, CSRFProtect
from werkzeug.exceptions import HTTPException, TooManyRequests

from keelway.back_office import rendering
from keelway.back_office.reviewers import find_reviewer_by_session
from keelway.back_office.views import (
    deposits,
    organizations,
    overview,
    sign_in,
    transfers,
    verification,
)
from keelway.core.errors import ApiError
from keelway.core.html_pages import render_page
from keelway.core.i18n import SOURCE_LANGUAGE

URL_PREFIX = "/back-office"
ERROR_TITLES = {403: "Not allowed", 404: "Not found", 409: "Nothing was changed"}

blueprint = APIBlueprint("back_office", __name__, url_prefix=URL_PREFIX, enable_openapi=False)
csrf = CSRFProtect()

for module in (sign_in, overview, verification, transfers, deposits, organizations):
    blueprint.register_blueprint(module.blueprint)
blueprint.add_app_template_filter(rendering.format_country)
blueprint.add_app_template_filter(rendering.format_enum)
blueprint.add_app_template_filter(rendering.format_instant)
blueprint.add_app_template_filter(rendering.format_money)
blueprint.add_app_template_filter(rendering.format_port)


@blueprint.record_once
def configure_app(state: BlueprintSetupState) -> None:
    state.app.config.update(
        SESSION_COOKIE_NAME="keelway_back_office",
        SESSION_COOKIE_PATH=URL_PREFIX,
        SESSION_COOKIE_SAMESITE="Lax",
        SESSION_COOKIE_SECURE=state.app.extensions["settings"].public_url.startswith("https:"),
        # The API uses bearer tokens, so only this blueprint needs the check.
        WTF_CSRF_CHECK_DEFAULT=False,
        # A token lasts as long as its session, so that a long review does not lose its reason.
        WTF_CSRF_TIME_LIMIT=None,
    )
    csrf.init_app(state.app)


@blueprint.before_request
def authenticate_reviewer() -> ResponseReturnValue | None:
    """Every view outside `sign_in` requires a reviewer, and every POST a CSRF token."""
    if request.blueprint != "back_office.sign_in":
        g.reviewer = find_reviewer_by_session(session.get(sign_in.SESSION_ID_KEY, ""))
        if g.reviewer is None:
            return redirect(url_for("back_office.sign_in.request_code"))
        g.user_id = g.reviewer.id
    csrf.protect()
    return None


@blueprint.errorhandler(ApiError)
def handle_api_error(error: ApiError) -> Response:
    return _render_error(error.status_code, error.message.render(SOURCE_LANGUAGE))


@blueprint.errorhandler(HTTPException)
def handle_http_error(error: HTTPException) -> Response:
    match error:
        case CSRFError():
            message = "This form has expired. Go back, reload the page and try again."
        case TooManyRequests():
            message = "Too many attempts. Wait a few minutes and try again."
        case _:
            message = "Something went wrong. Go back and try again."
    return _render_error(error.code or 500, message)


def _render_error(status_code: int, message: str) -> Response:
    title = ERROR_TITLES.get(status_code, "That didn’t work")
    return render_page("back_office/error.html", status_code, title=title, message=message)
