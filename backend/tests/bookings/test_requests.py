import json
import re
from datetime import timedelta
from decimal import Decimal
from pathlib import Path

import pytest

from keelway.bookings.creation import BookingTerms, create_voyage_booking
from keelway.bookings.pricing import calculate_deposit
from keelway.core.money import Currency
from tests.bookings.factories import create_booking, create_shipper, send_booking_request
from tests.cargo.factories import create_draft_cargo_order, create_open_cargo_order
from tests.support.application import call_service
from tests.support.client import get_error, get_json
from tests.voyages.factories import (
    build_laytime_terms,
    create_draft_voyage,
    create_published_voyage,
    format_date_in,
)
from tests.wallet.factories import list_notification_kinds

VECTORS = json.loads((Path(__file__).parents[3] / "test-vectors" / "rules.json").read_text())


@pytest.fixture
def shipper():
    return create_shipper()


@pytest.fixture
def voyage(carrier):
    return create_published_voyage(carrier)


@pytest.mark.parametrize("vector", VECTORS["deposit"])
def test_deposit_matches_the_test_vectors(vector):
    arguments = (Decimal(str(vector[name])) for name in ("quantityT", "rate", "depositPct"))

    assert str(calculate_deposit(*arguments)) == vector["expected"]


def test_request_computes_freight_and_deposit(shipper, voyage):
    response = send_booking_request(shipper, voyageId=voyage["id"])

    assert response.status_code == 201
    assert response.json["status"] == "requested"
    assert response.json["freightAmount"] == "20000.00"
    assert response.json["depositAmount"] == "2000.00"
    assert re.fullmatch(r"KW-\d\d-\d{4,}", response.json["reference"])


def test_request_notifies_the_carrier_and_reserves_nothing():
    booking = create_booking()

    assert list_notification_kinds(booking.carrier) == ["booking.requested"]
    assert booking.get_voyage()["bookedT"] == 0
    assert booking.get_cargo_order()["bookedT"] == 0


def test_shipper_cannot_set_the_terms_of_a_published_voyage(shipper, voyage):
    response = send_booking_request(
        shipper, voyageId=voyage["id"], rate="1.00", currency="IDR", depositPct=0
    )

    body = get_json(response)
    assert (body["rate"], body["currency"], body["depositPct"]) == ("20.00", "USD", 10)


def test_terms_stay_frozen_when_the_voyage_changes(carrier):
    voyage = create_published_voyage(carrier, laytimeTerms=build_laytime_terms())
    booking = create_booking(carrier=carrier, voyage=voyage)
    changes = {"ratePerT": "99.00", "depositPct": 50, "currency": "EUR", "laytimeTerms": None}

    get_json(carrier.patch(f"/voyages/{voyage['id']}", changes))

    body = booking.get_booking()
    assert (body["rate"], body["currency"], body["depositPct"]) == ("20.00", "USD", 10)
    assert body["laytimeTerms"] == voyage["laytimeTerms"]


def test_quoted_terms_replace_those_of_the_voyage(shipper, voyage):
    order = create_open_cargo_order(shipper)
    terms = BookingTerms(rate=Decimal("18.50"), currency=Currency.EUR, deposit_pct=Decimal(20))

    booking = call_service(
        create_voyage_booking, shipper.actor, voyage["id"], order["id"], Decimal(100), terms
    )

    assert (booking.currency, booking.deposit_amount) == ("EUR", Decimal("370.00"))


def test_request_over_the_free_capacity_is_invalid(shipper, carrier):
    voyage = create_published_voyage(carrier, capacityT=500)

    response = send_booking_request(shipper, voyageId=voyage["id"], quantityT=600)

    assert response.status_code == 422
    assert response.json["fields"] == {"quantityT": "Only 500 t are free on this vessel."}


def test_request_over_the_unbooked_part_of_the_order_is_invalid(shipper, voyage):
    order = create_open_cargo_order(shipper, quantityT=1000)
    create_booking("confirmed", shipper=shipper, order=order, quantity_t=700)

    response = send_booking_request(shipper, order, voyageId=voyage["id"], quantityT=301)

    assert response.json["fields"] == {"quantityT": "Only 300 t of this order are left to book."}


def test_draft_order_cannot_be_booked(shipper, voyage):
    response = send_booking_request(
        shipper, create_draft_cargo_order(shipper), voyageId=voyage["id"]
    )

    assert list(response.json["fields"]) == ["cargoOrderId"]


def test_order_of_another_organization_is_not_found(shipper, voyage):
    order = create_open_cargo_order(create_shipper(), visibility="market")

    assert send_booking_request(shipper, order, voyageId=voyage["id"]).status_code == 404


def test_draft_voyage_is_not_found(shipper, carrier):
    voyage = create_draft_voyage(carrier)

    assert send_booking_request(shipper, voyageId=voyage["id"]).status_code == 404


def test_voyage_past_its_laycan_takes_no_request(shipper, carrier, voyage, clock):
    create_booking(shipper=shipper, carrier=carrier, voyage=voyage)
    order = create_open_cargo_order(shipper, laycanEnd=format_date_in(60))
    clock.offset = timedelta(days=18)

    response = send_booking_request(shipper, order, voyageId=voyage["id"])

    assert get_error(response) == (409, "voyage_unavailable")


def test_organization_cannot_book_its_own_voyage(carrier, voyage):
    assert get_error(send_booking_request(carrier, voyageId=voyage["id"])) == (409, "own_listing")


@pytest.mark.parametrize("target", [{}, {"voyageId": "a", "vesselId": "b"}])
def test_request_names_exactly_one_target(shipper, target):
    assert send_booking_request(shipper, **target).status_code == 422


def test_repeated_idempotency_key_creates_one_booking(shipper, voyage):
    order = create_open_cargo_order(shipper)
    body = {"voyageId": voyage["id"], "cargoOrderId": order["id"], "quantityT": 100}

    first, second = (
        get_json(shipper.post("/bookings", body, headers={"Idempotency-Key": "key-1"}))
        for _ in range(2)
    )

    assert first == second
    assert len(get_json(shipper.get("/bookings"))["items"]) == 1
