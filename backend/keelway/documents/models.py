from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, String, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column, relationship

from keelway.core.clock import get_now
from keelway.core.columns import DIGEST, ID, NAME
from keelway.core.database import Base, Entity

MAX_NAME_LENGTH = 200
MAX_TAG_LENGTH = 40


class DocumentEntityType(StrEnum):
    VESSEL = "vessel"
    VOYAGE = "voyage"
    CARGO_ORDER = "cargo_order"
    BOOKING = "booking"
    # A company document for verification. It is visible to admins only, and is never shared.
    ORGANIZATION = "organization"


class DocumentMime(StrEnum):
    PDF = "application/pdf"
    JPEG = "image/jpeg"
    PNG = "image/png"


class DocumentPreviewError(StrEnum):
    PASSWORD_PROTECTED = "password_protected"
    DAMAGED = "damaged"
    TOO_COMPLEX = "too_complex"


def _build_document_foreign_key() -> ForeignKey:
    return ForeignKey("documents.id", ondelete="CASCADE")


class DocumentTag(Base):
    __tablename__ = "document_tags"

    document_id: Mapped[str] = mapped_column(_build_document_foreign_key(), primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(String(MAX_TAG_LENGTH))


class Document(Entity):
    __tablename__ = "documents"
    __table_args__ = (UniqueConstraint("org_id", "upload_id"),)

    org_id: Mapped[str] = mapped_column(ForeignKey("organizations.id"))
    entity_type: Mapped[DocumentEntityType]
    entity_id: Mapped[str] = mapped_column(ID, index=True)
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    mime: Mapped[DocumentMime]
    size_bytes: Mapped[int]
    storage_key: Mapped[str] = mapped_column(ID, unique=True)
    # 1 for an image, and 0 if `preview_error` is set.
    page_count: Mapped[int]
    preview_error: Mapped[DocumentPreviewError | None]
    # A company document on which a reviewer based an approval. It never changes afterwards.
    is_approved: Mapped[bool] = mapped_column(default=False, server_default=false())
    upload_id: Mapped[str | None] = mapped_column(ID)
    uploaded_by: Mapped[str] = mapped_column(ForeignKey("users.id"))
    uploaded_at: Mapped[datetime] = mapped_column(default=get_now)

    tags: Mapped[list[DocumentTag]] = relationship(
        order_by=DocumentTag.position, cascade="all, delete-orphan"
    )


class DocumentShare(Base):
    """Makes a document visible to the other party of a booking."""

    __tablename__ = "document_shares"

    document_id: Mapped[str] = mapped_column(_build_document_foreign_key(), primary_key=True)
    booking_id: Mapped[str] = mapped_column(ForeignKey("bookings.id"), primary_key=True, index=True)


class DocumentReader(Base):
    """The owner and each recipient of a share, so that a list is one index range."""

    __tablename__ = "document_readers"

    org_id: Mapped[str] = mapped_column(ID, primary_key=True)
    document_id: Mapped[str] = mapped_column(
        _build_document_foreign_key(), primary_key=True, index=True
    )


class ShareLink(Entity):
    __tablename__ = "share_links"

    document_id: Mapped[str] = mapped_column(_build_document_foreign_key(), index=True)
    token_digest: Mapped[str] = mapped_column(DIGEST, unique=True)
    label: Mapped[str | None] = mapped_column(NAME)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    expires_at: Mapped[datetime]
    revoked: Mapped[bool] = mapped_column(default=False)
