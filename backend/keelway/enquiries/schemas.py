from datetime import datetime
from typing import Annotated

from pydantic import Field

from keelway.accounts.anonymous_user import AuthorName
from keelway.bookings.models import BookingRole
from keelway.core.money import Currency
from keelway.core.pagination import Page, PageQuery
from keelway.core.schemas import (
    DecimalNumber,
    DecimalString,
    EntityId,
    Instant,
    LongText,
    PositiveMoney,
    RequestModel,
    ResponseModel,
    Tonnes,
)
from keelway.core.sockets import declare_socket_payload
from keelway.enquiries.access import EnquiryAction
from keelway.enquiries.models import EnquiryBox, EnquiryMessageKind, EnquiryStatus
from keelway.enquiries.quote_status import QuoteStatus
from keelway.organizations.schemas import OrganizationSummary
from keelway.ports.itinerary import ItineraryResponse
from keelway.voyages.laytime_terms import LaytimeTerms
from keelway.voyages.schemas import DepositPercentage


class EnquiryMessageRequest(RequestModel):
    text: Annotated[LongText, Field(min_length=1)]


class EnquiryRequest(EnquiryMessageRequest):
    """Names `voyageId` or `vesselId`. If that is the caller's own, it is offered on the cargo."""

    voyage_id: EntityId | None = None
    vessel_id: EntityId | None = None
    cargo_order_id: EntityId | None = None


class EnquiryCargoRequest(RequestModel):
    cargo_order_id: EntityId


class QuoteRequest(RequestModel):
    rate: PositiveMoney
    currency: Currency
    quantity_t: Tonnes
    deposit_pct: DepositPercentage | None = Field(
        default=None,
        description="Only the carrier sets it. Defaults to the last quote's, then the voyage's.",
    )
    terms: LongText | None = None
    laytime_terms: LaytimeTerms | None = None
    expires_at: Instant


class EnquiryQuery(PageQuery):
    box: EnquiryBox = EnquiryBox.INBOX


class QuoteDefaultsResponse(ResponseModel):
    """The initial values of the next quote: the last quote's, else the listing's."""

    rate: DecimalString | None
    currency: Currency | None
    quantity_t: DecimalNumber | None
    deposit_pct: DecimalNumber
    terms: str | None
    laytime_terms: LaytimeTerms | None


class QuoteResponse(ResponseModel):
    id: str
    enquiry_id: str
    org_id: str
    status: QuoteStatus
    rate: DecimalString
    previous_rate: DecimalString | None
    currency: Currency
    quantity_t: DecimalNumber
    freight_amount: DecimalString
    deposit_pct: DecimalNumber
    terms: str | None
    laytime_terms: LaytimeTerms | None
    expires_at: datetime


@declare_socket_payload("enquiry:message")
class EnquiryMessageResponse(ResponseModel):
    id: str
    enquiry_id: str
    kind: EnquiryMessageKind
    org_id: str
    author_id: str
    author_name: AuthorName | None
    text: str
    quote: QuoteResponse | None
    sent_at: datetime


class EnquiryMessagePage(Page[EnquiryMessageResponse]):
    pass


class _EnquiryFields(ResponseModel):
    id: str
    status: EnquiryStatus
    counterparty: OrganizationSummary
    vessel_name: str
    commodity: str | None
    quantity_t: DecimalNumber | None = Field(description="Of the cargo order")
    booking_id: str | None = Field(description="Set once a quote is accepted")


class EnquiryResponse(_EnquiryFields):
    from_org_id: str
    to_org_id: str
    role: BookingRole = Field(description="The side of the caller's organization")
    vessel_id: str
    voyage_id: str | None
    cargo_order_id: str | None
    itinerary: ItineraryResponse | None = Field(description="Of the voyage, else the cargo order")
    latest_quote: QuoteResponse | None
    quote_defaults: QuoteDefaultsResponse
    allowed_actions: list[EnquiryAction]


class EnquirySummary(_EnquiryFields):
    last_message_kind: EnquiryMessageKind
    last_message_text: str = Field(description="Truncated for a preview")
    last_message_at: datetime
    is_last_message_own: bool
    rate: DecimalString | None = Field(description="Of the latest quote")
    currency: Currency | None
    is_awaiting_answer: bool = Field(description="The counterparty's quote has not expired")
    unread_count: int


class EnquiryPage(Page[EnquirySummary]):
    pass


class EnquiryUnreadResponse(ResponseModel):
    """The caller's unread messages in each list."""

    inbox: int = 0
    sent: int = 0
