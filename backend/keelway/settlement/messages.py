"""The notifications about a freight statement: their text and their recipients."""

from decimal import Decimal

from keelway.bookings.messages import fetch_party_names
from keelway.bookings.models import Booking, BookingRole
from keelway.core.i18n import Message, MoneyParameter, _
from keelway.core.status_events import EntityType
from keelway.notifications.sending import NotificationContent, notify_members
from keelway.organizations.permissions import Permission
from keelway.settlement.models import StatementEventKind

_TEXTS = {
    StatementEventKind.ISSUED: (
        _("Freight statement issued"),
        _("The statement for {reference} comes to {amount}. Review it within 7 days."),
    ),
    StatementEventKind.REISSUED: (
        _("Freight statement revised"),
        _("{carrier} revised the statement for {reference}. It now comes to {amount}."),
    ),
    StatementEventKind.DISPUTED: (
        _("Freight statement disputed"),
        _("{shipper} disputes the statement for {reference}."),
    ),
    StatementEventKind.REFERRED: (
        _("Dispute referred to Keelway"),
        _("Keelway will decide where the deposit for {reference} goes."),
    ),
    StatementEventKind.DECIDED: (
        _("Deposit decided"),
        _("Keelway has decided where the deposit for {reference} goes."),
    ),
    StatementEventKind.ACCEPTED: (
        _("Freight statement accepted"),
        _("{shipper} accepted the statement for {reference}."),
    ),
    StatementEventKind.PAID: (
        _("Freight statement paid"),
        _("{amount} for {reference} is in your wallet."),
    ),
    StatementEventKind.PAID_OUTSIDE: (
        _("Payment recorded"),
        _("{amount} for {reference} is recorded as paid outside Keelway."),
    ),
    StatementEventKind.DEPOSIT_REFUNDED: (
        _("Deposit returned"),
        _("{amount} of the deposit for {reference} went back to {shipper}."),
    ),
    StatementEventKind.DEPOSIT_RELEASED: (
        _("Deposit released"),
        _("{amount} of the deposit for {reference} went to {carrier}."),
    ),
}


def notify_event(
    booking: Booking, kind: StatementEventKind, role: BookingRole | None, amount: Decimal | None
) -> None:
    """Notify each party other than `role`, which caused the event."""
    title, body = _TEXTS[kind]
    parameters = fetch_party_names(booking) | {"reference": booking.reference}
    if amount is not None:
        parameters["amount"] = MoneyParameter(amount, booking.currency)
    content = NotificationContent(
        kind=f"payment.statement_{kind}",
        entity_type=EntityType.FREIGHT_STATEMENT,
        entity_id=booking.id,
        title=title,
        body=Message(body.template, parameters),
    )
    if role != BookingRole.SHIPPER:
        notify_members(booking.shipper_org_id, Permission.PAY, content)
    if role != BookingRole.CARRIER:
        notify_members(booking.carrier_org_id, Permission.PAY, content)
