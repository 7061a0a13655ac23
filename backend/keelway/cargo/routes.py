from apiflask import APIBlueprint

from keelway.cargo import orders, views
from keelway.cargo.schemas import (
    CargoOrderPage,
    CargoOrderPatch,
    CargoOrderQuery,
    CargoOrderRequest,
    CargoOrderResponse,
)
from keelway.core.idempotency import accept_idempotency_key
from keelway.organizations.access import Actor, require_permission
from keelway.organizations.permissions import Permission

blueprint = APIBlueprint("cargo", __name__)


@blueprint.get("/cargo-orders")
@require_permission(Permission.READ)
@blueprint.input(CargoOrderQuery, "query", arg_name="query")
@blueprint.output(CargoOrderPage)
def list_cargo_orders(actor: Actor, query: CargoOrderQuery) -> CargoOrderPage:
    return views.list_cargo_orders(actor, query)


@blueprint.post("/cargo-orders")
@require_permission(Permission.TRADE)
@accept_idempotency_key
@blueprint.input(CargoOrderRequest, arg_name="body")
@blueprint.output(CargoOrderResponse, 201)
def create_cargo_order(actor: Actor, body: CargoOrderRequest) -> CargoOrderResponse:
    return views.get_cargo_order_response(actor, orders.create_cargo_order(actor, body).id)


@blueprint.get("/cargo-orders/<cargo_order_id>")
@require_permission(Permission.READ)
@blueprint.output(CargoOrderResponse)
def get_cargo_order(actor: Actor, cargo_order_id: str) -> CargoOrderResponse:
    return views.get_cargo_order_response(actor, cargo_order_id)


@blueprint.patch("/cargo-orders/<cargo_order_id>")
@require_permission(Permission.TRADE)
@blueprint.input(CargoOrderPatch, arg_name="body")
@blueprint.output(CargoOrderResponse)
def update_cargo_order(
    actor: Actor, cargo_order_id: str, body: CargoOrderPatch
) -> CargoOrderResponse:
    order = orders.update_cargo_order(actor, cargo_order_id, body)
    return views.get_cargo_order_response(actor, order.id)


@blueprint.post("/cargo-orders/<cargo_order_id>/open")
@require_permission(Permission.TRADE)
@blueprint.output(CargoOrderResponse)
def open_cargo_order(actor: Actor, cargo_order_id: str) -> CargoOrderResponse:
    return views.get_cargo_order_response(actor, orders.open_cargo_order(actor, cargo_order_id).id)


@blueprint.post("/cargo-orders/<cargo_order_id>/close")
@require_permission(Permission.TRADE)
@blueprint.output(CargoOrderResponse)
def close_cargo_order(actor: Actor, cargo_order_id: str) -> CargoOrderResponse:
    return views.get_cargo_order_response(actor, orders.close_cargo_order(actor, cargo_order_id).id)


@blueprint.post("/cargo-orders/<cargo_order_id>/reopen")
@require_permission(Permission.TRADE)
@blueprint.output(CargoOrderResponse)
def reopen_cargo_order(actor: Actor, cargo_order_id: str) -> CargoOrderResponse:
    return views.get_cargo_order_response(
        actor, orders.reopen_cargo_order(actor, cargo_order_id).id
    )


@blueprint.post("/cargo-orders/<cargo_order_id>/repost")
@require_permission(Permission.TRADE)
@accept_idempotency_key
@blueprint.output(CargoOrderResponse, 201)
def repost_remainder(actor: Actor, cargo_order_id: str) -> CargoOrderResponse:
    return views.get_cargo_order_response(actor, orders.repost_remainder(actor, cargo_order_id).id)
