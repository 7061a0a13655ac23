from datetime import timedelta

from keelway.accounts.models import User
from keelway.core.database import db
from keelway.core.jobs import register_periodic_job
from keelway.core.transactions import run_for_each_id
from keelway.privacy.purge import purge_user, select_due_users


@register_periodic_job(timedelta(hours=1))
def purge_due_users() -> None:
    run_for_each_id(purge_user, db.session.scalars(select_due_users().with_only_columns(User.id)))
