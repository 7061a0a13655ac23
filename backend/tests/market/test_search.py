from dataclasses import replace
from datetime import timedelta

from keelway.core.money import Currency
from keelway.market import search
from keelway.market.schemas import ListingPage
from keelway.organizations.models import VerificationStatus
from keelway.organizations.verification import change_verification_status
from tests.market.factories import (
    Source,
    create_listing,
    get_future_date,
    search_source_ids,
    write_listing,
)
from tests.organizations.factories import create_admin
from tests.support.application import call_service, record_statements
from tests.support.client import get_json


def test_page_has_exactly_the_fields_of_its_schema():
    owner = create_admin()
    create_listing(owner)

    page = get_json(owner.get("/market/vessels"))

    assert ListingPage.model_validate(page).model_dump(mode="json", by_alias=True) == page


def test_search_takes_two_statements():
    owner = create_admin()
    for _ in range(3):
        create_listing(owner)

    with record_statements() as statements:
        get_json(owner.get("/market/vessels", nearPort="BRSSZ", vesselType="bulk"))

    assert len(statements) == 2


def test_radius_reaches_across_the_antimeridian():
    owner = create_admin()
    apia = create_listing(owner, load_port="WSAPW")

    assert search_source_ids(owner, nearPort="FJSUV", radiusNm=700) == [apia.id]


def test_text_matches_a_port_alias():
    owner = create_admin()
    busan = create_listing(owner, load_port="KRPUS")
    create_listing(owner)

    assert search_source_ids(owner, text="pusan") == [busan.id]


def test_laycan_order_ends_with_vessels_that_have_no_window():
    owner = create_admin()
    undated = create_listing(owner, kind="vessel", start=None)
    later = create_listing(owner, start=get_future_date(20))
    sooner = create_listing(owner, start=get_future_date(5))

    assert search_source_ids(owner) == [sooner.id, later.id, undated.id]


def test_vessel_rates_ascend_within_each_currency():
    owner = create_admin()
    euro = create_listing(owner, rate=5, currency=Currency.EUR)
    high, low = create_listing(owner, rate=30), create_listing(owner, rate=20)

    assert search_source_ids(owner, sort="rate") == [low.id, high.id, euro.id]


def test_cargo_rates_descend():
    owner = create_admin()
    low, high = (create_listing(owner, kind="cargo", rate=rate) for rate in (20, 30))

    assert search_source_ids(owner, "cargo", sort="rate") == [high.id, low.id]


def test_listing_leaves_when_its_dates_have_passed(clock):
    owner = create_admin()
    create_listing(owner, start=get_future_date(1), day_count=1)

    clock.offset += timedelta(days=3)

    assert search_source_ids(owner) == []


def test_listing_leaves_when_its_organization_loses_verification():
    owner = create_admin()
    create_listing(owner)

    call_service(change_verification_status, owner.org_id, VerificationStatus.REJECTED, None)

    assert search_source_ids(create_admin()) == []


def test_text_finds_a_renamed_listing_only_by_its_new_name():
    owner = create_admin()
    source = Source(owner.org_id, "voyage", title="Baltic Heron")
    call_service(write_listing, source)

    call_service(write_listing, replace(source, title="Cape Pearl"))

    assert search_source_ids(owner, text="pearl") == [source.id]
    assert search_source_ids(owner, text="heron") == []


def test_common_word_finds_the_same_listings_as_a_rare_one(monkeypatch):
    owner = create_admin()
    sources = [Source(owner.org_id, "voyage", title=title) for title in ("Heron", "Pearl")]
    call_service(lambda: [write_listing(source) for source in sources])
    monkeypatch.setattr(search, "COMMON_WORD_LISTING_COUNT", 1)

    assert search_source_ids(owner, text="heron") == [sources[0].id]
