"""Reads cargo orders as one organization may see them."""

from functools import cache

from sqlalchemy import bindparam, select

from keelway.cargo.access import check_cargo_order_visible, get_visible_target_rate
from keelway.cargo.models import EDITABLE_STATUSES, CargoOrder, CargoOrderStatus, CargoVisibility
from keelway.cargo.schemas import (
    CargoOrderAction,
    CargoOrderGroup,
    CargoOrderListItem,
    CargoOrderPage,
    CargoOrderQuery,
    CargoOrderResponse,
)
from keelway.core.columns import is_one_of
from keelway.core.database import AnyRow, fetch_row
from keelway.core.model_columns import build_model_column
from keelway.core.pagination import AnySelect, Details, PagedStatement
from keelway.core.status_events import list_status_events
from keelway.market.filters import is_listing_visible
from keelway.organizations.access import Actor
from keelway.organizations.models import Organization
from keelway.organizations.permissions import Permission
from keelway.organizations.schemas import OrganizationSummary
from keelway.ports.itinerary import get_port_columns

GROUP_STATUSES = {
    CargoOrderGroup.OPEN: [CargoOrderStatus.OPEN],
    CargoOrderGroup.SHIPPING: [CargoOrderStatus.BOOKED, CargoOrderStatus.IN_TRANSIT],
    CargoOrderGroup.DRAFT: [CargoOrderStatus.DRAFT],
    CargoOrderGroup.PAST: [CargoOrderStatus.DELIVERED, CargoOrderStatus.CANCELLED],
}


def _select_responses(model: type[CargoOrderListItem]) -> AnySelect:
    response = build_model_column(
        model,
        CargoOrder,
        **get_port_columns(CargoOrder),
        organization=build_model_column(OrganizationSummary, Organization),
    )
    return select(
        response.label("response"), CargoOrder.has_listing, CargoOrder.is_repostable
    ).join_from(CargoOrder, CargoOrder.organization)


_LIST_DETAILS = Details(_select_responses(CargoOrderListItem), CargoOrder.id)
_DETAIL_STATEMENT = _select_responses(CargoOrderResponse).where(
    CargoOrder.id == bindparam("cargo_order_id")
)


def list_cargo_orders(actor: Actor, query: CargoOrderQuery) -> CargoOrderPage:
    """List the organization's orders, newest first."""
    rows, next_cursor = _build_list_statement(query.group).fetch_page(query, org_id=actor.org_id)
    items = [_complete_response(actor, row) for row in rows]
    return CargoOrderPage(items=items, next_cursor=next_cursor)


def get_cargo_order_response(actor: Actor, cargo_order_id: str) -> CargoOrderResponse:
    row = fetch_row(_DETAIL_STATEMENT, cargo_order_id=cargo_order_id)
    response: CargoOrderResponse = row.response
    check_cargo_order_visible(actor, _complete_response(actor, row))
    if response.is_own:
        response.status_events = list(list_status_events(cargo_order_id))
    return response


@cache
def _build_list_statement(group: CargoOrderGroup | None) -> PagedStatement:
    statement = select().where(CargoOrder.org_id == bindparam("org_id"))
    if group:
        statement = statement.where(is_one_of(CargoOrder.status, GROUP_STATUSES[group]))
    return PagedStatement(statement, CargoOrder.id, details=_LIST_DETAILS)


def _complete_response(actor: Actor, row: AnyRow) -> CargoOrderListItem:
    response: CargoOrderListItem = row.response
    response.is_own = response.org_id == actor.org_id
    response.is_on_market = row.has_listing and is_listing_visible(
        response.organization.is_verified, response.laycan_end
    )
    response.allowed_actions = _list_allowed_actions(actor, response, row.is_repostable)
    response.target_rate = get_visible_target_rate(actor, response)
    return response


def _list_allowed_actions(
    actor: Actor, order: CargoOrderListItem, is_repostable: bool
) -> list[CargoOrderAction]:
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
        CargoOrderAction.REPOST: is_repostable,
        CargoOrderAction.CANCEL: order.status in EDITABLE_STATUSES,
        CargoOrderAction.BOOK: is_open,
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]
