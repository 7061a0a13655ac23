"""Withdrawals. A request reserves the amount until the back office pays or rejects it."""

from keelway.core.i18n import MoneyParameter, _
from keelway.organizations.access import Actor
from keelway.wallet.ledger import Leg, build_transaction, post_transfer
from keelway.wallet.lifecycle import (
    TRANSACTION_TRANSITIONS,
    lock_transaction,
    notify_payers,
    resolve_transaction,
)
from keelway.wallet.models import (
    Account,
    PaymentMethod,
    Transaction,
    TransactionDirection,
    TransactionStatus,
    TransactionType,
)
from keelway.wallet.schemas import WithdrawalRequest
from keelway.wallet.wallets import get_or_open_wallet


def request_withdrawal(actor: Actor, body: WithdrawalRequest) -> Transaction:
    withdrawal = build_transaction(
        get_or_open_wallet(actor.org_id, body.currency),
        TransactionType.WITHDRAWAL,
        TransactionDirection.OUTGOING,
        body.amount,
        status=TransactionStatus.PENDING,
        method=PaymentMethod.BANK_TRANSFER,
        account_name=body.account_name,
        account_number=body.account_number,
    )
    post_transfer(Leg(withdrawal, Account.BALANCE), Leg(withdrawal, Account.RESERVED))
    TRANSACTION_TRANSITIONS.record_creation(withdrawal, actor.user_id)
    notify_payers(
        withdrawal,
        "withdrawal_requested",
        _("Withdrawal requested"),
        _("{amount} is reserved for a withdrawal.", amount=_get_money_parameter(withdrawal)),
        except_user_id=actor.user_id,
    )
    return withdrawal


def mark_withdrawal_paid(transaction_id: str, reviewer_id: str | None) -> Transaction:
    withdrawal = _lock_withdrawal(transaction_id)
    resolve_transaction(withdrawal, TransactionStatus.SUCCEEDED, reviewer_id)
    post_transfer(Leg(withdrawal, Account.RESERVED), Leg(withdrawal, Account.EXTERNAL))
    notify_payers(
        withdrawal,
        "withdrawal_paid",
        _("Withdrawal paid"),
        _("{amount} is on its way to your bank.", amount=_get_money_parameter(withdrawal)),
    )
    return withdrawal


def reject_withdrawal(transaction_id: str, reviewer_id: str | None, reason: str) -> Transaction:
    withdrawal = _lock_withdrawal(transaction_id)
    resolve_transaction(withdrawal, TransactionStatus.FAILED, reviewer_id)
    withdrawal.rejection_reason = reason
    post_transfer(Leg(withdrawal, Account.RESERVED), Leg(withdrawal, Account.BALANCE))
    notify_payers(
        withdrawal,
        "withdrawal_rejected",
        _("Withdrawal rejected"),
        _("{amount} is back in your wallet.", amount=_get_money_parameter(withdrawal)),
    )
    return withdrawal


def _lock_withdrawal(transaction_id: str) -> Transaction:
    return lock_transaction(transaction_id, TransactionType.WITHDRAWAL, PaymentMethod.BANK_TRANSFER)


def _get_money_parameter(withdrawal: Transaction) -> MoneyParameter:
    return MoneyParameter(withdrawal.amount, withdrawal.currency)
