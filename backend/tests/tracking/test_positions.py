from datetime import datetime, timedelta

import pytest

from keelway.tracking.track import MAX_TRACK_POINT_COUNT
from keelway.voyages.access import add_voyage_party
from tests.operations.factories import build_sof_entry, record_entries, send_entries
from tests.organizations.factories import create_admin
from tests.realtime.factories import connect_socket, join_voyage, read_events
from tests.support.application import call_service, record_statements
from tests.support.client import get_json
from tests.tracking.factories import NOW, build_report, create_sailed_voyage, get_tracking
from tests.voyages.factories import create_published_voyage

JUMP_DEG = 369 / 60


def get_voyage(client, voyage_id):
    return get_json(client.get(f"/voyages/{voyage_id}"))


def get_latest_lat(client, voyage_id):
    return get_voyage(client, voyage_id)["latestPosition"]["lat"]


def get_eta_speed_kn(tracking):
    reported_at = datetime.fromisoformat(tracking["latestPosition"]["reportedAt"])
    duration = datetime.fromisoformat(tracking["etaAt"]) - reported_at
    return tracking["remainingNm"] / (duration / timedelta(hours=1))


def test_latest_position_is_the_latest_reported_not_the_last_received(carrier, voyage_id):
    record_entries(carrier, voyage_id, build_report(1, 0), build_report(0.5, 180))
    record_entries(carrier, voyage_id, build_report(0, 360))

    assert get_latest_lat(carrier, voyage_id) == 1
    assert [lat for lat, _ in get_tracking(carrier, voyage_id)["track"][-3:]] == [0, 0.5, 1]


def test_jump_is_kept_and_flagged_but_moves_neither_marker_nor_eta(carrier, voyage_id):
    record_entries(carrier, voyage_id, build_report(0, 1))
    voyage, tracking = get_voyage(carrier, voyage_id), get_tracking(carrier, voyage_id)

    record_entries(carrier, voyage_id, build_report(JUMP_DEG, 0))

    reports = get_json(carrier.get(f"/voyages/{voyage_id}/positions"))["items"]
    assert [report["isFlagged"] for report in reports] == [True, False]
    assert get_voyage(carrier, voyage_id) == voyage
    assert get_tracking(carrier, voyage_id) == tracking | {"hasUnconfirmedJump": True}


@pytest.mark.parametrize(
    ("reports", "expected_lat"),
    [
        pytest.param([(0, 31), (6, 30), (6.05, 15)], 6.05, id="confirmed jump"),
        pytest.param([(0, 31), (6.05, 15), (6, 30)], 6.05, id="confirmed out of order"),
        pytest.param([(0, 31), (6, 30), (0.05, 15)], 0.05, id="refuted jump"),
        pytest.param([(0, 31), (6, 30), (-6, 15)], 0, id="two different jumps"),
        pytest.param([(0, 31), (6, 30), (6, 30)], 0, id="repeated jump"),
        pytest.param([(0, 30), (6, 30)], 0, id="jump at the same instant"),
        pytest.param([(0, 30), (6, 31)], 0, id="late jump before the first report"),
        pytest.param([(0, 900), (1, 0), (6, 1)], 1, id="late jump between reports"),
        pytest.param([(0, 60), (0.99, 0)], 0.99, id="59 kn"),
        pytest.param([(0, 60), (1.02, 0)], 0, id="61 kn"),
    ],
)
def test_jump_rule_across_batches(carrier, voyage_id, reports, expected_lat):
    for lat, minutes_ago in reports:
        record_entries(carrier, voyage_id, build_report(lat, minutes_ago))

    assert get_latest_lat(carrier, voyage_id) == expected_lat


def test_refuted_jump_inside_a_batch_stays_off_the_track(carrier, voyage_id):
    reports = [build_report(0.05, 15), build_report(JUMP_DEG, 30), build_report(0, 31)]

    record_entries(carrier, voyage_id, *reports)

    assert max(lat for lat, _ in get_tracking(carrier, voyage_id)["track"]) == 0.05


