from datetime import datetime
from typing import Annotated

from pydantic import Field

from keelway.bookings.models import BookingRole
from keelway.core.money import Currency
from keelway.core.pagination import Page
from keelway.core.schemas import (
    DecimalNumber,
    DecimalString,
    LongText,
    Money,
    RequestModel,
    ResponseModel,
    Tonnes,
)
from keelway.settlement.actions import StatementAction
from keelway.settlement.models import (
    StatementEventKind,
    StatementLaytimeSource,
    StatementStatus,
    StatementTonnesSource,
)


class StatementActionRequest(RequestModel):
    revision: int = Field(description="The revision that the user saw. Any other gets a 409.")


class StatementRemarkRequest(StatementActionRequest):
    remark: Annotated[LongText, Field(min_length=1)]


class StatementAmendmentRequest(StatementRemarkRequest):
    loaded_t: Tonnes
    demurrage_amount: Money
    despatch_amount: Money


class StatementFiguresQuery(RequestModel):
    loaded_t: Tonnes | None = Field(
        default=None, description="Count laytime on these tonnes instead of the load tally"
    )


class StatementFigures(ResponseModel):
    loaded_t: DecimalNumber
    tonnes_source: StatementTonnesSource
    demurrage_amount: DecimalString
    despatch_amount: DecimalString
    laytime_source: StatementLaytimeSource


class StatementAmounts(StatementFigures):
    id: str
    booking_id: str
    status: StatementStatus
    revision: int
    issued_at: datetime
    paid_at: datetime | None
    is_paid_outside: bool

    freight_amount: DecimalString
    deposit_amount: DecimalString
    total_amount: DecimalString = Field(description="Freight + demurrage - despatch - deposit")
    payer: BookingRole | None
    payable_amount: DecimalString = Field(description="What `payer` pays besides the deposit")
    deposit_held_amount: DecimalString
    deposit_refundable_amount: DecimalString = Field(
        description="The part of the held deposit that a negative total returns to the shipper"
    )
    deposit_refunded_amount: DecimalString
    deposit_released_amount: DecimalString
    deposit_release_at: datetime | None


class StatementSummary(StatementAmounts):
    reference: str
    shipper_name: str
    carrier_name: str
    rate: DecimalString
    currency: Currency
    booked_t: DecimalNumber


class StatementEventResponse(ResponseModel):
    id: str
    kind: StatementEventKind
    role: BookingRole | None = Field(description="Null for a timer or the back office")
    revision: int
    loaded_t: DecimalNumber
    demurrage_amount: DecimalString
    despatch_amount: DecimalString
    amount: DecimalString | None = Field(description="An issue's total, or the money that moved")
    remark: str | None
    at: datetime


class StatementResponse(StatementSummary):
    role: BookingRole = Field(description="The side of the caller's organization")
    allowed_actions: list[StatementAction]
    history: list[StatementEventResponse] = Field(description="Oldest first")


class StatementPage(Page[StatementSummary]):
    pass
