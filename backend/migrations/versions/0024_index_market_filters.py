"""Index the listings by area, size, end date and word"""

import csv
from importlib.resources import files

import sqlalchemy as sa
from alembic import op

revision = "0024"
down_revision = "0023"

BATCH_SIZE = 5000
CELL_SIZE_DEG = 5
OLD_INDEX_NAMES = ("laycan", "rate", "newest", "load_port", "discharge_port", "matching")
SORT_COLUMNS = {
    "laycan": ("sort_date", "end_date"),
    "rate": ("sort_rate",),
    "newest": ("sort_recency",),
}
FILTER_INDEX_NAMES = ("load_port", "discharge_port", "load_cell", "end_date", "dwt", "available_t")
FILTERED_COLUMNS = (
    "sort_date",
    "end_date",
    "load_port",
    "discharge_port",
    "load_lat",
    "load_lon",
    "vessel_type",
    "packaging",
    "dwt",
    "available_t",
    "search_text",
)


def upgrade() -> None:
    for name in OLD_INDEX_NAMES:
        op.drop_index(f"ix_listings_{name}", "listings")
    op.add_column("listings", sa.Column("load_cell", sa.SmallInteger(), nullable=True))
    op.add_column("listings", sa.Column("load_lat", sa.Double(), nullable=True))
    op.add_column("listings", sa.Column("load_lon", sa.Double(), nullable=True))
    _fill_positions()
    _create_indexes()

    words = op.create_table(
        "listing_words",
        sa.Column(
            "tab",
            sa.Enum("vessels", "cargo", name="markettab", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("word", sa.String(length=20, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "listing_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False, index=True
        ),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name="fk_listing_words_listing_id", ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("tab", "word", "listing_id"),
    )
    _fill_words(words)


def _create_indexes() -> None:
    for name, sort_columns in SORT_COLUMNS.items():
        columns = dict.fromkeys(("tab", *sort_columns, "id", *FILTERED_COLUMNS))
        op.create_index(f"ix_listings_{name}", "listings", list(columns))
    for name in FILTER_INDEX_NAMES:
        columns = dict.fromkeys(
            (
                "tab",
                name,
                "sort_date",
                "end_date",
                "id",
                *FILTERED_COLUMNS,
                "sort_rate",
                "sort_recency",
            )
        )
        if name == "load_cell":
            del columns["load_port"]
        op.create_index(f"ix_listings_{name}", "listings", list(columns))


def _fill_positions() -> None:
    connection = op.get_bind()
    op.create_index("ix_listings_backfill", "listings", ["load_port"])
    positions = _read_port_positions()
    codes = sa.text("SELECT DISTINCT load_port FROM listings WHERE load_port IS NOT NULL")
    for code in connection.scalars(codes).all():
        lat, lon = positions[code]
        connection.execute(
            sa.text(
                "UPDATE listings SET load_cell = :cell, load_lat = :lat, load_lon = :lon"
                " WHERE load_port = :code"
            ),
            {"cell": _calculate_cell(lat, lon), "lat": lat, "lon": lon, "code": code},
        )
    op.drop_index("ix_listings_backfill", "listings")


def _read_port_positions() -> dict[str, tuple[float, float]]:
    """Ports are not in the database, so their positions come from the bundled data file."""
    with (files("keelway") / "ports/data/ports.csv").open(encoding="utf-8") as file:
        return {row["code"]: (float(row["lat"]), float(row["lon"])) for row in csv.DictReader(file)}


def _calculate_cell(lat: float, lon: float) -> int:
    row, column = (lat + 90) // CELL_SIZE_DEG, (lon + 180) // CELL_SIZE_DEG
    return int(row * (360 // CELL_SIZE_DEG) + column)


def _fill_words(words: sa.Table) -> None:
    listings = op.get_bind().execute(sa.text("SELECT id, tab, search_text FROM listings"))
    for batch in listings.partitions(BATCH_SIZE):
        rows = [
            {"tab": tab, "word": word, "listing_id": listing_id}
            for listing_id, tab, search_text in batch
            for word in {word[:20] for word in search_text.split()}
        ]
        op.bulk_insert(words, rows)
