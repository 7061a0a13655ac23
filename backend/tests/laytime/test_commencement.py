from datetime import date

import pytest

from tests.laytime.factories import (
    SHEX,
    build_facts,
    list_period_hours,
    parse_instant,
    run_calculator,
)

NOON_RULE = {"commencement": "noon_rule", "nextDayStart": "06:00"}


def find_start(port, nor, **facts):
    return run_calculator(build_facts(nor, "20 00:00", **facts), port=port).port_calls[0].start


@pytest.mark.parametrize(
    ("port", "nor", "expected"),
    [
        ({}, "07 12:00", "07 13:00"),
        ({}, "07 12:01", "08 06:00"),
        ({"exceptedWindow": SHEX}, "12 15:00", "14 06:00"),
        ({"exceptedWindow": SHEX, "holidays": ["2027-06-14"]}, "12 15:00", "15 06:00"),
        ({"exceptedWindow": {"from": "Sat 12:00", "to": "Mon 08:00"}}, "11 15:00", "12 06:00"),
        ({"exceptedWindow": {"from": "Sat 12:00", "to": "Mon 08:00"}}, "12 15:00", "14 06:00"),
    ],
)
def test_noon_rule_starts_after_noon_or_on_the_next_working_day(port, nor, expected):
    assert find_start(NOON_RULE | port, nor) == parse_instant(expected)


@pytest.mark.parametrize(("is_agreed", "expected"), [(True, "07 10:00"), (False, "07 20:00")])
def test_cargo_work_shortens_turn_time_only_if_agreed(is_agreed, expected):
    port = {"turnTimeHours": 12, "unlessSoonerCommenced": is_agreed}

    assert find_start(port, "07 08:00", cargo_start="07 10:00") == parse_instant(expected)


def test_nor_before_the_laycan_waits_for_its_first_day():
    facts = build_facts("07 08:00", "09 10:00", "09 02:00", laycan_start=date(2027, 6, 9))

    result = run_calculator(facts, port={"turnTimeHours": 6})

    assert list_period_hours(result) == [("notice_time", 0), ("before_laycan", 0), ("laytime", 10)]


def test_cargo_work_before_the_laycan_starts_laytime():
    start = find_start({}, "07 08:00", cargo_start="08 09:00", laycan_start=date(2027, 6, 9))

    assert start == parse_instant("08 09:00")


def test_work_that_ends_within_turn_time_saves_all_the_time_allowed():
    result = run_calculator(build_facts("07 08:00", "07 10:00"), port={"turnTimeHours": 12})

    assert str(result.despatch_amount) == "1200.00"
