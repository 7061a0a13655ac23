from datetime import datetime
from decimal import Decimal

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from keelway.core.columns import TONNES
from keelway.core.database import Base


class LaytimeState(Base):
    """What the calculation cannot derive from the SOF. The row is created on first use."""

    __tablename__ = "laytime_states"

    booking_id: Mapped[str] = mapped_column(ForeignKey("bookings.id"), primary_key=True)
    # As stated by the freight statement.
    loaded_t: Mapped[Decimal | None] = mapped_column(TONNES)
    demurrage_notified_at: Mapped[datetime | None]
