from datetime import datetime

from pydantic import Field

from keelway.core.money import Currency
from keelway.core.schemas import DecimalNumber, DecimalString, ResponseModel
from keelway.laytime.calculator import LaytimeStatus
from keelway.laytime.periods import LaytimeReason
from keelway.ports.schemas import PortSummary
from keelway.sof.models import PortCall, SofEventType
from keelway.voyages.laytime_terms import LaytimeTerms


class LaytimeBalance(ResponseModel):
    """The vessel's times, rounded to the second."""

    allowed_seconds: int
    used_seconds: int
    remaining_seconds: int
    demurrage_seconds: int
    despatch_seconds: int


class LaytimePeriodResponse(ResponseModel):
    starts_at: datetime
    ends_at: datetime
    reason: LaytimeReason
    counted_pct: float
    counted_seconds: int
    is_on_demurrage: bool


class LaytimePortCallSummary(ResponseModel):
    port_call: PortCall
    status: LaytimeStatus
    balance: LaytimeBalance = Field(description="Under reversible terms, that of both ports.")
    missing_events: list[SofEventType]


class LaytimePortCallResponse(LaytimePortCallSummary):
    port: PortSummary
    commences_at: datetime | None
    used_seconds: int = Field(description="The time counted at this port alone.")
    periods: list[LaytimePeriodResponse]


class LaytimeResponse(ResponseModel):
    reference: str
    voyage_id: str
    currency: Currency
    terms: LaytimeTerms | None
    quantity_t: DecimalNumber
    share_pct: float = Field(description="The booking's share of the voyage's tonnes.")
    demurrage_amount: DecimalString
    despatch_amount: DecimalString
    is_final: bool
    calculated_at: datetime
    port_calls: list[LaytimePortCallResponse] = Field(
        description="Empty unless the booking is live and has laytime terms."
    )


class BookingLaytimeSummary(ResponseModel):
    booking_id: str
    reference: str
    is_reversible: bool
    port_calls: list[LaytimePortCallSummary]


class VoyageLaytimeResponse(ResponseModel):
    bookings: list[BookingLaytimeSummary]
