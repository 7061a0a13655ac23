from keelway.organizations.access import Actor
from keelway.planning.editing import store_plan
from keelway.planning.schemas import PlanRequest
from keelway.tracking.live_position import publish_position
from keelway.voyages.access import lock_own_voyage
from keelway.voyages.announcements import announce_voyage_change


def save_plan(actor: Actor, voyage_id: str, body: PlanRequest) -> None:
    """Store the plan, recalculate the ETA and notify the voyage's followers."""
    voyage = lock_own_voyage(actor, voyage_id)
    store_plan(voyage, body)
    publish_position(voyage)
    announce_voyage_change(voyage)
