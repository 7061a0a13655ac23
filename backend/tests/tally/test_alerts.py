import pytest

from tests.bookings.factories import sail_voyage
from tests.operations.factories import build_sof_entry, record_entries
from tests.support.client import get_json


def end_discharge(voyage):
    sail_voyage(voyage.id)
    item = build_sof_entry("discharge_end", portCall="discharge")
    record_entries(voyage.carrier, voyage.id, item)


def count_alerts(voyage, kind):
    """Return the counts of the carrier, the wheat shipper and the corn shipper."""
    return [
        sum(
            item["kind"] == f"voyage.tally_{kind}"
            for item in get_json(client.get("/notifications"))["items"]
        )
        for client in (voyage.carrier, voyage.wheat.shipper, voyage.corn.shipper)
    ]


def cancel_wheat(voyage):
    get_json(voyage.wheat.send_action(voyage.wheat.shipper, "cancel"))


@pytest.mark.parametrize(
    ("discharged_t", "expected"), [(995, False), (994.999, True), (1005, False), (1005.001, True)]
)
def test_flags_a_difference_above_half_a_percent(voyage, discharged_t, expected):
    voyage.record_tally(1000)
    voyage.record_tally(discharged_t, direction="discharge")
    end_discharge(voyage)

    tally = voyage.get_resource("tally")

    assert tally["hasDiscrepancy"] is tally["bookings"][0]["hasDiscrepancy"] is expected


def test_flags_nothing_before_discharge_ends(voyage):
    voyage.record_tally(1000)
    voyage.record_tally(10, direction="discharge")

    assert voyage.get_resource("tally")["hasDiscrepancy"] is False
    assert count_alerts(voyage, "discrepancy") == [0, 0, 0]


def test_flags_bookings_whose_differences_cancel_out(voyage):
    for booking, discharged_t in ((voyage.wheat, 900), (voyage.corn, 1100)):
        voyage.record_tally(1000, bookingId=booking.id)
        voyage.record_tally(discharged_t, bookingId=booking.id, direction="discharge")
    end_discharge(voyage)

    tally = voyage.get_resource("tally")

    assert [booking["hasDiscrepancy"] for booking in tally["bookings"]] == [True, True]
    assert tally["hasDiscrepancy"] is False


def test_compares_pieces_if_no_tonnes_were_tallied(voyage):
    voyage.record_tally(None, pieces=100)
    voyage.record_tally(None, pieces=99, direction="discharge")
    end_discharge(voyage)

    assert count_alerts(voyage, "discrepancy") == [1, 1, 0]


def test_notifies_both_parties_of_a_discrepancy_once(voyage):
    voyage.record_tally(1000)
    end_discharge(voyage)
    voyage.record_tally(900, direction="discharge")
    voyage.record_tally(10, direction="discharge")

    assert count_alerts(voyage, "discrepancy") == [1, 1, 0]


def test_notifies_again_if_a_resolved_discrepancy_returns(voyage):
    voyage.record_tally(1000)
    end_discharge(voyage)
    for discharged_t in (900, 100, 100):
        voyage.record_tally(discharged_t, direction="discharge")

    assert count_alerts(voyage, "discrepancy") == [2, 2, 0]


@pytest.mark.parametrize("direction", ["load", "discharge"])
def test_flags_nothing_if_only_one_direction_was_tallied(voyage, direction):
    voyage.record_tally(1000, direction=direction)
    end_discharge(voyage)

    assert voyage.get_resource("tally")["hasDiscrepancy"] is False
    assert count_alerts(voyage, "discrepancy") == [0, 0, 0]


def test_completion_ends_discharge(voyage):
    voyage.record_tally(1000)
    voyage.record_tally(900, direction="discharge")
    sail_voyage(voyage.id)

    get_json(voyage.carrier.post(f"/voyages/{voyage.id}/complete"))

    assert count_alerts(voyage, "discrepancy") == [1, 1, 0]


def test_cancellation_flags_existing_entries(voyage):
    voyage.record_tally()

    cancel_wheat(voyage)

    assert voyage.get_resource("tally-entries")["items"][0]["isBookingCancelled"] is True
    assert count_alerts(voyage, "cancelled_booking") == [1, 1, 0]


def test_cancellation_without_entries_sends_no_alert(voyage):
    cancel_wheat(voyage)

    assert count_alerts(voyage, "cancelled_booking") == [0, 0, 0]


def test_late_entries_for_a_cancelled_booking_are_kept_and_notified_once(voyage):
    cancel_wheat(voyage)

    voyage.record_tally()
    voyage.record_tally()

    entries = voyage.get_resource("tally-entries")["items"]
    assert [entry["isBookingCancelled"] for entry in entries] == [True, True]
    assert count_alerts(voyage, "cancelled_booking") == [1, 1, 0]
