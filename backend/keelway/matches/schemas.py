from datetime import date
from enum import StrEnum

from pydantic import Field

from keelway.core.schemas import ResponseModel
from keelway.market.schemas import ListingResponse


class MatchAction(StrEnum):
    BOOK = "book"
    ENQUIRE = "enquire"
    OFFER = "offer"


class MatchReason(ResponseModel):
    load_distance_nm: float = Field(description="By sea, from the ship to the cargo's load port.")
    discharge_distance_nm: float | None = Field(
        description="By sea, between the two discharge ports. Null for an open vessel."
    )
    arrival_date: date = Field(description="The ship's earliest date at the cargo's load port.")
    days_before_laycan: int = Field(description="0 if `arrivalDate` is within the laycan.")


class MatchResponse(ResponseModel):
    listing: ListingResponse
    reason: MatchReason
    allowed_actions: list[MatchAction]


class MatchList(ResponseModel):
    """The best matches, best first. The list has one page."""

    items: list[MatchResponse]
    next_cursor: None = None
    title: str = Field(description="The commodity or vessel name of the record that is matched.")
    is_matchable: bool = Field(
        description="False if the record has no position, future dates or unbooked tonnes."
    )
    is_at_limit: bool = Field(description="True if `items` is full, so more listings may fit.")
    speed_kn: float = Field(description="The speed that arrival dates assume.")
