"""Money that moves for a booking. The caller holds the booking's lock and notifies the parties."""

from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import bindparam, select

from keelway.core.database import db
from keelway.core.errors import ConflictError
from keelway.core.i18n import MoneyParameter, _
from keelway.core.money import Currency
from keelway.wallet.ledger import Leg, build_transaction, post_transfer
from keelway.wallet.models import (
    ZERO,
    Account,
    Deposit,
    Transaction,
    TransactionDirection,
    TransactionType,
    Wallet,
)
from keelway.wallet.wallets import get_or_open_wallet

_LOCK_STATEMENT = (
    select(Deposit)
    .filter_by(booking_id=bindparam("booking_id"))
    .with_for_update()
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True, kw_only=True)
class BookingParties:
    """What the ledger records of a booking."""

    booking_id: str
    reference: str
    shipper_org_id: str
    carrier_org_id: str
    currency: Currency


def hold_deposit(booking: BookingParties, amount: Decimal) -> None:
    """Move `amount` from the shipper's balance to held, or raise InsufficientBalanceError."""
    if _lock_deposit(booking.booking_id):
        raise ConflictError("deposit_already_paid", _("This deposit has already been paid."))
    transaction = _build_booking_transaction(
        booking,
        booking.shipper_org_id,
        TransactionType.DEPOSIT_HOLD,
        TransactionDirection.OUTGOING,
        amount,
    )
    post_transfer(Leg(transaction, Account.BALANCE), Leg(transaction, Account.HELD))
    db.session.add(
        Deposit(
            wallet_id=transaction.wallet_id,
            booking_id=booking.booking_id,
            booking_reference=booking.reference,
            carrier_org_id=booking.carrier_org_id,
            held_amount=transaction.amount,
        )
    )


def refund_deposit(booking_id: str, amount: Decimal | None = None) -> Decimal:
    """Return `amount` (default: all that is held) to the shipper. Return the amount moved."""
    deduction = _deduct_from_deposit(booking_id, amount)
    if deduction is None:
        return ZERO
    booking, amount = deduction
    transaction = _build_booking_transaction(
        booking,
        booking.shipper_org_id,
        TransactionType.REFUND,
        TransactionDirection.INCOMING,
        amount,
    )
    post_transfer(Leg(transaction, Account.HELD), Leg(transaction, Account.BALANCE))
    return amount


def release_deposit(booking_id: str, amount: Decimal | None = None) -> Decimal:
    """Pay `amount` (default: all that is held) to the carrier. Return the amount moved."""
    deduction = _deduct_from_deposit(booking_id, amount)
    if deduction is None:
        return ZERO
    booking, amount = deduction
    _pay_from_account(
        booking, booking.shipper_org_id, TransactionType.DEPOSIT_RELEASE, Account.HELD, amount
    )
    return amount


def pay_counterparty(booking: BookingParties, payer_org_id: str, amount: Decimal) -> None:
    """Pay the other party from the payer's balance, or raise InsufficientBalanceError."""
    _pay_from_account(booking, payer_org_id, TransactionType.PAYMENT, Account.BALANCE, amount)


def _pay_from_account(
    booking: BookingParties,
    payer_org_id: str,
    transaction_type: TransactionType,
    source_account: Account,
    amount: Decimal,
) -> None:
    payee_org_id = _get_counterparty_org_id(booking, payer_org_id)
    outgoing = _build_booking_transaction(
        booking, payer_org_id, transaction_type, TransactionDirection.OUTGOING, amount
    )
    incoming = _build_booking_transaction(
        booking, payee_org_id, transaction_type, TransactionDirection.INCOMING, amount
    )
    post_transfer(Leg(outgoing, source_account), Leg(incoming, Account.BALANCE))


def _lock_deposit(booking_id: str) -> Deposit | None:
    return db.session.scalar(_LOCK_STATEMENT, {"booking_id": booking_id})


def _deduct_from_deposit(
    booking_id: str, amount: Decimal | None
) -> tuple[BookingParties, Decimal] | None:
    """Reduce the held amount and return the deduction, or None if it is zero."""
    deposit = _lock_deposit(booking_id)
    if amount is None:
        amount = deposit.held_amount if deposit else ZERO
    if amount == 0:
        return None
    if deposit is None:
        raise ConflictError("deposit_exceeded", _("No deposit is held for this booking."))
    wallet = db.session.get_one(Wallet, deposit.wallet_id)
    if amount > deposit.held_amount:
        held = MoneyParameter(deposit.held_amount, wallet.currency)
        raise ConflictError(
            "deposit_exceeded", _("Only {held} of the deposit is still held.", held=held)
        )
    deposit.held_amount -= amount
    deposit.is_held = deposit.held_amount > 0
    booking = BookingParties(
        booking_id=booking_id,
        reference=deposit.booking_reference,
        shipper_org_id=wallet.org_id,
        carrier_org_id=deposit.carrier_org_id,
        currency=wallet.currency,
    )
    return booking, amount


def _get_counterparty_org_id(booking: BookingParties, org_id: str) -> str:
    return {
        booking.shipper_org_id: booking.carrier_org_id,
        booking.carrier_org_id: booking.shipper_org_id,
    }[org_id]


def _build_booking_transaction(
    booking: BookingParties,
    org_id: str,
    transaction_type: TransactionType,
    direction: TransactionDirection,
    amount: Decimal,
) -> Transaction:
    return build_transaction(
        get_or_open_wallet(org_id, booking.currency),
        transaction_type,
        direction,
        amount,
        booking_id=booking.booking_id,
        booking_reference=booking.reference,
        counterparty_org_id=_get_counterparty_org_id(booking, org_id),
    )
