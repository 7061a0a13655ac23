"""Reads a voyage's position, route and track, with a constant number of statements."""

from collections.abc import Sequence
from math import ceil

from pydantic_core import from_json
from sqlalchemy import bindparam, func, select, true

from keelway.core.database import fetch_rows
from keelway.ports.distance import Position
from keelway.tracking.models import PositionReport
from keelway.tracking.passage import IS_USABLE, Passage
from keelway.tracking.route_cache import Waypoints, cache_short_routes
from keelway.tracking.schemas import TrackingResponse
from keelway.voyages.models import Voyage

MAX_ROUTE_POINT_COUNT = 400
DECIMAL_PLACES = 4

# One JSON array, because the driver is slow to decode hundreds of rows.
_TRACK_STATEMENT = select(
    func.json_arrayagg(
        func.json_array(
            PositionReport.reported_at,
            func.round(PositionReport.lat, DECIMAL_PLACES),
            func.round(PositionReport.lon, DECIMAL_PLACES),
        )
    )
).where(
    IS_USABLE,
    PositionReport.is_track_point == true(),
    PositionReport.reported_at >= bindparam("since"),
)


def build_tracking(voyage: Voyage, *, is_public: bool = False) -> TrackingResponse:
    passage = Passage(voyage, is_public=is_public)
    latest, waypoints = passage.latest_report, _round_line(passage.plan.waypoints)
    route = _thin_line(waypoints)
    tracking = TrackingResponse(
        **vars(passage.build_position_event()),
        route=route,
        remaining_route=route,
        track=[],
        has_unconfirmed_jump=passage.has_unconfirmed_jump,
    )
    if latest is None or voyage.sailed_at is None:
        return tracking

    position = (latest.lat, latest.lon)
    [(points_json,)] = fetch_rows(_TRACK_STATEMENT, **passage.parameters, since=voyage.sailed_at)
    track = [(lat, lon) for _at, lat, lon in sorted(from_json(points_json or "[]"))] or [position]
    lead_in = waypoints[: passage.route.locate_position(track[0]).next_waypoint_index]
    location = passage.route.locate_position(position)
    tracking.track = _thin_line(lead_in) + _thin_line(track)
    tracking.remaining_route = _thin_line(waypoints[location.next_waypoint_index :])
    return tracking


def _thin_line(line: Sequence[Position]) -> list[Position]:
    """Bound the size of `line` in a response. Both of its ends are kept."""
    stride = max(1, ceil(len(line) / MAX_ROUTE_POINT_COUNT))
    return [*line[:-1:stride], *line[-1:]]


@cache_short_routes
def _round_line(line: Waypoints) -> Sequence[Position]:
    return [(round(lat, DECIMAL_PLACES), round(lon, DECIMAL_PLACES)) for lat, lon in line]
