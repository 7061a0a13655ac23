from decimal import Decimal

from keelway.bookings.models import Booking
from keelway.core.database import db
from keelway.core.errors import FieldError
from keelway.core.i18n import _
from keelway.organizations.access import Actor
from keelway.tally.models import TallyEntry
from keelway.tally.schemas import TallyEntryRequest
from keelway.voyages.entries import add_revision, get_replaced_entry
from keelway.voyages.models import Voyage


def record_tally_entry(actor: Actor, voyage: Voyage, item: TallyEntryRequest) -> TallyEntry:
    """Add an entry to a locked voyage, or raise without changing anything."""
    replaced = get_replaced_entry(TallyEntry, voyage.id, item)
    if item.tonnes is None and item.pieces is None:
        raise FieldError("tonnes", _("Enter tonnes or pieces."))
    # The replaced entry's hold stays valid after a change of the voyage's vessel.
    is_hold_unchanged = replaced is not None and replaced.hold_id == item.hold_id
    if not is_hold_unchanged and all(hold.id != item.hold_id for hold in voyage.vessel.holds):
        raise FieldError("holdId", _("This vessel has no such hold."))
    booking = db.session.get(Booking, item.booking_id)
    if booking is None or booking.voyage_id != voyage.id or booking.confirmed_at is None:
        raise FieldError("bookingId", _("Choose a confirmed booking of this voyage."))
    entry = TallyEntry(
        id=item.id,
        voyage_id=voyage.id,
        hold_id=item.hold_id,
        booking_id=item.booking_id,
        direction=item.direction,
        tonnes=item.tonnes or Decimal(0),
        pieces=item.pieces,
        at=item.at,
        clerk_id=actor.user_id,
        is_void=item.is_void,
    )
    add_revision(entry, replaced)
    return entry
