"""Mark approved company documents, and create the table of position reminders"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0023"
down_revision = "0022"


def upgrade() -> None:
    op.add_column(
        "documents",
        sa.Column("is_approved", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.execute(
        """
        UPDATE documents
        JOIN verification_submissions AS submissions ON submissions.org_id = documents.org_id
        SET documents.is_approved = TRUE
        WHERE documents.entity_type = 'organization'
          AND documents.uploaded_at <= submissions.submitted_at
          AND submissions.decided_at IS NOT NULL
          AND (submissions.rejection_reason IS NULL OR submissions.is_revoked)
        """
    )
    op.create_table(
        "position_reminders",
        sa.Column("voyage_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("position_reported_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["voyage_id"], ["voyages.id"], name=op.f("fk_position_reminders_voyage_id")
        ),
        sa.PrimaryKeyConstraint("voyage_id"),
    )
