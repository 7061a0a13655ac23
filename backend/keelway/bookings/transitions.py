from sqlalchemy import bindparam, update

from keelway.bookings.models import Booking, BookingGroup, BookingParty, BookingStatus
from keelway.core.database import execute_statement
from keelway.core.status_events import EntityType, TransitionTable

BOOKING_TRANSITIONS = TransitionTable(
    EntityType.BOOKING,
    {
        BookingStatus.REQUESTED: {
            BookingStatus.CONFIRMED,
            BookingStatus.REJECTED,
            BookingStatus.CANCELLED,
        },
        BookingStatus.CONFIRMED: {BookingStatus.DEPOSIT_PAID, BookingStatus.CANCELLED},
        BookingStatus.DEPOSIT_PAID: {BookingStatus.ACTIVE, BookingStatus.CANCELLED},
        BookingStatus.ACTIVE: {BookingStatus.COMPLETED, BookingStatus.CANCELLED},
    },
    party_attributes=("shipper_org_id", "carrier_org_id"),
)

STATUS_GROUPS = {
    BookingStatus.REQUESTED: BookingGroup.OPEN,
    BookingStatus.CONFIRMED: BookingGroup.OPEN,
    BookingStatus.DEPOSIT_PAID: BookingGroup.OPEN,
    BookingStatus.ACTIVE: BookingGroup.ACTIVE,
    BookingStatus.COMPLETED: BookingGroup.PAST,
    BookingStatus.REJECTED: BookingGroup.PAST,
    BookingStatus.CANCELLED: BookingGroup.PAST,
}
_PARTIES_STATEMENT = update(BookingParty).where(BookingParty.booking_id == bindparam("id"))


def change_booking_status(booking: Booking, status: BookingStatus, actor_id: str | None) -> None:
    """Move the locked `booking` to `status`, or raise a 409. No other code sets a status."""
    previous_group = STATUS_GROUPS[booking.status]
    BOOKING_TRANSITIONS.change_status(booking, status, actor_id)
    booking.cancellation_proposed_by = booking.remark = None
    if STATUS_GROUPS[status] != previous_group:
        execute_statement(_PARTIES_STATEMENT, id=booking.id, status_group=STATUS_GROUPS[status])
