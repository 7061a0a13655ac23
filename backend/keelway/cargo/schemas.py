from decimal import Decimal
from enum import StrEnum

from pydantic import Field

from keelway.cargo.models import CargoOrderStatus, CargoVisibility
from keelway.core.money import Currency
from keelway.core.pagination import Page, PageQuery
from keelway.core.schemas import DecimalNumber, DecimalString, Name, PositiveMoney, Tonnes
from keelway.core.shipping import Packaging
from keelway.core.status_events import StatusEventResponse
from keelway.organizations.schemas import OrganizationSummary
from keelway.ports.itinerary import ItineraryPatch, ItineraryRequest, ItineraryResponse


class CargoOrderRequest(ItineraryRequest):
    commodity: Name
    quantity_t: Tonnes
    packaging: Packaging
    target_rate: PositiveMoney | None = None
    currency: Currency = Currency.USD
    visibility: CargoVisibility = CargoVisibility.PRIVATE


class CargoOrderPatch(ItineraryPatch):
    """Only the fields that are present change."""

    commodity: Name = Field(default_factory=str)
    quantity_t: Tonnes = Field(default_factory=Decimal)
    packaging: Packaging = Field(default_factory=lambda: Packaging.BULK)
    target_rate: PositiveMoney | None = None
    currency: Currency = Field(default_factory=lambda: Currency.USD)
    visibility: CargoVisibility = Field(default_factory=lambda: CargoVisibility.PRIVATE)


class CargoOrderGroup(StrEnum):
    OPEN = "open"
    SHIPPING = "shipping"
    DRAFT = "draft"
    PAST = "past"


class CargoOrderQuery(PageQuery):
    group: CargoOrderGroup | None = Field(
        default=None, description="`shipping` is booked or in transit"
    )


class CargoOrderAction(StrEnum):
    EDIT = "edit"
    OPEN = "open"
    CLOSE = "close"
    REOPEN = "reopen"
    DUPLICATE = "duplicate"
    REPOST = "repost"
    CANCEL = "cancel"
    BOOK = "book"
    OFFER_VESSEL = "offer_vessel"


class CargoOrderSummary(ItineraryResponse):
    """What everyone who can see the order may know."""

    id: str
    org_id: str
    commodity: str
    quantity_t: DecimalNumber
    packaging: Packaging
    status: CargoOrderStatus


class CargoOrderListItem(CargoOrderSummary):
    organization: OrganizationSummary
    booked_t: DecimalNumber
    reposted_t: DecimalNumber
    remaining_t: DecimalNumber
    # Null for another organization unless the order is on the Market.
    target_rate: DecimalString | None
    currency: Currency
    visibility: CargoVisibility
    is_on_market: bool = False
    is_route_fixed: bool
    is_own: bool = False
    allowed_actions: list[CargoOrderAction] = Field(default_factory=list)


class CargoOrderResponse(CargoOrderListItem):
    # Empty for another organization.
    status_events: list[StatusEventResponse] = Field(default_factory=list)


class CargoOrderPage(Page[CargoOrderListItem]):
    pass
