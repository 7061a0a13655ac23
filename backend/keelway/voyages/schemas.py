from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from keelway.core.money import Currency
from keelway.core.pagination import Page, PageQuery
from keelway.core.schemas import (
    DecimalNumber,
    DecimalString,
    EntityId,
    PositiveMoney,
    ResponseModel,
    Tonnes,
)
from keelway.core.status_events import StatusEventResponse
from keelway.fleet.schemas import VesselSummary
from keelway.organizations.schemas import OrganizationSummary
from keelway.ports.itinerary import ItineraryPatch, ItineraryRequest, ItineraryResponse
from keelway.voyages.laytime_terms import LaytimeTerms
from keelway.voyages.models import DEFAULT_DEPOSIT_PCT, PositionSource, VoyageStatus

DepositPercentage = Annotated[DecimalNumber, Field(ge=0, le=50, decimal_places=2)]


class VoyageRequest(ItineraryRequest):
    vessel_id: EntityId
    capacity_t: Tonnes
    rate_per_t: PositiveMoney
    currency: Currency = Currency.USD
    deposit_pct: DepositPercentage = DEFAULT_DEPOSIT_PCT
    laytime_terms: LaytimeTerms | None = None


class VoyagePatch(ItineraryPatch):
    """Only the fields that are present change."""

    vessel_id: EntityId = Field(default_factory=str)
    capacity_t: Tonnes = Field(default_factory=Decimal)
    rate_per_t: PositiveMoney = Field(default_factory=Decimal)
    currency: Currency = Field(default_factory=lambda: Currency.USD)
    deposit_pct: DepositPercentage = Field(default_factory=Decimal)
    laytime_terms: LaytimeTerms | None = None


class VoyageGroup(StrEnum):
    CURRENT = "current"
    ACTIVE = "active"
    UNDERWAY = "underway"
    UPCOMING = "upcoming"
    DRAFT = "draft"
    PAST = "past"


class VoyageQuery(PageQuery):
    group: VoyageGroup | None = Field(
        default=None, description="`active` is upcoming or underway, and `current` adds drafts"
    )
    vessel_id: EntityId | None = None
    is_own: bool | None = Field(default=None, description="Whether the caller is the carrier")


class VoyageAction(StrEnum):
    EDIT = "edit"
    PUBLISH = "publish"
    CLOSE = "close"
    REOPEN = "reopen"
    DUPLICATE = "duplicate"
    CANCEL = "cancel"
    # Record SOF, tally, stowage, positions and the IFS Plan.
    OPERATE = "operate"
    COMPLETE = "complete"
    BOOK = "book"
    ENQUIRE = "enquire"


class LatestPositionResponse(ResponseModel):
    lat: float
    lon: float
    speed_kn: float | None
    course_deg: float | None
    reported_at: datetime
    source: PositionSource


class VoyageSummary(ItineraryResponse):
    """What everyone who can see the voyage may know."""

    id: str
    org_id: str
    vessel_id: str
    vessel: VesselSummary
    status: VoyageStatus


class VoyageListItem(VoyageSummary):
    organization: OrganizationSummary
    capacity_t: DecimalNumber
    booked_t: DecimalNumber
    free_t: DecimalNumber
    rate_per_t: DecimalString
    currency: Currency
    deposit_pct: DecimalNumber
    is_on_market: bool = False
    is_route_fixed: bool
    is_own: bool = False
    is_following: bool = False
    allowed_actions: list[VoyageAction] = Field(default_factory=list)
    # These are null unless `isFollowing` is true.
    sailed_at: datetime | None
    completed_at: datetime | None
    latest_position: LatestPositionResponse | None
    eta_at: datetime | None
    remaining_nm: float | None


class VoyageResponse(VoyageListItem):
    laytime_terms: LaytimeTerms | None
    # Empty unless `isFollowing` is true.
    status_events: list[StatusEventResponse] = Field(default_factory=list)


class VoyagePage(Page[VoyageListItem]):
    pass
