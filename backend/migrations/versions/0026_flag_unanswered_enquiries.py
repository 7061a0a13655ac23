"""Flag the enquiries that their recipient has not answered"""

import sqlalchemy as sa
from alembic import op

revision = "0026"
down_revision = "0025"


def upgrade() -> None:
    op.add_column(
        "enquiry_parties",
        sa.Column("is_unanswered", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.create_index(
        "ix_enquiry_parties_org_id_is_unanswered", "enquiry_parties", ["org_id", "is_unanswered"]
    )
    op.execute(
        """
        UPDATE enquiry_parties AS party
        JOIN enquiries ON enquiries.id = party.enquiry_id
        SET party.is_unanswered = TRUE
        WHERE party.box = 'inbox' AND enquiries.status = 'open' AND NOT EXISTS (
            SELECT 1 FROM enquiry_messages AS message
            WHERE message.enquiry_id = party.enquiry_id AND message.org_id = party.org_id
        )
        """
    )
