from datetime import timedelta
from decimal import Decimal

import pytest

from keelway.core.clock import get_now
from keelway.core.database import get_entity, lock_entity
from keelway.core.money import Currency
from keelway.organizations.models import VerificationStatus
from keelway.organizations.verification import change_verification_status
from keelway.voyages.access import add_voyage_party, set_voyage_following
from keelway.voyages.lifecycle import reserve_voyage_tonnage, set_latest_position
from keelway.voyages.models import LatestPosition, PositionSource, Voyage
from keelway.voyages.offerings import create_voyage_for_booking
from tests.organizations.factories import create_admin
from tests.support.application import call_service, record_statements
from tests.support.client import get_error, get_json
from tests.voyages.factories import create_draft_voyage, create_published_voyage, format_date_in


def store_position(voyage_id):
    position = LatestPosition(-23.9, -46.3, 12.4, 26, get_now(), PositionSource.MANUAL)
    set_latest_position(lock_entity(Voyage, voyage_id), position, get_now(), 2520)


def list_voyage_ids(client, **query):
    return [voyage["id"] for voyage in get_json(client.get("/voyages", **query))["items"]]


def test_draft_is_hidden_from_other_organizations():
    voyage = create_draft_voyage(create_admin())

    assert create_admin("Visitor").get(f"/voyages/{voyage['id']}").status_code == 404


def test_visitor_may_book_and_sees_no_operations():
    voyage_id = create_published_voyage(create_admin())["id"]
    call_service(store_position, voyage_id)

    voyage = get_json(create_admin("Visitor").get(f"/voyages/{voyage_id}"))

    assert voyage["allowedActions"] == ["book", "enquire"]
    assert [voyage[name] for name in ("latestPosition", "etaAt", "remainingNm")] == [None] * 3
    assert voyage["statusEvents"] == []


def test_following_party_sees_the_position():
    voyage_id = create_published_voyage(create_admin())["id"]
    shipper = create_admin("Shipper")
    call_service(store_position, voyage_id)
    call_service(set_voyage_following, voyage_id, shipper.org_id, True)

    voyage = get_json(shipper.get(f"/voyages/{voyage_id}"))

    assert (voyage["latestPosition"]["speedKn"], voyage["remainingNm"]) == (12.4, 2520)


@pytest.mark.parametrize("cause", ["closed", "full", "expired", "unverified"])
def test_voyage_off_the_market_is_visible_only_to_parties(cause, clock):
    carrier, party, visitor = create_admin(), create_admin("Party"), create_admin("Visitor")
    voyage_id = create_published_voyage(carrier, capacityT=500)["id"]
    path = f"/voyages/{voyage_id}"
    call_service(add_voyage_party, voyage_id, party.org_id)

    match cause:
        case "closed":
            carrier.post(f"{path}/close")
        case "full":
            call_service(lambda: reserve_voyage_tonnage(lock_entity(Voyage, voyage_id), 500))
        case "expired":
            clock.offset = timedelta(days=16)
        case "unverified":
            call_service(
                change_verification_status, carrier.org_id, VerificationStatus.REJECTED, None
            )

    assert get_json(visitor.get("/market/vessels"))["items"] == []
    assert visitor.get(path).status_code == 404
    assert get_json(party.get(path))["allowedActions"] == []


@pytest.mark.parametrize("action", ["publish", "close"])
def test_only_the_carrier_changes_a_voyage(action):
    voyage = create_published_voyage(create_admin())

    assert create_admin("Visitor").post(f"/voyages/{voyage['id']}/{action}").status_code == 404


def test_only_the_carrier_edits_a_voyage():
    voyage = create_published_voyage(create_admin())

    response = create_admin("Visitor").patch(f"/voyages/{voyage['id']}", {"ratePerT": "1.00"})

    assert response.status_code == 404


def test_voyage_created_for_a_booking_is_never_published():
    carrier = create_admin()
    template_id = create_draft_voyage(carrier)["id"]

    def create_voyage():
        template = get_entity(Voyage, template_id)
        terms = {"capacity_t": Decimal(10), "rate_per_t": Decimal(20), "currency": Currency.USD}
        return create_voyage_for_booking(template.vessel, template, **terms, actor_id=None).id

    response = carrier.post(f"/voyages/{call_service(create_voyage)}/publish")

    assert get_error(response) == (409, "voyage_private")


def test_list_has_own_and_followed_voyages_newest_first():
    carrier, broker = create_admin(), create_admin("Broker")
    followed, enquired = create_published_voyage(carrier), create_published_voyage(carrier)
    own = create_draft_voyage(broker)
    call_service(set_voyage_following, followed["id"], broker.org_id, True)
    call_service(add_voyage_party, followed["id"], broker.org_id)
    call_service(add_voyage_party, enquired["id"], broker.org_id)

    assert list_voyage_ids(broker) == [own["id"], followed["id"]]
    assert list_voyage_ids(broker, isOwn="true") == [own["id"]]


def test_list_filters_by_group_and_vessel():
    carrier = create_admin()
    draft, published = create_draft_voyage(carrier), create_published_voyage(carrier)

    assert list_voyage_ids(carrier, group="upcoming") == [published["id"]]
    assert list_voyage_ids(carrier, vesselId=draft["vesselId"]) == [draft["id"]]


def test_current_voyages_page_by_earliest_laycan():
    carrier = create_admin()
    second, first, third = (
        create_draft_voyage(carrier, laycanStart=format_date_in(days))["id"] for days in (5, 2, 8)
    )

    page = get_json(carrier.get("/voyages", group="current", limit=2))

    assert [voyage["id"] for voyage in page["items"]] == [first, second]
    assert list_voyage_ids(carrier, group="current", cursor=page["nextCursor"]) == [third]


def test_list_takes_two_statements():
    carrier = create_admin()
    for _ in range(3):
        create_published_voyage(carrier)

    with record_statements() as statements:
        carrier.get("/voyages")

    assert len(statements) == 2
