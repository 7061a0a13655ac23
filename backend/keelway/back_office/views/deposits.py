from apiflask import APIBlueprint
from flask import Response, flash, redirect, url_for
from flask.typing import ResponseReturnValue

from keelway.back_office import decisions
from keelway.back_office.access import get_reviewer, has_conflict_of_interest
from keelway.back_office.forms import DepositForm, add_field_error
from keelway.back_office.rendering import get_page_query, render_form_page
from keelway.bookings.models import Booking
from keelway.core.database import get_entity
from keelway.core.errors import ConflictError, FieldError
from keelway.core.html_pages import render_page
from keelway.core.i18n import _
from keelway.settlement import views
from keelway.settlement.models import StatementStatus

blueprint = APIBlueprint("deposits", __name__, url_prefix="/deposits", enable_openapi=False)


@blueprint.get("")
def list_disputes() -> Response:
    page = views.list_referred_disputes(get_page_query())
    return render_page(
        "back_office/disputes.html", statements=page.items, next_cursor=page.next_cursor
    )


@blueprint.route("/<booking_id>", methods=["GET", "POST"])
def decide_dispute(booking_id: str) -> ResponseReturnValue:
    statement = views.get_statement_summary(booking_id)
    if statement.status != StatementStatus.REFERRED:
        raise ConflictError("status_changed", _("This dispute no longer needs a decision."))
    form = DepositForm(revision=statement.revision)
    reviewer_id = get_reviewer().id
    if form.validate_on_submit():
        try:
            decisions.decide_deposit(
                reviewer_id,
                booking_id,
                form.revision.data,
                form.refund_amount.data,
                form.reason.data,
            )
        except FieldError as error:
            add_field_error(form, error)
        else:
            flash("Deposit decided.")
            return redirect(url_for(".list_disputes"))

    booking = get_entity(Booking, booking_id)
    return render_form_page(
        "back_office/dispute.html",
        form,
        statement=statement,
        events=views.list_statement_events(statement.id),
        has_conflict=has_conflict_of_interest(
            reviewer_id, booking.shipper_org_id, booking.carrier_org_id
        ),
    )
