"""Whether a quote can still be accepted. Its status is derived, so no job has to expire it."""

from enum import StrEnum

from keelway.core.clock import get_now
from keelway.enquiries.models import Enquiry, Quote
from keelway.ports.itinerary import Itinerary, copy_itinerary


class QuoteStatus(StrEnum):
    VALID = "valid"
    REPLACED = "replaced"
    EXPIRED = "expired"
    # The vessel, the cargo, a port or the laycan changed after the quote was sent.
    OUTDATED = "outdated"
    ACCEPTED = "accepted"
    # The enquiry was declined or closed.
    VOID = "void"


def get_quote_status(enquiry: Enquiry, quote: Quote) -> QuoteStatus:
    if quote.id != enquiry.latest_quote_id:
        return QuoteStatus.REPLACED
    if enquiry.booking_id:
        return QuoteStatus.ACCEPTED
    if not enquiry.is_active:
        return QuoteStatus.VOID
    if quote.expires_at <= get_now():
        return QuoteStatus.EXPIRED
    snapshot = build_shipment_snapshot(enquiry)
    if any(snapshot[key] != values for key, values in quote.shipment_snapshot.items()):
        return QuoteStatus.OUTDATED
    return QuoteStatus.VALID


def build_shipment_snapshot(enquiry: Enquiry) -> dict[str, list[str]]:
    """Return what a quote prices.

    Without a cargo order there is no `cargo` key, so a quote on a voyage stays valid when the
    shipper adds one. A quote on a vessel alone does not, because its `itinerary` changes.
    """
    voyage, order = enquiry.voyage, enquiry.cargo_order
    snapshot = {
        "vessel": [voyage.vessel_id if voyage else enquiry.vessel_id],
        "itinerary": _serialize_itinerary(voyage or order),
    }
    if order:
        snapshot["cargo"] = [order.commodity, order.packaging, *_serialize_itinerary(order)]
    return snapshot


def _serialize_itinerary(itinerary: Itinerary | None) -> list[str]:
    return [str(value) for value in copy_itinerary(itinerary).values()] if itinerary else []
