"""Create the notifications tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "notification_preferences",
        sa.Column("user_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "booking",
                "payment",
                "enquiry",
                "voyage",
                "market",
                "document",
                "organization",
                name="notificationcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_push_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_email_enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notification_preferences_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "category"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("user_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("kind", sa.String(length=64), nullable=False),
        sa.Column(
            "entity_type",
            sa.Enum(
                "organization",
                "vessel",
                "voyage",
                "cargo_order",
                "enquiry",
                "booking",
                "freight_statement",
                "transaction",
                "document",
                name="entitytype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("entity_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("subject_user_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("is_silent", sa.Boolean(), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_notifications_subject_user_id"), "notifications", ["subject_user_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_user_id_org_id_id"),
        "notifications",
        ["user_id", "org_id", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_user_id_read_org_id"),
        "notifications",
        ["user_id", "read", "org_id"],
        unique=False,
    )