@pytest.mark.parametrize(("lat", "minutes_ago"), [(91, 0), (0, -60)])
def test_invalid_latitude_or_future_time_is_rejected(carrier, voyage_id, lat, minutes_ago):
    [result] = send_entries(carrier, voyage_id, build_report(lat, minutes_ago))

    assert result["status"] == "rejected"
    assert get_voyage(carrier, voyage_id)["latestPosition"] is None


@pytest.mark.parametrize(("speed_kn", "expected"), [(0, 0), (102.3, None), (-1, None)])
def test_zero_or_unavailable_speed_uses_the_planned_speed(carrier, voyage_id, speed_kn, expected):
    reports = [build_report(0, minutes, speedKn=speed_kn, courseDeg=360) for minutes in (300, 0)]

    record_entries(carrier, voyage_id, *reports)

    tracking = get_tracking(carrier, voyage_id)
    assert tracking["latestPosition"]["speedKn"] == expected
    assert tracking["latestPosition"]["courseDeg"] is None
    assert get_eta_speed_kn(tracking) == pytest.approx(12, abs=0.01)


def test_eta_uses_the_recent_speed_along_the_route(carrier, voyage_id):
    # The route runs about 26° east of north here, so 4° of latitude in 16 h make good 14 kn.
    record_entries(carrier, voyage_id, build_report(0, 960), build_report(4, 0))

    assert 13 < get_eta_speed_kn(get_tracking(carrier, voyage_id)) < 15


def test_distance_to_go_follows_the_route_across_the_antimeridian(carrier):
    voyage_id = create_sailed_voyage(carrier, loadPort="JPYOK", dischargePort="USLAX")

    record_entries(carrier, voyage_id, build_report(47, 0, lon=179.9))

    assert get_tracking(carrier, voyage_id)["remainingNm"] == pytest.approx(2850, rel=0.05)


def test_eta_appears_when_a_voyage_with_a_position_sails(carrier):
    voyage_id = create_published_voyage(carrier)["id"]
    record_entries(carrier, voyage_id, build_report(-24, 60, lon=-46.3))
    assert get_voyage(carrier, voyage_id)["etaAt"] is None

    record_entries(carrier, voyage_id, build_sof_entry("sailed"))

    assert datetime.fromisoformat(get_voyage(carrier, voyage_id)["etaAt"]) > NOW + timedelta(
        days=17
    )


def test_batch_emits_one_position_event(carrier, voyage_id):
    socket = connect_socket(carrier)
    join_voyage(socket, voyage_id)

    record_entries(carrier, voyage_id, build_report(0, 60), build_report(0.2, 0))

    assert [event["latestPosition"]["lat"] for event in read_events(socket, "position")] == [0.2]


@pytest.mark.parametrize("path", ["tracking", "positions"])
def test_party_without_cargo_on_the_voyage_cannot_track_it(voyage_id, path):
    enquirer = create_admin()
    call_service(add_voyage_party, voyage_id, enquirer.org_id)

    assert enquirer.get(f"/voyages/{voyage_id}/{path}").status_code == 404


def test_tracking_view_stays_flat_with_10000_positions(carrier, voyage_id):
    reports = [build_report(index / 300 - 20, 10_000 - index) for index in range(10_000)]
    record_entries(carrier, voyage_id, *reports[:2])
    with record_statements() as small_statements:
        get_tracking(carrier, voyage_id)
    for start in range(2, len(reports), 500):
        record_entries(carrier, voyage_id, *reports[start : start + 500])

    with record_statements() as statements:
        response = carrier.get(f"/voyages/{voyage_id}/tracking")

    assert len(statements) == len(small_statements)
    assert len(response.data) < 10_000
    assert len(response.json["track"]) > MAX_TRACK_POINT_COUNT / 3
    assert response.json["latestPosition"]["lat"] == reports[-1]["lat"]
