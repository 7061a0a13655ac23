"""Checks the cached amounts and the transactions against the ledger entries."""

from sqlalchemy import and_, case, func, or_, select

from keelway.core.database import db
from keelway.wallet.models import (
    Account,
    Deposit,
    LedgerEntry,
    Transaction,
    TransactionDirection,
    TransactionStatus,
    TransactionType,
    Wallet,
)


def find_ledger_mismatches() -> list[str]:
    """Describe each mismatch. Each check is one statement, so it is safe on a live database."""
    return [
        *_find_unbalanced_postings(),
        *_find_wallet_mismatches(),
        *_find_deposit_mismatches(),
        *_find_transaction_mismatches(),
    ]


def _find_unbalanced_postings() -> list[str]:
    total = func.sum(LedgerEntry.amount)
    rows = db.session.execute(
        select(LedgerEntry.posting_id, Wallet.currency, total)
        .join(Wallet)
        .group_by(LedgerEntry.posting_id, Wallet.currency)
        .having(total != 0)
    )
    return [f"posting {id_}: entries sum to {amount} {currency}" for id_, currency, amount in rows]


def _find_wallet_mismatches() -> list[str]:
    mismatches = []
    for account in (Account.BALANCE, Account.HELD, Account.RESERVED):
        cached = getattr(Wallet, account)
        total = (
            select(func.coalesce(func.sum(LedgerEntry.amount), 0))
            .where(LedgerEntry.wallet_id == Wallet.id, LedgerEntry.account == account)
            .scalar_subquery()
        )
        rows = db.session.execute(
            select(Wallet.id, cached, total).where(or_(cached != total, cached < 0))
        )
        mismatches += [
            f"wallet {id_}: {account} is {actual}, entries sum to {expected}"
            for id_, actual, expected in rows
        ]
    return mismatches


def _find_deposit_mismatches() -> list[str]:
    total = (
        select(func.coalesce(func.sum(Deposit.held_amount), 0))
        .where(Deposit.wallet_id == Wallet.id)
        .scalar_subquery()
    )
    rows = db.session.execute(select(Wallet.id, Wallet.held, total).where(Wallet.held != total))
    return [
        f"wallet {id_}: held is {actual}, deposits sum to {expected}"
        for id_, actual, expected in rows
    ]


def _find_transaction_mismatches() -> list[str]:
    """Compare each transaction with the net change that its entries made to the wallet."""
    # A release leaves the shipper's held account. All other transactions change the balance.
    is_outgoing = Transaction.direction == TransactionDirection.OUTGOING
    account = case(
        (
            and_(is_outgoing, Transaction.type == TransactionType.DEPOSIT_RELEASE),
            Account.HELD.value,
        ),
        else_=Account.BALANCE.value,
    )
    actual = (
        select(func.coalesce(func.sum(LedgerEntry.amount), 0))
        .where(LedgerEntry.transaction_id == Transaction.id, LedgerEntry.account == account)
        .scalar_subquery()
    )
    expected = case(
        (Transaction.status == TransactionStatus.FAILED, 0),
        (is_outgoing, -Transaction.amount),
        (Transaction.status == TransactionStatus.PENDING, 0),
        else_=Transaction.amount,
    )
    rows = db.session.execute(select(Transaction.id, actual, expected).where(actual != expected))
    return [
        f"transaction {id_}: entries sum to {actual_sum}, expected {expected_sum}"
        for id_, actual_sum, expected_sum in rows
    ]
