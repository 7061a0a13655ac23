import pytest

from tests.back_office.factories import create_reviewer, list_decision_kinds
from tests.organizations.factories import create_admin
from tests.settlement.factories import create_statement, get_statement, get_wallets
from tests.support.concurrency import run_in_parallel
from tests.wallet.factories import (
    assert_ledger_is_consistent,
    create_top_up,
    create_withdrawal,
    fund_wallet,
    get_balance_and_held,
)


def create_transfer_path(admin, section):
    """Fund the wallet with 1,000, then request a withdrawal of 600 or a top-up of 500."""
    fund_wallet(admin, "1000")
    if section == "withdrawals":
        return f"/withdrawals/{create_withdrawal(admin)['id']}"
    return f"/top-ups/{create_top_up(admin, method='bank_transfer')['id']}"


def send_deposit_decision(reviewer, booking, **overrides):
    fields = {
        "revision": get_statement(booking)["revision"],
        "refund_amount": "500.00",
        "reason": "Per the log",
    }
    return reviewer.post(f"/deposits/{booking.id}", **fields | overrides)


@pytest.mark.parametrize(
    ("section", "action", "expected_balance", "expected_kind"),
    [
        ("withdrawals", "confirm", "400.00", "withdrawal_paid"),
        ("withdrawals", "reject", "1000.00", "withdrawal_rejected"),
        ("top-ups", "confirm", "1500.00", "top_up_confirmed"),
        ("top-ups", "reject", "1000.00", "top_up_rejected"),
    ],
)
def test_concurrent_transfer_decisions_apply_once(section, action, expected_balance, expected_kind):
    admin, first, second = create_admin(), create_reviewer(), create_reviewer()
    path = f"{create_transfer_path(admin, section)}/{action}"

    responses = run_in_parallel(
        [lambda: first.post(path, reason="Checked"), lambda: second.post(path, reason="Checked")]
    )

    assert sorted(response.status_code for response in responses) == [302, 409]
    assert get_balance_and_held(admin)[0] == expected_balance
    assert list_decision_kinds() == [expected_kind]
    assert_ledger_is_consistent()


@pytest.mark.parametrize("section", ["withdrawals", "top-ups"])
def test_transfer_is_listed_until_decided(section):
    path, reviewer = create_transfer_path(create_admin(), section), create_reviewer()
    assert path in reviewer.get(f"/{section}").text

    reviewer.post(f"{path}/confirm")

    assert path not in reviewer.get(f"/{section}").text
    assert f"{path}/confirm" not in reviewer.get(path).text


@pytest.mark.parametrize("section", ["withdrawals", "top-ups"])
def test_reviewer_cannot_decide_their_own_transfer(section):
    admin = create_admin()

    response = create_reviewer(admin).post(f"{create_transfer_path(admin, section)}/confirm")

    assert (response.status_code, list_decision_kinds()) == (403, [])


def test_card_top_up_cannot_be_confirmed():
    top_up = create_top_up(create_admin())

    assert create_reviewer().post(f"/top-ups/{top_up['id']}/confirm").status_code == 404


def test_dispute_shows_both_remarks():
    booking, reviewer = create_statement("referred"), create_reviewer()
    assert booking.id in reviewer.get("/deposits").text

    html = reviewer.get(f"/deposits/{booking.id}").text

    assert "It rained" in html
    assert "It did not" in html


def test_deposit_is_split_once():
    booking, first, second = create_statement("referred"), create_reviewer(), create_reviewer()

    responses = run_in_parallel(
        [
            lambda: send_deposit_decision(first, booking),
            lambda: send_deposit_decision(second, booking),
        ]
    )

    assert sorted(response.status_code for response in responses) == [302, 409]
    assert get_wallets(booking) == ("500.00", "0.00", "1500.00")
    assert "$500.00 returned" in first.get("/log").text


@pytest.mark.parametrize("amount", ["", "-1", "2000.01", "0.001", "NaN", "sNaN", "1,000"])
def test_invalid_refund_keeps_the_reason(amount):
    booking = create_statement("referred")

    response = send_deposit_decision(create_reviewer(), booking, refund_amount=amount)

    assert (response.status_code, list_decision_kinds()) == (422, [])
    assert "Per the log" in response.text


def test_decision_on_an_earlier_revision_is_refused():
    response = send_deposit_decision(create_reviewer(), create_statement("referred"), revision=0)

    assert (response.status_code, list_decision_kinds()) == (409, [])


@pytest.mark.parametrize("party", ["shipper", "carrier"])
def test_party_cannot_decide_the_deposit(party):
    booking = create_statement("referred")

    response = send_deposit_decision(create_reviewer(getattr(booking, party)), booking)

    assert response.status_code == 403
