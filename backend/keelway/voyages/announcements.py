"""Tells the organizations that follow a voyage about its changes."""

from keelway.core.clock import get_now
from keelway.core.i18n import Message, _
from keelway.core.sockets import enqueue_socket_event, get_voyage_room
from keelway.core.status_events import EntityType, StatusChangeResponse
from keelway.notifications.sending import NotificationContent, notify_members
from keelway.organizations.permissions import Permission
from keelway.voyages.access import list_following_org_ids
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


def notify_laycan_changed(voyage: Voyage) -> None:
    body = _(
        "The laycan of {vessel} is now {start} to {end}. Your booking keeps its agreed dates.",
        vessel=voyage.vessel.name,
        start=voyage.laycan_start,
        end=voyage.laycan_end,
    )
    notify_shippers(voyage, "voyage.laycan_changed", _("Laycan changed"), body)


def notify_shippers(voyage: Voyage, kind: str, title: Message, body: Message) -> None:
    content = NotificationContent(
        kind=kind, entity_type=EntityType.VOYAGE, entity_id=voyage.id, title=title, body=body
    )
    for org_id in list_following_org_ids(voyage.id):
        if org_id != voyage.org_id:
            notify_members(org_id, Permission.OPERATE, content)
