from collections import Counter
from datetime import timedelta
from functools import partial

from keelway.settlement.tasks import release_undisputed_deposits
from tests.settlement.factories import (
    create_statement,
    get_statement,
    get_wallets,
    send_reissue,
    send_statement_action,
)
from tests.support.application import call_service
from tests.support.concurrency import run_in_parallel
from tests.wallet.factories import fund_wallet

PAID = ("32000.00", "0.00", "20000.00")
run_release_job = partial(call_service, release_undisputed_deposits)


def create_payable_statement():
    booking = create_statement()
    fund_wallet(booking.shipper, "50000")
    return booking, partial(send_statement_action, booking, booking.shipper, "pay", revision=1)


def test_20_parallel_payments_pay_once():
    booking, send_payment = create_payable_statement()

    responses = run_in_parallel([send_payment] * 20)

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 19}
    assert get_wallets(booking) == PAID


def test_payment_against_release_moves_the_deposit_once(clock):
    booking, send_payment = create_payable_statement()
    clock.offset = timedelta(days=7)

    run_in_parallel([send_payment, run_release_job, run_release_job])

    assert get_statement(booking)["status"] == "paid"
    assert get_wallets(booking) == PAID


def test_payment_against_reissue_lets_one_succeed():
    booking, send_payment = create_payable_statement()

    payment, reissue = run_in_parallel(
        [send_payment, partial(send_reissue, booking, revision=1, demurrageAmount="9000.00")]
    )

    assert (payment.status_code, reissue.status_code, get_wallets(booking)) in [
        (200, 409, PAID),
        (409, 200, ("50000.00", "2000.00", "0.00")),
    ]
