"""Keeps the Market's rows equal to their source records. Callers hold the source's lock."""

import hashlib
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any

from sqlalchemy import bindparam, delete, select, update

from keelway.core.database import execute_statement, fetch_rows, insert_rows
from keelway.core.money import AMOUNT_LIMIT, Currency
from keelway.core.shipping import Packaging, VesselType
from keelway.market.alerts import enqueue_alerts
from keelway.market.filters import select_visible_listings
from keelway.market.models import (
    MAX_SEARCH_TEXT_LENGTH,
    MAX_WORD_LENGTH,
    Listing,
    ListingKind,
    ListingWord,
    MarketTab,
)
from keelway.market.schemas import ListingCard, ListingPort
from keelway.ports.catalog import get_cell, get_port
from keelway.ports.search import normalize_name

_UPDATE_STATEMENT = update(Listing).where(Listing.id == bindparam("listing_id"))
_TEXT_STATEMENT = (
    select(Listing.search_text).filter_by(id=bindparam("listing_id")).with_for_update()
)
_DELETE_WORDS_STATEMENT = delete(ListingWord).filter_by(listing_id=bindparam("listing_id"))
_VISIBLE_VESSEL_STATEMENT = (
    select_visible_listings(Listing.id).where(Listing.vessel_id == bindparam("vessel_id")).limit(1)
)
_DELETE_STATEMENT = delete(Listing).where(Listing.source_id == bindparam("source_id"))
_DELETE_OTHERS_STATEMENT = _DELETE_STATEMENT.where(Listing.id.not_in(bindparam("listing_ids")))
_VOYAGE_CARDS_STATEMENT = (
    select(Listing.card)
    .where(Listing.vessel_id == bindparam("vessel_id"), Listing.source_id != Listing.vessel_id)
    .with_for_update()
)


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
    cards = window_cards or [card]
    listing_ids = [each.id for each in cards]
    execute_statement(_DELETE_OTHERS_STATEMENT, source_id=vessel.id, listing_ids=listing_ids)
    _store_listings(vessel.id, cards)


def sync_voyage(voyage_id: str, vessel: ListedVessel, shipment: ListedShipment) -> None:
    identity = {"id": voyage_id, "voyage_id": voyage_id, "kind": ListingKind.VOYAGE}
    card = _build_vessel_card(vessel).model_copy(update=identity | vars(shipment))
    _sync_shipment(card)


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
    _sync_shipment(card)


def sync_vessel_particulars(vessel: ListedVessel) -> None:
    """Copy a vessel's name, type and deadweight to the listings of its voyages."""
    particulars = {"title": vessel.name, "vessel_type": vessel.type, "dwt": vessel.dwt}
    for row in execute_statement(_VOYAGE_CARDS_STATEMENT, vessel_id=vessel.id).all():
        card = ListingCard.model_validate_json(row.card).model_copy(update=particulars)
        _update_listing(card.id, build_listing_columns(card))


def remove_listing(source_id: str) -> None:
    execute_statement(_DELETE_STATEMENT, source_id=source_id)


def is_vessel_on_market(vessel_id: str) -> bool:
    """Return whether the vessel or one of its voyages is on the Market."""
    return bool(fetch_rows(_VISIBLE_VESSEL_STATEMENT, vessel_id=vessel_id))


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


def _sync_shipment(card: ListingCard) -> None:
    if card.available_t > 0:
        _store_listings(card.id, [card])
    else:
        remove_listing(card.id)


def _store_listings(source_id: str, cards: Sequence[ListingCard]) -> None:
    new_rows = {}
    for card in cards:
        columns = build_listing_columns(card)
        if not _update_listing(card.id, columns):
            new_rows[card.id] = columns | {"id": card.id, "source_id": source_id}
    if new_rows:
        insert_rows(Listing, list(new_rows.values()))
        insert_rows(
            ListingWord,
            [
                word
                for listing_id, row in new_rows.items()
                for word in build_word_rows(listing_id, row)
            ],
        )
        enqueue_alerts(list(new_rows))


def _update_listing(listing_id: str, columns: dict[str, Any]) -> bool:
    """Return whether the listing exists. Its words are rewritten only if its text changed."""
    stored_text = execute_statement(_TEXT_STATEMENT, listing_id=listing_id).scalar()
    if stored_text is None:
        return False
    execute_statement(_UPDATE_STATEMENT, listing_id=listing_id, **columns)
    if stored_text != columns["search_text"]:
        execute_statement(_DELETE_WORDS_STATEMENT, listing_id=listing_id)
        insert_rows(ListingWord, build_word_rows(listing_id, columns))
    return True


def build_word_rows(listing_id: str, columns: dict[str, Any]) -> list[dict[str, object]]:
    words = {word[:MAX_WORD_LENGTH] for word in columns["search_text"].split()}
    return [
        {"tab": columns["tab"], "word": word, "listing_id": listing_id} for word in sorted(words)
    ]


def build_listing_columns(card: ListingCard) -> dict[str, Any]:
    port = get_port(card.load_port) if card.load_port else None
    card.load_port_details = _describe_port(card.load_port)
    card.discharge_port_details = _describe_port(card.discharge_port)
    return {
        "tab": MarketTab.CARGO if card.kind == ListingKind.CARGO else MarketTab.VESSELS,
        "org_id": card.org_id,
        "vessel_id": card.vessel_id,
        "vessel_type": card.vessel_type,
        "packaging": card.packaging,
        "dwt": card.dwt or card.available_t,
        "available_t": card.available_t,
        "load_port": card.load_port,
        "discharge_port": card.discharge_port,
        "load_cell": port and get_cell(port),
        "load_lat": port and port.lat,
        "load_lon": port and port.lon,
        "sort_date": card.laycan_start or date.max,
        "end_date": card.laycan_end or date.max,
        "sort_rate": _calculate_sort_rate(card),
        "search_text": _build_search_text(card),
        "card": card.model_dump_json(by_alias=True),
    }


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
