from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from keelway.core.columns import ID, TONNES
from keelway.voyages.entries import RevisableEntry


class TallyDirection(StrEnum):
    LOAD = "load"
    DISCHARGE = "discharge"


class TallyEntry(RevisableEntry):
    __tablename__ = "tally_entries"
    __table_args__ = (Index(None, "voyage_id", "at"),)

    hold_id: Mapped[str] = mapped_column(ForeignKey("holds.id"))
    booking_id: Mapped[str] = mapped_column(ForeignKey("bookings.id"))
    direction: Mapped[TallyDirection]
    tonnes: Mapped[Decimal] = mapped_column(TONNES)
    pieces: Mapped[int | None]
    at: Mapped[datetime]
    clerk_id: Mapped[str] = mapped_column(ID, index=True)
