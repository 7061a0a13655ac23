from keelway.home.schemas import HomeTrackingResponse
from keelway.home.voyages import list_current_voyages
from keelway.organizations.access import Actor
from keelway.tracking.views import build_tracking
from keelway.voyages.access import get_followed_voyage


def get_home_tracking(actor: Actor) -> HomeTrackingResponse:
    """Return the tracking of Home's first voyage, for a client that does not know its id yet."""
    voyages, active_voyage_count = list_current_voyages(actor.org_id)
    if active_voyage_count == 0:
        return HomeTrackingResponse(tracking=None)
    return HomeTrackingResponse(tracking=build_tracking(get_followed_voyage(actor, voyages[0].id)))
