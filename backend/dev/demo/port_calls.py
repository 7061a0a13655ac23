"""Scripts for the demo's Statements of Facts."""

from dataclasses import dataclass

from keelway.sof.models import SofEventType as Type
from keelway.voyages.laytime_terms import StoppageReason as Reason


@dataclass(frozen=True)
class Event:
    # Days since the day of arrival.
    day_offset: int
    port_time: str
    type: Type
    remark: str = ""
    reason: Reason | None = None


ROUTINE_LOADING = [
    Event(0, "06:10", Type.ARRIVED, "Anchorage 4"),
    Event(0, "06:30", Type.NOR_TENDERED),
    Event(0, "15:45", Type.BERTHED, "Berth 38, all fast"),
    Event(0, "17:20", Type.LOADING_START, "Holds 1 and 3"),
    Event(1, "08:05", Type.STOPPAGE_START, "Rain, hatches closed", Reason.WEATHER),
    Event(1, "10:40", Type.STOPPAGE_END),
    Event(3, "19:30", Type.LOADING_END, "Final draft survey done"),
    Event(4, "02:15", Type.OTHER, "Cargo documents on board"),
    Event(4, "05:50", Type.SAILED, "Pilot off"),
]
# Ends two days after arrival, with the cargo work still going on.
UNFINISHED_LOADING = ROUTINE_LOADING[:6]
DELAYED_LOADING = [
    Event(0, "09:20", Type.ARRIVED, "Outer roads"),
    Event(0, "09:30", Type.NOR_TENDERED),
    Event(2, "07:10", Type.BERTHED, "Berth was occupied on arrival"),
    Event(2, "10:00", Type.LOADING_START),
    Event(3, "14:00", Type.STOPPAGE_START, "Awaiting trucks", Reason.IDLE),
    Event(3, "22:30", Type.STOPPAGE_END),
    Event(4, "03:15", Type.STOPPAGE_START, "Rain", Reason.WEATHER),
    Event(4, "06:45", Type.STOPPAGE_END),
    Event(6, "16:40", Type.LOADING_END),
    Event(6, "23:05", Type.SAILED),
]
ROUTINE_DISCHARGE = [
    Event(0, "04:40", Type.ARRIVED, "Pilot station"),
    Event(0, "05:00", Type.NOR_TENDERED),
    Event(0, "10:25", Type.BERTHED, "All fast"),
    Event(0, "13:00", Type.DISCHARGE_START),
    Event(2, "06:00", Type.STOPPAGE_START, "Moved 60 m along the quay", Reason.SHIFTING),
    Event(2, "07:30", Type.STOPPAGE_END),
    Event(4, "09:50", Type.DISCHARGE_END, "Holds swept"),
    Event(4, "15:20", Type.SAILED),
]
