from dataclasses import dataclass
from decimal import Decimal
from typing import Literal, Protocol

PaymentStatus = Literal["pending", "succeeded", "failed"]


class PaymentGatewayError(Exception):
    """The gateway gave no answer. The payment's status is unknown, not failed."""


@dataclass(frozen=True)
class Checkout:
    provider_ref: str
    url: str


@dataclass(frozen=True)
class PaymentResult:
    status: PaymentStatus
    card_last_digits: str | None = None


class PaymentGateway(Protocol):
    """Takes card payments on a hosted page. Both methods raise PaymentGatewayError."""

    def create_checkout(self, amount: Decimal, currency: str, return_url: str) -> Checkout:
        """Create a page that charges `amount`, then redirects to `return_url`."""

    def fetch_result(self, provider_ref: str) -> PaymentResult:
        """Return the current result. `succeeded` and `failed` must be final."""
