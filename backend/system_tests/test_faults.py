"""One workload runs while processes are killed. Each test then checks one invariant."""

import json
import time
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest

from system_tests.support.client import create_admin
from system_tests.support.processes import wait_until
from system_tests.support.workload import BOOKING_QUANTITY_T, Trader, publish_voyage

TRADER_COUNT = 6
OUTAGE_SECONDS = 2


@pytest.fixture(scope="module")
def traders(installed_cluster, pytestconfig):
    cluster = installed_cluster
    operation_count = pytestconfig.getoption("--operation-count")
    carrier = create_admin(cluster)
    # The voyage fills up near the end, so that confirmations compete for its last tonnes.
    voyage_id = publish_voyage(carrier, operation_count // 24 * BOOKING_QUANTITY_T)
    traders = [Trader(carrier, voyage_id, seed) for seed in range(TRADER_COUNT)]
    victims = [cluster.apis[0], cluster.worker, cluster.redis, cluster.mysql]
    stop_event = Event()

    with ThreadPoolExecutor(TRADER_COUNT) as executor:
        futures = [executor.submit(trader.run_until, stop_event) for trader in traders]

        def wait_for_operations(count):
            wait_until(
                lambda: (
                    sum(trader.operation_count for trader in traders) >= count
                    or any(future.done() for future in futures)
                ),
                timeout_seconds=600,
            )

        try:
            for index, victim in enumerate(victims, start=1):
                wait_for_operations(operation_count * index // (len(victims) + 2))
                victim.kill()
                time.sleep(OUTAGE_SECONDS)
                victim.start()
            wait_for_operations(operation_count)
        finally:
            stop_event.set()
    for future in futures:
        future.result()
    return traders


@pytest.mark.parametrize(
    ("table", "owner_column"),
    [("cargo_orders", "org_id"), ("position_reports", "voyage_id"), ("sof_entries", "voyage_id")],
)
def test_acknowledged_rows_exist_exactly_once(cluster, traders, table, owner_column):
    owner_ids = (traders[0].voyage_id, *(trader.shipper.org_id for trader in traders))
    expected = [row_id for trader in traders for row_id in trader.ids_by_table[table]]

    rows = cluster.execute_sql(
        f"SELECT id FROM {table} WHERE {owner_column} IN :ids", ids=owner_ids
    )

    assert sorted(row_id for (row_id,) in rows) == sorted(expected)


def test_bookings_have_their_acknowledged_status(cluster, traders):
    expected = {key: value for trader in traders for key, value in trader.booking_statuses.items()}

    rows = cluster.execute_sql(
        "SELECT id, status FROM bookings WHERE voyage_id = :id", id=traders[0].voyage_id
    )

    assert dict(rows) == expected


def test_wallets_hold_the_acknowledged_amounts(cluster, traders):
    rows = cluster.execute_sql("SELECT org_id, balance, held FROM wallets")

    assert {(trader.shipper.org_id, trader.balance, trader.held) for trader in traders} <= set(rows)


def test_ledger_audit_passes(cluster, traders):
    result = cluster.run_flask_command("ledger", "audit")

    assert result.returncode == 0, result.stderr


def test_voyage_is_not_overbooked(traders):
    statuses = [status for trader in traders for status in trader.booking_statuses.values()]

    voyage = traders[0].carrier.fetch_json("GET", f"/voyages/{traders[0].voyage_id}")

    paid_t = statuses.count("deposit_paid") * BOOKING_QUANTITY_T
    assert 0 < paid_t == voyage["bookedT"] <= voyage["capacityT"]


def test_every_notification_is_delivered(cluster, traders):
    wait_until(lambda: not cluster.execute_sql("SELECT 1 FROM outbox_messages LIMIT 1"))

    stored = Counter(cluster.execute_sql("SELECT user_id, title, body FROM notifications"))
    lines = cluster.push_log_path.read_text(encoding="utf-8").splitlines()

    assert stored
    assert stored <= Counter(tuple(json.loads(line)) for line in lines)
