"""Selects a bounded set of listings that may fit, nearest ports first."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from functools import cache, lru_cache
from itertools import pairwise

from sqlalchemy import bindparam, func

from keelway.core.clock import get_today
from keelway.core.database import AnyRow, fetch_rows
from keelway.core.pagination import AnySelect
from keelway.core.shipping import (
    SUITABLE_VESSEL_TYPES,
    Packaging,
    VesselType,
    get_suitable_packagings,
)
from keelway.market.filters import (
    ListingRow,
    Parameters,
    build_condition,
    build_radius_parameters,
    calculate_proximity,
    select_visible_listings,
)
from keelway.market.models import Listing, MarketTab
from keelway.matches.fit import MAX_BALLAST_NM, MAX_DEVIATION_NM, TradeWindow, calculate_passage
from keelway.organizations.models import Organization
from keelway.ports.catalog import find_ports_within, get_cell

# The outer radius of each distance band around the load port.
BAND_RADII_NM = (0, MAX_DEVIATION_NM, 1000, MAX_BALLAST_NM)
CANDIDATES_PER_BAND = 60

# Stands for the discharge port of an open vessel, which has none.
NO_PORT = ""

Candidate = AnyRow


@dataclass(frozen=True)
class Band:
    inner_nm: int
    outer_nm: int
    parameters: Parameters


def select_ship_candidates(
    org_id: str, cargo: TradeWindow, packaging: Packaging
) -> Iterator[Sequence[Candidate]]:
    """Yield the candidates of each band. A band is queried only when the caller asks for it."""
    for band in _get_bands(cargo.load_port):
        latest_departure = cargo.end_date - calculate_passage(band.inner_nm)
        if latest_departure < get_today():
            return
        # Beyond the deviation, only an open vessel fits.
        discharge_port = cargo.discharge_port if band.outer_nm <= MAX_DEVIATION_NM else None
        yield _fetch_candidates(
            **band.parameters,
            org_id=org_id,
            tab=MarketTab.VESSELS,
            vessel_types=SUITABLE_VESSEL_TYPES[packaging],
            min_quantity_t=cargo.available_t,
            date_from=max(cargo.start_date, get_today()) - calculate_passage(band.outer_nm),
            date_to=latest_departure,
            discharge_ports=[NO_PORT, *_list_nearby_ports(discharge_port)],
        )


def select_cargo_candidates(
    org_id: str, ship: TradeWindow, vessel_type: VesselType
) -> Iterator[Sequence[Candidate]]:
    """Yield the candidates of each band. A band is queried only when the caller asks for it."""
    departure_date = max(ship.start_date, get_today())
    for band in _get_bands(ship.load_port):
        if ship.discharge_port and band.outer_nm > MAX_DEVIATION_NM:
            return
        yield _fetch_candidates(
            **band.parameters,
            org_id=org_id,
            tab=MarketTab.CARGO,
            packagings=get_suitable_packagings(vessel_type),
            max_quantity_t=ship.available_t,
            date_from=_advance_date(departure_date, calculate_passage(band.inner_nm)),
            date_to=_advance_date(ship.end_date, calculate_passage(band.outer_nm)),
            discharge_ports=_list_nearby_ports(ship.discharge_port),
        )


def _fetch_candidates(discharge_ports: list[str], **parameters: object) -> Sequence[Candidate]:
    """An empty `discharge_ports` accepts every port."""
    if discharge_ports:
        parameters["discharge_ports"] = discharge_ports
    return fetch_rows(_build_statement(tuple(parameters)), **parameters)


@cache
def _build_statement(parameter_names: tuple[str, ...]) -> AnySelect:
    index_name = "load_port" if "load_port" in parameter_names else "load_cell"
    # Without ORDER BY, the index scan stops at the limit however many listings qualify.
    statement = (
        select_visible_listings(
            Listing.id,
            ListingRow.source_id,
            ListingRow.load_port,
            Listing.discharge_port,
            Listing.sort_date,
            Listing.end_date,
            Listing.available_t,
            ListingRow.card,
            Organization.name,
        )
        .with_hint(Listing, f"FORCE INDEX (ix_listings_{index_name})")
        .where(build_condition(parameter_names), ListingRow.org_id != bindparam("org_id"))
        .limit(CANDIDATES_PER_BAND)
    )
    if "center_port" in parameter_names:
        statement = statement.where(ListingRow.load_port != bindparam("center_port"))
    if "discharge_ports" in parameter_names:
        # The function also keeps the optimizer from building an index range for each port.
        discharge_port = func.coalesce(Listing.discharge_port, NO_PORT)
        statement = statement.where(discharge_port.in_(bindparam("discharge_ports")))
    return statement


def _list_nearby_ports(port_code: str | None) -> list[str]:
    return (
        [port.code for port in find_ports_within(port_code, MAX_DEVIATION_NM)] if port_code else []
    )


@lru_cache(maxsize=1024)
def _get_bands(port_code: str) -> tuple[Band, ...]:
    bands = [Band(0, 0, {"load_port": port_code})]
    covered_codes = {port_code}
    for inner_nm, outer_nm in pairwise(BAND_RADII_NM):
        ports = [
            port
            for port in find_ports_within(port_code, outer_nm)
            if port.code not in covered_codes
        ]
        if not ports:
            continue
        covered_codes.update(port.code for port in ports)
        parameters = build_radius_parameters(port_code, outer_nm)
        parameters["cells"] = sorted(set(map(get_cell, ports)))
        if inner_nm:
            parameters["max_proximity"] = calculate_proximity(inner_nm)
        else:
            parameters["center_port"] = port_code
        bands.append(Band(inner_nm, outer_nm, parameters))
    return tuple(bands)


def _advance_date(day: date, duration: timedelta) -> date:
    return day + min(duration, date.max - day)
