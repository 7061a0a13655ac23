from datetime import date
from enum import StrEnum

from pydantic import Field, ValidationInfo, field_validator

from keelway.core.errors import InvalidValueError
from keelway.core.i18n import _
from keelway.core.money import Currency
from keelway.core.pagination import Page, PageQuery
from keelway.core.schemas import (
    CalendarDate,
    DecimalNumber,
    DecimalString,
    EntityId,
    Name,
    RequestModel,
    ResponseModel,
    Tonnes,
)
from keelway.core.shipping import Packaging, VesselType
from keelway.market.models import ListingKind, MarketTab
from keelway.ports.schemas import PortCode, PortSummary


class MarketSort(StrEnum):
    LAYCAN = "laycan"
    RATE = "rate"
    NEWEST = "newest"


class MarketFilters(RequestModel):
    text: str | None = Field(default=None, max_length=100)
    load_port: PortCode | None = None
    discharge_port: PortCode | None = None
    near_port: PortCode | None = Field(default=None, description="Compared with the load port.")
    radius_nm: int = Field(default=500, ge=1, le=3000)
    date_from: CalendarDate | None = None
    date_to: CalendarDate | None = None
    vessel_type: VesselType | None = None
    packaging: Packaging | None = None
    min_dwt: Tonnes | None = None
    max_dwt: Tonnes | None = None
    min_quantity_t: Tonnes | None = None
    max_quantity_t: Tonnes | None = None
    vessel_id: EntityId | None = None
    sort: MarketSort = MarketSort.LAYCAN

    @field_validator("date_to")
    @classmethod
    def validate_date_order(cls, date_to: date | None, info: ValidationInfo) -> date | None:
        date_from = info.data.get("date_from")
        if date_to and date_from and date_to < date_from:
            raise InvalidValueError(_("The last day can’t be before the first."))
        return date_to


class MarketQuery(MarketFilters, PageQuery):
    pass


class ListingPort(ResponseModel):
    """Has no coordinates or time zone, which would take a page over 4 KB."""

    code: str
    name: str
    country: str


class ListingCard(ResponseModel):
    id: str
    kind: ListingKind
    org_id: str
    voyage_id: str | None = None
    vessel_id: str | None = None
    cargo_order_id: str | None = None
    title: str = Field(description="The vessel's name, or the commodity.")
    vessel_type: VesselType | None = None
    dwt: DecimalNumber | None = None
    packaging: Packaging | None = None
    load_port: str | None = Field(default=None, description="For a vessel, its open port.")
    load_port_details: ListingPort | None = None
    discharge_port: str | None = None
    discharge_port_details: ListingPort | None = None
    distance_nm: float | None = None
    laycan_start: date | None = None
    laycan_end: date | None = None
    total_t: DecimalNumber
    available_t: DecimalNumber
    rate_per_t: DecimalString | None = None
    currency: Currency | None = None


class ListingResponse(ListingCard):
    organization_name: str
    is_verified: bool


class ListingPage(Page[ListingResponse]):
    pass


class SavedSearchRequest(RequestModel):
    name: Name
    tab: MarketTab
    filters: MarketFilters


class SavedSearchPatch(RequestModel):
    name: Name


class SavedFilters(ResponseModel):
    text: str | None = None
    load_port: str | None = None
    discharge_port: str | None = None
    near_port: str | None = None
    radius_nm: int
    date_from: date | None = None
    date_to: date | None = None
    vessel_type: VesselType | None = None
    packaging: Packaging | None = None
    min_dwt: float | None = None
    max_dwt: float | None = None
    min_quantity_t: float | None = None
    max_quantity_t: float | None = None
    sort: MarketSort


class SavedSearchResponse(ResponseModel):
    id: str
    name: str
    tab: MarketTab
    filters: SavedFilters
    ports: list[PortSummary] = Field(description="The ports that `filters` names.")


class SavedSearchPage(Page[SavedSearchResponse]):
    pass
