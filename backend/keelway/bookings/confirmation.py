"""From a request to a paid booking."""

from datetime import timedelta

from keelway.bookings.access import LockedBooking, lock_booking_for_action
from keelway.bookings.actions import BookingAction
from keelway.bookings.derived_state import sync_cargo_order_status
from keelway.bookings.messages import notify_confirmed, notify_deposit_paid
from keelway.bookings.models import Booking, BookingStatus
from keelway.bookings.transitions import change_booking_status
from keelway.cargo.lifecycle import reserve_cargo_tonnage
from keelway.core.clock import get_now
from keelway.core.errors import ConflictError
from keelway.core.i18n import _
from keelway.organizations.access import Actor, check_verified
from keelway.voyages.access import set_voyage_following
from keelway.voyages.lifecycle import reserve_voyage_tonnage
from keelway.voyages.models import Voyage, VoyageStatus
from keelway.wallet.deposits import BookingParties, hold_deposit

DEPOSIT_TIMEOUT = timedelta(hours=72)


def confirm_booking(actor: Actor, booking_id: str) -> Booking:
    locked = lock_booking_for_action(actor, booking_id, BookingAction.CONFIRM)
    check_verified(actor)
    booking = locked.booking
    _check_route_unchanged(booking, locked.voyage)
    reserve_voyage_tonnage(locked.voyage, booking.quantity_t)
    reserve_cargo_tonnage(locked.order, booking.quantity_t)

    change_booking_status(booking, BookingStatus.CONFIRMED, actor.user_id)
    booking.confirmed_at = get_now()
    if booking.deposit_amount > 0:
        booking.deposit_due_at = booking.confirmed_at + DEPOSIT_TIMEOUT
    else:
        _mark_deposit_paid(locked, actor.user_id)
    sync_cargo_order_status(locked.order, actor.user_id)
    set_voyage_following(booking.voyage_id, booking.shipper_org_id, True)
    notify_confirmed(booking)
    return booking


def pay_deposit(actor: Actor, booking_id: str) -> Booking:
    """Hold the deposit in the shipper's wallet. A short balance raises `insufficient_balance`."""
    locked = lock_booking_for_action(actor, booking_id, BookingAction.PAY_DEPOSIT)
    booking = locked.booking
    hold_deposit(build_booking_parties(booking), booking.deposit_amount)
    _mark_deposit_paid(locked, actor.user_id)
    notify_deposit_paid(booking)
    return booking


def build_booking_parties(booking: Booking) -> BookingParties:
    return BookingParties(
        booking_id=booking.id,
        reference=booking.reference,
        shipper_org_id=booking.shipper_org_id,
        carrier_org_id=booking.carrier_org_id,
        currency=booking.currency,
    )


def _check_route_unchanged(booking: Booking, voyage: Voyage) -> None:
    requested_route = (booking.vessel_id, booking.load_port, booking.discharge_port)
    if requested_route != (voyage.vessel_id, voyage.load_port, voyage.discharge_port):
        raise ConflictError(
            "route_changed",
            _("The voyage’s vessel or ports have changed since this request. Ask for a new one."),
        )


def _mark_deposit_paid(locked: LockedBooking, actor_id: str) -> None:
    change_booking_status(locked.booking, BookingStatus.DEPOSIT_PAID, actor_id)
    locked.booking.deposit_paid_at = get_now()
    if locked.voyage.status == VoyageStatus.IN_PROGRESS:
        change_booking_status(locked.booking, BookingStatus.ACTIVE, actor_id)
