"""Writes listings directly, without their source records."""

from dataclasses import dataclass, field
from datetime import date, timedelta
from decimal import Decimal
from uuid import uuid4

from dev.clock import clock
from keelway.core.money import Currency
from keelway.core.shipping import Packaging, VesselType
from keelway.market import listings
from tests.support.application import call_service
from tests.support.client import get_json


def get_future_date(day_count):
    return clock.get_now().date() + timedelta(days=day_count)


@dataclass(frozen=True)
class Source:
    """A voyage, a cargo order, or a vessel with at most one availability window."""

    org_id: str
    kind: str = "voyage"
    id: str = field(default_factory=lambda: uuid4().hex)
    title: str = "Baltic Heron"
    vessel_type: VesselType = VesselType.BULK
    packaging: Packaging = Packaging.BULK
    dwt: int = 38_200
    available_t: int = 18_000
    load_port: str = "BRSSZ"
    discharge_port: str = "NLRTM"
    start: date | None = field(default_factory=lambda: get_future_date(10))
    day_count: int = 6
    rate: int = 30
    currency: Currency = Currency.USD

    @property
    def end(self):
        return self.start and self.start + timedelta(days=self.day_count)


def write_listing(source):
    vessel = listings.ListedVessel(
        id=source.id if source.kind == "vessel" else f"v{source.id}",
        org_id=source.org_id,
        name=source.title,
        type=source.vessel_type,
        dwt=Decimal(source.dwt),
    )
    if source.kind == "vessel":
        window = listings.ListedWindow(
            open_port=source.load_port, from_date=source.start, to_date=source.end
        )
        listings.sync_vessel(vessel, [window] if source.start else [])
        return
    shipment = listings.ListedShipment(
        load_port=source.load_port,
        discharge_port=source.discharge_port,
        distance_nm=None,
        laycan_start=source.start,
        laycan_end=source.end,
        total_t=Decimal(source.dwt),
        available_t=Decimal(source.available_t),
        rate_per_t=Decimal(source.rate),
        currency=source.currency,
    )
    if source.kind == "voyage":
        listings.sync_voyage(source.id, vessel, shipment)
    else:
        listings.sync_cargo_order(
            source.id, source.org_id, source.title, source.packaging, shipment
        )


def create_listing(owner, **values):
    source = Source(owner.org_id, **values)
    call_service(write_listing, source)
    return source


def get_source_id(item):
    return item["voyageId"] or item["cargoOrderId"] or item["vesselId"]


def search_source_ids(client, tab="vessels", between_pages=None, **query):
    """Return the source ids of all pages, calling `between_pages` before each next page."""
    page = get_json(client.get(f"/market/{tab}", **query))
    items = page["items"]
    while page["nextCursor"]:
        if between_pages:
            between_pages()
        page = get_json(client.get(f"/market/{tab}", **query, cursor=page["nextCursor"]))
        items += page["items"]
    return [get_source_id(item) for item in items]
