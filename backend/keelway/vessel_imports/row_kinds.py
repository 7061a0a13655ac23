"""Recognizes the rows of a fleet list that describe no vessel."""

import re
from collections.abc import Sequence
from itertools import zip_longest

from keelway.ports.search import normalize_name
from keelway.vessel_imports.columns import MAX_HEADING_LENGTH, VesselColumn, find_columns
from keelway.vessel_imports.tables import Cell

_TOTAL_PATTERN = re.compile(r"(?:(?:grand|sub) ?)?(?:totals?|totales|totais|jumlah|[合总小]计)")
_IMPERIAL_UNIT_PATTERN = re.compile(r"\b(?:ft|feet|lt|st|long tons?|short tons?)\b")


def has_content(row: Sequence[Cell]) -> bool:
    """An empty row has none, and neither has a rule such as `-----`."""
    return any(character.isalnum() for cell in row if cell for character in str(cell))


def is_units_row(row: Sequence[Cell], header: Sequence[Cell]) -> bool:
    """Test the row below `header`: it has units if it has no digit and names no vessel."""
    name_index = find_columns(header)[VesselColumn.NAME][0]
    has_digit = any(character.isdigit() for cell in row for character in str(cell))
    return not has_digit and not has_content(row[name_index : name_index + 1])


def append_imperial_units(header: Sequence[Cell], units: Sequence[Cell]) -> list[Cell]:
    """Return `header` with headings such as `Length (ft)`, which no column matches."""
    return [
        f"{heading} ({unit})" if _IMPERIAL_UNIT_PATTERN.search(str(unit).lower()) else heading
        for heading, unit in zip_longest(header, units[: len(header)], fillvalue="")
    ]


def is_total_row(row: Sequence[Cell], type_index: int) -> bool:
    """A total starts with its label and has no vessel type, unlike a vessel named Total."""
    if has_content(row[type_index : type_index + 1]):
        return False
    label = next(str(cell) for cell in row if cell)
    return _TOTAL_PATTERN.fullmatch(normalize_name(label[:MAX_HEADING_LENGTH])) is not None
