import pytest

from tests.bookings.factories import finish_voyage, sail_voyage
from tests.fleet.factories import build_holds, create_vessel
from tests.support.client import get_json


def send_plan(voyage, *lines, client=None):
    """Each line is (hold index, booking, tonnes)."""
    body = [
        {"holdId": voyage.hold_ids[index], "bookingId": booking.id, "tonnes": tonnes}
        for index, booking, tonnes in lines
    ]
    return (client or voyage.carrier).put(f"/voyages/{voyage.id}/stowage", {"lines": body})


def send_holds(voyage, *capacities):
    return voyage.carrier.patch(f"/vessels/{voyage.vessel_id}", {"holds": build_holds(*capacities)})


def cancel_booking(booking):
    get_json(booking.send_action(booking.shipper, "cancel"))


def test_reports_the_difference_from_each_booked_quantity(voyage):
    plan = get_json(send_plan(voyage, (0, voyage.wheat, 1500), (1, voyage.corn, 1300)))

    assert [booking["unstowedT"] for booking in plan["bookings"]] == [500, -66]


def test_accepts_an_exactly_full_hold(voyage):
    plan = get_json(send_plan(voyage, (0, voyage.wheat, 2000), (0, voyage.corn, 1000)))

    assert [hold["stowedT"] for hold in plan["holds"]] == [3000, 0]


def test_overfilled_hold_is_rejected_and_keeps_the_saved_plan(voyage):
    saved = get_json(send_plan(voyage, (1, voyage.wheat, 10)))

    response = send_plan(voyage, (0, voyage.wheat, 2000), (0, voyage.corn, 1000.001))

    assert response.json["fields"] == {"lines": "Hold 1 takes at most 3,000 t."}
    assert voyage.get_resource("stowage") == saved


def test_rejects_a_duplicate_line(voyage):
    response = send_plan(voyage, (0, voyage.wheat, 1), (0, voyage.wheat, 2))

    assert list(response.json["fields"]) == ["lines.1.bookingId"]


def test_rejects_a_cancelled_booking(voyage):
    cancel_booking(voyage.wheat)

    assert list(send_plan(voyage, (0, voyage.wheat, 1)).json["fields"]) == ["lines.0.bookingId"]


def test_completed_voyage_is_read_only(voyage):
    sail_voyage(voyage.id)
    finish_voyage(voyage.id)

    assert send_plan(voyage).status_code == 409
    assert voyage.get_resource("stowage")["allowedActions"] == []


@pytest.mark.parametrize(("capacity_t", "expected_status"), [(2000, 200), (1999, 422)])
def test_hold_capacity_cannot_drop_below_its_stowage(voyage, capacity_t, expected_status):
    get_json(send_plan(voyage, (0, voyage.wheat, 2000)))

    assert send_holds(voyage, capacity_t, 3000).status_code == expected_status


def test_cancelled_booking_frees_its_hold(voyage):
    get_json(send_plan(voyage, (1, voyage.wheat, 2000)))

    cancel_booking(voyage.wheat)

    assert voyage.get_resource("stowage")["lines"] == []
    assert send_holds(voyage, 3000).status_code == 200


def test_changed_vessel_starts_with_empty_holds(voyage):
    get_json(send_plan(voyage, (0, voyage.wheat, 2000)))
    cancel_booking(voyage.wheat)
    cancel_booking(voyage.corn)
    vessel = create_vessel(voyage.carrier, imo="9176187", holds=build_holds(5000))

    get_json(voyage.carrier.patch(f"/voyages/{voyage.id}", {"vesselId": vessel["id"]}))

    holds = voyage.get_resource("stowage")["holds"]
    assert [(hold["capacityT"], hold["stowedT"]) for hold in holds] == [(5000, 0)]


def test_shipper_sees_only_its_own_booking(voyage):
    get_json(send_plan(voyage, (0, voyage.wheat, 1000), (0, voyage.corn, 1234)))

    plan = voyage.get_resource("stowage", voyage.wheat.shipper)

    assert plan["holds"][0]["stowedT"] == 1000
    assert voyage.corn.id not in str(plan)
    assert "Corn" not in str(plan)


def test_shipper_can_neither_edit_nor_get_a_suggestion(voyage):
    shipper = voyage.wheat.shipper

    assert send_plan(voyage, client=shipper).status_code == 404
    assert shipper.get(f"/voyages/{voyage.id}/stowage/suggestion").status_code == 404


def test_suggestion_is_a_valid_plan_without_warnings(voyage):
    suggestion = voyage.get_resource("stowage/suggestion")

    plan = get_json(voyage.carrier.put(f"/voyages/{voyage.id}/stowage", suggestion))

    assert [hold["stowedT"] for hold in plan["holds"]] == [2000, 1234]
