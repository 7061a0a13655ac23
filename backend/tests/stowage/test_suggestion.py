import itertools
import random
from collections import Counter
from decimal import Decimal

from keelway.stowage.suggestion import suggest_allocations


def suggest_valid_plan(capacities, quantities):
    """Return the allocations, after checking the limits and that no free space is left unused."""
    allocations = suggest_allocations(
        *(
            {str(index): Decimal(tonnes) for index, tonnes in enumerate(values)}
            for values in (capacities, quantities)
        )
    )
    by_hold, by_booking = Counter(), Counter()
    for item in allocations:
        by_hold[int(item.hold_id)] += item.tonnes
        by_booking[int(item.booking_id)] += item.tonnes
    assert all(tonnes <= capacities[index] for index, tonnes in by_hold.items())
    assert all(tonnes <= quantities[index] for index, tonnes in by_booking.items())
    assert by_hold.total() == min(sum(capacities), sum(quantities))
    return allocations


def is_unmixed(allocations):
    return len({item.hold_id for item in allocations}) == len(allocations)


def has_unmixed_plan(capacities, quantities):
    return any(
        all(
            sum(itertools.compress(capacities, (owner == index for owner in owners))) >= quantity
            for index, quantity in enumerate(quantities)
        )
        for owners in itertools.product(range(len(quantities)), repeat=len(capacities))
    )


def test_finds_an_unmixed_plan_that_a_greedy_fill_misses():
    assert is_unmixed(suggest_valid_plan([5, 3, 3], [6, 5]))


def test_keeps_a_booking_in_adjacent_holds_of_equal_capacity():
    allocations = suggest_valid_plan([8, 8, 8, 8], [20, 6])

    assert [item.booking_id for item in allocations] == ["0", "0", "0", "1"]


def test_mixes_if_there_are_more_bookings_than_holds():
    assert len(suggest_valid_plan([10], [4, 5])) == 2


def test_leaves_the_excess_unallocated():
    assert [item.tonnes for item in suggest_valid_plan([10, 5], [20])] == [10, 5]


def test_suggests_nothing_without_bookings():
    assert suggest_valid_plan([10], []) == []


def test_avoids_mixing_whenever_exhaustive_search_does():
    generator = random.Random(7)
    for _ in range(400):
        capacities = [generator.randint(2, 12) for _ in range(generator.randint(1, 6))]
        quantities = [generator.randint(1, 18) for _ in range(generator.randint(1, 3))]

        allocations = suggest_valid_plan(capacities, quantities)

        if has_unmixed_plan(capacities, quantities):
            assert is_unmixed(allocations), (capacities, quantities)


def test_falls_back_to_mixing_when_the_search_space_is_too_large():
    # Even capacities cannot exactly cover odd quantities, and there is no spare capacity.
    capacities = [1000 + 34 * index for index in range(40)]
    quantities = [6001 + 2 * index for index in range(9)]
    quantities.append(sum(capacities) - sum(quantities))

    assert not is_unmixed(suggest_valid_plan(capacities, quantities))
