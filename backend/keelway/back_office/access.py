"""The signed-in reviewer, and the organizations for which they may not decide."""

from flask import g
from sqlalchemy import select

from keelway.accounts.models import User
from keelway.core.database import db
from keelway.core.errors import ForbiddenError
from keelway.core.i18n import _
from keelway.organizations.models import Membership


def get_reviewer() -> User:
    reviewer: User = g.reviewer
    return reviewer


def has_conflict_of_interest(reviewer_id: str, *org_ids: str) -> bool:
    """A removed membership counts, so that leaving an organization does not lift the rule."""
    statement = select(Membership.id).where(
        Membership.user_id == reviewer_id, Membership.org_id.in_(org_ids)
    )
    return db.session.scalar(statement.limit(1)) is not None


def check_no_conflict_of_interest(reviewer_id: str, *org_ids: str) -> None:
    if has_conflict_of_interest(reviewer_id, *org_ids):
        raise ForbiddenError(
            "own_organization", _("You can’t decide for your own organization. Ask a colleague.")
        )
