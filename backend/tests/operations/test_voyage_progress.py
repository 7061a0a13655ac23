import pytest

from keelway.core.errors import ConflictError
from keelway.core.i18n import _
from keelway.operations import voyage_progress
from tests.bookings.factories import create_booking
from tests.operations.factories import build_sof_entry, record_entries, send_entries
from tests.sof.factories import build_revision, list_entries

BEFORE_SAILING = ("published", "deposit_paid", "booked")
AT_SEA = ("in_progress", "active", "in_transit")
SAILED_AT = "2027-01-05T08:00:00Z"
CORRECTED_AT = "2027-01-05T09:15:00Z"


@pytest.fixture
def booking():
    return create_booking("deposit_paid")


@pytest.fixture
def departure(booking):
    item = build_sof_entry("sailed", at=SAILED_AT)
    record_entries(booking.carrier, booking.voyage_id, item)
    return item


def get_statuses(booking):
    records = (booking.get_voyage(), booking.get_booking(), booking.get_cargo_order())
    return tuple(record["status"] for record in records)


def send_completion(booking):
    return booking.carrier.post(f"/voyages/{booking.voyage_id}/complete", {})


def fail_after(monkeypatch, function_name):
    original_function = getattr(voyage_progress, function_name)

    def call_then_fail(*args):
        original_function(*args)
        raise ConflictError("status_changed", _("Capacity changed"))

    monkeypatch.setattr(voyage_progress, function_name, call_then_fail)


def test_sailing_moves_voyage_booking_and_cargo_order(booking, departure):
    assert get_statuses(booking) == AT_SEA


def test_sailing_from_the_discharge_port_does_not_start_the_voyage(booking):
    item = build_sof_entry("sailed", portCall="discharge")
    record_entries(booking.carrier, booking.voyage_id, item)

    assert get_statuses(booking) == BEFORE_SAILING


def test_failed_sailing_changes_nothing(booking, monkeypatch):
    fail_after(monkeypatch, "apply_voyage_sailing")

    send_entries(booking.carrier, booking.voyage_id, build_sof_entry("sailed"))

    assert get_statuses(booking) == BEFORE_SAILING
    assert list_entries(booking.carrier, booking.voyage_id) == []


def test_sailing_time_can_be_corrected(booking, departure):
    record_entries(booking.carrier, booking.voyage_id, build_revision(departure, at=CORRECTED_AT))

    assert booking.get_voyage()["sailedAt"] == CORRECTED_AT


@pytest.mark.parametrize("change", [{"isVoid": True}, {"type": "berthed"}])
def test_sailing_cannot_be_undone(booking, departure, change):
    [result] = send_entries(booking.carrier, booking.voyage_id, build_revision(departure, **change))

    assert result["error"]["code"] == "sailing_is_final"


def test_second_sailing_revises_the_first(booking, departure):
    record_entries(booking.carrier, booking.voyage_id, build_sof_entry("sailed", at=CORRECTED_AT))

    [entry] = list_entries(booking.carrier, booking.voyage_id)

    assert (entry["replacesId"], entry["at"]) == (departure["id"], CORRECTED_AT)


def test_another_entry_cannot_become_a_second_sailing(booking, departure):
    item = build_sof_entry()
    edit = build_revision(item, type="sailed")

    results = send_entries(booking.carrier, booking.voyage_id, item, edit)

    assert results[1]["error"]["code"] == "already_sailed"


def test_completion_moves_voyage_booking_and_cargo_order(booking, departure):
    send_completion(booking)

    assert get_statuses(booking) == ("completed", "completed", "delivered")


def test_failed_completion_changes_nothing(booking, departure, monkeypatch):
    fail_after(monkeypatch, "apply_voyage_completion")

    send_completion(booking)

    assert get_statuses(booking) == AT_SEA


def test_voyage_cannot_be_completed_before_sailing(booking):
    assert send_completion(booking).status_code == 409


def test_completed_voyage_takes_late_entries(booking, departure):
    send_completion(booking)
    item = build_sof_entry("discharge_end", portCall="discharge")

    [result] = send_entries(booking.carrier, booking.voyage_id, item)

    assert result["status"] == "created"
