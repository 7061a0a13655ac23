"""The one definition of which listings are visible and which match a filter."""

from collections.abc import Iterator
from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, Select, false, select

from keelway.core.clock import get_today
from keelway.core.pagination import SortColumn
from keelway.core.shipping import SUITABLE_VESSEL_TYPES, get_suitable_packagings
from keelway.market.models import Listing, MarketTab
from keelway.market.schemas import MarketFilters
from keelway.organizations.models import Organization, VerificationStatus
from keelway.ports.catalog import find_ports_within
from keelway.ports.search import normalize_name

Condition = ColumnElement[bool]


def is_listing_visible(organization: Organization, end_date: date) -> bool:
    """The condition of `select_visible_listings`, for a record that is already loaded."""
    return organization.is_verified and end_date >= get_today()


def select_visible_listings(*columns: SortColumn) -> Select[*tuple[Any, ...]]:
    return (
        select(*columns)
        # Without this, MySQL may start from organizations and then sort every listing.
        .prefix_with("STRAIGHT_JOIN")
        .join_from(Listing, Organization, Organization.id == Listing.org_id)
        .where(
            Organization.verification_status == VerificationStatus.VERIFIED,
            Listing.end_date >= get_today(),
        )
    )


def build_conditions(tab: MarketTab, filters: MarketFilters) -> list[Condition]:
    return [
        Listing.tab == tab,
        *_build_port_conditions(filters),
        *_build_date_conditions(filters),
        *_build_type_conditions(tab, filters),
        *_build_size_conditions(filters),
        *_build_text_conditions(filters),
    ]


def _build_port_conditions(filters: MarketFilters) -> Iterator[Condition]:
    if filters.load_port:
        yield Listing.load_port == filters.load_port
    if filters.discharge_port:
        yield Listing.discharge_port == filters.discharge_port
    if filters.near_port:
        ports = find_ports_within(filters.near_port, filters.radius_nm)
        yield Listing.load_port.in_([port.code for port in ports])


def _build_date_conditions(filters: MarketFilters) -> Iterator[Condition]:
    if filters.date_from:
        yield Listing.end_date >= filters.date_from
        yield Listing.sort_date < date.max
    if filters.date_to:
        yield Listing.sort_date <= filters.date_to


def _build_type_conditions(tab: MarketTab, filters: MarketFilters) -> Iterator[Condition]:
    if filters.vessel_id:
        yield Listing.vessel_id == filters.vessel_id
    if tab == MarketTab.VESSELS:
        if filters.vessel_type:
            yield Listing.vessel_type == filters.vessel_type
        if filters.packaging:
            yield Listing.vessel_type.in_(SUITABLE_VESSEL_TYPES[filters.packaging])
    else:
        if filters.vessel_type:
            yield Listing.packaging.in_(get_suitable_packagings(filters.vessel_type))
        if filters.packaging:
            yield Listing.packaging == filters.packaging


def _build_size_conditions(filters: MarketFilters) -> Iterator[Condition]:
    if filters.min_dwt:
        yield Listing.dwt >= filters.min_dwt
    if filters.max_dwt:
        yield Listing.dwt <= filters.max_dwt
    if filters.min_quantity_t:
        yield Listing.available_t >= filters.min_quantity_t
    if filters.max_quantity_t:
        yield Listing.available_t <= filters.max_quantity_t


def _build_text_conditions(filters: MarketFilters) -> Iterator[Condition]:
    if not filters.text:
        return
    words = normalize_name(filters.text).split()
    if not words:
        yield false()
    for word in words:
        # Chinese has no spaces between words, so only Latin text must match a word's start.
        yield Listing.search_text.like(f"% {word}%" if word.isascii() else f"%{word}%")
