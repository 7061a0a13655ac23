from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from keelway.core.clock import get_now
from keelway.core.columns import ID
from keelway.core.database import Base, Entity
from keelway.core.status_events import EntityType


class NotificationCategory(StrEnum):
    BOOKING = "booking"
    PAYMENT = "payment"
    ENQUIRY = "enquiry"
    VOYAGE = "voyage"
    MARKET = "market"
    DOCUMENT = "document"
    ORGANIZATION = "organization"


class Notification(Entity):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "org_id", "id"),
        Index(None, "user_id", "read", "org_id"),
    )

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    org_id: Mapped[str] = mapped_column(ID)
    # "<category>.<event>", such as "booking.confirmed".
    kind: Mapped[str] = mapped_column(String(64))
    entity_type: Mapped[EntityType]
    entity_id: Mapped[str] = mapped_column(ID)
    title: Mapped[str] = mapped_column(Text)
    body: Mapped[str] = mapped_column(Text)
    # The user whom the text names or quotes, for the purge.
    subject_user_id: Mapped[str | None] = mapped_column(ID, index=True)
    read: Mapped[bool] = mapped_column(default=False)
    # The user had push turned off for the category, so the app lists it without an alert.
    is_silent: Mapped[bool] = mapped_column(default=False)
    at: Mapped[datetime] = mapped_column(default=get_now)


class NotificationPreference(Base):
    """A user's channels for one category. A category without a row uses the defaults."""

    __tablename__ = "notification_preferences"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True)
    category: Mapped[NotificationCategory] = mapped_column(primary_key=True)
    is_push_enabled: Mapped[bool]
    is_email_enabled: Mapped[bool]
