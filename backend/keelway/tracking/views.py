"""Derives position, ETA and track from trusted reports, with a constant number of statements."""

from collections.abc import Sequence
from datetime import timedelta
from math import ceil

from sqlalchemy import ColumnElement, and_, exists, or_, select

from keelway.accounts.models import User
from keelway.core.database import db
from keelway.planning.voyage_route import get_planned_route
from keelway.ports.distance import Position
from keelway.tracking.jumps import calculate_elapsed_hours
from keelway.tracking.models import PositionReport
from keelway.tracking.route_progress import MeasuredRoute
from keelway.tracking.schemas import TrackingResponse
from keelway.voyages.models import PositionSource, Voyage, VoyageStatus
from keelway.voyages.schemas import LatestPositionResponse

SPEED_WINDOW = timedelta(hours=24)
MIN_SPEED_SAMPLE_HOURS = 1
# Below this, the vessel is at anchor or drifting, which says nothing about its passage speed.
MIN_PASSAGE_SPEED_KN = 3
MAX_ROUTE_POINT_COUNT = 400

_IS_SHARED = or_(
    PositionReport.source == PositionSource.MANUAL,
    exists().where(User.id == PositionReport.reporter_id, User.is_sharing_location),
)


def build_tracking(voyage: Voyage, *, is_public: bool = False) -> TrackingResponse:
    """With `is_public`, ignore the device reports of users who do not share their location."""
    is_usable = and_(PositionReport.voyage_id == voyage.id, ~PositionReport.is_flagged)
    if is_public:
        is_usable = and_(is_usable, _IS_SHARED)
    plan = get_planned_route(voyage)
    latest = db.session.scalar(
        select(PositionReport)
        .where(is_usable)
        .order_by(PositionReport.reported_at.desc(), PositionReport.id.desc())
        .limit(1)
    )
    tracking = TrackingResponse(
        voyage_id=voyage.id,
        latest_position=LatestPositionResponse.model_validate(latest) if latest else None,
        eta_at=None,
        remaining_nm=None,
        progress=None,
        route=_thin_line(plan.waypoints),
        remaining_route=_thin_line(plan.waypoints),
        track=[],
        has_unconfirmed_jump=bool(latest and not is_public and _has_later_report(latest)),
    )
    if latest is None or voyage.sailed_at is None:
        return tracking

    route = MeasuredRoute(plan.waypoints)
    is_on_passage = and_(is_usable, PositionReport.reported_at >= voyage.sailed_at)
    track = _list_track_positions(is_on_passage) or [latest.position]
    lead_in = plan.waypoints[: route.locate_position(track[0]).next_waypoint_index]
    location = route.locate_position(latest.position)
    tracking.track = _thin_line(lead_in) + _thin_line(track)
    tracking.remaining_route = _thin_line(plan.waypoints[location.next_waypoint_index :])
    if voyage.status == VoyageStatus.IN_PROGRESS:
        speed_kn = _calculate_recent_speed_kn(route, latest, is_on_passage) or plan.speed_kn
        passage_start = max(latest.reported_at, voyage.sailed_at)
        eta_at = passage_start + timedelta(hours=location.remaining_nm / speed_kn)
        tracking.eta_at = eta_at.replace(second=0, microsecond=0)
        tracking.remaining_nm = round(location.remaining_nm, 1)
        tracking.progress = round(max(0, 1 - location.remaining_nm / max(route.length_nm, 1)), 3)
    return tracking


def _has_later_report(report: PositionReport) -> bool:
    is_later = exists().where(
        PositionReport.voyage_id == report.voyage_id,
        PositionReport.reported_at > report.reported_at,
    )
    return bool(db.session.scalar(select(is_later)))


def _list_track_positions(condition: ColumnElement[bool]) -> list[Position]:
    rows = db.session.execute(
        select(PositionReport.lat, PositionReport.lon)
        .where(condition)
        .filter_by(is_track_point=True)
        .order_by(PositionReport.reported_at)
    )
    return [(lat, lon) for lat, lon in rows]


def _calculate_recent_speed_kn(
    route: MeasuredRoute, latest: PositionReport, condition: ColumnElement[bool]
) -> float | None:
    """Return the speed made good along `route`, or None if the reports do not establish one."""
    earliest = db.session.scalar(
        select(PositionReport)
        .where(condition, PositionReport.reported_at >= latest.reported_at - SPEED_WINDOW)
        .order_by(PositionReport.reported_at)
        .limit(1)
    )
    if earliest is None or calculate_elapsed_hours(earliest, latest) < MIN_SPEED_SAMPLE_HOURS:
        return None
    made_good_nm = (
        route.locate_position(earliest.position).remaining_nm
        - route.locate_position(latest.position).remaining_nm
    )
    speed_kn = made_good_nm / calculate_elapsed_hours(earliest, latest)
    return speed_kn if speed_kn >= MIN_PASSAGE_SPEED_KN else None


def _thin_line(line: Sequence[Position]) -> list[Position]:
    """Bound the size of `line` in a response. Both of its ends are kept."""
    stride = max(1, ceil(len(line) / MAX_ROUTE_POINT_COUNT))
    return [(round(lat, 4), round(lon, 4)) for lat, lon in [*line[:-1:stride], *line[-1:]]]
