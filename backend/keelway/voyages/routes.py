from apiflask import APIBlueprint

from keelway.core.idempotency import accept_idempotency_key
from keelway.organizations.access import Actor, require_permission
from keelway.organizations.permissions import Permission
from keelway.voyages import offerings, vessel_checks, views  # noqa: F401  (registers a check)
from keelway.voyages.schemas import (
    VoyagePage,
    VoyagePatch,
    VoyageQuery,
    VoyageRequest,
    VoyageResponse,
)

blueprint = APIBlueprint("voyages", __name__)


@blueprint.get("/voyages")
@require_permission(Permission.READ)
@blueprint.input(VoyageQuery, "query", arg_name="query")
@blueprint.output(VoyagePage)
def list_voyages(actor: Actor, query: VoyageQuery) -> VoyagePage:
    return views.list_voyages(actor, query)


@blueprint.post("/voyages")
@require_permission(Permission.TRADE)
@accept_idempotency_key
@blueprint.input(VoyageRequest, arg_name="body")
@blueprint.output(VoyageResponse, 201)
def create_voyage(actor: Actor, body: VoyageRequest) -> VoyageResponse:
    return views.get_voyage_response(actor, offerings.create_voyage(actor, body).id)


@blueprint.get("/voyages/<voyage_id>")
@require_permission(Permission.READ)
@blueprint.output(VoyageResponse)
def get_voyage(actor: Actor, voyage_id: str) -> VoyageResponse:
    return views.get_voyage_response(actor, voyage_id)


@blueprint.patch("/voyages/<voyage_id>")
@require_permission(Permission.TRADE)
@blueprint.input(VoyagePatch, arg_name="body")
@blueprint.output(VoyageResponse)
def update_voyage(actor: Actor, voyage_id: str, body: VoyagePatch) -> VoyageResponse:
    return views.get_voyage_response(actor, offerings.update_voyage(actor, voyage_id, body).id)


@blueprint.post("/voyages/<voyage_id>/publish")
@require_permission(Permission.TRADE)
@blueprint.output(VoyageResponse)
def publish_voyage(actor: Actor, voyage_id: str) -> VoyageResponse:
    """Publish a draft, or reopen a closed voyage."""
    return views.get_voyage_response(actor, offerings.publish_voyage(actor, voyage_id).id)


@blueprint.post("/voyages/<voyage_id>/close")
@require_permission(Permission.TRADE)
@blueprint.output(VoyageResponse)
def close_voyage(actor: Actor, voyage_id: str) -> VoyageResponse:
    return views.get_voyage_response(actor, offerings.close_voyage(actor, voyage_id).id)
