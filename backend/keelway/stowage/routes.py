from apiflask import APIBlueprint

from keelway.organizations.access import Actor, require_permission
from keelway.organizations.permissions import Permission
from keelway.stowage import editing, views
from keelway.stowage.schemas import StowageRequest, StowageResponse, StowageSuggestionResponse

blueprint = APIBlueprint("stowage", __name__)


@blueprint.get("/voyages/<voyage_id>/stowage")
@require_permission(Permission.READ)
@blueprint.output(StowageResponse)
def get_stowage(actor: Actor, voyage_id: str) -> StowageResponse:
    return views.get_stowage_response(actor, voyage_id)


@blueprint.put("/voyages/<voyage_id>/stowage")
@require_permission(Permission.OPERATE)
@blueprint.input(StowageRequest, arg_name="body")
@blueprint.output(StowageResponse)
def replace_stowage(actor: Actor, voyage_id: str, body: StowageRequest) -> StowageResponse:
    editing.replace_stowage(actor, voyage_id, body.lines)
    return views.get_stowage_response(actor, voyage_id)


@blueprint.get("/voyages/<voyage_id>/stowage/suggestion")
@require_permission(Permission.OPERATE)
@blueprint.output(StowageSuggestionResponse)
def suggest_stowage(actor: Actor, voyage_id: str) -> StowageSuggestionResponse:
    return views.get_suggestion_response(actor, voyage_id)
