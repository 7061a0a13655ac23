"""Saves plans for the voyages that are at sea or loading."""

from decimal import Decimal

from dev.demo.context import Demo
from keelway.operations.plans import save_plan
from keelway.planning.schemas import PlanLegRequest, PlanRequest
from keelway.planning.voyage_route import get_planned_route

SPEED_KN = 12.5
FUEL_T_PER_DAY = 24
# Bunker on board as a fraction of the passage's fuel. One voyage is short.
BUNKER_FRACTIONS = {"underway": 1.35, "underway_heron": 1.2, "loading": 0.9}


def seed_plans(demo: Demo) -> None:
    for key, bunker_fraction in BUNKER_FRACTIONS.items():
        voyage = demo.voyages[key]
        fuel_t = voyage.distance_nm / SPEED_KN / 24 * FUEL_T_PER_DAY
        leg = PlanLegRequest(
            from_port=voyage.load_port,
            to_port=voyage.discharge_port,
            waypoints=list(get_planned_route(voyage).waypoints),
        )
        body = PlanRequest(
            version=0,
            legs=[leg],
            speed_kn=SPEED_KN,
            fuel_t_per_day=Decimal(FUEL_T_PER_DAY),
            bunker_on_board_t=Decimal(round(fuel_t * bunker_fraction, -1)),
            bunker_price_per_t=Decimal("585.00"),
        )
        save_plan(demo.get_admin(voyage.org_id), voyage.id, body)
