from decimal import Decimal

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from keelway.core.columns import TONNES
from keelway.core.database import Entity


class StowageLine(Entity):
    """The tonnes of one live booking in one hold."""

    __tablename__ = "stowage_lines"
    __table_args__ = (UniqueConstraint("voyage_id", "hold_id", "booking_id"),)

    voyage_id: Mapped[str] = mapped_column(ForeignKey("voyages.id"))
    hold_id: Mapped[str] = mapped_column(ForeignKey("holds.id"), index=True)
    booking_id: Mapped[str] = mapped_column(ForeignKey("bookings.id"), index=True)
    tonnes: Mapped[Decimal] = mapped_column(TONNES)
