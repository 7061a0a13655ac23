"""Top-ups. The gateway decides a card payment, and the back office a bank transfer."""

import logging
import secrets
from decimal import Decimal

from sqlalchemy import bindparam, func, select

from keelway.core.database import db, get_entity, insert_entity, lock_entity
from keelway.core.errors import FieldError, UnavailableError
from keelway.core.i18n import MoneyParameter, _
from keelway.core.settings import get_settings
from keelway.integrations.payments import Checkout, PaymentGateway, PaymentGatewayError
from keelway.integrations.registry import get_integrations
from keelway.organizations.access import Actor
from keelway.wallet.ledger import Leg, build_transaction, check_wallet_limit, post_transfer
from keelway.wallet.lifecycle import (
    TRANSACTION_TRANSITIONS,
    lock_transaction,
    notify_payers,
    resolve_transaction,
)
from keelway.wallet.models import (
    ZERO,
    Account,
    PaymentMethod,
    Transaction,
    TransactionDirection,
    TransactionStatus,
    TransactionType,
    Wallet,
)
from keelway.wallet.schemas import TopUpRequest
from keelway.wallet.wallets import get_or_open_wallet

logger = logging.getLogger(__name__)

RETURN_PATH = "/payments/return"
# Omits characters that are easy to confuse when typed into a bank's form.
REFERENCE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ"
REFERENCE_LENGTH = 10

_PENDING_SUM_STATEMENT = select(func.sum(Transaction.amount)).filter_by(
    wallet_id=bindparam("wallet_id"), type=TransactionType.TOPUP, status=TransactionStatus.PENDING
)


def list_top_up_methods() -> list[PaymentMethod]:
    configurations = {
        PaymentMethod.CARD: get_integrations().payment_gateway,
        PaymentMethod.BANK_TRANSFER: get_settings().bank_transfer_instructions,
    }
    return [method for method, configuration in configurations.items() if configuration]


def get_return_url() -> str:
    return get_settings().public_url.rstrip("/") + RETURN_PATH


def create_top_up(actor: Actor, body: TopUpRequest) -> Transaction:
    if body.method not in list_top_up_methods():
        raise FieldError("method", _("This payment method isn’t available."), "method_unavailable")
    gateway = get_integrations().payment_gateway
    # The gateway call precedes the wallet lock, so that a slow gateway blocks no other payment.
    is_card = body.method == PaymentMethod.CARD
    checkout = _create_checkout(gateway, body) if gateway and is_card else None

    wallet = lock_entity(Wallet, get_or_open_wallet(actor.org_id, body.currency).id)
    check_wallet_limit(wallet, _sum_pending_top_ups(wallet) + body.amount)
    top_up = build_transaction(
        wallet,
        TransactionType.TOPUP,
        TransactionDirection.INCOMING,
        body.amount,
        status=TransactionStatus.PENDING,
        method=body.method,
        provider_ref=checkout.provider_ref if checkout else _generate_transfer_reference(),
        checkout_url=checkout.url if checkout else None,
    )
    TRANSACTION_TRANSITIONS.record_creation(insert_entity(top_up), actor.user_id)
    return top_up


def refresh_card_top_up(transaction_id: str) -> None:
    """Apply the gateway's result once. Without a final result the top-up stays pending."""
    gateway = get_integrations().payment_gateway
    provider_ref = get_entity(Transaction, transaction_id).provider_ref
    if gateway is None or provider_ref is None:
        return
    try:
        result = gateway.fetch_result(provider_ref)
    except PaymentGatewayError:
        logger.exception("No gateway result for transaction %s", transaction_id)
        return
    if result.status == "pending":
        return
    top_up = lock_transaction(transaction_id, TransactionType.TOPUP, PaymentMethod.CARD)
    if top_up.status != TransactionStatus.PENDING:
        return
    top_up.card_last_digits = result.card_last_digits
    if result.status == "succeeded":
        _credit_top_up(top_up, None)
    else:
        _fail_top_up(top_up, None)


def confirm_bank_transfer(transaction_id: str, reviewer_id: str | None) -> Transaction:
    top_up = lock_transaction(transaction_id, TransactionType.TOPUP, PaymentMethod.BANK_TRANSFER)
    _credit_top_up(top_up, reviewer_id)
    return top_up


def reject_bank_transfer(transaction_id: str, reviewer_id: str | None, reason: str) -> Transaction:
    top_up = lock_transaction(transaction_id, TransactionType.TOPUP, PaymentMethod.BANK_TRANSFER)
    _fail_top_up(top_up, reviewer_id)
    top_up.rejection_reason = reason
    return top_up


def _create_checkout(gateway: PaymentGateway, body: TopUpRequest) -> Checkout:
    try:
        return gateway.create_checkout(body.amount, body.currency, get_return_url())
    except PaymentGatewayError as error:
        logger.exception("The gateway created no checkout")
        raise UnavailableError from error


def _generate_transfer_reference() -> str:
    return "KW" + "".join(secrets.choice(REFERENCE_ALPHABET) for _index in range(REFERENCE_LENGTH))


def _sum_pending_top_ups(wallet: Wallet) -> Decimal:
    return db.session.scalar(_PENDING_SUM_STATEMENT, {"wallet_id": wallet.id}) or ZERO


def _credit_top_up(top_up: Transaction, actor_id: str | None) -> None:
    resolve_transaction(top_up, TransactionStatus.SUCCEEDED, actor_id)
    post_transfer(Leg(top_up, Account.EXTERNAL), Leg(top_up, Account.BALANCE))
    amount = MoneyParameter(top_up.amount, top_up.currency)
    notify_payers(
        top_up,
        "top_up_succeeded",
        _("Top-up received"),
        _("{amount} was added to your wallet.", amount=amount),
    )


def _fail_top_up(top_up: Transaction, actor_id: str | None) -> None:
    resolve_transaction(top_up, TransactionStatus.FAILED, actor_id)
    amount = MoneyParameter(top_up.amount, top_up.currency)
    notify_payers(
        top_up,
        "top_up_failed",
        _("Top-up failed"),
        _("Your top-up of {amount} didn’t go through.", amount=amount),
    )
