"""Create the documents tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0020"
down_revision = "0019"


def upgrade() -> None:
    op.create_table(
        "documents",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "entity_type",
            sa.Enum(
                "vessel",
                "voyage",
                "cargo_order",
                "booking",
                "organization",
                name="documententitytype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("entity_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column(
            "mime",
            sa.Enum(
                "application/pdf",
                "image/jpeg",
                "image/png",
                name="documentmime",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("storage_key", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column(
            "preview_error",
            sa.Enum(
                "password_protected",
                "damaged",
                "too_complex",
                name="documentpreviewerror",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("upload_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("uploaded_by", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("uploaded_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_documents_org_id")),
        sa.ForeignKeyConstraint(
            ["uploaded_by"], ["users.id"], name=op.f("fk_documents_uploaded_by")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("org_id", "upload_id", name=op.f("uq_documents_org_id_upload_id")),
        sa.UniqueConstraint("storage_key", name=op.f("uq_documents_storage_key")),
    )
    op.create_index(op.f("ix_documents_entity_id"), "documents", ["entity_id"], unique=False)
    op.create_table(
        "document_readers",
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("document_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_document_readers_document_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("org_id", "document_id"),
    )
    op.create_index(
        op.f("ix_document_readers_document_id"), "document_readers", ["document_id"], unique=False
    )
    op.create_table(
        "document_tags",
        sa.Column("document_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(length=40), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_document_tags_document_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("document_id", "position"),
    )
    op.create_table(
        "share_links",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("document_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("token_digest", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("label", sa.String(length=120), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("revoked", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_share_links_document_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("token_digest", name=op.f("uq_share_links_token_digest")),
    )
    op.create_index(
        op.f("ix_share_links_document_id"), "share_links", ["document_id"], unique=False
    )
    op.create_table(
        "document_shares",
        sa.Column("document_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("booking_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_document_shares_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_document_shares_document_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("document_id", "booking_id"),
    )
    op.create_index(
        op.f("ix_document_shares_booking_id"), "document_shares", ["booking_id"], unique=False
    )
