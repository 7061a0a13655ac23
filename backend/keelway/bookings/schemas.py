from datetime import date, datetime
from decimal import Decimal

from pydantic import Field

from keelway.bookings.actions import BookingAction
from keelway.bookings.models import BookingEndReason, BookingGroup, BookingRole, BookingStatus
from keelway.core.money import Currency
from keelway.core.pagination import Page, PageQuery
from keelway.core.schemas import (
    DecimalNumber,
    DecimalString,
    EntityId,
    LongText,
    PositiveMoney,
    RequestModel,
    ResponseModel,
    Tonnes,
)
from keelway.organizations.schemas import OrganizationSummary
from keelway.ports.schemas import PortDetails
from keelway.voyages.laytime_terms import LaytimeTerms


class BookingRequest(RequestModel):
    """Names either `voyageId` or `vesselId`."""

    voyage_id: EntityId | None = None
    vessel_id: EntityId | None = None
    cargo_order_id: EntityId
    quantity_t: Tonnes
    rate: PositiveMoney | None = Field(
        default=None,
        description="The proposed rate for a vessel, in the order's currency. "
        "Defaults to the order's target rate. Ignored for a voyage.",
    )


class BookingReasonRequest(RequestModel):
    reason: LongText | None = None


class BookingQuery(PageQuery):
    group: BookingGroup | None = None
    voyage_id: EntityId | None = None
    cargo_order_id: EntityId | None = None


class BookingSummary(ResponseModel):
    id: str
    reference: str
    status: BookingStatus
    role: BookingRole = Field(
        BookingRole.SHIPPER, description="The side of the caller's organization"
    )
    allowed_actions: list[BookingAction] = Field(default_factory=list)

    shipper_org_id: str
    shipper: OrganizationSummary
    carrier_org_id: str
    carrier: OrganizationSummary
    cargo_order_id: str
    commodity: str
    voyage_id: str
    vessel_id: str
    vessel_name: str
    load_port: str
    load_port_details: PortDetails
    discharge_port: str
    discharge_port_details: PortDetails
    laycan_start: date
    laycan_end: date

    quantity_t: DecimalNumber
    rate: DecimalString
    currency: Currency
    freight_amount: DecimalString = Field(
        default_factory=Decimal, description="Booked tonnes times the rate"
    )
    deposit_pct: DecimalNumber
    deposit_amount: DecimalString

    requested_at: datetime
    confirmed_at: datetime | None
    deposit_due_at: datetime | None
    deposit_paid_at: datetime | None
    cancellation_proposed_by: BookingRole | None
    end_reason: BookingEndReason | None


class BookingEventResponse(ResponseModel):
    status: BookingStatus
    at: datetime


class BookingResponse(BookingSummary):
    distance_nm: float
    laytime_terms: LaytimeTerms | None
    other_terms: str | None = Field(description="The `terms` text of the accepted quote")
    remark: str | None = Field(description="The `reason` that a party gave")
    timeline: list[BookingEventResponse] = Field(default_factory=list)


class BookingPage(Page[BookingSummary]):
    pass
