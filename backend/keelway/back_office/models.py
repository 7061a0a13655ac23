from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ForeignKey, String, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from keelway.accounts.models import User
from keelway.core.clock import get_now
from keelway.core.columns import MONEY
from keelway.core.database import Base, Entity
from keelway.core.money import Currency
from keelway.organizations.models import Organization


class Reviewer(Base):
    """A user's grant of access to the back office."""

    __tablename__ = "reviewers"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True)


class ReviewerSession(Entity):
    """A signed-in browser. Deleting the row, or its reviewer, revokes the cookie."""

    __tablename__ = "reviewer_sessions"

    user_id: Mapped[str] = mapped_column(ForeignKey("reviewers.user_id", ondelete="CASCADE"))
    expires_at: Mapped[datetime]


class DecisionKind(StrEnum):
    VERIFICATION_APPROVED = "verification_approved"
    VERIFICATION_REJECTED = "verification_rejected"
    VERIFICATION_REVOKED = "verification_revoked"
    WITHDRAWAL_PAID = "withdrawal_paid"
    WITHDRAWAL_REJECTED = "withdrawal_rejected"
    TOP_UP_CONFIRMED = "top_up_confirmed"
    TOP_UP_REJECTED = "top_up_rejected"
    DEPOSIT_DECIDED = "deposit_decided"
    ADMIN_APPOINTED = "admin_appointed"


class Decision(Entity):
    """Append-only. Users are stored by id, so that the purge anonymises them here too."""

    __tablename__ = "back_office_decisions"

    kind: Mapped[DecisionKind]
    reviewer_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    # The shipper, for a deposit.
    org_id: Mapped[str] = mapped_column(ForeignKey("organizations.id"))
    # A registration number, a payment reference or a booking reference.
    reference: Mapped[str | None] = mapped_column(String(128))
    # The part that returned to the shipper, for a deposit.
    amount: Mapped[Decimal | None] = mapped_column(MONEY)
    currency: Mapped[Currency | None]
    appointee_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[str | None] = mapped_column(Text)
    at: Mapped[datetime] = mapped_column(default=get_now)

    reviewer: Mapped[User] = relationship(foreign_keys=reviewer_id, lazy="joined")
    appointee: Mapped[User | None] = relationship(foreign_keys=appointee_id, lazy="joined")
    organization: Mapped[Organization] = relationship(lazy="joined")
