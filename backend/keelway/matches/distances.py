from functools import lru_cache

from keelway.ports.catalog import get_port
from keelway.ports.distance import calculate_great_circle_nm
from keelway.sea_routes.service import get_sea_route


def get_direct_distance_nm(from_port: str, to_port: str) -> float:
    """Return the great-circle distance, which is a lower bound of the distance by sea."""
    if from_port == to_port:
        return 0
    return calculate_great_circle_nm(get_port(from_port).position, get_port(to_port).position)


@lru_cache(maxsize=65_536)
def get_sea_distance_nm(from_port: str, to_port: str) -> float:
    """Return the distance by sea in whole miles. Only a port's distance to itself is 0."""
    if from_port == to_port:
        return 0
    return max(round(get_sea_route(from_port, to_port).distance_nm), 1)
