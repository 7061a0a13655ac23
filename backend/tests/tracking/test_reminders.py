from datetime import timedelta

from tests.operations.factories import build_position, record_entries
from tests.organizations.factories import create_member
from tests.support.client import get_json
from tests.wallet.factories import list_notification_kinds

REMINDER = "voyage.position_due"


def test_position_under_6_hours_old_sends_no_reminder(carrier, voyage_id, clock):
    record_entries(carrier, voyage_id, build_position())

    clock.advance_and_run_jobs(timedelta(hours=5, minutes=55))

    assert list_notification_kinds(carrier) == []


def test_stale_position_reminds_those_who_can_report_once(carrier, voyage_id, clock):
    operator, viewer = create_member(carrier, "operator"), create_member(carrier, "viewer")
    record_entries(carrier, voyage_id, build_position())

    clock.advance_and_run_jobs(timedelta(hours=7))
    clock.advance_and_run_jobs(timedelta(hours=7))

    assert list_notification_kinds(operator) == [REMINDER]
    assert list_notification_kinds(viewer) == []


def test_next_stale_position_sends_another_reminder(carrier, voyage_id, clock):
    for _ in range(2):
        record_entries(carrier, voyage_id, build_position())
        clock.advance_and_run_jobs(timedelta(hours=7))

    assert list_notification_kinds(carrier) == [REMINDER, REMINDER]


def test_completed_voyage_sends_no_reminder(carrier, voyage_id, clock):
    record_entries(carrier, voyage_id, build_position())
    get_json(carrier.post(f"/voyages/{voyage_id}/complete"))

    clock.advance_and_run_jobs(timedelta(hours=7))

    assert list_notification_kinds(carrier) == []
