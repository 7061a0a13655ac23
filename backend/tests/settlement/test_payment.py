from datetime import timedelta

import pytest

from tests.organizations.factories import create_admin, create_member
from tests.settlement.factories import (
    create_statement,
    dispute_statement,
    fund_and_pay_statement,
    get_statement,
    get_wallets,
    reissue_statement,
    send_reissue,
    send_statement_action,
)
from tests.support.client import get_error, get_json
from tests.wallet.factories import fund_wallet


@pytest.mark.parametrize("status", ["issued", "disputed", "referred"])
def test_payment_gives_the_carrier_the_total_and_the_deposit(status):
    booking = create_statement(status)

    statement = fund_and_pay_statement(booking)

    assert (statement["status"], statement["allowedActions"]) == ("paid", [])
    assert get_wallets(booking) == ("0.00", "0.00", "20000.00")


def test_short_balance_moves_nothing():
    booking = create_statement()
    fund_wallet(booking.shipper, "17999.99")

    response = send_statement_action(booking, booking.shipper, "pay")

    assert get_error(response) == (409, "insufficient_balance")
    assert get_wallets(booking) == ("17999.99", "2000.00", "0.00")


def test_payment_of_a_replaced_revision_is_refused():
    booking = create_statement()
    fund_wallet(booking.shipper, "50000")
    reissue_statement(booking, demurrageAmount="9000.00")

    response = send_statement_action(booking, booking.shipper, "pay", revision=1)

    assert get_error(response) == (409, "statement_revised")


def test_repeated_idempotency_key_pays_once():
    booking = create_statement()
    fund_wallet(booking.shipper, "50000")

    first, second = (
        get_json(send_statement_action(booking, booking.shipper, "pay", {"Idempotency-Key": "k"}))
        for _ in range(2)
    )

    assert first == second
    assert get_wallets(booking) == ("32000.00", "0.00", "20000.00")


def test_paid_statement_cannot_be_reissued():
    assert get_error(send_reissue(create_statement("paid"))) == (409, "status_changed")


def test_negative_total_is_returned_from_the_deposit():
    booking = create_statement()
    reissue_statement(booking, despatchAmount="18500.00")

    statement = get_json(send_statement_action(booking, booking.shipper, "accept"))

    assert (statement["status"], statement["totalAmount"]) == ("paid", "-500.00")
    assert get_wallets(booking) == ("500.00", "0.00", "1500.00")


def create_accepted_statement():
    booking = create_statement()
    reissue_statement(booking, despatchAmount="20700.00")
    get_json(send_statement_action(booking, booking.shipper, "accept"))
    return booking


def test_carrier_owes_what_the_deposit_does_not_cover():
    booking = create_accepted_statement()

    statement = get_statement(booking)

    assert (statement["payer"], statement["payableAmount"]) == ("carrier", "700.00")
    assert get_wallets(booking) == ("2000.00", "0.00", "0.00")


def test_carrier_pays_the_remainder():
    booking = create_accepted_statement()

    assert fund_and_pay_statement(booking, booking.carrier)["status"] == "paid"
    assert get_wallets(booking) == ("2700.00", "0.00", "0.00")


def test_shipper_records_the_remainder_as_paid_outside():
    booking = create_accepted_statement()

    statement = get_json(send_statement_action(booking, booking.shipper, "record-payment"))

    assert (statement["status"], statement["isPaidOutside"]) == ("paid", True)
    assert get_wallets(booking) == ("2000.00", "0.00", "0.00")


def test_payer_cannot_record_its_own_payment():
    booking = create_statement()

    response = send_statement_action(booking, booking.shipper, "record-payment")

    assert get_error(response) == (409, "status_changed")


def test_recorded_payment_leaves_the_deposit_held_until_its_release_date(clock):
    booking = create_statement()

    get_json(send_statement_action(booking, booking.carrier, "record-payment"))
    assert get_wallets(booking) == ("0.00", "2000.00", "0.00")

    clock.advance_and_run_jobs(timedelta(days=7))
    assert get_wallets(booking) == ("0.00", "0.00", "2000.00")
    assert get_statement(booking)["allowedActions"] == []


def test_shipper_reopens_a_recorded_payment_while_the_deposit_is_held():
    booking = create_statement()
    get_json(send_statement_action(booking, booking.carrier, "record-payment"))

    statement = dispute_statement(booking)

    assert (statement["status"], statement["paidAt"]) == ("disputed", None)


@pytest.mark.parametrize(
    "action", ["pay", "accept", "record-payment", "dispute", "refer", "reissue"]
)
def test_other_organizations_cannot_act(action):
    booking = create_statement()
    fields = {"remark": "x", "loadedT": 1, "demurrageAmount": "0", "despatchAmount": "0"}

    response = send_statement_action(booking, create_admin("Other"), action, **fields)

    assert get_error(response) == (404, "not_found")


def test_viewer_has_no_actions():
    booking = create_statement()

    assert get_statement(booking, create_member(booking.shipper, "viewer"))["allowedActions"] == []
