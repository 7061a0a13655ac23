from apiflask import APIBlueprint

from keelway.core.i18n import get_request_language
from keelway.operations import entries, plans, voyage_progress
from keelway.operations.schemas import EntryBatchRequest, EntryBatchResponse
from keelway.organizations.access import Actor, require_permission
from keelway.organizations.permissions import Permission
from keelway.planning.schemas import PlanRequest, PlanResponse
from keelway.planning.views import get_plan_response
from keelway.voyages.schemas import VoyageResponse
from keelway.voyages.views import get_voyage_response

blueprint = APIBlueprint("operations", __name__)


@blueprint.post("/voyages/<voyage_id>/entries")
@require_permission(Permission.OPERATE)
@blueprint.input(EntryBatchRequest, arg_name="body")
@blueprint.output(EntryBatchResponse)
def apply_entries(actor: Actor, voyage_id: str, body: EntryBatchRequest) -> EntryBatchResponse:
    results = entries.apply_entries(actor, voyage_id, body.items, get_request_language())
    return EntryBatchResponse(results=results)


@blueprint.post("/voyages/<voyage_id>/complete")
@require_permission(Permission.OPERATE)
@blueprint.output(VoyageResponse)
def complete_voyage(actor: Actor, voyage_id: str) -> VoyageResponse:
    voyage_progress.complete_voyage(actor, voyage_id)
    return get_voyage_response(actor, voyage_id)


@blueprint.put("/voyages/<voyage_id>/plan")
@require_permission(Permission.OPERATE)
@blueprint.input(PlanRequest, arg_name="body")
@blueprint.output(PlanResponse)
def save_plan(actor: Actor, voyage_id: str, body: PlanRequest) -> PlanResponse:
    plans.save_plan(actor, voyage_id, body)
    return get_plan_response(actor, voyage_id)
