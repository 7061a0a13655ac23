"""The one way in which a booking is rejected or cancelled."""

from keelway.bookings.access import LockedBooking
from keelway.bookings.derived_state import sync_cargo_order_status, sync_voyage_following
from keelway.bookings.ending_listeners import run_ending_listeners
from keelway.bookings.messages import notify_ended
from keelway.bookings.models import LIVE_STATUSES, BookingEndReason, BookingStatus
from keelway.bookings.transitions import change_booking_status
from keelway.cargo.lifecycle import release_cargo_tonnage
from keelway.organizations.access import Actor
from keelway.voyages.lifecycle import change_voyage_status, release_voyage_tonnage
from keelway.voyages.models import UPCOMING_STATUSES, VoyageStatus
from keelway.wallet.deposits import refund_deposit

_REJECTION_REASONS = (BookingEndReason.REJECTED_BY_CARRIER, BookingEndReason.VOYAGE_SAILED)


def end_booking(
    locked: LockedBooking,
    reason: BookingEndReason,
    actor_id: str | None,
    *,
    remark: str | None = None,
    acting_org_id: str | None = None,
) -> None:
    """Return the tonnage, refund any deposit, and notify the parties."""
    voyage, order, booking = locked.voyage, locked.order, locked.booking
    was_live = booking.status in LIVE_STATUSES
    status = BookingStatus.REJECTED if reason in _REJECTION_REASONS else BookingStatus.CANCELLED
    change_booking_status(booking, status, actor_id)
    booking.end_reason = reason
    booking.remark = remark or None

    if was_live:
        release_voyage_tonnage(voyage, booking.quantity_t)
        release_cargo_tonnage(order, booking.quantity_t)
        sync_cargo_order_status(order, actor_id)
        sync_voyage_following(booking)
        refund_deposit(booking.id)
    if voyage.is_created_for_booking and voyage.status in UPCOMING_STATUSES:
        change_voyage_status(voyage, VoyageStatus.CANCELLED, actor_id)
    notify_ended(booking, reason, actor_id, acting_org_id)
    if was_live:
        run_ending_listeners(booking)


def end_booking_as_party(
    actor: Actor, locked: LockedBooking, reason: BookingEndReason, remark: str | None = None
) -> None:
    end_booking(locked, reason, actor.user_id, remark=remark, acting_org_id=actor.org_id)
