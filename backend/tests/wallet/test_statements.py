import csv
import io
from datetime import timedelta

from keelway.wallet.withdrawals import reject_withdrawal
from tests.support.application import call_service
from tests.support.client import get_json
from tests.wallet.factories import create_top_up, create_withdrawal, fund_wallet


def request_statement(client, **query):
    wallet_id = get_json(client.get("/wallets"))["items"][0]["id"]
    return client.get(f"/wallets/{wallet_id}/statement", **query)


def read_statement(client, **query):
    content = request_statement(client, **query).data.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(content)))


def test_statement_has_a_row_per_posting_with_running_totals(admin):
    fund_wallet(admin, "1000")
    create_top_up(admin)
    call_service(reject_withdrawal, create_withdrawal(admin, "600.50")["id"], None, "Closed")

    rows = read_statement(admin)

    assert [(row["Type"], row["Amount"], row["Balance"], row["Reserved"]) for row in rows] == [
        ("Top-up", "1000.00", "1000.00", "0.00"),
        ("Withdrawal", "-600.50", "399.50", "600.50"),
        ("Withdrawal rejected", "600.50", "1000.00", "0.00"),
    ]


def test_period_starts_from_the_earlier_balance(admin, clock):
    for amount in ["100", "20", "3"]:
        fund_wallet(admin, amount)
        clock.offset += timedelta(days=1)
    day = (clock.get_now() - timedelta(days=2)).date().isoformat()

    [row] = read_statement(admin, fromDate=day, toDate=day)

    assert (row["Amount"], row["Balance"]) == ("20.00", "120.00")


def test_reversed_period_is_refused(admin):
    assert request_statement(admin, fromDate="2027-02-02", toDate="2027-02-01").status_code == 422


def test_account_name_is_not_a_formula(admin):
    fund_wallet(admin, "1000")
    create_withdrawal(admin, accountName="=1+1")

    assert read_statement(admin)[-1]["Counterparty"] == "'=1+1"


def test_unopened_default_wallet_has_an_empty_statement(admin):
    assert request_statement(admin).mimetype == "text/csv"
    assert read_statement(admin) == []
