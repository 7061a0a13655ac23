from datetime import timedelta

from sqlalchemy import select

from keelway.core.database import db
from keelway.core.jobs import register_periodic_job
from keelway.core.transactions import run_for_each_id
from keelway.wallet.models import PaymentMethod, Transaction, TransactionStatus
from keelway.wallet.top_ups import refresh_card_top_up


@register_periodic_job(timedelta(minutes=1))
def poll_pending_card_top_ups() -> None:
    statement = select(Transaction.id).filter_by(
        status=TransactionStatus.PENDING, method=PaymentMethod.CARD
    )
    run_for_each_id(refresh_card_top_up, db.session.scalars(statement))
