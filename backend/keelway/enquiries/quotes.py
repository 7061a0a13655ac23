"""Sends quotes and counters, and turns an accepted one into a booking request."""

from dataclasses import replace
from datetime import timedelta

from keelway.bookings.creation import BookingTerms, create_vessel_booking, create_voyage_booking
from keelway.bookings.limits import check_freight_limit, check_order_quantity, check_vessel_capacity
from keelway.bookings.models import Booking
from keelway.cargo.models import CargoOrder
from keelway.core.clock import get_now
from keelway.core.database import get_entity, insert_entity, lock_entity
from keelway.core.errors import ConflictError, FieldError, ForbiddenError
from keelway.core.i18n import _
from keelway.enquiries.access import EnquiryAction, lock_enquiry_for_action, lock_visible_enquiry
from keelway.enquiries.messages import append_message
from keelway.enquiries.models import Enquiry, EnquiryMessageKind, EnquiryStatus, Quote
from keelway.enquiries.quote_status import QuoteStatus, build_shipment_snapshot, get_quote_status
from keelway.enquiries.schemas import QuoteRequest
from keelway.enquiries.transitions import change_enquiry_status
from keelway.enquiries.views import build_quote_defaults
from keelway.fleet.access import add_vessel_party
from keelway.fleet.models import Vessel
from keelway.organizations.access import Actor
from keelway.voyages.models import Voyage

MAX_VALIDITY = timedelta(days=30)

_CONFLICT_MESSAGES = {
    QuoteStatus.REPLACED: _("A newer quote has replaced this one."),
    QuoteStatus.EXPIRED: _("This quote has expired. Ask for a new one."),
    QuoteStatus.OUTDATED: _("The shipment has changed since this quote. Ask for a new one."),
    QuoteStatus.ACCEPTED: _("This quote has already been accepted."),
    QuoteStatus.VOID: _("This enquiry has ended."),
}


def send_quote(actor: Actor, enquiry_id: str, body: QuoteRequest) -> Quote:
    """Send a quote, which replaces the previous one of either side."""
    enquiry = lock_enquiry_for_action(actor, enquiry_id, EnquiryAction.QUOTE)
    _check_limits(enquiry, body)
    if not get_now() < body.expires_at <= get_now() + MAX_VALIDITY:
        raise FieldError(
            "expiresAt", _("Choose a time within the next {days} days.", days=MAX_VALIDITY.days)
        )
    deposit_pct = build_quote_defaults(actor, enquiry).deposit_pct
    if body.deposit_pct not in (None, deposit_pct) and actor.org_id != enquiry.carrier_org_id:
        raise FieldError("depositPct", _("Only the carrier sets the deposit."))

    if enquiry.voyage and enquiry.voyage.vessel_id != enquiry.vessel_id:
        # The carrier substituted the voyage's vessel, and this quote is for the new one.
        enquiry.vessel = enquiry.voyage.vessel
        add_vessel_party(enquiry.voyage.vessel_id, enquiry.shipper_org_id)

    previous = enquiry.latest_quote
    quote = enquiry.latest_quote = insert_entity(
        Quote(
            enquiry_id=enquiry.id,
            org_id=actor.org_id,
            rate=body.rate,
            previous_rate=previous.rate
            if previous and previous.currency == body.currency
            else None,
            currency=body.currency,
            quantity_t=body.quantity_t,
            deposit_pct=deposit_pct if body.deposit_pct is None else body.deposit_pct,
            terms=body.terms or None,
            laytime_terms=body.laytime_terms,
            expires_at=body.expires_at,
            shipment_snapshot=build_shipment_snapshot(enquiry),
        )
    )
    change_enquiry_status(actor, enquiry, EnquiryStatus.QUOTED, quote.expires_at)
    append_message(actor, enquiry, EnquiryMessageKind.QUOTE, quote=quote)
    return quote


def accept_quote(actor: Actor, quote_id: str) -> Booking:
    """Create the booking request on the quote's terms, whichever side accepts."""
    quote = get_entity(Quote, quote_id)
    enquiry = lock_visible_enquiry(actor, quote.enquiry_id)
    if quote.org_id == actor.org_id:
        raise ForbiddenError("wrong_party", _("Only the other party can accept your quote."))
    if enquiry.cargo_order_id is None:
        raise ConflictError("cargo_required", _("Add a cargo order to this enquiry first."))
    # These locks keep the shipment unchanged between the status check and the booking.
    lock_entity(Vessel, enquiry.vessel_id)
    if enquiry.voyage_id:
        lock_entity(Voyage, enquiry.voyage_id)
    order = lock_entity(CargoOrder, enquiry.cargo_order_id)
    status = get_quote_status(enquiry, quote)
    if status != QuoteStatus.VALID:
        raise ConflictError(f"quote_{status}", _CONFLICT_MESSAGES[status])

    # A shipper's quote authorizes the request, so an accepting carrier makes it in their name.
    booking = _create_booking(replace(actor, org_id=order.org_id), enquiry, order, quote)
    enquiry.booking_id = booking.id
    change_enquiry_status(actor, enquiry, EnquiryStatus.CLOSED)
    append_message(actor, enquiry, EnquiryMessageKind.ACCEPTED)
    return booking


def _create_booking(shipper: Actor, enquiry: Enquiry, order: CargoOrder, quote: Quote) -> Booking:
    terms = BookingTerms(
        rate=quote.rate,
        currency=quote.currency,
        deposit_pct=quote.deposit_pct,
        laytime_terms=quote.laytime_terms,
        other_terms=quote.terms,
    )
    if enquiry.voyage_id:
        return create_voyage_booking(shipper, enquiry.voyage_id, order.id, quote.quantity_t, terms)
    return create_vessel_booking(shipper, enquiry.vessel_id, order.id, quote.quantity_t, terms)


def _check_limits(enquiry: Enquiry, body: QuoteRequest) -> None:
    free_t = enquiry.voyage.free_t if enquiry.voyage else enquiry.vessel.dwt
    check_vessel_capacity(body.quantity_t, free_t)
    if enquiry.cargo_order:
        check_order_quantity(body.quantity_t, enquiry.cargo_order)
    check_freight_limit(body.quantity_t, body.rate)
