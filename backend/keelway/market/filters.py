"""The one definition of which listings are visible and which match a filter."""

import math
from collections.abc import Callable, Collection
from datetime import date
from typing import Any

from sqlalchemy import BindParameter, ColumnElement, Select, and_, bindparam, func, select
from sqlalchemy.orm import aliased

from keelway.core.clock import get_today
from keelway.core.columns import TODAY
from keelway.core.pagination import SortColumn
from keelway.core.shipping import SUITABLE_VESSEL_TYPES, get_suitable_packagings
from keelway.market.models import Listing, MarketTab
from keelway.market.schemas import MarketFilters
from keelway.organizations.models import Organization, VerificationStatus
from keelway.ports.catalog import find_cells_within, get_port
from keelway.ports.distance import EARTH_RADIUS_NM
from keelway.ports.search import normalize_name

Condition = ColumnElement[bool]
# The values of a statement's bind parameters. Their names also select its conditions.
Parameters = dict[str, object]
Binder = Callable[[str], BindParameter[Any]]

# The listing's row. A search tests `Listing` in an index, and reads only the rows that it returns.
ListingRow = aliased(Listing, name="listing_rows")

_TEXT_PARAMETER_PREFIX = "text_"
_CONDITIONS: dict[str, Callable[[Binder], Condition]] = {
    "tab": lambda bind: Listing.tab == bind("tab"),
    "load_port": lambda bind: Listing.load_port == bind("load_port"),
    "discharge_port": lambda bind: Listing.discharge_port == bind("discharge_port"),
    "cells": lambda bind: Listing.load_cell.in_(bind("cells")),
    "min_proximity": lambda bind: bind("min_proximity") <= _build_proximity(bind),
    "max_proximity": lambda bind: bind("max_proximity") > _build_proximity(bind),
    "date_from": lambda bind: and_(
        Listing.end_date >= bind("date_from"), Listing.sort_date < date.max
    ),
    "date_to": lambda bind: Listing.sort_date <= bind("date_to"),
    "vessel_id": lambda bind: Listing.vessel_id == bind("vessel_id"),
    "vessel_type": lambda bind: Listing.vessel_type == bind("vessel_type"),
    "vessel_types": lambda bind: Listing.vessel_type.in_(bind("vessel_types")),
    "packaging": lambda bind: Listing.packaging == bind("packaging"),
    "packagings": lambda bind: Listing.packaging.in_(bind("packagings")),
    "min_dwt": lambda bind: Listing.dwt >= bind("min_dwt"),
    "max_dwt": lambda bind: Listing.dwt <= bind("max_dwt"),
    "min_quantity_t": lambda bind: Listing.available_t >= bind("min_quantity_t"),
    "max_quantity_t": lambda bind: Listing.available_t <= bind("max_quantity_t"),
}


def is_listing_visible(is_verified: bool, end_date: date) -> bool:
    """The condition of `select_visible_listings`, for a record that is already loaded."""
    return is_verified and end_date >= get_today()


def select_visible_listings(
    *columns: SortColumn, source: type[Listing] = Listing
) -> Select[*tuple[Any, ...]]:
    """`source` can be an alias of `Listing` over a subquery."""
    return (
        select(*columns)
        # Without this, MySQL may start from organizations and then sort every listing.
        .prefix_with("STRAIGHT_JOIN")
        .join_from(source, ListingRow, ListingRow.id == source.id)
        .join(Organization, Organization.id == ListingRow.org_id)
        .where(
            Organization.verification_status == VerificationStatus.VERIFIED,
            source.end_date >= TODAY,
        )
    )


def build_condition(names: Collection[str], bind: Binder = bindparam) -> Condition:
    """Return the condition of the parameters `names`. By default it has none of their values."""
    return and_(
        *(_CONDITIONS[name](bind) for name in names if name in _CONDITIONS),
        *(
            Listing.search_text.like(bind(name))
            for name in names
            if name.startswith(_TEXT_PARAMETER_PREFIX)
        ),
    )


def build_parameters(tab: MarketTab, filters: MarketFilters) -> Parameters:
    parameters: Parameters = {"tab": tab}
    parameters |= {
        name: value for name, value in vars(filters).items() if name in _CONDITIONS and value
    }
    if tab == MarketTab.VESSELS and filters.packaging:
        del parameters["packaging"]
        parameters["vessel_types"] = SUITABLE_VESSEL_TYPES[filters.packaging]
    if tab == MarketTab.CARGO and filters.vessel_type:
        del parameters["vessel_type"]
        parameters["packagings"] = get_suitable_packagings(filters.vessel_type)
    if filters.near_port:
        parameters |= build_radius_parameters(filters.near_port, filters.radius_nm)
    for index, word in enumerate(split_search_text(filters.text)):
        # Chinese has no spaces between words, so only Latin text must match a word's start.
        pattern = f"% {word}%" if word.isascii() else f"%{word}%"
        parameters[f"{_TEXT_PARAMETER_PREFIX}{index}"] = pattern
    return parameters


def build_radius_parameters(port_code: str, radius_nm: float) -> Parameters:
    """Select the listings that load within `radius_nm` of a port."""
    center = get_port(port_code)
    return {
        "cells": find_cells_within(port_code, radius_nm),
        "min_proximity": calculate_proximity(radius_nm),
        "center_lat_sin": math.sin(math.radians(center.lat)),
        "center_lat_cos": math.cos(math.radians(center.lat)),
        "center_lon": center.lon,
    }


def calculate_proximity(distance_nm: float) -> float:
    return math.cos(distance_nm / EARTH_RADIUS_NM)


def split_search_text(text: str | None) -> list[str]:
    """Text that has only punctuation becomes a word that no listing has."""
    return (normalize_name(text).split() or ["?"]) if text else []


def _build_proximity(bind: Binder) -> ColumnElement[float]:
    """Return the cosine of the angle from the center to the load port, by the law of cosines."""
    lat = func.radians(Listing.load_lat)
    lon_difference = func.radians(Listing.load_lon - bind("center_lon"))
    return func.sin(lat) * bind("center_lat_sin") + (
        func.cos(lat) * bind("center_lat_cos") * func.cos(lon_difference)
    )
