"""Sea routes between ports, calculated once and stored."""

from dataclasses import replace

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.mysql import insert

from keelway.core.database import db
from keelway.ports.catalog import get_port
from keelway.sea_routes.lanes import Canal
from keelway.sea_routes.models import StoredSeaRoute
from keelway.sea_routes.routing import SeaRoute, calculate_sea_route

__all__ = ["SeaRoute", "get_sea_route"]

# Increment after a change to the calculation, the land mask or port positions.
METHOD_VERSION = 1

_ROUTE_STATEMENT = select(StoredSeaRoute.waypoints, StoredSeaRoute.inland_nm).where(
    *(column == bindparam(column.name) for column in StoredSeaRoute.__table__.primary_key)
)


def get_sea_route(
    from_port: str, to_port: str, *, avoid_suez: bool = False, avoid_panama: bool = False
) -> SeaRoute:
    """Return the shortest route by sea between two validated UN/LOCODEs. Every pair has one."""
    if from_port > to_port:
        route = get_sea_route(to_port, from_port, avoid_suez=avoid_suez, avoid_panama=avoid_panama)
        return replace(route, waypoints=route.waypoints[::-1])

    key = {
        "from_port": from_port,
        "to_port": to_port,
        "avoid_suez": avoid_suez,
        "avoid_panama": avoid_panama,
        "method_version": METHOD_VERSION,
    }
    stored = db.session.execute(_ROUTE_STATEMENT, key).first()
    if stored is not None:
        return SeaRoute(tuple((lat, lon) for lat, lon in stored.waypoints), stored.inland_nm)

    is_closed = {Canal.SUEZ: avoid_suez, Canal.PANAMA: avoid_panama}
    closed_canals = [canal for canal in Canal if is_closed[canal]]
    start, end = get_port(from_port).position, get_port(to_port).position
    route = calculate_sea_route(start, end, closed_canals)
    # A concurrent request may have stored the same route; the update then changes nothing.
    db.session.execute(
        insert(StoredSeaRoute)
        .values(**key, waypoints=route.waypoints, inland_nm=route.inland_nm)
        .on_duplicate_key_update(method_version=METHOD_VERSION)
    )
    return route
