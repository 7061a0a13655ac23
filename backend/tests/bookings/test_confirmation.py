import pytest

from keelway.organizations.models import VerificationStatus
from keelway.organizations.verification import change_verification_status
from tests.bookings.factories import confirm_booking, create_booking, create_shipper
from tests.cargo.factories import create_open_cargo_order
from tests.organizations.factories import create_admin
from tests.support.application import call_service
from tests.support.client import get_error, get_json
from tests.voyages.factories import create_published_voyage
from tests.wallet.factories import fund_wallet, get_balance_and_held, list_notification_kinds


def test_confirmation_reserves_the_tonnage():
    booking = create_booking("confirmed")

    assert booking.get_voyage()["bookedT"] == 1000
    assert booking.get_cargo_order()["status"] == "booked"


def test_confirmation_notifies_the_shipper():
    booking = create_booking("confirmed")

    [notification] = get_json(booking.shipper.get("/notifications"))["items"]

    assert (notification["entityType"], notification["entityId"]) == ("booking", booking.id)
    assert "$2,000.00" in notification["body"]


def test_part_booking_leaves_the_order_open():
    shipper = create_shipper()
    order = create_open_cargo_order(shipper, quantityT=2500)

    body = create_booking("confirmed", shipper=shipper, order=order).get_cargo_order()

    assert (body["status"], body["remainingT"]) == ("open", 1500)


def test_confirm_booking_fails_when_capacity_changed():
    carrier = create_admin()
    voyage = create_published_voyage(carrier, capacityT=1500)
    booking = create_booking(carrier=carrier, voyage=voyage)
    create_booking("confirmed", carrier=carrier, voyage=voyage)

    response = booking.send_action(carrier, "confirm")

    assert (response.status_code, response.json["message"]) == (409, "Capacity changed")
    assert booking.get_booking()["status"] == "requested"


def test_confirm_booking_fails_when_the_ports_changed():
    booking = create_booking()
    get_json(booking.carrier.patch(f"/voyages/{booking.voyage_id}", {"dischargePort": "DEHAM"}))

    assert get_error(booking.send_action(booking.carrier, "confirm")) == (409, "route_changed")


def test_only_a_verified_organization_confirms():
    booking = create_booking()
    org_id = booking.carrier.org_id
    call_service(change_verification_status, org_id, VerificationStatus.REJECTED, None)

    response = booking.send_action(booking.carrier, "confirm")

    assert get_error(response) == (403, "verification_required")


@pytest.mark.parametrize(
    ("status", "party", "action"),
    [
        ("requested", "shipper", "confirm"),
        ("requested", "shipper", "reject"),
        ("confirmed", "carrier", "pay-deposit"),
    ],
)
def test_party_cannot_take_the_action_of_the_other(status, party, action):
    booking = create_booking(status)

    assert get_error(booking.send_action(getattr(booking, party), action)) == (403, "wrong_party")


def test_zero_deposit_skips_the_payment():
    carrier = create_admin()
    booking = create_booking(carrier=carrier, voyage=create_published_voyage(carrier, depositPct=0))

    body = confirm_booking(booking)

    assert (body["status"], body["depositDueAt"]) == ("deposit_paid", None)


def test_payment_moves_the_deposit_from_balance_to_held():
    booking = create_booking("confirmed")
    fund_wallet(booking.shipper, "3000")

    body = get_json(booking.send_action(booking.shipper, "pay-deposit"))

    assert body["status"] == "deposit_paid"
    assert get_balance_and_held(booking.shipper) == ("1000.00", "2000.00")
    assert list_notification_kinds(booking.carrier)[0] == "payment.deposit_paid"


def test_short_balance_leaves_the_booking_confirmed():
    booking = create_booking("confirmed")
    fund_wallet(booking.shipper, "1999.99")

    response = booking.send_action(booking.shipper, "pay-deposit")

    assert get_error(response) == (409, "insufficient_balance")
    assert booking.get_booking()["status"] == "confirmed"


def test_unconfirmed_booking_cannot_be_paid():
    booking = create_booking()
    fund_wallet(booking.shipper, "3000")

    assert get_error(booking.send_action(booking.shipper, "pay-deposit")) == (409, "status_changed")
