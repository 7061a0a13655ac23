from datetime import timedelta

import pytest

from tests.bookings.factories import (
    BookingFixture,
    confirm_booking,
    create_shipper,
    send_booking_request,
)
from tests.cargo.factories import create_open_cargo_order
from tests.fleet.factories import create_vessel
from tests.organizations.factories import create_admin
from tests.support.client import get_error, get_json
from tests.voyages.factories import format_date_in


def create_vessel_booking():
    shipper, carrier = create_shipper(), create_admin()
    vessel = create_vessel(carrier, listed=True)
    body = get_json(send_booking_request(shipper, vesselId=vessel["id"], rate="18.00"))
    return BookingFixture(body["id"], body["voyageId"], body["cargoOrderId"], shipper, carrier)


def create_listed_vessel_id():
    return create_vessel(create_admin(), listed=True)["id"]


def test_request_creates_a_closed_voyage_from_the_order():
    booking = create_vessel_booking()

    voyage, order = booking.get_voyage(), booking.get_cargo_order()

    assert (voyage["status"], voyage["isOnMarket"]) == ("closed", False)
    for field in ("loadPort", "dischargePort", "laycanStart", "laycanEnd"):
        assert voyage[field] == order[field]


def test_confirmation_accepts_the_proposed_rate():
    body = confirm_booking(create_vessel_booking())

    assert (body["rate"], body["depositAmount"]) == ("18.00", "1800.00")


def test_rate_defaults_to_the_target_rate_of_the_order():
    shipper = create_shipper()
    order = create_open_cargo_order(shipper, targetRate="17.25", currency="EUR")

    body = get_json(send_booking_request(shipper, order, vesselId=create_listed_vessel_id()))

    assert (body["rate"], body["currency"]) == ("17.25", "EUR")


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({}, "rate"),
        ({"rate": "999999999999999.00"}, "rate"),
        ({"rate": "18.00", "quantityT": 38201}, "quantityT"),
    ],
)
def test_invalid_request_names_its_field(fields, expected_field):
    response = send_booking_request(create_shipper(), vesselId=create_listed_vessel_id(), **fields)

    assert list(response.json["fields"]) == [expected_field]


def test_unlisted_vessel_is_not_found():
    vessel = create_vessel(create_admin())

    response = send_booking_request(create_shipper(), vesselId=vessel["id"], rate="18.00")

    assert response.status_code == 404


def test_vessel_whose_availability_has_passed_is_not_found(clock):
    window = {"openPort": "BRSSZ", "fromDate": format_date_in(0), "toDate": format_date_in(1)}
    vessel = create_vessel(create_admin(), listed=True, availability=[window])
    clock.advance_and_run_jobs(timedelta(days=2))

    response = send_booking_request(create_shipper(), vesselId=vessel["id"], rate="18.00")

    assert response.status_code == 404


def test_organization_cannot_book_its_own_vessel():
    carrier = create_admin()
    vessel = create_vessel(carrier, listed=True)

    response = send_booking_request(carrier, vesselId=vessel["id"], rate="18.00")

    assert get_error(response) == (409, "own_listing")


@pytest.mark.parametrize(("party", "action"), [("carrier", "reject"), ("shipper", "cancel")])
def test_voyage_is_cancelled_when_its_booking_ends(party, action):
    booking = create_vessel_booking()

    get_json(booking.send_action(getattr(booking, party), action))

    assert booking.get_voyage()["status"] == "cancelled"


def test_cancelling_the_voyage_cancels_its_booking():
    booking = create_vessel_booking()

    get_json(booking.carrier.post(f"/voyages/{booking.voyage_id}/cancel"))

    assert booking.get_booking()["status"] == "cancelled"
