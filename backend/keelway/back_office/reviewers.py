"""Grants of access to the back office, and the sessions that depend on them."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import delete, select

from keelway.accounts.models import User
from keelway.accounts.users import get_or_create_user
from keelway.back_office.models import Reviewer, ReviewerSession
from keelway.core.clock import get_now
from keelway.core.database import db, insert_entity
from keelway.core.errors import ConflictError
from keelway.core.i18n import SOURCE_LANGUAGE, _

SESSION_LIFETIME = timedelta(hours=8)

_REVIEWER_STATEMENT = select(User).join(Reviewer).where(User.deletion_requested_at.is_(None))


def grant_reviewer(email: str) -> User:
    user = get_or_create_user(email, SOURCE_LANGUAGE)
    if user.deletion_requested_at:
        raise ConflictError("deletion_requested", _("This user has requested deletion."))
    db.session.merge(Reviewer(user_id=user.id))
    return user


def revoke_reviewer(user_id: str) -> None:
    db.session.execute(delete(Reviewer).filter_by(user_id=user_id))


def list_reviewers() -> Sequence[User]:
    return db.session.scalars(_REVIEWER_STATEMENT.order_by(User.email)).all()


def find_reviewer_by_email(email: str) -> User | None:
    return db.session.scalar(_REVIEWER_STATEMENT.where(User.email == email))


def find_reviewer_by_session(session_id: str) -> User | None:
    return db.session.scalar(
        _REVIEWER_STATEMENT.join(ReviewerSession).where(
            ReviewerSession.id == session_id, ReviewerSession.expires_at > get_now()
        )
    )


def create_reviewer_session(user_id: str) -> ReviewerSession:
    return insert_entity(ReviewerSession(user_id=user_id, expires_at=get_now() + SESSION_LIFETIME))


def delete_reviewer_session(session_id: str) -> None:
    db.session.execute(delete(ReviewerSession).filter_by(id=session_id))
