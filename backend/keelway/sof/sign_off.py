from keelway.core.database import insert_entity
from keelway.core.errors import ConflictError
from keelway.core.i18n import _
from keelway.organizations.access import Actor
from keelway.sof.messages import notify_signed_off
from keelway.sof.models import SofSignOff
from keelway.sof.recording import is_signed_off
from keelway.sof.schemas import SofSignOffRequest
from keelway.sof.views import list_current_entries
from keelway.voyages.access import lock_own_voyage
from keelway.voyages.announcements import announce_voyage_change
from keelway.voyages.models import VoyageStatus


def sign_off_port_call(actor: Actor, voyage_id: str, body: SofSignOffRequest) -> None:
    """Lock the current entries of a port call, provided that they are exactly `body.entry_ids`."""
    voyage = lock_own_voyage(actor, voyage_id)
    if voyage.status == VoyageStatus.CANCELLED:
        raise ConflictError("voyage_not_open", _("This voyage was cancelled."))
    if is_signed_off(voyage_id, body.port_call):
        raise ConflictError("already_signed_off", _("This statement is already signed off."))
    entries = [
        entry for entry in list_current_entries(voyage_id) if entry.port_call == body.port_call
    ]
    if {entry.id for entry in entries} != set(body.entry_ids):
        raise ConflictError(
            "sof_changed", _("The statement has changed. Check the events and sign again.")
        )
    if not entries:
        raise ConflictError("sof_empty", _("Record at least one event before you sign off."))

    for entry in entries:
        entry.signed_off = True
    insert_entity(
        SofSignOff(
            voyage_id=voyage_id,
            port_call=body.port_call,
            signer_id=actor.user_id,
            signature=body.signature,
        )
    )
    notify_signed_off(voyage, body.port_call)
    announce_voyage_change(voyage)
