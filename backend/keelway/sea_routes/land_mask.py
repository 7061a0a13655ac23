"""A world raster of land and sea at one arcminute, stored as one bit per cell."""

from functools import cache
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

LAND_MASK_PATH = Path(__file__).parent / "data" / "land_mask.npz"
CELLS_PER_DEGREE = 60
COLUMN_COUNT = 360 * CELLS_PER_DEGREE
ROW_COUNT = 180 * CELLS_PER_DEGREE

Cells = NDArray[np.int32]


@cache
def _load_bits() -> NDArray[np.uint8]:
    """Return the cells in row-major order, eight to a byte, least significant bit first."""
    with np.load(LAND_MASK_PATH) as archive:
        return np.asarray(archive["bits"])


def get_cell_indexes(lats: NDArray[np.float64], lons: NDArray[np.float64]) -> Cells:
    """Return the row-major index of each position's cell. Longitudes may exceed ±180."""
    rows = np.clip((90 - lats) * CELLS_PER_DEGREE, 0, ROW_COUNT - 1).astype(np.int32)
    columns = ((lons + 540) * CELLS_PER_DEGREE).astype(np.int32) % COLUMN_COUNT
    return (rows * COLUMN_COUNT + columns).astype(np.int32, copy=False)


def is_land_cell(cell_indexes: Cells) -> NDArray[np.bool_]:
    cell_bytes = _load_bits().take(cell_indexes >> 3, mode="clip")
    return ((cell_bytes >> (cell_indexes & 7)) & 1).astype(np.bool_)


def is_land(lats: NDArray[np.float64], lons: NDArray[np.float64]) -> NDArray[np.bool_]:
    """Return for each position whether it is on land. Lakes, rivers and canals count as land."""
    return is_land_cell(get_cell_indexes(lats, lons))
