from datetime import timedelta

import pytest

from dev.clock import clock
from tests.bookings.factories import create_booking, sail_voyage
from tests.operations.factories import build_sof_entry, record_entries
from tests.organizations.factories import create_admin
from tests.settlement.factories import (
    complete_voyage,
    create_statement,
    get_statement,
    reissue_statement,
    send_reissue,
    send_statement_action,
)
from tests.support.client import get_error, get_json
from tests.tally.factories import create_shared_voyage
from tests.voyages.factories import build_laytime_terms, create_published_voyage

PORT_CALL_EVENTS = {
    "load": ("nor_tendered", "loading_start", "loading_end"),
    "discharge": ("nor_tendered", "discharge_start", "discharge_end"),
}


def create_booking_with_terms(**terms):
    carrier = create_admin()
    voyage = create_published_voyage(carrier, laytimeTerms=build_laytime_terms(**terms))
    return create_booking("active", carrier=carrier, voyage=voyage)


def record_port_call(booking, port_call, hours):
    start = clock.get_now().replace(microsecond=0) - timedelta(
        days=30 if port_call == "load" else 9
    )
    times = (start, start, start + timedelta(hours=hours))
    items = [
        build_sof_entry(event_type, portCall=port_call, at=at.isoformat())
        for event_type, at in zip(PORT_CALL_EVENTS[port_call], times, strict=True)
    ]
    record_entries(booking.carrier, booking.voyage_id, *items)


def get_recalculation(booking, **query):
    path = f"/bookings/{booking.id}/freight-statement/recalculation"
    return get_json(booking.carrier.get(path, **query))


def get_fields(body, *names):
    return tuple(body[name] for name in names)


def test_total_is_freight_plus_demurrage_less_despatch_and_deposit():
    booking = create_booking_with_terms(despatchPerDay="7000.00")
    record_port_call(booking, "load", hours=96)
    record_port_call(booking, "discharge", hours=60)

    complete_voyage(booking)

    assert get_fields(
        get_statement(booking), "demurrageAmount", "despatchAmount", "totalAmount", "laytimeSource"
    ) == ("14000.00", "3500.00", "28500.00", "sof")


def test_each_booking_uses_its_load_tally_or_else_its_booked_tonnes():
    voyage = create_shared_voyage()
    voyage.record_tally(1987.654)
    sail_voyage(voyage.id)

    complete_voyage(voyage.wheat)

    assert [
        get_fields(get_statement(booking), "loadedT", "tonnesSource", "freightAmount")
        for booking in (voyage.wheat, voyage.corn)
    ] == [(1987.654, "tally", "39753.08"), (1234, "booking", "24680.00")]


def test_statement_is_hidden_from_another_shipper_on_the_voyage():
    voyage = create_shared_voyage()
    sail_voyage(voyage.id)
    complete_voyage(voyage.wheat)

    response = voyage.corn.shipper.get(f"/bookings/{voyage.wheat.id}/freight-statement")

    assert get_error(response) == (404, "not_found")


def test_statement_says_when_the_sof_is_incomplete():
    booking = create_booking_with_terms()
    record_port_call(booking, "load", hours=96)

    complete_voyage(booking)

    assert get_statement(booking)["laytimeSource"] == "incomplete_sof"


def test_shipper_is_notified_with_the_booking_id():
    booking = create_statement()

    notification = get_json(booking.shipper.get("/notifications"))["items"][0]

    assert get_fields(notification, "entityType", "entityId") == ("freight_statement", booking.id)
    assert "$18,000.00" in notification["body"]


def test_recalculation_counts_events_recorded_after_completion():
    booking = create_booking_with_terms()
    record_port_call(booking, "load", hours=72)
    complete_voyage(booking)

    record_port_call(booking, "discharge", hours=84)

    assert get_recalculation(booking)["demurrageAmount"] == "7000.00"
    assert get_statement(booking)["demurrageAmount"] == "0.00"


def test_stated_tonnes_change_the_time_allowed():
    booking = create_booking_with_terms(load={"rateTPerDay": 500})
    record_port_call(booking, "load", hours=48)
    record_port_call(booking, "discharge", hours=72)
    complete_voyage(booking)

    demurrage = get_recalculation(booking, loadedT=750)["demurrageAmount"]
    statement = reissue_statement(booking, loadedT=750, demurrageAmount=demurrage)

    assert get_fields(statement, "demurrageAmount", "laytimeSource") == ("7000.00", "sof")
    laytime = get_json(booking.shipper.get(f"/bookings/{booking.id}/laytime"))
    assert laytime["demurrageAmount"] == "7000.00"


def test_reissue_marks_figures_that_the_records_do_not_support():
    statement = reissue_statement(create_statement(), loadedT=1010, demurrageAmount="500.00")

    assert get_fields(statement, "tonnesSource", "laytimeSource") == ("carrier", "carrier")


def test_history_keeps_every_revision():
    statement = reissue_statement(create_statement("disputed"), loadedT=990)

    assert [get_fields(event, "kind", "amount", "remark") for event in statement["history"]] == [
        ("issued", "18000.00", None),
        ("disputed", None, "It rained"),
        ("reissued", "17800.00", "Corrected"),
    ]


def test_shipper_cannot_reissue():
    booking = create_statement()
    fields = {"loadedT": 1, "demurrageAmount": "0", "despatchAmount": "0", "remark": "Cheaper"}

    response = send_statement_action(booking, booking.shipper, "reissue", **fields)

    assert get_error(response) == (403, "wrong_party")


@pytest.mark.parametrize("field", ["demurrageAmount", "despatchAmount"])
def test_total_past_the_amount_limit_is_refused(field):
    response = send_reissue(create_statement(), **{field: "999999999999999.99"})

    assert get_error(response) == (409, "statement_limit_exceeded")
