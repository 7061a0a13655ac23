from decimal import Decimal

from keelway.settlement.disputes import decide_dispute
from tests.bookings.factories import create_booking
from tests.support.application import call_service
from tests.support.client import get_json
from tests.wallet.factories import fund_wallet, get_balance_and_held


def create_statement(status="issued", **booking_options):
    """Return the BookingFixture. By default: freight 20,000.00, deposit 2,000.00, empty wallets."""
    booking = create_booking("active", **booking_options)
    complete_voyage(booking)
    for step in _STEPS[status]:
        step(booking)
    return booking


def complete_voyage(booking):
    get_json(booking.carrier.post(f"/voyages/{booking.voyage_id}/complete"))


def get_statement(booking, client=None):
    return get_json((client or booking.shipper).get(f"/bookings/{booking.id}/freight-statement"))


def send_statement_action(booking, client, action, headers=None, **fields):
    """`revision` defaults to the current one."""
    body = {"revision": fields.get("revision") or get_statement(booking)["revision"]} | fields
    return booking.send_action(client, f"freight-statement/{action}", body, headers=headers)


def send_reissue(booking, **fields):
    body = {"loadedT": 1000, "demurrageAmount": "0", "despatchAmount": "0", "remark": "Corrected"}
    return send_statement_action(booking, booking.carrier, "reissue", **body | fields)


def reissue_statement(booking, **fields):
    return get_json(send_reissue(booking, **fields))


def dispute_statement(booking):
    return get_json(send_statement_action(booking, booking.shipper, "dispute", remark="It rained"))


def refer_dispute(booking):
    return get_json(send_statement_action(booking, booking.carrier, "refer", remark="It did not"))


def decide_refund(booking, refund_amount):
    call_service(decide_dispute, booking.id, None, Decimal(refund_amount), "Per the log")


def fund_and_pay_statement(booking, payer=None):
    payer, statement = payer or booking.shipper, get_statement(booking)
    fund_wallet(payer, statement["payableAmount"], statement["currency"])
    return get_json(send_statement_action(booking, payer, "pay"))


def get_wallets(booking):
    """Return the shipper's balance, the shipper's held amount and the carrier's balance."""
    return *get_balance_and_held(booking.shipper), get_balance_and_held(booking.carrier)[0]


_STEPS = {
    "issued": [],
    "disputed": [dispute_statement],
    "referred": [dispute_statement, refer_dispute],
    "paid": [fund_and_pay_statement],
}
