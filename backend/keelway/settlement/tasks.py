from datetime import timedelta

from sqlalchemy import select

from keelway.core.clock import get_now
from keelway.core.database import db
from keelway.core.jobs import register_periodic_job
from keelway.core.transactions import run_for_each_id
from keelway.settlement.models import FreightStatement
from keelway.settlement.payment import release_deposit_if_due


@register_periodic_job(timedelta(minutes=5))
def release_undisputed_deposits() -> None:
    is_due = FreightStatement.deposit_release_at <= get_now()
    booking_ids = db.session.scalars(select(FreightStatement.booking_id).where(is_due))
    run_for_each_id(release_deposit_if_due, booking_ids)
