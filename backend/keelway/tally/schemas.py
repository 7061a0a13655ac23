from typing import Literal

from pydantic import Field

from keelway.core.schemas import EntityId, Instant, Tonnes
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
