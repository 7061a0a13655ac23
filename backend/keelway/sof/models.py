from datetime import datetime
from enum import StrEnum

from sqlalchemy import JSON, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from keelway.core.clock import get_now
from keelway.core.columns import ID
from keelway.core.database import Entity
from keelway.voyages.entries import RevisableEntry
from keelway.voyages.laytime_terms import StoppageReason


class PortCall(StrEnum):
    LOAD = "load"
    DISCHARGE = "discharge"


class SofEventType(StrEnum):
    ARRIVED = "arrived"
    NOR_TENDERED = "nor_tendered"
    BERTHED = "berthed"
    LOADING_START = "loading_start"
    LOADING_END = "loading_end"
    DISCHARGE_START = "discharge_start"
    DISCHARGE_END = "discharge_end"
    STOPPAGE_START = "stoppage_start"
    STOPPAGE_END = "stoppage_end"
    SAILED = "sailed"
    OTHER = "other"


class SofEntry(RevisableEntry):
    __tablename__ = "sof_entries"
    __table_args__ = (Index(None, "voyage_id", "at"),)

    port_call: Mapped[PortCall]
    type: Mapped[SofEventType]
    at: Mapped[datetime]
    remark: Mapped[str] = mapped_column(Text)
    reason: Mapped[StoppageReason | None]
    # The `original_id` of the stoppage that this entry ends.
    start_entry_id: Mapped[str | None] = mapped_column(ID)
    author_id: Mapped[str] = mapped_column(ID, index=True)
    signed_off: Mapped[bool] = mapped_column(default=False)
    # Received after its port call was signed off.
    is_correction: Mapped[bool]

    @property
    def is_departure(self) -> bool:
        """Whether this is the event that starts the voyage."""
        is_sailing = self.port_call == PortCall.LOAD and self.type == SofEventType.SAILED
        return is_sailing and not self.is_void


class SofSignOff(Entity):
    __tablename__ = "sof_sign_offs"
    __table_args__ = (UniqueConstraint("voyage_id", "port_call"),)

    voyage_id: Mapped[str] = mapped_column(ForeignKey("voyages.id"))
    port_call: Mapped[PortCall]
    signer_id: Mapped[str] = mapped_column(ID, index=True)
    signed_at: Mapped[datetime] = mapped_column(default=get_now)
    # Strokes of [x, y] points. See `schemas.Signature`.
    signature: Mapped[list[list[list[int]]]] = mapped_column(JSON)
