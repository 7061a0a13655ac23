"""Create the sof tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.create_table(
        "sof_entries",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "port_call",
            sa.Enum("load", "discharge", name="portcall", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "type",
            sa.Enum(
                "arrived",
                "nor_tendered",
                "berthed",
                "loading_start",
                "loading_end",
                "discharge_start",
                "discharge_end",
                "stoppage_start",
                "stoppage_end",
                "sailed",
                "other",
                name="sofeventtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("remark", sa.Text(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "weather",
                "shifting",
                "strike",
                "vessel_breakdown",
                "idle",
                name="stoppagereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("start_entry_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("author_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("signed_off", sa.Boolean(), nullable=False),
        sa.Column("is_correction", sa.Boolean(), nullable=False),
        sa.Column("original_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("replaces_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("is_replaced", sa.Boolean(), nullable=False),
        sa.Column("is_void", sa.Boolean(), nullable=False),
        sa.Column("voyage_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["voyage_id"], ["voyages.id"], name=op.f("fk_sof_entries_voyage_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_sof_entries_author_id"), "sof_entries", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_sof_entries_original_id"), "sof_entries", ["original_id"], unique=False
    )
    op.create_index(
        op.f("ix_sof_entries_voyage_id_at"), "sof_entries", ["voyage_id", "at"], unique=False
    )
    op.create_table(
        "sof_sign_offs",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("voyage_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "port_call",
            sa.Enum("load", "discharge", name="portcall", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("signer_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("signed_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("signature", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["voyage_id"], ["voyages.id"], name=op.f("fk_sof_sign_offs_voyage_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "voyage_id", "port_call", name=op.f("uq_sof_sign_offs_voyage_id_port_call")
        ),
    )
    op.create_index(
        op.f("ix_sof_sign_offs_signer_id"), "sof_sign_offs", ["signer_id"], unique=False
    )
