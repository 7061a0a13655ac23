from keelway.core.database import db
from keelway.core.errors import ConflictError
from keelway.core.i18n import _
from keelway.planning.leg_checks import check_legs
from keelway.planning.models import IfsPlan, StoredLeg
from keelway.planning.schemas import PlanRequest
from keelway.planning.voyage_route import find_plan, join_legs
from keelway.ports.distance import calculate_path_nm
from keelway.voyages.listing import sync_voyage_listing
from keelway.voyages.models import ACTIVE_STATUSES, Voyage, VoyageStatus
from keelway.voyages.port_changes import register_port_change_handler

PLANNABLE_STATUSES = ACTIVE_STATUSES | {VoyageStatus.DRAFT}
# About 11 m.
COORDINATE_DECIMALS = 4


def store_plan(voyage: Voyage, body: PlanRequest) -> None:
    """Store the plan of a locked voyage, and use its distance for the voyage and its listing."""
    if voyage.status not in PLANNABLE_STATUSES:
        raise ConflictError("plan_not_editable", _("This voyage has ended, so its plan is final."))
    plan = find_plan(voyage) or IfsPlan(voyage_id=voyage.id, version=0)
    if body.version != plan.version:
        raise ConflictError("plan_changed", _("Someone changed this plan while you were editing."))
    check_legs(voyage, body.legs)

    for name, value in body.model_dump(exclude={"version", "legs"}).items():
        setattr(plan, name, value)
    plan.version += 1
    plan.legs = [
        StoredLeg(
            from_port=leg.from_port,
            to_port=leg.to_port,
            waypoints=[
                [round(degrees, COORDINATE_DECIMALS) for degrees in waypoint]
                for waypoint in leg.waypoints
            ],
        )
        for leg in body.legs
    ]
    db.session.add(plan)
    voyage.distance_nm = round(calculate_path_nm(join_legs(plan.legs)), 1)
    sync_voyage_listing(voyage)


@register_port_change_handler
def reset_route(voyage: Voyage) -> None:
    """Return the plan to the sea route. Its speed and bunker figures are kept."""
    if plan := find_plan(voyage):
        plan.legs = None
        plan.avoid_suez = plan.avoid_panama = False
        plan.version += 1
