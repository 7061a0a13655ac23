"""Create the settlement tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    op.create_table(
        "freight_statements",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("booking_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("shipper_org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("carrier_org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "issued",
                "accepted",
                "disputed",
                "referred",
                "paid",
                name="statementstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("awaited_org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("issued_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("paid_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("is_paid_outside", sa.Boolean(), nullable=False),
        sa.Column("loaded_t", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column(
            "tonnes_source",
            sa.Enum(
                "tally",
                "booking",
                "carrier",
                name="statementtonnessource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("freight_amount", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column("demurrage_amount", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column("despatch_amount", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column(
            "laytime_source",
            sa.Enum(
                "sof",
                "incomplete_sof",
                "no_terms",
                "carrier",
                name="statementlaytimesource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("deposit_amount", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column("deposit_refunded_amount", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column("deposit_released_amount", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column("deposit_release_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_freight_statements_booking_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("booking_id", name=op.f("uq_freight_statements_booking_id")),
    )
    op.create_index(
        op.f("ix_freight_statements_awaited_org_id_id"),
        "freight_statements",
        ["awaited_org_id", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_freight_statements_deposit_release_at"),
        "freight_statements",
        ["deposit_release_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_freight_statements_status_id"),
        "freight_statements",
        ["status", "id"],
        unique=False,
    )
    op.create_table(
        "freight_statement_events",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("statement_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "issued",
                "reissued",
                "disputed",
                "referred",
                "decided",
                "accepted",
                "paid",
                "paid_outside",
                "deposit_refunded",
                "deposit_released",
                name="statementeventkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum("shipper", "carrier", name="bookingrole", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("loaded_t", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("demurrage_amount", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column("despatch_amount", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column("amount", sa.Numeric(precision=17, scale=2), nullable=True),
        sa.Column("remark", sa.Text(), nullable=True),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["statement_id"],
            ["freight_statements.id"],
            name=op.f("fk_freight_statement_events_statement_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_freight_statement_events_statement_id_id"),
        "freight_statement_events",
        ["statement_id", "id"],
        unique=False,
    )
