"""Selects a bounded set of listings that may fit, nearest ports first."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from functools import lru_cache
from itertools import pairwise
from typing import Any

from sqlalchemy import Row, or_

from keelway.core.clock import get_today
from keelway.core.database import db
from keelway.core.shipping import (
    SUITABLE_VESSEL_TYPES,
    Packaging,
    VesselType,
    get_suitable_packagings,
)
from keelway.market.filters import Condition, select_visible_listings
from keelway.market.models import MATCHING_INDEX, Listing, MarketTab
from keelway.matches.fit import MAX_BALLAST_NM, MAX_DEVIATION_NM, Position, calculate_passage
from keelway.organizations.models import Organization
from keelway.ports.catalog import find_ports_within

# The outer radius of each distance band around the load port.
BAND_RADII_NM = (0, MAX_DEVIATION_NM, 1000, MAX_BALLAST_NM)
CANDIDATES_PER_BAND = 60

Candidate = Row[*tuple[Any, ...]]


@dataclass(frozen=True)
class Band:
    inner_nm: int
    outer_nm: int
    port_codes: tuple[str, ...]


def select_ship_candidates(
    org_id: str, cargo: Position, packaging: Packaging
) -> Iterator[Sequence[Candidate]]:
    """Yield the candidates of each band. A band is queried only when the caller asks for it."""
    for band in _get_bands(cargo.load_port):
        latest_departure = cargo.end_date - calculate_passage(band.inner_nm)
        if latest_departure < get_today():
            return
        is_on_route: Condition = Listing.discharge_port.is_(None)
        if cargo.discharge_port and band.outer_nm <= MAX_DEVIATION_NM:
            is_on_route = or_(is_on_route, _build_discharge_condition(cargo.discharge_port))
        yield _fetch_candidates(
            org_id,
            band,
            Listing.tab == MarketTab.VESSELS,
            Listing.vessel_type.in_(SUITABLE_VESSEL_TYPES[packaging]),
            Listing.available_t >= cargo.available_t,
            Listing.sort_date <= latest_departure,
            Listing.end_date
            >= max(cargo.start_date, get_today()) - calculate_passage(band.outer_nm),
            is_on_route,
        )


def select_cargo_candidates(
    org_id: str, ship: Position, vessel_type: VesselType
) -> Iterator[Sequence[Candidate]]:
    """Yield the candidates of each band. A band is queried only when the caller asks for it."""
    departure_date = max(ship.start_date, get_today())
    for band in _get_bands(ship.load_port):
        if ship.discharge_port and band.outer_nm > MAX_DEVIATION_NM:
            return
        yield _fetch_candidates(
            org_id,
            band,
            Listing.tab == MarketTab.CARGO,
            Listing.packaging.in_(get_suitable_packagings(vessel_type)),
            Listing.available_t <= ship.available_t,
            Listing.sort_date <= _advance_date(ship.end_date, calculate_passage(band.outer_nm)),
            Listing.end_date >= _advance_date(departure_date, calculate_passage(band.inner_nm)),
            *([_build_discharge_condition(ship.discharge_port)] if ship.discharge_port else []),
        )


def _fetch_candidates(org_id: str, band: Band, *conditions: Condition) -> Sequence[Candidate]:
    # Without ORDER BY, the index scan stops at the limit however many listings qualify.
    statement = (
        select_visible_listings(
            Listing.id,
            Listing.source_id,
            Listing.load_port,
            Listing.discharge_port,
            Listing.sort_date,
            Listing.end_date,
            Listing.available_t,
            Listing.card,
            Organization.name,
        )
        .with_hint(Listing, f"FORCE INDEX ({MATCHING_INDEX})")
        .where(Listing.load_port.in_(band.port_codes), Listing.org_id != org_id, *conditions)
        .limit(CANDIDATES_PER_BAND)
    )
    return db.session.execute(statement).all()


def _build_discharge_condition(port_code: str) -> Condition:
    ports = find_ports_within(port_code, MAX_DEVIATION_NM)
    return Listing.discharge_port.in_([port.code for port in ports])


@lru_cache(maxsize=1024)
def _get_bands(port_code: str) -> tuple[Band, ...]:
    bands = [Band(0, 0, (port_code,))]
    covered_codes = {port_code}
    for inner_nm, outer_nm in pairwise(BAND_RADII_NM):
        codes = {port.code for port in find_ports_within(port_code, outer_nm)} - covered_codes
        covered_codes |= codes
        if codes:
            bands.append(Band(inner_nm, outer_nm, tuple(sorted(codes))))
    return tuple(bands)


def _advance_date(day: date, duration: timedelta) -> date:
    return day + min(duration, date.max - day)
