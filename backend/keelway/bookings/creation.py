"""Booking requests, for a voyage or for a vessel that has no voyage yet."""

from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import insert

from keelway.bookings.limits import check_freight_limit, check_order_quantity, check_vessel_capacity
from keelway.bookings.messages import notify_requested
from keelway.bookings.models import Booking, BookingNumber, BookingParty
from keelway.bookings.pricing import calculate_deposit
from keelway.bookings.schemas import BookingRequest
from keelway.bookings.transitions import BOOKING_TRANSITIONS
from keelway.cargo.access import add_cargo_order_party, get_own_cargo_order, lock_own_cargo_order
from keelway.cargo.models import CargoOrder, CargoOrderStatus
from keelway.core.clock import get_today
from keelway.core.database import (
    execute_statement,
    get_entity,
    insert_entity,
    insert_rows,
    lock_entity,
)
from keelway.core.errors import ConflictError, FieldError, NotFoundError
from keelway.core.i18n import _
from keelway.core.money import Currency
from keelway.fleet.models import Vessel
from keelway.market.filters import is_listing_visible
from keelway.market.listings import is_vessel_on_market
from keelway.organizations.access import Actor
from keelway.voyages.access import add_voyage_party, get_visible_voyage
from keelway.voyages.laytime_terms import LaytimeTerms
from keelway.voyages.models import DEFAULT_DEPOSIT_PCT, Voyage, VoyageStatus
from keelway.voyages.offerings import create_voyage_for_booking


@dataclass(frozen=True, kw_only=True)
class BookingTerms:
    """The commercial terms that a booking freezes."""

    rate: Decimal
    currency: Currency
    deposit_pct: Decimal = DEFAULT_DEPOSIT_PCT
    laytime_terms: LaytimeTerms | None = None
    other_terms: str | None = None


def request_booking(actor: Actor, body: BookingRequest) -> Booking:
    """Request a listing of the Market. `body.rate` applies to a vessel only."""
    if body.voyage_id and body.vessel_id is None:
        return create_voyage_booking(actor, body.voyage_id, body.cargo_order_id, body.quantity_t)
    if body.vessel_id is None or body.voyage_id:
        raise FieldError("voyageId", _("Choose either a voyage or a vessel."))

    _check_vessel_visible(actor, get_entity(Vessel, body.vessel_id))
    order = get_own_cargo_order(actor, body.cargo_order_id)
    rate = body.rate or order.target_rate
    if rate is None:
        raise FieldError("rate", _("Propose a rate per tonne."))
    terms = BookingTerms(rate=rate, currency=order.currency)
    return create_vessel_booking(actor, body.vessel_id, order.id, body.quantity_t, terms)


def create_voyage_booking(
    actor: Actor,
    voyage_id: str,
    cargo_order_id: str,
    quantity_t: Decimal,
    quoted_terms: BookingTerms | None = None,
) -> Booking:
    """Request space on a published voyage, on `quoted_terms` or else on the voyage's own."""
    voyage = lock_entity(Voyage, voyage_id)
    _check_voyage_bookable(actor, voyage)
    order = _lock_bookable_order(actor, cargo_order_id, quantity_t)
    check_vessel_capacity(quantity_t, voyage.free_t)
    terms = quoted_terms or BookingTerms(
        rate=voyage.rate_per_t,
        currency=voyage.currency,
        deposit_pct=voyage.deposit_pct,
        laytime_terms=voyage.laytime_terms,
    )
    check_freight_limit(quantity_t, terms.rate)
    return _insert_booking(actor, voyage, order, quantity_t, terms)


def create_vessel_booking(
    actor: Actor, vessel_id: str, cargo_order_id: str, quantity_t: Decimal, terms: BookingTerms
) -> Booking:
    """Request a vessel on a new closed voyage. The caller checks that `actor` may see it."""
    vessel = lock_entity(Vessel, vessel_id)
    _check_not_own_listing(actor, vessel.org_id)
    if vessel.is_archived:
        raise ConflictError("vessel_unavailable", _("This vessel no longer takes bookings."))
    order = _lock_bookable_order(actor, cargo_order_id, quantity_t)
    if order.has_laycan_passed:
        raise FieldError("cargoOrderId", _("This order’s laycan has passed. Update its dates."))
    check_vessel_capacity(quantity_t, vessel.dwt)
    check_freight_limit(quantity_t, terms.rate)
    voyage = create_voyage_for_booking(
        vessel,
        order,
        capacity_t=quantity_t,
        rate_per_t=terms.rate,
        currency=terms.currency,
        deposit_pct=terms.deposit_pct,
        laytime_terms=terms.laytime_terms,
        actor_id=actor.user_id,
    )
    return _insert_booking(actor, voyage, order, quantity_t, terms)


def _check_vessel_visible(actor: Actor, vessel: Vessel) -> None:
    is_offered = vessel.listed and is_vessel_on_market(vessel.id)
    if not is_offered and vessel.org_id != actor.org_id:
        raise NotFoundError


def _check_not_own_listing(actor: Actor, carrier_org_id: str) -> None:
    if carrier_org_id == actor.org_id:
        raise ConflictError("own_listing", _("You can’t book your own listing."))


def _check_voyage_bookable(actor: Actor, voyage: Voyage) -> None:
    _check_not_own_listing(actor, voyage.org_id)
    # Unlike `is_on_market`, this admits a full voyage, so that the error names the quantity.
    is_published = voyage.status == VoyageStatus.PUBLISHED
    if not (
        is_published and is_listing_visible(voyage.organization.is_verified, voyage.laycan_end)
    ):
        get_visible_voyage(actor, voyage.id)
        raise ConflictError("voyage_unavailable", _("This voyage no longer takes bookings."))


def _lock_bookable_order(actor: Actor, cargo_order_id: str, quantity_t: Decimal) -> CargoOrder:
    order = lock_own_cargo_order(actor, cargo_order_id)
    if order.status != CargoOrderStatus.OPEN:
        raise FieldError("cargoOrderId", _("Only an open cargo order can be booked."))
    check_order_quantity(quantity_t, order)
    return order


def _insert_booking(
    actor: Actor, voyage: Voyage, order: CargoOrder, quantity_t: Decimal, terms: BookingTerms
) -> Booking:
    booking = insert_entity(
        Booking(
            reference=_generate_reference(),
            voyage_id=voyage.id,
            cargo_order_id=order.id,
            shipper_org_id=order.org_id,
            carrier_org_id=voyage.org_id,
            vessel_id=voyage.vessel_id,
            load_port=voyage.load_port,
            discharge_port=voyage.discharge_port,
            laycan_start=voyage.laycan_start,
            laycan_end=voyage.laycan_end,
            quantity_t=quantity_t,
            rate=terms.rate,
            currency=terms.currency,
            deposit_pct=terms.deposit_pct,
            deposit_amount=calculate_deposit(quantity_t, terms.rate, terms.deposit_pct),
            laytime_terms=terms.laytime_terms,
            other_terms=terms.other_terms,
        )
    )
    BOOKING_TRANSITIONS.record_creation(booking, actor.user_id)
    party_ids = (order.org_id, voyage.org_id)
    insert_rows(BookingParty, [{"org_id": each, "booking_id": booking.id} for each in party_ids])
    add_voyage_party(voyage.id, order.org_id)
    add_cargo_order_party(order.id, voyage.org_id)
    notify_requested(booking, actor.user_id)
    return booking


def _generate_reference() -> str:
    number = execute_statement(insert(BookingNumber)).lastrowid
    return f"KW-{get_today():%y}-{number:04}"
