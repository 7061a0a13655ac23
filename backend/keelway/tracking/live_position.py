"""Updates a voyage's position and ETA, once per batch of reports."""

from collections.abc import Sequence

from sqlalchemy import bindparam, select

from keelway.core.database import db, execute_statement
from keelway.core.sockets import enqueue_socket_event, get_voyage_room
from keelway.tracking.jumps import trust_plausible_reports
from keelway.tracking.models import PositionReport
from keelway.tracking.passage import Passage
from keelway.tracking.track import extend_track
from keelway.voyages.lifecycle import set_latest_position
from keelway.voyages.models import LatestPosition, Voyage

_LAST_TRUSTED_STATEMENT = (
    select(PositionReport.reported_at)
    .filter_by(voyage_id=bindparam("voyage_id"), is_flagged=False)
    .where(PositionReport.reported_at < bindparam("before"))
    .order_by(PositionReport.reported_at.desc())
    .limit(1)
)
_REPORTS_STATEMENT = (
    select(PositionReport)
    .filter_by(voyage_id=bindparam("voyage_id"))
    .where(PositionReport.reported_at >= bindparam("since"))
    .order_by(PositionReport.reported_at, PositionReport.is_flagged, PositionReport.id)
)


def apply_new_reports(voyage: Voyage, new_reports: Sequence[PositionReport]) -> None:
    """Judge the reports that were just added to a locked voyage, and publish the result."""
    earliest_at = min(report.reported_at for report in new_reports)
    last_trusted_at = execute_statement(
        _LAST_TRUSTED_STATEMENT, voyage_id=voyage.id, before=earliest_at
    ).scalar()
    parameters = {"voyage_id": voyage.id, "since": last_trusted_at or earliest_at}
    reports = db.session.scalars(_REPORTS_STATEMENT, parameters).all()
    extend_track(voyage.id, trust_plausible_reports(reports))
    publish_position(voyage)


def publish_position(voyage: Voyage) -> None:
    """Store and emit the position and ETA of a locked voyage, if it has a position."""
    event = Passage(voyage).build_position_event()
    if event.latest_position is None:
        return
    position = LatestPosition(**vars(event.latest_position))
    set_latest_position(voyage, position, event.eta_at, event.remaining_nm)
    enqueue_socket_event([get_voyage_room(voyage.id)], "position", event)
