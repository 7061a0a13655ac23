"""Finds and locks bookings. Every change of status holds the voyage and order locks."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, bindparam, select

from keelway.bookings.actions import BookingAction, BookingState, check_action
from keelway.bookings.models import Booking, BookingGroup
from keelway.bookings.transitions import STATUS_GROUPS
from keelway.cargo.models import CargoOrder
from keelway.core.database import db, execute_statement, get_entity, lock_entity
from keelway.core.errors import NotFoundError
from keelway.organizations.access import Actor
from keelway.voyages.models import Voyage

_UNFINISHED_STATUSES = [
    status for status, group in STATUS_GROUPS.items() if group != BookingGroup.PAST
]
_KEYS = select(
    Booking.id,
    Booking.voyage_id,
    Booking.cargo_order_id,
    Booking.shipper_org_id,
    Booking.carrier_org_id,
)
_KEYS_STATEMENT = _KEYS.where(Booking.id == bindparam("booking_id"))


@dataclass(frozen=True)
class LockedBooking:
    voyage: Voyage
    order: CargoOrder
    booking: Booking


def get_visible_booking(actor: Actor, booking_id: str) -> Booking:
    """Return a booking that has the actor's organization as a party, or raise a 404."""
    booking = get_entity(Booking, booking_id)
    if actor.org_id not in (booking.shipper_org_id, booking.carrier_org_id):
        raise NotFoundError
    return booking


def get_booking_keys(actor: Actor, booking_id: str) -> BookingState:
    """Like `get_visible_booking`, but return only the ids that authorize and order the locks."""
    keys = execute_statement(_KEYS_STATEMENT, booking_id=booking_id).first()
    if keys is None or actor.org_id not in (keys.shipper_org_id, keys.carrier_org_id):
        raise NotFoundError
    return keys


def lock_booking(booking: BookingState) -> LockedBooking:
    return LockedBooking(
        lock_entity(Voyage, booking.voyage_id),
        lock_entity(CargoOrder, booking.cargo_order_id),
        lock_entity(Booking, booking.id),
    )


def lock_booking_for_action(actor: Actor, booking_id: str, action: BookingAction) -> LockedBooking:
    locked = lock_booking(get_booking_keys(actor, booking_id))
    check_action(actor, locked.booking, action)
    return locked


def list_unfinished_bookings(condition: ColumnElement[bool]) -> Sequence[BookingState]:
    """Return the same ids as `get_booking_keys`."""
    statement = _KEYS.where(condition, Booking.status.in_(_UNFINISHED_STATUSES))
    return db.session.execute(statement.order_by(Booking.id)).all()


def lock_voyage_bookings(voyage: Voyage) -> list[LockedBooking]:
    """Lock the unfinished bookings of the locked `voyage`, and their cargo orders."""
    bookings = list_unfinished_bookings(Booking.voyage_id == voyage.id)
    order_ids = sorted({booking.cargo_order_id for booking in bookings})
    orders = {order_id: lock_entity(CargoOrder, order_id) for order_id in order_ids}
    return [
        LockedBooking(voyage, orders[booking.cargo_order_id], lock_entity(Booking, booking.id))
        for booking in bookings
    ]
