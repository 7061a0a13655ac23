"""Create the enquiries tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_table(
        "enquiries",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("from_org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("shipper_org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("carrier_org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("vessel_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("voyage_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("cargo_order_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "quoted",
                "declined",
                "closed",
                name="enquirystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("latest_quote_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("booking_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_enquiries_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["cargo_order_id"], ["cargo_orders.id"], name=op.f("fk_enquiries_cargo_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["carrier_org_id"], ["organizations.id"], name=op.f("fk_enquiries_carrier_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["shipper_org_id"], ["organizations.id"], name=op.f("fk_enquiries_shipper_org_id")
        ),
        sa.ForeignKeyConstraint(["vessel_id"], ["vessels.id"], name=op.f("fk_enquiries_vessel_id")),
        sa.ForeignKeyConstraint(["voyage_id"], ["voyages.id"], name=op.f("fk_enquiries_voyage_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_enquiries_shipper_org_id_carrier_org_id"),
        "enquiries",
        ["shipper_org_id", "carrier_org_id"],
        unique=False,
    )
    op.create_table(
        "enquiry_parties",
        sa.Column("enquiry_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("counterparty_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "box",
            sa.Enum("inbox", "sent", name="enquirybox", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("last_message_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("answer_due_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["enquiry_id"], ["enquiries.id"], name=op.f("fk_enquiry_parties_enquiry_id")
        ),
        sa.PrimaryKeyConstraint("enquiry_id", "org_id"),
    )
    op.create_index(
        op.f("ix_enquiry_parties_org_id_answer_due_at"),
        "enquiry_parties",
        ["org_id", "answer_due_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_enquiry_parties_org_id_box_last_message_id"),
        "enquiry_parties",
        ["org_id", "box", "last_message_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_enquiry_parties_org_id_counterparty_id"),
        "enquiry_parties",
        ["org_id", "counterparty_id"],
        unique=False,
    )
    op.create_table(
        "enquiry_unread_counts",
        sa.Column("user_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("enquiry_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["enquiry_id"], ["enquiries.id"], name=op.f("fk_enquiry_unread_counts_enquiry_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "org_id", "enquiry_id"),
    )
    op.create_table(
        "quotes",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("enquiry_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("rate", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column("previous_rate", sa.Numeric(precision=17, scale=2), nullable=True),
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
        sa.Column("quantity_t", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("deposit_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("terms", sa.Text(), nullable=True),
        sa.Column("laytime_terms", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("shipment_snapshot", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["enquiry_id"], ["enquiries.id"], name=op.f("fk_quotes_enquiry_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_quotes_enquiry_id"), "quotes", ["enquiry_id"], unique=False)
    op.create_table(
        "enquiry_messages",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("enquiry_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "text",
                "quote",
                "cargo_added",
                "accepted",
                "declined",
                "closed",
                name="enquirymessagekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("author_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("quote_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("sent_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["enquiry_id"], ["enquiries.id"], name=op.f("fk_enquiry_messages_enquiry_id")
        ),
        sa.ForeignKeyConstraint(
            ["quote_id"], ["quotes.id"], name=op.f("fk_enquiry_messages_quote_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "enquiry_id", "number", name=op.f("uq_enquiry_messages_enquiry_id_number")
        ),
    )
    op.create_index(
        op.f("ix_enquiry_messages_author_id"), "enquiry_messages", ["author_id"], unique=False
    )
