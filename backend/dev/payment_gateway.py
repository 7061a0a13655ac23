"""A PaymentGateway whose results the developer chooses."""

import secrets
from decimal import Decimal
from pathlib import Path
from urllib.parse import quote

from pydantic import BaseModel

from keelway.core.errors import NotFoundError
from keelway.integrations.payments import Checkout, PaymentResult, PaymentStatus
from keelway.integrations.registry import get_integrations

CARD_LAST_DIGITS = "4242"


class FakePayment(BaseModel):
    amount: Decimal
    currency: str
    return_url: str
    status: PaymentStatus = "pending"


class FakePaymentGateway:
    """Keeps one file per payment in `directory`, so that payments survive a restart."""

    def __init__(self, directory: Path, public_url: str) -> None:
        self.directory = directory
        self.public_url = public_url

    def create_checkout(self, amount: Decimal, currency: str, return_url: str) -> Checkout:
        provider_ref = f"pay_{secrets.token_hex(8)}"
        payment = FakePayment(amount=amount, currency=currency, return_url=return_url)
        self._save_payment(provider_ref, payment)
        return Checkout(provider_ref, f"{self.public_url}/dev/payments/{provider_ref}")

    def fetch_result(self, provider_ref: str) -> PaymentResult:
        payment = self.find_payment(provider_ref)
        if payment is None:
            return PaymentResult("failed")
        return PaymentResult(payment.status, CARD_LAST_DIGITS)

    def find_payment(self, provider_ref: str) -> FakePayment | None:
        path = self._get_path(provider_ref)
        return FakePayment.model_validate_json(path.read_bytes()) if path.exists() else None

    def set_status(self, provider_ref: str, status: PaymentStatus) -> FakePayment:
        payment = self.find_payment(provider_ref)
        if payment is None:
            raise NotFoundError
        payment.status = status
        self._save_payment(provider_ref, payment)
        return payment

    def _get_path(self, provider_ref: str) -> Path:
        return self.directory / f"{quote(provider_ref, safe='')}.json"

    def _save_payment(self, provider_ref: str, payment: FakePayment) -> None:
        self.directory.mkdir(parents=True, exist_ok=True)
        # The rename is atomic, so a concurrent poll never reads a partial file.
        temporary_path = self.directory / f"{secrets.token_hex(8)}.tmp"
        temporary_path.write_text(payment.model_dump_json())
        temporary_path.replace(self._get_path(provider_ref))


def get_fake_gateway() -> FakePaymentGateway:
    gateway = get_integrations().payment_gateway
    assert isinstance(gateway, FakePaymentGateway), "payment_gateway must be the fake"
    return gateway
