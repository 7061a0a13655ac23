from decimal import Decimal

from sqlalchemy import exists, select

from keelway.core.database import db
from keelway.sof.models import SofEntry, SofEventType
from keelway.sof.views import IS_CURRENT
from keelway.tally.schemas import TallyTotals
from keelway.voyages.models import Voyage, VoyageStatus

TOLERANCE_PCT = Decimal("0.5")


def has_discharge_ended(voyage: Voyage) -> bool:
    if voyage.status == VoyageStatus.COMPLETED:
        return True
    is_recorded = exists().where(
        SofEntry.voyage_id == voyage.id, SofEntry.type == SofEventType.DISCHARGE_END, IS_CURRENT
    )
    return bool(db.session.scalar(select(is_recorded)))


def is_counted_in_pieces(totals: TallyTotals) -> bool:
    return not (totals.loaded_t or totals.discharged_t)


def exceeds_tolerance(totals: TallyTotals) -> bool:
    """Compare discharge with load: in tonnes, or in pieces if no tonnes were tallied.

    A direction with no tally is unknown, not zero, so it is no discrepancy.
    """
    loaded, discharged = (
        (Decimal(totals.loaded_pieces), Decimal(totals.discharged_pieces))
        if is_counted_in_pieces(totals)
        else (totals.loaded_t, totals.discharged_t)
    )
    if not (loaded and discharged):
        return False
    return abs(discharged - loaded) * 100 > loaded * TOLERANCE_PCT
