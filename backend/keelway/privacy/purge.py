"""Erases the personal data of a user whose grace period has ended."""

from sqlalchemy import ColumnElement, Select, delete, select, update

from keelway.accounts.anonymous_user import ANONYMOUS_USER_ID, insert_anonymous_user
from keelway.accounts.models import User
from keelway.core.clock import get_now
from keelway.core.database import db
from keelway.core.outbox import OutboxMessage
from keelway.core.status_events import EntityType, StatusEvent
from keelway.privacy.deletion import GRACE_PERIOD
from keelway.privacy.redaction import redact_mentions
from keelway.privacy.references import ADDRESS_COLUMNS, AUTHOR_COLUMNS, OWNER_COLUMNS
from keelway.wallet.models import Transaction


def select_due_users() -> Select[User]:
    return select(User).where(User.deletion_requested_at <= get_now() - GRACE_PERIOD)


def purge_user(user_id: str) -> None:
    """Do nothing if the user has been purged already, or has signed in again."""
    user = db.session.scalar(select_due_users().filter_by(id=user_id).with_for_update())
    if user is None:
        return
    _delete_pending_mail(user.email)
    # These two find their rows through the memberships and authorship that are removed below.
    redact_mentions(user)
    _clear_payment_details(user.id)

    insert_anonymous_user()
    for column in AUTHOR_COLUMNS:
        db.session.execute(
            update(column.class_).where(column == user.id).values({column: ANONYMOUS_USER_ID})
        )
    for column in OWNER_COLUMNS:
        db.session.execute(delete(column.class_).where(column == user.id))
    for column in ADDRESS_COLUMNS:
        db.session.execute(delete(column.class_).where(column == user.email))
    db.session.delete(user)


def is_transaction_created_by(user_id: str) -> ColumnElement[bool]:
    return Transaction.id.in_(
        select(StatusEvent.entity_id).filter_by(
            actor_id=user_id, entity_type=EntityType.TRANSACTION, from_status=None
        )
    )


def _delete_pending_mail(email: str) -> None:
    """Sign-in codes and invitations are addressed without a user id."""
    recipient = OutboxMessage.payload["recipient"].as_string()
    db.session.execute(delete(OutboxMessage).where(recipient == email))


def _clear_payment_details(user_id: str) -> None:
    db.session.execute(
        update(Transaction)
        .where(is_transaction_created_by(user_id))
        .values(account_name=None, account_number=None, card_last_digits=None, checkout_url=None)
    )
