from datetime import datetime

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from keelway.core.clock import get_now
from keelway.core.columns import DIGEST, EMAIL, NAME
from keelway.core.database import Base, Entity


class User(Entity):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(EMAIL, unique=True)
    # Empty until the user completes their profile.
    display_name: Mapped[str] = mapped_column(NAME, default="")
    language: Mapped[str] = mapped_column(String(8))
    is_sharing_location: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    deletion_requested_at: Mapped[datetime | None]


class SignInCode(Base):
    """The newest code sent to an address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(EMAIL, primary_key=True)
    code_digest: Mapped[str] = mapped_column(DIGEST)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class UserSession(Entity):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    device_name: Mapped[str | None] = mapped_column(NAME)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    expires_at: Mapped[datetime] = mapped_column(index=True)
