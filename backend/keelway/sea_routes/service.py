"""Sea routes between ports."""

from dataclasses import dataclass

from searoute import searoute

from keelway.ports.catalog import get_port
from keelway.ports.distance import Position, calculate_path_nm


@dataclass(frozen=True, slots=True)
class SeaRoute:
    waypoints: tuple[Position, ...]
    """(latitude, longitude) pairs, starting and ending at the two ports."""
    distance_nm: float
    """The great-circle sum over `waypoints`, rounded to 0.1."""


def get_sea_route(
    from_port: str, to_port: str, *, avoid_suez: bool = False, avoid_panama: bool = False
) -> SeaRoute:
    """Return the shortest route by sea between two validated UN/LOCODEs."""
    start, end = get_port(from_port).position, get_port(to_port).position
    restrictions = ["northwest"] + ["suez"] * avoid_suez + ["panama"] * avoid_panama
    line = searoute(start[::-1], end[::-1], restrictions=restrictions).geometry.coordinates
    waypoints = (start, *((lat, (lon + 180) % 360 - 180) for lon, lat in line), end)
    return SeaRoute(waypoints, round(calculate_path_nm(waypoints), 1))
