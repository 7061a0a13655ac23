"""Create the stowage tables"""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.create_table(
        "stowage_lines",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("voyage_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("hold_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("booking_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("tonnes", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_stowage_lines_booking_id")
        ),
        sa.ForeignKeyConstraint(["hold_id"], ["holds.id"], name=op.f("fk_stowage_lines_hold_id")),
        sa.ForeignKeyConstraint(
            ["voyage_id"], ["voyages.id"], name=op.f("fk_stowage_lines_voyage_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "voyage_id",
            "hold_id",
            "booking_id",
            name=op.f("uq_stowage_lines_voyage_id_hold_id_booking_id"),
        ),
    )
    op.create_index(
        op.f("ix_stowage_lines_booking_id"), "stowage_lines", ["booking_id"], unique=False
    )
    op.create_index(op.f("ix_stowage_lines_hold_id"), "stowage_lines", ["hold_id"], unique=False)
