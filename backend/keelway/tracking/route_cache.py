from collections.abc import Callable
from functools import lru_cache, wraps
from typing import TypeVar

from keelway.ports.distance import Position

ResultT = TypeVar("ResultT")
Waypoints = tuple[Position, ...]

MAX_CACHED_ROUTE_COUNT = 1024
# A plan can have 10,000 waypoints, and each saved version would keep megabytes in the cache.
MAX_CACHED_WAYPOINT_COUNT = 500


def cache_short_routes(function: Callable[[Waypoints], ResultT]) -> Callable[[Waypoints], ResultT]:
    """Like `lru_cache`, for routes of at most `MAX_CACHED_WAYPOINT_COUNT` waypoints."""
    cached_function = lru_cache(maxsize=MAX_CACHED_ROUTE_COUNT)(function)

    @wraps(function)
    def get_result(waypoints: Waypoints) -> ResultT:
        is_short = len(waypoints) <= MAX_CACHED_WAYPOINT_COUNT
        return cached_function(waypoints) if is_short else function(waypoints)

    return get_result
