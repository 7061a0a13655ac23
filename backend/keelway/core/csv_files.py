"""CSV downloads in which a spreadsheet application never evaluates text as a formula."""

import csv
import io
import re
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal
from typing import Any

from flask import Response, send_file

from keelway.core.i18n import Message, get_request_language

CsvValue = str | Message | int | Decimal | date | None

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


def write_csv(
    header: Sequence[CsvValue], rows: Iterable[Sequence[CsvValue]], language: str
) -> bytes:
    """Return UTF-8 with a byte order mark, which Excel needs to select that encoding.

    Pass numbers as `int` or `Decimal`: a negative number in a `str` is escaped as text.
    """
    output = io.StringIO()
    # Quoting keeps a semicolon from starting a new cell where that is the list separator.
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerows([_format_value(value, language) for value in row] for row in (header, *rows))
    return output.getvalue().encode("utf-8-sig")


def build_csv_response(
    file_name: str, header: Sequence[Message], rows: Iterable[Sequence[CsvValue]]
) -> Response:
    content = io.BytesIO(write_csv(header, rows, get_request_language()))
    return send_file(content, mimetype="text/csv", as_attachment=True, download_name=file_name)


def _format_value(value: CsvValue, language: str) -> str:
    match value:
        case None:
            return ""
        case str():
            return escape_formula(value)
        case Message():
            return escape_formula(value.render(language))
        case Decimal():
            return format(value, "f")
        case date():
            return value.isoformat()
        case int():
            return str(value)
