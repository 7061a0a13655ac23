"""Which party may take which action on a booking, and when."""

from enum import StrEnum
from typing import TYPE_CHECKING, TypeAlias

from keelway.bookings.models import Booking, BookingRole, BookingStatus
from keelway.core.clock import get_now
from keelway.core.database import AnyRow
from keelway.core.errors import ConflictError, ForbiddenError
from keelway.core.i18n import _
from keelway.organizations.access import Actor
from keelway.organizations.permissions import Permission

if TYPE_CHECKING:
    from keelway.bookings.schemas import BookingSummary

# An entity, a response, or a row that has the columns of `bookings`.
BookingState: TypeAlias = "Booking | BookingSummary | AnyRow"


class BookingAction(StrEnum):
    CONFIRM = "confirm"
    REJECT = "reject"
    PAY_DEPOSIT = "pay_deposit"
    CANCEL = "cancel"
    PROPOSE_CANCELLATION = "propose_cancellation"
    WITHDRAW_CANCELLATION = "withdraw_cancellation"
    AGREE_CANCELLATION = "agree_cancellation"
    DECLINE_CANCELLATION = "decline_cancellation"


REQUIRED_ROLES = {
    BookingAction.CONFIRM: BookingRole.CARRIER,
    BookingAction.REJECT: BookingRole.CARRIER,
    BookingAction.PAY_DEPOSIT: BookingRole.SHIPPER,
}


def get_booking_role(booking: BookingState, actor: Actor) -> BookingRole:
    """Return the role of `actor`, whose organization must be a party to `booking`."""
    return BookingRole.SHIPPER if actor.org_id == booking.shipper_org_id else BookingRole.CARRIER


def is_deposit_overdue(booking: BookingState) -> bool:
    return (
        booking.status == BookingStatus.CONFIRMED
        and booking.deposit_due_at is not None
        and booking.deposit_due_at <= get_now()
    )


def list_allowed_actions(actor: Actor, booking: BookingState) -> list[BookingAction]:
    return [
        action
        for action in _list_party_actions(booking, get_booking_role(booking, actor))
        if actor.has_permission(
            Permission.PAY if action == BookingAction.PAY_DEPOSIT else Permission.TRADE
        )
    ]


def check_action(actor: Actor, booking: BookingState, action: BookingAction) -> None:
    """Raise a 403 if `action` belongs to the other party, or a 409 if the status excludes it."""
    role = get_booking_role(booking, actor)
    if REQUIRED_ROLES.get(action, role) != role:
        raise ForbiddenError("wrong_party", _("Only the other party to this booking can do this."))
    if action == BookingAction.PAY_DEPOSIT and is_deposit_overdue(booking):
        raise ConflictError("deposit_overdue", _("The time to pay this deposit has run out."))
    if action not in _list_party_actions(booking, role):
        raise ConflictError(
            "status_changed", _("This booking has changed, so this is no longer possible.")
        )


def _list_party_actions(booking: BookingState, role: BookingRole) -> list[BookingAction]:
    match booking.status, role:
        case BookingStatus.REQUESTED, BookingRole.CARRIER:
            return [BookingAction.CONFIRM, BookingAction.REJECT]
        case BookingStatus.CONFIRMED, BookingRole.SHIPPER if not is_deposit_overdue(booking):
            return [BookingAction.PAY_DEPOSIT, BookingAction.CANCEL]
        case ((BookingStatus.REQUESTED | BookingStatus.CONFIRMED | BookingStatus.DEPOSIT_PAID), _):
            return [BookingAction.CANCEL]
        case BookingStatus.ACTIVE, _ if booking.cancellation_proposed_by is None:
            return [BookingAction.PROPOSE_CANCELLATION]
        case BookingStatus.ACTIVE, _ if booking.cancellation_proposed_by == role:
            return [BookingAction.WITHDRAW_CANCELLATION]
        case BookingStatus.ACTIVE, _:
            return [BookingAction.AGREE_CANCELLATION, BookingAction.DECLINE_CANCELLATION]
        case _:
            return []
