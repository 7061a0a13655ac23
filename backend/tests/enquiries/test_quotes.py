from datetime import timedelta
from functools import partial

import pytest

from tests.cargo.factories import create_open_cargo_order
from tests.enquiries.factories import create_enquiry, format_instant_in, post_acceptance
from tests.fleet.factories import create_vessel
from tests.support.client import get_error, get_json
from tests.support.concurrency import run_in_parallel
from tests.voyages.factories import build_laytime_terms, format_date_in


def add_cargo_order(enquiry, **overrides):
    body = {"cargoOrderId": create_open_cargo_order(enquiry.shipper, **overrides)["id"]}
    get_json(enquiry.shipper.post(f"{enquiry.path}/cargo-order", body))


def count_awaiting(client):
    return len(get_json(client.get("/home"))["actions"])


@pytest.mark.parametrize("listing", ["voyage", "vessel"])
def test_booking_freezes_the_accepted_terms(listing):
    enquiry = create_enquiry(listing)
    quote = enquiry.create_quote(
        enquiry.carrier, depositPct=15, terms="GENCON 94", laytimeTerms=build_laytime_terms()
    )
    booking = get_json(post_acceptance(enquiry.shipper, quote))
    assert (booking["rate"], booking["quantityT"]) == ("18.50", 800)
    assert (booking["depositAmount"], booking["otherTerms"]) == ("2220.00", "GENCON 94")
    assert booking["laytimeTerms"] == quote["laytimeTerms"]
    assert get_json(enquiry.carrier.get(enquiry.path))["bookingId"] == booking["id"]


@pytest.mark.parametrize("listing", ["voyage", "vessel"])
def test_carrier_accepts_counter_at_its_rate_and_own_deposit(listing):
    enquiry = create_enquiry(listing)
    enquiry.create_quote(enquiry.carrier, depositPct=15)
    counter = enquiry.create_quote(enquiry.shipper, rate="17.00")
    booking = get_json(post_acceptance(enquiry.carrier, counter))
    assert counter["previousRate"] == "18.50"
    assert (booking["rate"], booking["depositPct"]) == ("17.00", 15)
    assert booking["shipperOrgId"] == enquiry.shipper.org_id
    assert "confirm" in booking["allowedActions"]


def test_carrier_is_not_notified_of_the_request_that_it_created():
    enquiry = create_enquiry()
    get_json(post_acceptance(enquiry.carrier, enquiry.create_quote(enquiry.shipper)))
    notifications = get_json(enquiry.carrier.get("/notifications"))["items"]
    assert "booking.requested" not in [notification["kind"] for notification in notifications]


def test_own_quote_cannot_be_accepted():
    enquiry = create_enquiry()
    quote = enquiry.create_quote(enquiry.shipper, rate="1.00")
    assert get_error(post_acceptance(enquiry.shipper, quote)) == (403, "wrong_party")


def test_replaced_quote_cannot_be_accepted():
    enquiry = create_enquiry()
    quote = enquiry.create_quote(enquiry.carrier)
    enquiry.create_quote(enquiry.carrier, rate="19.00")
    assert get_error(post_acceptance(enquiry.shipper, quote)) == (409, "quote_replaced")


def test_expired_quote_cannot_be_accepted(clock):
    enquiry = create_enquiry()
    quote = enquiry.create_quote(enquiry.carrier)
    clock.advance_and_run_jobs(timedelta(hours=24))
    assert get_error(post_acceptance(enquiry.shipper, quote)) == (409, "quote_expired")
    assert count_awaiting(enquiry.shipper) == 0


def test_declined_quote_cannot_be_accepted():
    enquiry = create_enquiry()
    quote = enquiry.create_quote(enquiry.carrier)
    get_json(enquiry.shipper.post(f"{enquiry.path}/decline"))
    assert get_error(post_acceptance(enquiry.shipper, quote)) == (409, "quote_void")


