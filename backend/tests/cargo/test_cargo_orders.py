import pytest

from keelway.cargo.access import add_cargo_order_party
from tests.cargo.factories import (
    build_cargo_order_body,
    create_draft_cargo_order,
    create_open_cargo_order,
)
from tests.organizations.factories import create_admin, create_member
from tests.support.application import call_service, record_statements
from tests.support.client import get_error, get_json
from tests.voyages.factories import format_date_in


def list_market_cargo():
    return get_json(create_admin("Visitor").get("/market/cargo"))["items"]


def test_new_order_is_a_private_draft():
    order = create_draft_cargo_order(create_admin())

    assert (order["status"], order["visibility"], order["targetRate"]) == ("draft", "private", None)


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"commodity": " "}, "commodity"),
        ({"quantityT": 0}, "quantityT"),
        ({"packaging": "crates"}, "packaging"),
        ({"targetRate": "1.005"}, "targetRate"),
        ({"dischargePort": "BRSSZ"}, "dischargePort"),
        ({"laycanEnd": "2020-01-01"}, "laycanEnd"),
    ],
)
def test_create_order_names_the_invalid_field(overrides, field):
    response = create_admin().post("/cargo-orders", build_cargo_order_body(**overrides))

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_only_an_open_market_order_is_listed():
    shipper = create_admin()
    create_draft_cargo_order(shipper, visibility="market")
    create_open_cargo_order(shipper, visibility="private")
    order = create_open_cargo_order(shipper, visibility="market")

    assert [listing["id"] for listing in list_market_cargo()] == [order["id"]]


def test_unverified_organization_cannot_open_a_market_order():
    shipper = create_admin(is_verified=False)
    order = create_draft_cargo_order(shipper, visibility="market")

    response = shipper.post(f"/cargo-orders/{order['id']}/open")

    assert get_error(response) == (403, "verification_required")


def test_unverified_organization_cannot_move_a_private_order_to_the_market():
    shipper = create_admin(is_verified=False)
    order = create_open_cargo_order(shipper)

    response = shipper.patch(f"/cargo-orders/{order['id']}", {"visibility": "market"})

    assert get_error(response) == (403, "verification_required")


def test_open_fails_when_laycan_has_passed():
    shipper = create_admin()
    order = create_draft_cargo_order(
        shipper, laycanStart=format_date_in(-5), laycanEnd=format_date_in(-1)
    )

    assert "laycanEnd" in shipper.post(f"/cargo-orders/{order['id']}/open").json["fields"]


def test_closed_order_is_off_the_market_and_still_open():
    shipper = create_admin()
    order = create_open_cargo_order(shipper, visibility="market")

    closed = get_json(shipper.post(f"/cargo-orders/{order['id']}/close"))

    assert (closed["status"], list_market_cargo()) == ("open", [])


def test_reopen_lists_the_order():
    shipper = create_admin()
    order = create_open_cargo_order(shipper)

    shipper.post(f"/cargo-orders/{order['id']}/reopen")

    assert len(list_market_cargo()) == 1


def test_patch_updates_the_listing():
    shipper = create_admin()
    order = create_open_cargo_order(shipper, visibility="market", targetRate="20.00")

    shipper.patch(f"/cargo-orders/{order['id']}", {"quantityT": 2500, "targetRate": None})

    [listing] = list_market_cargo()
    assert (listing["availableT"], listing["ratePerT"]) == (2500, None)


def test_private_order_is_hidden_from_other_organizations():
    order = create_open_cargo_order(create_admin())

    assert create_admin("Visitor").get(f"/cargo-orders/{order['id']}").status_code == 404


def test_visitor_may_offer_a_vessel_for_a_market_order():
    order = create_open_cargo_order(create_admin(), visibility="market", targetRate="20.00")

    seen = get_json(create_admin("Visitor").get(f"/cargo-orders/{order['id']}"))

    assert (seen["allowedActions"], seen["targetRate"]) == (["offer_vessel"], "20.00")


def test_party_sees_a_private_order_without_target_rate_or_history():
    order = create_open_cargo_order(create_admin(), targetRate="20.00")
    carrier = create_admin("Carrier")
    call_service(add_cargo_order_party, order["id"], carrier.org_id)

    seen = get_json(carrier.get(f"/cargo-orders/{order['id']}"))

    assert (seen["targetRate"], seen["statusEvents"]) == (None, [])


@pytest.mark.parametrize("action", ["open", "close", "reopen", "repost"])
def test_only_the_shipper_changes_an_order(action):
    order = create_open_cargo_order(create_admin(), visibility="market")

    assert create_admin("Visitor").post(f"/cargo-orders/{order['id']}/{action}").status_code == 404


def test_viewer_has_no_actions():
    shipper = create_admin()
    path = f"/cargo-orders/{create_open_cargo_order(shipper)['id']}"

    assert get_json(create_member(shipper, "viewer").get(path))["allowedActions"] == []


def test_list_has_own_orders_of_the_group():
    shipper = create_admin()
    create_open_cargo_order(create_admin("Other"), visibility="market")
    create_draft_cargo_order(shipper)
    order = create_open_cargo_order(shipper)

    items = get_json(shipper.get("/cargo-orders", group="open"))["items"]

    assert [item["id"] for item in items] == [order["id"]]


def test_list_takes_two_statements():
    shipper = create_admin()
    for _ in range(3):
        create_open_cargo_order(shipper, visibility="market")

    with record_statements() as statements:
        shipper.get("/cargo-orders")

    assert len(statements) == 2
