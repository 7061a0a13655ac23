from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, Field

from keelway.core.errors import InvalidValueError
from keelway.core.i18n import _
from keelway.core.pagination import Page, PageQuery
from keelway.core.schemas import (
    CalendarDate,
    CountryCode,
    DecimalNumber,
    Name,
    RequestModel,
    ResponseModel,
    Tonnes,
)
from keelway.core.shipping import VesselType
from keelway.fleet.imo import normalize_imo
from keelway.organizations.schemas import OrganizationSummary
from keelway.ports.schemas import PortCode, PortDetails

MAX_HOLD_COUNT = 50
MAX_AVAILABILITY_COUNT = 24


def _validate_imo(value: str) -> str:
    imo = normalize_imo(value)
    if imo is None:
        raise InvalidValueError(_("Invalid IMO number"))
    return imo


ImoNumber = Annotated[str, AfterValidator(_validate_imo)]
Deadweight = Annotated[DecimalNumber, Field(gt=0, le=1_000_000, decimal_places=3)]
Length = Annotated[DecimalNumber, Field(gt=0, le=500, decimal_places=2)]
Beam = Annotated[DecimalNumber, Field(gt=0, le=150, decimal_places=2)]
Draft = Annotated[DecimalNumber, Field(gt=0, le=50, decimal_places=2)]
BuiltYear = Annotated[int, Field(ge=1850, le=2100)]


class HoldRequest(RequestModel):
    number: int = Field(ge=1, le=99)
    capacity_t: Tonnes


class AvailabilityRequest(RequestModel):
    from_date: CalendarDate
    to_date: CalendarDate
    open_port: PortCode


class VesselOptionalFields(RequestModel):
    loa: Length | None = None
    beam: Beam | None = None
    draft: Draft | None = None
    built_year: BuiltYear | None = None
    flag: CountryCode | None = None
    holds: list[HoldRequest] = Field(default_factory=list, max_length=MAX_HOLD_COUNT)
    availability: list[AvailabilityRequest] = Field(
        default_factory=list, max_length=MAX_AVAILABILITY_COUNT
    )
    listed: bool = Field(default_factory=bool)


class VesselRequest(VesselOptionalFields):
    name: Name
    imo: ImoNumber
    type: VesselType
    dwt: Deadweight


class VesselPatch(VesselOptionalFields):
    """Only the fields that are present change. `holds` and `availability` replace their lists."""

    # These defaults are never read. They make the fields optional without making them nullable.
    name: Name = Field(default_factory=str)
    imo: ImoNumber = Field(default_factory=str)
    type: VesselType = Field(default_factory=lambda: VesselType.BULK)
    dwt: Deadweight = Field(default_factory=Decimal)


class VesselQuery(PageQuery):
    query: str = Field(default="", max_length=120, description="Part of a name or IMO number")


class VesselAction(StrEnum):
    EDIT = "edit"
    OFFER = "offer"
    WITHDRAW = "withdraw"
    PLAN_VOYAGE = "plan_voyage"
    ARCHIVE = "archive"
    BOOK = "book"
    ENQUIRE = "enquire"


class HoldResponse(ResponseModel):
    id: str
    number: int
    capacity_t: DecimalNumber


class AvailabilityResponse(ResponseModel):
    id: str
    from_date: date
    to_date: date
    open_port: str
    open_port_details: PortDetails


class VesselSummary(ResponseModel):
    """What a voyage or a booking says about its vessel."""

    id: str
    name: str
    imo: str
    type: VesselType
    dwt: DecimalNumber
    built_year: int | None
    flag: str | None


class VesselResponse(VesselSummary):
    org_id: str
    organization: OrganizationSummary
    loa: DecimalNumber | None
    beam: DecimalNumber | None
    draft: DecimalNumber | None
    listed: bool
    is_archived: bool
    holds: list[HoldResponse]
    availability: list[AvailabilityResponse]
    allowed_actions: list[VesselAction] = Field(default_factory=list)


class VesselPage(Page[VesselResponse]):
    pass
