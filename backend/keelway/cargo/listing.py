from keelway.cargo.models import CargoOrder
from keelway.market import listings


def sync_cargo_listing(order: CargoOrder) -> None:
    """Write or remove the Market row of a locked order. Call it after every change."""
    if not order.has_listing:
        listings.remove_listing(order.id)
        return
    shipment = listings.ListedShipment(
        load_port=order.load_port,
        discharge_port=order.discharge_port,
        distance_nm=order.distance_nm,
        laycan_start=order.laycan_start,
        laycan_end=order.laycan_end,
        total_t=order.quantity_t,
        available_t=order.remaining_t,
        rate_per_t=order.target_rate,
        currency=order.currency,
    )
    listings.sync_cargo_order(order.id, order.org_id, order.commodity, order.packaging, shipment)
