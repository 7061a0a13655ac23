"""The cargo of a voyage, as the tally and the stowage plan name it."""

from sqlalchemy import bindparam, or_, select

from keelway.bookings.models import Booking, BookingStatus
from keelway.cargo.models import CargoOrder
from keelway.core.database import fetch_rows
from keelway.core.model_columns import build_model_column
from keelway.core.schemas import DecimalNumber, ResponseModel
from keelway.voyages.models import Voyage


class ManifestBooking(ResponseModel):
    id: str
    reference: str
    commodity: str
    status: BookingStatus
    quantity_t: DecimalNumber


_MANIFEST_STATEMENT = (
    select(build_model_column(ManifestBooking, Booking, commodity=CargoOrder.commodity))
    .join_from(Booking, CargoOrder, CargoOrder.id == Booking.cargo_order_id)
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


def list_manifest_bookings(voyage: Voyage, org_id: str) -> list[ManifestBooking]:
    """List the bookings that were ever confirmed and have `org_id` as a party, oldest first."""
    rows = fetch_rows(_MANIFEST_STATEMENT, voyage_id=voyage.id, org_id=org_id)
    return [row[0] for row in rows]
