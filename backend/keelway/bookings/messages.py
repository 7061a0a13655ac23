"""The notifications about a booking: their text and their recipients."""

from sqlalchemy import bindparam, select

from keelway.bookings.models import Booking, BookingEndReason, BookingStatus
from keelway.core.database import execute_statement
from keelway.core.i18n import Message, MoneyParameter, _
from keelway.core.status_events import EntityType
from keelway.notifications.sending import NotificationContent, notify_members
from keelway.organizations.models import Organization
from keelway.organizations.permissions import Permission

_PARTY_NAMES_STATEMENT = select(
    *(
        select(Organization.name).filter_by(id=bindparam(role)).label(role)
        for role in ("shipper", "carrier")
    )
)


def fetch_party_names(booking: Booking) -> dict[str, object]:
    """Return the message parameters `shipper` and `carrier`."""
    result = execute_statement(
        _PARTY_NAMES_STATEMENT, shipper=booking.shipper_org_id, carrier=booking.carrier_org_id
    )
    return result.one()._asdict()


def notify_requested(booking: Booking, actor_id: str) -> None:
    """`actor_id` is one of the carrier's members if it accepted the shipper's quote."""
    body = _(
        "{shipper} requests {quantity} t at {rate} per tonne. Confirm or reject {reference}.",
        **_build_parameters(booking),
    )
    content = _build_content(booking, "booking.requested", _("New booking request"), body)
    notify_members(booking.carrier_org_id, Permission.TRADE, content, except_user_id=actor_id)


def notify_confirmed(booking: Booking) -> None:
    parameters = _build_parameters(booking)
    body = (
        _(
            "{carrier} confirmed {reference}. Pay the deposit of {deposit} within 72 hours.",
            **parameters,
        )
        if booking.deposit_amount
        else _("{carrier} confirmed {reference}. No deposit is due.", **parameters)
    )
    _notify(booking, booking.shipper_org_id, "booking.confirmed", _("Booking confirmed"), body)


def notify_deposit_due(booking: Booking) -> None:
    body = _(
        "Pay {deposit} for {reference}. Less than 24 hours are left before it is cancelled.",
        **_build_parameters(booking),
    )
    _notify(booking, booking.shipper_org_id, "booking.deposit_due", _("Deposit due soon"), body)


def notify_deposit_paid(booking: Booking) -> None:
    body = _(
        "{shipper} paid the deposit of {deposit} for {reference}.", **_build_parameters(booking)
    )
    _notify(booking, booking.carrier_org_id, "payment.deposit_paid", _("Deposit paid"), body)


def notify_sailed(booking: Booking) -> None:
    body = _(
        "The vessel has sailed with {quantity} t of {reference}.", **_build_parameters(booking)
    )
    content = _build_content(booking, "booking.sailed", _("Your cargo is at sea"), body)
    notify_members(booking.shipper_org_id, Permission.OPERATE, content)


def notify_completed(booking: Booking) -> None:
    body = _("{carrier} completed the voyage of {reference}.", **_build_parameters(booking))
    content = _build_content(booking, "booking.completed", _("Cargo delivered"), body)
    notify_members(booking.shipper_org_id, Permission.OPERATE, content)


def notify_cancellation_proposed(booking: Booking, org_id: str) -> None:
    title = _("Cancellation proposed")
    body = _(
        "The other party wants to cancel {reference}. Agree or decline.",
        reference=booking.reference,
    )
    _notify(booking, org_id, "booking.cancellation_proposed", title, body)


def notify_cancellation_dismissed(booking: Booking, org_id: str) -> None:
    title = _("Booking continues")
    body = _("The proposal to cancel {reference} is off.", reference=booking.reference)
    _notify(booking, org_id, "booking.cancellation_dismissed", title, body)


def notify_ended(
    booking: Booking, reason: BookingEndReason, actor_id: str | None, acting_org_id: str | None
) -> None:
    """Notify the parties of a rejection or cancellation.

    The end of a confirmed booking also reaches operators, who must stop handling its cargo; it
    skips only the user `actor_id`. The end of a request skips all of `acting_org_id`.
    """
    is_rejection = booking.status == BookingStatus.REJECTED
    title = _("Booking rejected") if is_rejection else _("Booking cancelled")
    content = _build_content(
        booking, f"booking.{booking.status}", title, _describe_end(booking, reason)
    )
    for org_id in (booking.shipper_org_id, booking.carrier_org_id):
        if booking.confirmed_at:
            notify_members(org_id, Permission.OPERATE, content, except_user_id=actor_id)
        elif org_id != acting_org_id:
            notify_members(org_id, Permission.TRADE, content)


def _describe_end(booking: Booking, reason: BookingEndReason) -> Message:
    messages = {
        BookingEndReason.REJECTED_BY_CARRIER: _("{carrier} rejected {reference}."),
        BookingEndReason.VOYAGE_SAILED: _("The vessel sailed before {reference} was confirmed."),
        BookingEndReason.CANCELLED_BY_SHIPPER: _("{shipper} cancelled {reference}."),
        BookingEndReason.CANCELLED_BY_CARRIER: _("{carrier} cancelled {reference}."),
        BookingEndReason.CANCELLED_BY_AGREEMENT: _("Both parties agreed to cancel {reference}."),
        BookingEndReason.DEPOSIT_TIMEOUT: _("The deposit for {reference} wasn’t paid in time."),
        BookingEndReason.UNPAID_AT_COMPLETION: _(
            "The voyage ended before the deposit for {reference} was paid."
        ),
        BookingEndReason.VOYAGE_CANCELLED: _("{carrier} cancelled the voyage of {reference}."),
        BookingEndReason.CARGO_ORDER_CANCELLED: _(
            "{shipper} cancelled the cargo order of {reference}."
        ),
    }
    return Message(messages[reason].template, _build_parameters(booking))


def _build_parameters(booking: Booking) -> dict[str, object]:
    return {
        "reference": booking.reference,
        **fetch_party_names(booking),
        "quantity": booking.quantity_t,
        "rate": MoneyParameter(booking.rate, booking.currency),
        "deposit": MoneyParameter(booking.deposit_amount, booking.currency),
    }


def _notify(booking: Booking, org_id: str, kind: str, title: Message, body: Message) -> None:
    notify_members(org_id, Permission.TRADE, _build_content(booking, kind, title, body))


def _build_content(
    booking: Booking, kind: str, title: Message, body: Message
) -> NotificationContent:
    return NotificationContent(
        kind=kind, entity_type=EntityType.BOOKING, entity_id=booking.id, title=title, body=body
    )
