"""The route calculation: port approaches, then shipping lanes, then shortcuts."""

from collections.abc import Collection
from dataclasses import dataclass

from keelway.ports.distance import Position, calculate_great_circle_nm, calculate_path_nm
from keelway.sea_routes.approach import Approach
from keelway.sea_routes.detours import add_detours
from keelway.sea_routes.geometry import convert_to_degrees, convert_to_vectors
from keelway.sea_routes.lanes import Canal, find_lane_path, load_lane_network
from keelway.sea_routes.shortcuts import shorten_path

# A shorter way over land is only the imprecision of the port's position and of the land mask.
_MIN_INLAND_NM = 10


@dataclass(frozen=True, slots=True)
class SeaRoute:
    waypoints: tuple[Position, ...]
    """(latitude, longitude) pairs joined by great circles, from one port to the other."""
    inland_nm: float = 0.0
    """The part that is a straight line to a river or lake port which no lane reaches."""

    @property
    def distance_nm(self) -> float:
        return round(calculate_path_nm(self.waypoints), 1)


def calculate_sea_route(
    start: Position, end: Position, closed_canals: Collection[Canal] = ()
) -> SeaRoute:
    if start == end:
        return SeaRoute((start, end))
    departure, arrival = Approach(start), Approach(end)
    inland_nm = sum(
        side.inland_nm for side in (departure, arrival) if side.inland_nm > _MIN_INLAND_NM
    )
    direct_nm = calculate_great_circle_nm(start, end)
    if direct_nm <= departure.inland_nm + arrival.inland_nm:
        return SeaRoute((start, end), round(min(inland_nm, direct_nm), 1))

    path = [start, *_find_water_path(departure, arrival, closed_canals), end]
    lats, lons = convert_to_degrees(shorten_path(convert_to_vectors(path))[1:-1])
    turns = zip(lats.round(4).tolist(), lons.round(4).tolist(), strict=True)
    return SeaRoute((start, *turns, end), round(inland_nm, 1))


def _find_water_path(
    departure: Approach, arrival: Approach, closed_canals: Collection[Canal]
) -> list[Position]:
    lane_cost, nodes = find_lane_path(
        departure.lane_costs, arrival.lane_costs, arrival.entrance, closed_canals
    )
    local_cost = departure.find_cost(arrival.entrance)
    if local_cost is not None and local_cost <= lane_cost:
        return departure.grid.trace_path(arrival.entrance)
    lane = [load_lane_network().positions[node] for node in nodes]
    return [
        *departure.grid.trace_path(lane[0]),
        *add_detours(lane),
        *reversed(arrival.grid.trace_path(lane[-1])),
    ]
