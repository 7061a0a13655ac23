from decimal import Decimal

from dev.payment_gateway import FakePaymentGateway

PUBLIC_URL = "https://keelway.example"


def test_result_survives_a_restart(tmp_path):
    gateway = FakePaymentGateway(tmp_path, PUBLIC_URL)
    checkout = gateway.create_checkout(Decimal(5), "USD", f"{PUBLIC_URL}/payments/return")
    gateway.set_status(checkout.provider_ref, "succeeded")

    result = FakePaymentGateway(tmp_path, PUBLIC_URL).fetch_result(checkout.provider_ref)

    assert result.status == "succeeded"


def test_unknown_payment_has_failed(tmp_path):
    assert FakePaymentGateway(tmp_path, PUBLIC_URL).fetch_result("pay_1").status == "failed"
