"""Sums of the current tally entries: those that are neither replaced nor withdrawn."""

from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy import and_, bindparam, func, select

from keelway.core.database import fetch_rows
from keelway.core.model_columns import build_model_column
from keelway.tally.models import TallyDirection, TallyEntry
from keelway.tally.schemas import TallySubtotal, TallyTotals

IS_CURRENT = and_(~TallyEntry.is_replaced, ~TallyEntry.is_void)
_KEYS = (TallyEntry.hold_id, TallyEntry.booking_id, TallyEntry.direction)
_SUBTOTALS_STATEMENT = (
    select(
        build_model_column(
            TallySubtotal,
            TallyEntry,
            tonnes=func.sum(TallyEntry.tonnes),
            pieces=func.coalesce(func.sum(TallyEntry.pieces), 0),
        )
    )
    .where(TallyEntry.voyage_id == bindparam("voyage_id"), IS_CURRENT)
    .group_by(*_KEYS)
)


def list_subtotals(voyage_id: str) -> list[TallySubtotal]:
    """Return one sum for each combination of hold, booking and direction that has entries."""
    rows = fetch_rows(_SUBTOTALS_STATEMENT, voyage_id=voyage_id)
    return [row[0] for row in rows]


def sum_subtotals(subtotals: Sequence[TallySubtotal]) -> TallyTotals:
    totals = TallyTotals()
    for subtotal in subtotals:
        if subtotal.direction == TallyDirection.LOAD:
            totals.loaded_t += subtotal.tonnes
            totals.loaded_pieces += subtotal.pieces
        else:
            totals.discharged_t += subtotal.tonnes
            totals.discharged_pieces += subtotal.pieces
    return totals


def sum_by_booking(subtotals: Sequence[TallySubtotal]) -> dict[str, TallyTotals]:
    return {
        booking_id: sum_subtotals([item for item in subtotals if item.booking_id == booking_id])
        for booking_id in sorted({item.booking_id for item in subtotals})
    }


def get_loaded_tonnes(voyage_id: str) -> dict[str, Decimal]:
    """Map booking ids to their load tally. A booking with no tonnes tallied is absent."""
    return {
        booking_id: totals.loaded_t
        for booking_id, totals in sum_by_booking(list_subtotals(voyage_id)).items()
        if totals.loaded_t > 0
    }
