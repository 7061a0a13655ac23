"""Create the tracking tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.create_table(
        "position_reports",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("speed_kn", sa.Double(), nullable=True),
        sa.Column("course_deg", sa.Double(), nullable=True),
        sa.Column("reported_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column(
            "source",
            sa.Enum("device", "manual", name="positionsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("reporter_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("is_flagged", sa.Boolean(), nullable=False),
        sa.Column("is_track_point", sa.Boolean(), nullable=False),
        sa.Column("voyage_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["voyage_id"], ["voyages.id"], name=op.f("fk_position_reports_voyage_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_position_reports_reporter_id"), "position_reports", ["reporter_id"], unique=False
    )
    op.create_index(
        op.f("ix_position_reports_voyage_id_is_track_point_reported_at"),
        "position_reports",
        ["voyage_id", "is_track_point", "reported_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_position_reports_voyage_id_reported_at"),
        "position_reports",
        ["voyage_id", "reported_at"],
        unique=False,
    )
    op.create_table(
        "reporting_devices",
        sa.Column("voyage_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("user_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("device_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reporting_devices_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["voyage_id"], ["voyages.id"], name=op.f("fk_reporting_devices_voyage_id")
        ),
        sa.PrimaryKeyConstraint("voyage_id"),
    )
    op.create_index(
        op.f("ix_reporting_devices_user_id"), "reporting_devices", ["user_id"], unique=False
    )
    op.create_table(
        "tracking_links",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("voyage_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("token_digest", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("label", sa.String(length=120), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["voyage_id"], ["voyages.id"], name=op.f("fk_tracking_links_voyage_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("token_digest", name=op.f("uq_tracking_links_token_digest")),
    )
    op.create_index(
        op.f("ix_tracking_links_voyage_id"), "tracking_links", ["voyage_id"], unique=False
    )
