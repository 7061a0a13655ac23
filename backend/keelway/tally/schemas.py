from datetime import datetime
from decimal import Decimal
from typing import Literal

from pydantic import Field

from keelway.bookings.manifest import ManifestBooking
from keelway.core.pagination import Page
from keelway.core.schemas import DecimalNumber, EntityId, Instant, ResponseModel, Tonnes
from keelway.tally.models import TallyDirection
from keelway.voyages.entries import RevisableEntryRequest


class TallyEntryRequest(RevisableEntryRequest):
    kind: Literal["tally"]
    hold_id: EntityId
    booking_id: EntityId
    direction: TallyDirection
    tonnes: Tonnes | None = None
    pieces: int | None = Field(default=None, gt=0, le=100_000_000)
    at: Instant


class TallyEntryResponse(ResponseModel):
    id: str
    voyage_id: str
    hold_id: str
    hold_number: int
    booking_id: str
    direction: TallyDirection
    tonnes: DecimalNumber
    pieces: int | None
    at: datetime
    clerk_id: str
    replaces_id: str | None
    is_booking_cancelled: bool


class TallyEntryPage(Page[TallyEntryResponse]):
    pass


class TallySubtotal(ResponseModel):
    hold_id: str
    booking_id: str
    direction: TallyDirection
    tonnes: DecimalNumber
    pieces: int


class TallyTotals(ResponseModel):
    loaded_t: DecimalNumber = Decimal(0)
    discharged_t: DecimalNumber = Decimal(0)
    loaded_pieces: int = 0
    discharged_pieces: int = 0


class TallyHoldResponse(ResponseModel):
    id: str
    number: int
    totals: TallyTotals


class TallyBookingResponse(ManifestBooking):
    totals: TallyTotals
    has_discrepancy: bool


class TallyResponse(ResponseModel):
    """Every figure covers only the bookings that the caller is a party to."""

    holds: list[TallyHoldResponse]
    bookings: list[TallyBookingResponse]
    subtotals: list[TallySubtotal]
    totals: TallyTotals
    has_discharge_ended: bool
    has_discrepancy: bool
    tolerance_pct: DecimalNumber
    recent_entry_ids: list[str] = Field(
        description="The caller’s last received entries, which a device must not count again."
    )
