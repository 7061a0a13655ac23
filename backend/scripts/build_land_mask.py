"""Rasterize Natural Earth's 1:10m land (npm `world-atlas`) into the bundled land mask.

Run from backend/ after `npm ci`: poetry run python -m scripts.build_land_mask
"""

import json
from collections.abc import Iterator
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageDraw

from keelway.sea_routes.land_mask import CELLS_PER_DEGREE, COLUMN_COUNT, LAND_MASK_PATH, ROW_COUNT

TOPOLOGY_PATH = Path(__file__).parents[2] / "node_modules" / "world-atlas" / "land-10m.json"
# Drawing fills every cell that an outline touches, which closes straits. Sampling the centers
# of a finer drawing removes most of that bias.
OVERSAMPLING = 3
BAND_ROW_COUNT = 600
# Shoals that no cargo ship crosses, added as land. Vertices are (longitude, latitude).
SHOALS = {
    "Adam's Bridge": [(79.05, 9.32), (79.35, 9.32), (80.0, 9.05), (79.95, 8.92), (79.05, 9.2)],
    "Great Bahama Bank": [(-79.1, 25.6), (-78.2, 25.6), (-77.6, 23.2), (-78.9, 23.6)],
}

Ring = NDArray[np.float64]


def read_rings() -> Iterator[tuple[Ring, bool]]:
    """Yield each TopoJSON ring as (longitude, latitude) rows, and whether it is an outer ring."""
    topology = json.loads(TOPOLOGY_PATH.read_text(encoding="utf-8"))
    scale, translation = topology["transform"]["scale"], topology["transform"]["translate"]
    arcs = [np.cumsum(arc, axis=0) * scale + translation for arc in topology["arcs"]]
    for geometry in topology["objects"]["land"]["geometries"]:
        for polygon in geometry["arcs"]:
            for ring_index, arc_indexes in enumerate(polygon):
                ring = np.concatenate([arcs[i] if i >= 0 else arcs[~i][::-1] for i in arc_indexes])
                yield unwrap_ring(ring), ring_index == 0


def unwrap_ring(ring: Ring) -> Ring:
    """Make longitudes continuous across the antimeridian; close Antarctica through the pole."""
    ring[:, 0] = np.unwrap(ring[:, 0], period=360)
    if abs(ring[0, 0] - ring[-1, 0]) > 180:
        return np.vstack([ring, [ring[-1, 0], -90], [ring[0, 0], -90]])
    return ring


def rasterize_band(rings: list[tuple[Ring, bool]], first_row: int) -> NDArray[np.bool_]:
    scale = CELLS_PER_DEGREE * OVERSAMPLING
    image = Image.new("1", (COLUMN_COUNT * OVERSAMPLING, BAND_ROW_COUNT * OVERSAMPLING))
    canvas = ImageDraw.Draw(image)
    for ring, is_outer in rings:
        y = (90 - ring[:, 1]) * scale - first_row * OVERSAMPLING
        if y.max() < 0 or y.min() > image.height:
            continue
        for lon_offset in (-180, 180, 540):
            x = (ring[:, 0] + lon_offset) * scale
            if x.max() >= 0 and x.min() <= image.width:
                canvas.polygon(np.column_stack([x, y]).ravel().tolist(), fill=int(is_outer))
    return np.asarray(image.resize((COLUMN_COUNT, BAND_ROW_COUNT), Image.Resampling.NEAREST))


def build_land_mask() -> None:
    rings = [*read_rings(), *((np.array(shoal), True) for shoal in SHOALS.values())]
    bands = [rasterize_band(rings, row) for row in range(0, ROW_COUNT, BAND_ROW_COUNT)]
    bits = np.packbits(np.concatenate(bands), bitorder="little")
    np.savez_compressed(LAND_MASK_PATH, bits=bits)
    print(f"Wrote {LAND_MASK_PATH}")


if __name__ == "__main__":
    build_land_mask()
