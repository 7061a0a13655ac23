from keelway.core.clock import get_now
from keelway.core.sockets import enqueue_socket_event, get_voyage_room
from keelway.core.status_events import EntityType, StatusChangeResponse
from keelway.voyages.models import Voyage


def announce_voyage_change(voyage: Voyage) -> None:
    """Send a `status` event with an unchanged status, which makes followers refetch the voyage."""
    event = StatusChangeResponse(
        entity_type=EntityType.VOYAGE,
        entity_id=voyage.id,
        from_status=voyage.status,
        to_status=voyage.status,
        at=get_now(),
    )
    enqueue_socket_event([get_voyage_room(voyage.id)], "status", event)
