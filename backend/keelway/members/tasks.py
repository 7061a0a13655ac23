from datetime import timedelta

from sqlalchemy import delete

from keelway.core.clock import get_now
from keelway.core.database import db
from keelway.core.jobs import register_periodic_job
from keelway.organizations.models import Invitation


@register_periodic_job(timedelta(hours=1))
def delete_expired_invitations() -> None:
    db.session.execute(delete(Invitation).where(Invitation.expires_at <= get_now()))
