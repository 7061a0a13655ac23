import pytest

from tests.bookings.factories import create_shipper
from tests.cargo.factories import create_draft_cargo_order, create_open_cargo_order
from tests.enquiries.factories import create_enquiry, post_enquiry
from tests.fleet.factories import create_vessel
from tests.organizations.factories import create_admin
from tests.support.client import get_error, get_json
from tests.voyages.factories import create_draft_voyage, create_published_voyage


def list_ids(client, box):
    return [item["id"] for item in get_json(client.get("/enquiries", box=box))["items"]]


def test_enquiry_is_in_sent_list_of_sender_and_inbox_of_recipient():
    enquiry = create_enquiry()
    expected_ids = [enquiry.body["id"]]
    assert list_ids(enquiry.shipper, "sent") == list_ids(enquiry.carrier, "inbox") == expected_ids
    assert list_ids(enquiry.shipper, "inbox") == list_ids(enquiry.carrier, "sent") == []


def test_private_order_is_visible_to_the_counterparty_only():
    enquiry = create_enquiry()
    path = f"/cargo-orders/{enquiry.body['cargoOrderId']}"
    assert enquiry.carrier.get(path).status_code == 200
    assert create_admin("Meridian Ocean").get(path).status_code == 404


def test_offered_unlisted_vessel_is_visible_to_the_shipper_only():
    shipper, carrier = create_shipper(), create_admin()
    vessel_id = create_vessel(carrier)["id"]
    order = create_open_cargo_order(shipper, visibility="market")
    body = get_json(post_enquiry(carrier, vesselId=vessel_id, cargoOrderId=order["id"]))
    assert (body["role"], body["toOrgId"]) == ("carrier", shipper.org_id)
    assert shipper.get(f"/vessels/{vessel_id}").status_code == 200
    assert create_shipper("Nusa").get(f"/vessels/{vessel_id}").status_code == 404


def test_carrier_sees_profile_of_shipper_that_named_no_cargo():
    enquiry = create_enquiry("vessel", has_cargo=False)
    profile = get_json(enquiry.carrier.get(f"/organizations/{enquiry.shipper.org_id}/profile"))
    assert profile["name"] == "Granaria Trading"


@pytest.mark.parametrize("has_cargo", [True, False])
def test_enquiry_about_own_listing_is_refused(has_cargo):
    admin = create_admin()
    order_id = create_open_cargo_order(admin, visibility="market")["id"] if has_cargo else None
    response = post_enquiry(
        admin, voyageId=create_published_voyage(admin)["id"], cargoOrderId=order_id
    )
    assert get_error(response) == (409, "own_listing")


def test_records_that_are_not_on_the_market_answer_404():
    shipper, carrier = create_shipper(), create_admin()
    vessel_id = create_vessel(carrier)["id"]
    order_id = create_open_cargo_order(shipper, visibility="private")["id"]
    responses = [
        post_enquiry(shipper, vesselId=vessel_id),
        post_enquiry(shipper, voyageId=create_draft_voyage(carrier)["id"]),
        post_enquiry(carrier, vesselId=vessel_id, cargoOrderId=order_id),
    ]
    assert [response.status_code for response in responses] == [404] * 3


def test_draft_order_cannot_be_added():
    enquiry = create_enquiry(has_cargo=False)
    body = {"cargoOrderId": create_draft_cargo_order(enquiry.shipper)["id"]}
    assert enquiry.shipper.post(f"{enquiry.path}/cargo-order", body).status_code == 422


def test_repeated_enquiry_continues_the_active_thread():
    enquiry = create_enquiry(has_cargo=False)
    repeated = get_json(post_enquiry(enquiry.shipper, voyageId=enquiry.body["voyageId"]))
    assert repeated["id"] == enquiry.body["id"]


def test_third_party_gets_404():
    enquiry = create_enquiry()
    quote = enquiry.create_quote(enquiry.carrier)
    outsider = create_shipper("Nusa")
    responses = [
        outsider.get(enquiry.path),
        outsider.get(f"{enquiry.path}/messages"),
        outsider.get(f"/quotes/{quote['id']}"),
        outsider.post(f"/quotes/{quote['id']}/accept"),
        enquiry.post_message(outsider),
        enquiry.post_quote(outsider),
    ]
    assert {response.status_code for response in responses} == {404}
