import pytest

from keelway.ports.catalog import get_port, load_ports
from keelway.sea_routes.geometry import convert_to_degrees, convert_to_vectors, densify_path
from keelway.sea_routes.land_mask import is_land
from keelway.sea_routes.lanes import Canal
from keelway.sea_routes.routing import calculate_sea_route


def calculate_route(from_port, to_port, *closed_canals):
    return calculate_sea_route(
        get_port(from_port).position, get_port(to_port).position, closed_canals
    )


def sample_every_mile(route):
    """Return latitudes and longitudes along the great circles of `route`."""
    return convert_to_degrees(densify_path(convert_to_vectors(route.waypoints), 1)[0])


def test_yokohama_to_los_angeles_is_within_3_percent_of_the_published_distance():
    assert calculate_route("JPYOK", "USLAX").distance_nm == pytest.approx(4839, rel=0.03)


@pytest.mark.parametrize("closed_canals", [(), (Canal.SUEZ,), tuple(Canal)])
def test_rotterdam_to_yokohama_does_not_cross_the_arctic(closed_canals):
    lats, _ = sample_every_mile(calculate_route("NLRTM", "JPYOK", *closed_canals))

    assert lats.max() < 60


def test_arctic_port_is_reachable():
    assert 1500 < calculate_route("NLRTM", "RUMMK").distance_nm < 1750


def test_route_keeps_out_of_the_southern_ocean():
    lats, _ = sample_every_mile(calculate_route("ARROS", "CNQDG"))

    assert lats.min() > -51


def test_route_across_the_antimeridian_takes_the_short_way():
    route = calculate_route("FJSUV", "WSAPW")

    assert all(abs(lon) > 170 for lon in sample_every_mile(route)[1])
    assert all(abs(lon) <= 180 for _, lon in route.waypoints)


@pytest.mark.parametrize(
    ("from_port", "to_port", "canal"),
    [("EGPSD", "EGSUZ", Canal.SUEZ), ("PAONX", "PABLB", Canal.PANAMA)],
)
def test_closed_canal_sends_its_own_ports_around_the_continent(from_port, to_port, canal):
    assert calculate_route(from_port, to_port).distance_nm < 120
    assert calculate_route(from_port, to_port, canal).distance_nm > 10_000


@pytest.mark.parametrize(
    ("from_port", "to_port", "min_distance_nm"), [("ITVCE", "GRPIR", 820), ("INTUT", "INMAA", 700)]
)
def test_route_avoids_passages_too_small_for_cargo_ships(from_port, to_port, min_distance_nm):
    assert calculate_route(from_port, to_port).distance_nm > min_distance_nm


@pytest.mark.parametrize(
    ("from_port", "to_port"),
    [("BRSSZ", "NLRTM"), ("AUPHE", "CNQDG"), ("ESBIO", "ESBCN"), ("CAVAN", "USSEA")],
)
def test_route_stays_off_land_outside_its_ports(from_port, to_port):
    lats, lons = sample_every_mile(calculate_route(from_port, to_port))

    assert is_land(lats[30:-30], lons[30:-30]).sum() <= 2


def test_long_route_has_few_enough_waypoints_to_edit():
    assert len(calculate_route("NLRTM", "JPYOK").waypoints) <= 35


def test_great_lakes_port_is_reached_along_the_seaway():
    route = calculate_route("USDLH", "CAMTR")

    assert route.inland_nm == 0
    assert route.distance_nm == pytest.approx(1165, rel=0.05)


def test_river_port_beyond_the_lanes_reports_its_inland_distance():
    assert calculate_route("DEDUI", "GBFXT").inland_nm > 50


def test_neighboring_ports_are_joined_without_a_detour_to_a_lane():
    assert calculate_route("USLAX", "USLGB").distance_nm < 6


def test_route_from_a_port_to_itself_has_no_length():
    assert calculate_route("SGSIN", "SGSIN").distance_nm == 0


@pytest.mark.parametrize("code", list(load_ports())[::300])
def test_port_is_reachable_with_both_canals_closed(code):
    route = calculate_route(code, "SGSIN", *Canal)

    assert route.waypoints[0] == get_port(code).position
    assert route.waypoints[-1] == get_port("SGSIN").position
