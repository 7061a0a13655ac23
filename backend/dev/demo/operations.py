"""Books, loads, sails and completes the voyages whose laycan has begun."""

import math
from contextlib import AbstractContextManager
from dataclasses import dataclass, replace
from datetime import datetime, time, timedelta
from decimal import Decimal
from uuid import NAMESPACE_URL, uuid5
from zoneinfo import ZoneInfo

from dev.demo import port_calls
from dev.demo.bookings import create_paid_booking
from dev.demo.context import Demo, set_clock_back
from dev.demo.port_calls import Event
from dev.demo.trades import TRADES
from keelway.cargo.orders import create_cargo_order, open_cargo_order
from keelway.cargo.schemas import CargoOrderRequest
from keelway.core.clock import get_now
from keelway.operations.entries import apply_entries
from keelway.operations.schemas import EntryStatus
from keelway.operations.voyage_progress import complete_voyage
from keelway.ports.catalog import get_port
from keelway.sof.models import PortCall, SofEventType
from keelway.sof.schemas import SofEntryRequest, SofSignOffRequest
from keelway.sof.sign_off import sign_off_port_call

AVERAGE_SPEED_KN = 12
CARGO_START_TYPES = (SofEventType.LOADING_START, SofEventType.DISCHARGE_START)
CARGO_END_TYPES = (SofEventType.LOADING_END, SofEventType.DISCHARGE_END)
# A row of loops that shrink from left to right, and an underline.
SIGNATURE = [
    [
        [
            round(70 + step * 6 - 55 * math.sin(step / 3)),
            round(150 - (130 - step * 0.8) * math.cos(step / 3) * math.cos(step / 23)),
        ]
        for step in range(140)
    ],
    [[40, 300], [500, 262], [1000, 250]],
]


@dataclass(frozen=True)
class VoyageScript:
    load: list[Event]
    discharge: list[Event] | None = None


SCRIPTS = {
    "completed": VoyageScript(port_calls.DELAYED_LOADING, port_calls.ROUTINE_DISCHARGE),
    "completed_selat": VoyageScript(port_calls.ROUTINE_LOADING, port_calls.ROUTINE_DISCHARGE),
    "completed_referred": VoyageScript(port_calls.DELAYED_LOADING, port_calls.ROUTINE_DISCHARGE),
    "underway_heron": VoyageScript(port_calls.DELAYED_LOADING),
    "underway": VoyageScript(port_calls.ROUTINE_LOADING),
    "loading": VoyageScript(port_calls.UNFINISHED_LOADING),
}


def seed_port_calls(demo: Demo) -> None:
    for key in SCRIPTS:
        create_paid_booking(demo, key, TRADES[key].listing_age - timedelta(days=3))
    _book_part_cargo(demo)

    for key, script in SCRIPTS.items():
        voyage = demo.voyages[key]
        arrival_day = datetime.combine(voyage.laycan_start, time())
        last_event_at = _record_port_call(demo, key, PortCall.LOAD, arrival_day, script.load)
        if script.discharge:
            arrival_day = last_event_at + timedelta(hours=voyage.distance_nm / AVERAGE_SPEED_KN)
            _record_port_call(demo, key, PortCall.DISCHARGE, arrival_day, script.discharge)


def complete_arrived_voyages(demo: Demo) -> None:
    for key, work_periods in demo.cargo_work.items():
        _, discharge_end = work_periods.get(PortCall.DISCHARGE, (None, None))
        if discharge_end:
            voyage = demo.voyages[key]
            with _set_clock_to(discharge_end + timedelta(hours=8)):
                complete_voyage(demo.get_admin(voyage.org_id), voyage.id)


def _book_part_cargo(demo: Demo) -> None:
    """Put a second shipper's corn on the voyage `underway`."""
    key, trade, shipper = "underway_corn", TRADES["underway"], demo.admins["fairlead"]
    terms = {"commodity": "Corn", "quantity_t": Decimal(6_000), "packaging": trade.packaging}
    body = CargoOrderRequest.model_validate(trade.build_itinerary() | terms)
    with set_clock_back(trade.listing_age):
        order = demo.cargo_orders[key] = create_cargo_order(shipper, body)
        open_cargo_order(shipper, order.id)
    shared_voyage_demo = replace(demo, voyages={key: demo.voyages["underway"]})
    create_paid_booking(shared_voyage_demo, key, trade.listing_age - timedelta(days=6))


def _record_port_call(
    demo: Demo, key: str, port_call: PortCall, arrival_day: datetime, events: list[Event]
) -> datetime:
    """Record `events`, sign them off if the vessel has sailed, and return the last one's time."""
    voyage = demo.voyages[key]
    carrier = demo.get_admin(voyage.org_id)
    port = get_port(voyage.load_port if port_call == PortCall.LOAD else voyage.discharge_port)
    items: list[SofEntryRequest] = []
    for index, event in enumerate(events):
        day = arrival_day.date() + timedelta(days=event.day_offset)
        item = SofEntryRequest(
            id=str(uuid5(NAMESPACE_URL, f"{key}/{port_call}/{index}")),
            kind="sof",
            port_call=port_call,
            type=event.type,
            at=datetime.combine(day, time.fromisoformat(event.port_time), ZoneInfo(port.time_zone)),
            remark=event.remark or None,
            reason=event.reason,
            start_entry_id=items[-1].id if event.type == SofEventType.STOPPAGE_END else None,
        )
        items.append(item)
        with _set_clock_to(item.at):
            [result] = apply_entries(carrier, voyage.id, [item], "en")
        assert result.status == EntryStatus.CREATED, f"entry {key}/{index}: {result.error}"

    demo.cargo_work.setdefault(key, {})[port_call] = (
        next(item.at for item in items if item.type in CARGO_START_TYPES),
        next((item.at for item in items if item.type in CARGO_END_TYPES), None),
    )
    if items[-1].type == SofEventType.SAILED:
        body = SofSignOffRequest(
            port_call=port_call, entry_ids=[item.id for item in items], signature=SIGNATURE
        )
        with _set_clock_to(items[-1].at + timedelta(minutes=35)):
            sign_off_port_call(carrier, voyage.id, body)
    return items[-1].at


def _set_clock_to(instant: datetime) -> AbstractContextManager[None]:
    return set_clock_back(get_now() - instant)
