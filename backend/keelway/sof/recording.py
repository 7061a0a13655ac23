from sqlalchemy import bindparam, select

from keelway.accounts.users import get_user
from keelway.core.database import db, fetch_rows
from keelway.core.errors import ConflictError, FieldError
from keelway.core.i18n import _
from keelway.organizations.access import Actor
from keelway.sof.messages import notify_arrived
from keelway.sof.models import PortCall, SofEntry, SofEventType, SofSignOff
from keelway.sof.schemas import SofEntryRequest
from keelway.sof.views import IS_CURRENT
from keelway.voyages.entries import add_revision, find_newest_revision, get_replaced_entry
from keelway.voyages.models import Voyage

LATE_ENTRY_REMARK = _("Received after sign-off.")

_SIGN_OFF_STATEMENT = select(SofSignOff.port_call).filter_by(
    voyage_id=bindparam("voyage_id"), port_call=bindparam("port_call")
)


def record_sof_entry(actor: Actor, voyage: Voyage, item: SofEntryRequest) -> SofEntry:
    """Add an entry to a locked voyage, or raise without changing anything."""
    replaced = get_replaced_entry(SofEntry, voyage.id, item)
    is_stoppage_start = item.type == SofEventType.STOPPAGE_START
    if is_stoppage_start and item.reason is None:
        raise FieldError("reason", _("Choose why work stopped."))
    entry = SofEntry(
        id=item.id,
        voyage_id=voyage.id,
        port_call=item.port_call,
        type=item.type,
        at=item.at,
        remark=item.remark or "",
        reason=item.reason if is_stoppage_start else None,
        start_entry_id=_get_stoppage_start_id(voyage, item),
        author_id=actor.user_id,
        is_void=item.is_void,
        is_correction=is_signed_off(voyage.id, item.port_call),
    )
    if entry.is_departure:
        replaced = _get_replaced_departure(entry, replaced)
    if replaced:
        _check_replacement(replaced, entry)
    elif entry.type == SofEventType.ARRIVED and _find_same_event(entry) is None:
        notify_arrived(voyage, entry.port_call)
    if entry.is_correction and not entry.remark:
        entry.remark = LATE_ENTRY_REMARK.render(get_user(actor.user_id).language)
    add_revision(entry, replaced)
    return entry


def is_signed_off(voyage_id: str, port_call: PortCall) -> bool:
    return bool(fetch_rows(_SIGN_OFF_STATEMENT, voyage_id=voyage_id, port_call=port_call))


def _find_same_event(entry: SofEntry) -> SofEntry | None:
    """Return a current entry of the same type and port call as the unsaved `entry`."""
    statement = select(SofEntry).filter_by(
        voyage_id=entry.voyage_id, port_call=entry.port_call, type=entry.type
    )
    return db.session.scalar(statement.where(IS_CURRENT).limit(1))


def _get_replaced_departure(entry: SofEntry, replaced: SofEntry | None) -> SofEntry | None:
    """Keep one departure per voyage: a second one, as from another device, revises the first."""
    departure = _find_same_event(entry)
    if departure and replaced and replaced is not departure:
        raise ConflictError(
            "already_sailed", _("Sailing is already recorded. Correct the time of that entry.")
        )
    return replaced or departure


def _get_stoppage_start_id(voyage: Voyage, item: SofEntryRequest) -> str | None:
    if item.type != SofEventType.STOPPAGE_END or item.is_void:
        return None
    start = find_newest_revision(SofEntry, voyage.id, item.start_entry_id or "")
    if not (
        start and start.type == SofEventType.STOPPAGE_START and start.port_call == item.port_call
    ):
        raise FieldError("startEntryId", _("The stoppage that this ends was not saved."))
    return start.original_id


def _check_replacement(replaced: SofEntry, entry: SofEntry) -> None:
    if replaced.port_call != entry.port_call:
        raise FieldError("portCall", _("An entry can’t move to another port."))
    if replaced.is_departure and not entry.is_departure:
        raise ConflictError(
            "sailing_is_final", _("The voyage has started. You can only correct the sailing time.")
        )
