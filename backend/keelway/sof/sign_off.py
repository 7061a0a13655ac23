from sqlalchemy import and_, bindparam, select, update

from keelway.core.database import execute_statement, fetch_rows, insert_entity
from keelway.core.errors import ConflictError
from keelway.core.i18n import _
from keelway.organizations.access import Actor
from keelway.sof.messages import notify_signed_off
from keelway.sof.models import SofEntry, SofSignOff
from keelway.sof.recording import is_signed_off
from keelway.sof.schemas import SofSignOffRequest
from keelway.sof.views import IS_CURRENT
from keelway.voyages.access import lock_own_voyage
from keelway.voyages.announcements import announce_voyage_change
from keelway.voyages.models import VoyageStatus

_IS_SIGNABLE = and_(
    SofEntry.voyage_id == bindparam("voyage"), SofEntry.port_call == bindparam("call"), IS_CURRENT
)
_ENTRY_IDS_STATEMENT = select(SofEntry.id).where(_IS_SIGNABLE)
_SIGN_STATEMENT = update(SofEntry).where(_IS_SIGNABLE).values(signed_off=True)


def sign_off_port_call(actor: Actor, voyage_id: str, body: SofSignOffRequest) -> None:
    """Lock the current entries of a port call, provided that they are exactly `body.entry_ids`."""
    voyage = lock_own_voyage(actor, voyage_id)
    if voyage.status == VoyageStatus.CANCELLED:
        raise ConflictError("voyage_not_open", _("This voyage was cancelled."))
    if is_signed_off(voyage_id, body.port_call):
        raise ConflictError("already_signed_off", _("This statement is already signed off."))
    rows = fetch_rows(_ENTRY_IDS_STATEMENT, voyage=voyage_id, call=body.port_call)
    if {row.id for row in rows} != set(body.entry_ids):
        raise ConflictError(
            "sof_changed", _("The statement has changed. Check the events and sign again.")
        )
    if not rows:
        raise ConflictError("sof_empty", _("Record at least one event before you sign off."))

    execute_statement(_SIGN_STATEMENT, voyage=voyage_id, call=body.port_call)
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
