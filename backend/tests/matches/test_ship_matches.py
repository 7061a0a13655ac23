"""The default cargo is 1,000 t in bulk from Santos to Rotterdam, with a laycan on days 10 to 15."""

from datetime import timedelta

import pytest

from keelway.matches.ranking import MAX_MATCH_COUNT
from tests.cargo.factories import create_draft_cargo_order, create_open_cargo_order
from tests.market.factories import create_listing, get_source_id
from tests.matches.factories import build_window, create_open_vessel, list_matches
from tests.organizations.factories import create_admin, create_member
from tests.support.application import record_statements
from tests.support.client import get_json
from tests.voyages.factories import create_published_voyage, format_date_in


def match_new_cargo(**overrides):
    shipper = create_admin()
    return list_matches(shipper, "cargo-orders", create_open_cargo_order(shipper, **overrides))


def test_matches_rank_by_distance_with_voyages_first():
    owner = create_admin()
    distant_vessel = create_open_vessel(owner, build_window("ARBUE"))
    local_vessel = create_open_vessel(owner)
    voyage = create_published_voyage(owner)

    source_ids = [get_source_id(match["listing"]) for match in match_new_cargo()]

    assert source_ids == [voyage["id"], local_vessel["id"], distant_vessel["id"]]


def test_reason_states_the_sea_distance_and_the_arrival():
    owner = create_admin()
    create_open_vessel(owner, build_window("BRPNG", from_day=7))
    route = get_json(owner.get("/sea-routes", fromPort="BRPNG", toPort="BRSSZ"))

    [match] = match_new_cargo()

    assert match["reason"] == {
        "loadDistanceNm": round(route["distanceNm"]),
        "dischargeDistanceNm": None,
        "arrivalDate": format_date_in(8),
        "daysBeforeLaycan": 2,
    }


def test_vessel_across_a_continent_does_not_match():
    # Valparaíso is 1,400 nm from Santos by great circle, and over 3,000 nm by sea.
    create_open_vessel(create_admin(), build_window("CLVAP", from_day=0))

    assert match_new_cargo() == []


@pytest.mark.parametrize(
    ("from_day", "to_day", "match_count"), [(14, 20, 1), (15, 20, 0), (1, 9, 1), (1, 8, 0)]
)
def test_vessel_one_day_away_must_arrive_within_the_laycan(from_day, to_day, match_count):
    create_open_vessel(create_admin(), build_window("BRPNG", from_day, to_day))

    assert len(match_new_cargo()) == match_count


def test_window_that_has_begun_departs_today(clock):
    create_open_vessel(create_admin(), build_window(from_day=0, to_day=14))
    clock.advance_and_run_jobs(timedelta(days=3))

    [match] = match_new_cargo()

    assert match["reason"]["arrivalDate"] == format_date_in(0)


@pytest.mark.parametrize("overrides", [{"type": "tanker"}, {"dwt": 999}, {"availability": []}])
def test_unsuitable_vessel_does_not_match(overrides):
    create_open_vessel(create_admin(), **overrides)

    assert match_new_cargo() == []


@pytest.mark.parametrize("overrides", [{"capacityT": 999}, {"dischargePort": "SGSIN"}])
def test_unsuitable_voyage_does_not_match(overrides):
    create_published_voyage(create_admin(), **overrides)

    assert match_new_cargo() == []


def test_vessel_with_two_windows_matches_once_by_the_nearer():
    create_open_vessel(create_admin(), build_window("BRPNG", 8, 10), build_window("BRSSZ", 12, 14))

    assert [match["listing"]["loadPort"] for match in match_new_cargo()] == ["BRSSZ"]


def test_own_vessel_does_not_match():
    owner = create_admin()
    create_open_vessel(owner)

    assert list_matches(owner, "cargo-orders", create_open_cargo_order(owner)) == []


def test_only_a_voyage_between_the_same_ports_can_be_booked():
    owner = create_admin()
    create_published_voyage(owner)
    create_published_voyage(owner, dischargePort="BEANR")

    actions = [match["allowedActions"] for match in match_new_cargo()]

    assert actions == [["enquire", "book"], ["enquire"]]


def test_viewer_has_no_actions():
    shipper = create_admin()
    create_open_vessel(create_admin())
    order = create_open_cargo_order(shipper)

    [match] = list_matches(create_member(shipper, "viewer"), "cargo-orders", order)

    assert match["allowedActions"] == []


def test_draft_has_matches_without_actions():
    shipper = create_admin()
    create_open_vessel(create_admin())

    [match] = list_matches(shipper, "cargo-orders", create_draft_cargo_order(shipper))

    assert match["allowedActions"] == []


def test_matches_of_another_organizations_cargo_are_not_found():
    order = create_open_cargo_order(create_admin(), visibility="market")

    assert create_admin().get(f"/cargo-orders/{order['id']}/matches").status_code == 404


def test_search_stops_at_the_first_band_with_enough_candidates():
    owner, shipper = create_admin(), create_admin()
    for _ in range(40):
        create_listing(owner)
    order = create_open_cargo_order(shipper)

    with record_statements() as statements:
        matches = list_matches(shipper, "cargo-orders", order)

    assert (len(matches), len(statements)) == (MAX_MATCH_COUNT, 3)
