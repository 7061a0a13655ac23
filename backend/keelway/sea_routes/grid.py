"""Cheapest paths by water on a small grid sampled from the land mask."""

from functools import cached_property
from math import cos, inf, radians

import numpy as np

from keelway.ports.distance import Position, calculate_great_circle_nm
from keelway.sea_routes.geometry import Floats
from keelway.sea_routes.land_mask import is_land

# Land is expensive but passable, because the mask closes channels narrower than a cell.
LAND_COST_FACTOR = 100

_RADIUS_CELLS = 70
_OFFSETS = np.arange(-_RADIUS_CELLS, _RADIUS_CELLS + 1)
_MAX_SWEEP_COUNT = 12


class Grid:
    """A square around `center` that reaches at least `radius_nm`, in cells of at least 1 nm."""

    def __init__(self, center: Position, radius_nm: float = 0) -> None:
        self._center = center
        self._step_nm = max(1.0, radius_nm / _RADIUS_CELLS)
        self._lat_step = self._step_nm / 60
        self._lon_step = self._lat_step / cos(radians(center[0]))
        lats = center[0] + _OFFSETS * self._lat_step
        lons = center[1] + _OFFSETS * self._lon_step
        self._is_land = is_land(lats[:, np.newaxis], lons[np.newaxis, :])

    def find_nearest_sea(self) -> Position | None:
        rows, columns = np.nonzero(~self._is_land)
        if not len(rows):
            return None
        nearest = (_OFFSETS[rows] ** 2 + _OFFSETS[columns] ** 2).argmin()
        return self._get_position(int(rows[nearest]), int(columns[nearest]))

    def calculate_cost(self, target: Position) -> float:
        """Return the cost in nautical miles from the center, or infinity outside the grid."""
        cell = self._find_cell(target)
        if cell is None:
            return inf
        # Costs count moves along rows and columns; keep only their excess over open water.
        move_count = abs(cell[0] - _RADIUS_CELLS) + abs(cell[1] - _RADIUS_CELLS)
        detour_nm = (float(self._costs[cell]) - move_count) * self._step_nm
        return calculate_great_circle_nm(self._center, target) + detour_nm

    def trace_path(self, target: Position) -> list[Position]:
        """Return the cheapest path from the center to `target`, one position per cell."""
        cell = self._find_cell(target)
        if cell is None:
            raise ValueError(f"target {target} is outside the grid around {self._center}")
        path = [target]
        while self._costs[cell] > 0:
            top, left = max(cell[0] - 1, 0), max(cell[1] - 1, 0)
            neighbors = self._costs[top : cell[0] + 2, left : cell[1] + 2]
            row, column = divmod(int(neighbors.argmin()), neighbors.shape[1])
            cell = (top + row, left + column)
            path.append(self._get_position(*cell))
        return path[::-1]

    @cached_property
    def _costs(self) -> Floats:
        """The cheapest cost in moves from the center to every cell, by fast sweeping."""
        weights = np.where(self._is_land, LAND_COST_FACTOR, 1.0)
        costs = np.full(weights.shape, inf)
        costs[_RADIUS_CELLS, _RADIUS_CELLS] = 0
        # The four rotations are views of `costs`, so each sweep updates it in one direction.
        sweeps = [(np.rot90(costs, turn), np.rot90(weights, turn).cumsum(1)) for turn in range(4)]
        for _ in range(_MAX_SWEEP_COUNT):
            previous_costs = costs.copy()
            for view, row_sums in sweeps:
                view[:] = row_sums + np.minimum.accumulate(view - row_sums, axis=1)
            if np.array_equal(costs, previous_costs):
                break
        return costs

    def _get_position(self, row: int, column: int) -> Position:
        return (
            self._center[0] + (row - _RADIUS_CELLS) * self._lat_step,
            self._center[1] + (column - _RADIUS_CELLS) * self._lon_step,
        )

    def _find_cell(self, position: Position) -> tuple[int, int] | None:
        row = round((position[0] - self._center[0]) / self._lat_step)
        column = round(((position[1] - self._center[1] + 180) % 360 - 180) / self._lon_step)
        if max(abs(row), abs(column)) > _RADIUS_CELLS:
            return None
        return row + _RADIUS_CELLS, column + _RADIUS_CELLS
