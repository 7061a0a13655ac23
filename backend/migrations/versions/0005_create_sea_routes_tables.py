"""Create the sea routes tables"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "sea_routes",
        sa.Column("from_port", sa.String(length=5), nullable=False),
        sa.Column("to_port", sa.String(length=5), nullable=False),
        sa.Column("avoid_suez", sa.Boolean(), nullable=False),
        sa.Column("avoid_panama", sa.Boolean(), nullable=False),
        sa.Column("method_version", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("waypoints", sa.JSON(), nullable=False),
        sa.Column("inland_nm", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint(
            "from_port", "to_port", "avoid_suez", "avoid_panama", "method_version"
        ),
    )
