from apiflask import APIBlueprint

from keelway.bookings.schemas import BookingResponse
from keelway.bookings.views import get_booking_response
from keelway.core.idempotency import accept_idempotency_key
from keelway.core.pagination import PageQuery
from keelway.enquiries import creation, lists, messages, quotes, unread, views
from keelway.enquiries.schemas import (
    EnquiryCargoRequest,
    EnquiryMessagePage,
    EnquiryMessageRequest,
    EnquiryMessageResponse,
    EnquiryPage,
    EnquiryQuery,
    EnquiryRequest,
    EnquiryResponse,
    EnquiryUnreadResponse,
    QuoteRequest,
    QuoteResponse,
)
from keelway.organizations.access import Actor, require_permission
from keelway.organizations.permissions import Permission

blueprint = APIBlueprint("enquiries", __name__)


@blueprint.get("/enquiries")
@require_permission(Permission.READ)
@blueprint.input(EnquiryQuery, "query", arg_name="query")
@blueprint.output(EnquiryPage)
def list_enquiries(actor: Actor, query: EnquiryQuery) -> EnquiryPage:
    return lists.list_enquiries(actor, query)


@blueprint.post("/enquiries")
@require_permission(Permission.TRADE)
@accept_idempotency_key
@blueprint.input(EnquiryRequest, arg_name="body")
@blueprint.output(EnquiryResponse, 201)
def start_enquiry(actor: Actor, body: EnquiryRequest) -> EnquiryResponse:
    return views.get_enquiry_response(actor, creation.start_enquiry(actor, body).id)


@blueprint.get("/enquiries/unread-counts")
@require_permission(Permission.READ)
@blueprint.output(EnquiryUnreadResponse)
def count_unread_messages(actor: Actor) -> EnquiryUnreadResponse:
    return unread.count_unread_messages(actor)


@blueprint.get("/enquiries/<enquiry_id>")
@require_permission(Permission.READ)
@blueprint.output(EnquiryResponse)
def get_enquiry(actor: Actor, enquiry_id: str) -> EnquiryResponse:
    return views.get_enquiry_response(actor, enquiry_id)


@blueprint.post("/enquiries/<enquiry_id>/read")
@require_permission(Permission.READ)
@blueprint.output(EnquiryUnreadResponse)
def mark_enquiry_read(actor: Actor, enquiry_id: str) -> EnquiryUnreadResponse:
    unread.mark_enquiry_read(actor, enquiry_id)
    return unread.count_unread_messages(actor)


@blueprint.get("/enquiries/<enquiry_id>/messages")
@require_permission(Permission.READ)
@blueprint.input(PageQuery, "query", arg_name="query")
@blueprint.output(EnquiryMessagePage)
def list_messages(actor: Actor, enquiry_id: str, query: PageQuery) -> EnquiryMessagePage:
    return views.list_messages(actor, enquiry_id, query)


@blueprint.post("/enquiries/<enquiry_id>/messages")
@require_permission(Permission.TRADE)
@accept_idempotency_key
@blueprint.input(EnquiryMessageRequest, arg_name="body")
@blueprint.output(EnquiryMessageResponse, 201)
def send_message(
    actor: Actor, enquiry_id: str, body: EnquiryMessageRequest
) -> EnquiryMessageResponse:
    return messages.send_message(actor, enquiry_id, body.text)


@blueprint.post("/enquiries/<enquiry_id>/cargo-order")
@require_permission(Permission.TRADE)
@accept_idempotency_key
@blueprint.input(EnquiryCargoRequest, arg_name="body")
@blueprint.output(EnquiryResponse)
def add_cargo_order(actor: Actor, enquiry_id: str, body: EnquiryCargoRequest) -> EnquiryResponse:
    creation.add_cargo_order(actor, enquiry_id, body.cargo_order_id)
    return views.get_enquiry_response(actor, enquiry_id)


@blueprint.post("/enquiries/<enquiry_id>/decline")
@require_permission(Permission.TRADE)
@accept_idempotency_key
@blueprint.output(EnquiryResponse)
def decline_enquiry(actor: Actor, enquiry_id: str) -> EnquiryResponse:
    messages.decline_enquiry(actor, enquiry_id)
    return views.get_enquiry_response(actor, enquiry_id)


@blueprint.post("/enquiries/<enquiry_id>/close")
@require_permission(Permission.TRADE)
@accept_idempotency_key
@blueprint.output(EnquiryResponse)
def close_enquiry(actor: Actor, enquiry_id: str) -> EnquiryResponse:
    messages.close_enquiry(actor, enquiry_id)
    return views.get_enquiry_response(actor, enquiry_id)


@blueprint.post("/enquiries/<enquiry_id>/quotes")
@require_permission(Permission.TRADE)
@accept_idempotency_key
@blueprint.input(QuoteRequest, arg_name="body")
@blueprint.output(QuoteResponse, 201)
def send_quote(actor: Actor, enquiry_id: str, body: QuoteRequest) -> QuoteResponse:
    return views.get_quote_response(actor, quotes.send_quote(actor, enquiry_id, body).id)


@blueprint.get("/quotes/<quote_id>")
@require_permission(Permission.READ)
@blueprint.output(QuoteResponse)
def get_quote(actor: Actor, quote_id: str) -> QuoteResponse:
    return views.get_quote_response(actor, quote_id)


@blueprint.post("/quotes/<quote_id>/accept")
@require_permission(Permission.TRADE)
@accept_idempotency_key
@blueprint.output(BookingResponse, 201)
def accept_quote(actor: Actor, quote_id: str) -> BookingResponse:
    return get_booking_response(actor, quotes.accept_quote(actor, quote_id).id)
