"""Applies a batch of queued SOF, tally and position entries, in order and each at most once."""

from collections.abc import Sequence

from sqlalchemy import bindparam, select, union_all

from keelway.core.database import db, fetch_rows
from keelway.core.errors import ApiError, ConflictError, ValidationFailedError
from keelway.core.i18n import _
from keelway.core.schemas import build_error_body
from keelway.operations.schemas import EntryRequest, EntryResult, EntryStatus, InvalidEntry
from keelway.operations.voyage_progress import record_departure
from keelway.organizations.access import Actor
from keelway.sof.messages import notify_corrected
from keelway.sof.models import SofEntry, SofEventType
from keelway.sof.recording import record_sof_entry
from keelway.sof.schemas import SofEntryRequest
from keelway.tally.alerts import send_tally_alerts
from keelway.tally.models import TallyEntry
from keelway.tally.recording import record_tally_entry
from keelway.tally.schemas import TallyEntryRequest
from keelway.tracking.live_position import apply_new_reports, publish_position
from keelway.tracking.models import PositionReport
from keelway.tracking.recording import record_position
from keelway.tracking.schemas import PositionEntryRequest
from keelway.voyages.access import lock_own_voyage
from keelway.voyages.announcements import announce_voyage_change
from keelway.voyages.entries import VoyageEntry
from keelway.voyages.models import Voyage, VoyageStatus

_STORED_ENTRIES_STATEMENT = union_all(
    *(
        select(model.id, model.voyage_id).where(model.id.in_(bindparam("entry_ids")))
        for model in (SofEntry, TallyEntry, PositionReport)
    )
)


def apply_entries(
    actor: Actor, voyage_id: str, items: Sequence[EntryRequest | InvalidEntry], language: str
) -> list[EntryResult]:
    voyage = lock_own_voyage(actor, voyage_id)
    voyage_ids_by_entry_id = _find_stored_entries([item.id for item in items])
    previous_sailed_at = voyage.sailed_at
    results = []
    new_reports = []
    corrected_port_calls = set()
    for item in items:
        if voyage_ids_by_entry_id.get(item.id) == voyage.id:
            results.append(EntryResult(id=item.id, status=EntryStatus.DUPLICATE))
            continue
        try:
            if item.id in voyage_ids_by_entry_id:
                raise ConflictError("entry_id_in_use", _("This entry belongs to another voyage."))
            entry = _record_entry(actor, voyage, item)
        except ApiError as error:
            body = build_error_body(error, language)
            results.append(EntryResult(id=item.id, status=EntryStatus.REJECTED, error=body))
        else:
            voyage_ids_by_entry_id[item.id] = voyage.id
            results.append(EntryResult(id=item.id, status=EntryStatus.CREATED))
            if isinstance(entry, PositionReport):
                new_reports.append(entry)
            elif isinstance(entry, SofEntry) and entry.is_correction:
                corrected_port_calls.add(entry.port_call)
    for port_call in corrected_port_calls:
        notify_corrected(voyage, port_call)
    if new_reports:
        apply_new_reports(voyage, new_reports)
    elif voyage.sailed_at != previous_sailed_at:
        publish_position(voyage)
    # Positions have their own event.
    if any(
        result.status == EntryStatus.CREATED and not isinstance(item, PositionEntryRequest)
        for item, result in zip(items, results, strict=True)
    ):
        send_tally_alerts(voyage)
        announce_voyage_change(voyage)
    return results


def _find_stored_entries(entry_ids: list[str]) -> dict[str, str]:
    """Map each stored id among `entry_ids` to its voyage."""
    rows = fetch_rows(_STORED_ENTRIES_STATEMENT, entry_ids=entry_ids)
    return {row.id: row.voyage_id for row in rows}


def _record_entry(actor: Actor, voyage: Voyage, item: EntryRequest | InvalidEntry) -> VoyageEntry:
    if voyage.status in (VoyageStatus.DRAFT, VoyageStatus.CANCELLED):
        raise ConflictError("voyage_not_open", _("A draft or cancelled voyage takes no entries."))
    match item:
        case InvalidEntry():
            raise ValidationFailedError(item.fields)
        case TallyEntryRequest():
            return record_tally_entry(actor, voyage, item)
        case PositionEntryRequest():
            return record_position(actor, voyage, item)
        case SofEntryRequest(type=SofEventType.SAILED):
            # Starting the voyage can fail after the entry is added, and must then undo it.
            with db.session.begin_nested():
                entry = record_sof_entry(actor, voyage, item)
                if entry.is_departure:
                    record_departure(actor, voyage, entry.at)
            return entry
        case SofEntryRequest():
            return record_sof_entry(actor, voyage, item)
