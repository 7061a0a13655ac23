from decimal import Decimal

import pytest
from sqlalchemy import update

from keelway.core.database import db
from keelway.wallet.deposits import hold_deposit
from keelway.wallet.models import Deposit, LedgerEntry, Transaction, Wallet
from tests.organizations.factories import create_admin
from tests.support.application import call_service, get_app
from tests.wallet.factories import build_booking_parties, fund_wallet


@pytest.fixture(autouse=True)
def _ledger():
    shipper = create_admin()
    fund_wallet(shipper, "1000")
    call_service(hold_deposit, build_booking_parties(shipper, create_admin()), Decimal(100))


def run_audit():
    return get_app().test_cli_runner().invoke(args=["ledger", "audit"])


def test_audit_passes_on_a_consistent_ledger():
    assert run_audit().exit_code == 0


@pytest.mark.parametrize(
    ("corruption", "expected"),
    [
        (update(Wallet).values(balance=1), "balance is 1.00, entries sum to 900.00"),
        (update(Deposit).values(held_amount=1), "held is 100.00, deposits sum to 1.00"),
        (update(LedgerEntry).filter_by(account="external").values(amount=-999), "sum to 1.00 USD"),
        (update(Transaction).values(status="failed"), "entries sum to 1000.00, expected 0"),
    ],
)
def test_audit_fails_and_names_the_mismatch(corruption, expected):
    call_service(db.session.execute, corruption)

    result = run_audit()

    assert result.exit_code == 1
    assert expected in result.output
