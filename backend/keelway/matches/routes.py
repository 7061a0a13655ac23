from apiflask import APIBlueprint

from keelway.matches import service
from keelway.matches.schemas import MatchList
from keelway.organizations.access import Actor, require_permission
from keelway.organizations.permissions import Permission

blueprint = APIBlueprint("matches", __name__)


@blueprint.get("/cargo-orders/<cargo_order_id>/matches")
@require_permission(Permission.READ)
@blueprint.output(MatchList)
def list_cargo_order_matches(actor: Actor, cargo_order_id: str) -> MatchList:
    return service.list_cargo_order_matches(actor, cargo_order_id)


@blueprint.get("/voyages/<voyage_id>/matches")
@require_permission(Permission.READ)
@blueprint.output(MatchList)
def list_voyage_matches(actor: Actor, voyage_id: str) -> MatchList:
    return service.list_voyage_matches(actor, voyage_id)


@blueprint.get("/vessels/<vessel_id>/matches")
@require_permission(Permission.READ)
@blueprint.output(MatchList)
def list_vessel_matches(actor: Actor, vessel_id: str) -> MatchList:
    return service.list_vessel_matches(actor, vessel_id)
