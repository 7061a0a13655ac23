import pytest

from tests.bookings.factories import create_booking, create_shipper, finish_voyage
from tests.organizations.factories import create_member
from tests.support.client import get_error, get_json
from tests.support.concurrency import run_in_parallel
from tests.tracking.factories import build_report, create_sailed_voyage, get_tracking
from tests.voyages.factories import create_draft_voyage


def get_plan(client, voyage_id):
    return get_json(client.get(f"/voyages/{voyage_id}/plan"))


def put_plan(client, voyage_id, plan, **overrides):
    body = {name: plan[name] for name in ("version", "legs", "speedKn")} | overrides
    return client.put(f"/voyages/{voyage_id}/plan", body)


def build_legs(plan, *turns):
    """Return the plan's only leg, with `turns` as the waypoints between its ports."""
    (leg,) = plan["legs"]
    return [leg | {"waypoints": [leg["waypoints"][0], *turns, leg["waypoints"][-1]]}]


def build_sea_leg(client, from_port, to_port):
    route = get_json(client.get("/sea-routes", fromPort=from_port, toPort=to_port))
    return {"fromPort": from_port, "toPort": to_port, "waypoints": route["waypoints"]}


def test_voyage_without_a_plan_offers_the_sea_route(carrier, voyage_id):
    plan = get_plan(carrier, voyage_id)

    assert (plan["version"], plan["isRouteSuggested"]) == (0, True)
    assert plan["legs"][0]["waypoints"] == build_sea_leg(carrier, "BRSSZ", "NLRTM")["waypoints"]
    assert plan["durationH"] == pytest.approx(plan["distanceNm"] / 12, abs=0.01)


def test_operator_saves_a_port_call_and_bunkers(carrier, voyage_id):
    operator = create_member(carrier, "operator")
    legs = [build_sea_leg(carrier, "BRSSZ", "ESLPA"), build_sea_leg(carrier, "ESLPA", "NLRTM")]
    bunkers = {
        "fuelTPerDay": 24.5,
        "fuelType": "lng",
        "bunkerOnBoardT": 0,
        "bunkerPricePerT": "585.50",
        "currency": "EUR",
    }

    get_json(put_plan(operator, voyage_id, get_plan(operator, voyage_id), legs=legs, **bunkers))

    plan = get_plan(carrier, voyage_id)
    assert [leg["toPort"] for leg in plan["legs"]] == ["ESLPA", "NLRTM"]
    assert (plan["version"], plan["isRouteSuggested"], plan["bunkers"]) == (1, False, bunkers)


def test_map_voyage_and_listing_use_the_saved_route(carrier, voyage_id):
    suggestion = get_plan(carrier, voyage_id)
    legs = build_legs(suggestion, [0, -10])

    plan = get_json(put_plan(carrier, voyage_id, suggestion, legs=legs))

    (listing,) = get_json(create_shipper().get("/market/vessels"))["items"]
    assert plan["distanceNm"] != suggestion["distanceNm"]
    assert listing["distanceNm"] == plan["distanceNm"]
    assert get_json(carrier.get(f"/voyages/{voyage_id}"))["distanceNm"] == plan["distanceNm"]
    assert get_tracking(carrier, voyage_id)["route"][1] == [0, -10]


def test_saving_recalculates_the_eta(carrier):
    voyage_id = create_sailed_voyage(carrier)
    get_json(carrier.post(f"/voyages/{voyage_id}/entries", {"items": [build_report(5, 10)]}))
    previous_eta = get_json(carrier.get(f"/voyages/{voyage_id}"))["etaAt"]

    get_json(put_plan(carrier, voyage_id, get_plan(carrier, voyage_id), speedKn=16))

    assert get_json(carrier.get(f"/voyages/{voyage_id}"))["etaAt"] < previous_eta


