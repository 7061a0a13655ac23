from sqlalchemy import select

from keelway.cargo.listing import sync_cargo_listing
from keelway.cargo.models import CargoOrder, CargoVisibility
from keelway.core.database import EntityT, db
from keelway.fleet.listing import write_listing
from keelway.fleet.models import Vessel
from keelway.voyages.lifecycle import change_voyage_status
from keelway.voyages.models import Voyage, VoyageStatus


def unlist_organization(org_id: str, actor_id: str) -> None:
    """Take everything off the Market. Existing bookings continue."""
    for vessel in _lock_entities(Vessel, org_id=org_id, listed=True):
        vessel.listed = False
        write_listing(vessel)
    for voyage in _lock_entities(Voyage, org_id=org_id, status=VoyageStatus.PUBLISHED):
        change_voyage_status(voyage, VoyageStatus.CLOSED, actor_id)
    # Includes booked orders, which a cancellation would return to the Market.
    for order in _lock_entities(CargoOrder, org_id=org_id, visibility=CargoVisibility.MARKET):
        order.visibility = CargoVisibility.PRIVATE
        sync_cargo_listing(order)


def _lock_entities(model: type[EntityT], **filters: object) -> list[EntityT]:
    statement = select(model).filter_by(**filters).order_by(model.id).with_for_update()
    return list(db.session.scalars(statement).unique())
