"""Locates a position along a planned route."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from keelway.ports.distance import Position
from keelway.sea_routes.geometry import calculate_distances_nm, convert_to_vectors, densify_path
from keelway.tracking.route_cache import Waypoints, cache_short_routes

STEP_NM = 20
# A vessel off the route is assumed to rejoin it this many times its offset further on.
REJOIN_FACTOR = 3


@dataclass(frozen=True)
class RouteLocation:
    remaining_nm: float
    next_waypoint_index: int


class MeasuredRoute:
    def __init__(self, waypoints: Sequence[Position]) -> None:
        self._points, self._waypoint_indexes = densify_path(convert_to_vectors(waypoints), STEP_NM)
        step_lengths_nm = calculate_distances_nm(self._points[:-1], self._points[1:])
        self._sailed_nm = np.concatenate([[0], np.cumsum(step_lengths_nm)])
        self.length_nm = float(self._sailed_nm[-1])

    def locate_position(self, position: Position) -> RouteLocation:
        [point] = convert_to_vectors([position])
        nearest_index = int((self._points @ point).argmax())
        offset_nm = calculate_distances_nm(self._points[nearest_index], point)
        rejoin_nm = self._sailed_nm[nearest_index] + REJOIN_FACTOR * offset_nm
        rejoin_index = min(int(np.searchsorted(self._sailed_nm, rejoin_nm)), len(self._points) - 1)
        approach_nm = calculate_distances_nm(self._points[rejoin_index], point)
        remaining_nm = approach_nm + self.length_nm - self._sailed_nm[rejoin_index]
        return RouteLocation(
            float(remaining_nm), int(np.searchsorted(self._waypoint_indexes, rejoin_index))
        )


@cache_short_routes
def measure_route(waypoints: Waypoints) -> MeasuredRoute:
    return MeasuredRoute(waypoints)
