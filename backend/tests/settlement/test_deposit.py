from datetime import timedelta

import pytest

from keelway.core.errors import ConflictError, FieldError
from keelway.core.pagination import PageQuery
from keelway.settlement.views import list_referred_disputes
from tests.settlement.factories import (
    create_statement,
    decide_refund,
    fund_and_pay_statement,
    get_statement,
    get_wallets,
    reissue_statement,
    send_statement_action,
)
from tests.support.application import call_service
from tests.support.client import get_error, get_json

HELD = ("0.00", "2000.00", "0.00")
RELEASED = ("0.00", "0.00", "2000.00")


def test_deposit_is_released_once_after_7_days(clock):
    booking = create_statement()

    clock.advance_and_run_jobs(timedelta(days=7, minutes=-1))
    assert get_wallets(booking) == HELD

    for _ in range(2):
        clock.advance_and_run_jobs(timedelta(minutes=1))
        assert get_wallets(booking) == RELEASED


@pytest.mark.parametrize("status", ["disputed", "referred"])
def test_dispute_keeps_the_deposit_held(clock, status):
    booking = create_statement(status)

    clock.advance_and_run_jobs(timedelta(days=8))

    assert get_wallets(booking) == HELD


def test_dispute_needs_a_remark():
    booking = create_statement()

    response = send_statement_action(booking, booking.shipper, "dispute", remark="  ")

    assert (response.status_code, list(response.json["fields"])) == (422, ["remark"])


def test_reissue_restarts_the_7_days(clock):
    booking = create_statement()
    clock.advance_and_run_jobs(timedelta(days=6))
    reissue_statement(booking)

    clock.advance_and_run_jobs(timedelta(days=6))
    assert get_wallets(booking) == HELD

    clock.advance_and_run_jobs(timedelta(days=1))
    assert get_wallets(booking) == RELEASED


def test_timeout_returns_a_negative_total_from_the_deposit(clock):
    booking = create_statement()
    reissue_statement(booking, despatchAmount="18500.00")

    clock.advance_and_run_jobs(timedelta(days=7))

    assert get_statement(booking)["status"] == "paid"
    assert get_wallets(booking) == ("500.00", "0.00", "1500.00")


def test_reissue_after_release_still_credits_the_deposit(clock):
    booking = create_statement()
    clock.advance_and_run_jobs(timedelta(days=7))

    reissue_statement(booking, loadedT=900)
    fund_and_pay_statement(booking)

    assert get_wallets(booking) == ("0.00", "0.00", "18000.00")


def test_negative_reissue_after_release_is_paid_by_the_carrier(clock):
    booking = create_statement()
    clock.advance_and_run_jobs(timedelta(days=7))

    reissue_statement(booking, despatchAmount="18500.00")
    get_json(send_statement_action(booking, booking.shipper, "accept"))
    get_json(send_statement_action(booking, booking.carrier, "pay"))

    assert get_wallets(booking) == ("500.00", "0.00", "1500.00")


def test_carrier_cannot_end_a_dispute_by_recording_a_payment():
    booking = create_statement("disputed")

    response = send_statement_action(booking, booking.carrier, "record-payment")

    assert get_error(response) == (409, "status_changed")


def test_reissue_does_not_end_a_referral():
    statement = reissue_statement(create_statement("referred"))

    assert (statement["status"], statement["depositReleaseAt"]) == ("referred", None)


def test_back_office_splits_the_deposit():
    booking = create_statement("referred")

    decide_refund(booking, "750.00")

    assert get_wallets(booking) == ("750.00", "0.00", "1250.00")


def test_refunded_deposit_no_longer_counts_towards_the_statement():
    booking = create_statement("referred")

    decide_refund(booking, "750.00")

    statement = get_statement(booking)
    assert (statement["revision"], statement["payableAmount"]) == (2, "18750.00")


@pytest.mark.parametrize("refund_amount", ["-0.01", "2000.01"])
def test_decision_stays_within_the_deposit(refund_amount):
    booking = create_statement("referred")

    with pytest.raises(FieldError):
        decide_refund(booking, refund_amount)


def test_dispute_is_decided_once():
    booking = create_statement("referred")
    decide_refund(booking, "0")

    with pytest.raises(ConflictError):
        decide_refund(booking, "0")


def test_back_office_lists_only_referred_disputes():
    create_statement("disputed")
    referred = create_statement("referred")

    page = call_service(list_referred_disputes, PageQuery())

    assert [item.booking_id for item in page.items] == [referred.id]


@pytest.mark.parametrize(
    ("status", "expected"), [("issued", [1, 0]), ("disputed", [0, 1]), ("paid", [0, 0])]
)
def test_statement_awaits_the_party_that_acts_next(status, expected):
    booking = create_statement(status)

    assert [
        len(get_json(party.get("/home"))["actions"]) for party in (booking.shipper, booking.carrier)
    ] == expected
