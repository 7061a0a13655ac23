"""The deposit timeout and its reminder. Each booking commits in a transaction of its own."""

from datetime import timedelta

from sqlalchemy import ColumnElement, select

from keelway.bookings.access import lock_booking
from keelway.bookings.actions import is_deposit_overdue
from keelway.bookings.ending import end_booking
from keelway.bookings.messages import notify_deposit_due
from keelway.bookings.models import Booking, BookingEndReason, BookingStatus
from keelway.core.clock import get_now
from keelway.core.database import db, get_entity, lock_entity
from keelway.core.jobs import register_periodic_job
from keelway.core.transactions import run_for_each_id

REMINDER_LEAD_TIME = timedelta(hours=24)


@register_periodic_job(timedelta(minutes=1))
def cancel_overdue_bookings() -> None:
    booking_ids = _list_unpaid_booking_ids(Booking.deposit_due_at <= get_now())
    run_for_each_id(_cancel_if_overdue, booking_ids)


@register_periodic_job(timedelta(minutes=5))
def send_deposit_reminders() -> None:
    now = get_now()
    booking_ids = _list_unpaid_booking_ids(
        Booking.deposit_due_at.between(now, now + REMINDER_LEAD_TIME),
        Booking.deposit_reminder_sent_at.is_(None),
    )
    run_for_each_id(_remind_if_unpaid, booking_ids)


def _list_unpaid_booking_ids(*conditions: ColumnElement[bool]) -> list[str]:
    statement = select(Booking.id).where(Booking.status == BookingStatus.CONFIRMED, *conditions)
    return list(db.session.scalars(statement))


def _cancel_if_overdue(booking_id: str) -> None:
    locked = lock_booking(get_entity(Booking, booking_id))
    if is_deposit_overdue(locked.booking):
        end_booking(locked, BookingEndReason.DEPOSIT_TIMEOUT, actor_id=None)


def _remind_if_unpaid(booking_id: str) -> None:
    booking = lock_entity(Booking, booking_id)
    if booking.status == BookingStatus.CONFIRMED and booking.deposit_reminder_sent_at is None:
        booking.deposit_reminder_sent_at = get_now()
        notify_deposit_due(booking)
