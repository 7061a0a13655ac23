import pytest

from tests.bookings.factories import create_booking, create_shipper
from tests.organizations.factories import create_admin, create_member
from tests.support.application import record_statements
from tests.support.client import get_error, get_json
from tests.voyages.factories import create_published_voyage


def list_booking_ids(client, **query):
    return [item["id"] for item in get_json(client.get("/bookings", **query))["items"]]


@pytest.mark.parametrize(
    ("status", "group", "shipper_actions", "carrier_actions"),
    [
        ("requested", "open", ["cancel"], ["confirm", "reject"]),
        ("confirmed", "open", ["pay_deposit", "cancel"], ["cancel"]),
        ("deposit_paid", "open", ["cancel"], ["cancel"]),
        ("active", "active", ["propose_cancellation"], ["propose_cancellation"]),
        ("completed", "past", [], []),
        ("rejected", "past", [], []),
        ("cancelled", "past", [], []),
    ],
)
def test_status_decides_group_and_actions(status, group, shipper_actions, carrier_actions):
    booking = create_booking(status)

    [shipper_item] = get_json(booking.shipper.get("/bookings", group=group))["items"]
    [carrier_item] = get_json(booking.carrier.get("/bookings", group=group))["items"]

    assert shipper_item["status"] == status
    assert (shipper_item["role"], shipper_item["allowedActions"]) == ("shipper", shipper_actions)
    assert (carrier_item["role"], carrier_item["allowedActions"]) == ("carrier", carrier_actions)


def test_list_filters_by_group_voyage_and_cargo_order():
    first = create_booking()
    second = create_booking("cancelled", shipper=first.shipper)

    assert list_booking_ids(first.shipper) == [second.id, first.id]
    assert list_booking_ids(first.shipper, group="open") == [first.id]
    assert list_booking_ids(first.shipper, voyageId=second.voyage_id) == [second.id]
    assert list_booking_ids(first.shipper, cargoOrderId=first.cargo_order_id) == [first.id]


def test_list_pages_through_both_sides():
    as_shipper = create_booking()
    as_carrier = create_booking(carrier=as_shipper.shipper)

    page = get_json(as_shipper.shipper.get("/bookings", limit=1))

    assert [item["id"] for item in page["items"]] == [as_carrier.id]
    assert list_booking_ids(as_shipper.shipper, cursor=page["nextCursor"]) == [as_shipper.id]


def test_list_takes_two_statements():
    shipper = create_shipper()
    for _ in range(3):
        create_booking(shipper=shipper)

    with record_statements() as statements:
        get_json(shipper.get("/bookings"))

    assert len(statements) == 2


def test_detail_has_the_timeline():
    timeline = create_booking("deposit_paid").get_booking()["timeline"]

    assert [event["status"] for event in timeline] == ["requested", "confirmed", "deposit_paid"]


@pytest.mark.parametrize("role", ["operator", "viewer"])
def test_role_without_trade_permission_has_no_actions(role):
    booking = create_booking("confirmed")

    body = get_json(create_member(booking.shipper, role).get(f"/bookings/{booking.id}"))

    assert body["allowedActions"] == []


def test_shippers_on_one_voyage_see_nothing_of_each_other():
    carrier = create_admin()
    voyage = create_published_voyage(carrier)
    own = create_booking("confirmed", carrier=carrier, voyage=voyage)
    other = create_booking(
        "confirmed", shipper=create_shipper("Nusa Agri"), carrier=carrier, voyage=voyage
    )

    assert list_booking_ids(own.shipper, voyageId=voyage["id"]) == [own.id]
    assert list_booking_ids(own.shipper, cargoOrderId=other.cargo_order_id) == []
    assert get_error(own.shipper.get(f"/bookings/{other.id}")) == (404, "not_found")
    assert get_error(other.send_action(own.shipper, "cancel")) == (404, "not_found")
    assert get_error(own.shipper.get(f"/cargo-orders/{other.cargo_order_id}"))[0] == 404
    assert "Nusa" not in own.shipper.get(f"/voyages/{voyage['id']}").text
