"""Withdrawals and bank-transfer top-ups."""

from apiflask import APIBlueprint
from flask import Response, flash, redirect, url_for
from flask.typing import ResponseReturnValue

from keelway.back_office import decisions, queues
from keelway.back_office.access import get_reviewer, has_conflict_of_interest
from keelway.back_office.forms import ReasonForm
from keelway.back_office.rendering import fetch_oldest_first, render_form_page
from keelway.core.database import get_entity
from keelway.core.errors import NotFoundError
from keelway.core.html_pages import render_page
from keelway.organizations.models import Organization
from keelway.wallet.models import PaymentMethod, Transaction, TransactionType

TRANSACTION_TYPES = {"withdrawals": TransactionType.WITHDRAWAL, "top-ups": TransactionType.TOPUP}

blueprint = APIBlueprint(
    "transfers", __name__, url_prefix='/<any(withdrawals, "top-ups"):section>', enable_openapi=False
)


@blueprint.get("")
def list_transfers(section: str) -> Response:
    statement = queues.select_pending_transfers(TRANSACTION_TYPES[section])
    rows, next_cursor = fetch_oldest_first(statement, Transaction.id)
    return render_page(
        "back_office/transfers.html", section=section, rows=rows, next_cursor=next_cursor
    )


@blueprint.get("/<transaction_id>")
def show_transfer(section: str, transaction_id: str) -> Response:
    return _render_transfer(section, _get_transfer(section, transaction_id), ReasonForm())


@blueprint.post("/<transaction_id>/confirm")
def confirm_transfer(section: str, transaction_id: str) -> ResponseReturnValue:
    decisions.confirm_transfer(get_reviewer().id, _get_transfer(section, transaction_id).id)
    flash("Withdrawal marked as paid." if section == "withdrawals" else "Top-up confirmed.")
    return redirect(url_for(".list_transfers", section=section))


@blueprint.post("/<transaction_id>/reject")
def reject_transfer(section: str, transaction_id: str) -> ResponseReturnValue:
    transfer, form = _get_transfer(section, transaction_id), ReasonForm()
    if not form.validate():
        return _render_transfer(section, transfer, form)
    decisions.reject_transfer(get_reviewer().id, transfer.id, form.reason.data)
    flash("Withdrawal rejected." if section == "withdrawals" else "Top-up rejected.")
    return redirect(url_for(".list_transfers", section=section))


def _get_transfer(section: str, transaction_id: str) -> Transaction:
    transfer = get_entity(Transaction, transaction_id)
    if (transfer.type, transfer.method) != (
        TRANSACTION_TYPES[section],
        PaymentMethod.BANK_TRANSFER,
    ):
        raise NotFoundError
    return transfer


def _render_transfer(section: str, transfer: Transaction, form: ReasonForm) -> Response:
    return render_form_page(
        "back_office/transfer.html",
        form,
        section=section,
        transfer=transfer,
        organization=get_entity(Organization, transfer.org_id),
        has_conflict=has_conflict_of_interest(get_reviewer().id, transfer.org_id),
    )
