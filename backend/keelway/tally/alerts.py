"""Notifies both parties of a booking whose tally needs attention."""

from decimal import Decimal

from sqlalchemy import bindparam, exists, select

from keelway.bookings.actions import BookingState
from keelway.bookings.ending_listeners import register_ending_listener
from keelway.bookings.models import Booking, BookingStatus
from keelway.core.database import db, fetch_rows
from keelway.core.i18n import Message, _
from keelway.core.status_events import EntityType
from keelway.notifications.sending import NotificationContent, notify_members
from keelway.organizations.permissions import Permission
from keelway.tally.discrepancy import exceeds_tolerance, has_discharge_ended, is_counted_in_pieces
from keelway.tally.models import TallyAlert, TallyAlertKind
from keelway.tally.schemas import TallyTotals
from keelway.tally.totals import list_subtotals, sum_by_booking
from keelway.voyages.models import Voyage

_BOOKINGS_STATEMENT = select(
    Booking.id,
    Booking.reference,
    Booking.status,
    Booking.shipper_org_id,
    Booking.carrier_org_id,
    exists()
    .where(TallyAlert.booking_id == Booking.id, TallyAlert.kind == TallyAlertKind.DISCREPANCY)
    .label("has_alert"),
).where(Booking.id.in_(bindparam("booking_ids")))


def send_tally_alerts(voyage: Voyage) -> None:
    """Call after a change to the locked voyage's tally, its SOF or its status."""
    totals_by_booking_id = sum_by_booking(list_subtotals(voyage.id))
    if not totals_by_booking_id:
        return
    for booking in fetch_rows(_BOOKINGS_STATEMENT, booking_ids=list(totals_by_booking_id)):
        totals = totals_by_booking_id[booking.id]
        if booking.status == BookingStatus.CANCELLED:
            _alert_cancelled_booking(booking)
        if exceeds_tolerance(totals) and has_discharge_ended(voyage):
            body = _describe_discrepancy(booking, totals)
            _notify_once(booking, TallyAlertKind.DISCREPANCY, _("Tally discrepancy"), body)
        elif booking.has_alert:
            # The discrepancy is resolved, so a later one is notified again.
            db.session.delete(
                db.session.get_one(TallyAlert, (booking.id, TallyAlertKind.DISCREPANCY))
            )


@register_ending_listener
def alert_if_tallied(booking: Booking) -> None:
    if any(subtotal.booking_id == booking.id for subtotal in list_subtotals(booking.voyage_id)):
        _alert_cancelled_booking(booking)


def _alert_cancelled_booking(booking: BookingState) -> None:
    body = _(
        "{reference} is cancelled, but cargo was tallied for it. Agree what happens to the cargo.",
        reference=booking.reference,
    )
    title = _("Cargo tallied for a cancelled booking")
    _notify_once(booking, TallyAlertKind.CANCELLED_BOOKING, title, body)


def _describe_discrepancy(booking: BookingState, totals: TallyTotals) -> Message:
    if is_counted_in_pieces(totals):
        return _(
            "Pieces of {reference}: {loaded} loaded, {discharged} discharged.",
            reference=booking.reference,
            loaded=Decimal(totals.loaded_pieces),
            discharged=Decimal(totals.discharged_pieces),
        )
    return _(
        "{reference}: {loaded} t were loaded and {discharged} t discharged.",
        reference=booking.reference,
        loaded=totals.loaded_t,
        discharged=totals.discharged_t,
    )


def _notify_once(
    booking: BookingState, kind: TallyAlertKind, title: Message, body: Message
) -> None:
    if db.session.get(TallyAlert, (booking.id, kind)):
        return
    db.session.add(TallyAlert(booking_id=booking.id, kind=kind))
    content = NotificationContent(
        kind=f"voyage.tally_{kind}",
        entity_type=EntityType.BOOKING,
        entity_id=booking.id,
        title=title,
        body=body,
    )
    notify_members(booking.shipper_org_id, Permission.OPERATE, content)
    notify_members(booking.carrier_org_id, Permission.OPERATE, content)