def test_one_of_several_concurrent_edits_is_saved(carrier, voyage_id):
    plan = get_plan(carrier, voyage_id)

    responses = run_in_parallel([lambda: put_plan(carrier, voyage_id, plan)] * 5)

    errors = [get_error(response) for response in responses if response.status_code != 200]
    assert errors == [(409, "plan_changed")] * 4


def test_port_change_resets_the_route_and_keeps_the_figures(carrier, voyage_id):
    suggestion = get_plan(carrier, voyage_id)
    legs = build_legs(suggestion, [0, -10])
    get_json(put_plan(carrier, voyage_id, suggestion, legs=legs, speedKn=14, fuelTPerDay=20))

    get_json(carrier.patch(f"/voyages/{voyage_id}", {"dischargePort": "DEHAM"}))
    voyage = get_json(carrier.patch(f"/voyages/{voyage_id}", {"dischargePort": "NLRTM"}))

    plan = get_plan(carrier, voyage_id)
    assert (plan["legs"], plan["distanceNm"]) == (suggestion["legs"], voyage["distanceNm"])
    assert (plan["speedKn"], plan["bunkers"]["fuelTPerDay"]) == (14, 20)


def test_plan_for_the_previous_ports_is_refused(carrier, voyage_id):
    plan = get_plan(carrier, voyage_id)
    get_json(carrier.patch(f"/voyages/{voyage_id}", {"dischargePort": "DEHAM"}))

    assert get_error(put_plan(carrier, voyage_id, plan)) == (409, "plan_ports_differ")


@pytest.mark.parametrize(
    ("turns", "field"),
    [
        ([[91, 0]], "legs.0.waypoints.1.0"),
        ([[0, -28]] * 499, "legs.0.waypoints"),
        ([[0, 0], [0, 180]], "legs.0.waypoints"),
        ([[0, 0], [0, 90]] * 6, "legs"),
    ],
)
def test_invalid_waypoints_are_refused(carrier, voyage_id, turns, field):
    plan = get_plan(carrier, voyage_id)

    response = put_plan(carrier, voyage_id, plan, legs=build_legs(plan, *turns))

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_leg_must_end_at_its_port(carrier, voyage_id):
    plan = get_plan(carrier, voyage_id)
    plan["legs"][0]["waypoints"][-1] = [0, 0]

    assert list(put_plan(carrier, voyage_id, plan).json["fields"]) == ["legs.0.waypoints"]


@pytest.mark.parametrize(("leg_count", "field"), [(2, "legs.1.fromPort"), (21, "legs")])
def test_disconnected_or_too_many_legs_are_refused(carrier, voyage_id, leg_count, field):
    plan = get_plan(carrier, voyage_id)

    response = put_plan(carrier, voyage_id, plan, legs=plan["legs"] * leg_count)

    assert list(response.json["fields"]) == [field]


def test_shipper_sees_the_route_without_bunkers_and_cannot_edit():
    booking = create_booking("confirmed")
    suggestion = get_plan(booking.carrier, booking.voyage_id)
    saved = get_json(put_plan(booking.carrier, booking.voyage_id, suggestion, fuelTPerDay=20))

    plan = get_plan(booking.shipper, booking.voyage_id)

    assert plan == saved | {"bunkers": None, "allowedActions": []}
    assert put_plan(booking.shipper, booking.voyage_id, plan).status_code == 404


def test_plan_is_hidden_from_the_market(voyage_id):
    assert create_shipper().get(f"/voyages/{voyage_id}/plan").status_code == 404


def test_draft_can_be_planned(carrier):
    draft_id = create_draft_voyage(carrier)["id"]

    assert get_json(put_plan(carrier, draft_id, get_plan(carrier, draft_id)))["version"] == 1


def test_plan_of_a_completed_voyage_is_final(carrier):
    voyage_id = create_sailed_voyage(carrier)
    finish_voyage(voyage_id)
    plan = get_plan(carrier, voyage_id)

    assert plan["allowedActions"] == []
    assert get_error(put_plan(carrier, voyage_id, plan)) == (409, "plan_not_editable")
