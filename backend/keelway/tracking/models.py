from datetime import datetime

from sqlalchemy import Double, Index
from sqlalchemy.orm import Mapped, mapped_column

from keelway.core.columns import ID
from keelway.voyages.entries import VoyageEntry
from keelway.voyages.models import PositionSource


class PositionReport(VoyageEntry):
    __tablename__ = "position_reports"
    __table_args__ = (Index(None, "voyage_id", "reported_at"),)

    lat: Mapped[float] = mapped_column(Double)
    lon: Mapped[float] = mapped_column(Double)
    speed_kn: Mapped[float | None] = mapped_column(Double)
    course_deg: Mapped[float | None] = mapped_column(Double)
    reported_at: Mapped[datetime]
    source: Mapped[PositionSource]
    reporter_id: Mapped[str] = mapped_column(ID, index=True)
