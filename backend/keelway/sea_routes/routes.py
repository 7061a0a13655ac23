from apiflask import APIBlueprint

from keelway.accounts.access import Identity, require_session
from keelway.sea_routes import service
from keelway.sea_routes.schemas import SeaRouteQuery, SeaRouteResponse

blueprint = APIBlueprint("sea_routes", __name__)


@blueprint.get("/sea-routes")
@require_session
@blueprint.input(SeaRouteQuery, "query", arg_name="query")
@blueprint.output(SeaRouteResponse)
def get_sea_route(identity: Identity, query: SeaRouteQuery) -> service.SeaRoute:
    return service.get_sea_route(
        query.from_port, query.to_port, avoid_suez=query.avoid_suez, avoid_panama=query.avoid_panama
    )
