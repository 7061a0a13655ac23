"""Search, matches and alerts all show a public record, and none shows any other."""

import pytest

from keelway.organizations.models import VerificationStatus
from keelway.organizations.verification import change_verification_status
from tests.cargo.factories import create_draft_cargo_order, create_open_cargo_order
from tests.market.factories import get_source_id, search_source_ids
from tests.matches.factories import create_open_vessel, list_matches
from tests.organizations.factories import create_admin
from tests.support.application import call_service
from tests.support.client import get_json
from tests.voyages.factories import create_draft_voyage, create_published_voyage


def create_observer():
    """Return a function that lists the ids in an organization's search, matches and alerts."""
    client = create_admin()
    order = create_open_cargo_order(client, visibility="private")
    vessel = create_open_vessel(client, listed=False)
    for tab in ("vessels", "cargo"):
        get_json(client.post("/saved-searches", {"name": "All", "tab": tab, "filters": {}}))

    def list_visible_ids():
        matches = list_matches(client, "cargo-orders", order) + list_matches(
            client, "vessels", vessel
        )
        return {
            "search": search_source_ids(client, "vessels") + search_source_ids(client, "cargo"),
            "matches": [get_source_id(match["listing"]) for match in matches],
            "alerts": [
                item["entityId"]
                for item in get_json(client.get("/notifications"))["items"]
                if item["kind"].startswith("market.")
            ],
        }

    return list_visible_ids


def create_market_cargo(client):
    return create_open_cargo_order(client, visibility="market")


PUBLIC_RECORD_FACTORIES = [create_market_cargo, create_published_voyage, create_open_vessel]


@pytest.mark.parametrize("create_record", PUBLIC_RECORD_FACTORIES)
def test_public_record_appears_everywhere(create_record):
    list_visible_ids = create_observer()

    ids = [create_record(create_admin())["id"]]

    assert list_visible_ids() == {"search": ids, "matches": ids, "alerts": ids}


def test_private_cargo_drafts_and_unlisted_vessels_appear_nowhere():
    list_visible_ids = create_observer()
    client = create_admin()

    create_open_cargo_order(client, visibility="private")
    create_draft_cargo_order(client, visibility="market")
    create_draft_voyage(client)
    create_open_vessel(client, listed=False)

    assert list_visible_ids() == {"search": [], "matches": [], "alerts": []}


def test_unverified_organization_appears_nowhere():
    list_visible_ids = create_observer()
    client = create_admin(is_verified=False)

    client.post(f"/cargo-orders/{create_draft_cargo_order(client, visibility='market')['id']}/open")
    client.post(f"/voyages/{create_draft_voyage(client)['id']}/publish")
    client.patch(f"/vessels/{create_open_vessel(client, listed=False)['id']}", {"listed": True})

    assert list_visible_ids() == {"search": [], "matches": [], "alerts": []}


@pytest.mark.parametrize("create_record", PUBLIC_RECORD_FACTORIES)
def test_record_leaves_search_and_matches_with_its_verification(create_record):
    list_visible_ids = create_observer()
    client = create_admin()
    create_record(client)

    call_service(change_verification_status, client.org_id, VerificationStatus.REJECTED, None)

    visible_ids = list_visible_ids()
    assert (visible_ids["search"], visible_ids["matches"]) == ([], [])
