from decimal import Decimal

from dev.demo.context import Demo, set_clock_back
from dev.demo.trades import TRADES
from keelway.cargo.models import CargoVisibility
from keelway.cargo.orders import create_cargo_order, open_cargo_order
from keelway.cargo.schemas import CargoOrderRequest

DRAFT_KEYS = {"Coral Heron, later", "Jade Phoenix, later", "Corvo Castor, later"}
PRIVATE_KEYS = {"Nordic Heron", "Polar Meridian", "Jade River, later"}


def seed_cargo_orders(demo: Demo) -> None:
    for index, (key, trade) in enumerate(TRADES.items()):
        admin = demo.admins[trade.shipper_key]
        target_rate = round(Decimal(trade.rate_per_t) * Decimal("0.96"), 1)
        terms = {
            "commodity": trade.commodity,
            "quantity_t": trade.quantity_t,
            "packaging": trade.packaging,
            "target_rate": None if index % 7 == 6 else target_rate,
            "visibility": CargoVisibility.PRIVATE
            if key in PRIVATE_KEYS
            else CargoVisibility.MARKET,
        }
        body = CargoOrderRequest.model_validate(trade.build_itinerary() | terms)
        with set_clock_back(trade.listing_age):
            order = demo.cargo_orders[key] = create_cargo_order(admin, body)
            if key not in DRAFT_KEYS:
                open_cargo_order(admin, order.id)
