from collections import Counter
from datetime import datetime, timedelta
from functools import partial
from threading import Event

from keelway.bookings import confirmation, tasks
from tests.bookings.factories import create_booking, create_shipper, sail_voyage
from tests.cargo.factories import create_open_cargo_order
from tests.organizations.factories import create_admin
from tests.support.application import call_service
from tests.support.concurrency import run_in_parallel
from tests.voyages.factories import create_published_voyage
from tests.wallet.factories import assert_ledger_is_consistent, fund_wallet, get_balance_and_held


def create_payable_booking():
    booking = create_booking("confirmed")
    fund_wallet(booking.shipper, "100000")
    return booking, partial(booking.send_action, booking.shipper, "pay-deposit")


def confirm_in_parallel(bookings):
    responses = run_in_parallel(
        [partial(booking.send_action, booking.carrier, "confirm") for booking in bookings]
    )
    return Counter(response.json.get("message", "confirmed") for response in responses)


def test_50_parallel_confirmations_confirm_the_10_that_fit():
    carrier, shipper = create_admin(), create_shipper()
    voyage = create_published_voyage(carrier, capacityT=10_000)
    bookings = [create_booking(shipper=shipper, carrier=carrier, voyage=voyage) for _ in range(50)]

    assert confirm_in_parallel(bookings) == {"confirmed": 10, "Capacity changed": 40}
    assert bookings[0].get_voyage()["bookedT"] == 10_000


def test_two_carriers_cannot_both_confirm_one_cargo():
    shipper = create_shipper()
    order = create_open_cargo_order(shipper)
    bookings = [create_booking(shipper=shipper, order=order) for _ in range(2)]

    outcomes = confirm_in_parallel(bookings)

    assert outcomes == {"confirmed": 1, "This cargo is no longer available.": 1}
    assert sorted(booking.get_voyage()["bookedT"] for booking in bookings) == [0, 1000]


def test_50_parallel_payments_hold_the_deposit_once():
    booking, send_payment = create_payable_booking()

    responses = run_in_parallel([send_payment] * 50)

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 49}
    assert get_balance_and_held(booking.shipper) == ("98000.00", "2000.00")
    assert_ledger_is_consistent()


def test_payment_against_cancellation_holds_nothing():
    booking, send_payment = create_payable_booking()

    run_in_parallel([send_payment, partial(booking.send_action, booking.carrier, "cancel")])

    assert booking.get_booking()["status"] == "cancelled"
    assert get_balance_and_held(booking.shipper) == ("100000.00", "0.00")
    assert_ledger_is_consistent()


def test_payment_against_sailing_activates_the_booking():
    booking, send_payment = create_payable_booking()

    run_in_parallel([send_payment, partial(sail_voyage, booking.voyage_id)])

    assert booking.get_booking()["status"] == "active"


def test_timeout_spares_a_payment_that_began_before_the_deadline(clock, monkeypatch):
    booking, send_payment = create_payable_booking()
    due_at = datetime.fromisoformat(booking.get_booking()["depositDueAt"])
    deadline_passed, job_listed_booking = Event(), Event()
    hold_deposit, lock_booking = confirmation.hold_deposit, tasks.lock_booking

    def hold_deposit_after_deadline(*arguments):
        clock.set_now(due_at + timedelta(seconds=1))
        deadline_passed.set()
        assert job_listed_booking.wait(timeout=30)
        hold_deposit(*arguments)

    def signal_and_lock_booking(listed_booking):
        job_listed_booking.set()
        return lock_booking(listed_booking)

    def run_timeout_job():
        assert deadline_passed.wait(timeout=30)
        call_service(tasks.cancel_overdue_bookings)

    monkeypatch.setattr(confirmation, "hold_deposit", hold_deposit_after_deadline)
    monkeypatch.setattr(tasks, "lock_booking", signal_and_lock_booking)

    run_in_parallel([send_payment, run_timeout_job])

    assert booking.get_booking()["status"] == "deposit_paid"
    assert get_balance_and_held(booking.shipper) == ("98000.00", "2000.00")


def test_late_payment_against_parallel_timeouts_cancels_once(clock):
    booking, send_payment = create_payable_booking()
    clock.offset = timedelta(hours=72)

    run_in_parallel([send_payment, *[partial(call_service, tasks.cancel_overdue_bookings)] * 3])

    assert booking.get_booking()["status"] == "cancelled"
    assert booking.get_voyage()["bookedT"] == 0
    assert get_balance_and_held(booking.shipper) == ("100000.00", "0.00")
