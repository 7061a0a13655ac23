import pytest

from tests.bookings.factories import create_booking, sail_voyage
from tests.fleet.factories import create_vessel
from tests.organizations.factories import create_admin
from tests.support.client import get_error, get_json
from tests.voyages.factories import create_published_voyage


def patch_voyage(booking, body):
    return booking.carrier.patch(f"/voyages/{booking.voyage_id}", body)


@pytest.mark.parametrize("field", ["loadPort", "dischargePort"])
def test_confirmed_booking_fixes_the_ports(field):
    booking = create_booking("confirmed")

    assert get_error(patch_voyage(booking, {field: "SGSIN"})) == (409, "route_fixed")


def test_confirmed_booking_fixes_the_vessel():
    booking = create_booking("confirmed")
    body = {"vesselId": create_vessel(booking.carrier)["id"]}

    assert get_error(patch_voyage(booking, body)) == (409, "route_fixed")


def test_fixed_fields_may_be_sent_unchanged():
    booking = create_booking("confirmed")

    voyage = get_json(patch_voyage(booking, {"loadPort": "BRSSZ", "ratePerT": "25.00"}))

    assert voyage["ratePerT"] == "25.00"


@pytest.mark.parametrize(("capacity_t", "expected_status"), [(999.999, 422), (1000, 200)])
def test_capacity_cannot_drop_below_booked_tonnes(capacity_t, expected_status):
    booking = create_booking("confirmed", quantity_t=1000)

    assert patch_voyage(booking, {"capacityT": capacity_t}).status_code == expected_status


def test_sailed_voyage_cannot_be_edited():
    booking = create_booking("confirmed")
    sail_voyage(booking.voyage_id)

    assert get_error(patch_voyage(booking, {"ratePerT": "1.00"})) == (409, "voyage_not_editable")


def test_deadweight_cannot_drop_below_a_published_capacity():
    carrier = create_admin()
    voyage = create_published_voyage(carrier, capacityT=5000)

    response = carrier.patch(f"/vessels/{voyage['vesselId']}", {"dwt": 4999})

    assert "dwt" in response.json["fields"]


def test_vessel_with_a_published_voyage_cannot_be_archived():
    carrier = create_admin()
    voyage = create_published_voyage(carrier)

    response = carrier.post(f"/vessels/{voyage['vesselId']}/archive")

    assert get_error(response) == (409, "vessel_in_use")
