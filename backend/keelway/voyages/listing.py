from keelway.fleet.listing import build_listed_vessel
from keelway.market import listings
from keelway.voyages.models import Voyage


def sync_voyage_listing(voyage: Voyage) -> None:
    """Write or remove the Market row of a locked voyage. Call it after every change."""
    if not voyage.has_listing:
        listings.remove_listing(voyage.id)
        return
    shipment = listings.ListedShipment(
        load_port=voyage.load_port,
        discharge_port=voyage.discharge_port,
        distance_nm=voyage.distance_nm,
        laycan_start=voyage.laycan_start,
        laycan_end=voyage.laycan_end,
        total_t=voyage.capacity_t,
        available_t=voyage.free_t,
        rate_per_t=voyage.rate_per_t,
        currency=voyage.currency,
    )
    listings.sync_voyage(voyage.id, build_listed_vessel(voyage.vessel), shipment)
