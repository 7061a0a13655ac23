from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import CheckConstraint, Double, ForeignKey, Index, Numeric
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from keelway.core.clock import get_now
from keelway.core.columns import MONEY, TONNES
from keelway.core.database import Base, Entity
from keelway.core.money import Currency
from keelway.fleet.models import Vessel
from keelway.market.filters import is_listing_visible
from keelway.organizations.models import Organization
from keelway.ports.itinerary import Itinerary
from keelway.voyages.laytime_terms import LaytimeTerms, LaytimeTermsJson

PERCENTAGE = Numeric(5, 2)
DEFAULT_DEPOSIT_PCT = Decimal(10)


class VoyageStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    CLOSED = "closed"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


# The statuses in which a voyage can take bookings and start.
UPCOMING_STATUSES = frozenset({VoyageStatus.PUBLISHED, VoyageStatus.CLOSED})
ACTIVE_STATUSES = UPCOMING_STATUSES | {VoyageStatus.IN_PROGRESS}
EDITABLE_STATUSES = UPCOMING_STATUSES | {VoyageStatus.DRAFT}


class PositionSource(StrEnum):
    DEVICE = "device"
    MANUAL = "manual"


@dataclass(frozen=True)
class LatestPosition:
    lat: float
    lon: float
    speed_kn: float | None
    course_deg: float | None
    reported_at: datetime
    source: PositionSource


class Voyage(Itinerary, Entity):
    __tablename__ = "voyages"
    __table_args__ = (
        CheckConstraint("booked_t BETWEEN 0 AND capacity_t", name="booked_within_capacity"),
        Index(None, "org_id", "status"),
    )

    org_id: Mapped[str] = mapped_column(ForeignKey("organizations.id"))
    vessel_id: Mapped[str] = mapped_column(ForeignKey("vessels.id"), index=True)
    capacity_t: Mapped[Decimal] = mapped_column(TONNES)
    booked_t: Mapped[Decimal] = mapped_column(TONNES, default=Decimal(0))
    rate_per_t: Mapped[Decimal] = mapped_column(MONEY)
    currency: Mapped[Currency]
    deposit_pct: Mapped[Decimal] = mapped_column(PERCENTAGE)
    laytime_terms: Mapped[LaytimeTerms | None] = mapped_column(LaytimeTermsJson)
    status: Mapped[VoyageStatus]
    # Such a voyage carries one shipper's private rate, so it is never published.
    is_created_for_booking: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    sailed_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]

    # A copy of the newest trusted position report, written by `set_latest_position`.
    position_lat: Mapped[float | None] = mapped_column(Double)
    position_lon: Mapped[float | None] = mapped_column(Double)
    position_speed_kn: Mapped[float | None] = mapped_column(Double)
    position_course_deg: Mapped[float | None] = mapped_column(Double)
    position_reported_at: Mapped[datetime | None]
    position_source: Mapped[PositionSource | None]
    eta_at: Mapped[datetime | None]
    remaining_nm: Mapped[float | None] = mapped_column(Double)

    vessel: Mapped[Vessel] = relationship()
    organization: Mapped[Organization] = relationship()

    @hybrid_property
    def free_t(self) -> Decimal:
        return self.capacity_t - self.booked_t

    @hybrid_property
    def is_route_fixed(self) -> bool:
        """Whether a booking prevents a change of the vessel and the ports."""
        return (self.booked_t > 0) | self.is_created_for_booking

    @hybrid_property
    def has_listing(self) -> bool:
        return (self.status == VoyageStatus.PUBLISHED) & (self.free_t > 0)

    @property
    def is_on_market(self) -> bool:
        return self.has_listing and is_listing_visible(
            self.organization.is_verified, self.laycan_end
        )


class VoyageParty(Base):
    """An organization that may see a voyage: its carrier, or a party to an enquiry or booking."""

    __tablename__ = "voyage_parties"
    __table_args__ = (Index(None, "org_id", "is_following", "voyage_id"),)

    voyage_id: Mapped[str] = mapped_column(ForeignKey("voyages.id"), primary_key=True)
    org_id: Mapped[str] = mapped_column(ForeignKey("organizations.id"), primary_key=True)
    # True for the carrier and for shippers with a live confirmed booking, who see operations.
    is_following: Mapped[bool]
