from tests.bookings.factories import create_booking
from tests.support.client import get_json
from tests.voyages.factories import format_date_in


def test_moving_the_laycan_notifies_the_shipper():
    booking = create_booking("confirmed")

    get_json(
        booking.carrier.patch(f"/voyages/{booking.voyage_id}", {"laycanEnd": format_date_in(30)})
    )

    newest = get_json(booking.shipper.get("/notifications"))["items"][0]
    assert (newest["kind"], newest["entityId"]) == ("voyage.laycan_changed", booking.voyage_id)
