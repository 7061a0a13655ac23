from dataclasses import replace
from datetime import timedelta
from functools import partial

import pytest

from dev.payment_gateway import FakePaymentGateway
from keelway.core.errors import ConflictError, NotFoundError
from keelway.integrations.payments import PaymentGatewayError
from keelway.wallet.tasks import poll_pending_card_top_ups
from keelway.wallet.top_ups import confirm_bank_transfer, reject_bank_transfer
from tests.organizations.factories import create_member
from tests.support.application import call_service, get_app
from tests.support.client import get_error, get_json
from tests.support.concurrency import run_in_parallel
from tests.wallet.factories import (
    create_top_up,
    get_balance_and_held,
    list_notification_kinds,
    set_gateway_status,
)

CARD_BODY = {"amount": "500.00", "currency": "USD", "method": "card"}


def get_transaction(client, transaction):
    return get_json(client.get(f"/transactions/{transaction['id']}"))


def raise_gateway_error(*_arguments):
    raise PaymentGatewayError


def test_card_top_up_credits_nothing_before_the_gateway_reports(admin):
    top_up = create_top_up(admin)

    get_app().test_client().get(top_up["returnUrl"], query_string={"status": "succeeded"})

    assert get_transaction(admin, top_up)["status"] == "pending"
    assert top_up["checkoutUrl"].endswith(top_up["providerRef"])
    assert get_balance_and_held(admin) == ("0.00", "0.00")


@pytest.mark.parametrize(("status", "balance"), [("succeeded", "500.00"), ("failed", "0.00")])
def test_reading_a_pending_top_up_applies_the_gateway_result(admin, status, balance):
    top_up = create_top_up(admin)
    set_gateway_status(top_up, status)

    result = get_transaction(admin, top_up)

    assert (result["status"], result["checkoutUrl"]) == (status, None)
    assert get_balance_and_held(admin) == (balance, "0.00")
    assert list_notification_kinds(admin) == [f"payment.top_up_{status}"]


def test_job_credits_a_top_up_that_nobody_reads(admin, clock):
    set_gateway_status(create_top_up(admin), "succeeded")

    clock.advance_and_run_jobs(timedelta(minutes=1))

    assert get_balance_and_held(admin) == ("500.00", "0.00")


def test_gateway_result_delivered_in_parallel_credits_once(admin):
    top_up = create_top_up(admin)
    set_gateway_status(top_up, "succeeded")
    read = partial(get_transaction, admin, top_up)

    results = run_in_parallel([read] * 8 + [partial(call_service, poll_pending_card_top_ups)] * 2)

    assert {result["status"] for result in results[:8]} == {"succeeded"}
    assert get_balance_and_held(admin) == ("500.00", "0.00")
    assert list_notification_kinds(admin) == ["payment.top_up_succeeded"]


def test_top_up_stays_pending_while_the_gateway_is_down(admin, monkeypatch):
    top_up = create_top_up(admin)
    monkeypatch.setattr(FakePaymentGateway, "fetch_result", raise_gateway_error)

    assert get_transaction(admin, top_up)["status"] == "pending"


def test_no_top_up_is_created_while_the_gateway_is_down(admin, monkeypatch):
    monkeypatch.setattr(FakePaymentGateway, "create_checkout", raise_gateway_error)

    assert get_error(admin.post("/top-ups", CARD_BODY)) == (503, "unavailable")
    assert get_json(admin.get("/transactions"))["items"] == []


def test_card_is_unavailable_without_a_gateway(admin, monkeypatch):
    extensions = get_app().extensions
    integrations = replace(extensions["integrations"], payment_gateway=None)
    monkeypatch.setitem(extensions, "integrations", integrations)

    assert get_json(admin.get("/wallets"))["topUpMethods"] == ["bank_transfer"]
    assert get_error(admin.post("/top-ups", CARD_BODY)) == (422, "method_unavailable")


def test_viewer_gets_no_checkout_url(admin):
    top_up = create_top_up(admin)

    assert get_transaction(create_member(admin, "viewer"), top_up)["checkoutUrl"] is None


def test_repeated_idempotency_key_returns_the_first_top_up(admin):
    send = partial(admin.post, "/top-ups", CARD_BODY, headers={"Idempotency-Key": "key-1"})

    assert get_json(send()) == get_json(send())


@pytest.mark.parametrize("amount", ["0", "-5", "1.005", "1000000000000000", "NaN", "ten"])
def test_invalid_amount_is_refused(admin, amount):
    response = admin.post("/top-ups", {**CARD_BODY, "amount": amount})

    assert (response.status_code, list(response.json["fields"])) == (422, ["amount"])


def test_pending_top_ups_count_towards_the_wallet_limit(admin):
    create_top_up(admin, "999999999999999.99")

    assert get_error(admin.post("/top-ups", CARD_BODY)) == (409, "wallet_limit_exceeded")


def test_bank_transfer_is_pending_with_instructions_and_a_reference(admin, clock):
    top_up = create_top_up(admin, method="bank_transfer")
    clock.advance_and_run_jobs(timedelta(days=1))

    result = get_transaction(admin, top_up)

    assert result["status"] == "pending"
    assert result["bankTransferInstructions"] == "Pay to account 12345678"
    assert result["providerRef"].startswith("KW")


def test_bank_transfer_is_confirmed_once(admin):
    top_up = create_top_up(admin, method="bank_transfer")
    call_service(confirm_bank_transfer, top_up["id"], None)

    with pytest.raises(ConflictError):
        call_service(confirm_bank_transfer, top_up["id"], None)
    assert get_balance_and_held(admin) == ("500.00", "0.00")


def test_rejected_bank_transfer_shows_the_reason(admin):
    top_up = create_top_up(admin, method="bank_transfer")

    call_service(reject_bank_transfer, top_up["id"], None, "Nothing arrived")

    result = get_transaction(admin, top_up)
    assert (result["status"], result["rejectionReason"]) == ("failed", "Nothing arrived")


def test_back_office_cannot_confirm_a_card_top_up(admin):
    with pytest.raises(NotFoundError):
        call_service(confirm_bank_transfer, create_top_up(admin)["id"], None)
