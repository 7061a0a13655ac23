"""Allocates bookings to holds, with one booking per hold if such an allocation exists."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal

# The problem (bin covering) is NP-hard, so the search stops after this many failed states.
MAX_FAILED_STATE_COUNT = 10_000

TonnesById = Mapping[str, Decimal]
Hold = tuple[str, Decimal]


@dataclass(frozen=True)
class Allocation:
    hold_id: str
    booking_id: str
    tonnes: Decimal


def suggest_allocations(capacities: TonnesById, quantities: TonnesById) -> list[Allocation]:
    """Map `quantities` by booking id onto `capacities` by hold id. Any excess stays unallocated."""
    holds = sorted(capacities.items(), key=lambda hold: -hold[1])
    largest_first = dict(sorted(quantities.items(), key=lambda item: -item[1]))
    unmixed = _search_unmixed(holds, largest_first, set())
    return _allocate_mixed(capacities, quantities) if unmixed is None else unmixed


def _search_unmixed(
    holds: Sequence[Hold], quantities: TonnesById, failed_states: set[tuple[object, ...]]
) -> list[Allocation] | None:
    """Give the first hold to each booking in turn, depth first. Return None on failure."""
    remaining = {booking_id: tonnes for booking_id, tonnes in quantities.items() if tonnes > 0}
    if not remaining:
        return []
    if len(remaining) > len(holds) or sum(remaining.values()) > sum(hold[1] for hold in holds):
        return None
    state = (len(holds), *sorted(remaining.values()))
    if state in failed_states:
        return None

    hold_id, capacity_t = holds[0]
    for booking_id, quantity_t in remaining.items():
        if len(failed_states) >= MAX_FAILED_STATE_COUNT:
            return None
        tonnes = min(capacity_t, quantity_t)
        next_quantities = remaining | {booking_id: quantity_t - tonnes}
        allocations = _search_unmixed(holds[1:], next_quantities, failed_states)
        if allocations is not None:
            return [Allocation(hold_id, booking_id, tonnes), *allocations]
    failed_states.add(state)
    return None


def _allocate_mixed(capacities: TonnesById, quantities: TonnesById) -> list[Allocation]:
    """Repeatedly put the largest remaining quantity into the largest free space."""
    free, remaining = dict(capacities), dict(quantities)
    allocations = []
    while any(free.values()) and any(remaining.values()):
        hold_id = max(free, key=free.__getitem__)
        booking_id = max(remaining, key=remaining.__getitem__)
        tonnes = min(free[hold_id], remaining[booking_id])
        allocations.append(Allocation(hold_id, booking_id, tonnes))
        free[hold_id] -= tonnes
        remaining[booking_id] -= tonnes
    return allocations
