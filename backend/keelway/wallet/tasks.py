import logging
from datetime import timedelta
from functools import partial

from sqlalchemy import select

from keelway.core.database import db
from keelway.core.errors import ConflictError
from keelway.core.jobs import register_periodic_job
from keelway.core.transactions import run_in_transaction
from keelway.wallet.models import PaymentMethod, Transaction, TransactionStatus
from keelway.wallet.top_ups import refresh_card_top_up

logger = logging.getLogger(__name__)


@register_periodic_job(timedelta(minutes=1))
def poll_pending_card_top_ups() -> None:
    statement = select(Transaction.id).filter_by(
        status=TransactionStatus.PENDING, method=PaymentMethod.CARD
    )
    for transaction_id in db.session.scalars(statement).all():
        try:
            run_in_transaction(partial(refresh_card_top_up, transaction_id))
        except ConflictError:
            # The wallet is at its limit. The next run tries again.
            logger.exception("Cannot credit transaction %s", transaction_id)
