"""Moves the bookings and cargo orders of a locked voyage, after the voyage's own transition."""

from keelway.bookings.access import lock_voyage_bookings
from keelway.bookings.derived_state import sync_cargo_order_status
from keelway.bookings.ending import end_booking
from keelway.bookings.messages import notify_completed, notify_sailed
from keelway.bookings.models import Booking, BookingEndReason, BookingStatus
from keelway.bookings.transitions import change_booking_status
from keelway.voyages.models import Voyage, VoyageStatus


def apply_voyage_sailing(voyage: Voyage, actor_id: str | None) -> None:
    """Reject the requests and activate the paid bookings. Call after `mark_voyage_sailed`."""
    _check_voyage_status(voyage, VoyageStatus.IN_PROGRESS)
    for locked in lock_voyage_bookings(voyage):
        booking = locked.booking
        if booking.status == BookingStatus.REQUESTED:
            end_booking(
                locked, BookingEndReason.VOYAGE_SAILED, actor_id, acting_org_id=voyage.org_id
            )
            continue
        if booking.status == BookingStatus.DEPOSIT_PAID:
            change_booking_status(booking, BookingStatus.ACTIVE, actor_id)
        sync_cargo_order_status(locked.order, actor_id)
        notify_sailed(booking)


def apply_voyage_completion(voyage: Voyage, actor_id: str | None) -> list[Booking]:
    """Cancel the unpaid bookings, and complete and return the active ones, which stay locked.

    Call after `mark_voyage_completed`.
    """
    _check_voyage_status(voyage, VoyageStatus.COMPLETED)
    completed_bookings = []
    for locked in lock_voyage_bookings(voyage):
        booking = locked.booking
        if booking.status == BookingStatus.ACTIVE:
            change_booking_status(booking, BookingStatus.COMPLETED, actor_id)
            sync_cargo_order_status(locked.order, actor_id)
            notify_completed(booking)
            completed_bookings.append(booking)
        else:
            end_booking(locked, BookingEndReason.UNPAID_AT_COMPLETION, actor_id)
    return completed_bookings


def _check_voyage_status(voyage: Voyage, expected_status: VoyageStatus) -> None:
    if voyage.status != expected_status:
        raise ValueError(f"voyage.status must be {expected_status}, got {voyage.status}")
