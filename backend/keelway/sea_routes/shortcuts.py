"""Shortening of a path with great circles that stay off land."""

import numpy as np
from numpy.typing import NDArray

from keelway.sea_routes.geometry import (
    Floats,
    advance_towards,
    calculate_distances_nm,
    convert_to_degrees,
    densify_path,
)
from keelway.sea_routes.land_mask import COLUMN_COUNT, Cells, get_cell_indexes, is_land_cell

_SAMPLE_STEP_NM = 1.0
_CANDIDATE_STEP_NM = 15.0
# A second round gains a few miles, which matters only below this length.
_SHORT_PATH_NM = 3000
# Shortcuts go no nearer to a pole than these latitudes, or than the original path does.
_MIN_LAT, _MAX_LAT = -50.0, 60.0
# Ships keep off the coast, except in the straits, harbors and canals that the path uses.
_CLEARANCE_CELLS = 2
_CLEARANCE_OFFSETS = (np.array([0, 1, -1, COLUMN_COUNT, -COLUMN_COUNT]) * _CLEARANCE_CELLS).astype(
    np.int32
)
_STRAIT_RADIUS_CELLS = 4
_CANAL_RADIUS_CELLS = 2
# Candidate ends by index offset: every near point, and ever fewer of the far ones.
_CANDIDATE_OFFSETS = np.unique(np.geomspace(1, 3000, 100).astype(np.intp))
_PROBE_FRACTIONS = np.concatenate([np.geomspace(0.002, 0.1, 8), np.linspace(0.15, 0.98, 12)])


class _Obstacles:
    """Land, coastal waters and polar waters, except where `path` itself passes through them."""

    def __init__(self, path: Floats) -> None:
        lats, lons = convert_to_degrees(densify_path(path, _SAMPLE_STEP_NM)[0])
        self._min_lat = min(_MIN_LAT, lats.min() - 0.1)
        self._max_lat = max(_MAX_LAT, lats.max() + 0.1)
        cells = get_cell_indexes(lats, lons)
        self._canals = _Corridor(cells[is_land_cell(cells)], _CANAL_RADIUS_CELLS)
        self._straits = _Corridor(cells[_is_coastal_cell(cells)], _STRAIT_RADIUS_CELLS)

    def contains_points(self, points: Floats) -> NDArray[np.bool_]:
        lats, lons = convert_to_degrees(points)
        cells = get_cell_indexes(lats, lons)
        is_obstacle = _is_coastal_cell(cells)
        coastal_cells = cells[is_obstacle]
        if len(coastal_cells):
            is_obstacle[is_obstacle] = np.where(
                is_land_cell(coastal_cells),
                ~self._canals.contains_cells(coastal_cells),
                ~self._straits.contains_cells(coastal_cells),
            )
        is_obstacle |= (lats < self._min_lat) | (lats > self._max_lat)
        return is_obstacle


class _Corridor:
    """The cells within `radius_cells` of any of `centers`."""

    def __init__(self, centers: Cells, radius_cells: int) -> None:
        offsets = np.arange(-radius_cells, radius_cells + 1)
        cells = np.add.outer(centers, np.add.outer(offsets * COLUMN_COUNT, offsets))
        # The last element is past every cell, so that a binary search never runs off the end.
        self._cells = np.append(np.sort(cells, axis=None), 2**31 - 1).astype(np.int32)

    def contains_cells(self, cells: Cells) -> NDArray[np.bool_]:
        is_contained: NDArray[np.bool_] = self._cells[np.searchsorted(self._cells, cells)] == cells
        return is_contained


def _is_coastal_cell(cells: Cells) -> NDArray[np.bool_]:
    """Return for each cell whether it is land or lies within the clearance of land."""
    return np.asarray(is_land_cell(np.add.outer(_CLEARANCE_OFFSETS, cells)).any(axis=0))


def shorten_path(path: Floats) -> Floats:
    """Return a path with the same ends as `path`, no longer and with few vertices."""
    obstacles = _Obstacles(path)
    is_short = calculate_distances_nm(path[:-1], path[1:]).sum() < _SHORT_PATH_NM
    for _ in range(2 if is_short else 1):
        forward = _take_shortcuts(path, obstacles)
        # The backward pass tightens the other side of every headland.
        path = _take_shortcuts(forward[::-1], obstacles)[::-1]
    return path


def _take_shortcuts(path: Floats, obstacles: _Obstacles) -> Floats:
    points, vertex_indexes = densify_path(path, _CANDIDATE_STEP_NM)
    kept_indexes = [0]
    while (index := kept_indexes[-1]) < len(points) - 1:
        later_vertices = vertex_indexes[vertex_indexes > index]
        next_vertex = int(later_vertices[0])
        candidates = np.minimum(next_vertex + _CANDIDATE_OFFSETS, len(points) - 1)
        candidates = np.union1d(candidates, later_vertices[1:20])
        reachable = _find_last_reachable(points[index], points[candidates], obstacles)
        kept_indexes.append(next_vertex if reachable is None else int(candidates[reachable]))
    return points[kept_indexes]


def _find_last_reachable(start: Floats, ends: Floats, obstacles: _Obstacles) -> int | None:
    """Return the highest index in `ends` whose great circle from `start` is clear, if any."""
    lengths = calculate_distances_nm(start, ends)
    indexes = np.arange(len(ends))
    probe_distances = np.outer(lengths, _PROBE_FRACTIONS)
    while True:
        # A few probes per line reject most candidates before the costly full check.
        probes = advance_towards(start, ends[indexes, np.newaxis], probe_distances)
        indexes = indexes[~obstacles.contains_points(probes).any(axis=1)]
        if not len(indexes):
            return None
        last_index, indexes = int(indexes[-1]), indexes[:-1]
        distances = np.arange(0, lengths[last_index], _SAMPLE_STEP_NM)
        samples = advance_towards(start, ends[last_index], distances)
        hit_distances = distances[obstacles.contains_points(samples)]
        if not len(hit_distances):
            return last_index
        # Neighboring lines tend to hit the same land, so probe them at the same distances.
        hit_distances = hit_distances[:: len(hit_distances) // 16 + 1]
        probe_distances = np.minimum(hit_distances, lengths[indexes, np.newaxis])
