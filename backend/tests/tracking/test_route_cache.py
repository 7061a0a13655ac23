from keelway.tracking.route_cache import MAX_CACHED_WAYPOINT_COUNT
from keelway.tracking.route_progress import measure_route


def build_waypoints(waypoint_count):
    return tuple((0.0, index / 100) for index in range(waypoint_count))


def test_short_route_is_measured_once():
    waypoints = build_waypoints(MAX_CACHED_WAYPOINT_COUNT)

    assert measure_route(waypoints) is measure_route(waypoints)


def test_long_route_is_not_kept_in_memory():
    waypoints = build_waypoints(MAX_CACHED_WAYPOINT_COUNT + 1)

    assert measure_route(waypoints) is not measure_route(waypoints)
