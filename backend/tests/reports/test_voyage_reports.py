import pytest

from tests.bookings.factories import create_shipper
from tests.operations.factories import build_sof_entry, record_entries
from tests.reports.factories import get_pdf_text
from tests.sof.factories import build_revision, sign_off
from tests.support.client import get_json
from tests.tally.factories import create_shared_voyage


@pytest.fixture
def voyage():
    voyage = create_shared_voyage()
    parcels = [(voyage.wheat.id, 1500.5), (voyage.corn.id, 777)]
    for booking_id, tonnes in parcels:
        voyage.record_tally(tonnes, bookingId=booking_id)
    lines = [
        {"holdId": voyage.hold_ids[0], "bookingId": booking_id, "tonnes": tonnes}
        for booking_id, tonnes in parcels
    ]
    get_json(voyage.carrier.put(f"/voyages/{voyage.id}/stowage", {"lines": lines}))
    return voyage


@pytest.mark.parametrize("name", ["tally", "stowage"])
def test_carrier_copy_covers_every_booking(voyage, name):
    text = get_pdf_text(voyage.carrier, f"/voyages/{voyage.id}/{name}.pdf")

    assert [part for part in ("Wheat", "Corn", "777", "2,277.5") if part not in text] == []


@pytest.mark.parametrize("name", ["tally", "stowage"])
def test_shipper_copy_omits_other_shippers(voyage, name):
    hidden_parts = ("Corn", voyage.corn.get_booking()["reference"], "777", "2,277.5")

    text = get_pdf_text(voyage.wheat.shipper, f"/voyages/{voyage.id}/{name}.pdf")

    assert "1,500.5" in text
    assert [part for part in hidden_parts if part in text] == []


@pytest.mark.parametrize("name", ["sof", "tally", "stowage"])
def test_organization_without_cargo_gets_not_found(voyage, name):
    assert create_shipper("Other").get(f"/voyages/{voyage.id}/{name}.pdf").status_code == 404


def test_tally_past_the_entry_limit_says_so_and_keeps_its_totals(voyage, monkeypatch):
    monkeypatch.setattr("keelway.reports.tally_report.MAX_LISTED_ENTRY_COUNT", 1)

    text = get_pdf_text(voyage.carrier, f"/voyages/{voyage.id}/tally.pdf")

    assert "Only the latest 1 entries are listed" in text
    assert "Total 2,277.5" in text


def test_unsigned_sof_says_that_it_can_change(voyage):
    record_entries(voyage.carrier, voyage.id, build_sof_entry())

    assert "Not signed off" in get_pdf_text(voyage.carrier, f"/voyages/{voyage.id}/sof.pdf")


def test_sof_prints_corrections_below_the_signature(voyage):
    entry = build_sof_entry(remark="At anchor")
    record_entries(voyage.carrier, voyage.id, entry)
    sign_off(voyage.carrier, voyage.id)
    record_entries(voyage.carrier, voyage.id, build_revision(entry, remark="Clock was wrong"))

    text = get_pdf_text(voyage.wheat.shipper, f"/voyages/{voyage.id}/sof.pdf")

    signed_text, later_text = text.split("Signed for the carrier by")
    assert "Superseded by a correction · At anchor" in signed_text
    assert "Corrected · Clock was wrong" in later_text
