"""Keeps a bounded set of track points, so that reading a track never scans the reports."""

from collections.abc import Sequence

from sqlalchemy import bindparam, func, select

from keelway.core.database import db, execute_statement
from keelway.tracking.models import PositionReport

MAX_TRACK_POINT_COUNT = 240

_POINTS_STATEMENT = select(PositionReport).filter_by(
    voyage_id=bindparam("voyage_id"), is_track_point=True
)
_POINT_COUNT_STATEMENT = _POINTS_STATEMENT.with_only_columns(func.count())


def extend_track(voyage_id: str, trusted_reports: Sequence[PositionReport]) -> None:
    """Add `trusted_reports`, then keep one point per interval, doubling it until they fit."""
    parameters = {"voyage_id": voyage_id}
    stored_count = execute_statement(_POINT_COUNT_STATEMENT, **parameters).scalar_one()
    has_room = stored_count + len(trusted_reports) <= MAX_TRACK_POINT_COUNT
    stored_points = [] if has_room else db.session.scalars(_POINTS_STATEMENT, parameters).all()
    candidates = sorted([*stored_points, *trusted_reports], key=lambda point: point.reported_at)
    points, interval_seconds = candidates, 60
    while len(points) > MAX_TRACK_POINT_COUNT:
        first_points: dict[float, PositionReport] = {}
        for point in points:
            first_points.setdefault(point.reported_at.timestamp() // interval_seconds, point)
        points = list(first_points.values())
        interval_seconds *= 2
    retained_ids = {point.id for point in points}
    for candidate in candidates:
        candidate.is_track_point = candidate.id in retained_ids
