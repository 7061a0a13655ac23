"""A wallet's statement: one row per ledger posting, oldest first, with running totals."""

from dataclasses import dataclass
from datetime import UTC, datetime, time
from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, Select, case, func, select

from keelway.core.csv_files import CsvValue
from keelway.core.database import db
from keelway.core.errors import FieldError, NotFoundError
from keelway.core.i18n import Message, _
from keelway.organizations.models import Organization
from keelway.wallet.models import ZERO, Account, LedgerEntry, Transaction, TransactionType
from keelway.wallet.schemas import StatementQuery
from keelway.wallet.wallets import list_wallets

COLUMN_TITLES = [
    _("Time (UTC)"),
    _("Type"),
    _("Reference"),
    _("Counterparty"),
    _("Currency"),
    _("Amount"),
    _("Balance"),
    _("Held"),
    _("Reserved"),
    _("Transaction ID"),
]
TYPE_LABELS = {
    TransactionType.TOPUP: _("Top-up"),
    TransactionType.DEPOSIT_HOLD: _("Deposit held"),
    TransactionType.DEPOSIT_RELEASE: _("Deposit released"),
    TransactionType.PAYMENT: _("Payment"),
    TransactionType.WITHDRAWAL: _("Withdrawal"),
    TransactionType.REFUND: _("Deposit refund"),
}


@dataclass(frozen=True)
class Statement:
    file_name: str
    rows: list[list[CsvValue]]


def build_statement(org_id: str, wallet_id: str, query: StatementQuery) -> Statement:
    """`query` holds inclusive UTC dates. Running totals include earlier postings."""
    wallet = next((item for item in list_wallets(org_id) if item.id == wallet_id), None)
    if wallet is None:
        raise NotFoundError
    if query.from_date and query.to_date and query.to_date < query.from_date:
        raise FieldError("toDate", _("The end date can’t be before the start date."))
    rows: list[list[CsvValue]] = [
        [
            row.at.strftime("%Y-%m-%d %H:%M:%S"),
            _get_posting_label(row.type, row.amount),
            row.reference,
            row.counterparty,
            wallet.currency,
            row.amount,
            row.balance,
            row.held,
            row.reserved,
            row.transaction_id,
        ]
        for row in db.session.execute(_select_postings(wallet_id, query))
    ]
    return Statement(f"keelway-statement-{wallet.currency}.csv", rows)


def _get_posting_label(transaction_type: TransactionType, balance_change: Decimal) -> Message:
    # A withdrawal's first posting debits the balance. Its second one pays it out or returns it.
    if transaction_type == TransactionType.WITHDRAWAL and balance_change >= 0:
        return _("Withdrawal rejected") if balance_change > 0 else _("Withdrawal paid")
    return TYPE_LABELS[transaction_type]


def _select_postings(wallet_id: str, query: StatementQuery) -> Select[*tuple[Any, ...]]:
    first_entry_id = func.min(LedgerEntry.id)
    running_totals = [
        func.sum(_sum_account(account)).over(order_by=first_entry_id).label(account)
        for account in (Account.BALANCE, Account.HELD, Account.RESERVED)
    ]
    postings = (
        select(
            LedgerEntry.transaction_id,
            first_entry_id.label("first_entry_id"),
            func.min(LedgerEntry.at).label("at"),
            _sum_account(Account.BALANCE).label("amount"),
            *running_totals,
        )
        .where(LedgerEntry.wallet_id == wallet_id)
        .group_by(LedgerEntry.posting_id, LedgerEntry.transaction_id)
        .subquery()
    )
    statement = (
        select(
            postings,
            Transaction.type,
            func.coalesce(Transaction.booking_reference, Transaction.provider_ref).label(
                "reference"
            ),
            func.coalesce(Organization.name, Transaction.account_name).label("counterparty"),
        )
        .join(Transaction, Transaction.id == postings.c.transaction_id)
        .outerjoin(Organization, Organization.id == Transaction.counterparty_org_id)
        .order_by(postings.c.first_entry_id)
    )
    if query.from_date:
        start = datetime.combine(query.from_date, time.min, UTC)
        statement = statement.where(postings.c.at >= start)
    if query.to_date:
        end = datetime.combine(query.to_date, time.max, UTC)
        statement = statement.where(postings.c.at <= end)
    return statement


def _sum_account(account: Account) -> ColumnElement[Decimal]:
    return func.sum(case((LedgerEntry.account == account, LedgerEntry.amount), else_=ZERO))
