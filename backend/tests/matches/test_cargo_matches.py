import pytest

from tests.cargo.factories import create_open_cargo_order
from tests.fleet.factories import create_vessel
from tests.matches.factories import build_window, create_open_vessel, list_matches
from tests.organizations.factories import create_admin
from tests.support.client import get_json
from tests.voyages.factories import create_published_voyage, format_date_in


def create_market_cargo(**overrides):
    return create_open_cargo_order(create_admin(), visibility="market", **overrides)


def test_vessel_matches_cargo_near_each_window():
    owner = create_admin()
    santos_order = create_market_cargo()
    dates = {"laycanStart": format_date_in(40), "laycanEnd": format_date_in(45)}
    antwerp_order = create_market_cargo(loadPort="BEANR", dischargePort="SGSIN", **dates)
    vessel = create_open_vessel(owner, build_window(), build_window("NLRTM", 38, 42))

    order_ids = [match["listing"]["id"] for match in list_matches(owner, "vessels", vessel)]

    assert order_ids == [santos_order["id"], antwerp_order["id"]]


def test_published_voyage_can_be_offered_for_its_match():
    owner = create_admin()
    create_market_cargo()

    [match] = list_matches(owner, "voyages", create_published_voyage(owner))

    assert match["allowedActions"] == ["offer"]


@pytest.mark.parametrize(
    "overrides",
    [
        {"quantityT": 5001},
        {"packaging": "liquid"},
        {"dischargePort": "SGSIN"},
        {"loadPort": "ARBUE"},
    ],
)
def test_unsuitable_cargo_does_not_match_a_voyage(overrides):
    owner = create_admin()
    create_market_cargo(**overrides)

    assert list_matches(owner, "voyages", create_published_voyage(owner)) == []


def test_vessel_without_windows_is_not_matchable():
    owner = create_admin()
    create_market_cargo()

    result = get_json(owner.get(f"/vessels/{create_vessel(owner)['id']}/matches"))

    assert (result["items"], result["isMatchable"]) == ([], False)


def test_matches_of_another_organizations_vessel_are_not_found():
    vessel = create_open_vessel(create_admin())

    assert create_admin().get(f"/vessels/{vessel['id']}/matches").status_code == 404
