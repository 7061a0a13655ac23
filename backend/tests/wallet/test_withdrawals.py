from functools import partial

import pytest

from keelway.core.errors import ConflictError
from keelway.wallet.withdrawals import mark_withdrawal_paid, reject_withdrawal
from tests.organizations.factories import create_member
from tests.support.application import call_service
from tests.support.client import get_error, get_json
from tests.support.concurrency import run_in_parallel
from tests.wallet.factories import (
    build_withdrawal_body,
    create_withdrawal,
    fund_wallet,
    list_notification_kinds,
)


@pytest.fixture(autouse=True)
def _funded_wallet(admin):
    fund_wallet(admin, "1000")


def get_balance_and_reserved(client):
    wallet = get_json(client.get("/wallets"))["items"][0]
    return wallet["balance"], wallet["reserved"]


def test_request_reserves_the_amount(admin):
    assert create_withdrawal(admin)["status"] == "pending"
    assert get_balance_and_reserved(admin) == ("400.00", "600.00")


def test_response_has_only_the_end_of_the_account_number(admin):
    withdrawal = create_withdrawal(admin)

    assert withdrawal["accountLastDigits"] == "5432"
    assert "WEST" not in str(withdrawal)


def test_request_notifies_the_other_members_who_may_pay(admin):
    manager = create_member(admin, "manager")

    create_withdrawal(admin)

    assert list_notification_kinds(manager) == ["payment.withdrawal_requested"]
    assert list_notification_kinds(admin) == []


@pytest.mark.parametrize("overrides", [{"amount": "1000.01"}, {"currency": "EUR"}])
def test_request_above_the_balance_is_refused(admin, overrides):
    response = admin.post("/withdrawals", build_withdrawal_body(**overrides))

    assert get_error(response) == (409, "insufficient_balance")


@pytest.mark.parametrize("account_number", ["", "12", "=1+1234", "9" * 35])
def test_invalid_account_number_is_refused(admin, account_number):
    response = admin.post("/withdrawals", build_withdrawal_body(accountNumber=account_number))

    assert (response.status_code, list(response.json["fields"])) == (422, ["accountNumber"])


def test_parallel_requests_cannot_overdraw(admin):
    responses = run_in_parallel([partial(admin.post, "/withdrawals", build_withdrawal_body())] * 8)

    assert sorted(response.status_code for response in responses) == [201] + [409] * 7
    assert get_balance_and_reserved(admin) == ("400.00", "600.00")


def test_parallel_requests_with_one_idempotency_key_reserve_once(admin):
    body, headers = build_withdrawal_body("100"), {"Idempotency-Key": "key-1"}

    responses = run_in_parallel([partial(admin.post, "/withdrawals", body, headers=headers)] * 5)

    assert len({get_json(response)["id"] for response in responses}) == 1
    assert get_balance_and_reserved(admin) == ("900.00", "100.00")


def test_paid_withdrawal_leaves_the_wallet(admin):
    call_service(mark_withdrawal_paid, create_withdrawal(admin)["id"], None)

    assert get_balance_and_reserved(admin) == ("400.00", "0.00")
    assert list_notification_kinds(admin) == ["payment.withdrawal_paid"]


def test_rejected_withdrawal_returns_to_the_balance(admin):
    call_service(reject_withdrawal, create_withdrawal(admin)["id"], None, "Account closed")

    assert get_balance_and_reserved(admin) == ("1000.00", "0.00")
    assert list_notification_kinds(admin) == ["payment.withdrawal_rejected"]


def test_paid_withdrawal_cannot_be_rejected(admin):
    withdrawal_id = create_withdrawal(admin)["id"]
    call_service(mark_withdrawal_paid, withdrawal_id, None)

    with pytest.raises(ConflictError, match="status_changed"):
        call_service(reject_withdrawal, withdrawal_id, None, "Account closed")
