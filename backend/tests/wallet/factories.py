from decimal import Decimal

from keelway.core.money import Currency
from keelway.wallet.audit import find_ledger_mismatches
from keelway.wallet.ledger import Leg, build_transaction, post_transfer
from keelway.wallet.models import Account, TransactionDirection, TransactionType
from keelway.wallet.wallets import find_wallet, get_or_open_wallet
from tests.support.application import call_service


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
