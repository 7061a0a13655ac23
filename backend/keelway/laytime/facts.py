"""The calculator's input. Instants are Unix times in whole seconds."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from zoneinfo import ZoneInfo

from keelway.sof.models import PortCall, SofEventType
from keelway.sof.schemas import SofEntryResponse
from keelway.voyages.laytime_terms import StoppageReason

CARGO_START_EVENTS = {
    PortCall.LOAD: SofEventType.LOADING_START,
    PortCall.DISCHARGE: SofEventType.DISCHARGE_START,
}
CARGO_END_EVENTS = {
    PortCall.LOAD: SofEventType.LOADING_END,
    PortCall.DISCHARGE: SofEventType.DISCHARGE_END,
}


@dataclass(frozen=True)
class Stoppage:
    reason: StoppageReason
    start: int
    end: int | None


@dataclass(frozen=True)
class PortCallFacts:
    port_call: PortCall
    time_zone: ZoneInfo
    laycan_start: date | None = None
    nor: int | None = None
    cargo_start: int | None = None
    cargo_end: int | None = None
    stoppages: tuple[Stoppage, ...] = ()
    has_departed: bool = False


def build_port_call_facts(
    port_call: PortCall,
    voyage_entries: Sequence[SofEntryResponse],
    *,
    time_zone: ZoneInfo,
    has_departed: bool,
) -> PortCallFacts:
    """Use the first NOR, the first cargo start, and the last cargo end unless work resumed.

    `voyage_entries` are the current entries of both port calls, in the order of events.
    """
    entries = [entry for entry in voyage_entries if entry.port_call == port_call]

    def list_instants(event_type: SofEventType) -> list[int]:
        return [_get_instant(entry) for entry in entries if entry.type == event_type]

    cargo_starts = list_instants(CARGO_START_EVENTS[port_call])
    last_start = max(cargo_starts, default=0)
    cargo_ends = [end for end in list_instants(CARGO_END_EVENTS[port_call]) if end >= last_start]
    # Reversed, so that the earliest of several ends of one stoppage is kept.
    stoppage_ends = {entry.start_entry_id: _get_instant(entry) for entry in reversed(entries)}
    return PortCallFacts(
        port_call=port_call,
        time_zone=time_zone,
        nor=min(list_instants(SofEventType.NOR_TENDERED), default=None),
        cargo_start=min(cargo_starts, default=None),
        cargo_end=max(cargo_ends, default=None),
        stoppages=tuple(
            Stoppage(entry.reason, _get_instant(entry), stoppage_ends.get(entry.original_id))
            for entry in entries
            if entry.reason
        ),
        has_departed=has_departed or bool(list_instants(SofEventType.SAILED)),
    )


def _get_instant(entry: SofEntryResponse) -> int:
    return int(entry.at.timestamp())
