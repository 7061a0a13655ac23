"""The route and speed on which a voyage's map and ETA are based."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby

from sqlalchemy import bindparam, select

from keelway.core.database import db
from keelway.planning.models import IfsPlan, StoredLeg
from keelway.ports.distance import Position
from keelway.sea_routes.service import get_sea_route
from keelway.voyages.models import Voyage

DEFAULT_SPEED_KN = 12.0

_PLAN_STATEMENT = select(IfsPlan).filter_by(voyage_id=bindparam("voyage_id"))


@dataclass(frozen=True)
class PlannedRoute:
    # From the load port to the discharge port, joined by great circles.
    waypoints: Sequence[Position]
    speed_kn: float


def find_plan(voyage: Voyage) -> IfsPlan | None:
    return db.session.scalar(_PLAN_STATEMENT, {"voyage_id": voyage.id})


def get_legs(voyage: Voyage, plan: IfsPlan | None) -> list[StoredLeg]:
    """Return the saved legs, or else one leg that follows the sea."""
    if plan and plan.legs:
        return plan.legs
    sea_route = get_sea_route(voyage.load_port, voyage.discharge_port)
    waypoints = [list(waypoint) for waypoint in sea_route.waypoints]
    return [
        StoredLeg(from_port=voyage.load_port, to_port=voyage.discharge_port, waypoints=waypoints)
    ]


def join_legs(legs: Sequence[StoredLeg]) -> list[Position]:
    """Return the waypoints of all `legs`, without consecutive duplicates."""
    positions = ((lat, lon) for leg in legs for lat, lon in leg["waypoints"])
    return [position for position, _duplicates in groupby(positions)]


def get_planned_route(voyage: Voyage) -> PlannedRoute:
    plan = find_plan(voyage)
    waypoints = join_legs(get_legs(voyage, plan))
    if len(waypoints) == 1:
        # Both ports have the same coordinates, and a route needs two ends.
        waypoints *= 2
    return PlannedRoute(waypoints, plan.speed_kn if plan else DEFAULT_SPEED_KN)
