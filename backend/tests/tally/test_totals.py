from datetime import timedelta
from decimal import Decimal

import pytest

from dev.clock import clock
from keelway.tally.totals import get_loaded_tonnes
from tests.bookings.factories import create_shipper, sail_voyage
from tests.operations.factories import build_position, record_entries, send_entries
from tests.support.application import call_service


def test_sums_by_hold_booking_and_voyage(voyage):
    voyage.record_tally(0.1, pieces=2)
    voyage.record_tally(0.2, holdId=voyage.hold_ids[1])
    voyage.record_tally(50, holdId=voyage.hold_ids[1], bookingId=voyage.corn.id)
    voyage.record_tally(None, pieces=1, direction="discharge")

    tally = voyage.get_resource("tally")

    assert [hold["totals"]["loadedT"] for hold in tally["holds"]] == [0.1, 50.2]
    assert [booking["totals"]["loadedT"] for booking in tally["bookings"]] == [0.3, 50]
    expected = {"loadedT": 50.3, "dischargedT": 0, "loadedPieces": 2, "dischargedPieces": 1}
    assert tally["totals"] == expected


def test_correction_replaces_the_entry(voyage):
    original = voyage.record_tally(100)
    correction = voyage.record_tally(90, replacesId=original["id"])

    [entry] = voyage.get_resource("tally-entries")["items"]

    assert (entry["id"], entry["replacesId"]) == (correction["id"], original["id"])
    assert voyage.get_resource("tally")["totals"]["loadedT"] == 90


def test_withdrawal_removes_the_entry(voyage):
    voyage.record_tally(100, replacesId=voyage.record_tally(100)["id"], isVoid=True)

    assert voyage.get_resource("tally-entries")["items"] == []
    assert voyage.get_resource("tally")["totals"]["loadedT"] == 0


def test_loaded_tonnes_omit_discharge_and_bookings_counted_in_pieces(voyage):
    voyage.record_tally(100.5)
    voyage.record_tally(40, direction="discharge")
    voyage.record_tally(None, pieces=3, bookingId=voyage.corn.id)

    assert call_service(get_loaded_tonnes, voyage.id) == {voyage.wheat.id: Decimal("100.5")}


def test_lists_the_recent_entry_ids_of_the_caller(voyage):
    items = [voyage.build_tally_entry() for _ in range(60)]
    record_entries(voyage.carrier, voyage.id, *items)

    assert items[-1]["id"] in voyage.get_resource("tally")["recentEntryIds"]


@pytest.mark.parametrize(
    ("field", "value"), [("tonnes", None), ("tonnes", -1), ("holdId", "x"), ("bookingId", "x")]
)
def test_rejects_an_invalid_field(voyage, field, value):
    item = voyage.build_tally_entry() | {field: value}

    [result] = send_entries(voyage.carrier, voyage.id, item)

    assert list(result["error"]["fields"]) == [field]


def test_shipper_sees_only_its_own_booking(voyage):
    own = voyage.record_tally(100)
    voyage.record_tally(77, bookingId=voyage.corn.id)

    tally = voyage.get_resource("tally", voyage.wheat.shipper)
    entries = voyage.get_resource("tally-entries", voyage.wheat.shipper)["items"]

    assert [entry["id"] for entry in entries] == [own["id"]]
    assert tally["totals"]["loadedT"] == tally["holds"][0]["totals"]["loadedT"] == 100
    assert voyage.corn.id not in str(tally)
    assert "Corn" not in str(tally)


@pytest.mark.parametrize("resource", ["tally", "tally-entries"])
def test_other_organization_gets_404(voyage, resource):
    assert create_shipper("Other").get(f"/voyages/{voyage.id}/{resource}").status_code == 404


def test_large_voyage_opens_with_small_responses_and_correct_totals(voyage):
    sail_voyage(voyage.id)
    start = clock.get_now() - timedelta(days=8)
    positions = [
        build_position(lat=index / 1000, reportedAt=(start + timedelta(minutes=index)).isoformat())
        for index in range(10_000)
    ]
    tallies = [
        voyage.build_tally_entry(0.333, holdId=voyage.hold_ids[index % 2], pieces=1)
        for index in range(5_000)
    ]
    items = positions + tallies
    for offset in range(0, len(items), 500):
        record_entries(voyage.carrier, voyage.id, *items[offset : offset + 500])

    for path in ("", "/tally", "/tally-entries", "/stowage", "/sof", "/tracking"):
        response = voyage.carrier.get(f"/voyages/{voyage.id}{path}")
        assert response.status_code == 200, path
        assert len(response.data) < 50_000, path
    tally = voyage.get_resource("tally")
    assert [hold["totals"]["loadedT"] for hold in tally["holds"]] == [832.5, 832.5]
    assert (tally["totals"]["loadedT"], tally["totals"]["loadedPieces"]) == (1665, 5000)
