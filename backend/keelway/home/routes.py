from apiflask import APIBlueprint

from keelway.home import overview
from keelway.home.schemas import HomeResponse
from keelway.organizations.access import Actor, require_permission
from keelway.organizations.permissions import Permission

blueprint = APIBlueprint("home", __name__)


@blueprint.get("/home")
@require_permission(Permission.READ)
@blueprint.output(HomeResponse)
def get_home(actor: Actor) -> HomeResponse:
    return overview.get_home(actor)
