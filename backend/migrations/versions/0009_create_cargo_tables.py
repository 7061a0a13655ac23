"""Create the cargo tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "cargo_orders",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("commodity", sa.String(length=120), nullable=False),
        sa.Column("quantity_t", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("booked_t", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("reposted_t", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column(
            "packaging",
            sa.Enum(
                "bulk",
                "bags",
                "pallets",
                "containers",
                "breakbulk",
                "liquid",
                name="packaging",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_rate", sa.Numeric(precision=17, scale=2), nullable=True),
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
        sa.Column(
            "visibility",
            sa.Enum("private", "market", name="cargovisibility", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "open",
                "booked",
                "in_transit",
                "delivered",
                "cancelled",
                name="cargoorderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("load_port", sa.String(length=5), nullable=False),
        sa.Column("load_terminal", sa.String(length=120), nullable=True),
        sa.Column("discharge_port", sa.String(length=5), nullable=False),
        sa.Column("discharge_terminal", sa.String(length=120), nullable=True),
        sa.Column("laycan_start", sa.Date(), nullable=False),
        sa.Column("laycan_end", sa.Date(), nullable=False),
        sa.Column("distance_nm", sa.Double(), nullable=False),
        sa.CheckConstraint(
            "booked_t >= 0 AND booked_t + reposted_t <= quantity_t",
            name=op.f("ck_cargo_orders_booked_within_quantity"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_cargo_orders_org_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_cargo_orders_org_id_id"), "cargo_orders", ["org_id", "id"], unique=False
    )
    op.create_index(
        op.f("ix_cargo_orders_org_id_status"), "cargo_orders", ["org_id", "status"], unique=False
    )
    op.create_table(
        "cargo_order_parties",
        sa.Column("cargo_order_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.ForeignKeyConstraint(
            ["cargo_order_id"],
            ["cargo_orders.id"],
            name=op.f("fk_cargo_order_parties_cargo_order_id"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_cargo_order_parties_org_id")
        ),
        sa.PrimaryKeyConstraint("cargo_order_id", "org_id"),
    )
