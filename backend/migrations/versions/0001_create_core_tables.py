"""Create the core tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("key_digest", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("request_digest", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=False),
        sa.Column("response_body", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("user_id", "key_digest"),
    )
    op.create_index(
        op.f("ix_idempotency_records_created_at"),
        "idempotency_records",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("payload", sa.JSON(), nullable=False),
        sa.Column("user_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("retry_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_outbox_messages_retry_at"), "outbox_messages", ["retry_at"], unique=False
    )
    op.create_table(
        "status_events",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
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
        sa.Column("from_status", sa.String(length=32), nullable=True),
        sa.Column("to_status", sa.String(length=32), nullable=False),
        sa.Column("actor_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_status_events_actor_id"), "status_events", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_status_events_entity_id_id"), "status_events", ["entity_id", "id"], unique=False
    )
