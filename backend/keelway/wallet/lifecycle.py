"""The status changes of top-ups and withdrawals, which start as pending."""

from keelway.core.clock import get_now
from keelway.core.database import get_entity, lock_entity
from keelway.core.errors import NotFoundError
from keelway.core.i18n import Message
from keelway.core.status_events import EntityType, TransitionTable
from keelway.notifications.sending import NotificationContent, notify_members
from keelway.organizations.permissions import Permission
from keelway.wallet.models import (
    PaymentMethod,
    Transaction,
    TransactionStatus,
    TransactionType,
    Wallet,
)

TRANSACTION_TRANSITIONS = TransitionTable(
    EntityType.TRANSACTION,
    {TransactionStatus.PENDING: {TransactionStatus.SUCCEEDED, TransactionStatus.FAILED}},
)


def lock_transaction(
    transaction_id: str, transaction_type: TransactionType, method: PaymentMethod
) -> Transaction:
    """Lock the wallet, then the transaction. Another type or method is not found."""
    transaction = get_entity(Transaction, transaction_id)
    if (transaction.type, transaction.method) != (transaction_type, method):
        raise NotFoundError
    lock_entity(Wallet, transaction.wallet_id)
    return lock_entity(Transaction, transaction_id)


def resolve_transaction(
    transaction: Transaction, status: TransactionStatus, actor_id: str | None
) -> None:
    """Give the locked `transaction` its final status, or raise a 409 if it has one."""
    TRANSACTION_TRANSITIONS.change_status(transaction, status, actor_id)
    transaction.resolved_at = get_now()


def notify_payers(
    transaction: Transaction,
    event: str,
    title: Message,
    body: Message,
    except_user_id: str | None = None,
) -> None:
    content = NotificationContent(
        kind=f"payment.{event}",
        entity_type=EntityType.TRANSACTION,
        entity_id=transaction.id,
        title=title,
        body=body,
    )
    notify_members(transaction.org_id, Permission.PAY, content, except_user_id)
