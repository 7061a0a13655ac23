import pytest

from tests.bookings.factories import create_booking, create_shipper
from tests.laytime.factories import create_laytime_booking, get_laytime, record_events
from tests.reports.factories import extract_pages, get_pdf_text
from tests.settlement.factories import create_statement, reissue_statement
from tests.support.client import get_error, get_json


def test_confirmation_states_the_parties_and_amounts():
    booking = create_booking("confirmed", shipper=create_shipper("上海远洋 Ltda"))

    text = get_pdf_text(booking.carrier, f"/bookings/{booking.id}/confirmation.pdf")

    assert "上海远洋 Ltda" in text
    assert "1,000 t at $20.00 per tonne $20,000.00" in text
    assert "Deposit (10%) $2,000.00" in text


def test_numbers_follow_the_request_language():
    booking = create_booking("confirmed")
    path = f"/bookings/{booking.id}/confirmation.pdf"

    response = booking.shipper.send_request("GET", path, {"Accept-Language": "pt"})

    assert "20.000,00" in extract_pages(response.data)[0]


def test_unconfirmed_booking_has_no_confirmation():
    booking = create_booking("requested")

    response = booking.shipper.get(f"/bookings/{booking.id}/confirmation.pdf")

    assert get_error(response) == (409, "not_confirmed")


def test_confirmation_of_a_cancelled_booking_is_marked_invalid():
    booking = create_booking("confirmed")
    get_json(booking.send_action(booking.shipper, "cancel", {}))

    text = get_pdf_text(booking.shipper, f"/bookings/{booking.id}/confirmation.pdf")

    assert "no longer valid" in text


@pytest.mark.parametrize("name", ["confirmation", "laytime", "freight-statement"])
def test_another_organization_gets_not_found(name):
    booking = create_statement()

    response = create_shipper("Other").get(f"/bookings/{booking.id}/{name}.pdf")

    assert response.status_code == 404


def test_laytime_statement_states_the_calculated_demurrage():
    booking = create_laytime_booking()
    record_events(booking, nor_tendered=40, loading_start=40, loading_end=10)
    amount = float(get_laytime(booking)["demurrageAmount"])

    text = get_pdf_text(booking.shipper, f"/bookings/{booking.id}/laytime.pdf")

    assert amount > 0
    assert f"${amount:,.2f}" in text
    assert "Provisional" in text
    assert "Total 1 d 6 h 00 min" in text


def test_booking_without_terms_has_no_laytime_statement():
    booking = create_booking("confirmed")

    response = booking.shipper.get(f"/bookings/{booking.id}/laytime.pdf")

    assert get_error(response) == (409, "no_laytime")


@pytest.mark.parametrize(
    ("figures", "expected"),
    [
        ({"demurrageAmount": "500.50"}, "Shipper pays $18,500.50"),
        ({"despatchAmount": "20100"}, "Carrier pays $100.00"),
    ],
)
def test_freight_statement_states_who_pays_after_a_reissue(figures, expected):
    booking = create_statement()
    reissue_statement(booking, remark="Per the log", **figures)

    text = get_pdf_text(booking.shipper, f"/bookings/{booking.id}/freight-statement.pdf")

    assert expected in text
    assert "Per the log" in text
