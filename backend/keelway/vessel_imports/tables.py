"""Reads a CSV or XLSX file as rows of cells."""

import csv
import io
import re
import zlib
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from zipfile import BadZipFile, ZipFile

from python_calamine import CalamineError, CalamineWorkbook, SheetVisibleEnum

from keelway.core.csv_files import unescape_formula
from keelway.core.errors import FieldError, TooLargeError, UnsupportedFileError
from keelway.core.i18n import _

CSV_DELIMITERS = ",;\t|"
MAX_UNCOMPRESSED_BYTES = 50 * 2**20
MAX_SHEET_CELL_COUNT = 2_000_000

_ZIP_SIGNATURE = b"PK\x03\x04"
# The reference of an XLSX cell that has content. An empty cell's element is self-closing.
_CELL_REFERENCE_PATTERN = re.compile(rb"""\br=["']([A-Z]{1,3})(\d{1,7})["'][^<>]{0,200}(?<!/)>""")

# Only a workbook has typed cells.
Cell = str | Decimal | date


@dataclass(frozen=True)
class Table:
    sheet_name: str | None
    rows: Iterable[Sequence[Cell]]


def read_tables(content: bytes) -> Iterator[Table]:
    """Yield each reading of `content`: a workbook's visible sheets, or text by each delimiter."""
    if content.startswith(_ZIP_SIGNATURE):
        yield from _read_workbook(content)
        return
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise _build_unsupported_error() from error
    for delimiter in CSV_DELIMITERS:
        yield Table(None, _read_csv(text, delimiter))


def _read_csv(text: str, delimiter: str) -> Iterator[list[Cell]]:
    # The added lines make the last row empty, unless an unclosed quotation mark absorbs them.
    lines = io.StringIO(text + "\n\n", newline="")
    row: list[str] = []
    row_count = 0
    try:
        for row in csv.reader(lines, delimiter=delimiter, skipinitialspace=True):
            row_count += 1
            yield [unescape_formula(cell.strip()) for cell in row]
    except csv.Error as error:
        raise _build_quotation_error(row_count + 1) from error
    if row:
        raise _build_quotation_error(row_count)


def _build_quotation_error(row_number: int) -> FieldError:
    message = _(
        "Row {number} can’t be read. Look for an unclosed quotation mark.", number=row_number
    )
    return FieldError("file", message)


def _read_workbook(content: bytes) -> Iterator[Table]:
    try:
        _check_workbook_size(content)
        workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
        for metadata in workbook.sheets_metadata:
            if metadata.visible == SheetVisibleEnum.Visible:
                sheet = workbook.get_sheet_by_name(metadata.name, load_merged_cells=False)
                rows = sheet.to_python(skip_empty_area=False)
                yield Table(metadata.name, (list(map(_convert_cell, row)) for row in rows))
    # zipfile raises RuntimeError for an encrypted entry or an unknown compression method.
    except (BadZipFile, CalamineError, EOFError, RuntimeError, ValueError, zlib.error) as error:
        raise _build_unsupported_error() from error


def _check_workbook_size(content: bytes) -> None:
    """Refuse a workbook that needs too much memory, since a sheet loads as a dense rectangle."""
    with ZipFile(io.BytesIO(content)) as archive:
        entries = archive.infolist()
        if "xl/workbook.xml" not in archive.namelist():
            raise _build_unsupported_error()
        if sum(entry.file_size for entry in entries) > MAX_UNCOMPRESSED_BYTES or any(
            _count_spanned_cells(archive.read(entry)) > MAX_SHEET_CELL_COUNT for entry in entries
        ):
            message = _("This workbook is too large. Copy the vessels to a new one and try again.")
            raise TooLargeError("too_large", message)


def _count_spanned_cells(sheet_xml: bytes) -> int:
    columns, row_count = set(), 0
    for match in _CELL_REFERENCE_PATTERN.finditer(sheet_xml):
        columns.add(match[1])
        row_count = max(row_count, int(match[2]))
    return row_count * max(map(_get_column_number, columns), default=0)


def _get_column_number(letters: bytes) -> int:
    number = 0
    for letter in letters:
        number = number * 26 + letter - ord("A") + 1
    return number


def _convert_cell(value: object) -> Cell:
    if isinstance(value, int | float) and not isinstance(value, bool):
        # Spreadsheet applications keep 15 significant digits; the rest is binary rounding error.
        return Decimal(f"{value:.15g}")
    return value if isinstance(value, date) else str(value).strip()


def _build_unsupported_error() -> UnsupportedFileError:
    message = _("This file can’t be read. Save it as an Excel workbook (.xlsx) or as CSV UTF-8.")
    return UnsupportedFileError("unsupported_file", message)
