from datetime import datetime

from sqlalchemy import Double, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from keelway.core.columns import DIGEST, ID, NAME
from keelway.core.database import Base, Entity
from keelway.ports.distance import Position
from keelway.voyages.entries import VoyageEntry
from keelway.voyages.models import PositionSource

# Without this hint, MySQL sorts all of a voyage's reports to find the newest.
TIME_INDEX_HINT = "FORCE INDEX (ix_position_reports_voyage_id_reported_at)"


class PositionReport(VoyageEntry):
    __tablename__ = "position_reports"
    __table_args__ = (
        Index(None, "voyage_id", "reported_at"),
        Index(None, "voyage_id", "is_track_point", "reported_at"),
    )

    lat: Mapped[float] = mapped_column(Double)
    lon: Mapped[float] = mapped_column(Double)
    speed_kn: Mapped[float | None] = mapped_column(Double)
    course_deg: Mapped[float | None] = mapped_column(Double)
    reported_at: Mapped[datetime]
    source: Mapped[PositionSource]
    reporter_id: Mapped[str] = mapped_column(ID, index=True)
    # An implausible jump that no following report has confirmed.
    is_flagged: Mapped[bool] = mapped_column(default=False)
    # One of the bounded set of reports that the map draws.
    is_track_point: Mapped[bool] = mapped_column(default=False)

    @property
    def position(self) -> Position:
        return self.lat, self.lon


class ReportingDevice(Base):
    """The one phone that reports a voyage's position in the background."""

    __tablename__ = "reporting_devices"

    voyage_id: Mapped[str] = mapped_column(ForeignKey("voyages.id"), primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    device_id: Mapped[str] = mapped_column(ID)


class PositionReminder(Base):
    """The stale position about which the carrier was last notified, so that it is notified once."""

    __tablename__ = "position_reminders"

    voyage_id: Mapped[str] = mapped_column(ForeignKey("voyages.id"), primary_key=True)
    position_reported_at: Mapped[datetime]


class TrackingLink(Entity):
    __tablename__ = "tracking_links"

    voyage_id: Mapped[str] = mapped_column(ForeignKey("voyages.id"), index=True)
    token_digest: Mapped[str] = mapped_column(DIGEST, unique=True)
    label: Mapped[str] = mapped_column(NAME)
    expires_at: Mapped[datetime]
