"""The route and speed on which a voyage's map and ETA are based."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache
from itertools import groupby

from sqlalchemy import bindparam, select

from keelway.core.database import db, fetch_rows
from keelway.planning.models import IfsPlan, StoredLeg
from keelway.ports.distance import Position
from keelway.sea_routes.service import get_sea_route
from keelway.voyages.models import Voyage

DEFAULT_SPEED_KN = 12.0

_PLAN_STATEMENT = select(IfsPlan).filter_by(voyage_id=bindparam("voyage_id"))
_ROUTE_STATEMENT = select(IfsPlan.legs, IfsPlan.speed_kn).filter_by(
    voyage_id=bindparam("voyage_id")
)


@dataclass(frozen=True)
class PlannedRoute:
    # From the load port to the discharge port, joined by great circles.
    waypoints: tuple[Position, ...]
    speed_kn: float


def find_plan(voyage: Voyage) -> IfsPlan | None:
    return db.session.scalar(_PLAN_STATEMENT, {"voyage_id": voyage.id})


def get_legs(voyage: Voyage, saved_legs: list[StoredLeg] | None) -> list[StoredLeg]:
    """Return the saved legs, or else one leg that follows the sea."""
    if saved_legs:
        return saved_legs
    waypoints = [list(each) for each in _get_sea_waypoints(voyage.load_port, voyage.discharge_port)]
    return [
        StoredLeg(from_port=voyage.load_port, to_port=voyage.discharge_port, waypoints=waypoints)
    ]


def join_legs(legs: Sequence[StoredLeg]) -> list[Position]:
    """Return the waypoints of all `legs`, without consecutive duplicates."""
    positions = ((lat, lon) for leg in legs for lat, lon in leg["waypoints"])
    return [position for position, _duplicates in groupby(positions)]


def get_planned_route(voyage: Voyage) -> PlannedRoute:
    rows = fetch_rows(_ROUTE_STATEMENT, voyage_id=voyage.id)
    legs, speed_kn = rows[0] if rows else (None, DEFAULT_SPEED_KN)
    waypoints = join_legs(get_legs(voyage, legs))
    if len(waypoints) == 1:
        # Both ports have the same coordinates, and a route needs two ends.
        waypoints *= 2
    return PlannedRoute(tuple(waypoints), speed_kn)


@lru_cache(maxsize=2048)
def _get_sea_waypoints(from_port: str, to_port: str) -> Sequence[Position]:
    return get_sea_route(from_port, to_port).waypoints
