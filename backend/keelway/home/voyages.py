"""The voyages that an organization runs or has cargo on, without reading its past ones."""

from sqlalchemy import and_, bindparam, exists, func, or_, select, union

from keelway.bookings.models import LIVE_STATUSES, Booking, BookingStatus
from keelway.core.columns import TODAY, is_one_of
from keelway.core.database import fetch_rows
from keelway.core.model_columns import build_model_column
from keelway.fleet.models import Vessel
from keelway.home.schemas import HomeVoyage
from keelway.ports.itinerary import get_port_columns
from keelway.voyages.models import UPCOMING_STATUSES, Voyage, VoyageStatus

MAX_VOYAGE_COUNT = 10

_ORG_ID = bindparam("org_id", type_=Voyage.org_id.type)
_IS_OWN = Voyage.org_id == _ORG_ID
_IS_IN_PROGRESS = Voyage.status == VoyageStatus.IN_PROGRESS
_VOYAGES = select(
    Voyage.id, _IS_IN_PROGRESS.label("is_in_progress"), Voyage.eta_at, Voyage.laycan_start
)
_IS_CURRENT = or_(_IS_IN_PROGRESS, Voyage.booked_t > 0, Voyage.laycan_end >= TODAY)
_HAS_CARGO_AT_SEA = (
    exists()
    .where(Booking.shipper_org_id == _ORG_ID, Booking.status == BookingStatus.ACTIVE)
    .correlate(None)
)
# An upcoming voyage is shown only if none is in progress.
_CANDIDATES = union(
    _VOYAGES.where(_IS_OWN, _IS_IN_PROGRESS),
    _VOYAGES.where(
        _IS_OWN,
        is_one_of(Voyage.status, UPCOMING_STATUSES),
        _IS_CURRENT,
        ~exists().where(_IS_OWN, _IS_IN_PROGRESS).correlate(None),
    ),
    _VOYAGES.join_from(Booking, Voyage).where(
        Booking.shipper_org_id == _ORG_ID,
        is_one_of(Booking.status, LIVE_STATUSES - {BookingStatus.COMPLETED}),
        or_(_IS_IN_PROGRESS, and_(_IS_CURRENT, ~_HAS_CARGO_AT_SEA)),
    ),
).subquery()
_FIRST_VOYAGES = (
    select(
        _CANDIDATES,
        func.count(func.nullif(_CANDIDATES.c.is_in_progress, 0)).over().label("active_count"),
    )
    .order_by(_CANDIDATES.c.is_in_progress.desc(), *_CANDIDATES.c["eta_at", "laycan_start", "id"])
    .limit(MAX_VOYAGE_COUNT)
    .subquery()
)
_VOYAGES_STATEMENT = (
    select(
        build_model_column(
            HomeVoyage, Voyage, **get_port_columns(Voyage), is_own=_IS_OWN, vessel_name=Vessel.name
        ),
        _FIRST_VOYAGES.c.active_count,
    )
    .join_from(_FIRST_VOYAGES, Voyage, Voyage.id == _FIRST_VOYAGES.c.id)
    .join(Voyage.vessel)
    .order_by(
        _FIRST_VOYAGES.c.is_in_progress.desc(), *_FIRST_VOYAGES.c["eta_at", "laycan_start", "id"]
    )
)


def list_current_voyages(org_id: str) -> tuple[list[HomeVoyage], int]:
    """Return the voyages in progress or else the next one, and the count of those in progress."""
    rows = fetch_rows(_VOYAGES_STATEMENT, org_id=org_id)
    active_count = rows[0].active_count if rows else 0
    return [row[0] for row in rows[: max(active_count, 1)]], active_count
