from datetime import datetime

from sqlalchemy import ForeignKey, String, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from keelway.core.clock import get_now
from keelway.core.columns import NAME
from keelway.core.database import Entity
from keelway.organizations.models import Organization

MAX_REGISTRATION_NUMBER_LENGTH = 40


class VerificationSubmission(Entity):
    """The company details sent for review. An organization's newest row is its current one."""

    __tablename__ = "verification_submissions"

    org_id: Mapped[str] = mapped_column(ForeignKey("organizations.id"), index=True)
    legal_name: Mapped[str] = mapped_column(NAME)
    registration_number: Mapped[str] = mapped_column(String(MAX_REGISTRATION_NUMBER_LENGTH))
    submitted_at: Mapped[datetime] = mapped_column(default=get_now)
    # The time of the latest decision. None while the submission is under review.
    decided_at: Mapped[datetime | None] = mapped_column(index=True)
    # Set by a rejection or a revocation.
    rejection_reason: Mapped[str | None] = mapped_column(Text)
    is_revoked: Mapped[bool] = mapped_column(default=False)

    organization: Mapped[Organization] = relationship()
