from typing import Literal

from pydantic import Field

from keelway.core.schemas import Instant, RequestModel
from keelway.voyages.entries import EntryId
from keelway.voyages.models import PositionSource


class PositionEntryRequest(RequestModel):
    id: EntryId
    kind: Literal["position"]
    lat: float = Field(ge=-90, le=90)
    lon: float = Field(ge=-180, le=180)
    speed_kn: float | None = None
    course_deg: float | None = None
    reported_at: Instant
    source: PositionSource = PositionSource.MANUAL
