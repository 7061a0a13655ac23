"""Index the bookings by party and status"""

from alembic import op

revision = "0025"
down_revision = "0024"


def upgrade() -> None:
    op.create_index(
        "ix_bookings_carrier", "bookings", ["carrier_org_id", "status", "cancellation_proposed_by"]
    )
    op.create_index(
        "ix_bookings_shipper",
        "bookings",
        [
            "shipper_org_id",
            "status",
            "cancellation_proposed_by",
            "deposit_due_at",
            "id",
            "voyage_id",
        ],
    )
