"""Erases the personal data of a user whose grace period has ended."""

from sqlalchemy import ColumnElement, Select, delete, select, update
from sqlalchemy.dialects.mysql import insert

from keelway.accounts.models import User
from keelway.core.clock import get_now
from keelway.core.database import db
from keelway.core.i18n import SOURCE_LANGUAGE
from keelway.core.outbox import OutboxMessage
from keelway.core.status_events import EntityType, StatusEvent
from keelway.privacy.deletion import GRACE_PERIOD
from keelway.privacy.redaction import redact_mentions
from keelway.privacy.references import ADDRESS_COLUMNS, AUTHOR_COLUMNS, OWNER_COLUMNS
from keelway.wallet.models import Transaction

# One row stands for every purged user, so that their records cannot be linked to each other.
ANONYMOUS_USER_ID = "00000000-0000-0000-0000-000000000000"
ANONYMOUS_USER_NAME = "Deleted user"
# Address validation rejects the reserved `.invalid` domain, so nobody can sign in with it.
ANONYMOUS_USER_EMAIL = "deleted-user@keelway.invalid"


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

    _insert_anonymous_user()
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


def _insert_anonymous_user() -> None:
    statement = insert(User).values(
        id=ANONYMOUS_USER_ID,
        email=ANONYMOUS_USER_EMAIL,
        display_name=ANONYMOUS_USER_NAME,
        language=SOURCE_LANGUAGE,
    )
    db.session.execute(statement.on_duplicate_key_update(id=ANONYMOUS_USER_ID))
