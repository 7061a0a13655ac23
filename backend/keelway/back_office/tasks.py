from datetime import timedelta

from sqlalchemy import delete, select

from keelway.accounts.models import User
from keelway.back_office.models import Reviewer, ReviewerSession
from keelway.core.clock import get_now
from keelway.core.database import db
from keelway.core.jobs import register_periodic_job


@register_periodic_job(timedelta(hours=1))
def delete_expired_reviewer_sessions() -> None:
    db.session.execute(delete(ReviewerSession).where(ReviewerSession.expires_at <= get_now()))


@register_periodic_job(timedelta(hours=1))
def delete_reviewers_who_requested_deletion() -> None:
    user_ids = select(User.id).where(User.deletion_requested_at.is_not(None))
    db.session.execute(delete(Reviewer).where(Reviewer.user_id.in_(user_ids)))
