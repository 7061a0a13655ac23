from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Any

from sqlalchemy import (
    JSON,
    BigInteger,
    Double,
    ForeignKey,
    Index,
    Numeric,
    SmallInteger,
    String,
    Text,
)
from sqlalchemy.orm import Mapped, mapped_column

from keelway.core.clock import get_now
from keelway.core.columns import BINARY_COLLATION, ID, NAME, TONNES
from keelway.core.database import Base, Entity
from keelway.core.shipping import Packaging, VesselType

# Keeps a search index within InnoDB's 3,072 bytes.
MAX_SEARCH_TEXT_LENGTH = 500
MAX_WORD_LENGTH = 20
FILTERED_COLUMNS = (
    "sort_date",
    "end_date",
    "load_port",
    "discharge_port",
    "load_lat",
    "load_lon",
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


def _build_sort_index(name: str, *sort_columns: str) -> Index:
    """Append every column that a filter tests, so that a rejected listing costs no row read."""
    columns = dict.fromkeys(("tab", *sort_columns, "id", *FILTERED_COLUMNS))
    return Index(f"ix_listings_{name}", *columns)


def _build_filter_index(name: str, *, without: str | None = None) -> Index:
    """Also append the sort keys. MySQL 8.4 cannot cover a query with more than 15 columns."""
    columns = (
        "tab",
        name,
        "sort_date",
        "end_date",
        "id",
        *FILTERED_COLUMNS,
        "sort_rate",
        "sort_recency",
    )
    return Index(f"ix_listings_{name}", *dict.fromkeys(each for each in columns if each != without))


class Listing(Entity):
    """A row of the Market, rewritten in the transaction that changes its source record.

    A voyage or cargo order has one row, under its own id. A vessel has one per availability
    window, or one under its own id if it has no window.
    """

    __tablename__ = "listings"
    __table_args__ = (
        _build_sort_index("laycan", "sort_date", "end_date"),
        _build_sort_index("rate", "sort_rate"),
        _build_sort_index("newest", "sort_recency"),
        _build_filter_index("load_port"),
        _build_filter_index("discharge_port"),
        _build_filter_index("load_cell", without="load_port"),
        _build_filter_index("end_date"),
        _build_filter_index("dwt"),
        _build_filter_index("available_t"),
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
    # The grid cell and the position of the load port.
    load_cell: Mapped[int | None] = mapped_column(SmallInteger)
    load_lat: Mapped[float | None] = mapped_column(Double)
    load_lon: Mapped[float | None] = mapped_column(Double)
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


class ListingWord(Base):
    """A word of a listing's `search_text`, by which a search for a rare word avoids a scan."""

    __tablename__ = "listing_words"

    tab: Mapped[MarketTab] = mapped_column(primary_key=True)
    word: Mapped[str] = mapped_column(String(MAX_WORD_LENGTH, BINARY_COLLATION), primary_key=True)
    listing_id: Mapped[str] = mapped_column(
        ForeignKey("listings.id", ondelete="CASCADE"), primary_key=True, index=True
    )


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
