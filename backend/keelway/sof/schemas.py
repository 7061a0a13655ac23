from datetime import datetime
from typing import Literal

from pydantic import Field

from keelway.core.pagination import Page, PageQuery
from keelway.core.schemas import Instant, LongText, ResponseModel
from keelway.sof.models import PortCall, SofEventType
from keelway.voyages.entries import EntryId, RevisableEntryRequest
from keelway.voyages.laytime_terms import StoppageReason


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
