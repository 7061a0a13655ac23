"""Reads one enquiry, its messages and its quotes."""

from sqlalchemy import bindparam, null, select

from keelway.accounts.models import User
from keelway.bookings.models import BookingRole
from keelway.bookings.pricing import calculate_freight
from keelway.cargo.access import get_visible_target_rate
from keelway.core.database import get_entity
from keelway.core.model_columns import build_model_column
from keelway.core.pagination import PagedStatement, PageQuery
from keelway.enquiries.access import (
    get_enquiry_for_quote_status,
    get_visible_enquiry,
    list_allowed_actions,
)
from keelway.enquiries.models import Enquiry, EnquiryMessage, Quote
from keelway.enquiries.quote_status import get_quote_status
from keelway.enquiries.schemas import (
    EnquiryMessagePage,
    EnquiryMessageResponse,
    EnquiryResponse,
    QuoteDefaultsResponse,
    QuoteResponse,
)
from keelway.organizations.access import Actor
from keelway.organizations.models import Organization
from keelway.voyages.models import DEFAULT_DEPOSIT_PCT

_MESSAGES_STATEMENT = PagedStatement(
    select(
        build_model_column(
            EnquiryMessageResponse, EnquiryMessage, author_name=User.display_name, quote=null()
        ),
        Quote,
    )
    .outerjoin_from(EnquiryMessage, Quote, Quote.id == EnquiryMessage.quote_id)
    .outerjoin(User, User.id == EnquiryMessage.author_id)
    .where(EnquiryMessage.enquiry_id == bindparam("enquiry_id")),
    EnquiryMessage.number,
)


def get_enquiry_response(actor: Actor, enquiry_id: str) -> EnquiryResponse:
    enquiry = get_visible_enquiry(actor, enquiry_id)
    order, quote = enquiry.cargo_order, enquiry.latest_quote
    is_shipper = actor.org_id == enquiry.shipper_org_id
    return EnquiryResponse.model_validate(
        _read_columns(enquiry)
        | {
            "to_org_id": enquiry.to_org_id,
            "role": BookingRole.SHIPPER if is_shipper else BookingRole.CARRIER,
            "counterparty": get_entity(Organization, enquiry.get_counterparty_id(actor.org_id)),
            "vessel_name": enquiry.vessel.name,
            "commodity": order.commodity if order else None,
            "quantity_t": order.quantity_t if order else None,
            "itinerary": enquiry.voyage or order,
            "latest_quote": _build_quote_response(enquiry, quote) if quote else None,
            "quote_defaults": build_quote_defaults(actor, enquiry),
            "allowed_actions": list_allowed_actions(actor, enquiry),
        }
    )


def get_quote_response(actor: Actor, quote_id: str) -> QuoteResponse:
    quote = get_entity(Quote, quote_id)
    return _build_quote_response(get_enquiry_for_quote_status(actor, quote.enquiry_id), quote)


def list_messages(actor: Actor, enquiry_id: str, query: PageQuery) -> EnquiryMessagePage:
    """List the messages of an enquiry, newest first."""
    enquiry = get_enquiry_for_quote_status(actor, enquiry_id)
    rows, next_cursor = _MESSAGES_STATEMENT.fetch_page(query, enquiry_id=enquiry.id)
    for message, quote, _sort_key in rows:
        if quote:
            message.quote = _build_quote_response(enquiry, quote)
    return EnquiryMessagePage(items=[row[0] for row in rows], next_cursor=next_cursor)


def build_message_response(
    enquiry: Enquiry, message: EnquiryMessage, quote: Quote | None, author_name: str | None
) -> EnquiryMessageResponse:
    quote_response = _build_quote_response(enquiry, quote) if quote else None
    return EnquiryMessageResponse.model_validate(
        _read_columns(message) | {"author_name": author_name, "quote": quote_response}
    )


def build_quote_defaults(actor: Actor, enquiry: Enquiry) -> QuoteDefaultsResponse:
    if enquiry.latest_quote:
        return QuoteDefaultsResponse.model_validate(enquiry.latest_quote)
    voyage, order = enquiry.voyage, enquiry.cargo_order
    free_t = voyage.free_t if voyage else enquiry.vessel.dwt
    listing = voyage or order
    target_rate = get_visible_target_rate(actor, order) if order else None
    return QuoteDefaultsResponse(
        rate=voyage.rate_per_t if voyage else target_rate,
        currency=listing.currency if listing else None,
        quantity_t=min(order.remaining_t, free_t) if order else None,
        deposit_pct=voyage.deposit_pct if voyage else DEFAULT_DEPOSIT_PCT,
        terms=None,
        laytime_terms=voyage.laytime_terms if voyage else None,
    )


def _build_quote_response(enquiry: Enquiry, quote: Quote) -> QuoteResponse:
    return QuoteResponse.model_validate(
        _read_columns(quote)
        | {
            "status": get_quote_status(enquiry, quote),
            "freight_amount": calculate_freight(quote.quantity_t, quote.rate),
        }
    )


def _read_columns(entity: Enquiry | EnquiryMessage | Quote) -> dict[str, object]:
    return {column.key: getattr(entity, column.key) for column in entity.__table__.columns}
