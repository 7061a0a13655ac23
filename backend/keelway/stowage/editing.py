"""Changes to a stowage plan. No hold ever carries more than its capacity."""

from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy import bindparam, delete, func, select

from keelway.bookings.ending_listeners import register_ending_listener
from keelway.bookings.models import Booking
from keelway.core.database import (
    db,
    execute_statement,
    fetch_rows,
    insert_rows,
    lock_entity,
)
from keelway.core.errors import ConflictError, FieldError
from keelway.core.i18n import _
from keelway.fleet.change_checks import register_vessel_check
from keelway.fleet.models import Hold, Vessel
from keelway.organizations.access import Actor
from keelway.stowage.models import StowageLine
from keelway.stowage.schemas import StowageLineRequest
from keelway.stowage.views import list_stowable_bookings
from keelway.voyages.access import get_own_vessel_id, lock_own_voyage
from keelway.voyages.announcements import announce_voyage_change
from keelway.voyages.models import ACTIVE_STATUSES, Voyage

_DELETE_STATEMENT = delete(StowageLine).filter_by(voyage_id=bindparam("voyage_id"))
_STOWED_T = func.sum(StowageLine.tonnes).label("stowed_t")
_OVERFILLED_HOLDS_STATEMENT = (
    select(Hold.number, Hold.capacity_t, _STOWED_T)
    .join(StowageLine, StowageLine.hold_id == Hold.id)
    .join(Voyage, Voyage.id == StowageLine.voyage_id)
    .where(Hold.vessel_id == bindparam("vessel_id"), Voyage.status.in_(ACTIVE_STATUSES))
    .group_by(Voyage.id, Hold.number, Hold.capacity_t)
    .having(Hold.capacity_t < _STOWED_T)
    .order_by(_STOWED_T.desc())
)


def replace_stowage(actor: Actor, voyage_id: str, lines: Sequence[StowageLineRequest]) -> None:
    # The vessel's lock prevents a concurrent change of hold capacities.
    lock_entity(Vessel, get_own_vessel_id(actor, voyage_id))
    voyage = lock_own_voyage(actor, voyage_id)
    if voyage.status not in ACTIVE_STATUSES:
        raise ConflictError("voyage_not_open", _("This voyage’s stowage can’t be changed."))
    _check_references(voyage, lines)
    for hold in voyage.vessel.holds:
        stowed_t = sum((line.tonnes for line in lines if line.hold_id == hold.id), Decimal())
        if stowed_t > hold.capacity_t:
            message = _(
                "Hold {number} takes at most {capacity} t.",
                number=hold.number,
                capacity=hold.capacity_t,
            )
            raise FieldError("lines", message)
    execute_statement(_DELETE_STATEMENT, voyage_id=voyage_id)
    insert_rows(StowageLine, [dict(line, voyage_id=voyage_id) for line in lines])
    announce_voyage_change(voyage)


def _check_references(voyage: Voyage, lines: Sequence[StowageLineRequest]) -> None:
    hold_ids = {hold.id for hold in voyage.vessel.holds}
    booking_ids = {booking.id for booking in list_stowable_bookings(voyage, voyage.org_id)}
    seen_pairs = set()
    for index, line in enumerate(lines):
        if line.hold_id not in hold_ids:
            raise FieldError(f"lines.{index}.holdId", _("This vessel has no such hold."))
        if line.booking_id not in booking_ids:
            message = _("Choose a confirmed booking of this voyage.")
            raise FieldError(f"lines.{index}.bookingId", message)
        if (line.hold_id, line.booking_id) in seen_pairs:
            message = _("This booking appears twice in the hold.")
            raise FieldError(f"lines.{index}.bookingId", message)
        seen_pairs.add((line.hold_id, line.booking_id))


@register_ending_listener
def delete_booking_lines(booking: Booking) -> None:
    """Free the booking's space. A voyage changes vessel only after all its bookings ended."""
    db.session.execute(delete(StowageLine).filter_by(booking_id=booking.id))


@register_vessel_check
def check_holds_fit_stowage(vessel: Vessel) -> None:
    """Refuse a hold capacity below what an active voyage stows in that hold."""
    if rows := fetch_rows(_OVERFILLED_HOLDS_STATEMENT, vessel_id=vessel.id):
        message = _(
            "A voyage stows {stowed} t in hold {number}. Change its stowage first.",
            stowed=rows[0].stowed_t,
            number=rows[0].number,
        )
        raise FieldError("holds", message)
