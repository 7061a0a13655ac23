from apiflask import APIBlueprint

from keelway.bookings import cancellation, confirmation, creation, views
from keelway.bookings.schemas import (
    BookingPage,
    BookingQuery,
    BookingReasonRequest,
    BookingRequest,
    BookingResponse,
)
from keelway.cargo.schemas import CargoOrderResponse
from keelway.cargo.views import get_cargo_order_response
from keelway.core.idempotency import accept_idempotency_key
from keelway.organizations.access import Actor, require_permission
from keelway.organizations.permissions import Permission
from keelway.voyages.schemas import VoyageResponse
from keelway.voyages.views import get_voyage_response

blueprint = APIBlueprint("bookings", __name__)


@blueprint.get("/bookings")
@require_permission(Permission.READ)
@blueprint.input(BookingQuery, "query", arg_name="query")
@blueprint.output(BookingPage)
def list_bookings(actor: Actor, query: BookingQuery) -> BookingPage:
    return views.list_bookings(actor, query)


@blueprint.post("/bookings")
@require_permission(Permission.TRADE)
@accept_idempotency_key
@blueprint.input(BookingRequest, arg_name="body")
@blueprint.output(BookingResponse, 201)
def request_booking(actor: Actor, body: BookingRequest) -> BookingResponse:
    return views.get_booking_response(actor, creation.request_booking(actor, body).id)


@blueprint.get("/bookings/<booking_id>")
@require_permission(Permission.READ)
@blueprint.output(BookingResponse)
def get_booking(actor: Actor, booking_id: str) -> BookingResponse:
    return views.get_booking_response(actor, booking_id)


@blueprint.post("/bookings/<booking_id>/confirm")
@require_permission(Permission.TRADE)
@accept_idempotency_key
@blueprint.output(BookingResponse)
def confirm_booking(actor: Actor, booking_id: str) -> BookingResponse:
    confirmation.confirm_booking(actor, booking_id)
    return views.get_booking_response(actor, booking_id)


@blueprint.post("/bookings/<booking_id>/pay-deposit")
@require_permission(Permission.PAY)
@accept_idempotency_key
@blueprint.output(BookingResponse)
def pay_deposit(actor: Actor, booking_id: str) -> BookingResponse:
    confirmation.pay_deposit(actor, booking_id)
    return views.get_booking_response(actor, booking_id)


@blueprint.post("/bookings/<booking_id>/reject")
@require_permission(Permission.TRADE)
@accept_idempotency_key
@blueprint.input(BookingReasonRequest, arg_name="body")
@blueprint.output(BookingResponse)
def reject_booking(actor: Actor, booking_id: str, body: BookingReasonRequest) -> BookingResponse:
    cancellation.reject_booking(actor, booking_id, body.reason)
    return views.get_booking_response(actor, booking_id)


@blueprint.post("/bookings/<booking_id>/cancel")
@require_permission(Permission.TRADE)
@accept_idempotency_key
@blueprint.input(BookingReasonRequest, arg_name="body")
@blueprint.output(BookingResponse)
def cancel_booking(actor: Actor, booking_id: str, body: BookingReasonRequest) -> BookingResponse:
    cancellation.cancel_booking(actor, booking_id, body.reason)
    return views.get_booking_response(actor, booking_id)


@blueprint.post("/bookings/<booking_id>/propose-cancellation")
@require_permission(Permission.TRADE)
@accept_idempotency_key
@blueprint.input(BookingReasonRequest, arg_name="body")
@blueprint.output(BookingResponse)
def propose_cancellation(
    actor: Actor, booking_id: str, body: BookingReasonRequest
) -> BookingResponse:
    cancellation.propose_cancellation(actor, booking_id, body.reason)
    return views.get_booking_response(actor, booking_id)


@blueprint.post("/bookings/<booking_id>/withdraw-cancellation")
@require_permission(Permission.TRADE)
@accept_idempotency_key
@blueprint.output(BookingResponse)
def withdraw_cancellation(actor: Actor, booking_id: str) -> BookingResponse:
    cancellation.withdraw_cancellation(actor, booking_id)
    return views.get_booking_response(actor, booking_id)


@blueprint.post("/bookings/<booking_id>/agree-cancellation")
@require_permission(Permission.TRADE)
@accept_idempotency_key
@blueprint.output(BookingResponse)
def agree_cancellation(actor: Actor, booking_id: str) -> BookingResponse:
    cancellation.agree_cancellation(actor, booking_id)
    return views.get_booking_response(actor, booking_id)


@blueprint.post("/bookings/<booking_id>/decline-cancellation")
@require_permission(Permission.TRADE)
@accept_idempotency_key
@blueprint.output(BookingResponse)
def decline_cancellation(actor: Actor, booking_id: str) -> BookingResponse:
    cancellation.decline_cancellation(actor, booking_id)
    return views.get_booking_response(actor, booking_id)


@blueprint.post("/voyages/<voyage_id>/cancel")
@require_permission(Permission.TRADE)
@accept_idempotency_key
@blueprint.output(VoyageResponse)
def cancel_voyage(actor: Actor, voyage_id: str) -> VoyageResponse:
    cancellation.cancel_voyage(actor, voyage_id)
    return get_voyage_response(actor, voyage_id)


@blueprint.post("/cargo-orders/<cargo_order_id>/cancel")
@require_permission(Permission.TRADE)
@accept_idempotency_key
@blueprint.output(CargoOrderResponse)
def cancel_cargo_order(actor: Actor, cargo_order_id: str) -> CargoOrderResponse:
    cancellation.cancel_cargo_order(actor, cargo_order_id)
    return get_cargo_order_response(actor, cargo_order_id)
