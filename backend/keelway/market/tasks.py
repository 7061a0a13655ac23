from datetime import timedelta

from sqlalchemy import delete

from keelway.core.clock import get_today
from keelway.core.database import db
from keelway.core.jobs import register_periodic_job
from keelway.market.models import Listing


@register_periodic_job(timedelta(hours=1))
def delete_expired_listings() -> None:
    """Search already hides these. Deleting them keeps the start of the laycan index short."""
    db.session.execute(delete(Listing).where(Listing.end_date < get_today()))