@pytest.mark.parametrize("field", ["dischargePort", "laycanEnd"])
@pytest.mark.parametrize("record", ["voyage", "cargo_order"])
def test_changed_shipment_outdates_the_quote(record, field):
    enquiry = create_enquiry()
    quote = enquiry.create_quote(enquiry.carrier)
    patch = {field: "DEHAM" if field == "dischargePort" else format_date_in(40)}
    if record == "voyage":
        get_json(enquiry.carrier.patch(f"/voyages/{enquiry.body['voyageId']}", patch))
    else:
        get_json(enquiry.shipper.patch(f"/cargo-orders/{enquiry.body['cargoOrderId']}", patch))
    assert get_error(post_acceptance(enquiry.shipper, quote)) == (409, "quote_outdated")


@pytest.mark.parametrize(("listing", "status"), [("voyage", "valid"), ("vessel", "outdated")])
def test_added_cargo_outdates_only_a_quote_without_itinerary(listing, status):
    enquiry = create_enquiry(listing, has_cargo=False)
    quote = enquiry.create_quote(enquiry.carrier)
    assert get_error(post_acceptance(enquiry.shipper, quote)) == (409, "cargo_required")
    add_cargo_order(enquiry)
    assert get_json(enquiry.shipper.get(f"/quotes/{quote['id']}"))["status"] == status


def test_quote_after_a_vessel_substitution_names_the_new_vessel():
    enquiry = create_enquiry()
    patch = {"vesselId": create_vessel(enquiry.carrier, name="Coral Heron")["id"]}
    get_json(enquiry.carrier.patch(f"/voyages/{enquiry.body['voyageId']}", patch))
    enquiry.create_quote(enquiry.carrier)
    assert get_json(enquiry.shipper.get(enquiry.path))["vesselName"] == "Coral Heron"


def test_parallel_acceptances_create_one_booking():
    enquiry = create_enquiry()
    accept = partial(post_acceptance, enquiry.shipper, enquiry.create_quote(enquiry.carrier))
    responses = run_in_parallel([accept] * 6)
    assert sorted(response.status_code for response in responses) == [201] + [409] * 5
    assert len(get_json(enquiry.shipper.get("/bookings"))["items"]) == 1


def test_acceptance_and_new_quote_in_parallel_have_one_winner():
    enquiry = create_enquiry()
    accept = partial(post_acceptance, enquiry.shipper, enquiry.create_quote(enquiry.carrier))
    responses = run_in_parallel([accept, partial(enquiry.post_quote, enquiry.carrier)])
    assert sorted(response.status_code for response in responses) == [201, 409]


def test_repeated_acceptance_with_the_same_key_returns_the_booking():
    enquiry = create_enquiry()
    quote = enquiry.create_quote(enquiry.carrier)
    accept = partial(post_acceptance, enquiry.shipper, quote, headers={"Idempotency-Key": "k"})
    assert get_json(accept())["id"] == get_json(accept())["id"]


@pytest.mark.parametrize("overrides", [{"depositPct": 0}, {"quantityT": 1001}])
def test_invalid_counter_names_its_field(overrides):
    enquiry = create_enquiry()
    assert (
        enquiry.post_quote(enquiry.shipper, **overrides).json["fields"].keys() == overrides.keys()
    )


@pytest.mark.parametrize("days", [-1, 31])
def test_expiry_must_be_within_30_days(days):
    enquiry = create_enquiry()
    response = enquiry.post_quote(enquiry.carrier, expiresAt=format_instant_in(days=days))
    assert list(response.json["fields"]) == ["expiresAt"]


def test_quote_awaits_the_side_that_did_not_send_it():
    enquiry = create_enquiry()
    enquiry.create_quote(enquiry.carrier)
    assert (count_awaiting(enquiry.shipper), count_awaiting(enquiry.carrier)) == (1, 0)
    enquiry.create_quote(enquiry.shipper)
    assert (count_awaiting(enquiry.shipper), count_awaiting(enquiry.carrier)) == (0, 1)


@pytest.mark.parametrize(
    ("party", "visibility", "expected_rate"),
    [("shipper", "private", "17.25"), ("carrier", "market", "17.25"), ("carrier", "private", None)],
)
def test_default_rate_reveals_no_private_target_rate(party, visibility, expected_rate):
    enquiry = create_enquiry("vessel", has_cargo=False)
    add_cargo_order(enquiry, visibility=visibility, targetRate="17.25")

    body = get_json(getattr(enquiry, party).get(enquiry.path))

    assert body["quoteDefaults"]["rate"] == expected_rate
