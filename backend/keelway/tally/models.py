from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from keelway.core.columns import ID, TONNES
from keelway.core.database import Base
from keelway.voyages.entries import RevisableEntry


class TallyDirection(StrEnum):
    LOAD = "load"
    DISCHARGE = "discharge"


class TallyEntry(RevisableEntry):
    __tablename__ = "tally_entries"
    __table_args__ = (Index(None, "voyage_id", "at"), Index(None, "voyage_id", "received_at"))

    hold_id: Mapped[str] = mapped_column(ForeignKey("holds.id"))
    booking_id: Mapped[str] = mapped_column(ForeignKey("bookings.id"))
    direction: Mapped[TallyDirection]
    tonnes: Mapped[Decimal] = mapped_column(TONNES)
    pieces: Mapped[int | None]
    at: Mapped[datetime]
    clerk_id: Mapped[str] = mapped_column(ID, index=True)


class TallyAlertKind(StrEnum):
    DISCREPANCY = "discrepancy"
    CANCELLED_BOOKING = "cancelled_booking"


class TallyAlert(Base):
    """Records that a booking's parties were notified, so that they are notified once."""

    __tablename__ = "tally_alerts"

    booking_id: Mapped[str] = mapped_column(ForeignKey("bookings.id"), primary_key=True)
    kind: Mapped[TallyAlertKind] = mapped_column(primary_key=True)
