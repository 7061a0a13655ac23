"""Builds the laytime responses. Only here are times rounded to the second."""

from datetime import UTC, datetime
from decimal import Decimal
from fractions import Fraction

from sqlalchemy import bindparam, or_, select
from sqlalchemy.orm import load_only

from keelway.bookings.access import check_party
from keelway.bookings.models import LIVE_STATUSES, Booking
from keelway.core.clock import get_now
from keelway.core.columns import is_one_of
from keelway.core.database import db
from keelway.core.errors import NotFoundError
from keelway.laytime.calculator import Allowance, LaytimeResult, PortCallResult
from keelway.laytime.periods import Period
from keelway.laytime.schemas import (
    BookingLaytimeSummary,
    LaytimeBalance,
    LaytimePeriodResponse,
    LaytimePortCallResponse,
    LaytimePortCallSummary,
    LaytimeResponse,
    VoyageLaytimeResponse,
)
from keelway.laytime.service import (
    calculate_booking_laytime,
    get_tonnes_by_booking_id,
    load_port_call_facts,
)
from keelway.organizations.access import Actor
from keelway.ports.schemas import get_port_summary
from keelway.sof.models import PortCall
from keelway.voyages.access import get_followed_voyage
from keelway.voyages.models import Voyage

_BOOKING_STATEMENT = (
    select(Booking, Voyage)
    .join_from(Booking, Voyage)
    .options(
        load_only(
            Booking.reference,
            Booking.voyage_id,
            Booking.shipper_org_id,
            Booking.carrier_org_id,
            Booking.load_port,
            Booking.discharge_port,
            Booking.laycan_start,
            Booking.quantity_t,
            Booking.currency,
            Booking.laytime_terms,
        ),
        load_only(Voyage.load_port, Voyage.discharge_port, Voyage.sailed_at, Voyage.completed_at),
    )
    .where(Booking.id == bindparam("booking_id"))
)
_BOOKINGS_STATEMENT = (
    select(Booking)
    .options(load_only(Booking.reference, Booking.laycan_start, Booking.laytime_terms))
    .where(
        Booking.voyage_id == bindparam("voyage_id"),
        is_one_of(Booking.status, LIVE_STATUSES),
        Booking.laytime_terms.is_not(None),
        or_(
            Booking.shipper_org_id == bindparam("org_id"),
            Booking.carrier_org_id == bindparam("org_id"),
        ),
    )
    .order_by(Booking.id)
)


def get_laytime_response(actor: Actor, booking_id: str) -> LaytimeResponse:
    row = db.session.execute(_BOOKING_STATEMENT, {"booking_id": booking_id}).first()
    if row is None:
        raise NotFoundError
    booking = check_party(actor, row.Booking)
    tonnes_by_booking_id = get_tonnes_by_booking_id(booking.voyage_id)
    port_calls = load_port_call_facts(row.Voyage)
    result = calculate_booking_laytime(booking, tonnes_by_booking_id, port_calls)
    share_t = tonnes_by_booking_id.get(booking.id, Decimal(0))
    return LaytimeResponse(
        reference=booking.reference,
        voyage_id=booking.voyage_id,
        currency=booking.currency,
        terms=booking.laytime_terms,
        quantity_t=tonnes_by_booking_id.get(booking.id, booking.quantity_t),
        share_pct=round(share_t * 100 / sum(tonnes_by_booking_id.values()), 2) if share_t else 0,
        demurrage_amount=result.demurrage_amount,
        despatch_amount=result.despatch_amount,
        is_final=result.is_final,
        calculated_at=get_now(),
        port_calls=[
            _build_port_call(booking, allowance, call)
            for allowance in result.allowances
            for call in allowance.port_calls
        ],
    )


def get_voyage_laytime_response(actor: Actor, voyage_id: str) -> VoyageLaytimeResponse:
    """Summarize the voyage's live bookings with terms to which the actor is a party."""
    voyage = get_followed_voyage(actor, voyage_id)
    parameters = {"voyage_id": voyage_id, "org_id": actor.org_id}
    bookings = db.session.scalars(_BOOKINGS_STATEMENT, parameters).all()
    if not bookings:
        return VoyageLaytimeResponse(bookings=[])
    tonnes_by_booking_id = get_tonnes_by_booking_id(voyage_id)
    port_calls = load_port_call_facts(voyage)
    return VoyageLaytimeResponse(
        bookings=[
            _summarize_booking(
                booking, calculate_booking_laytime(booking, tonnes_by_booking_id, port_calls)
            )
            for booking in bookings
        ]
    )


def _summarize_booking(booking: Booking, result: LaytimeResult) -> BookingLaytimeSummary:
    return BookingLaytimeSummary(
        booking_id=booking.id,
        reference=booking.reference,
        is_reversible=len(result.allowances) == 1,
        port_calls=[
            _summarize_port_call(allowance, call)
            for allowance in result.allowances
            for call in allowance.port_calls
        ],
    )


def _summarize_port_call(allowance: Allowance, call: PortCallResult) -> LaytimePortCallSummary:
    return LaytimePortCallSummary(
        port_call=call.facts.port_call,
        status=call.status,
        balance=LaytimeBalance(
            allowed_seconds=round(allowance.allowed_seconds),
            used_seconds=round(allowance.used_seconds),
            remaining_seconds=round(allowance.remaining_seconds),
            demurrage_seconds=round(allowance.demurrage_seconds),
            despatch_seconds=round(allowance.despatch_seconds),
        ),
        missing_events=[event.type for event in call.missing_events],
    )


def _build_port_call(
    booking: Booking, allowance: Allowance, call: PortCallResult
) -> LaytimePortCallResponse:
    is_load = call.facts.port_call == PortCall.LOAD
    return LaytimePortCallResponse(
        **dict(_summarize_port_call(allowance, call)),
        port=get_port_summary(booking.load_port if is_load else booking.discharge_port),
        commences_at=None if call.start is None else _convert_to_datetime(call.start),
        used_seconds=round(call.used_seconds),
        periods=[_build_period(period) for period in call.periods],
    )


def _build_period(period: Period) -> LaytimePeriodResponse:
    return LaytimePeriodResponse(
        starts_at=_convert_to_datetime(period.start),
        ends_at=_convert_to_datetime(period.end),
        reason=period.reason,
        counted_pct=float(period.weight * 100),
        counted_seconds=round(period.counted_seconds),
        is_on_demurrage=period.is_on_demurrage,
    )


def _convert_to_datetime(instant: Fraction | int) -> datetime:
    return datetime.fromtimestamp(round(instant), UTC)
