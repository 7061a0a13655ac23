from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, LargeBinary, String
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


class Passkey(Entity):
    __tablename__ = "passkeys"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    credential_id: Mapped[bytes] = mapped_column(LargeBinary)
    # The SHA-256 of `credential_id`, which is too long for an index.
    credential_digest: Mapped[str] = mapped_column(DIGEST, unique=True)
    public_key: Mapped[bytes] = mapped_column(LargeBinary)
    sign_count: Mapped[int] = mapped_column(BigInteger)
    device_name: Mapped[str | None] = mapped_column(NAME)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    last_used_at: Mapped[datetime | None]


class PasskeyChallenge(Base):
    """An unanswered WebAuthn challenge. Answering deletes the row."""

    __tablename__ = "passkey_challenges"

    digest: Mapped[str] = mapped_column(DIGEST, primary_key=True)
    # The user who is registering a passkey. None for a sign-in.
    user_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    expires_at: Mapped[datetime] = mapped_column(index=True)
