"""Create the planning tables"""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.create_table(
        "ifs_plans",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("voyage_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("legs", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("avoid_suez", sa.Boolean(), nullable=False),
        sa.Column("avoid_panama", sa.Boolean(), nullable=False),
        sa.Column("speed_kn", sa.Double(), nullable=False),
        sa.Column("fuel_t_per_day", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column(
            "fuel_type",
            sa.Enum(
                "heavy_fuel_oil",
                "light_fuel_oil",
                "gas_oil",
                "lng",
                name="fueltype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("bunker_on_board_t", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("bunker_price_per_t", sa.Numeric(precision=17, scale=2), nullable=True),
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
        sa.ForeignKeyConstraint(["voyage_id"], ["voyages.id"], name=op.f("fk_ifs_plans_voyage_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("voyage_id", name=op.f("uq_ifs_plans_voyage_id")),
    )
