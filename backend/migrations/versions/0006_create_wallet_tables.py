"""Create the wallet tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "wallets",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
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
        sa.Column("balance", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column("held", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column("reserved", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.CheckConstraint(
            "balance >= 0 AND held >= 0 AND reserved >= 0", name=op.f("ck_wallets_not_negative")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_wallets_org_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("org_id", "currency", name=op.f("uq_wallets_org_id_currency")),
    )
    op.create_table(
        "deposits",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("wallet_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("booking_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("booking_reference", sa.String(length=32), nullable=False),
        sa.Column("carrier_org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("held_amount", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column("is_held", sa.Boolean(), nullable=False),
        sa.Column("held_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.CheckConstraint("held_amount >= 0", name=op.f("ck_deposits_not_negative")),
        sa.ForeignKeyConstraint(["wallet_id"], ["wallets.id"], name=op.f("fk_deposits_wallet_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("booking_id", name=op.f("uq_deposits_booking_id")),
    )
    op.create_index(
        op.f("ix_deposits_wallet_id_is_held_id"),
        "deposits",
        ["wallet_id", "is_held", "id"],
        unique=False,
    )
    op.create_table(
        "transactions",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("wallet_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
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
            "type",
            sa.Enum(
                "topup",
                "deposit_hold",
                "deposit_release",
                "payment",
                "withdrawal",
                "refund",
                name="transactiontype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "direction",
            sa.Enum(
                "incoming", "outgoing", name="transactiondirection", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "succeeded",
                "failed",
                name="transactionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("booking_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("booking_reference", sa.String(length=32), nullable=True),
        sa.Column(
            "counterparty_org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True
        ),
        sa.Column(
            "method",
            sa.Enum("card", "bank_transfer", name="paymentmethod", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("provider_ref", sa.String(length=128, collation="utf8mb4_bin"), nullable=True),
        sa.Column("checkout_url", sa.Text(), nullable=True),
        sa.Column("card_last_digits", sa.String(length=4), nullable=True),
        sa.Column("account_name", sa.String(length=120), nullable=True),
        sa.Column("account_number", sa.String(length=34), nullable=True),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("resolved_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["wallet_id"], ["wallets.id"], name=op.f("fk_transactions_wallet_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("provider_ref", name=op.f("uq_transactions_provider_ref")),
    )
    op.create_index(
        op.f("ix_transactions_booking_id"), "transactions", ["booking_id"], unique=False
    )
    op.create_index(
        op.f("ix_transactions_org_id_currency_id"),
        "transactions",
        ["org_id", "currency", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transactions_org_id_currency_type_id"),
        "transactions",
        ["org_id", "currency", "type", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transactions_org_id_id"), "transactions", ["org_id", "id"], unique=False
    )
    op.create_index(
        op.f("ix_transactions_status_method"), "transactions", ["status", "method"], unique=False
    )
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("posting_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("transaction_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("wallet_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "account",
            sa.Enum(
                "balance",
                "held",
                "reserved",
                "external",
                name="account",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_ledger_entries_transaction_id")
        ),
        sa.ForeignKeyConstraint(
            ["wallet_id"], ["wallets.id"], name=op.f("fk_ledger_entries_wallet_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_ledger_entries_wallet_id_id"), "ledger_entries", ["wallet_id", "id"], unique=False
    )
