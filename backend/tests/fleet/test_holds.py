from uuid import uuid4

from dev.clock import clock
from tests.bookings.factories import create_booking
from tests.fleet.factories import build_holds, build_vessel_body, create_vessel
from tests.operations.factories import record_entries
from tests.support.client import get_error, get_json
from tests.voyages.factories import create_published_voyage


def get_capacities(vessel):
    return {hold["number"]: hold["capacityT"] for hold in vessel["holds"]}


def test_vessel_without_holds_gets_one_of_its_deadweight(owner):
    assert get_capacities(create_vessel(owner, dwt=8100.125)) == {1: 8100.125}


def test_default_hold_follows_a_change_of_deadweight(owner):
    vessel = create_vessel(owner, dwt=8000)

    updated = get_json(owner.patch(f"/vessels/{vessel['id']}", {"dwt": 7000}))

    assert updated["holds"] == [vessel["holds"][0] | {"capacityT": 7000}]


def test_holds_cannot_add_up_to_more_than_deadweight(owner):
    response = owner.post("/vessels", build_vessel_body(dwt=8000, holds=build_holds(4000, 4001)))

    assert response.json["fields"] == {
        "holds": "The holds add up to 8,001 t, more than the deadweight of 8,000 t."
    }


def test_deadweight_cannot_drop_below_the_holds(owner):
    vessel = create_vessel(owner, dwt=8000, holds=build_holds(4000, 4000))

    response = owner.patch(f"/vessels/{vessel['id']}", {"dwt": 7999})

    assert (response.status_code, list(response.json["fields"])) == (422, ["holds"])


def test_hold_number_cannot_repeat(owner):
    response = owner.post("/vessels", build_vessel_body(holds=build_holds(100) * 2))

    assert response.json["fields"] == {"holds.1.number": "Hold 1 appears twice."}


def test_edit_keeps_the_ids_of_remaining_holds(owner):
    vessel = create_vessel(owner, holds=build_holds(100, 200))
    holds = [{"number": 3, "capacityT": 300}, {"number": 2, "capacityT": 250}]

    updated = get_json(owner.patch(f"/vessels/{vessel['id']}", {"holds": holds}))

    assert get_capacities(updated) == {2: 250, 3: 300}
    assert updated["holds"][0]["id"] == vessel["holds"][1]["id"]


def test_hold_with_a_tally_entry_cannot_be_removed(owner):
    vessel = create_vessel(owner, holds=build_holds(7000, 7000))
    voyage = create_published_voyage(owner, vesselId=vessel["id"])
    entry = {
        "id": str(uuid4()),
        "kind": "tally",
        "holdId": vessel["holds"][1]["id"],
        "bookingId": create_booking("deposit_paid", carrier=owner, voyage=voyage).id,
        "direction": "load",
        "tonnes": 100,
        "at": clock.get_now().isoformat(),
    }
    record_entries(owner, voyage["id"], entry)

    response = owner.patch(f"/vessels/{vessel['id']}", {"holds": build_holds(7000)})

    assert get_error(response) == (409, "hold_in_use")
