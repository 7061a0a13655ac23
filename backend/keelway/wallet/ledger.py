"""The double-entry ledger. `post_transfer` is the only writer of entries and wallet amounts."""

from dataclasses import dataclass
from decimal import Decimal

from keelway.core.database import db, insert_rows, lock_entity
from keelway.core.errors import ConflictError
from keelway.core.i18n import MoneyParameter, _
from keelway.core.ids import generate_id
from keelway.core.money import AMOUNT_LIMIT, CENT, round_money
from keelway.wallet.models import (
    Account,
    LedgerEntry,
    Transaction,
    TransactionDirection,
    TransactionType,
    Wallet,
)


class InsufficientBalanceError(ConflictError):
    def __init__(self, shortfall: MoneyParameter) -> None:
        super().__init__(
            "insufficient_balance",
            _("Your wallet balance is {shortfall} short.", shortfall=shortfall),
        )


@dataclass(frozen=True)
class Leg:
    """One side of a transfer: `account` in the wallet of `transaction`."""

    transaction: Transaction
    account: Account


def build_transaction(
    wallet: Wallet,
    transaction_type: TransactionType,
    direction: TransactionDirection,
    amount: Decimal,
    **columns: object,
) -> Transaction:
    """Return a transient transaction. Inserting it before the wallet lock invites a deadlock."""
    if amount <= 0 or amount != round_money(amount):
        raise ValueError(f"amount must be positive with at most 2 decimals, got {amount}")
    return Transaction(
        id=generate_id(),
        wallet_id=wallet.id,
        org_id=wallet.org_id,
        currency=wallet.currency,
        type=transaction_type,
        direction=direction,
        amount=round_money(amount),
        **columns,
    )


def post_transfer(source: Leg, destination: Leg) -> None:
    """Move the transactions' amount from `source` to `destination`, and insert them if new."""
    amount, currency = source.transaction.amount, source.transaction.currency
    if (destination.transaction.amount, destination.transaction.currency) != (amount, currency):
        raise ValueError("source and destination must have the same amount and currency")
    wallet_ids = sorted({source.transaction.wallet_id, destination.transaction.wallet_id})
    wallets = {wallet_id: lock_entity(Wallet, wallet_id) for wallet_id in wallet_ids}

    changes = ((source, -amount), (destination, amount))
    for leg, change in changes:
        if leg.account != Account.EXTERNAL:
            _apply_change(wallets[leg.transaction.wallet_id], leg.account, change)
    db.session.add_all([source.transaction, destination.transaction])
    db.session.flush()

    posting_id = generate_id()
    entries = [
        {
            "posting_id": posting_id,
            "transaction_id": leg.transaction.id,
            "wallet_id": leg.transaction.wallet_id,
            "account": leg.account,
            "amount": change,
        }
        for leg, change in changes
    ]
    insert_rows(LedgerEntry, entries)


def check_wallet_limit(wallet: Wallet, increase: Decimal) -> None:
    """The limit covers all accounts, so that held or reserved money can always return."""
    if wallet.total + increase >= AMOUNT_LIMIT:
        limit = MoneyParameter(AMOUNT_LIMIT - CENT, wallet.currency)
        raise ConflictError(
            "wallet_limit_exceeded", _("A wallet can’t hold more than {limit}.", limit=limit)
        )


def _apply_change(wallet: Wallet, account: Account, change: Decimal) -> None:
    new_amount = getattr(wallet, account) + change
    if new_amount < 0:
        raise InsufficientBalanceError(MoneyParameter(-new_amount, wallet.currency))
    check_wallet_limit(wallet, change)
    setattr(wallet, account, new_amount)
