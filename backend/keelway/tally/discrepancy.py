from decimal import Decimal

from sqlalchemy import bindparam, select

from keelway.core.database import fetch_rows
from keelway.sof.models import SofEntry, SofEventType
from keelway.sof.views import IS_CURRENT
from keelway.tally.schemas import TallyTotals
from keelway.voyages.models import Voyage, VoyageStatus

TOLERANCE_PCT = Decimal("0.5")

_DISCHARGE_END_STATEMENT = select(SofEntry.id).where(
    SofEntry.voyage_id == bindparam("voyage_id"),
    SofEntry.type == SofEventType.DISCHARGE_END,
    IS_CURRENT,
)


def has_discharge_ended(voyage: Voyage) -> bool:
    if voyage.status == VoyageStatus.COMPLETED:
        return True
    return bool(fetch_rows(_DISCHARGE_END_STATEMENT, voyage_id=voyage.id))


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
