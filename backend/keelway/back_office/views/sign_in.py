from apiflask import APIBlueprint
from flask import redirect, session, url_for
from flask.typing import ResponseReturnValue

from keelway.accounts.rate_limits import limit_by_client, limit_codes_by_address
from keelway.accounts.sign_in_codes import consume_sign_in_code, send_sign_in_code
from keelway.back_office import reviewers
from keelway.back_office.forms import CodeForm, EmailForm, add_field_error
from keelway.back_office.rendering import render_form_page
from keelway.core.errors import FieldError
from keelway.core.html_pages import render_page
from keelway.core.i18n import SOURCE_LANGUAGE

SESSION_ID_KEY = "reviewer_session_id"
EMAIL_KEY = "email"

blueprint = APIBlueprint("sign_in", __name__, enable_openapi=False)


@blueprint.route("/sign-in", methods=["GET", "POST"])
@limit_by_client
def request_code() -> ResponseReturnValue:
    """Mail a code to any address. Only its owner then learns whether it is a reviewer's."""
    form = EmailForm()
    if not form.validate_on_submit():
        return render_form_page("back_office/sign_in.html", form)
    email = form.email.data
    with limit_codes_by_address(email):
        send_sign_in_code(email, SOURCE_LANGUAGE)
    session[EMAIL_KEY] = email
    return redirect(url_for(".verify_code"))


@blueprint.route("/sign-in/code", methods=["GET", "POST"])
@limit_by_client
def verify_code() -> ResponseReturnValue:
    email = session.get(EMAIL_KEY)
    if email is None:
        return redirect(url_for(".request_code"))
    form = CodeForm()
    if form.validate_on_submit():
        try:
            consume_sign_in_code(email, form.code.data.strip())
        except FieldError as error:
            add_field_error(form, error)
        else:
            return _start_session(email)
    return render_form_page("back_office/code.html", form, email=email)


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    reviewers.delete_reviewer_session(session.get(SESSION_ID_KEY, ""))
    session.clear()
    return redirect(url_for(".request_code"))


def _start_session(email: str) -> ResponseReturnValue:
    # This also replaces the CSRF token.
    session.clear()
    reviewer = reviewers.find_reviewer_by_email(email)
    if reviewer is None:
        message = f"{email} has no access to the back office."
        return render_page("back_office/error.html", 403, title="No access", message=message)
    session[SESSION_ID_KEY] = reviewers.create_reviewer_session(reviewer.id).id
    return redirect(url_for("back_office.overview.show_overview"))
