"""Create the laytime tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    op.create_table(
        "laytime_states",
        sa.Column("booking_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("loaded_t", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("demurrage_notified_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_laytime_states_booking_id")
        ),
        sa.PrimaryKeyConstraint("booking_id"),
    )
