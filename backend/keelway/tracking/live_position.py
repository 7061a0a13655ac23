"""Updates a voyage's position and ETA, once per batch of reports."""

from collections.abc import Sequence
from operator import attrgetter

from sqlalchemy import bindparam, func, select

from keelway.core.columns import UtcDateTime
from keelway.core.database import db
from keelway.core.sockets import enqueue_socket_event, get_voyage_room
from keelway.tracking.jumps import trust_plausible_reports
from keelway.tracking.models import PositionReport
from keelway.tracking.passage import Passage
from keelway.tracking.track import extend_track
from keelway.voyages.lifecycle import set_latest_position
from keelway.voyages.models import LatestPosition, Voyage

_EARLIEST_AT = bindparam("earliest_at", type_=UtcDateTime)
_LAST_TRUSTED_AT = (
    select(PositionReport.reported_at)
    .filter_by(voyage_id=bindparam("voyage_id"), is_flagged=False)
    .where(PositionReport.reported_at < _EARLIEST_AT)
    .order_by(PositionReport.reported_at.desc())
    .limit(1)
    .correlate(None)
    .scalar_subquery()
)
# Without a flush, a new report is inserted once, with its verdict.
_REPORTS_STATEMENT = (
    select(PositionReport)
    .filter_by(voyage_id=bindparam("voyage_id"))
    .where(PositionReport.reported_at >= func.coalesce(_LAST_TRUSTED_AT, _EARLIEST_AT))
    .execution_options(autoflush=False)
)


def apply_new_reports(voyage: Voyage, new_reports: Sequence[PositionReport]) -> None:
    """Judge the reports that were just added to a locked voyage, and publish the result."""
    earliest_at = min(report.reported_at for report in new_reports)
    parameters = {"voyage_id": voyage.id, "earliest_at": earliest_at}
    reports = sorted(
        {*db.session.scalars(_REPORTS_STATEMENT, parameters), *new_reports},
        key=attrgetter("reported_at", "is_flagged", "id"),
    )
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
