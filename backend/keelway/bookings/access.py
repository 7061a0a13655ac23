"""Finds and locks bookings. Every change of status holds the voyage and order locks."""

from dataclasses import dataclass

from sqlalchemy import ColumnElement, select

from keelway.bookings.actions import BookingAction, check_action
from keelway.bookings.models import Booking, BookingGroup
from keelway.bookings.transitions import STATUS_GROUPS
from keelway.cargo.models import CargoOrder
from keelway.core.database import db, get_entity, lock_entity
from keelway.core.errors import NotFoundError
from keelway.organizations.access import Actor
from keelway.voyages.models import Voyage

_UNFINISHED_STATUSES = [
    status for status, group in STATUS_GROUPS.items() if group != BookingGroup.PAST
]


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


def lock_booking(booking: Booking) -> LockedBooking:
    return LockedBooking(
        lock_entity(Voyage, booking.voyage_id),
        lock_entity(CargoOrder, booking.cargo_order_id),
        lock_entity(Booking, booking.id),
    )


def lock_booking_for_action(actor: Actor, booking_id: str, action: BookingAction) -> LockedBooking:
    locked = lock_booking(get_visible_booking(actor, booking_id))
    check_action(actor, locked.booking, action)
    return locked


def list_unfinished_bookings(condition: ColumnElement[bool]) -> list[Booking]:
    statement = (
        select(Booking)
        .where(condition, Booking.status.in_(_UNFINISHED_STATUSES))
        .order_by(Booking.id)
    )
    return list(db.session.scalars(statement))


def lock_voyage_bookings(voyage: Voyage) -> list[LockedBooking]:
    """Lock the unfinished bookings of the locked `voyage`, and their cargo orders."""
    bookings = list_unfinished_bookings(Booking.voyage_id == voyage.id)
    order_ids = sorted({booking.cargo_order_id for booking in bookings})
    orders = {order_id: lock_entity(CargoOrder, order_id) for order_id in order_ids}
    return [
        LockedBooking(voyage, orders[booking.cargo_order_id], lock_entity(Booking, booking.id))
        for booking in bookings
    ]
