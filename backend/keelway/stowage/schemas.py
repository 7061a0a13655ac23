from typing import Literal

from pydantic import Field

from keelway.bookings.manifest import ManifestBooking
from keelway.core.schemas import DecimalNumber, EntityId, RequestModel, ResponseModel, Tonnes

MAX_LINE_COUNT = 1000


class StowageLineRequest(RequestModel):
    hold_id: EntityId
    booking_id: EntityId
    tonnes: Tonnes


class StowageRequest(RequestModel):
    lines: list[StowageLineRequest] = Field(max_length=MAX_LINE_COUNT)


class StowageLineResponse(ResponseModel):
    hold_id: str
    booking_id: str
    tonnes: DecimalNumber


class StowageHoldResponse(ResponseModel):
    id: str
    number: int
    capacity_t: DecimalNumber
    stowed_t: DecimalNumber


class StowageBookingResponse(ManifestBooking):
    stowed_t: DecimalNumber
    unstowed_t: DecimalNumber = Field(description="Negative if more is stowed than booked.")


class StowageResponse(ResponseModel):
    """Every figure covers only the bookings that the caller is a party to."""

    holds: list[StowageHoldResponse]
    bookings: list[StowageBookingResponse]
    lines: list[StowageLineResponse]
    is_carrier: bool
    allowed_actions: list[Literal["edit"]]


class StowageSuggestionResponse(ResponseModel):
    lines: list[StowageLineResponse]
