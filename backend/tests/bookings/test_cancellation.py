import pytest

from tests.bookings.factories import create_booking, create_shipper
from tests.cargo.factories import create_open_cargo_order
from tests.organizations.factories import create_admin, create_member
from tests.support.client import get_error, get_json
from tests.voyages.factories import create_published_voyage
from tests.wallet.factories import (
    assert_ledger_is_consistent,
    get_balance_and_held,
    list_notification_kinds,
)


def create_proposed_cancellation():
    booking = create_booking("active")
    get_json(booking.send_action(booking.shipper, "propose-cancellation", {"reason": "Resold"}))
    return booking


def test_rejection_keeps_the_reason_and_notifies_the_shipper():
    booking = create_booking()

    body = get_json(booking.send_action(booking.carrier, "reject", {"reason": "Holds not clean"}))

    assert (body["status"], body["remark"]) == ("rejected", "Holds not clean")
    assert list_notification_kinds(booking.shipper) == ["booking.rejected"]


def test_rejection_needs_no_body():
    booking = create_booking()

    assert get_json(booking.carrier.post(f"/bookings/{booking.id}/reject"))["remark"] is None


@pytest.mark.parametrize("party", ["shipper", "carrier"])
def test_cancellation_returns_the_tonnage_and_the_deposit(party):
    booking = create_booking("deposit_paid")

    body = get_json(booking.send_action(getattr(booking, party), "cancel"))

    assert body["endReason"] == f"cancelled_by_{party}"
    assert booking.get_voyage()["bookedT"] == 0
    assert booking.get_cargo_order()["status"] == "open"
    assert get_balance_and_held(booking.shipper) == ("2000.00", "0.00")
    assert_ledger_is_consistent()


def test_cancellation_notifies_only_the_other_party():
    booking = create_booking("cancelled")

    assert list_notification_kinds(booking.carrier)[0] == "booking.cancelled"
    assert list_notification_kinds(booking.shipper) == []


@pytest.mark.parametrize("party", ["shipper", "carrier"])
def test_cancellation_after_confirmation_notifies_the_carriers_operator(party):
    booking = create_booking("confirmed")
    operator = create_member(booking.carrier, "operator")

    get_json(booking.send_action(getattr(booking, party), "cancel"))

    assert list_notification_kinds(operator) == ["booking.cancelled"]
    assert "booking.cancelled" not in list_notification_kinds(getattr(booking, party))


def test_shipper_follows_the_voyage_until_its_last_booking_ends():
    carrier, shipper = create_admin(), create_shipper()
    voyage = create_published_voyage(carrier)
    bookings = [
        create_booking("confirmed", shipper=shipper, carrier=carrier, voyage=voyage)
        for _ in range(2)
    ]

    following_states = []
    for booking in bookings:
        get_json(booking.send_action(shipper, "cancel"))
        following_states.append(get_json(shipper.get(f"/voyages/{voyage['id']}"))["isFollowing"])

    assert following_states == [True, False]


@pytest.mark.parametrize("status", ["active", "completed", "rejected", "cancelled"])
def test_booking_cannot_be_cancelled_by_one_party(status):
    booking = create_booking(status)

    assert get_error(booking.send_action(booking.shipper, "cancel")) == (409, "status_changed")


def test_agreed_cancellation_returns_the_tonnage_and_the_deposit():
    booking = create_proposed_cancellation()

    body = get_json(booking.send_action(booking.carrier, "agree-cancellation"))

    assert (body["status"], body["remark"]) == ("cancelled", "Resold")
    assert booking.get_voyage()["bookedT"] == 0
    assert booking.get_cargo_order()["status"] == "open"
    assert get_balance_and_held(booking.shipper) == ("2000.00", "0.00")


def test_proposer_cannot_agree_to_its_own_proposal():
    booking = create_proposed_cancellation()

    assert booking.send_action(booking.shipper, "agree-cancellation").status_code == 409


@pytest.mark.parametrize(
    ("party", "action"), [("carrier", "decline-cancellation"), ("shipper", "withdraw-cancellation")]
)
def test_dismissed_proposal_leaves_the_booking_active(party, action):
    booking = create_proposed_cancellation()

    body = get_json(booking.send_action(getattr(booking, party), action))

    assert (body["status"], body["cancellationProposedBy"]) == ("active", None)


def test_cancelling_a_voyage_cancels_and_refunds_its_bookings():
    carrier = create_admin()
    voyage = create_published_voyage(carrier)
    requested = create_booking(carrier=carrier, voyage=voyage)
    paid = create_booking("deposit_paid", carrier=carrier, voyage=voyage)

    body = get_json(carrier.post(f"/voyages/{voyage['id']}/cancel"))

    assert (body["status"], body["bookedT"]) == ("cancelled", 0)
    assert {item.get_booking()["endReason"] for item in (requested, paid)} == {"voyage_cancelled"}
    assert get_balance_and_held(paid.shipper) == ("2000.00", "0.00")


def test_cancelling_a_cargo_order_cancels_its_bookings_on_every_voyage():
    shipper = create_shipper()
    order = create_open_cargo_order(shipper, quantityT=2000)
    bookings = [create_booking("deposit_paid", shipper=shipper, order=order) for _ in range(2)]

    body = get_json(shipper.post(f"/cargo-orders/{order['id']}/cancel"))

    assert body["status"] == "cancelled"
    assert [booking.get_voyage()["bookedT"] for booking in bookings] == [0, 0]
    assert get_balance_and_held(shipper) == ("4000.00", "0.00")


def test_voyage_and_cargo_order_cannot_be_cancelled_after_sailing():
    booking = create_booking("active")

    assert booking.carrier.post(f"/voyages/{booking.voyage_id}/cancel").status_code == 409
    assert booking.shipper.post(f"/cargo-orders/{booking.cargo_order_id}/cancel").status_code == 409


def test_party_cannot_cancel_the_record_of_the_other():
    booking = create_booking("confirmed")

    assert booking.shipper.post(f"/voyages/{booking.voyage_id}/cancel").status_code == 404
    assert booking.carrier.post(f"/cargo-orders/{booking.cargo_order_id}/cancel").status_code == 404
