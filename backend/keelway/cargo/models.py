from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from keelway.core.clock import get_now
from keelway.core.columns import MONEY, NAME, TONNES
from keelway.core.database import Base, Entity
from keelway.core.money import Currency
from keelway.core.shipping import Packaging
from keelway.market.filters import is_listing_visible
from keelway.organizations.models import Organization
from keelway.ports.itinerary import Itinerary


class CargoOrderStatus(StrEnum):
    DRAFT = "draft"
    OPEN = "open"
    BOOKED = "booked"
    IN_TRANSIT = "in_transit"
    DELIVERED = "delivered"
    CANCELLED = "cancelled"


EDITABLE_STATUSES = frozenset(
    {CargoOrderStatus.DRAFT, CargoOrderStatus.OPEN, CargoOrderStatus.BOOKED}
)


class CargoVisibility(StrEnum):
    PRIVATE = "private"
    MARKET = "market"


class CargoOrder(Itinerary, Entity):
    __tablename__ = "cargo_orders"
    __table_args__ = (
        CheckConstraint(
            "booked_t >= 0 AND booked_t + reposted_t <= quantity_t", name="booked_within_quantity"
        ),
        Index(None, "org_id", "id"),
        Index(None, "org_id", "status"),
    )

    org_id: Mapped[str] = mapped_column(ForeignKey("organizations.id"))
    commodity: Mapped[str] = mapped_column(NAME)
    quantity_t: Mapped[Decimal] = mapped_column(TONNES)
    booked_t: Mapped[Decimal] = mapped_column(TONNES, default=Decimal(0))
    # Tonnes that moved to a new order, and so cannot be booked on this one.
    reposted_t: Mapped[Decimal] = mapped_column(TONNES, default=Decimal(0))
    packaging: Mapped[Packaging]
    target_rate: Mapped[Decimal | None] = mapped_column(MONEY)
    currency: Mapped[Currency]
    visibility: Mapped[CargoVisibility]
    status: Mapped[CargoOrderStatus]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    organization: Mapped[Organization] = relationship()

    @hybrid_property
    def remaining_t(self) -> Decimal:
        return self.quantity_t - self.booked_t - self.reposted_t

    @hybrid_property
    def is_route_fixed(self) -> bool:
        """Whether a booking prevents a change of the commodity, the packaging and the ports."""
        return self.booked_t > 0

    @hybrid_property
    def is_repostable(self) -> bool:
        is_in_transit = self.status == CargoOrderStatus.IN_TRANSIT
        has_sailed = is_in_transit | (self.status == CargoOrderStatus.DELIVERED)
        return has_sailed & (self.remaining_t > 0)

    @hybrid_property
    def has_listing(self) -> bool:
        is_open = (self.status == CargoOrderStatus.OPEN) & (self.remaining_t > 0)
        return is_open & (self.visibility == CargoVisibility.MARKET)

    @property
    def is_on_market(self) -> bool:
        return self.has_listing and is_listing_visible(
            self.organization.is_verified, self.laycan_end
        )


class CargoOrderParty(Base):
    """Another organization that may see an order, as a party to an enquiry or a booking."""

    __tablename__ = "cargo_order_parties"

    cargo_order_id: Mapped[str] = mapped_column(ForeignKey("cargo_orders.id"), primary_key=True)
    org_id: Mapped[str] = mapped_column(ForeignKey("organizations.id"), primary_key=True)
