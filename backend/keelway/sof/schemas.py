from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from keelway.accounts.anonymous_user import AuthorName
from keelway.core.errors import InvalidValueError
from keelway.core.i18n import _
from keelway.core.pagination import Page, PageQuery
from keelway.core.schemas import Instant, LongText, RequestModel, ResponseModel
from keelway.sof.models import PortCall, SofEventType
from keelway.voyages.entries import EntryId, RevisableEntryRequest
from keelway.voyages.laytime_terms import StoppageReason

MAX_SIGNATURE_COORDINATE = 1000
MAX_SIGNATURE_POINT_COUNT = 2000
MIN_SIGNATURE_POINT_COUNT = 5

Coordinate = Annotated[int, Field(ge=0, le=MAX_SIGNATURE_COORDINATE)]
Point = Annotated[list[Coordinate], Field(min_length=2, max_length=2)]
Stroke = Annotated[list[Point], Field(min_length=1, max_length=MAX_SIGNATURE_POINT_COUNT)]


def _check_point_count(strokes: list[Stroke]) -> list[Stroke]:
    points = [tuple(point) for stroke in strokes for point in stroke]
    if len(points) > MAX_SIGNATURE_POINT_COUNT:
        raise InvalidValueError(
            _("A signature can have at most {count} points.", count=MAX_SIGNATURE_POINT_COUNT)
        )
    if len(set(points)) < MIN_SIGNATURE_POINT_COUNT:
        raise InvalidValueError(_("Draw your full signature."))
    return strokes


Signature = Annotated[
    list[Stroke],
    Field(
        max_length=MAX_SIGNATURE_POINT_COUNT,
        description="Strokes of `[x, y]` points. The origin is at the top left.",
    ),
    AfterValidator(_check_point_count),
]


class SofEntryRequest(RevisableEntryRequest):
    kind: Literal["sof"]
    port_call: PortCall
    type: SofEventType
    at: Instant
    remark: LongText | None = None
    reason: StoppageReason | None = Field(default=None, description="For `stoppage_start`.")
    start_entry_id: EntryId | None = Field(default=None, description="For `stoppage_end`.")


class SofEntryQuery(PageQuery):
    port_call: PortCall | None = None


class SofEntryResponse(ResponseModel):
    id: str
    voyage_id: str
    port_call: PortCall
    type: SofEventType
    at: datetime
    remark: str
    reason: StoppageReason | None
    start_entry_id: str | None
    original_id: str
    replaces_id: str | None
    is_replaced: bool
    is_void: bool
    signed_off: bool
    is_correction: bool


class SofEntryPage(Page[SofEntryResponse]):
    pass


class SofSignOffRequest(RequestModel):
    port_call: PortCall
    entry_ids: list[EntryId] = Field(description="Every entry that the signer reviewed.")
    signature: Signature


class SofSignOffResponse(ResponseModel):
    signer_name: AuthorName
    signed_at: datetime
    signature: list[list[list[int]]]


class SofPortCallResponse(ResponseModel):
    entries: list[SofEntryResponse]
    sign_off: SofSignOffResponse | None


class SofResponse(ResponseModel):
    load: SofPortCallResponse
    discharge: SofPortCallResponse
    unpaid_booking_references: list[str] = Field(description="Empty except for the carrier.")
