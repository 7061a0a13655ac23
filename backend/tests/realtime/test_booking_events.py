import json

from tests.bookings.factories import confirm_booking, create_booking, create_shipper
from tests.organizations.factories import create_member
from tests.realtime.factories import connect_socket, join_voyage, read_events


def test_both_parties_receive_a_booking_transition():
    booking = create_booking()
    sockets = [connect_socket(booking.shipper), connect_socket(booking.carrier)]

    confirm_booking(booking)

    for socket in sockets:
        events = read_events(socket, "status")
        assert (booking.id, "confirmed") in [(e["entityId"], e["toStatus"]) for e in events]


def test_shippers_on_one_voyage_receive_nothing_of_each_other():
    first = create_booking("confirmed")
    socket = connect_socket(first.shipper)
    assert join_voyage(socket, first.voyage_id) is None

    second = create_booking(
        "active", shipper=create_shipper("Rival"), carrier=first.carrier, voyage=first.get_voyage()
    )

    received_text = json.dumps(socket.get_received())
    assert "in_progress" in received_text
    for secret in (second.id, second.cargo_order_id, second.shipper.org_id, "Rival"):
        assert secret not in received_text


def test_notification_reaches_only_its_user():
    booking = create_booking()
    admin_socket = connect_socket(booking.shipper)
    colleague_socket = connect_socket(create_member(booking.shipper, "manager"))

    confirm_booking(booking)

    user_ids = [event["userId"] for event in read_events(admin_socket, "notification")]
    assert user_ids == [booking.shipper.user_id]
    assert booking.shipper.user_id not in json.dumps(colleague_socket.get_received())


def test_shipper_that_loses_its_booking_leaves_the_voyage_room():
    booking = create_booking("confirmed")
    socket = connect_socket(booking.shipper)
    join_voyage(socket, booking.voyage_id)

    booking.send_action(booking.shipper, "cancel")

    assert not socket.is_connected()
    assert join_voyage(connect_socket(booking.shipper), booking.voyage_id) == "not_found"
