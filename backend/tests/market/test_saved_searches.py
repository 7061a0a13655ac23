from dataclasses import replace

from tests.market.factories import create_listing, write_listing
from tests.organizations.factories import create_admin, create_member
from tests.support.application import call_service
from tests.support.client import get_json


def save_search(client, **filters):
    body = {"name": "From Santos", "tab": "vessels", "filters": filters}
    return get_json(client.post("/saved-searches", body))


def list_searches(client):
    return get_json(client.get("/saved-searches"))["items"]


def list_alerted_ids(client):
    return [item["entityId"] for item in get_json(client.get("/notifications"))["items"]]


def test_saved_search_keeps_its_filters():
    shipper = create_admin()

    save_search(shipper, nearPort="BRSSZ", minDwt=20000)

    [search] = list_searches(shipper)
    assert (search["filters"]["minDwt"], search["ports"][0]["name"]) == (20000, "Santos")


def test_saved_search_can_be_renamed():
    shipper = create_admin()

    shipper.patch(f"/saved-searches/{save_search(shipper)['id']}", {"name": "Grain"})

    assert list_searches(shipper)[0]["name"] == "Grain"


def test_saved_search_can_be_deleted():
    shipper = create_admin()

    shipper.delete(f"/saved-searches/{save_search(shipper)['id']}")

    assert list_searches(shipper) == []


def test_colleague_cannot_delete_a_saved_search():
    shipper = create_admin()
    colleague = create_member(shipper, "admin")

    assert colleague.delete(f"/saved-searches/{save_search(shipper)['id']}").status_code == 404


def test_only_a_matching_listing_alerts():
    shipper, owner = create_admin(), create_admin()
    save_search(shipper, nearPort="BRSSZ", minDwt=20000)

    match = create_listing(owner, load_port="BRPNG")
    create_listing(owner, load_port="NLRTM")
    create_listing(owner, dwt=10_000)
    create_listing(owner, kind="cargo")

    assert list_alerted_ids(shipper) == [match.id]


def test_two_matching_searches_alert_once():
    shipper = create_admin()
    save_search(shipper)
    save_search(shipper, loadPort="BRSSZ")

    listing = create_listing(create_admin())

    assert list_alerted_ids(shipper) == [listing.id]


def test_edited_listing_does_not_alert_again():
    shipper = create_admin()
    save_search(shipper)
    listing = create_listing(create_admin())

    call_service(write_listing, replace(listing, rate=25))

    assert list_alerted_ids(shipper) == [listing.id]


def test_own_listing_does_not_alert():
    owner = create_admin()
    save_search(owner)

    create_listing(owner)

    assert list_alerted_ids(owner) == []


def test_listing_of_an_unverified_organization_does_not_alert():
    shipper = create_admin()
    save_search(shipper)

    create_listing(create_admin(is_verified=False))

    assert list_alerted_ids(shipper) == []
