"""CSV downloads in which a spreadsheet application never evaluates text as a formula."""

import csv
import io
import re
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal
from typing import Any

from flask import Response, send_file

CsvValue = str | int | Decimal | date | None

# For `blueprint.doc(responses=...)`.
CSV_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"description": "A CSV file", "content": {"text/csv": {"schema": {"type": "string"}}}}
}

# Leading apostrophes are part of the pattern, so that escaping is reversible.
_FORMULA_PATTERN = re.compile(r"'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])")


def escape_formula(text: str) -> str:
    return f"'{text}" if _FORMULA_PATTERN.match(text) else text


def unescape_formula(text: str) -> str:
    """Reverse `escape_formula`."""
    return text[1:] if text.startswith("'") and _FORMULA_PATTERN.match(text) else text


def write_csv(header: Sequence[str], rows: Iterable[Sequence[CsvValue]]) -> bytes:
    """Return UTF-8 with a byte order mark, which Excel needs to select that encoding.

    Pass numbers as `int` or `Decimal`: a negative number in a `str` is escaped as text.
    """
    output = io.StringIO()
    # Quoting keeps a semicolon from starting a new cell where that is the list separator.
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(header)
    writer.writerows([_format_value(value) for value in row] for row in rows)
    return output.getvalue().encode("utf-8-sig")


def build_csv_response(
    file_name: str, header: Sequence[str], rows: Iterable[Sequence[CsvValue]]
) -> Response:
    content = io.BytesIO(write_csv(header, rows))
    return send_file(content, mimetype="text/csv", as_attachment=True, download_name=file_name)


def _format_value(value: CsvValue) -> str:
    match value:
        case None:
            return ""
        case str():
            return escape_formula(value)
        case Decimal():
            return format(value, "f")
        case date():
            return value.isoformat()
        case int():
            return str(value)
