from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, String, UniqueConstraint
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from keelway.core.clock import get_now
from keelway.core.columns import DIGEST, EMAIL, ID, NAME
from keelway.core.database import Entity
from keelway.core.ids import generate_id
from keelway.core.money import Currency
from keelway.organizations.permissions import ROLE_PERMISSIONS, Permission, Role


class OrganizationType(StrEnum):
    SHIPPER = "shipper"
    OWNER = "owner"
    OPERATOR = "operator"
    BROKER = "broker"


class VerificationStatus(StrEnum):
    UNVERIFIED = "unverified"
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"


class MembershipStatus(StrEnum):
    ACTIVE = "active"
    REMOVED = "removed"


class Organization(Entity):
    __tablename__ = "organizations"

    name: Mapped[str] = mapped_column(NAME)
    type: Mapped[OrganizationType]
    country: Mapped[str] = mapped_column(String(2))
    verification_status: Mapped[VerificationStatus] = mapped_column(
        default=VerificationStatus.UNVERIFIED
    )
    # The id of the wallet in `default_currency`. That wallet opens under this id on first use.
    wallet_id: Mapped[str] = mapped_column(ID, default=generate_id)
    default_currency: Mapped[Currency] = mapped_column(default=Currency.USD)
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    @hybrid_property
    def is_verified(self) -> bool:
        return self.verification_status == VerificationStatus.VERIFIED


class Membership(Entity):
    __tablename__ = "memberships"
    __table_args__ = (UniqueConstraint("user_id", "org_id"),)

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    org_id: Mapped[str] = mapped_column(ForeignKey("organizations.id"), index=True)
    role: Mapped[Role]
    status: Mapped[MembershipStatus] = mapped_column(default=MembershipStatus.ACTIVE)

    organization: Mapped[Organization] = relationship()

    @property
    def permissions(self) -> tuple[Permission, ...]:
        return ROLE_PERMISSIONS[self.role]


class Invitation(Entity):
    """An invited member. Accepting deletes the row and creates the membership."""

    __tablename__ = "invitations"
    __table_args__ = (UniqueConstraint("org_id", "email"),)

    org_id: Mapped[str] = mapped_column(ForeignKey("organizations.id"))
    email: Mapped[str] = mapped_column(EMAIL, index=True)
    role: Mapped[Role]
    code_digest: Mapped[str] = mapped_column(DIGEST, unique=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
