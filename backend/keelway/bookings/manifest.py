"""The cargo of a voyage, as the tally and the stowage plan name it."""

from sqlalchemy import select

from keelway.bookings.models import Booking, BookingStatus
from keelway.cargo.models import CargoOrder
from keelway.core.database import db
from keelway.core.schemas import DecimalNumber, ResponseModel
from keelway.voyages.models import Voyage


class ManifestBooking(ResponseModel):
    id: str
    reference: str
    commodity: str
    status: BookingStatus
    quantity_t: DecimalNumber


def list_manifest_bookings(voyage: Voyage, org_id: str) -> list[ManifestBooking]:
    """List the bookings that were ever confirmed and have `org_id` as a party, oldest first."""
    statement = (
        select(
            Booking.id, Booking.reference, CargoOrder.commodity, Booking.status, Booking.quantity_t
        )
        .join(CargoOrder, CargoOrder.id == Booking.cargo_order_id)
        .where(Booking.voyage_id == voyage.id, Booking.confirmed_at.is_not(None))
        .order_by(Booking.confirmed_at, Booking.id)
    )
    if org_id != voyage.org_id:
        statement = statement.where(Booking.shipper_org_id == org_id)
    return [ManifestBooking.model_validate(row) for row in db.session.execute(statement)]
