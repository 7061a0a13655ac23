from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Any

from sqlalchemy import JSON, BigInteger, ForeignKey, Index, Numeric, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from keelway.core.clock import get_now
from keelway.core.columns import BINARY_COLLATION, ID, NAME, TONNES
from keelway.core.database import Entity
from keelway.core.shipping import Packaging, VesselType

MATCHING_INDEX = "ix_listings_matching"
# Keeps a search index within InnoDB's 3,072 bytes.
MAX_SEARCH_TEXT_LENGTH = 500
FILTERED_COLUMNS = (
    "sort_date",
    "end_date",
    "load_port",
    "discharge_port",
    "vessel_type",
    "packaging",
    "dwt",
    "available_t",
    "search_text",
)


class MarketTab(StrEnum):
    VESSELS = "vessels"
    CARGO = "cargo"


class ListingKind(StrEnum):
    VOYAGE = "voyage"
    VESSEL = "vessel"
    CARGO = "cargo"


def _build_search_index(name: str, *leading_columns: str) -> Index:
    """Append every column that a filter tests, so that a rejected listing costs no row read."""
    columns = dict.fromkeys(("tab", *leading_columns, "id", *FILTERED_COLUMNS))
    return Index(f"ix_listings_{name}", *columns)


class Listing(Entity):
    """A row of the Market, rewritten in the transaction that changes its source record.

    A voyage or cargo order has one row, under its own id. A vessel has one per availability
    window, or one under its own id if it has no window.
    """

    __tablename__ = "listings"
    __table_args__ = (
        _build_search_index("laycan", "sort_date"),
        _build_search_index("rate", "sort_rate"),
        _build_search_index("newest", "sort_recency"),
        _build_search_index("load_port", "load_port", "sort_date"),
        _build_search_index("discharge_port", "discharge_port", "sort_date"),
        # Holds every column that matching tests, so a rejected listing costs no row read.
        Index(
            MATCHING_INDEX,
            "tab",
            "load_port",
            "sort_date",
            "end_date",
            "discharge_port",
            "available_t",
            "vessel_type",
            "packaging",
        ),
    )

    source_id: Mapped[str] = mapped_column(ID, index=True)
    tab: Mapped[MarketTab]
    org_id: Mapped[str] = mapped_column(ID, index=True)
    vessel_id: Mapped[str | None] = mapped_column(ID, index=True)
    vessel_type: Mapped[VesselType | None]
    packaging: Mapped[Packaging | None]
    # For cargo, the deadweight that it needs.
    dwt: Mapped[Decimal] = mapped_column(TONNES)
    available_t: Mapped[Decimal] = mapped_column(TONNES)
    load_port: Mapped[str | None] = mapped_column(String(5))
    discharge_port: Mapped[str | None] = mapped_column(String(5))
    # Both are date.max for a vessel without windows, which then sorts last and never expires.
    sort_date: Mapped[date]
    end_date: Mapped[date]
    sort_rate: Mapped[Decimal] = mapped_column(Numeric(19, 2))
    # The negated time of listing, in microseconds. MySQL tests a filter in the index only when it
    # scans forwards.
    sort_recency: Mapped[int] = mapped_column(
        BigInteger, default=lambda: -round(get_now().timestamp() * 1_000_000)
    )
    # Normalized words, each preceded by a space.
    search_text: Mapped[str] = mapped_column(String(MAX_SEARCH_TEXT_LENGTH, BINARY_COLLATION))
    # ListingCard as JSON. Decoding one column is several times faster than decoding twenty.
    card: Mapped[str] = mapped_column(Text)


class SavedSearch(Entity):
    __tablename__ = "saved_searches"
    __table_args__ = (Index(None, "user_id", "org_id", "id"), Index(None, "tab", "load_port"))

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    org_id: Mapped[str] = mapped_column(ForeignKey("organizations.id"))
    name: Mapped[str] = mapped_column(NAME)
    tab: Mapped[MarketTab]
    filters: Mapped[dict[str, Any]] = mapped_column(JSON)
    # Copied from `filters`, so that a new listing is tested against few searches.
    load_port: Mapped[str | None] = mapped_column(String(5))
