"""Disputes, and their referral to the back office."""

from decimal import Decimal

from keelway.core.errors import ConflictError, FieldError
from keelway.core.i18n import MoneyParameter, _
from keelway.organizations.access import Actor
from keelway.settlement.access import lock_statement, lock_statement_for_action
from keelway.settlement.actions import StatementAction
from keelway.settlement.models import StatementEventKind, StatementStatus
from keelway.settlement.payment import distribute_deposit
from keelway.settlement.transitions import change_statement_status, record_event


def dispute_statement(actor: Actor, booking_id: str, revision: int, remark: str) -> None:
    """Stop the release of the deposit. This reopens a statement that the carrier marked paid."""
    locked = lock_statement_for_action(actor, booking_id, StatementAction.DISPUTE, revision)
    statement = locked.statement
    statement.deposit_release_at = statement.paid_at = None
    statement.is_paid_outside = False
    change_statement_status(locked, StatementStatus.DISPUTED)
    record_event(locked, StatementEventKind.DISPUTED, remark=remark)


def refer_dispute(actor: Actor, booking_id: str, revision: int, remark: str) -> None:
    locked = lock_statement_for_action(actor, booking_id, StatementAction.REFER, revision)
    change_statement_status(locked, StatementStatus.REFERRED)
    record_event(locked, StatementEventKind.REFERRED, remark=remark)


def decide_dispute(
    booking_id: str, reviewer_id: str | None, refund_amount: Decimal, remark: str
) -> None:
    """Return `refund_amount` of the held deposit to the shipper, and the rest to the carrier.

    The statement stays disputed, because the decision covers only the deposit.
    """
    locked = lock_statement(booking_id, reviewer_id)
    statement = locked.statement
    if statement.status != StatementStatus.REFERRED:
        raise ConflictError("status_changed", _("This dispute no longer needs a decision."))
    if not 0 <= refund_amount <= statement.deposit_held_amount:
        held = MoneyParameter(statement.deposit_held_amount, locked.booking.currency)
        raise FieldError("refundAmount", _("Enter an amount from 0 to {held}.", held=held))
    statement.revision += 1
    record_event(locked, StatementEventKind.DECIDED, remark=remark)
    distribute_deposit(locked, refund_amount)
    change_statement_status(locked, StatementStatus.DISPUTED)
