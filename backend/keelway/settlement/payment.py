"""Pays a freight statement, and distributes its deposit."""

from decimal import Decimal

from keelway.bookings.confirmation import build_booking_parties
from keelway.bookings.models import BookingRole
from keelway.core.clock import get_now
from keelway.organizations.access import Actor
from keelway.settlement.access import LockedStatement, lock_statement, lock_statement_for_action
from keelway.settlement.actions import StatementAction
from keelway.settlement.models import StatementEventKind, StatementStatus
from keelway.settlement.transitions import change_statement_status, record_event
from keelway.wallet.deposits import pay_counterparty, refund_deposit, release_deposit


def pay_statement(actor: Actor, booking_id: str, revision: int) -> None:
    """Pay from the actor's wallet. A short balance raises `insufficient_balance`."""
    locked = lock_statement_for_action(actor, booking_id, StatementAction.PAY, revision)
    amount = locked.statement.payable_amount
    pay_counterparty(build_booking_parties(locked.booking), actor.org_id, amount)
    record_event(locked, StatementEventKind.PAID, amount)
    distribute_deposit(locked, locked.statement.deposit_refundable_amount)
    _mark_paid(locked)


def accept_statement(actor: Actor, booking_id: str, revision: int) -> None:
    """Agree to a statement on which the shipper owes nothing."""
    locked = lock_statement_for_action(actor, booking_id, StatementAction.ACCEPT, revision)
    record_event(locked, StatementEventKind.ACCEPTED)
    _settle_from_deposit(locked)


def record_outside_payment(actor: Actor, booking_id: str, revision: int) -> None:
    """A held deposit keeps its release date, because the payee's word alone must not move it."""
    locked = lock_statement_for_action(actor, booking_id, StatementAction.RECORD_PAYMENT, revision)
    locked.statement.is_paid_outside = True
    _mark_paid(locked)
    record_event(locked, StatementEventKind.PAID_OUTSIDE, locked.statement.payable_amount)


def release_deposit_if_due(booking_id: str) -> None:
    locked = lock_statement(booking_id)
    statement = locked.statement
    if statement.deposit_release_at is None or statement.deposit_release_at > get_now():
        return
    if statement.payer == BookingRole.SHIPPER:
        distribute_deposit(locked, statement.deposit_refundable_amount)
        change_statement_status(locked, statement.status)
    else:
        _settle_from_deposit(locked)


def distribute_deposit(locked: LockedStatement, refund_amount: Decimal) -> None:
    """Return `refund_amount` of the held deposit to the shipper, and the rest to the carrier."""
    statement = locked.statement
    if refund_deposit(statement.booking_id, refund_amount):
        statement.deposit_refunded_amount += refund_amount
        record_event(locked, StatementEventKind.DEPOSIT_REFUNDED, refund_amount)
    if released_amount := release_deposit(statement.booking_id):
        statement.deposit_released_amount += released_amount
        record_event(locked, StatementEventKind.DEPOSIT_RELEASED, released_amount)
    statement.deposit_release_at = None


def _settle_from_deposit(locked: LockedStatement) -> None:
    distribute_deposit(locked, locked.statement.deposit_refundable_amount)
    if locked.statement.payer is None:
        _mark_paid(locked)
    else:
        change_statement_status(locked, StatementStatus.ACCEPTED)


def _mark_paid(locked: LockedStatement) -> None:
    locked.statement.paid_at = get_now()
    change_statement_status(locked, StatementStatus.PAID)
