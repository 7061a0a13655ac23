"""Who may see a cargo order. Enquiries and bookings register their parties here."""

from decimal import Decimal

from sqlalchemy.dialects.mysql import insert

from keelway.cargo.models import CargoOrder, CargoOrderParty
from keelway.cargo.schemas import CargoOrderListItem
from keelway.core.database import db, execute_statement, get_entity, lock_entity
from keelway.core.errors import NotFoundError
from keelway.organizations.access import Actor

_ADD_PARTY_STATEMENT = insert(CargoOrderParty).on_duplicate_key_update(
    org_id=CargoOrderParty.org_id
)


def add_cargo_order_party(cargo_order_id: str, org_id: str) -> None:
    """Let `org_id` see the order from now on. An existing party is left unchanged."""
    execute_statement(_ADD_PARTY_STATEMENT, cargo_order_id=cargo_order_id, org_id=org_id)


def get_own_cargo_order(actor: Actor, cargo_order_id: str) -> CargoOrder:
    order = get_entity(CargoOrder, cargo_order_id)
    if order.org_id != actor.org_id:
        raise NotFoundError
    return order


def lock_own_cargo_order(actor: Actor, cargo_order_id: str) -> CargoOrder:
    order = lock_entity(CargoOrder, cargo_order_id)
    if order.org_id != actor.org_id:
        raise NotFoundError
    return order


def get_visible_cargo_order(actor: Actor, cargo_order_id: str) -> CargoOrder:
    order = get_entity(CargoOrder, cargo_order_id)
    check_cargo_order_visible(actor, order)
    return order


def check_cargo_order_visible(actor: Actor, order: CargoOrder | CargoOrderListItem) -> None:
    """Raise a 404 unless `order` is the actor's, on the Market or shared with it."""
    if not (
        order.org_id == actor.org_id
        or order.is_on_market
        or db.session.get(CargoOrderParty, (order.id, actor.org_id)) is not None
    ):
        raise NotFoundError


def get_visible_target_rate(actor: Actor, order: CargoOrder | CargoOrderListItem) -> Decimal | None:
    """Return the target rate, which other organizations see only while it is on the Market."""
    return order.target_rate if order.org_id == actor.org_id or order.is_on_market else None
