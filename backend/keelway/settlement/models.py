from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from keelway.bookings.models import BookingRole
from keelway.core.clock import get_now
from keelway.core.columns import ID, MONEY, TONNES
from keelway.core.database import Entity
from keelway.wallet.models import ZERO


class StatementStatus(StrEnum):
    ISSUED = "issued"
    # The shipper has accepted a negative total, and the carrier owes what the deposit left over.
    ACCEPTED = "accepted"
    DISPUTED = "disputed"
    REFERRED = "referred"
    PAID = "paid"


class StatementTonnesSource(StrEnum):
    TALLY = "tally"
    BOOKING = "booking"
    CARRIER = "carrier"


class StatementLaytimeSource(StrEnum):
    SOF = "sof"
    INCOMPLETE_SOF = "incomplete_sof"
    NO_TERMS = "no_terms"
    CARRIER = "carrier"


class StatementEventKind(StrEnum):
    ISSUED = "issued"
    REISSUED = "reissued"
    DISPUTED = "disputed"
    REFERRED = "referred"
    DECIDED = "decided"
    ACCEPTED = "accepted"
    PAID = "paid"
    PAID_OUTSIDE = "paid_outside"
    DEPOSIT_REFUNDED = "deposit_refunded"
    DEPOSIT_RELEASED = "deposit_released"


class FreightStatement(Entity):
    """The current revision of a booking's statement. The booking's lock guards it."""

    __tablename__ = "freight_statements"
    __table_args__ = (Index(None, "status", "id"), Index(None, "awaited_org_id", "id"))

    booking_id: Mapped[str] = mapped_column(ForeignKey("bookings.id"), unique=True)
    shipper_org_id: Mapped[str] = mapped_column(ID)
    carrier_org_id: Mapped[str] = mapped_column(ID)
    status: Mapped[StatementStatus] = mapped_column(default=StatementStatus.ISSUED)
    # The organization that must act next, stored so that its list is one index range.
    awaited_org_id: Mapped[str | None] = mapped_column(ID)
    # Incremented whenever a reissue or a back-office decision can change the amount due.
    revision: Mapped[int] = mapped_column(default=1)
    issued_at: Mapped[datetime]
    paid_at: Mapped[datetime | None]
    is_paid_outside: Mapped[bool] = mapped_column(default=False)

    loaded_t: Mapped[Decimal] = mapped_column(TONNES)
    tonnes_source: Mapped[StatementTonnesSource]
    freight_amount: Mapped[Decimal] = mapped_column(MONEY)
    demurrage_amount: Mapped[Decimal] = mapped_column(MONEY)
    despatch_amount: Mapped[Decimal] = mapped_column(MONEY)
    laytime_source: Mapped[StatementLaytimeSource]

    deposit_amount: Mapped[Decimal] = mapped_column(MONEY)
    deposit_refunded_amount: Mapped[Decimal] = mapped_column(MONEY, default=ZERO)
    deposit_released_amount: Mapped[Decimal] = mapped_column(MONEY, default=ZERO)
    # None during a dispute, and when nothing is held.
    deposit_release_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def total_amount(self) -> Decimal:
        charges = self.freight_amount + self.demurrage_amount - self.despatch_amount
        return charges - self.deposit_amount

    @property
    def deposit_held_amount(self) -> Decimal:
        return self.deposit_amount - self.deposit_refunded_amount - self.deposit_released_amount

    @property
    def balance_amount(self) -> Decimal:
        """`total_amount` without the credit for the part of the deposit that was refunded."""
        return self.total_amount + self.deposit_refunded_amount

    @property
    def deposit_refundable_amount(self) -> Decimal:
        """The part of the held deposit that a negative balance returns to the shipper."""
        return max(ZERO, min(-self.balance_amount, self.deposit_held_amount))

    @property
    def payable_amount(self) -> Decimal:
        """What `payer` pays in addition to the movements of the deposit."""
        return abs(self.balance_amount + self.deposit_refundable_amount)

    @property
    def payer(self) -> BookingRole | None:
        if self.payable_amount == 0:
            return None
        return BookingRole.SHIPPER if self.balance_amount > 0 else BookingRole.CARRIER


class StatementEvent(Entity):
    """An append-only line of a statement's history."""

    __tablename__ = "freight_statement_events"
    __table_args__ = (Index(None, "statement_id", "id"),)

    statement_id: Mapped[str] = mapped_column(ForeignKey("freight_statements.id"))
    kind: Mapped[StatementEventKind]
    # None for a job or the back office.
    role: Mapped[BookingRole | None]
    # The statement's figures at the time.
    revision: Mapped[int]
    loaded_t: Mapped[Decimal] = mapped_column(TONNES)
    demurrage_amount: Mapped[Decimal] = mapped_column(MONEY)
    despatch_amount: Mapped[Decimal] = mapped_column(MONEY)
    # The total of an issue, or the money that moved.
    amount: Mapped[Decimal | None] = mapped_column(MONEY)
    remark: Mapped[str | None] = mapped_column(Text)
    at: Mapped[datetime] = mapped_column(default=get_now)
