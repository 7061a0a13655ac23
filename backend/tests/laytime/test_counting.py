import pytest

from tests.laytime.factories import SHEX, build_facts, list_period_hours, run_calculator


def count_hours(nor, cargo_end, *stoppages, cargo_start=None, **options):
    facts = build_facts(nor, cargo_end, cargo_start, stoppages)
    return list_period_hours(run_calculator(facts, **options))


@pytest.mark.parametrize(
    ("reason", "laytime_hours", "demurrage_hours"),
    [
        ("weather", 0, 2),
        ("shifting", 0, 2),
        ("strike", 0, 2),
        ("vessel_breakdown", 0, 0),
        ("idle", 2, 2),
    ],
)
def test_stoppage_counts_by_reason_before_and_on_demurrage(reason, laytime_hours, demurrage_hours):
    stoppages = [(reason, "07 00:00", "07 02:00"), (reason, "09 00:00", "09 02:00")]

    periods = count_hours("07 00:00", "09 02:00", *stoppages)

    assert (periods[0], periods[-1]) == ((reason, laytime_hours), (reason, demurrage_hours))


def test_overlapping_stoppages_are_deducted_once():
    periods = count_hours(
        "07 00:00",
        "07 10:00",
        ("weather", "07 01:00", "07 04:00"),
        ("weather", "07 02:00", "07 05:00"),
        ("idle", "07 03:00", "07 06:00"),
    )

    assert periods == [("laytime", 1), ("weather", 0), ("idle", 1), ("laytime", 4)]


def test_open_stoppage_lasts_until_now():
    periods = count_hours("07 00:00", None, ("weather", "07 03:00", None), now="09 00:00")

    assert periods == [("laytime", 3), ("weather", 0)]


def test_stoppage_that_ends_before_it_starts_is_ignored():
    periods = count_hours("07 00:00", "07 10:00", ("weather", "07 05:00", "07 03:00"))

    assert periods == [("laytime", 10)]


def test_laytime_can_expire_within_a_partly_counted_stoppage():
    overrides = [{"reason": "weather", "laytimePct": 50}]

    periods = count_hours(
        "07 00:00", "08 06:00", ("weather", "07 22:00", "08 06:00"), stoppageOverrides=overrides
    )

    assert periods == [("laytime", 22), ("weather", 2), ("weather", 4)]


def test_holiday_and_window_do_not_count():
    port = {"exceptedWindow": SHEX, "holidays": ["2027-06-14"]}

    periods = count_hours("12 20:00", "15 02:00", port=port)

    assert periods == [("laytime", 4), ("excepted_window", 0), ("holiday", 0), ("laytime", 2)]


def test_unless_used_counts_only_work_outside_every_stoppage():
    port = {"exceptedWindow": SHEX, "unlessUsed": True}

    periods = count_hours(
        "13 00:00", "13 12:00", ("idle", "13 08:00", "13 12:00"), cargo_start="13 05:00", port=port
    )

    assert periods == [("excepted_window", 0), ("excepted_time_used", 3), ("excepted_window", 0)]


def test_excepted_days_count_on_demurrage():
    periods = count_hours("11 00:00", "14 00:00", port={"exceptedWindow": SHEX})

    assert periods == [("laytime", 24), ("demurrage", 48)]


@pytest.mark.parametrize(
    ("start", "end", "expected_hours"),
    [("2027-03-28 00:00", "2027-03-29 00:00", 23), ("2027-10-31 00:00", "2027-11-01 00:00", 25)],
)
def test_daylight_saving_day_counts_its_elapsed_hours(start, end, expected_hours):
    assert count_hours(start, end, port={"allowedHours": 48}) == [("laytime", expected_hours)]


def test_excepted_window_follows_the_clock_across_a_daylight_saving_change():
    periods = count_hours("2027-03-27 22:00", "2027-03-29 03:00", port={"exceptedWindow": SHEX})

    assert periods == [("laytime", 2), ("excepted_window", 0), ("laytime", 3)]
