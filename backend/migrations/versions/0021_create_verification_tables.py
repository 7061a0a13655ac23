"""Create the verification tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    op.create_table(
        "verification_submissions",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("legal_name", sa.String(length=120), nullable=False),
        sa.Column("registration_number", sa.String(length=40), nullable=False),
        sa.Column("submitted_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("decided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_verification_submissions_org_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_verification_submissions_decided_at"),
        "verification_submissions",
        ["decided_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_verification_submissions_org_id"),
        "verification_submissions",
        ["org_id"],
        unique=False,
    )
