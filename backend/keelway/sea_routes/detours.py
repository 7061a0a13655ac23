"""Detours where a lane, which is drawn coarsely, crosses an island or a headland."""

from itertools import pairwise

import numpy as np
from numpy.typing import NDArray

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
    points, vertex_indexes = densify_path(convert_to_vectors(lane), 1)
    lats, lons = convert_to_degrees(points)
    is_on_land = is_land(lats, lons)
    path = lane[:1]
    for (first, last), end in zip(pairwise(vertex_indexes.tolist()), lane[1:], strict=True):
        if last - first >= _MIN_LANE_NM and is_on_land[first:last].any():
            for before, after in first + _find_land_crossings(is_on_land[first : last + 1]):
                path += _find_detour((lats[before], lons[before]), (lats[after], lons[after]))
        path.append(end)
    return path


def _find_land_crossings(is_on_land: NDArray[np.bool_]) -> NDArray[np.intp]:
    """Return one row per land crossing: the indexes of the sea samples before and after it."""
    land_indexes = np.flatnonzero(is_on_land)
    runs = np.split(land_indexes, np.flatnonzero(np.diff(land_indexes) > 2 * _MARGIN_NM) + 1)
    bounds = [(run[0] - _MARGIN_NM, run[-1] + _MARGIN_NM) for run in runs]
    crossings = np.clip(bounds, 0, len(is_on_land) - 1)
    return np.asarray(crossings[~is_on_land[crossings].any(axis=1)])


def _find_detour(start: Position, end: Position) -> list[Position]:
    direct_nm = calculate_great_circle_nm(start, end)
    grid = Grid(start, 1.5 * direct_nm)
    is_by_water = grid.calculate_cost(end) - direct_nm < LAND_COST_FACTOR - 1
    return grid.trace_path(end) if is_by_water else []
