"""Tells a voyage's shippers about its Statement of Facts."""

from keelway.core.i18n import Message, _
from keelway.core.status_events import EntityType
from keelway.notifications.sending import NotificationContent, notify_members
from keelway.organizations.permissions import Permission
from keelway.ports.catalog import get_port
from keelway.sof.models import PortCall
from keelway.voyages.access import list_following_org_ids
from keelway.voyages.models import Voyage


def notify_arrived(voyage: Voyage, port_call: PortCall) -> None:
    body = _("{vessel} has arrived at {port}.", **_build_parameters(voyage, port_call))
    _notify_shippers(voyage, "voyage.arrived", _("Vessel arrived"), body)


def notify_signed_off(voyage: Voyage, port_call: PortCall) -> None:
    body = _(
        "The Statement of Facts of {vessel} at {port} is signed off.",
        **_build_parameters(voyage, port_call),
    )
    _notify_shippers(voyage, "voyage.sof_signed_off", _("Statement of Facts signed"), body)


def _build_parameters(voyage: Voyage, port_call: PortCall) -> dict[str, str]:
    code = voyage.load_port if port_call == PortCall.LOAD else voyage.discharge_port
    return {"vessel": voyage.vessel.name, "port": get_port(code).name}


def _notify_shippers(voyage: Voyage, kind: str, title: Message, body: Message) -> None:
    content = NotificationContent(
        kind=kind, entity_type=EntityType.VOYAGE, entity_id=voyage.id, title=title, body=body
    )
    for org_id in list_following_org_ids(voyage.id):
        if org_id != voyage.org_id:
            notify_members(org_id, Permission.OPERATE, content)
