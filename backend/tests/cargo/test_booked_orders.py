import pytest

from tests.bookings.factories import create_booking, sail_voyage
from tests.cargo.factories import create_open_cargo_order
from tests.organizations.factories import create_admin
from tests.support.client import get_error, get_json
from tests.support.concurrency import run_in_parallel


def book_part_of_order(booked_t=600):
    """Return a confirmed booking of an order for 1,000 t, and the order's path."""
    shipper = create_admin("Granaria Trading")
    order = create_open_cargo_order(shipper, quantityT=1000, visibility="market")
    booking = create_booking("confirmed", shipper=shipper, order=order, quantity_t=booked_t)
    return booking, f"/cargo-orders/{order['id']}"


@pytest.mark.parametrize(
    "body",
    [
        {"commodity": "Coal"},
        {"packaging": "bags"},
        {"loadPort": "SGSIN"},
        {"dischargePort": "SGSIN"},
    ],
)
def test_confirmed_booking_fixes_cargo_and_ports(body):
    booking, path = book_part_of_order()

    assert get_error(booking.shipper.patch(path, body)) == (409, "route_fixed")


def test_quantity_cannot_drop_below_booked_tonnes():
    booking, path = book_part_of_order()

    assert "quantityT" in booking.shipper.patch(path, {"quantityT": 599}).json["fields"]


def test_lowering_quantity_to_booked_tonnes_makes_the_order_booked():
    booking, path = book_part_of_order()

    assert get_json(booking.shipper.patch(path, {"quantityT": 600}))["status"] == "booked"


def test_raising_quantity_reopens_a_booked_order():
    booking, path = book_part_of_order(booked_t=1000)

    order = get_json(booking.shipper.patch(path, {"quantityT": 1200}))

    assert (order["status"], order["remainingT"], order["isOnMarket"]) == ("open", 200, True)


def test_sailed_order_cannot_be_edited():
    booking, path = book_part_of_order()
    sail_voyage(booking.voyage_id)

    response = booking.shipper.patch(path, {"quantityT": 1200})

    assert get_error(response) == (409, "cargo_order_not_editable")


def test_repost_moves_unbooked_tonnes_to_a_new_draft():
    booking, path = book_part_of_order()
    sail_voyage(booking.voyage_id)

    draft = get_json(booking.shipper.post(f"{path}/repost"))

    assert (draft["status"], draft["quantityT"], draft["visibility"]) == ("draft", 400, "market")
    assert get_json(booking.shipper.get(path))["remainingT"] == 0


def test_retried_repost_returns_the_first_draft():
    booking, path = book_part_of_order()
    sail_voyage(booking.voyage_id)
    headers = {"Idempotency-Key": "key-1"}

    first = get_json(booking.shipper.post(f"{path}/repost", headers=headers))

    assert get_json(booking.shipper.post(f"{path}/repost", headers=headers)) == first


def test_parallel_reposts_create_one_draft():
    booking, path = book_part_of_order()
    sail_voyage(booking.voyage_id)

    responses = run_in_parallel([lambda: booking.shipper.post(f"{path}/repost")] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_repost_fails_before_sailing():
    booking, path = book_part_of_order()

    assert get_error(booking.shipper.post(f"{path}/repost")) == (409, "nothing_to_repost")
