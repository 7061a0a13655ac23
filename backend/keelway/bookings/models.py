from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from keelway.core.clock import get_now
from keelway.core.columns import ID, MONEY, TONNES
from keelway.core.database import Base, Entity
from keelway.core.money import Currency
from keelway.voyages.laytime_terms import LaytimeTerms, LaytimeTermsJson
from keelway.voyages.models import PERCENTAGE


class BookingStatus(StrEnum):
    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    REJECTED = "rejected"
    DEPOSIT_PAID = "deposit_paid"
    ACTIVE = "active"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


# A live booking counts towards `booked_t` of its voyage and of its cargo order.
LIVE_STATUSES = frozenset(
    {
        BookingStatus.CONFIRMED,
        BookingStatus.DEPOSIT_PAID,
        BookingStatus.ACTIVE,
        BookingStatus.COMPLETED,
    }
)


class BookingGroup(StrEnum):
    OPEN = "open"
    ACTIVE = "active"
    PAST = "past"


class BookingRole(StrEnum):
    SHIPPER = "shipper"
    CARRIER = "carrier"


class BookingEndReason(StrEnum):
    """Why a booking was rejected or cancelled."""

    REJECTED_BY_CARRIER = "rejected_by_carrier"
    VOYAGE_SAILED = "voyage_sailed"
    CANCELLED_BY_SHIPPER = "cancelled_by_shipper"
    CANCELLED_BY_CARRIER = "cancelled_by_carrier"
    CANCELLED_BY_AGREEMENT = "cancelled_by_agreement"
    DEPOSIT_TIMEOUT = "deposit_timeout"
    UNPAID_AT_COMPLETION = "unpaid_at_completion"
    VOYAGE_CANCELLED = "voyage_cancelled"
    CARGO_ORDER_CANCELLED = "cargo_order_cancelled"


class Booking(Entity):
    __tablename__ = "bookings"
    __table_args__ = (
        Index(None, "status", "deposit_due_at"),
        # Home reads what awaits each party from these.
        Index("ix_bookings_carrier", "carrier_org_id", "status", "cancellation_proposed_by"),
        Index(
            "ix_bookings_shipper",
            "shipper_org_id",
            "status",
            "cancellation_proposed_by",
            "deposit_due_at",
            "id",
            "voyage_id",
        ),
    )

    reference: Mapped[str] = mapped_column(String(20), unique=True)
    voyage_id: Mapped[str] = mapped_column(ForeignKey("voyages.id"), index=True)
    cargo_order_id: Mapped[str] = mapped_column(ForeignKey("cargo_orders.id"), index=True)
    shipper_org_id: Mapped[str] = mapped_column(ForeignKey("organizations.id"))
    carrier_org_id: Mapped[str] = mapped_column(ForeignKey("organizations.id"))
    status: Mapped[BookingStatus] = mapped_column(default=BookingStatus.REQUESTED)

    # Frozen at the request.
    vessel_id: Mapped[str] = mapped_column(ForeignKey("vessels.id"))
    load_port: Mapped[str] = mapped_column(String(5))
    discharge_port: Mapped[str] = mapped_column(String(5))
    laycan_start: Mapped[date]
    laycan_end: Mapped[date]
    quantity_t: Mapped[Decimal] = mapped_column(TONNES)
    rate: Mapped[Decimal] = mapped_column(MONEY)
    currency: Mapped[Currency]
    deposit_pct: Mapped[Decimal] = mapped_column(PERCENTAGE)
    deposit_amount: Mapped[Decimal] = mapped_column(MONEY)
    laytime_terms: Mapped[LaytimeTerms | None] = mapped_column(LaytimeTermsJson)
    other_terms: Mapped[str | None] = mapped_column(Text)

    requested_at: Mapped[datetime] = mapped_column(default=get_now)
    confirmed_at: Mapped[datetime | None]
    deposit_due_at: Mapped[datetime | None]
    deposit_reminder_sent_at: Mapped[datetime | None]
    deposit_paid_at: Mapped[datetime | None]

    cancellation_proposed_by: Mapped[BookingRole | None]
    end_reason: Mapped[BookingEndReason | None]
    # A user's explanation of the rejection, the cancellation or the proposed cancellation.
    remark: Mapped[str | None] = mapped_column(Text)

    def get_counterparty_id(self, org_id: str) -> str:
        return self.carrier_org_id if org_id == self.shipper_org_id else self.shipper_org_id


class BookingParty(Base):
    """One row for each of a booking's two organizations, so that a list is one index range."""

    __tablename__ = "booking_parties"
    __table_args__ = (Index(None, "org_id", "status_group", "booking_id"),)

    org_id: Mapped[str] = mapped_column(ID, primary_key=True)
    booking_id: Mapped[str] = mapped_column(ForeignKey("bookings.id"), primary_key=True, index=True)
    status_group: Mapped[BookingGroup] = mapped_column(default=BookingGroup.OPEN)


class BookingNumber(Base):
    """The sequence behind references. Unlike a counter row, it blocks no other transaction."""

    __tablename__ = "booking_numbers"

    number: Mapped[int] = mapped_column(primary_key=True, autoincrement=True)
