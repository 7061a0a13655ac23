from apiflask import APIBlueprint

from keelway.laytime import views
from keelway.laytime.schemas import LaytimeResponse, VoyageLaytimeResponse
from keelway.organizations.access import Actor, require_permission
from keelway.organizations.permissions import Permission

blueprint = APIBlueprint("laytime", __name__)


@blueprint.get("/bookings/<booking_id>/laytime")
@require_permission(Permission.READ)
@blueprint.output(LaytimeResponse)
def get_booking_laytime(actor: Actor, booking_id: str) -> LaytimeResponse:
    return views.get_laytime_response(actor, booking_id)


@blueprint.get("/voyages/<voyage_id>/laytime")
@require_permission(Permission.READ)
@blueprint.output(VoyageLaytimeResponse)
def get_voyage_laytime(actor: Actor, voyage_id: str) -> VoyageLaytimeResponse:
    return views.get_voyage_laytime_response(actor, voyage_id)
