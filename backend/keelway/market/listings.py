"""Keeps the Market's rows equal to their source records. Callers hold the source's lock."""

import hashlib
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from sqlalchemy import delete, select

from keelway.core.database import db
from keelway.core.money import AMOUNT_LIMIT, Currency
from keelway.core.shipping import Packaging, VesselType
from keelway.market.alerts import enqueue_alerts
from keelway.market.filters import select_visible_listings
from keelway.market.models import MAX_SEARCH_TEXT_LENGTH, Listing, ListingKind, MarketTab
from keelway.market.schemas import ListingCard, ListingPort
from keelway.ports.catalog import get_port
from keelway.ports.search import normalize_name


@dataclass(frozen=True, kw_only=True)
class ListedVessel:
    id: str
    org_id: str
    name: str
    type: VesselType
    dwt: Decimal


@dataclass(frozen=True, kw_only=True)
class ListedWindow:
    open_port: str
    from_date: date
    to_date: date


@dataclass(frozen=True, kw_only=True)
class ListedShipment:
    """The terms that a voyage and a cargo order have in common."""

    load_port: str
    discharge_port: str
    distance_nm: float | None
    laycan_start: date
    laycan_end: date
    total_t: Decimal
    available_t: Decimal
    rate_per_t: Decimal | None
    currency: Currency


def sync_vessel(vessel: ListedVessel, windows: Sequence[ListedWindow]) -> None:
    """List a vessel that is offered to the market."""
    card = _build_vessel_card(vessel)
    window_cards = [
        card.model_copy(
            update={
                "id": hashlib.sha256(f"{vessel.id}{window}".encode()).hexdigest()[:32],
                "load_port": window.open_port,
                "laycan_start": window.from_date,
                "laycan_end": window.to_date,
            }
        )
        for window in dict.fromkeys(windows)
    ]
    _replace_listings(vessel.id, window_cards or [card])


def sync_voyage(voyage_id: str, vessel: ListedVessel, shipment: ListedShipment) -> None:
    identity = {"id": voyage_id, "voyage_id": voyage_id, "kind": ListingKind.VOYAGE}
    card = _build_vessel_card(vessel).model_copy(update=identity | vars(shipment))
    _replace_listings(voyage_id, [card] if shipment.available_t > 0 else [])


def sync_cargo_order(
    cargo_order_id: str, org_id: str, commodity: str, packaging: Packaging, shipment: ListedShipment
) -> None:
    card = ListingCard(
        id=cargo_order_id,
        cargo_order_id=cargo_order_id,
        kind=ListingKind.CARGO,
        org_id=org_id,
        title=commodity,
        packaging=packaging,
        **vars(shipment),
    )
    _replace_listings(cargo_order_id, [card] if shipment.available_t > 0 else [])


def sync_vessel_particulars(vessel: ListedVessel) -> None:
    """Copy a vessel's name, type and deadweight to the listings of its voyages."""
    listings = db.session.scalars(
        select(Listing)
        .where(Listing.vessel_id == vessel.id, Listing.source_id != vessel.id)
        .with_for_update()
    )
    particulars = {"title": vessel.name, "vessel_type": vessel.type, "dwt": vessel.dwt}
    for listing in listings.all():
        card = ListingCard.model_validate_json(listing.card)
        write_listing_columns(listing, card.model_copy(update=particulars))


def remove_listing(source_id: str) -> None:
    db.session.execute(delete(Listing).where(Listing.source_id == source_id))


def is_vessel_on_market(vessel_id: str) -> bool:
    """Return whether the vessel or one of its voyages is on the Market."""
    statement = select_visible_listings(Listing.id).where(Listing.vessel_id == vessel_id)
    return db.session.scalar(statement.limit(1)) is not None


def _build_vessel_card(vessel: ListedVessel) -> ListingCard:
    return ListingCard(
        id=vessel.id,
        kind=ListingKind.VESSEL,
        org_id=vessel.org_id,
        vessel_id=vessel.id,
        title=vessel.name,
        vessel_type=vessel.type,
        dwt=vessel.dwt,
        total_t=vessel.dwt,
        available_t=vessel.dwt,
    )


def _replace_listings(source_id: str, cards: Sequence[ListingCard]) -> None:
    stored = db.session.scalars(select(Listing).where(Listing.source_id == source_id))
    remaining = {listing.id: listing for listing in stored}
    new_ids = [card.id for card in cards if card.id not in remaining]
    for card in cards:
        listing = remaining.pop(card.id, None) or Listing(id=card.id, source_id=source_id)
        write_listing_columns(listing, card)
        db.session.add(listing)
    for listing in remaining.values():
        db.session.delete(listing)
    if new_ids:
        enqueue_alerts(new_ids)


def write_listing_columns(listing: Listing, card: ListingCard) -> None:
    card.load_port_details = _describe_port(card.load_port)
    card.discharge_port_details = _describe_port(card.discharge_port)
    listing.tab = MarketTab.CARGO if card.kind == ListingKind.CARGO else MarketTab.VESSELS
    listing.org_id = card.org_id
    listing.vessel_id = card.vessel_id
    listing.vessel_type = card.vessel_type
    listing.packaging = card.packaging
    listing.dwt = card.dwt or card.available_t
    listing.available_t = card.available_t
    listing.load_port = card.load_port
    listing.discharge_port = card.discharge_port
    listing.sort_date = card.laycan_start or date.max
    listing.end_date = card.laycan_end or date.max
    listing.sort_rate = _calculate_sort_rate(card)
    listing.search_text = _build_search_text(card)
    listing.card = card.model_dump_json(by_alias=True)


def _describe_port(code: str | None) -> ListingPort | None:
    return ListingPort.model_validate(get_port(code)) if code else None


def _calculate_sort_rate(card: ListingCard) -> Decimal:
    """Order by currency, since nothing is converted, then by best rate; no rate comes last."""
    if card.rate_per_t is None or card.currency is None:
        return len(Currency) * AMOUNT_LIMIT
    offset = AMOUNT_LIMIT - card.rate_per_t if card.kind == ListingKind.CARGO else card.rate_per_t
    return list(Currency).index(card.currency) * AMOUNT_LIMIT + offset


def _build_search_text(card: ListingCard) -> str:
    names: list[str] = []
    for port in map(get_port, filter(None, (card.load_port, card.discharge_port))):
        names += [port.code, port.name, *port.aliases]
    # Normalization can expand a character, so a title within its limit can still exceed this one.
    return f" {normalize_name(' '.join([*names, card.title]))}"[:MAX_SEARCH_TEXT_LENGTH]
