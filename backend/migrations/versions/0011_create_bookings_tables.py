"""Create the bookings tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "booking_numbers",
        sa.Column("number", sa.Integer(), autoincrement=True, nullable=False),
        sa.PrimaryKeyConstraint("number"),
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("reference", sa.String(length=20), nullable=False),
        sa.Column("voyage_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("cargo_order_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("shipper_org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("carrier_org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "confirmed",
                "rejected",
                "deposit_paid",
                "active",
                "completed",
                "cancelled",
                name="bookingstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("vessel_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("load_port", sa.String(length=5), nullable=False),
        sa.Column("discharge_port", sa.String(length=5), nullable=False),
        sa.Column("laycan_start", sa.Date(), nullable=False),
        sa.Column("laycan_end", sa.Date(), nullable=False),
        sa.Column("quantity_t", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("rate", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "USD",
                "EUR",
                "GBP",
                "SGD",
                "CNY",
                "IDR",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("deposit_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("deposit_amount", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column("laytime_terms", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("other_terms", sa.Text(), nullable=True),
        sa.Column("requested_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("confirmed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("deposit_due_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("deposit_reminder_sent_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("deposit_paid_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "cancellation_proposed_by",
            sa.Enum("shipper", "carrier", name="bookingrole", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "end_reason",
            sa.Enum(
                "rejected_by_carrier",
                "voyage_sailed",
                "cancelled_by_shipper",
                "cancelled_by_carrier",
                "cancelled_by_agreement",
                "deposit_timeout",
                "unpaid_at_completion",
                "voyage_cancelled",
                "cargo_order_cancelled",
                name="bookingendreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("remark", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["cargo_order_id"], ["cargo_orders.id"], name=op.f("fk_bookings_cargo_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["carrier_org_id"], ["organizations.id"], name=op.f("fk_bookings_carrier_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["shipper_org_id"], ["organizations.id"], name=op.f("fk_bookings_shipper_org_id")
        ),
        sa.ForeignKeyConstraint(["vessel_id"], ["vessels.id"], name=op.f("fk_bookings_vessel_id")),
        sa.ForeignKeyConstraint(["voyage_id"], ["voyages.id"], name=op.f("fk_bookings_voyage_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("reference", name=op.f("uq_bookings_reference")),
    )
    op.create_index(
        op.f("ix_bookings_cargo_order_id"), "bookings", ["cargo_order_id"], unique=False
    )
    op.create_index(
        op.f("ix_bookings_status_deposit_due_at"),
        "bookings",
        ["status", "deposit_due_at"],
        unique=False,
    )
    op.create_index(op.f("ix_bookings_voyage_id"), "bookings", ["voyage_id"], unique=False)
    op.create_table(
        "booking_parties",
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("booking_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "status_group",
            sa.Enum("open", "active", "past", name="bookinggroup", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_booking_parties_booking_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "booking_id"),
    )
    op.create_index(
        op.f("ix_booking_parties_booking_id"), "booking_parties", ["booking_id"], unique=False
    )
    op.create_index(
        op.f("ix_booking_parties_org_id_status_group_booking_id"),
        "booking_parties",
        ["org_id", "status_group", "booking_id"],
        unique=False,
    )
