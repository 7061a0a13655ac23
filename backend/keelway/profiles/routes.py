from apiflask import APIBlueprint

from keelway.organizations.access import Actor, require_permission
from keelway.organizations.permissions import Permission
from keelway.profiles import service
from keelway.profiles.schemas import OrganizationProfileResponse

blueprint = APIBlueprint("profiles", __name__)


@blueprint.get("/organizations/<org_id>/profile")
@require_permission(Permission.READ)
@blueprint.output(OrganizationProfileResponse)
def get_profile(actor: Actor, org_id: str) -> OrganizationProfileResponse:
    return service.get_profile(actor, org_id)
