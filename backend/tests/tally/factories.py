from dataclasses import dataclass
from uuid import uuid4

from dev.clock import clock
from tests.bookings.factories import BookingFixture, create_booking, create_shipper
from tests.cargo.factories import create_open_cargo_order
from tests.fleet.factories import build_holds, create_vessel
from tests.operations.factories import record_entries
from tests.organizations.factories import create_admin
from tests.support.client import Client, get_json
from tests.voyages.factories import create_published_voyage


@dataclass(frozen=True)
class SharedVoyage:
    """A voyage with two holds of 3,000 t, and the paid bookings of two shippers."""

    id: str
    vessel_id: str
    hold_ids: list[str]
    carrier: Client
    wheat: BookingFixture
    corn: BookingFixture

    def build_tally_entry(self, tonnes=100, **overrides):
        return {
            "id": str(uuid4()),
            "kind": "tally",
            "holdId": self.hold_ids[0],
            "bookingId": self.wheat.id,
            "direction": "load",
            "tonnes": tonnes,
            "at": clock.get_now().isoformat(),
        } | overrides

    def record_tally(self, tonnes=100, **overrides):
        item = self.build_tally_entry(tonnes, **overrides)
        record_entries(self.carrier, self.id, item)
        return item

    def get_resource(self, name, client=None):
        return get_json((client or self.carrier).get(f"/voyages/{self.id}/{name}"))


def create_shared_voyage():
    carrier = create_admin()
    vessel = create_vessel(carrier, holds=build_holds(3000, 3000))
    voyage = create_published_voyage(carrier, vesselId=vessel["id"])

    def book_cargo(commodity, quantity_t):
        shipper = create_shipper(f"{commodity} Trading")
        order = create_open_cargo_order(shipper, commodity=commodity, quantityT=quantity_t)
        parties = {"shipper": shipper, "carrier": carrier}
        return create_booking(
            "deposit_paid", voyage=voyage, order=order, quantity_t=quantity_t, **parties
        )

    hold_ids = [hold["id"] for hold in vessel["holds"]]
    wheat, corn = book_cargo("Wheat", 2000), book_cargo("Corn", 1234)
    return SharedVoyage(voyage["id"], vessel["id"], hold_ids, carrier, wheat, corn)
