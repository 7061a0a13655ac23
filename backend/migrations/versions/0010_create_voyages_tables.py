"""Create the voyages tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "voyages",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("vessel_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("capacity_t", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("booked_t", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("rate_per_t", sa.Numeric(precision=17, scale=2), nullable=False),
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
        sa.Column("laytime_terms", sa.JSON(none_as_null=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "published",
                "closed",
                "in_progress",
                "completed",
                "cancelled",
                name="voyagestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_created_for_booking", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("sailed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("completed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("position_lat", sa.Double(), nullable=True),
        sa.Column("position_lon", sa.Double(), nullable=True),
        sa.Column("position_speed_kn", sa.Double(), nullable=True),
        sa.Column("position_course_deg", sa.Double(), nullable=True),
        sa.Column("position_reported_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "position_source",
            sa.Enum("device", "manual", name="positionsource", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("eta_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("remaining_nm", sa.Double(), nullable=True),
        sa.Column("load_port", sa.String(length=5), nullable=False),
        sa.Column("load_terminal", sa.String(length=120), nullable=True),
        sa.Column("discharge_port", sa.String(length=5), nullable=False),
        sa.Column("discharge_terminal", sa.String(length=120), nullable=True),
        sa.Column("laycan_start", sa.Date(), nullable=False),
        sa.Column("laycan_end", sa.Date(), nullable=False),
        sa.Column("distance_nm", sa.Double(), nullable=False),
        sa.CheckConstraint(
            "booked_t BETWEEN 0 AND capacity_t", name=op.f("ck_voyages_booked_within_capacity")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_voyages_org_id")),
        sa.ForeignKeyConstraint(["vessel_id"], ["vessels.id"], name=op.f("fk_voyages_vessel_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_voyages_org_id_status"), "voyages", ["org_id", "status"], unique=False)
    op.create_index(op.f("ix_voyages_vessel_id"), "voyages", ["vessel_id"], unique=False)
    op.create_table(
        "voyage_parties",
        sa.Column("voyage_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("is_following", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_voyage_parties_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["voyage_id"], ["voyages.id"], name=op.f("fk_voyage_parties_voyage_id")
        ),
        sa.PrimaryKeyConstraint("voyage_id", "org_id"),
    )
    op.create_index(
        op.f("ix_voyage_parties_org_id_is_following_voyage_id"),
        "voyage_parties",
        ["org_id", "is_following", "voyage_id"],
        unique=False,
    )
