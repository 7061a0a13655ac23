from typing import Any

from pydantic_core import from_json, to_json

from keelway.core.pagination import fetch_page
from keelway.market.filters import build_conditions, select_visible_listings
from keelway.market.models import Listing, MarketTab
from keelway.market.schemas import MarketQuery, MarketSort
from keelway.organizations.models import Organization

SORT_COLUMNS = {
    MarketSort.LAYCAN: Listing.sort_date,
    MarketSort.RATE: Listing.sort_rate,
    MarketSort.NEWEST: Listing.sort_recency,
}


def search_listings(tab: MarketTab, query: MarketQuery) -> bytes:
    """Return a ListingPage as JSON. The cards were validated when they were stored."""
    statement = select_visible_listings(Listing.card, Organization.name).where(
        *build_conditions(tab, query)
    )
    rows, next_cursor = fetch_page(
        statement, query, SORT_COLUMNS[query.sort], Listing.id, is_descending=False
    )
    items = [build_listing_item(row.card, row.name) for row in rows]
    return to_json({"items": items, "nextCursor": next_cursor})


def build_listing_item(card: str, organization_name: str) -> dict[str, Any]:
    """Return a ListingResponse for a visible listing, whose organization is always verified."""
    return {**from_json(card), "organizationName": organization_name, "isVerified": True}
