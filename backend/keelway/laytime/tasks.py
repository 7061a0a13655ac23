"""Tells both parties, once for each booking, that demurrage has started."""

from datetime import timedelta

from sqlalchemy import exists, select

from keelway.bookings.models import LIVE_STATUSES, Booking, BookingStatus
from keelway.core.clock import get_now
from keelway.core.database import db, get_entity, lock_entity
from keelway.core.i18n import MoneyParameter, _
from keelway.core.jobs import register_periodic_job
from keelway.core.status_events import EntityType
from keelway.core.transactions import run_for_each_id
from keelway.laytime.models import LaytimeState
from keelway.laytime.service import calculate_booking_laytime, get_tonnes_by_booking_id
from keelway.notifications.sending import NotificationContent, notify_members
from keelway.organizations.permissions import Permission
from keelway.sof.models import SofEntry


@register_periodic_job(timedelta(minutes=5))
def send_demurrage_notifications() -> None:
    statement = (
        select(Booking.id)
        .outerjoin(LaytimeState)
        .where(
            Booking.status.in_(LIVE_STATUSES - {BookingStatus.COMPLETED}),
            Booking.laytime_terms.is_not(None),
            LaytimeState.demurrage_notified_at.is_(None),
            exists().where(SofEntry.voyage_id == Booking.voyage_id),
        )
    )
    run_for_each_id(_notify_if_on_demurrage, db.session.scalars(statement))


def _notify_if_on_demurrage(booking_id: str) -> None:
    booking = get_entity(Booking, booking_id)
    result = calculate_booking_laytime(booking, get_tonnes_by_booking_id(booking.voyage_id))
    if not result.demurrage_amount:
        return
    lock_entity(Booking, booking_id)
    state = db.session.get(LaytimeState, booking_id) or LaytimeState(booking_id=booking_id)
    if state.demurrage_notified_at:
        return
    state.demurrage_notified_at = get_now()
    db.session.add(state)
    content = NotificationContent(
        kind="booking.demurrage_started",
        entity_type=EntityType.BOOKING,
        entity_id=booking_id,
        title=_("Demurrage has started"),
        body=_(
            "The laytime of {reference} has run out. Demurrage so far is {amount}.",
            reference=booking.reference,
            amount=MoneyParameter(result.demurrage_amount, booking.currency),
        ),
    )
    for org_id in (booking.shipper_org_id, booking.carrier_org_id):
        notify_members(org_id, Permission.TRADE, content)
