"""Whether a ship's position and dates suit a cargo's, and how well."""

import math
from collections.abc import Callable
from datetime import date, timedelta
from decimal import Decimal
from typing import NamedTuple

BALLAST_SPEED_KN = 12
MAX_BALLAST_NM = 3000
# How far each of a voyage's ports may be from the cargo's.
MAX_DEVIATION_NM = 300

DistanceFunction = Callable[[str, str], float]


class TradeWindow(NamedTuple):
    """A cargo order, a voyage, or an availability window, which has no `discharge_port`."""

    load_port: str
    discharge_port: str | None
    start_date: date
    end_date: date
    available_t: Decimal


class Fit(NamedTuple):
    load_distance_nm: float
    discharge_distance_nm: float | None
    arrival_date: date
    days_before_laycan: int
    spare_t: Decimal

    @property
    def is_same_route(self) -> bool:
        return self.load_distance_nm == 0 and self.discharge_distance_nm == 0

    @property
    def rank(self) -> tuple[float, bool, int, Decimal]:
        """Lower is better: extra distance, then voyages, then waiting days, then unused tonnes."""
        distance_nm = self.load_distance_nm + (self.discharge_distance_nm or 0)
        is_open_vessel = self.discharge_distance_nm is None
        return (distance_nm, is_open_vessel, self.days_before_laycan, self.spare_t)


def calculate_passage(distance_nm: float) -> timedelta:
    return timedelta(days=math.ceil(distance_nm / (BALLAST_SPEED_KN * 24)))


def evaluate_fit(
    ship: TradeWindow, cargo: TradeWindow, today: date, get_distance_nm: DistanceFunction
) -> Fit | None:
    """Return None unless `ship` has the capacity for `cargo` and can arrive within its laycan."""
    if ship.available_t < cargo.available_t:
        return None
    load_nm = get_distance_nm(ship.load_port, cargo.load_port)
    if load_nm > (MAX_DEVIATION_NM if ship.discharge_port else MAX_BALLAST_NM):
        return None
    passage = calculate_passage(load_nm)
    departure_date = max(ship.start_date, today)
    # Dates are subtracted rather than advanced, since an addition can overflow `date.max`.
    if cargo.end_date - departure_date < passage or cargo.start_date - ship.end_date > passage:
        return None
    discharge_nm = None
    if ship.discharge_port and cargo.discharge_port:
        discharge_nm = get_distance_nm(ship.discharge_port, cargo.discharge_port)
        if discharge_nm > MAX_DEVIATION_NM:
            return None
    arrival_date = departure_date + passage
    return Fit(
        load_distance_nm=load_nm,
        discharge_distance_nm=discharge_nm,
        arrival_date=arrival_date,
        days_before_laycan=max((cargo.start_date - arrival_date).days, 0),
        spare_t=ship.available_t - cargo.available_t,
    )
