"""Finds the list of vessels in a file."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import chain, islice

from keelway.core.errors import FieldError, TooLargeError
from keelway.core.i18n import _
from keelway.vessel_imports.columns import (
    REQUIRED_COLUMNS,
    VesselColumn,
    find_columns,
    get_column_indexes,
)
from keelway.vessel_imports.row_kinds import (
    append_imperial_units,
    has_content,
    is_total_row,
    is_units_row,
)
from keelway.vessel_imports.tables import Cell, read_tables

MAX_ROW_COUNT = 5000
MAX_COLUMN_COUNT = 500
MAX_HEADER_SEARCH_ROW_COUNT = 30

NumberedRows = Iterator[tuple[int, Sequence[Cell]]]

_MISSING_COLUMN_MESSAGES = {
    VesselColumn.NAME: _("No “Name” column was found. Add or rename that heading."),
    VesselColumn.IMO: _("No “IMO number” column was found. Add or rename that heading."),
    VesselColumn.TYPE: _("No “Type” column was found. Add or rename that heading."),
    VesselColumn.DWT: _("No “DWT” column was found. Add or rename that heading."),
}


@dataclass(frozen=True)
class SheetRow:
    number: int
    cells: dict[VesselColumn, Cell]
    has_extra_cells: bool


@dataclass(frozen=True)
class FleetSheet:
    name: str | None
    ignored_headings: list[str]
    rows: list[SheetRow]


def read_fleet_sheet(content: bytes) -> FleetSheet:
    """Return the first table of `content` that has a header row with the required columns."""
    fewest_missing = list(REQUIRED_COLUMNS)
    for table in read_tables(content):
        rows = ((number, row) for number, row in enumerate(table.rows, start=1) if has_content(row))
        for _number, row in islice(rows, MAX_HEADER_SEARCH_ROW_COUNT):
            header = row[:MAX_COLUMN_COUNT]
            columns = find_columns(header)
            missing = [column for column in REQUIRED_COLUMNS if column not in columns]
            if not missing:
                return _read_sheet(table.sheet_name, header, rows)
            fewest_missing = min(fewest_missing, missing, key=len)
    if len(fewest_missing) < len(REQUIRED_COLUMNS):
        raise FieldError("file", _MISSING_COLUMN_MESSAGES[fewest_missing[0]])
    raise FieldError("file", _("Add a row of headings with Name, IMO number, Type and DWT."))


def _read_sheet(name: str | None, header: Sequence[Cell], rows: NumberedRows) -> FleetSheet:
    first_rows = list(islice(rows, 1))
    headings = header
    if first_rows and is_units_row(first_rows[0][1], header):
        headings = append_imperial_units(header, first_rows.pop()[1])
    indexes = get_column_indexes(headings)
    if missing := [column for column in REQUIRED_COLUMNS if column not in indexes]:
        raise FieldError("file", _MISSING_COLUMN_MESSAGES[missing[0]])
    sheet_rows = (
        SheetRow(
            number,
            {column: row[index] for column, index in indexes.items() if index < len(row)},
            has_extra_cells=any(row[len(header) :]),
        )
        for number, row in chain(first_rows, rows)
        if row != header and not is_total_row(row, indexes[VesselColumn.TYPE])
    )
    limited_rows = list(islice(sheet_rows, MAX_ROW_COUNT + 1))
    if len(limited_rows) > MAX_ROW_COUNT:
        message = _("A file can have at most 5,000 rows. Split it and import each part.")
        raise TooLargeError("too_many_rows", message)
    if not limited_rows:
        raise FieldError("file", _("There are no vessels below the headings."))
    ignored_headings = [
        str(cell) for index, cell in enumerate(headings) if cell and index not in indexes.values()
    ]
    return FleetSheet(name, ignored_headings, limited_rows)
