"""The ports, terminals and laycan that voyages and cargo orders have in common."""

from datetime import date
from typing import Any

from pydantic import Field
from sqlalchemy import Double, String
from sqlalchemy.orm import Mapped, mapped_column

from keelway.core.clock import get_today
from keelway.core.columns import NAME
from keelway.core.errors import FieldError
from keelway.core.i18n import _
from keelway.core.model_columns import AnyColumn
from keelway.core.schemas import CalendarDate, Name, RequestModel, ResponseModel
from keelway.ports.schemas import PortCode, PortDetails, PortSummary, get_port_summary


class Itinerary:
    """A mixin for models. Both laycan dates are inclusive."""

    load_port: Mapped[str] = mapped_column(String(5))
    load_terminal: Mapped[str | None] = mapped_column(NAME)
    discharge_port: Mapped[str] = mapped_column(String(5))
    discharge_terminal: Mapped[str | None] = mapped_column(NAME)
    laycan_start: Mapped[date]
    laycan_end: Mapped[date]
    # By sea, between the two ports.
    distance_nm: Mapped[float] = mapped_column(Double)

    @property
    def load_port_details(self) -> PortSummary:
        return get_port_summary(self.load_port)

    @property
    def discharge_port_details(self) -> PortSummary:
        return get_port_summary(self.discharge_port)

    @property
    def has_laycan_passed(self) -> bool:
        return self.laycan_end < get_today()


class ItineraryRequest(RequestModel):
    load_port: PortCode
    load_terminal: Name | None = None
    discharge_port: PortCode
    discharge_terminal: Name | None = None
    laycan_start: CalendarDate
    laycan_end: CalendarDate


class ItineraryPatch(RequestModel):
    # The default factories make fields optional but not nullable. Their values are never read.
    load_port: PortCode = Field(default_factory=str)
    load_terminal: Name | None = None
    discharge_port: PortCode = Field(default_factory=str)
    discharge_terminal: Name | None = None
    laycan_start: CalendarDate = Field(default_factory=lambda: date.min)
    laycan_end: CalendarDate = Field(default_factory=lambda: date.min)


class ItineraryResponse(ResponseModel):
    load_port: str
    load_terminal: str | None
    discharge_port: str
    discharge_terminal: str | None
    laycan_start: date
    laycan_end: date
    distance_nm: float
    load_port_details: PortDetails
    discharge_port_details: PortDetails


def get_port_columns(entity: Any) -> dict[str, AnyColumn]:
    """Return the `build_model_column` arguments for the details of both ports of `entity`."""
    return {"load_port_details": entity.load_port, "discharge_port_details": entity.discharge_port}


def copy_itinerary(source: Itinerary) -> dict[str, object]:
    return {name: getattr(source, name) for name in ItineraryRequest.model_fields}


def check_itinerary(itinerary: Itinerary) -> None:
    if itinerary.discharge_port == itinerary.load_port:
        raise FieldError("dischargePort", _("Choose a port other than the load port."))
    if itinerary.laycan_end < itinerary.laycan_start:
        raise FieldError("laycanEnd", _("The laycan can’t end before it starts."))


def check_laycan_not_passed(itinerary: Itinerary) -> None:
    if itinerary.has_laycan_passed:
        raise FieldError("laycanEnd", _("This laycan has passed. Choose later dates."))
