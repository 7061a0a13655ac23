from datetime import datetime
from typing import Literal

from pydantic import Field

from keelway.core.pagination import Page
from keelway.core.schemas import EntityId, Instant, Name, RequestModel, ResponseModel
from keelway.core.sockets import declare_socket_payload
from keelway.ports.distance import Position
from keelway.voyages.entries import EntryId
from keelway.voyages.models import PositionSource
from keelway.voyages.schemas import LatestPositionResponse


class PositionEntryRequest(RequestModel):
    id: EntryId
    kind: Literal["position"]
    lat: float = Field(ge=-90, le=90)
    lon: float = Field(ge=-180, le=180)
    speed_kn: float | None = None
    course_deg: float | None = None
    reported_at: Instant
    source: PositionSource = PositionSource.MANUAL


class PositionReportResponse(LatestPositionResponse):
    id: str
    is_flagged: bool


class PositionReportPage(Page[PositionReportResponse]):
    pass


@declare_socket_payload("position")
class PositionEvent(ResponseModel):
    voyage_id: str
    latest_position: LatestPositionResponse | None
    # These are null unless the voyage is in progress and has a position.
    eta_at: datetime | None
    remaining_nm: float | None
    progress: float | None = Field(description="The sailed fraction of the route, from 0 to 1")


class TrackingResponse(PositionEvent):
    route: list[Position]
    remaining_route: list[Position] = Field(description="The waypoints ahead of the position")
    track: list[Position] = Field(description="Thinned. It follows the route to the first report")
    has_unconfirmed_jump: bool


class ReportingDeviceRequest(RequestModel):
    device_id: EntityId


class ReportingDeviceQuery(RequestModel):
    device_id: EntityId | None = None


class ReportingDeviceResponse(ResponseModel):
    is_this_device: bool
    reporter_name: str | None = Field(description="Null while no device reports")


class TrackingLinkRequest(RequestModel):
    label: Name
    valid_days: int = Field(ge=1, le=90)


class TrackingLinkResponse(ResponseModel):
    id: str
    label: str
    expires_at: datetime


class CreatedTrackingLinkResponse(TrackingLinkResponse):
    url: str = Field(description="Returned once, because only the token's digest is stored")


class TrackingLinkPage(Page[TrackingLinkResponse]):
    pass
