from apiflask import APIBlueprint

from keelway.core.idempotency import accept_idempotency_key
from keelway.fleet import editing, views
from keelway.fleet.schemas import (
    VesselPage,
    VesselPatch,
    VesselQuery,
    VesselRequest,
    VesselResponse,
)
from keelway.organizations.access import Actor, require_permission
from keelway.organizations.permissions import Permission

blueprint = APIBlueprint("fleet", __name__)


@blueprint.get("/vessels")
@require_permission(Permission.READ)
@blueprint.input(VesselQuery, "query", arg_name="query")
@blueprint.output(VesselPage)
def list_vessels(actor: Actor, query: VesselQuery) -> VesselPage:
    return views.list_vessels(actor, query)


@blueprint.post("/vessels")
@require_permission(Permission.TRADE)
@accept_idempotency_key
@blueprint.input(VesselRequest, arg_name="body")
@blueprint.output(VesselResponse, 201)
def create_vessel(actor: Actor, body: VesselRequest) -> VesselResponse:
    return views.get_vessel(actor, editing.create_vessel(actor, body).id)


@blueprint.get("/vessels/<vessel_id>")
@require_permission(Permission.READ)
@blueprint.output(VesselResponse)
def get_vessel(actor: Actor, vessel_id: str) -> VesselResponse:
    return views.get_vessel(actor, vessel_id)


@blueprint.patch("/vessels/<vessel_id>")
@require_permission(Permission.TRADE)
@blueprint.input(VesselPatch, arg_name="body")
@blueprint.output(VesselResponse)
def update_vessel(actor: Actor, vessel_id: str, body: VesselPatch) -> VesselResponse:
    return views.get_vessel(actor, editing.update_vessel(actor, vessel_id, body).id)


@blueprint.post("/vessels/<vessel_id>/archive")
@require_permission(Permission.TRADE)
@blueprint.output(VesselResponse)
def archive_vessel(actor: Actor, vessel_id: str) -> VesselResponse:
    return views.get_vessel(actor, editing.archive_vessel(actor, vessel_id).id)
