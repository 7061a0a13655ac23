"""Paths by water between a port and the shipping lanes, found on a local grid."""

from math import cos, radians

import numpy as np

from keelway.ports.distance import Position, calculate_great_circle_nm
from keelway.sea_routes.geometry import Floats, calculate_distances_nm, convert_to_vectors
from keelway.sea_routes.land_mask import is_land
from keelway.sea_routes.lanes import load_lane_network

_RADIUS_CELLS = 70
_OFFSETS = np.arange(-_RADIUS_CELLS, _RADIUS_CELLS + 1)
# Land is expensive but passable, because the mask closes channels narrower than a cell.
_LAND_COST_FACTOR = 100
# Lanes that cost this much more than the cheapest lie behind an isthmus.
_MAX_EXTRA_COST_NM = 250
_MAX_SWEEP_COUNT = 12


class _Grid:
    """A square of cells, each `step_nm` wide, centered on a position."""

    def __init__(self, center: Position, radius_nm: float) -> None:
        self.center = center
        self.step_nm = max(1.0, radius_nm / _RADIUS_CELLS)
        self._lat_step = self.step_nm / 60
        self._lon_step = self._lat_step / cos(radians(center[0]))
        lats = center[0] + _OFFSETS * self._lat_step
        lons = center[1] + _OFFSETS * self._lon_step
        self.is_land = is_land(lats[:, np.newaxis], lons[np.newaxis, :])

    def get_position(self, row: int, column: int) -> Position:
        return (
            self.center[0] + (row - _RADIUS_CELLS) * self._lat_step,
            self.center[1] + (column - _RADIUS_CELLS) * self._lon_step,
        )

    def find_cell(self, position: Position) -> tuple[int, int] | None:
        row = round((position[0] - self.center[0]) / self._lat_step)
        column = round(((position[1] - self.center[1] + 180) % 360 - 180) / self._lon_step)
        if max(abs(row), abs(column)) > _RADIUS_CELLS:
            return None
        return row + _RADIUS_CELLS, column + _RADIUS_CELLS


class Approach:
    """The ways out of a port.

    `entrance` is the nearest sea or lane, `inland_nm` the straight line from the port to it, and
    `lane_costs` maps the lane nodes that are reachable from there to their cost in nautical miles.
    """

    def __init__(self, port: Position) -> None:
        self.entrance = _find_entrance(port)
        self.inland_nm = calculate_great_circle_nm(port, self.entrance)
        lane_distances = _calculate_lane_distances(self.entrance)
        radius_nm = 1.5 * float(lane_distances.min()) + 45
        self._grid = _Grid(self.entrance, radius_nm)
        self._costs = _calculate_costs(self._grid)

        positions = load_lane_network().positions
        nodes = np.flatnonzero(lane_distances < radius_nm * 1.5).tolist()
        costs = {node: self._calculate_cost(positions[node]) for node in nodes}
        self._max_cost = min(costs.values()) + _MAX_EXTRA_COST_NM
        self.lane_costs = {node: cost for node, cost in costs.items() if cost <= self._max_cost}

    def find_cost(self, target: Position) -> float | None:
        """Return the cost from the entrance to `target`, or None if it is far or behind land."""
        cost = self._calculate_cost(target)
        return cost if cost <= self._max_cost else None

    def trace_path(self, target: Position) -> list[Position]:
        """Return the cheapest path from the entrance to `target`, which must be on the grid."""
        cell = self._grid.find_cell(target)
        if cell is None:
            raise ValueError(f"target {target} is outside the grid around {self.entrance}")
        path = [target]
        while self._costs[cell] > 0:
            top, left = max(cell[0] - 1, 0), max(cell[1] - 1, 0)
            neighbors = self._costs[top : cell[0] + 2, left : cell[1] + 2]
            row, column = divmod(int(neighbors.argmin()), neighbors.shape[1])
            cell = (top + row, left + column)
            path.append(self._grid.get_position(*cell))
        return path[::-1]

    def _calculate_cost(self, target: Position) -> float:
        cell = self._grid.find_cell(target)
        if cell is None:
            return np.inf
        # Grid costs count moves along rows and columns; keep only their excess over open water.
        move_count = abs(cell[0] - _RADIUS_CELLS) + abs(cell[1] - _RADIUS_CELLS)
        detour_nm = float(self._costs[cell]) - move_count * self._grid.step_nm
        return calculate_great_circle_nm(self.entrance, target) + detour_nm


def _calculate_lane_distances(position: Position) -> Floats:
    return calculate_distances_nm(load_lane_network().points, convert_to_vectors([position]))


def _find_entrance(port: Position) -> Position:
    lane_distances = _calculate_lane_distances(port)
    entrance = load_lane_network().positions[int(lane_distances.argmin())]
    # The first grid has the mask's resolution; the second reaches as far as the nearest lane.
    for radius_nm in (0.0, float(lane_distances.min())):
        grid = _Grid(port, radius_nm)
        rows, columns = np.nonzero(~grid.is_land)
        if len(rows):
            nearest = (_OFFSETS[rows] ** 2 + _OFFSETS[columns] ** 2).argmin()
            sea = grid.get_position(int(rows[nearest]), int(columns[nearest]))
            return min(sea, entrance, key=lambda other: calculate_great_circle_nm(port, other))
    return entrance


def _calculate_costs(grid: _Grid) -> Floats:
    """Return the cheapest cost from the center to every cell, by fast sweeping."""
    weights = np.where(grid.is_land, _LAND_COST_FACTOR, 1.0)
    costs = np.full(weights.shape, np.inf)
    costs[_RADIUS_CELLS, _RADIUS_CELLS] = 0
    # The four rotations are views of `costs`, so each sweep updates it in one direction.
    sweeps = [(np.rot90(costs, turns), np.rot90(weights, turns).cumsum(1)) for turns in range(4)]
    for _ in range(_MAX_SWEEP_COUNT):
        previous_costs = costs.copy()
        for view, row_sums in sweeps:
            view[:] = row_sums + np.minimum.accumulate(view - row_sums, axis=1)
        if np.array_equal(costs, previous_costs):
            break
    return costs * grid.step_nm
