"""Reads cargo orders as one organization may see them."""

from functools import cache
from typing import TypeVar

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from keelway.cargo.access import get_visible_cargo_order, get_visible_target_rate
from keelway.cargo.models import EDITABLE_STATUSES, CargoOrder, CargoOrderStatus, CargoVisibility
from keelway.cargo.schemas import (
    CargoOrderAction,
    CargoOrderGroup,
    CargoOrderListItem,
    CargoOrderPage,
    CargoOrderQuery,
    CargoOrderResponse,
)
from keelway.core.pagination import PagedStatement
from keelway.core.status_events import list_status_events
from keelway.organizations.access import Actor
from keelway.organizations.permissions import Permission

ResponseT = TypeVar("ResponseT", bound=CargoOrderListItem)

GROUP_STATUSES = {
    CargoOrderGroup.OPEN: [CargoOrderStatus.OPEN],
    CargoOrderGroup.SHIPPING: [CargoOrderStatus.BOOKED, CargoOrderStatus.IN_TRANSIT],
    CargoOrderGroup.DRAFT: [CargoOrderStatus.DRAFT],
    CargoOrderGroup.PAST: [CargoOrderStatus.DELIVERED, CargoOrderStatus.CANCELLED],
}

_CARGO_ORDERS = select(CargoOrder).options(joinedload(CargoOrder.organization, innerjoin=True))


def list_cargo_orders(actor: Actor, query: CargoOrderQuery) -> CargoOrderPage:
    """List the organization's orders, newest first."""
    rows, next_cursor = _build_list_statement(query.group).fetch_page(query, org_id=actor.org_id)
    items = [_build_response(CargoOrderListItem, actor, row[0]) for row in rows]
    return CargoOrderPage(items=items, next_cursor=next_cursor)


def get_cargo_order_response(actor: Actor, cargo_order_id: str) -> CargoOrderResponse:
    order = get_visible_cargo_order(actor, cargo_order_id)
    response = _build_response(CargoOrderResponse, actor, order)
    if response.is_own:
        response.status_events = list(list_status_events(order.id))
    return response


@cache
def _build_list_statement(group: CargoOrderGroup | None) -> PagedStatement:
    statement = _CARGO_ORDERS.filter_by(org_id=bindparam("org_id"))
    if group:
        statement = statement.where(CargoOrder.status.in_(GROUP_STATUSES[group]))
    return PagedStatement(statement, CargoOrder.id)


def _build_response(model: type[ResponseT], actor: Actor, order: CargoOrder) -> ResponseT:
    response = model.model_validate(order)
    response.is_own = order.org_id == actor.org_id
    response.allowed_actions = _list_allowed_actions(actor, order)
    response.target_rate = get_visible_target_rate(actor, order)
    return response


def _list_allowed_actions(actor: Actor, order: CargoOrder) -> list[CargoOrderAction]:
    if not actor.has_permission(Permission.TRADE):
        return []
    if order.org_id != actor.org_id:
        return [CargoOrderAction.OFFER_VESSEL] if order.is_on_market else []

    is_open = order.status == CargoOrderStatus.OPEN
    conditions = {
        CargoOrderAction.EDIT: order.status in EDITABLE_STATUSES,
        CargoOrderAction.OPEN: order.status == CargoOrderStatus.DRAFT,
        CargoOrderAction.CLOSE: is_open and order.visibility == CargoVisibility.MARKET,
        CargoOrderAction.REOPEN: is_open and order.visibility == CargoVisibility.PRIVATE,
        CargoOrderAction.DUPLICATE: True,
        CargoOrderAction.REPOST: order.is_repostable,
        CargoOrderAction.CANCEL: order.status in EDITABLE_STATUSES,
        CargoOrderAction.BOOK: is_open,
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]
