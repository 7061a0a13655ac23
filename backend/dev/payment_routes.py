"""The fake gateway's hosted checkout page, and the route that sets a result."""

from apiflask import APIBlueprint
from babel.numbers import format_currency
from flask import redirect, render_template
from flask.typing import ResponseReturnValue

from dev.payment_gateway import CARD_LAST_DIGITS, get_fake_gateway
from keelway.core.errors import NotFoundError
from keelway.core.schemas import RequestModel
from keelway.integrations.payments import PaymentStatus

blueprint = APIBlueprint(
    "dev_payments",
    __name__,
    url_prefix="/dev/payments",
    template_folder="templates",
    enable_openapi=False,
)


class PaymentStatusRequest(RequestModel):
    status: PaymentStatus


@blueprint.get("/<provider_ref>")
def show_checkout_page(provider_ref: str) -> ResponseReturnValue:
    payment = get_fake_gateway().find_payment(provider_ref)
    if payment is None:
        raise NotFoundError
    if payment.status != "pending":
        return redirect(payment.return_url)
    return render_template(
        "checkout.html",
        provider_ref=provider_ref,
        amount=format_currency(
            payment.amount, payment.currency, locale="en", currency_digits=False
        ),
        card_last_digits=CARD_LAST_DIGITS,
    )


@blueprint.post("/<provider_ref>/checkout")
@blueprint.input(PaymentStatusRequest, "form", arg_name="body")
def submit_checkout(provider_ref: str, body: PaymentStatusRequest) -> ResponseReturnValue:
    return redirect(get_fake_gateway().set_status(provider_ref, body.status).return_url, 303)


@blueprint.post("/<provider_ref>")
@blueprint.input(PaymentStatusRequest, arg_name="body")
def set_payment_status(provider_ref: str, body: PaymentStatusRequest) -> dict[str, str]:
    return {"status": get_fake_gateway().set_status(provider_ref, body.status).status}
