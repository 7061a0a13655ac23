from apiflask import APIBlueprint

from keelway.home import overview, tracking
from keelway.home.schemas import HomeResponse, HomeTrackingResponse
from keelway.organizations.access import Actor, require_permission
from keelway.organizations.permissions import Permission

blueprint = APIBlueprint("home", __name__)


@blueprint.get("/home")
@require_permission(Permission.READ)
@blueprint.output(HomeResponse)
def get_home(actor: Actor) -> HomeResponse:
    return overview.get_home(actor)


@blueprint.get("/home/tracking")
@require_permission(Permission.READ)
@blueprint.output(HomeTrackingResponse)
def get_home_tracking(actor: Actor) -> HomeTrackingResponse:
    return tracking.get_home_tracking(actor)
