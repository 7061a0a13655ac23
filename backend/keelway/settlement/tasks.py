from datetime import timedelta
from functools import partial

from sqlalchemy import select

from keelway.core.clock import get_now
from keelway.core.database import db
from keelway.core.jobs import register_periodic_job
from keelway.core.transactions import run_in_transaction
from keelway.settlement.models import FreightStatement
from keelway.settlement.payment import release_deposit_if_due


@register_periodic_job(timedelta(minutes=5))
def release_undisputed_deposits() -> None:
    is_due = FreightStatement.deposit_release_at <= get_now()
    for booking_id in db.session.scalars(select(FreightStatement.booking_id).where(is_due)).all():
        run_in_transaction(partial(release_deposit_if_due, booking_id))
