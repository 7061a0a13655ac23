"""Sums of the current tally entries: those that are neither replaced nor withdrawn."""

from decimal import Decimal

from sqlalchemy import and_, func, select

from keelway.core.database import db
from keelway.tally.models import TallyDirection, TallyEntry

IS_CURRENT = and_(~TallyEntry.is_replaced, ~TallyEntry.is_void)


def get_loaded_tonnes(voyage_id: str) -> dict[str, Decimal]:
    """Map booking ids to their load tally. A booking with no tonnes tallied is absent."""
    rows = db.session.execute(
        select(TallyEntry.booking_id, func.sum(TallyEntry.tonnes))
        .filter_by(voyage_id=voyage_id, direction=TallyDirection.LOAD)
        .where(IS_CURRENT)
        .group_by(TallyEntry.booking_id)
    )
    return {booking_id: tonnes for booking_id, tonnes in rows if tonnes > 0}
