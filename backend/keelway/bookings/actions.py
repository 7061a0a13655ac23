"""Which party may take which action on a booking, and when."""

from enum import StrEnum

from keelway.bookings.models import Booking, BookingRole, BookingStatus
from keelway.core.clock import get_now
from keelway.core.errors import ConflictError, ForbiddenError
from keelway.core.i18n import _
from keelway.organizations.access import Actor
from keelway.organizations.permissions import Permission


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


def is_deposit_overdue(booking: Booking) -> bool:
    return (
        booking.status == BookingStatus.CONFIRMED
        and booking.deposit_due_at is not None
        and booking.deposit_due_at <= get_now()
    )


def list_allowed_actions(actor: Actor, booking: Booking) -> list[BookingAction]:
    return [
        action
        for action in _list_party_actions(booking, booking.get_role(actor.org_id))
        if actor.has_permission(
            Permission.PAY if action == BookingAction.PAY_DEPOSIT else Permission.TRADE
        )
    ]


def check_action(actor: Actor, booking: Booking, action: BookingAction) -> None:
    """Raise a 403 if `action` belongs to the other party, or a 409 if the status excludes it."""
    role = booking.get_role(actor.org_id)
    if REQUIRED_ROLES.get(action, role) != role:
        raise ForbiddenError("wrong_party", _("Only the other party to this booking can do this."))
    if action == BookingAction.PAY_DEPOSIT and is_deposit_overdue(booking):
        raise ConflictError("deposit_overdue", _("The time to pay this deposit has run out."))
    if action not in _list_party_actions(booking, role):
        raise ConflictError(
            "status_changed", _("This booking has changed, so this is no longer possible.")
        )


def _list_party_actions(booking: Booking, role: BookingRole | None) -> list[BookingAction]:
    match booking.status, role:
        case BookingStatus.REQUESTED, BookingRole.CARRIER:
            return [BookingAction.CONFIRM, BookingAction.REJECT, BookingAction.CANCEL]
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
