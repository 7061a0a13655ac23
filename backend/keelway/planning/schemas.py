from decimal import Decimal
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from keelway.core.money import Currency
from keelway.core.schemas import (
    DecimalNumber,
    DecimalString,
    PositiveMoney,
    RequestModel,
    ResponseModel,
    Tonnes,
)
from keelway.planning.models import FuelType
from keelway.ports.distance import Position
from keelway.ports.schemas import PortCode, PortSummary

MAX_LEG_COUNT = 20
MAX_WAYPOINT_COUNT = 500

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class PlanLegRequest(RequestModel):
    from_port: PortCode
    to_port: PortCode
    waypoints: list[tuple[Latitude, Longitude]] = Field(
        min_length=2,
        max_length=MAX_WAYPOINT_COUNT,
        description="[lat, lon] pairs joined by great circles, both ports included",
    )


class PlanRequest(RequestModel):
    version: int = Field(ge=0, description="The version that was edited. Any other is a 409.")
    legs: list[PlanLegRequest] = Field(min_length=1, max_length=MAX_LEG_COUNT)
    avoid_suez: bool = False
    avoid_panama: bool = False
    speed_kn: float = Field(ge=1, le=60)
    fuel_t_per_day: Tonnes | None = None
    fuel_type: FuelType = FuelType.HEAVY_FUEL_OIL
    bunker_on_board_t: (
        Annotated[DecimalNumber, Field(ge=Decimal(0), le=10_000_000, decimal_places=3)] | None
    ) = None
    bunker_price_per_t: PositiveMoney | None = None
    currency: Currency = Currency.USD


class PlanAction(StrEnum):
    EDIT = "edit"


class PlanLegResponse(ResponseModel):
    from_port: str
    to_port: str
    from_port_details: PortSummary
    to_port_details: PortSummary
    waypoints: list[Position]


class PlanBunkersResponse(ResponseModel):
    fuel_t_per_day: DecimalNumber | None
    fuel_type: FuelType
    bunker_on_board_t: DecimalNumber | None
    bunker_price_per_t: DecimalString | None
    currency: Currency


class PlanResponse(ResponseModel):
    voyage_id: str
    version: int = Field(description="0 until the plan is first saved")
    is_route_suggested: bool = Field(description="Whether `legs` is the sea route, not yet saved")
    legs: list[PlanLegResponse]
    avoid_suez: bool
    avoid_panama: bool
    speed_kn: float
    distance_nm: float
    duration_h: float
    bunkers: PlanBunkersResponse | None = Field(description="Null for all but the carrier")
    allowed_actions: list[PlanAction]
