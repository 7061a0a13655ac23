"""Reads a voyage's position, route and track, with a constant number of statements."""

from collections.abc import Sequence
from math import ceil

from sqlalchemy import bindparam, exists, select

from keelway.core.database import execute_statement, fetch_rows
from keelway.ports.distance import Position
from keelway.tracking.models import PositionReport
from keelway.tracking.passage import IS_USABLE, Passage
from keelway.tracking.schemas import TrackingResponse
from keelway.voyages.models import Voyage

MAX_ROUTE_POINT_COUNT = 400

_TRACK_STATEMENT = (
    select(PositionReport.lat, PositionReport.lon)
    .where(IS_USABLE, PositionReport.reported_at >= bindparam("since"))
    .filter_by(is_track_point=True)
    .order_by(PositionReport.reported_at)
)
_HAS_LATER_REPORT_STATEMENT = select(
    exists().where(
        PositionReport.voyage_id == bindparam("voyage_id"),
        PositionReport.reported_at > bindparam("reported_at"),
    )
)


def build_tracking(voyage: Voyage, *, is_public: bool = False) -> TrackingResponse:
    passage = Passage(voyage, is_public=is_public)
    latest, waypoints = passage.latest_report, passage.plan.waypoints
    route = _thin_line(waypoints)
    tracking = TrackingResponse(
        **vars(passage.build_position_event()),
        route=route,
        remaining_route=route,
        track=[],
        has_unconfirmed_jump=bool(latest and not is_public and _has_later_report(latest)),
    )
    if latest is None or voyage.sailed_at is None:
        return tracking

    rows = fetch_rows(_TRACK_STATEMENT, **passage.parameters, since=voyage.sailed_at)
    track = [(lat, lon) for lat, lon in rows] or [latest.position]
    lead_in = waypoints[: passage.route.locate_position(track[0]).next_waypoint_index]
    location = passage.route.locate_position(latest.position)
    tracking.track = _thin_line(lead_in) + _thin_line(track)
    tracking.remaining_route = _thin_line(waypoints[location.next_waypoint_index :])
    return tracking


def _has_later_report(report: PositionReport) -> bool:
    result = execute_statement(
        _HAS_LATER_REPORT_STATEMENT, voyage_id=report.voyage_id, reported_at=report.reported_at
    )
    return bool(result.scalar())


def _thin_line(line: Sequence[Position]) -> list[Position]:
    """Bound the size of `line` in a response. Both of its ends are kept."""
    stride = max(1, ceil(len(line) / MAX_ROUTE_POINT_COUNT))
    return [(round(lat, 4), round(lon, 4)) for lat, lon in [*line[:-1:stride], *line[-1:]]]
