import pytest

from tests.bookings.factories import (
    create_booking,
    create_shipper,
    finish_voyage,
    fund_and_pay_deposit,
    sail_voyage,
)
from tests.cargo.factories import create_open_cargo_order
from tests.organizations.factories import create_member
from tests.support.client import get_json
from tests.wallet.factories import list_notification_kinds


@pytest.mark.parametrize(
    ("status", "expected_status", "expected_order_status"),
    [
        ("requested", "rejected", "open"),
        ("confirmed", "confirmed", "in_transit"),
        ("deposit_paid", "active", "in_transit"),
        ("cancelled", "cancelled", "open"),
    ],
)
def test_sailing_moves_the_booking_and_its_order(status, expected_status, expected_order_status):
    booking = create_booking(status)

    sail_voyage(booking.voyage_id)

    assert booking.get_booking()["status"] == expected_status
    assert booking.get_cargo_order()["status"] == expected_order_status


def test_payment_after_sailing_activates_the_booking():
    booking = create_booking("confirmed")
    sail_voyage(booking.voyage_id)

    fund_and_pay_deposit(booking)

    assert booking.get_booking()["status"] == "active"


def test_completion_returns_the_completed_bookings_and_delivers_the_order():
    booking = create_booking("active")

    completed_bookings = finish_voyage(booking.voyage_id)

    assert [(item.id, item.status) for item in completed_bookings] == [(booking.id, "completed")]
    assert booking.get_cargo_order()["status"] == "delivered"


def test_completion_cancels_an_unpaid_booking():
    booking = create_booking("confirmed")
    sail_voyage(booking.voyage_id)

    assert finish_voyage(booking.voyage_id) == []
    assert booking.get_booking()["endReason"] == "unpaid_at_completion"


def test_completion_drops_a_proposed_cancellation():
    booking = create_booking("active")
    get_json(booking.send_action(booking.shipper, "propose-cancellation", {"reason": "Resold"}))

    finish_voyage(booking.voyage_id)

    body = booking.get_booking()
    assert (body["cancellationProposedBy"], body["remark"]) == (None, None)


def test_order_is_delivered_with_its_last_part():
    shipper = create_shipper()
    order = create_open_cargo_order(shipper, quantityT=2000)
    parts = [create_booking("deposit_paid", shipper=shipper, order=order) for _ in range(2)]

    order_statuses = []
    for part in parts:
        sail_voyage(part.voyage_id)
        finish_voyage(part.voyage_id)
        order_statuses.append(part.get_cargo_order()["status"])

    assert order_statuses == ["in_transit", "delivered"]


def test_shippers_operator_is_notified_of_sailing_and_delivery():
    booking = create_booking("deposit_paid")
    operator = create_member(booking.shipper, "operator")

    sail_voyage(booking.voyage_id)
    finish_voyage(booking.voyage_id)

    assert list_notification_kinds(operator) == ["booking.completed", "booking.sailed"]
