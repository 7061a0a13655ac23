import pytest

from tests.bookings.factories import create_booking
from tests.operations.factories import build_sof_entry, record_entries
from tests.organizations.factories import create_member
from tests.realtime.factories import connect_socket, join_voyage, read_events
from tests.sof.factories import build_revision, get_sof, list_entries, send_sign_off, sign_off
from tests.support.application import record_statements
from tests.support.client import get_json


@pytest.fixture
def booking():
    return create_booking("confirmed")


def list_voyage_notifications(client):
    items = get_json(client.get("/notifications"))["items"]
    return [item["kind"] for item in items if item["entityType"] == "voyage"]


def test_shipper_with_cargo_reads_the_statement(booking):
    record_entries(booking.carrier, booking.voyage_id, build_sof_entry())

    assert len(list_entries(booking.shipper, booking.voyage_id)) == 1


def test_shipper_with_only_a_request_cannot_read_the_statement():
    booking = create_booking("requested")

    assert booking.shipper.get(f"/voyages/{booking.voyage_id}/sof").status_code == 404


def test_shipper_cannot_sign_off(booking):
    assert send_sign_off(booking.shipper, booking.voyage_id, []).status_code == 404


def test_carrier_sees_unpaid_bookings(booking):
    sof = get_sof(booking.carrier, booking.voyage_id)

    assert sof["unpaidBookingReferences"] == [booking.get_booking()["reference"]]


def test_shipper_does_not_see_unpaid_bookings(booking):
    assert get_sof(booking.shipper, booking.voyage_id)["unpaidBookingReferences"] == []


def test_batch_sends_one_event_to_the_voyage_room(booking):
    socket = connect_socket(booking.shipper)
    join_voyage(socket, booking.voyage_id)

    record_entries(booking.carrier, booking.voyage_id, build_sof_entry(), build_sof_entry("other"))

    assert [event["entityId"] for event in read_events(socket, "status")] == [booking.voyage_id]


def test_arrival_notifies_the_shipper_once(booking):
    item = build_sof_entry()

    record_entries(
        booking.carrier, booking.voyage_id, item, build_revision(item), build_sof_entry()
    )

    assert list_voyage_notifications(booking.shipper) == ["voyage.arrived"]


def test_arrival_notifies_the_shippers_operator(booking):
    operator = create_member(booking.shipper, "operator")

    record_entries(booking.carrier, booking.voyage_id, build_sof_entry())

    assert list_voyage_notifications(operator) == ["voyage.arrived"]


def test_sign_off_notifies_the_shipper(booking):
    record_entries(booking.carrier, booking.voyage_id, build_sof_entry("berthed"))

    sign_off(booking.carrier, booking.voyage_id)

    assert list_voyage_notifications(booking.shipper) == ["voyage.sof_signed_off"]


def test_batch_of_corrections_notifies_the_shipper_once(booking):
    record_entries(booking.carrier, booking.voyage_id, build_sof_entry("berthed"))
    sign_off(booking.carrier, booking.voyage_id)

    record_entries(booking.carrier, booking.voyage_id, *(build_sof_entry("other") for _ in "ab"))

    assert list_voyage_notifications(booking.shipper).count("voyage.sof_corrected") == 1


def test_statement_count_does_not_grow_with_entries(carrier, voyage_id):
    with record_statements() as statements_when_empty:
        get_sof(carrier, voyage_id)
    record_entries(carrier, voyage_id, *(build_sof_entry("other") for _ in range(30)))

    with record_statements() as statements:
        get_sof(carrier, voyage_id)

    assert len(statements) == len(statements_when_empty)
