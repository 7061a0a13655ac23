"""Creating, editing, opening and reposting cargo orders."""

from keelway.cargo.access import lock_own_cargo_order
from keelway.cargo.lifecycle import (
    CARGO_ORDER_TRANSITIONS,
    change_cargo_order_status,
    set_derived_status,
)
from keelway.cargo.models import EDITABLE_STATUSES, CargoOrder, CargoOrderStatus, CargoVisibility
from keelway.cargo.schemas import CargoOrderPatch, CargoOrderRequest
from keelway.core.database import insert_entity
from keelway.core.errors import ConflictError, FieldError
from keelway.core.i18n import _
from keelway.organizations.access import Actor, check_verified
from keelway.ports.itinerary import check_itinerary, check_laycan_not_passed
from keelway.sea_routes.service import get_sea_route

# Attribute names and their request fields.
_FIELDS_FIXED_BY_BOOKING = {
    "commodity": "commodity",
    "packaging": "packaging",
    "load_port": "loadPort",
    "discharge_port": "dischargePort",
}


def create_cargo_order(actor: Actor, body: CargoOrderRequest) -> CargoOrder:
    """Create a draft."""
    order = CargoOrder(**dict(body), org_id=actor.org_id, status=CargoOrderStatus.DRAFT)
    check_itinerary(order)
    _set_distance(order)
    insert_entity(order)
    CARGO_ORDER_TRANSITIONS.record_creation(order, actor.user_id)
    return order


def update_cargo_order(actor: Actor, cargo_order_id: str, patch: CargoOrderPatch) -> CargoOrder:
    order = lock_own_cargo_order(actor, cargo_order_id)
    if order.status not in EDITABLE_STATUSES:
        raise ConflictError("cargo_order_not_editable", _("This order can no longer be edited."))
    changes = {
        name: value
        for name, value in patch
        if name in patch.model_fields_set and value != getattr(order, name)
    }
    _check_changes_keep_bookings(order, patch, set(changes))

    for name, value in changes.items():
        setattr(order, name, value)
    check_itinerary(order)
    if order.status != CargoOrderStatus.DRAFT:
        if changes.get("visibility") == CargoVisibility.MARKET:
            _check_publishable(actor, order)
        elif "laycan_end" in changes:
            check_laycan_not_passed(order)
    if changes.keys() & {"load_port", "discharge_port"}:
        _set_distance(order)
    set_derived_status(order, actor.user_id, has_sailed=False, is_delivered=False)
    return order


def open_cargo_order(actor: Actor, cargo_order_id: str) -> CargoOrder:
    """Make a draft bookable, and list it if its visibility is `market`."""
    order = lock_own_cargo_order(actor, cargo_order_id)
    if order.status != CargoOrderStatus.DRAFT:
        raise ConflictError("status_changed", _("Only a draft can be opened."))
    _check_publishable(actor, order)
    change_cargo_order_status(order, CargoOrderStatus.OPEN, actor.user_id)
    return order


def close_cargo_order(actor: Actor, cargo_order_id: str) -> CargoOrder:
    """Take an order off the Market. Its shipper can still book it."""
    patch = CargoOrderPatch(visibility=CargoVisibility.PRIVATE)
    return update_cargo_order(actor, cargo_order_id, patch)


def reopen_cargo_order(actor: Actor, cargo_order_id: str) -> CargoOrder:
    patch = CargoOrderPatch(visibility=CargoVisibility.MARKET)
    return update_cargo_order(actor, cargo_order_id, patch)


def repost_remainder(actor: Actor, cargo_order_id: str) -> CargoOrder:
    """Move the unbooked tonnes of a sailed order to a new draft, and return the draft."""
    order = lock_own_cargo_order(actor, cargo_order_id)
    if not order.is_repostable:
        raise ConflictError("nothing_to_repost", _("This order has no tonnes left to repost."))
    body = CargoOrderRequest.model_validate(order, from_attributes=True)
    body.quantity_t = order.remaining_t
    order.reposted_t += body.quantity_t
    return create_cargo_order(actor, body)


def _set_distance(order: CargoOrder) -> None:
    order.distance_nm = get_sea_route(order.load_port, order.discharge_port).distance_nm


def _check_publishable(actor: Actor, order: CargoOrder) -> None:
    if order.visibility == CargoVisibility.MARKET:
        check_verified(actor)
    check_laycan_not_passed(order)


def _check_changes_keep_bookings(
    order: CargoOrder, patch: CargoOrderPatch, changed_names: set[str]
) -> None:
    for name, field in _FIELDS_FIXED_BY_BOOKING.items():
        if name in changed_names and order.is_route_fixed:
            message = _("The cargo and its ports are fixed once it is booked.")
            raise ConflictError("route_fixed", message, {field: message})
    committed_t = order.booked_t + order.reposted_t
    if "quantity_t" in changed_names and patch.quantity_t < committed_t:
        raise FieldError(
            "quantityT", _("{quantity} t are already booked or reposted.", quantity=committed_t)
        )
