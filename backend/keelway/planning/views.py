from keelway.organizations.access import Actor
from keelway.organizations.permissions import Permission
from keelway.planning.editing import PLANNABLE_STATUSES
from keelway.planning.models import FuelType, IfsPlan
from keelway.planning.schemas import PlanAction, PlanBunkersResponse, PlanLegResponse, PlanResponse
from keelway.planning.voyage_route import DEFAULT_SPEED_KN, find_plan, get_legs, join_legs
from keelway.ports.distance import calculate_path_nm
from keelway.ports.schemas import get_port_summary
from keelway.voyages.access import get_followed_voyage
from keelway.voyages.models import Voyage


def get_plan_response(actor: Actor, voyage_id: str) -> PlanResponse:
    voyage = get_followed_voyage(actor, voyage_id)
    plan = find_plan(voyage) or _build_default_plan(voyage)
    legs = get_legs(voyage, plan.legs)
    distance_nm = calculate_path_nm(join_legs(legs))
    is_carrier = voyage.org_id == actor.org_id
    can_edit = (
        is_carrier
        and actor.has_permission(Permission.OPERATE)
        and voyage.status in PLANNABLE_STATUSES
    )
    return PlanResponse(
        voyage_id=voyage.id,
        version=plan.version,
        is_route_suggested=plan.legs is None,
        legs=[
            PlanLegResponse(
                from_port=leg["from_port"],
                to_port=leg["to_port"],
                from_port_details=get_port_summary(leg["from_port"]),
                to_port_details=get_port_summary(leg["to_port"]),
                waypoints=[(lat, lon) for lat, lon in leg["waypoints"]],
            )
            for leg in legs
        ],
        avoid_suez=plan.avoid_suez,
        avoid_panama=plan.avoid_panama,
        speed_kn=plan.speed_kn,
        distance_nm=round(distance_nm, 1),
        duration_h=round(distance_nm / plan.speed_kn, 2),
        bunkers=PlanBunkersResponse.model_validate(plan) if is_carrier else None,
        allowed_actions=[PlanAction.EDIT] if can_edit else [],
    )


def _build_default_plan(voyage: Voyage) -> IfsPlan:
    return IfsPlan(
        version=0,
        avoid_suez=False,
        avoid_panama=False,
        speed_kn=DEFAULT_SPEED_KN,
        fuel_type=FuelType.HEAVY_FUEL_OIL,
        currency=voyage.currency,
    )
