"""Vectorized spherical geometry. A point is a unit vector in the last axis of an array."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from keelway.ports.distance import EARTH_RADIUS_NM, Position

Floats = NDArray[np.float64]


def convert_to_vectors(positions: Sequence[Position]) -> Floats:
    lats, lons = np.radians(positions).T
    return np.stack([np.cos(lats) * np.cos(lons), np.cos(lats) * np.sin(lons), np.sin(lats)], -1)


def convert_to_degrees(points: Floats) -> tuple[Floats, Floats]:
    """Return the latitudes and longitudes of `points`."""
    lats = np.arcsin(np.clip(points[..., 2], -1, 1))
    return np.degrees(lats), np.degrees(np.arctan2(points[..., 1], points[..., 0]))


def calculate_distances_nm(starts: Floats, ends: Floats) -> Floats:
    chords = np.sqrt(np.square(ends - starts).sum(axis=-1))
    distances: Floats = 2 * EARTH_RADIUS_NM * np.arcsin(np.minimum(chords / 2, 1))
    return distances


def advance_towards(starts: Floats, ends: Floats, distances_nm: Floats) -> Floats:
    """Return the points at `distances_nm` along the great circles from `starts` to `ends`."""
    tangents = ends - starts * (starts * ends).sum(axis=-1, keepdims=True)
    tangents /= np.maximum(np.sqrt(np.square(tangents).sum(axis=-1, keepdims=True)), 1e-15)
    angles = distances_nm[..., np.newaxis] / EARTH_RADIUS_NM
    points: Floats = starts * np.cos(angles) + tangents * np.sin(angles)
    return points


def densify_path(path: Floats, max_step_nm: float) -> tuple[Floats, NDArray[np.intp]]:
    """Return points at most `max_step_nm` apart along `path`, and the indexes of its vertices."""
    lengths = calculate_distances_nm(path[:-1], path[1:])
    step_counts = np.maximum(np.ceil(lengths / max_step_nm), 1).astype(np.intp)
    vertex_indexes = np.concatenate([[0], np.cumsum(step_counts)])
    segments = np.repeat(np.arange(len(lengths)), step_counts)
    steps = np.arange(len(segments)) - vertex_indexes[segments]
    distances = steps * (lengths / step_counts)[segments]
    points = advance_towards(path[segments], path[segments + 1], distances)
    return np.vstack([points, path[-1]]), vertex_indexes
