import pytest

from keelway.sof.models import PortCall
from tests.laytime.factories import SHEX, build_facts, run_calculator

NEARLY_ALL_WEEK = {"from": "Mon 00:01", "to": "Mon 00:00"}
SLOW_LOAD = build_facts("07 00:00", "08 06:00")
QUICK_DISCHARGE = build_facts("15 00:00", "15 20:00", port_call=PortCall.DISCHARGE)


def get_amounts(result):
    return str(result.demurrage_amount), str(result.despatch_amount)


def list_missing_types(result):
    return [event.type for event in result.missing_events]


def test_each_port_has_its_own_demurrage_or_despatch():
    assert get_amounts(run_calculator(SLOW_LOAD, QUICK_DISCHARGE)) == ("600.00", "200.00")


def test_reversible_terms_pool_both_ports():
    result = run_calculator(SLOW_LOAD, QUICK_DISCHARGE, isReversible=True)

    assert get_amounts(result) == ("200.00", "0.00")


def test_reversible_terms_earn_no_despatch_before_discharge_ends():
    discharge = build_facts(None, None, port_call=PortCall.DISCHARGE)

    result = run_calculator(SLOW_LOAD, discharge, isReversible=True)

    assert get_amounts(result) == ("0.00", "0.00")
    assert result.allowances[0].remaining_seconds == 18 * 3600


@pytest.mark.parametrize(
    ("basis", "expected"), [("working_time_saved", "600.00"), ("all_time_saved", "1800.00")]
)
def test_only_all_time_saved_includes_the_sunday_ahead(basis, expected):
    facts = build_facts("12 06:00", "12 18:00")

    result = run_calculator(facts, port={"exceptedWindow": SHEX}, despatchBasis=basis)

    assert str(result.despatch_amount) == expected


def test_part_cargo_takes_its_share_of_the_result_on_the_total_tonnes():
    port = {"allowedHours": None, "rateTPerDay": 3000}

    result = run_calculator(SLOW_LOAD, port=port, total_t=3000, share_t=1000)

    assert get_amounts(result) == ("200.00", "0.00")


def test_amount_is_rounded_half_up_once():
    load = build_facts("07 00:00", "08 06:00")
    discharge = build_facts("15 00:00", "16 06:00", port_call=PortCall.DISCHARGE)

    result = run_calculator(load, discharge, demurragePerDay="0.01")

    assert str(result.demurrage_amount) == "0.01"


def test_ship_in_port_is_counted_until_now():
    result = run_calculator(build_facts("07 00:00", None), now="08 02:00")

    assert get_amounts(result) == ("200.00", "0.00")
    assert (result.port_calls[0].status, result.missing_events) == ("running", [])


@pytest.mark.parametrize(
    ("facts", "expected"),
    [
        (build_facts(None, "07 10:00"), "nor_tendered"),
        (build_facts("07 00:00", None, has_departed=True), "loading_end"),
    ],
)
def test_port_call_without_its_start_or_end_counts_nothing(facts, expected):
    result = run_calculator(facts)

    assert list_missing_types(result) == [expected]
    assert get_amounts(result) == ("0.00", "0.00")


def test_other_missing_events_leave_the_result_provisional():
    facts = build_facts("07 00:00", "07 10:00", stoppages=[("weather", "07 08:00", None)])

    result = run_calculator(facts, port={"unlessUsed": True})

    assert list_missing_types(result) == ["loading_start", "stoppage_end"]
    assert not result.is_final


def test_events_decades_apart_are_not_counted():
    result = run_calculator(build_facts("2000-01-03 00:00", "2099-01-01 00:00"))

    assert (result.port_calls[0].status, result.port_calls[0].periods) == ("too_long", [])


def test_window_of_nearly_all_week_gives_two_periods_a_week():
    facts = build_facts("2027-01-04 00:00", "2031-01-06 00:00")

    result = run_calculator(facts, port={"exceptedWindow": NEARLY_ALL_WEEK})

    assert len(result.port_calls[0].periods) == 2 * 209


def test_projection_of_time_saved_ends_for_an_allowance_of_millennia():
    port = {"allowedHours": None, "rateTPerDay": 1, "exceptedWindow": NEARLY_ALL_WEEK}

    result = run_calculator(SLOW_LOAD, port=port, total_t=10**7, despatchBasis="all_time_saved")

    allowance = result.allowances[0]
    added_days = (allowance.despatch_seconds - allowance.remaining_seconds) / 86_400
    assert added_days == pytest.approx(5 * 365, abs=7)
