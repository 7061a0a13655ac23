import pytest

from tests.fleet.factories import build_vessel_body, create_vessel
from tests.organizations.factories import create_admin
from tests.support.client import get_error, get_json
from tests.voyages.factories import create_published_voyage


@pytest.fixture
def shipper():
    return create_admin("Granaria Trading", "shipper")


def list_market_titles(client):
    return [item["title"] for item in get_json(client.get("/market/vessels"))["items"]]


def test_unlisted_vessel_is_hidden_from_other_organizations(owner, shipper):
    vessel = create_vessel(owner)

    assert shipper.get(f"/vessels/{vessel['id']}").status_code == 404


def test_listed_vessel_can_be_read_and_booked_by_others(owner, shipper):
    vessel = create_vessel(owner, listed=True)

    response = get_json(shipper.get(f"/vessels/{vessel['id']}"))

    assert response["allowedActions"] == ["enquire", "book"]
    assert response["organization"]["isVerified"] is True


def test_listed_vessel_cannot_be_changed_by_others(owner, shipper):
    path = f"/vessels/{create_vessel(owner, listed=True)['id']}"

    responses = [shipper.patch(path, {"name": "Tern"}), shipper.post(f"{path}/archive")]

    assert [response.status_code for response in responses] == [404, 404]


def test_edit_updates_the_listing(owner, shipper):
    vessel = create_vessel(owner, listed=True)

    get_json(owner.patch(f"/vessels/{vessel['id']}", {"name": "Tern"}))

    assert list_market_titles(shipper) == ["Tern"]


def test_withdrawal_removes_the_listing(owner, shipper):
    vessel = create_vessel(owner, listed=True)

    get_json(owner.patch(f"/vessels/{vessel['id']}", {"listed": False}))

    assert list_market_titles(shipper) == []


def test_archival_removes_the_listing(owner, shipper):
    vessel = create_vessel(owner, listed=True)

    get_json(owner.post(f"/vessels/{vessel['id']}/archive"))

    assert list_market_titles(shipper) == []


def test_unverified_organization_cannot_create_a_listed_vessel():
    response = create_admin(is_verified=False).post("/vessels", build_vessel_body(listed=True))

    assert get_error(response) == (403, "verification_required")


def test_unverified_organization_cannot_offer_a_saved_vessel():
    owner = create_admin(is_verified=False)
    vessel = create_vessel(owner)

    response = owner.patch(f"/vessels/{vessel['id']}", {"listed": True})

    assert get_error(response) == (403, "verification_required")


def test_unlisted_vessel_with_a_published_voyage_is_visible_without_its_windows(owner, shipper):
    window = {"fromDate": "2090-02-01", "toDate": "2090-02-10", "openPort": "NLRTM"}
    vessel = create_vessel(owner, availability=[window])
    create_published_voyage(owner, vesselId=vessel["id"])

    response = get_json(shipper.get(f"/vessels/{vessel['id']}"))

    assert (response["availability"], response["allowedActions"]) == ([], ["enquire"])
