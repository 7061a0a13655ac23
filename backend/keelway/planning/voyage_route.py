"""The route and speed on which a voyage's ETA is based."""

from collections.abc import Sequence
from dataclasses import dataclass

from keelway.ports.distance import Position
from keelway.sea_routes.service import get_sea_route
from keelway.voyages.models import Voyage

DEFAULT_SPEED_KN = 12.0


@dataclass(frozen=True)
class PlannedRoute:
    # From the load port to the discharge port, joined by great circles.
    waypoints: Sequence[Position]
    speed_kn: float


def get_planned_route(voyage: Voyage) -> PlannedRoute:
    sea_route = get_sea_route(voyage.load_port, voyage.discharge_port)
    return PlannedRoute(sea_route.waypoints, DEFAULT_SPEED_KN)
