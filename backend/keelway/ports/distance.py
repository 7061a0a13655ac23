"""Great-circle distances on a spherical Earth."""

from collections.abc import Iterable
from itertools import pairwise
from math import asin, cos, radians, sin, sqrt

EARTH_RADIUS_NM = 3440.065

Position = tuple[float, float]
"""Latitude and longitude in decimal degrees."""


def calculate_great_circle_nm(start: Position, end: Position) -> float:
    """Return the haversine distance from `start` to `end` in nautical miles."""
    start_lat, end_lat = radians(start[0]), radians(end[0])
    haversine = (
        sin((end_lat - start_lat) / 2) ** 2
        + cos(start_lat) * cos(end_lat) * sin(radians(end[1] - start[1]) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_NM * asin(min(1.0, sqrt(haversine)))


def calculate_path_nm(waypoints: Iterable[Position]) -> float:
    """Return the sum of the great-circle distances between consecutive `waypoints`."""
    return sum((calculate_great_circle_nm(start, end) for start, end in pairwise(waypoints)), 0.0)
