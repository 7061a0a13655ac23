import re
from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, Field

from keelway.core.errors import InvalidValueError
from keelway.core.i18n import _
from keelway.core.money import Currency
from keelway.core.pagination import Page, PageQuery
from keelway.core.schemas import (
    CalendarDate,
    DecimalString,
    EntityId,
    Name,
    PositiveMoney,
    RequestModel,
    ResponseModel,
)
from keelway.wallet.models import (
    ZERO,
    PaymentMethod,
    TransactionDirection,
    TransactionStatus,
    TransactionType,
)


def _normalize_account_number(value: str) -> str:
    compact = re.sub(r"[\s.-]", "", value)
    if not re.fullmatch(r"[A-Za-z0-9]{4,34}", compact):
        raise InvalidValueError(_("Enter an IBAN or account number of 4 to 34 letters and digits."))
    return compact.upper()


class WalletAction(StrEnum):
    TOP_UP = "top_up"
    WITHDRAW = "withdraw"
    SET_DEFAULT = "set_default"


class WalletResponse(ResponseModel):
    id: str
    currency: Currency
    is_default: bool
    balance: DecimalString = ZERO
    held: DecimalString = ZERO
    reserved: DecimalString = ZERO
    deposit_count: int = 0


class WalletPage(Page[WalletResponse]):
    top_up_methods: list[PaymentMethod]
    allowed_actions: list[WalletAction]


class DefaultWalletRequest(RequestModel):
    currency: Currency


class HeldDepositQuery(PageQuery):
    currency: Currency | None = None


class HeldDepositResponse(ResponseModel):
    booking_id: str
    booking_reference: str
    carrier_name: str
    held_amount: DecimalString
    currency: Currency
    held_at: datetime


class HeldDepositPage(Page[HeldDepositResponse]):
    pass


class TopUpRequest(RequestModel):
    amount: PositiveMoney
    currency: Currency
    method: PaymentMethod


class WithdrawalRequest(RequestModel):
    amount: PositiveMoney
    currency: Currency
    account_name: Name
    account_number: Annotated[str, Field(max_length=64), AfterValidator(_normalize_account_number)]


class TransactionCategory(StrEnum):
    DEPOSITS = "deposits"
    TOP_UPS = "top_ups"
    PAYMENTS = "payments"
    WITHDRAWALS = "withdrawals"


class TransactionQuery(PageQuery):
    currency: Currency | None = None
    category: TransactionCategory | None = None
    status: TransactionStatus | None = None
    booking_id: EntityId | None = None


class StatementQuery(RequestModel):
    from_date: CalendarDate | None = None
    to_date: CalendarDate | None = None


class TransactionSummaryResponse(ResponseModel):
    id: str
    wallet_id: str
    type: TransactionType
    direction: TransactionDirection
    amount: DecimalString
    currency: Currency
    status: TransactionStatus
    at: datetime
    booking_id: str | None
    booking_reference: str | None
    method: PaymentMethod | None
    provider_ref: str | None
    card_last_digits: str | None


class TransactionPage(Page[TransactionSummaryResponse]):
    pass


class TransactionResponse(TransactionSummaryResponse):
    counterparty_name: str | None
    account_name: str | None
    account_last_digits: str | None
    rejection_reason: str | None
    resolved_at: datetime | None
    # Set for a pending card top-up, and only for a member who may pay.
    checkout_url: str | None
    return_url: str | None
    # Set for a pending bank transfer.
    bank_transfer_instructions: str | None
