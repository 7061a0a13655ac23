from apiflask import APIBlueprint
from flask import Response, flash, redirect, url_for
from flask.typing import ResponseReturnValue

from keelway.accounts.models import User
from keelway.back_office import appointments, queues
from keelway.back_office.access import get_reviewer, has_conflict_of_interest
from keelway.back_office.forms import AppointmentForm, add_field_error
from keelway.back_office.rendering import fetch_oldest_first, render_form_page
from keelway.bookings.models import Booking
from keelway.core.database import db, get_entity
from keelway.core.errors import FieldError
from keelway.core.html_pages import render_page
from keelway.organizations.models import Organization

blueprint = APIBlueprint(
    "organizations", __name__, url_prefix="/organizations", enable_openapi=False
)


@blueprint.get("")
def list_organizations() -> Response:
    statement = queues.select_organizations_without_admin()
    rows, next_cursor = fetch_oldest_first(statement, Organization.id)
    return render_page("back_office/organizations.html", rows=rows, next_cursor=next_cursor)


@blueprint.route("/<org_id>", methods=["GET", "POST"])
def appoint_admin(org_id: str) -> ResponseReturnValue:
    organization = get_entity(Organization, org_id)
    appointments.check_admin_needed(org_id)
    form, reviewer_id = AppointmentForm(), get_reviewer().id
    if form.validate_on_submit():
        try:
            appointments.appoint_admin(reviewer_id, org_id, form.email.data, form.reason.data)
        except FieldError as error:
            add_field_error(form, error)
        else:
            flash("Admin appointed.")
            return redirect(url_for(".list_organizations"))

    return render_form_page(
        "back_office/organization.html",
        form,
        organization=organization,
        members=db.session.execute(queues.select_members(org_id).order_by(User.email)).all(),
        wallets=db.session.scalars(queues.select_funded_wallets(org_id)).all(),
        bookings=db.session.scalars(queues.select_open_bookings(org_id).order_by(Booking.id)).all(),
        has_conflict=has_conflict_of_interest(reviewer_id, org_id),
    )
