from decimal import Decimal

from dev.payment_gateway import get_fake_gateway
from keelway.core.money import Currency
from keelway.wallet.audit import find_ledger_mismatches
from keelway.wallet.deposits import BookingParties
from keelway.wallet.ledger import Leg, build_transaction, post_transfer
from keelway.wallet.models import Account, TransactionDirection, TransactionType
from keelway.wallet.wallets import find_wallet, get_or_open_wallet
from tests.support.application import call_service
from tests.support.client import get_json


def fund_wallet(client, amount, currency="USD"):
    def post_top_up():
        wallet = get_or_open_wallet(client.org_id, Currency(currency))
        top_up = build_transaction(
            wallet, TransactionType.TOPUP, TransactionDirection.INCOMING, Decimal(amount)
        )
        post_transfer(Leg(top_up, Account.EXTERNAL), Leg(top_up, Account.BALANCE))

    call_service(post_top_up)


def get_balance_and_held(client, currency="USD"):
    """Return two decimal strings, such as ("1000.00", "2000.00")."""
    wallet = call_service(find_wallet, client.org_id, Currency(currency))
    return (str(wallet.balance), str(wallet.held)) if wallet else ("0.00", "0.00")


def assert_ledger_is_consistent():
    assert call_service(find_ledger_mismatches) == []


def create_top_up(client, amount="500.00", method="card", currency="USD"):
    body = {"amount": amount, "currency": currency, "method": method}
    return get_json(client.post("/top-ups", body))


def set_gateway_status(top_up, status):
    call_service(lambda: get_fake_gateway().set_status(top_up["providerRef"], status))


def build_withdrawal_body(amount="600.00", **overrides):
    return {
        "amount": amount,
        "currency": "USD",
        "accountName": "Granaria Trading",
        "accountNumber": "GB82 WEST 1234 5698 7654 32",
        **overrides,
    }


def create_withdrawal(client, amount="600.00", **overrides):
    return get_json(client.post("/withdrawals", build_withdrawal_body(amount, **overrides)))


def build_booking_parties(shipper, carrier, booking_id="booking-1"):
    return BookingParties(
        booking_id=booking_id,
        reference="KW-27-0118",
        shipper_org_id=shipper.org_id,
        carrier_org_id=carrier.org_id,
        currency=Currency.USD,
    )


def list_notification_kinds(client):
    return [item["kind"] for item in get_json(client.get("/notifications"))["items"]]
