from datetime import timedelta
from decimal import Decimal

from keelway.laytime.service import set_loaded_tonnes
from tests.bookings.factories import create_booking, create_shipper
from tests.laytime.factories import create_laytime_booking, get_laytime, record_events
from tests.operations.factories import build_sof_entry, record_entries
from tests.sof.factories import build_revision
from tests.support.application import call_service
from tests.support.client import get_json
from tests.wallet.factories import list_notification_kinds

LOADING_OF_30_HOURS = {"nor_tendered": 31, "loading_start": 30, "loading_end": 0}


def add_part_cargo(booking, status="deposit_paid", quantity_t=250):
    return create_booking(
        status,
        shipper=create_shipper("Andes Fruit"),
        carrier=booking.carrier,
        voyage=booking.get_voyage(),
        quantity_t=quantity_t,
    )


def list_summary_ids(client, voyage_id):
    body = get_json(client.get(f"/voyages/{voyage_id}/laytime"))
    return [summary["bookingId"] for summary in body["bookings"]]


def count_notifications(client):
    return list_notification_kinds(client).count("booking.demurrage_started")


def test_both_parties_see_the_same_periods_and_amount():
    booking = create_laytime_booking()
    record_events(booking, **LOADING_OF_30_HOURS)

    body = get_laytime(booking)

    reasons = [period["reason"] for period in body["portCalls"][0]["periods"]]
    assert reasons == ["before_laycan", "laytime", "demurrage"]
    assert (body["demurrageAmount"], body["despatchAmount"]) == ("600.00", "0.00")
    assert get_laytime(booking, booking.carrier)["portCalls"] == body["portCalls"]


def test_moving_the_voyage_laycan_changes_no_booking():
    booking = create_laytime_booking()
    booked_laycan_start = booking.get_booking()["laycanStart"]
    record_events(booking, nor_tendered=100, loading_start=30, loading_end=0)

    get_json(booking.carrier.patch(f"/voyages/{booking.voyage_id}", {"laycanStart": "2020-01-01"}))

    assert get_laytime(booking)["demurrageAmount"] == "600.00"
    assert booking.get_booking()["laycanStart"] == booked_laycan_start


def test_booking_without_terms_has_no_laytime():
    body = get_laytime(create_booking("confirmed"))

    assert (body["demurrageAmount"], body["portCalls"]) == ("0.00", [])


def test_part_cargoes_share_the_time_allowed_for_their_total():
    booking = create_laytime_booking()
    other = add_part_cargo(booking, quantity_t=500)
    record_events(booking, **LOADING_OF_30_HOURS)

    amounts = [get_laytime(item)["despatchAmount"] for item in (booking, other)]

    assert amounts == ["200.00", "100.00"]


def test_loaded_tonnes_replace_booked_tonnes():
    booking = create_laytime_booking()
    record_events(booking, **LOADING_OF_30_HOURS)

    call_service(lambda: set_loaded_tonnes(booking.id, Decimal(1125)))

    assert get_laytime(booking)["demurrageAmount"] == "300.00"


def test_corrected_entry_replaces_the_original():
    booking = create_laytime_booking()
    *_, loading_end, earlier = record_events(booking, **LOADING_OF_30_HOURS, other=4)

    record_entries(
        booking.carrier, booking.voyage_id, build_revision(loading_end, at=earlier["at"])
    )

    assert get_laytime(booking)["demurrageAmount"] == "200.00"


def test_stoppage_keeps_its_end_when_its_start_is_corrected():
    booking = create_laytime_booking()
    *_, first, second = record_events(booking, **LOADING_OF_30_HOURS, berthed=20, other=18)
    start = build_sof_entry("stoppage_start", at=first["at"], reason="idle")
    end = build_sof_entry("stoppage_end", at=second["at"], startEntryId=start["id"])

    correction = build_revision(start, reason="weather")
    record_entries(booking.carrier, booking.voyage_id, start, end, correction)

    assert get_laytime(booking)["demurrageAmount"] == "400.00"


def test_sailing_without_a_cargo_end_names_the_missing_event():
    booking = create_laytime_booking()
    record_events(booking, nor_tendered=31, loading_start=30, sailed=0)

    assert get_laytime(booking)["portCalls"][0]["missingEvents"] == ["loading_end"]


def test_shipper_sees_only_its_own_bookings():
    booking = create_laytime_booking()
    other = add_part_cargo(booking)

    assert list_summary_ids(other.shipper, booking.voyage_id) == [other.id]
    assert list_summary_ids(booking.carrier, booking.voyage_id) == [booking.id, other.id]
    assert other.shipper.get(f"/bookings/{booking.id}/laytime").status_code == 404


def test_unconfirmed_shipper_learns_nothing_of_the_sof():
    booking = create_laytime_booking()
    other = add_part_cargo(booking, "requested")
    record_events(booking, **LOADING_OF_30_HOURS)

    assert get_laytime(other)["portCalls"] == []
    assert other.shipper.get(f"/voyages/{booking.voyage_id}/laytime").status_code == 404


def test_both_parties_are_notified_once_when_demurrage_starts(clock):
    booking = create_laytime_booking(load={"allowedHours": 48})
    record_events(booking, nor_tendered=1, loading_start=0)

    counts = []
    for hours in (1, 48, 1):
        clock.advance_and_run_jobs(timedelta(hours=hours))
        counts.append((count_notifications(booking.shipper), count_notifications(booking.carrier)))

    assert counts == [(0, 0), (1, 1), (1, 1)]
