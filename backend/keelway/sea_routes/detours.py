"""Detours where a lane, which is drawn coarsely, crosses an island or a headland."""

from itertools import pairwise

import numpy as np

from keelway.ports.distance import Position, calculate_great_circle_nm
from keelway.sea_routes.geometry import convert_to_degrees, convert_to_vectors, densify_path
from keelway.sea_routes.grid import LAND_COST_FACTOR, Grid
from keelway.sea_routes.land_mask import is_land

# Shorter lanes trace canals, rivers and sounds, which the land mask does not resolve.
_MIN_LANE_NM = 25
# Land crossings this close together share a detour, which starts and ends this far from them.
_MARGIN_NM = 8


def add_detours(lane: list[Position]) -> list[Position]:
    """Return `lane` with a way by water around each land crossing that has one nearby."""
    path = lane[:1]
    for start, end in pairwise(lane):
        if calculate_great_circle_nm(start, end) >= _MIN_LANE_NM:
            for before, after in _find_land_crossings(start, end):
                path += _find_detour(before, after)
        path.append(end)
    return path


def _find_land_crossings(start: Position, end: Position) -> list[tuple[Position, Position]]:
    """Return the positions at sea before and after each land crossing."""
    lats, lons = convert_to_degrees(densify_path(convert_to_vectors([start, end]), 1)[0])
    is_on_land = is_land(lats, lons)
    land_indexes = np.flatnonzero(is_on_land)
    if not len(land_indexes):
        return []
    crossings = []
    for run in np.split(land_indexes, np.flatnonzero(np.diff(land_indexes) > 2 * _MARGIN_NM) + 1):
        before, after = max(run[0] - _MARGIN_NM, 0), min(run[-1] + _MARGIN_NM, len(lats) - 1)
        if not is_on_land[before] and not is_on_land[after]:
            crossings.append(((lats[before], lons[before]), (lats[after], lons[after])))
    return crossings


def _find_detour(start: Position, end: Position) -> list[Position]:
    direct_nm = calculate_great_circle_nm(start, end)
    grid = Grid(start, 1.5 * direct_nm)
    is_by_water = grid.calculate_cost(end) - direct_nm < LAND_COST_FACTOR - 1
    return grid.trace_path(end) if is_by_water else []
