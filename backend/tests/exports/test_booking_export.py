import csv
import io

from tests.bookings.factories import create_booking, create_shipper


def export_bookings(client, language="en"):
    response = client.send_request("GET", "/exports/bookings", {"Accept-Language": language})
    text = response.data.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text)))


def test_export_states_the_booking_terms():
    booking = create_booking("confirmed")

    (row,) = export_bookings(booking.carrier)

    expected = {
        "Reference": booking.get_booking()["reference"],
        "Status": "Confirmed",
        "Our role": "Carrier",
        "Shipper": "Granaria Trading",
        "Quantity (t)": "1000",
        "Freight": "20000.00",
        "Deposit": "2000.00",
    }
    assert {heading: row[heading] for heading in expected} == expected


def test_export_escapes_a_counterparty_name_that_is_a_formula():
    booking = create_booking(shipper=create_shipper("=1+1"))

    assert export_bookings(booking.carrier)[0]["Shipper"] == "'=1+1"


def test_export_omits_other_shippers_on_the_voyage():
    first = create_booking()
    create_booking(
        shipper=create_shipper("Nusa Agri"), carrier=first.carrier, voyage=first.get_voyage()
    )

    assert [row["Shipper"] for row in export_bookings(first.shipper)] == ["Granaria Trading"]


def test_export_is_in_the_request_language():
    (row,) = export_bookings(create_booking("confirmed").carrier, "pt")

    assert (row["Nosso papel"], row["Status"]) == ("Transportador", "Confirmada")
