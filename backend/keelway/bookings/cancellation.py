"""Rejections and cancellations that a party asks for."""

from keelway.bookings.access import (
    list_unfinished_bookings,
    lock_booking,
    lock_booking_for_action,
    lock_voyage_bookings,
)
from keelway.bookings.actions import BookingAction, get_booking_role
from keelway.bookings.ending import end_booking_as_party
from keelway.bookings.messages import notify_cancellation_dismissed, notify_cancellation_proposed
from keelway.bookings.models import BookingEndReason, BookingRole
from keelway.cargo.access import get_own_cargo_order, lock_own_cargo_order
from keelway.cargo.lifecycle import change_cargo_order_status
from keelway.cargo.models import CargoOrderStatus
from keelway.core.database import lock_entity
from keelway.organizations.access import Actor
from keelway.voyages.access import lock_own_voyage
from keelway.voyages.lifecycle import change_voyage_status
from keelway.voyages.models import Voyage, VoyageStatus

_CANCELLATION_REASONS = {
    BookingRole.SHIPPER: BookingEndReason.CANCELLED_BY_SHIPPER,
    BookingRole.CARRIER: BookingEndReason.CANCELLED_BY_CARRIER,
}


def reject_booking(actor: Actor, booking_id: str, remark: str | None = None) -> None:
    locked = lock_booking_for_action(actor, booking_id, BookingAction.REJECT)
    end_booking_as_party(actor, locked, BookingEndReason.REJECTED_BY_CARRIER, remark)


def cancel_booking(actor: Actor, booking_id: str, remark: str | None = None) -> None:
    """Cancel a booking that is not active yet."""
    locked = lock_booking_for_action(actor, booking_id, BookingAction.CANCEL)
    reason = _CANCELLATION_REASONS[get_booking_role(locked.booking, actor)]
    end_booking_as_party(actor, locked, reason, remark)


def propose_cancellation(actor: Actor, booking_id: str, remark: str | None = None) -> None:
    booking = lock_booking_for_action(actor, booking_id, BookingAction.PROPOSE_CANCELLATION).booking
    booking.cancellation_proposed_by = get_booking_role(booking, actor)
    booking.remark = remark or None
    notify_cancellation_proposed(booking, booking.get_counterparty_id(actor.org_id))


def agree_cancellation(actor: Actor, booking_id: str) -> None:
    locked = lock_booking_for_action(actor, booking_id, BookingAction.AGREE_CANCELLATION)
    reason = BookingEndReason.CANCELLED_BY_AGREEMENT
    end_booking_as_party(actor, locked, reason, locked.booking.remark)


def decline_cancellation(actor: Actor, booking_id: str) -> None:
    _dismiss_proposal(actor, booking_id, BookingAction.DECLINE_CANCELLATION)


def withdraw_cancellation(actor: Actor, booking_id: str) -> None:
    _dismiss_proposal(actor, booking_id, BookingAction.WITHDRAW_CANCELLATION)


def cancel_voyage(actor: Actor, voyage_id: str) -> None:
    """Cancel a voyage that has not sailed, and its bookings."""
    voyage = lock_own_voyage(actor, voyage_id)
    change_voyage_status(voyage, VoyageStatus.CANCELLED, actor.user_id)
    for locked in lock_voyage_bookings(voyage):
        end_booking_as_party(actor, locked, BookingEndReason.VOYAGE_CANCELLED)


def cancel_cargo_order(actor: Actor, cargo_order_id: str) -> None:
    """Cancel a cargo order of which no part has sailed, and its bookings."""
    get_own_cargo_order(actor, cargo_order_id)
    bookings = list_unfinished_bookings("cargo_order_id", cargo_order_id)
    # Voyages precede cargo orders in the lock order.
    for voyage_id in sorted({booking.voyage_id for booking in bookings}):
        lock_entity(Voyage, voyage_id)
    order = lock_own_cargo_order(actor, cargo_order_id)
    change_cargo_order_status(order, CargoOrderStatus.CANCELLED, actor.user_id)
    # Listed again, because bookings could change until the order was locked.
    for booking in list_unfinished_bookings("cargo_order_id", cargo_order_id):
        end_booking_as_party(actor, lock_booking(booking), BookingEndReason.CARGO_ORDER_CANCELLED)


def _dismiss_proposal(actor: Actor, booking_id: str, action: BookingAction) -> None:
    booking = lock_booking_for_action(actor, booking_id, action).booking
    booking.cancellation_proposed_by = booking.remark = None
    notify_cancellation_dismissed(booking, booking.get_counterparty_id(actor.org_id))
