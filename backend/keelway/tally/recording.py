from decimal import Decimal

from sqlalchemy import bindparam, exists, select

from keelway.bookings.models import Booking
from keelway.core.database import execute_statement
from keelway.core.errors import FieldError
from keelway.core.i18n import _
from keelway.fleet.models import Hold
from keelway.organizations.access import Actor
from keelway.tally.models import TallyEntry
from keelway.tally.schemas import TallyEntryRequest
from keelway.voyages.entries import add_revision, get_replaced_entry
from keelway.voyages.models import Voyage

_REFERENCES_STATEMENT = select(
    exists()
    .where(Hold.id == bindparam("hold_id"), Hold.vessel_id == bindparam("vessel_id"))
    .label("has_hold"),
    exists()
    .where(
        Booking.id == bindparam("booking_id"),
        Booking.voyage_id == bindparam("voyage_id"),
        Booking.confirmed_at.is_not(None),
    )
    .label("has_booking"),
)


def record_tally_entry(actor: Actor, voyage: Voyage, item: TallyEntryRequest) -> TallyEntry:
    """Add an entry to a locked voyage, or raise without changing anything."""
    replaced = get_replaced_entry(TallyEntry, voyage.id, item)
    if item.tonnes is None and item.pieces is None:
        raise FieldError("tonnes", _("Enter tonnes or pieces."))
    references = execute_statement(
        _REFERENCES_STATEMENT,
        hold_id=item.hold_id,
        vessel_id=voyage.vessel_id,
        booking_id=item.booking_id,
        voyage_id=voyage.id,
    ).one()
    # The replaced entry's hold stays valid after a change of the voyage's vessel.
    is_hold_unchanged = replaced is not None and replaced.hold_id == item.hold_id
    if not is_hold_unchanged and not references.has_hold:
        raise FieldError("holdId", _("This vessel has no such hold."))
    if not references.has_booking:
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
