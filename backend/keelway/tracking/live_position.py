"""Updates a voyage's position and ETA, once per batch of reports."""

from collections.abc import Sequence

from sqlalchemy import select

from keelway.core.database import db
from keelway.core.sockets import enqueue_socket_event, get_voyage_room
from keelway.tracking.jumps import trust_plausible_reports
from keelway.tracking.models import PositionReport
from keelway.tracking.schemas import PositionEvent
from keelway.tracking.track import extend_track
from keelway.tracking.views import build_tracking
from keelway.voyages.lifecycle import set_latest_position
from keelway.voyages.models import LatestPosition, Voyage


def apply_new_reports(voyage: Voyage, new_reports: Sequence[PositionReport]) -> None:
    """Judge the reports that were just added to a locked voyage, and publish the result."""
    earliest_at = min(report.reported_at for report in new_reports)
    last_trusted_at = db.session.scalar(
        select(PositionReport.reported_at)
        .filter_by(voyage_id=voyage.id, is_flagged=False)
        .where(PositionReport.reported_at < earliest_at)
        .order_by(PositionReport.reported_at.desc())
        .limit(1)
    )
    reports = db.session.scalars(
        select(PositionReport)
        .filter_by(voyage_id=voyage.id)
        .where(PositionReport.reported_at >= (last_trusted_at or earliest_at))
        .order_by(PositionReport.reported_at, PositionReport.is_flagged, PositionReport.id)
    ).all()
    extend_track(voyage.id, trust_plausible_reports(reports))
    publish_position(voyage)


def publish_position(voyage: Voyage) -> None:
    """Store and emit the position and ETA of a locked voyage, if it has a position."""
    tracking = build_tracking(voyage)
    if tracking.latest_position is None:
        return
    position = LatestPosition(**tracking.latest_position.model_dump())
    set_latest_position(voyage, position, tracking.eta_at, tracking.remaining_nm)
    event = PositionEvent.model_validate(tracking.model_dump())
    enqueue_socket_event([get_voyage_room(voyage.id)], "position", event)
