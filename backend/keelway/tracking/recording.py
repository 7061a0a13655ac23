from datetime import timedelta

from keelway.core.clock import get_now
from keelway.core.database import db
from keelway.core.errors import FieldError
from keelway.core.i18n import _
from keelway.organizations.access import Actor
from keelway.tracking.models import PositionReport
from keelway.tracking.schemas import PositionEntryRequest
from keelway.voyages.models import Voyage

MAX_CLOCK_SKEW = timedelta(minutes=10)
# AIS reports these values, and iOS negative ones, when it has no measurement.
UNAVAILABLE_SPEED_KN = 102.3
UNAVAILABLE_COURSE_DEG = 360


def record_position(actor: Actor, voyage: Voyage, item: PositionEntryRequest) -> PositionReport:
    """Add a report to a locked voyage, or raise without changing anything.

    The report stays flagged until `apply_new_reports` has judged its batch.
    """
    if item.reported_at > get_now() + MAX_CLOCK_SKEW:
        raise FieldError("reportedAt", _("This time is in the future. Check the phone’s clock."))
    report = PositionReport(
        id=item.id,
        voyage_id=voyage.id,
        lat=item.lat,
        lon=item.lon,
        speed_kn=_get_measurement(item.speed_kn, UNAVAILABLE_SPEED_KN),
        course_deg=_get_measurement(item.course_deg, UNAVAILABLE_COURSE_DEG),
        reported_at=item.reported_at,
        source=item.source,
        reporter_id=actor.user_id,
        is_flagged=True,
    )
    db.session.add(report)
    return report


def _get_measurement(value: float | None, unavailable_value: float) -> float | None:
    return value if value is not None and 0 <= value < unavailable_value else None
