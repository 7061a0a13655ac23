"""Turns candidates into ranked matches, with a bounded number of sea route lookups."""

from collections.abc import Iterable, Sequence
from typing import NamedTuple

from keelway.core.clock import get_today
from keelway.core.shipping import Packaging, VesselType
from keelway.matches.candidates import Candidate, select_cargo_candidates, select_ship_candidates
from keelway.matches.distances import get_direct_distance_nm, get_sea_distance_nm
from keelway.matches.fit import DistanceFunction, Fit, TradeWindow, evaluate_fit

MAX_MATCH_COUNT = 20
# More than MAX_MATCH_COUNT, since the distance by sea rules some candidates out.
SHORTLIST_SIZE = 30


class Match(NamedTuple):
    candidate: Candidate
    ship: TradeWindow
    cargo: TradeWindow
    fit: Fit


Pairing = tuple[Candidate, TradeWindow, TradeWindow]


def match_ships(org_id: str, cargo: TradeWindow, packaging: Packaging) -> list[Match]:
    bands = (
        [(candidate, _build_window(candidate), cargo) for candidate in candidates]
        for candidates in select_ship_candidates(org_id, cargo, packaging)
    )
    return _rank_by_sea(_collect_estimates(bands))


def match_cargo(org_id: str, ships: Sequence[TradeWindow], vessel_type: VesselType) -> list[Match]:
    """Return the cargo that fits any of `ships`, which are the positions of one vessel."""
    estimates: list[Match] = []
    for ship in ships:
        estimates += _collect_estimates(
            [(candidate, ship, _build_window(candidate)) for candidate in candidates]
            for candidates in select_cargo_candidates(org_id, ship, vessel_type)
        )
    return _rank_by_sea(estimates)


def _collect_estimates(bands: Iterable[list[Pairing]]) -> list[Match]:
    estimates: list[Match] = []
    for pairings in bands:
        estimates += _evaluate_pairings(pairings, get_direct_distance_nm)
        if len(estimates) >= SHORTLIST_SIZE:
            break
    return estimates


def _rank_by_sea(estimates: list[Match]) -> list[Match]:
    shortlist = sorted(estimates, key=_get_sort_key)[:SHORTLIST_SIZE]
    pairings = [(match.candidate, match.ship, match.cargo) for match in shortlist]
    best_matches: dict[str, Match] = {}
    for match in sorted(_evaluate_pairings(pairings, get_sea_distance_nm), key=_get_sort_key):
        best_matches.setdefault(match.candidate.source_id, match)
    return list(best_matches.values())[:MAX_MATCH_COUNT]


def _evaluate_pairings(pairings: list[Pairing], get_distance_nm: DistanceFunction) -> list[Match]:
    today = get_today()
    return [
        Match(candidate, ship, cargo, fit)
        for candidate, ship, cargo in pairings
        if (fit := evaluate_fit(ship, cargo, today, get_distance_nm))
    ]


def _get_sort_key(match: Match) -> tuple[object, ...]:
    return (*match.fit.rank, match.candidate.id)


def _build_window(candidate: Candidate) -> TradeWindow:
    return TradeWindow(
        candidate.load_port,
        candidate.discharge_port,
        candidate.sort_date,
        candidate.end_date,
        candidate.available_t,
    )
