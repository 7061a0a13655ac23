"""Create the fleet tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "vessels",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("imo", sa.String(length=7), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "bulk",
                "tanker",
                "container",
                "general",
                "tug_barge",
                name="vesseltype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("dwt", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("loa", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("beam", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("draft", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("built_year", sa.Integer(), nullable=True),
        sa.Column("flag", sa.String(length=2), nullable=True),
        sa.Column("listed", sa.Boolean(), nullable=False),
        sa.Column("archived_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_vessels_org_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("org_id", "imo", name=op.f("uq_vessels_org_id_imo")),
    )
    op.create_index(op.f("ix_vessels_org_id_name"), "vessels", ["org_id", "name"], unique=False)
    op.create_table(
        "availabilities",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("vessel_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("from_date", sa.Date(), nullable=False),
        sa.Column("to_date", sa.Date(), nullable=False),
        sa.Column("open_port", sa.String(length=5), nullable=False),
        sa.ForeignKeyConstraint(
            ["vessel_id"], ["vessels.id"], name=op.f("fk_availabilities_vessel_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_availabilities_vessel_id"), "availabilities", ["vessel_id"], unique=False
    )
    op.create_table(
        "holds",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("vessel_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("capacity_t", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.ForeignKeyConstraint(["vessel_id"], ["vessels.id"], name=op.f("fk_holds_vessel_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("vessel_id", "number", name=op.f("uq_holds_vessel_id_number")),
    )
    op.create_table(
        "vessel_parties",
        sa.Column("vessel_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_vessel_parties_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["vessel_id"], ["vessels.id"], name=op.f("fk_vessel_parties_vessel_id")
        ),
        sa.PrimaryKeyConstraint("vessel_id", "org_id"),
    )
