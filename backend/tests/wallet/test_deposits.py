from decimal import Decimal
from functools import partial

import pytest
from sqlalchemy import select

from keelway.core.errors import ConflictError
from keelway.wallet.deposits import (
    hold_deposit,
    pay_counterparty,
    refund_deposit,
    release_deposit,
)
from keelway.wallet.models import Deposit
from tests.organizations.factories import create_admin
from tests.support.application import call_service, fetch_all
from tests.support.concurrency import run_in_parallel
from tests.wallet.factories import (
    assert_ledger_is_consistent,
    build_booking_parties,
    fund_wallet,
    get_balance_and_held,
)

BOOKING_ID = "booking-1"


@pytest.fixture
def shipper():
    admin = create_admin("Granaria Trading", "shipper")
    fund_wallet(admin, "3000")
    yield admin
    assert_ledger_is_consistent()


@pytest.fixture
def booking(shipper, carrier):
    return build_booking_parties(shipper, carrier, BOOKING_ID)


@pytest.fixture
def _held_deposit(booking):
    call_service(hold_deposit, booking, Decimal(2000))


def get_conflict_code(function, *args):
    with pytest.raises(ConflictError) as raised:
        call_service(function, *args)
    return raised.value.code


@pytest.mark.usefixtures("_held_deposit")
class TestHeldDeposit:
    def test_moves_from_balance_to_held(self, shipper):
        assert get_balance_and_held(shipper) == ("1000.00", "2000.00")

    def test_cannot_be_held_again(self, booking):
        assert get_conflict_code(hold_deposit, booking, Decimal(1)) == "deposit_already_paid"

    def test_is_refunded_once(self, shipper):
        amounts = [call_service(refund_deposit, BOOKING_ID) for _ in range(2)]

        assert amounts == [2000, 0]
        assert get_balance_and_held(shipper) == ("3000.00", "0.00")

    def test_can_be_split_between_the_parties(self, shipper, carrier):
        call_service(refund_deposit, BOOKING_ID, Decimal("500.01"))
        call_service(release_deposit, BOOKING_ID)

        assert get_balance_and_held(shipper) == ("1500.01", "0.00")
        assert get_balance_and_held(carrier) == ("1499.99", "0.00")

    def test_cannot_release_more_than_is_held(self):
        code = get_conflict_code(release_deposit, BOOKING_ID, Decimal("2000.01"))

        assert code == "deposit_exceeded"
        assert fetch_all(select(Deposit.held_amount)) == [2000]

    def test_parallel_refunds_and_releases_move_it_once(self):
        operations = [
            partial(call_service, function, BOOKING_ID)
            for function in [refund_deposit, release_deposit] * 4
        ]

        assert sorted(run_in_parallel(operations)) == [0] * 7 + [2000]

    def test_is_kept_when_the_carrier_wallet_is_at_its_limit(self, shipper, carrier):
        fund_wallet(carrier, "999999999999999.99")

        assert get_conflict_code(release_deposit, BOOKING_ID) == "wallet_limit_exceeded"
        assert get_balance_and_held(shipper) == ("1000.00", "2000.00")


def test_hold_above_the_balance_is_refused(shipper, booking):
    assert get_conflict_code(hold_deposit, booking, Decimal("3000.01")) == "insufficient_balance"
    assert get_balance_and_held(shipper) == ("3000.00", "0.00")


def test_refund_without_a_deposit_moves_nothing():
    assert call_service(refund_deposit, BOOKING_ID) == 0


@pytest.mark.parametrize("amount", ["0", "-1", "0.001"])
def test_invalid_amount_is_refused(booking, amount):
    with pytest.raises(ValueError, match="amount must be positive"):
        call_service(hold_deposit, booking, Decimal(amount))


def test_parallel_payments_in_both_directions_conserve_money(shipper, carrier, booking):
    fund_wallet(carrier, "100")
    payments = [(shipper.org_id, Decimal(100)), (carrier.org_id, Decimal(10))] * 5

    run_in_parallel([partial(call_service, pay_counterparty, booking, *args) for args in payments])

    assert get_balance_and_held(shipper) == ("2550.00", "0.00")
    assert get_balance_and_held(carrier) == ("550.00", "0.00")
