"""Saving a plan also updates the ETA, so that route is in `operations`."""

from apiflask import APIBlueprint

from keelway.organizations.access import Actor, require_permission
from keelway.organizations.permissions import Permission
from keelway.planning.schemas import PlanResponse
from keelway.planning.views import get_plan_response

blueprint = APIBlueprint("planning", __name__)


@blueprint.get("/voyages/<voyage_id>/plan")
@require_permission(Permission.READ)
@blueprint.output(PlanResponse)
def get_plan(actor: Actor, voyage_id: str) -> PlanResponse:
    return get_plan_response(actor, voyage_id)
