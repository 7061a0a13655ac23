"""Derives a statement's tonnes, demurrage and despatch from the tally and the SOF."""

from collections.abc import Mapping
from decimal import Decimal

from keelway.bookings.models import Booking
from keelway.laytime.service import calculate_booking_laytime
from keelway.settlement.models import StatementLaytimeSource, StatementTonnesSource
from keelway.settlement.schemas import StatementFigures


def calculate_figures(
    booking: Booking, tonnes_by_booking_id: Mapping[str, Decimal], tallied_t: Decimal | None
) -> StatementFigures:
    """`tonnes_by_booking_id` has the loaded tonnes of every completed booking of the voyage."""
    loaded_t = tonnes_by_booking_id[booking.id]
    laytime = calculate_booking_laytime(booking, tonnes_by_booking_id)
    return StatementFigures(
        loaded_t=loaded_t,
        tonnes_source=_get_tonnes_source(booking, loaded_t, tallied_t),
        demurrage_amount=laytime.demurrage_amount,
        despatch_amount=laytime.despatch_amount,
        laytime_source=_get_laytime_source(
            booking, has_missing_events=bool(laytime.missing_events)
        ),
    )


def _get_tonnes_source(
    booking: Booking, loaded_t: Decimal, tallied_t: Decimal | None
) -> StatementTonnesSource:
    if loaded_t == tallied_t:
        return StatementTonnesSource.TALLY
    if tallied_t is None and loaded_t == booking.quantity_t:
        return StatementTonnesSource.BOOKING
    return StatementTonnesSource.CARRIER


def _get_laytime_source(booking: Booking, *, has_missing_events: bool) -> StatementLaytimeSource:
    if booking.laytime_terms is None:
        return StatementLaytimeSource.NO_TERMS
    return (
        StatementLaytimeSource.INCOMPLETE_SOF if has_missing_events else StatementLaytimeSource.SOF
    )
