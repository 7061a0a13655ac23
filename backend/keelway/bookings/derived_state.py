"""The state of a cargo order and of a voyage party, which follows from the live bookings."""

from sqlalchemy import bindparam, exists, select

from keelway.bookings.models import LIVE_STATUSES, Booking, BookingStatus
from keelway.cargo.lifecycle import set_derived_status
from keelway.cargo.models import CargoOrder
from keelway.core.database import db, fetch_rows
from keelway.voyages.access import set_voyage_following
from keelway.voyages.models import Voyage, VoyageStatus

_SAILED_STATUSES = (VoyageStatus.IN_PROGRESS, VoyageStatus.COMPLETED)
_LIVE_BOOKINGS_STATEMENT = (
    select(Booking.status, Voyage.status.label("voyage_status"))
    .join(Voyage, Voyage.id == Booking.voyage_id)
    .where(Booking.cargo_order_id == bindparam("cargo_order_id"), Booking.status.in_(LIVE_STATUSES))
)
_HAS_LIVE_BOOKING_STATEMENT = select(
    exists().where(
        Booking.voyage_id == bindparam("voyage_id"),
        Booking.shipper_org_id == bindparam("org_id"),
        Booking.status.in_(LIVE_STATUSES),
    )
)


def sync_cargo_order_status(order: CargoOrder, actor_id: str | None) -> None:
    rows = fetch_rows(_LIVE_BOOKINGS_STATEMENT, cargo_order_id=order.id)
    set_derived_status(
        order,
        actor_id,
        has_sailed=any(row.voyage_status in _SAILED_STATUSES for row in rows),
        is_delivered={row.status for row in rows} == {BookingStatus.COMPLETED},
    )


def sync_voyage_following(booking: Booking) -> None:
    """Let the shipper see the voyage's operations for as long as it has a live booking on it."""
    parameters = {"voyage_id": booking.voyage_id, "org_id": booking.shipper_org_id}
    is_following = bool(db.session.scalar(_HAS_LIVE_BOOKING_STATEMENT, parameters))
    set_voyage_following(booking.voyage_id, booking.shipper_org_id, is_following)
