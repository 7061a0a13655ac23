"""Finds and locks bookings. Every change of status holds the voyage and order locks."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Literal, TypeVar

from sqlalchemy import Executable, bindparam, select

from keelway.bookings.actions import BookingAction, BookingState, check_action
from keelway.bookings.models import Booking, BookingGroup
from keelway.bookings.transitions import STATUS_GROUPS
from keelway.cargo.models import CargoOrder
from keelway.core.database import execute_statement, fetch_rows, get_entity, lock_entity
from keelway.core.errors import NotFoundError
from keelway.organizations.access import Actor
from keelway.voyages.models import Voyage

BookingT = TypeVar("BookingT", bound=BookingState)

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


def check_party(actor: Actor, booking: BookingT | None) -> BookingT:
    """Return `booking` if it has the actor's organization as a party, or raise a 404."""
    if booking is None or actor.org_id not in (booking.shipper_org_id, booking.carrier_org_id):
        raise NotFoundError
    return booking


def get_visible_booking(actor: Actor, booking_id: str) -> Booking:
    return check_party(actor, get_entity(Booking, booking_id))


def lock_booking(booking: BookingState) -> LockedBooking:
    return LockedBooking(
        lock_entity(Voyage, booking.voyage_id),
        lock_entity(CargoOrder, booking.cargo_order_id),
        lock_entity(Booking, booking.id),
    )


def lock_booking_for_action(actor: Actor, booking_id: str, action: BookingAction) -> LockedBooking:
    keys = execute_statement(_KEYS_STATEMENT, booking_id=booking_id).first()
    locked = lock_booking(check_party(actor, keys))
    check_action(actor, locked.booking, action)
    return locked


def list_unfinished_bookings(
    column_name: Literal["voyage_id", "cargo_order_id"], entity_id: str
) -> Sequence[BookingState]:
    """Return the ids that `lock_booking` needs."""
    return fetch_rows(_build_unfinished_statement(column_name), entity_id=entity_id)


def lock_voyage_bookings(voyage: Voyage) -> list[LockedBooking]:
    """Lock the unfinished bookings of the locked `voyage`, and their cargo orders."""
    bookings = list_unfinished_bookings("voyage_id", voyage.id)
    order_ids = sorted({booking.cargo_order_id for booking in bookings})
    orders = {order_id: lock_entity(CargoOrder, order_id) for order_id in order_ids}
    return [
        LockedBooking(voyage, orders[booking.cargo_order_id], lock_entity(Booking, booking.id))
        for booking in bookings
    ]


@cache
def _build_unfinished_statement(column_name: str) -> Executable:
    return (
        _KEYS.filter_by(**{column_name: bindparam("entity_id")})
        .where(Booking.status.in_(_UNFINISHED_STATUSES))
        .order_by(Booking.id)
    )
