"""Derives a voyage's position and ETA from its trusted reports."""

from datetime import datetime, timedelta

from sqlalchemy import Boolean, and_, bindparam, exists, func, or_, select
from sqlalchemy.orm import aliased

from keelway.accounts.models import User
from keelway.core.database import fetch_rows
from keelway.core.model_columns import build_model_column
from keelway.planning.voyage_route import get_planned_route
from keelway.tracking.models import TIME_INDEX_HINT, PositionReport
from keelway.tracking.route_progress import measure_route
from keelway.tracking.schemas import PositionEvent
from keelway.voyages.models import PositionSource, Voyage, VoyageStatus
from keelway.voyages.schemas import LatestPositionResponse

SPEED_WINDOW = timedelta(hours=24)
MIN_SPEED_SAMPLE_HOURS = 1
# Below this, the vessel is at anchor or drifting, which says nothing about its passage speed.
MIN_PASSAGE_SPEED_KN = 3

# Takes `Passage.parameters`.
IS_USABLE = and_(
    PositionReport.voyage_id == bindparam("voyage_id"),
    ~PositionReport.is_flagged,
    or_(
        bindparam("is_private", type_=Boolean),
        PositionReport.source == PositionSource.MANUAL,
        exists().where(User.id == PositionReport.reporter_id, User.is_sharing_location),
    ),
)
_REPORT = build_model_column(LatestPositionResponse, PositionReport)
_later = aliased(PositionReport)
_HAS_LATER_REPORT = PositionReport.reported_at < (
    select(func.max(_later.reported_at))
    .where(_later.voyage_id == bindparam("voyage_id"))
    .scalar_subquery()
)
_LATEST_STATEMENT = (
    select(_REPORT, _HAS_LATER_REPORT)
    .with_hint(PositionReport, TIME_INDEX_HINT)
    .where(IS_USABLE)
    .order_by(PositionReport.reported_at.desc(), PositionReport.id.desc())
    .limit(1)
)
_EARLIEST_STATEMENT = (
    select(_REPORT)
    .with_hint(PositionReport, TIME_INDEX_HINT)
    .where(IS_USABLE, PositionReport.reported_at >= bindparam("since"))
    .order_by(PositionReport.reported_at)
    .limit(1)
)


class Passage:
    """With `is_public`, ignores the device reports of users who do not share their location."""

    def __init__(self, voyage: Voyage, *, is_public: bool = False) -> None:
        self.voyage = voyage
        self.parameters = {"voyage_id": voyage.id, "is_private": not is_public}
        rows = fetch_rows(_LATEST_STATEMENT, **self.parameters)
        self.latest_report: LatestPositionResponse | None = rows[0][0] if rows else None
        self.has_unconfirmed_jump = bool(rows and rows[0][1] and not is_public)
        self.plan = get_planned_route(voyage)
        self.route = measure_route(self.plan.waypoints)

    def build_position_event(self) -> PositionEvent:
        voyage, latest = self.voyage, self.latest_report
        event = PositionEvent(
            voyage_id=voyage.id,
            latest_position=latest,
            eta_at=None,
            remaining_nm=None,
            progress=None,
        )
        if latest and voyage.sailed_at and voyage.status == VoyageStatus.IN_PROGRESS:
            remaining_nm = self.route.locate_position((latest.lat, latest.lon)).remaining_nm
            speed_kn = self._calculate_speed_kn(latest, remaining_nm, voyage.sailed_at)
            start = max(latest.reported_at, voyage.sailed_at)
            eta_at = start + timedelta(hours=remaining_nm / speed_kn)
            event.eta_at = eta_at.replace(second=0, microsecond=0)
            event.remaining_nm = round(remaining_nm, 1)
            event.progress = round(max(0, 1 - remaining_nm / max(self.route.length_nm, 1)), 3)
        return event

    def _calculate_speed_kn(
        self, latest: LatestPositionResponse, remaining_nm: float, sailed_at: datetime
    ) -> float:
        """Return the recent speed made good, or the plan's if the reports establish none."""
        since = max(sailed_at, latest.reported_at - SPEED_WINDOW)
        rows = fetch_rows(_EARLIEST_STATEMENT, **self.parameters, since=since)
        earliest: LatestPositionResponse = rows[0][0] if rows else latest
        elapsed_hours = (latest.reported_at - earliest.reported_at) / timedelta(hours=1)
        if elapsed_hours < MIN_SPEED_SAMPLE_HOURS:
            return self.plan.speed_kn
        earliest_location = self.route.locate_position((earliest.lat, earliest.lon))
        speed_kn = (earliest_location.remaining_nm - remaining_nm) / elapsed_hours
        return speed_kn if speed_kn >= MIN_PASSAGE_SPEED_KN else self.plan.speed_kn
