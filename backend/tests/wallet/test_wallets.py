from decimal import Decimal
from functools import partial

import pytest

from keelway.organizations.service import get_organization
from keelway.wallet.deposits import hold_deposit, refund_deposit
from tests.organizations.factories import create_admin, create_member
from tests.support.application import call_service
from tests.support.client import get_json
from tests.support.concurrency import run_in_parallel
from tests.wallet.factories import (
    build_booking_parties,
    create_top_up,
    create_withdrawal,
    fund_wallet,
)


def list_wallets(client):
    return get_json(client.get("/wallets"))["items"]


@pytest.fixture
def _history(admin):
    fund_wallet(admin, "1000")
    fund_wallet(admin, "70", "EUR")
    carrier = create_admin()
    for booking_id, amount in [("booking-1", 100), ("booking-2", 200)]:
        parties = build_booking_parties(admin, carrier, booking_id)
        call_service(hold_deposit, parties, Decimal(amount))
    call_service(refund_deposit, "booking-1")
    create_withdrawal(admin, "50")


def test_default_wallet_keeps_its_id_when_it_opens(admin):
    [before] = list_wallets(admin)
    fund_wallet(admin, "10")
    [after] = list_wallets(admin)

    assert (before["currency"], before["balance"], after["balance"]) == ("USD", "0.00", "10.00")
    assert before["id"] == after["id"] == call_service(get_organization, admin.org_id).wallet_id


def test_parallel_first_uses_open_one_wallet(admin):
    run_in_parallel([partial(fund_wallet, admin, "10", "EUR")] * 6)

    balances = [(wallet["currency"], wallet["balance"]) for wallet in list_wallets(admin)]
    assert balances == [("USD", "0.00"), ("EUR", "60.00")]


def test_admin_chooses_another_default_wallet(admin):
    [previous] = list_wallets(admin)

    first, second = get_json(admin.put("/wallets/default", {"currency": "SGD"}))["items"]

    assert (first["currency"], first["isDefault"]) == ("SGD", True)
    assert second == {**previous, "isDefault": False}


@pytest.mark.parametrize(
    ("role", "expected"), [("manager", ["top_up", "withdraw"]), ("operator", []), ("viewer", [])]
)
def test_allowed_actions_follow_the_role(admin, role, expected):
    assert get_json(create_member(admin, role).get("/wallets"))["allowedActions"] == expected


@pytest.mark.usefixtures("_history")
def test_only_held_deposits_are_listed_and_counted(admin):
    [deposit] = get_json(admin.get("/deposits", currency="USD"))["items"]

    assert (deposit["bookingId"], deposit["heldAmount"]) == ("booking-2", "200.00")
    assert deposit["carrierName"] == "Heron Bulk Lines"
    assert list_wallets(admin)[0]["depositCount"] == 1


@pytest.mark.usefixtures("_history")
@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ({"currency": "EUR"}, ["topup"]),
        ({"category": "deposits"}, ["refund", "deposit_hold", "deposit_hold"]),
        ({"status": "pending"}, ["withdrawal"]),
        ({"bookingId": "booking-1"}, ["refund", "deposit_hold"]),
    ],
)
def test_transactions_are_filtered_and_newest_first(admin, query, expected):
    items = get_json(admin.get("/transactions", **query))["items"]

    assert [item["type"] for item in items] == expected


@pytest.mark.usefixtures("_history")
def test_another_organization_sees_nothing(admin):
    other = create_admin("Corvo Tankers")

    assert get_json(other.get("/transactions"))["items"] == []
    assert get_json(other.get("/deposits"))["items"] == []
    assert other.get(f"/transactions/{create_top_up(admin)['id']}").status_code == 404
    assert other.get(f"/wallets/{list_wallets(admin)[0]['id']}/statement").status_code == 404
