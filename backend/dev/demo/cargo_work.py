"""Stowage plans and tallies for the voyages that have port calls."""

import math
from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from uuid import NAMESPACE_URL, uuid5

from dev.demo.context import Demo, set_clock_back
from keelway.core.clock import get_now
from keelway.operations.entries import apply_entries
from keelway.operations.schemas import EntryStatus
from keelway.stowage.editing import replace_stowage
from keelway.stowage.schemas import StowageLineRequest
from keelway.stowage.views import get_suggestion_response
from keelway.tally.models import TallyDirection
from keelway.tally.schemas import TallyEntryRequest

ENTRIES_PER_HOLD = 3
UNSTOWED_CORN_T = Decimal(1_000)
# The share of the stowed tonnes that is tallied, where it is not 1.
TALLIED_SHARES = {
    ("loading", TallyDirection.LOAD): Decimal("0.55"),
    ("completed", TallyDirection.DISCHARGE): Decimal("0.992"),
    ("completed_selat", TallyDirection.DISCHARGE): Decimal("0.998"),
}


def seed_cargo_work(demo: Demo) -> None:
    for key, work_periods in demo.cargo_work.items():
        lines = _stow_cargo(demo, key)
        items = [
            item
            for port_call, (start, end) in work_periods.items()
            for item in _build_entries(key, TallyDirection(port_call), lines, start, end)
        ]
        voyage = demo.voyages[key]
        with set_clock_back(get_now() - items[-1].at):
            results = apply_entries(demo.get_admin(voyage.org_id), voyage.id, items, "en")
        errors = [result.error for result in results if result.status != EntryStatus.CREATED]
        assert not errors, f"tally of {key}: {errors}"


def _stow_cargo(demo: Demo, key: str) -> list[StowageLineRequest]:
    """Save the suggested plan, with part of the corn left out so that a warning shows."""
    voyage = demo.voyages[key]
    carrier = demo.get_admin(voyage.org_id)
    suggestion = get_suggestion_response(carrier, voyage.id)
    lines = [StowageLineRequest(**dict(line)) for line in suggestion.lines]
    if key == "underway":
        corn_id = demo.bookings["underway_corn"].id
        next(line for line in lines if line.booking_id == corn_id).tonnes -= UNSTOWED_CORN_T
    replace_stowage(carrier, voyage.id, lines)
    return lines


def _build_entries(
    key: str,
    direction: TallyDirection,
    lines: Sequence[StowageLineRequest],
    start: datetime,
    end: datetime | None,
) -> list[TallyEntryRequest]:
    """Work the holds in rotation, at even intervals from `start` to `end`."""
    share = TALLIED_SHARES.get((key, direction), Decimal(1))
    interval = ((end or get_now()) - start) / (ENTRIES_PER_HOLD * len(lines) + 1)
    items: list[TallyEntryRequest] = []
    for round_index in range(ENTRIES_PER_HOLD):
        for line in lines:
            # Differences of rounded cumulative amounts add up to the exact total.
            before_t, after_t = (
                round(line.tonnes * share * Decimal(math.sqrt(count / ENTRIES_PER_HOLD)))
                for count in (round_index, round_index + 1)
            )
            items.append(
                TallyEntryRequest(
                    id=str(uuid5(NAMESPACE_URL, f"{key}/tally/{direction}/{len(items)}")),
                    kind="tally",
                    hold_id=line.hold_id,
                    booking_id=line.booking_id,
                    direction=direction,
                    tonnes=Decimal(after_t - before_t),
                    at=start + interval * (len(items) + 1),
                )
            )
    return items
