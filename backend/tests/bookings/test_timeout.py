from datetime import timedelta

from tests.bookings.factories import create_booking, sail_voyage
from tests.support.client import get_error
from tests.wallet.factories import fund_wallet, get_balance_and_held, list_notification_kinds


def test_unpaid_booking_is_cancelled_after_72_hours(clock):
    booking = create_booking("confirmed")

    clock.advance_and_run_jobs(timedelta(hours=72))

    assert booking.get_booking()["endReason"] == "deposit_timeout"
    assert booking.get_voyage()["bookedT"] == 0
    assert booking.get_cargo_order()["status"] == "open"


def test_unpaid_booking_stays_confirmed_before_the_deadline(clock):
    booking = create_booking("confirmed")

    clock.advance_and_run_jobs(timedelta(hours=71, minutes=50))

    assert booking.get_booking()["status"] == "confirmed"


def test_paid_booking_gets_no_reminder_and_no_timeout(clock):
    booking = create_booking("deposit_paid")

    for _ in range(2):
        clock.advance_and_run_jobs(timedelta(hours=50))

    assert booking.get_booking()["status"] == "deposit_paid"
    assert "booking.deposit_due" not in list_notification_kinds(booking.shipper)


def test_reminder_goes_out_once_24_hours_before_the_deadline(clock):
    booking = create_booking("confirmed")

    reminder_counts = []
    for hours in (47, 1, 1):
        clock.advance_and_run_jobs(timedelta(hours=hours))
        reminder_counts.append(
            list_notification_kinds(booking.shipper).count("booking.deposit_due")
        )

    assert reminder_counts == [0, 1, 1]


def test_jobs_catch_up_once_without_a_late_reminder(clock):
    booking = create_booking("confirmed")

    for _ in range(2):
        clock.advance_and_run_jobs(timedelta(days=4))

    assert list_notification_kinds(booking.shipper) == ["booking.cancelled", "booking.confirmed"]
    assert list_notification_kinds(booking.carrier) == ["booking.cancelled", "booking.requested"]


def test_payment_after_the_deadline_fails_before_the_job_has_run(clock):
    booking = create_booking("confirmed")
    fund_wallet(booking.shipper, "3000")
    clock.offset = timedelta(hours=72)

    response = booking.send_action(booking.shipper, "pay-deposit")

    assert get_error(response) == (409, "deposit_overdue")
    assert get_balance_and_held(booking.shipper) == ("3000.00", "0.00")


def test_timeout_applies_after_sailing(clock):
    booking = create_booking("confirmed")
    sail_voyage(booking.voyage_id)

    clock.advance_and_run_jobs(timedelta(hours=72))

    assert booking.get_booking()["status"] == "cancelled"
    assert booking.get_cargo_order()["status"] == "open"
