from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index, String, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from keelway.core.clock import get_now
from keelway.core.columns import BINARY_COLLATION, ID, MONEY, NAME
from keelway.core.database import Entity
from keelway.core.money import Currency

ZERO = Decimal("0.00")


class Account(StrEnum):
    """A ledger account of a wallet. Each value but EXTERNAL names the column that caches it."""

    BALANCE = "balance"
    HELD = "held"
    RESERVED = "reserved"
    # The contra account for money that enters or leaves Keelway.
    EXTERNAL = "external"


class TransactionType(StrEnum):
    TOPUP = "topup"
    DEPOSIT_HOLD = "deposit_hold"
    DEPOSIT_RELEASE = "deposit_release"
    PAYMENT = "payment"
    WITHDRAWAL = "withdrawal"
    REFUND = "refund"


class TransactionStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class TransactionDirection(StrEnum):
    INCOMING = "incoming"
    OUTGOING = "outgoing"


class PaymentMethod(StrEnum):
    CARD = "card"
    BANK_TRANSFER = "bank_transfer"


class Wallet(Entity):
    """Only `ledger.post_transfer` writes the amounts."""

    __tablename__ = "wallets"
    __table_args__ = (
        UniqueConstraint("org_id", "currency"),
        CheckConstraint("balance >= 0 AND held >= 0 AND reserved >= 0", name="not_negative"),
    )

    org_id: Mapped[str] = mapped_column(ForeignKey("organizations.id"))
    currency: Mapped[Currency]
    balance: Mapped[Decimal] = mapped_column(MONEY, default=ZERO)
    # Booking deposits.
    held: Mapped[Decimal] = mapped_column(MONEY, default=ZERO)
    # Pending withdrawals.
    reserved: Mapped[Decimal] = mapped_column(MONEY, default=ZERO)

    @property
    def total(self) -> Decimal:
        return self.balance + self.held + self.reserved


class Transaction(Entity):
    """One organization's record of a money movement. `amount` is positive."""

    __tablename__ = "transactions"
    __table_args__ = (
        Index(None, "org_id", "id"),
        Index(None, "org_id", "currency", "id"),
        Index(None, "org_id", "currency", "type", "id"),
        Index(None, "status", "method"),
    )

    wallet_id: Mapped[str] = mapped_column(ForeignKey("wallets.id"))
    # Copied from the wallet, so that lists need no join.
    org_id: Mapped[str] = mapped_column(ID)
    currency: Mapped[Currency]
    type: Mapped[TransactionType]
    direction: Mapped[TransactionDirection]
    amount: Mapped[Decimal] = mapped_column(MONEY)
    status: Mapped[TransactionStatus] = mapped_column(default=TransactionStatus.SUCCEEDED)
    at: Mapped[datetime] = mapped_column(default=get_now)
    booking_id: Mapped[str | None] = mapped_column(ID, index=True)
    booking_reference: Mapped[str | None] = mapped_column(String(32))
    counterparty_org_id: Mapped[str | None] = mapped_column(ID)
    method: Mapped[PaymentMethod | None]
    # The gateway's payment id for a card, and the payment reference for a bank transfer.
    provider_ref: Mapped[str | None] = mapped_column(
        String(128, collation=BINARY_COLLATION), unique=True
    )
    checkout_url: Mapped[str | None] = mapped_column(Text)
    card_last_digits: Mapped[str | None] = mapped_column(String(4))
    account_name: Mapped[str | None] = mapped_column(NAME)
    account_number: Mapped[str | None] = mapped_column(String(34))
    rejection_reason: Mapped[str | None] = mapped_column(Text)
    # When a pending transaction succeeded or failed.
    resolved_at: Mapped[datetime | None]


class LedgerEntry(Entity):
    """Append-only. The two entries of a posting sum to zero."""

    __tablename__ = "ledger_entries"
    __table_args__ = (Index(None, "wallet_id", "id"),)

    posting_id: Mapped[str] = mapped_column(ID)
    transaction_id: Mapped[str] = mapped_column(ForeignKey("transactions.id"))
    wallet_id: Mapped[str] = mapped_column(ForeignKey("wallets.id"))
    account: Mapped[Account]
    amount: Mapped[Decimal] = mapped_column(MONEY)
    at: Mapped[datetime] = mapped_column(default=get_now)


class Deposit(Entity):
    """A booking's deposit. `held_amount` is the part not yet refunded or released."""

    __tablename__ = "deposits"
    __table_args__ = (
        Index(None, "wallet_id", "is_held", "id"),
        CheckConstraint("held_amount >= 0", name="not_negative"),
    )

    wallet_id: Mapped[str] = mapped_column(ForeignKey("wallets.id"))
    booking_id: Mapped[str] = mapped_column(ID, unique=True)
    booking_reference: Mapped[str] = mapped_column(String(32))
    carrier_org_id: Mapped[str] = mapped_column(ID)
    held_amount: Mapped[Decimal] = mapped_column(MONEY)
    # `held_amount > 0`, stored so that the index can order held deposits by id.
    is_held: Mapped[bool] = mapped_column(default=True)
    held_at: Mapped[datetime] = mapped_column(default=get_now)
