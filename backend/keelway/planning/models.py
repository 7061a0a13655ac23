from decimal import Decimal
from enum import StrEnum
from typing import TypedDict

from sqlalchemy import JSON, Double, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from keelway.core.columns import MONEY, TONNES
from keelway.core.database import Entity
from keelway.core.money import Currency


class FuelType(StrEnum):
    HEAVY_FUEL_OIL = "heavy_fuel_oil"
    LIGHT_FUEL_OIL = "light_fuel_oil"
    GAS_OIL = "gas_oil"
    LNG = "lng"


class StoredLeg(TypedDict):
    from_port: str
    to_port: str
    # [lat, lon] pairs, both ports included.
    waypoints: list[list[float]]


class IfsPlan(Entity):
    """The voyage's lock guards it."""

    __tablename__ = "ifs_plans"

    voyage_id: Mapped[str] = mapped_column(ForeignKey("voyages.id"), unique=True)
    # Incremented by each change. A request names the version that it edited.
    version: Mapped[int]
    # None after the voyage's ports changed, until the plan is saved again.
    legs: Mapped[list[StoredLeg] | None] = mapped_column(JSON(none_as_null=True))
    avoid_suez: Mapped[bool]
    avoid_panama: Mapped[bool]
    speed_kn: Mapped[float] = mapped_column(Double)

    fuel_t_per_day: Mapped[Decimal | None] = mapped_column(TONNES)
    fuel_type: Mapped[FuelType]
    bunker_on_board_t: Mapped[Decimal | None] = mapped_column(TONNES)
    bunker_price_per_t: Mapped[Decimal | None] = mapped_column(MONEY)
    currency: Mapped[Currency]
