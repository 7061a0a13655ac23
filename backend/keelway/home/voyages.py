"""The voyages that an organization runs or has cargo on, without reading its past ones."""

from sqlalchemy import bindparam, func, or_, select, union

from keelway.bookings.models import LIVE_STATUSES, Booking, BookingGroup, BookingParty
from keelway.core.clock import get_today
from keelway.core.database import db
from keelway.fleet.models import Vessel
from keelway.home.schemas import HomeVoyage
from keelway.home.sql import is_one_of
from keelway.ports.schemas import get_port_summary
from keelway.voyages.models import ACTIVE_STATUSES, Voyage, VoyageStatus

MAX_VOYAGE_COUNT = 10

_ORG_ID = bindparam("org_id", type_=Voyage.org_id.type)
_IS_IN_PROGRESS = Voyage.status == VoyageStatus.IN_PROGRESS
_VOYAGE_IDS = union(
    select(Voyage.id).where(Voyage.org_id == _ORG_ID, is_one_of(Voyage.status, ACTIVE_STATUSES)),
    select(Booking.voyage_id)
    .join(BookingParty)
    .where(
        BookingParty.org_id == _ORG_ID,
        is_one_of(BookingParty.status_group, {BookingGroup.OPEN, BookingGroup.ACTIVE}),
        is_one_of(Booking.status, LIVE_STATUSES),
    ),
).subquery()
_VOYAGES_STATEMENT = (
    select(
        Voyage.id,
        Voyage.status,
        (Voyage.org_id == _ORG_ID).label("is_own"),
        Vessel.name.label("vessel_name"),
        Voyage.load_port,
        Voyage.discharge_port,
        Voyage.laycan_start,
        Voyage.laycan_end,
        Voyage.position_reported_at,
        Voyage.eta_at,
        func.count(func.nullif(_IS_IN_PROGRESS, 0)).over().label("active_count"),
    )
    .join_from(_VOYAGE_IDS, Voyage, Voyage.id == _VOYAGE_IDS.c.id)
    .join(Vessel, Vessel.id == Voyage.vessel_id)
    .where(or_(_IS_IN_PROGRESS, Voyage.booked_t > 0, Voyage.laycan_end >= bindparam("today")))
    .order_by(_IS_IN_PROGRESS.desc(), Voyage.eta_at, Voyage.laycan_start, Voyage.id)
    .limit(MAX_VOYAGE_COUNT)
)


def list_current_voyages(org_id: str) -> tuple[list[HomeVoyage], int]:
    """Return the voyages in progress or else the next one, and the count of those in progress."""
    parameters = {"org_id": org_id, "today": get_today()}
    rows = db.session.connection().execute(_VOYAGES_STATEMENT, parameters).all()
    active_count = rows[0].active_count if rows else 0
    voyages = [
        HomeVoyage(
            **row._asdict(),
            load_port_details=get_port_summary(row.load_port),
            discharge_port_details=get_port_summary(row.discharge_port),
        )
        for row in rows[: max(active_count, 1)]
    ]
    return voyages, active_count
