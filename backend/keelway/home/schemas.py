from datetime import date, datetime
from enum import StrEnum

from pydantic import Field

from keelway.core.money import Currency
from keelway.core.schemas import DecimalNumber, DecimalString, ResponseModel
from keelway.ports.schemas import PortDetails
from keelway.tracking.schemas import TrackingResponse
from keelway.voyages.models import VoyageStatus


class HomeActionKind(StrEnum):
    CONFIRM_BOOKING = "confirm_booking"
    PAY_DEPOSIT = "pay_deposit"
    ANSWER_CANCELLATION = "answer_cancellation"
    ANSWER_ENQUIRY = "answer_enquiry"
    ANSWER_QUOTE = "answer_quote"
    REVIEW_STATEMENT = "review_statement"
    ANSWER_DISPUTE = "answer_dispute"
    PAY_STATEMENT_REFUND = "pay_statement_refund"
    REPORT_POSITION = "report_position"


class HomeAction(ResponseModel):
    kind: HomeActionKind
    record_id: str = Field(description="An enquiry, a position's voyage, or a booking")
    vessel_name: str
    counterparty_name: str | None = None
    quantity_t: DecimalNumber | None = None
    amount: DecimalString | None = Field(default=None, description="A deposit or a quoted rate")
    currency: Currency | None = None
    due_at: datetime | None = None


class HomeVoyage(ResponseModel):
    id: str
    status: VoyageStatus
    is_own: bool
    vessel_name: str
    load_port_details: PortDetails
    discharge_port_details: PortDetails
    laycan_start: date
    laycan_end: date
    position_reported_at: datetime | None
    eta_at: datetime | None


class HomeResponse(ResponseModel):
    open_booking_count: int
    active_voyage_count: int
    unread_count: int
    balance: DecimalString = Field(description="Of the default wallet")
    currency: Currency
    has_vessel: bool
    has_voyage: bool = Field(description="Whether it owns a voyage that is not a draft")
    has_cargo_order: bool
    has_teammate: bool = Field(description="Whether a second member has joined or is invited")
    voyages: list[HomeVoyage] = Field(description="Those in progress, or else the next one")
    actions: list[HomeAction] = Field(description="For this role, earliest deadline first")


class HomeTrackingResponse(ResponseModel):
    tracking: TrackingResponse | None = Field(description="Null if no voyage is in progress")
