import pytest
from sqlalchemy import select

from keelway.ports.catalog import get_port
from keelway.ports.distance import calculate_path_nm
from keelway.sea_routes.models import StoredSeaRoute
from tests.organizations.factories import create_user
from tests.support.application import fetch_all, record_statements
from tests.support.client import get_json
from tests.support.concurrency import run_in_parallel


def get_route(user, from_port="SGSIN", to_port="NLRTM", **options):
    return get_json(user.get("/sea-routes", fromPort=from_port, toPort=to_port, **options))


def test_route_starts_and_ends_at_its_ports():
    first, *_, last = get_route(create_user())["waypoints"]

    assert (tuple(first), tuple(last)) == (get_port("SGSIN").position, get_port("NLRTM").position)


def test_distance_is_the_great_circle_sum_over_the_waypoints():
    route = get_route(create_user())

    assert route["distanceNm"] == round(calculate_path_nm(route["waypoints"]), 1)


def test_both_directions_have_the_same_waypoints():
    user = create_user()

    assert get_route(user, "NLRTM", "SGSIN")["waypoints"] == get_route(user)["waypoints"][::-1]


@pytest.mark.parametrize(
    ("from_port", "option"), [("SGSIN", "avoidSuez"), ("USLAX", "avoidPanama")]
)
def test_avoiding_a_canal_lengthens_the_route(from_port, option):
    user = create_user()
    through_canal = get_route(user, from_port)

    around_cape = get_route(user, from_port, **{option: "true"})

    assert around_cape["distanceNm"] > through_canal["distanceNm"] + 3000


def test_repeated_request_reads_the_stored_route():
    user = create_user()
    calculated = get_route(user)

    with record_statements() as statements:
        stored = get_route(user)

    assert stored == calculated
    assert not any(statement.startswith("INSERT") for statement in statements)


def test_parallel_requests_store_one_route():
    user = create_user()

    routes = run_in_parallel([lambda: get_route(user)] * 10)

    assert routes == [routes[0]] * 10
    assert len(fetch_all(select(StoredSeaRoute))) == 1


def test_port_code_ignores_case_and_spaces():
    user = create_user()

    assert get_route(user, "sg sin") == get_route(user)


def test_unknown_port_is_refused():
    response = create_user().get("/sea-routes", fromPort="ZZZZZ", toPort="NLRTM")

    assert response.status_code == 422
    assert response.json["fields"] == {"fromPort": "Choose a port from the list."}
