"""The ways between a port and the shipping lanes."""

import numpy as np

from keelway.ports.distance import Position, calculate_great_circle_nm
from keelway.sea_routes.geometry import Floats, calculate_distances_nm, convert_to_vectors
from keelway.sea_routes.grid import Grid
from keelway.sea_routes.lanes import load_lane_network

# Targets that cost this much more than the cheapest lane lie behind an isthmus.
_MAX_EXTRA_COST_NM = 250


class Approach:
    """The ways out of a port.

    `entrance` is the nearest sea or lane, `inland_nm` the straight line from the port to it, and
    `lane_costs` maps the lane nodes that are reachable from there to their cost in nautical miles.
    """

    def __init__(self, port: Position) -> None:
        self.entrance = _find_entrance(port)
        self.inland_nm = calculate_great_circle_nm(port, self.entrance)
        lane_distances = _calculate_lane_distances(self.entrance)
        # Wide enough to offer a choice of lanes, and a way around a headland to the nearest.
        radius_nm = max(70, 1.5 * float(lane_distances.min()) + 45)
        self.grid = Grid(self.entrance, radius_nm)

        positions = load_lane_network().positions
        nodes = np.flatnonzero(lane_distances < radius_nm * 1.5).tolist()
        costs = {node: self.grid.calculate_cost(positions[node]) for node in nodes}
        self._max_cost = min(costs.values()) + _MAX_EXTRA_COST_NM
        self.lane_costs = {node: cost for node, cost in costs.items() if cost <= self._max_cost}

    def find_cost(self, target: Position) -> float | None:
        """Return the cost from the entrance to `target`, or None if it is far or behind land."""
        cost = self.grid.calculate_cost(target)
        return cost if cost <= self._max_cost else None


def _calculate_lane_distances(position: Position) -> Floats:
    return calculate_distances_nm(load_lane_network().points, convert_to_vectors([position]))


def _find_entrance(port: Position) -> Position:
    lane_distances = _calculate_lane_distances(port)
    lane = load_lane_network().positions[int(lane_distances.argmin())]
    sea = Grid(port).find_nearest_sea() or Grid(port, lane_distances.min()).find_nearest_sea()
    return min(sea or lane, lane, key=lambda position: calculate_great_circle_nm(port, position))
