"""The cargo of a voyage, as the tally and the stowage plan name it."""

from sqlalchemy import bindparam, or_, select

from keelway.bookings.models import Booking, BookingStatus
from keelway.cargo.models import CargoOrder
from keelway.core.database import fetch_rows
from keelway.core.schemas import DecimalNumber, ResponseModel
from keelway.voyages.models import Voyage

_MANIFEST_STATEMENT = (
    select(Booking.id, Booking.reference, CargoOrder.commodity, Booking.status, Booking.quantity_t)
    .join(CargoOrder, CargoOrder.id == Booking.cargo_order_id)
    .where(
        Booking.voyage_id == bindparam("voyage_id"),
        Booking.confirmed_at.is_not(None),
        or_(
            Booking.shipper_org_id == bindparam("org_id"),
            Booking.carrier_org_id == bindparam("org_id"),
        ),
    )
    .order_by(Booking.confirmed_at, Booking.id)
)


class ManifestBooking(ResponseModel):
    id: str
    reference: str
    commodity: str
    status: BookingStatus
    quantity_t: DecimalNumber


def list_manifest_bookings(voyage: Voyage, org_id: str) -> list[ManifestBooking]:
    """List the bookings that were ever confirmed and have `org_id` as a party, oldest first."""
    rows = fetch_rows(_MANIFEST_STATEMENT, voyage_id=voyage.id, org_id=org_id)
    return [ManifestBooking.model_validate(row._asdict()) for row in rows]
