"""Runs the calculator on a booking's terms and its voyage's Statement of Facts."""

from collections.abc import Mapping
from dataclasses import replace
from decimal import Decimal
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.mysql import insert

from keelway.bookings.models import LIVE_STATUSES, Booking
from keelway.core.clock import get_now
from keelway.core.database import execute_statement, fetch_rows, get_entity
from keelway.laytime.calculator import LaytimeResult, calculate_laytime
from keelway.laytime.facts import PortCallFacts, build_port_call_facts
from keelway.laytime.models import LaytimeState
from keelway.ports.catalog import get_port
from keelway.sof.models import PortCall
from keelway.sof.views import list_current_responses
from keelway.voyages.models import Voyage

_EMPTY_RESULT = LaytimeResult([], Decimal("0.00"), Decimal("0.00"))

_TONNES_STATEMENT = (
    select(Booking.id, func.coalesce(LaytimeState.loaded_t, Booking.quantity_t).label("tonnes"))
    .outerjoin(LaytimeState)
    .where(Booking.voyage_id == bindparam("voyage_id"), Booking.status.in_(LIVE_STATUSES))
)
_INSERT_STATE = insert(LaytimeState)
_SET_TONNES_STATEMENT = _INSERT_STATE.on_duplicate_key_update(
    loaded_t=_INSERT_STATE.inserted.loaded_t
)


def calculate_booking_laytime(
    booking: Booking,
    tonnes_by_booking_id: Mapping[str, Decimal],
    port_calls: list[PortCallFacts] | None = None,
) -> LaytimeResult:
    """Return the booking's share. It is empty without terms or a key in `tonnes_by_booking_id`.

    `tonnes_by_booking_id` has every live booking of the voyage. Pass `port_calls` to read the
    SOF once for several bookings.
    """
    if booking.laytime_terms is None or booking.id not in tonnes_by_booking_id:
        return _EMPTY_RESULT
    load, discharge = port_calls or load_port_call_facts(get_entity(Voyage, booking.voyage_id))
    return calculate_laytime(
        booking.laytime_terms,
        [replace(load, laycan_start=booking.laycan_start), discharge],
        total_t=sum(tonnes_by_booking_id.values(), Decimal(0)),
        share_t=tonnes_by_booking_id[booking.id],
        now=int(get_now().timestamp()),
    )


def load_port_call_facts(voyage: Voyage) -> list[PortCallFacts]:
    """Return the load and the discharge port call. The laycan is left to each booking."""
    entries = list_current_responses(voyage.id)
    has_reached_discharge = any(entry.port_call == PortCall.DISCHARGE for entry in entries)
    return [
        build_port_call_facts(
            PortCall.LOAD,
            entries,
            time_zone=ZoneInfo(get_port(voyage.load_port).time_zone),
            has_departed=voyage.sailed_at is not None or has_reached_discharge,
        ),
        build_port_call_facts(
            PortCall.DISCHARGE,
            entries,
            time_zone=ZoneInfo(get_port(voyage.discharge_port).time_zone),
            has_departed=voyage.completed_at is not None,
        ),
    ]


def get_tonnes_by_booking_id(voyage_id: str) -> dict[str, Decimal]:
    """Return the stated loaded tonnes of each live booking, or else its booked tonnes."""
    return {row.id: row.tonnes for row in fetch_rows(_TONNES_STATEMENT, voyage_id=voyage_id)}


def set_loaded_tonnes(booking_id: str, loaded_t: Decimal) -> None:
    """Record the tonnes of the booking's freight statement. They replace the booked tonnes."""
    execute_statement(_SET_TONNES_STATEMENT, booking_id=booking_id, loaded_t=loaded_t)
