"""Reads an organization's transactions."""

from functools import cache

from sqlalchemy import bindparam, select

from keelway.core.columns import is_one_of
from keelway.core.database import db, get_entity
from keelway.core.errors import NotFoundError
from keelway.core.model_columns import build_model_column
from keelway.core.pagination import PagedStatement
from keelway.core.settings import get_settings
from keelway.organizations.access import Actor
from keelway.organizations.models import Organization
from keelway.organizations.permissions import Permission
from keelway.wallet.models import PaymentMethod, Transaction, TransactionStatus, TransactionType
from keelway.wallet.schemas import (
    TransactionCategory,
    TransactionPage,
    TransactionQuery,
    TransactionResponse,
    TransactionSummaryResponse,
)
from keelway.wallet.top_ups import get_return_url, refresh_card_top_up

CATEGORY_TYPES = {
    TransactionCategory.DEPOSITS: [
        TransactionType.DEPOSIT_HOLD,
        TransactionType.DEPOSIT_RELEASE,
        TransactionType.REFUND,
    ],
    TransactionCategory.TOP_UPS: [TransactionType.TOPUP],
    TransactionCategory.PAYMENTS: [TransactionType.PAYMENT],
    TransactionCategory.WITHDRAWALS: [TransactionType.WITHDRAWAL],
}


def list_transactions(org_id: str, query: TransactionQuery) -> TransactionPage:
    filters = query.model_dump(include={"currency", "status", "booking_id"}, exclude_none=True)
    statement = _build_list_statement(query.category, *filters)
    rows, next_cursor = statement.fetch_page(query, org_id=org_id, **filters)
    return TransactionPage(items=[row[0] for row in rows], next_cursor=next_cursor)


def get_transaction(actor: Actor, transaction_id: str) -> TransactionResponse:
    """Return one transaction. For a pending card top-up, ask the gateway first."""
    transaction = get_entity(Transaction, transaction_id)
    if transaction.org_id != actor.org_id:
        raise NotFoundError
    if _is_pending_top_up(transaction, PaymentMethod.CARD):
        refresh_card_top_up(transaction.id)
    return build_transaction_response(actor, transaction)


def build_transaction_response(actor: Actor, transaction: Transaction) -> TransactionResponse:
    can_pay = actor.has_permission(Permission.PAY)
    has_checkout = can_pay and _is_pending_top_up(transaction, PaymentMethod.CARD)
    has_instructions = _is_pending_top_up(transaction, PaymentMethod.BANK_TRANSFER)
    return TransactionResponse(
        **dict(TransactionSummaryResponse.model_validate(transaction)),
        counterparty_name=_get_counterparty_name(transaction),
        account_name=transaction.account_name,
        account_last_digits=transaction.account_number and transaction.account_number[-4:],
        rejection_reason=transaction.rejection_reason,
        resolved_at=transaction.resolved_at,
        checkout_url=transaction.checkout_url if has_checkout else None,
        return_url=get_return_url() if has_checkout else None,
        bank_transfer_instructions=(
            get_settings().bank_transfer_instructions if has_instructions else None
        ),
    )


@cache
def _build_list_statement(
    category: TransactionCategory | None, *filter_names: str
) -> PagedStatement:
    statement = select(build_model_column(TransactionSummaryResponse, Transaction)).where(
        *(getattr(Transaction, name) == bindparam(name) for name in ("org_id", *filter_names))
    )
    if category:
        statement = statement.where(is_one_of(Transaction.type, CATEGORY_TYPES[category]))
    return PagedStatement(statement, Transaction.id)


def _is_pending_top_up(transaction: Transaction, method: PaymentMethod) -> bool:
    return (
        transaction.type == TransactionType.TOPUP
        and transaction.status == TransactionStatus.PENDING
        and transaction.method == method
    )


def _get_counterparty_name(transaction: Transaction) -> str | None:
    if transaction.counterparty_org_id is None:
        return None
    return db.session.scalar(
        select(Organization.name).filter_by(id=transaction.counterparty_org_id)
    )
