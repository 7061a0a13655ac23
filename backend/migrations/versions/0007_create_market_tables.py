"""Create the market tables"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "listings",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("source_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "tab",
            sa.Enum("vessels", "cargo", name="markettab", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("vessel_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column(
            "vessel_type",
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
            nullable=True,
        ),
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
            nullable=True,
        ),
        sa.Column("dwt", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("available_t", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("load_port", sa.String(length=5), nullable=True),
        sa.Column("discharge_port", sa.String(length=5), nullable=True),
        sa.Column("sort_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("sort_rate", sa.Numeric(precision=19, scale=2), nullable=False),
        sa.Column("sort_recency", sa.BigInteger(), nullable=False),
        sa.Column("search_text", sa.String(length=500, collation="utf8mb4_bin"), nullable=False),
        sa.Column("card", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_listings_discharge_port",
        "listings",
        [
            "tab",
            "discharge_port",
            "sort_date",
            "id",
            "end_date",
            "load_port",
            "vessel_type",
            "packaging",
            "dwt",
            "available_t",
            "search_text",
        ],
        unique=False,
    )
    op.create_index(
        "ix_listings_laycan",
        "listings",
        [
            "tab",
            "sort_date",
            "id",
            "end_date",
            "load_port",
            "discharge_port",
            "vessel_type",
            "packaging",
            "dwt",
            "available_t",
            "search_text",
        ],
        unique=False,
    )
    op.create_index(
        "ix_listings_load_port",
        "listings",
        [
            "tab",
            "load_port",
            "sort_date",
            "id",
            "end_date",
            "discharge_port",
            "vessel_type",
            "packaging",
            "dwt",
            "available_t",
            "search_text",
        ],
        unique=False,
    )
    op.create_index(
        "ix_listings_matching",
        "listings",
        [
            "tab",
            "load_port",
            "sort_date",
            "end_date",
            "discharge_port",
            "available_t",
            "vessel_type",
            "packaging",
        ],
        unique=False,
    )
    op.create_index(
        "ix_listings_newest",
        "listings",
        [
            "tab",
            "sort_recency",
            "id",
            "sort_date",
            "end_date",
            "load_port",
            "discharge_port",
            "vessel_type",
            "packaging",
            "dwt",
            "available_t",
            "search_text",
        ],
        unique=False,
    )
    op.create_index(op.f("ix_listings_org_id"), "listings", ["org_id"], unique=False)
    op.create_index(
        "ix_listings_rate",
        "listings",
        [
            "tab",
            "sort_rate",
            "id",
            "sort_date",
            "end_date",
            "load_port",
            "discharge_port",
            "vessel_type",
            "packaging",
            "dwt",
            "available_t",
            "search_text",
        ],
        unique=False,
    )
    op.create_index(op.f("ix_listings_source_id"), "listings", ["source_id"], unique=False)
    op.create_index(op.f("ix_listings_vessel_id"), "listings", ["vessel_id"], unique=False)
    op.create_table(
        "saved_searches",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("user_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column(
            "tab",
            sa.Enum("vessels", "cargo", name="markettab", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("filters", sa.JSON(), nullable=False),
        sa.Column("load_port", sa.String(length=5), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_saved_searches_org_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_searches_user_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_saved_searches_tab_load_port"),
        "saved_searches",
        ["tab", "load_port"],
        unique=False,
    )
    op.create_index(
        op.f("ix_saved_searches_user_id_org_id_id"),
        "saved_searches",
        ["user_id", "org_id", "id"],
        unique=False,
    )
