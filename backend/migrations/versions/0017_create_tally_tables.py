"""Create the tally tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    op.create_table(
        "tally_alerts",
        sa.Column("booking_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "discrepancy",
                "cancelled_booking",
                name="tallyalertkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_tally_alerts_booking_id")
        ),
        sa.PrimaryKeyConstraint("booking_id", "kind"),
    )
    op.create_table(
        "tally_entries",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("hold_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("booking_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("load", "discharge", name="tallydirection", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("tonnes", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("pieces", sa.Integer(), nullable=True),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("clerk_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("original_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("replaces_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("is_replaced", sa.Boolean(), nullable=False),
        sa.Column("is_void", sa.Boolean(), nullable=False),
        sa.Column("voyage_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_tally_entries_booking_id")
        ),
        sa.ForeignKeyConstraint(["hold_id"], ["holds.id"], name=op.f("fk_tally_entries_hold_id")),
        sa.ForeignKeyConstraint(
            ["voyage_id"], ["voyages.id"], name=op.f("fk_tally_entries_voyage_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_tally_entries_clerk_id"), "tally_entries", ["clerk_id"], unique=False)
    op.create_index(
        op.f("ix_tally_entries_original_id"), "tally_entries", ["original_id"], unique=False
    )
    op.create_index(
        op.f("ix_tally_entries_voyage_id_at"), "tally_entries", ["voyage_id", "at"], unique=False
    )
    op.create_index(
        op.f("ix_tally_entries_voyage_id_received_at"),
        "tally_entries",
        ["voyage_id", "received_at"],
        unique=False,
    )
