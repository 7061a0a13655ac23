from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import JSON, ForeignKey, Index, Text, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column, relationship

from keelway.cargo.models import CargoOrder
from keelway.core.clock import get_now
from keelway.core.columns import ID, MONEY, TONNES
from keelway.core.database import Base, Entity
from keelway.core.money import Currency
from keelway.fleet.models import Vessel
from keelway.voyages.laytime_terms import LaytimeTerms, LaytimeTermsJson
from keelway.voyages.models import PERCENTAGE, Voyage


class EnquiryStatus(StrEnum):
    OPEN = "open"
    QUOTED = "quoted"
    DECLINED = "declined"
    CLOSED = "closed"


ACTIVE_STATUSES = frozenset({EnquiryStatus.OPEN, EnquiryStatus.QUOTED})


class EnquiryBox(StrEnum):
    INBOX = "inbox"
    SENT = "sent"


class EnquiryMessageKind(StrEnum):
    TEXT = "text"
    QUOTE = "quote"
    CARGO_ADDED = "cargo_added"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    CLOSED = "closed"


class Quote(Entity):
    """Never changes after it is sent. A counter is a new row."""

    __tablename__ = "quotes"

    enquiry_id: Mapped[str] = mapped_column(ForeignKey("enquiries.id"), index=True)
    org_id: Mapped[str] = mapped_column(ID)
    rate: Mapped[Decimal] = mapped_column(MONEY)
    # The rate of the quote that this one replaced, if both have the same currency.
    previous_rate: Mapped[Decimal | None] = mapped_column(MONEY)
    currency: Mapped[Currency]
    quantity_t: Mapped[Decimal] = mapped_column(TONNES)
    deposit_pct: Mapped[Decimal] = mapped_column(PERCENTAGE)
    terms: Mapped[str | None] = mapped_column(Text)
    laytime_terms: Mapped[LaytimeTerms | None] = mapped_column(LaytimeTermsJson)
    expires_at: Mapped[datetime]
    # The result of `build_shipment_snapshot` when the quote was sent.
    shipment_snapshot: Mapped[dict[str, list[str]]] = mapped_column(JSON)


class Enquiry(Entity):
    __tablename__ = "enquiries"
    __table_args__ = (Index(None, "shipper_org_id", "carrier_org_id"),)

    from_org_id: Mapped[str] = mapped_column(ID)
    shipper_org_id: Mapped[str] = mapped_column(ForeignKey("organizations.id"))
    carrier_org_id: Mapped[str] = mapped_column(ForeignKey("organizations.id"))
    vessel_id: Mapped[str] = mapped_column(ForeignKey("vessels.id"))
    voyage_id: Mapped[str | None] = mapped_column(ForeignKey("voyages.id"))
    cargo_order_id: Mapped[str | None] = mapped_column(ForeignKey("cargo_orders.id"))
    status: Mapped[EnquiryStatus] = mapped_column(default=EnquiryStatus.OPEN)
    # Not a foreign key, because `quotes` refers to this table.
    latest_quote_id: Mapped[str | None] = mapped_column(ID)
    booking_id: Mapped[str | None] = mapped_column(ForeignKey("bookings.id"))
    message_count: Mapped[int] = mapped_column(default=0)

    vessel: Mapped[Vessel] = relationship()
    voyage: Mapped[Voyage | None] = relationship()
    cargo_order: Mapped[CargoOrder | None] = relationship()
    latest_quote: Mapped[Quote | None] = relationship(
        primaryjoin="foreign(Enquiry.latest_quote_id) == Quote.id"
    )

    @property
    def to_org_id(self) -> str:
        return self.get_counterparty_id(self.from_org_id)

    @property
    def is_active(self) -> bool:
        return self.status in ACTIVE_STATUSES

    def get_counterparty_id(self, org_id: str) -> str:
        return self.carrier_org_id if org_id == self.shipper_org_id else self.shipper_org_id


class EnquiryMessage(Entity):
    __tablename__ = "enquiry_messages"
    __table_args__ = (UniqueConstraint("enquiry_id", "number"),)

    enquiry_id: Mapped[str] = mapped_column(ForeignKey("enquiries.id"))
    # Counts from 1 in each enquiry, in commit order.
    number: Mapped[int]
    kind: Mapped[EnquiryMessageKind]
    org_id: Mapped[str] = mapped_column(ID)
    author_id: Mapped[str] = mapped_column(ID, index=True)
    text: Mapped[str] = mapped_column(Text)
    quote_id: Mapped[str | None] = mapped_column(ForeignKey("quotes.id"))
    sent_at: Mapped[datetime] = mapped_column(default=get_now)


class EnquiryParty(Base):
    """One row for each of an enquiry's two organizations, so that a list is one index range."""

    __tablename__ = "enquiry_parties"
    __table_args__ = (
        Index(None, "org_id", "box", "last_message_id"),
        Index(None, "org_id", "answer_due_at"),
        Index(None, "org_id", "is_unanswered"),
        Index(None, "org_id", "counterparty_id"),
    )

    enquiry_id: Mapped[str] = mapped_column(ForeignKey("enquiries.id"), primary_key=True)
    org_id: Mapped[str] = mapped_column(ID, primary_key=True)
    counterparty_id: Mapped[str] = mapped_column(ID)
    box: Mapped[EnquiryBox]
    last_message_id: Mapped[str] = mapped_column(ID, default="")
    # The expiry of the counterparty's quote, until this organization answers it.
    answer_due_at: Mapped[datetime | None]
    # True for the recipient of an open enquiry until its first message.
    is_unanswered: Mapped[bool] = mapped_column(default=False, server_default=false())


class EnquiryUnreadCount(Base):
    """The counterparty's messages that one user has not read. Reading deletes the row."""

    __tablename__ = "enquiry_unread_counts"

    user_id: Mapped[str] = mapped_column(ID, primary_key=True)
    org_id: Mapped[str] = mapped_column(ID, primary_key=True)
    enquiry_id: Mapped[str] = mapped_column(ForeignKey("enquiries.id"), primary_key=True)
    unread_count: Mapped[int] = mapped_column(default=1)
