"""Validates one row by the rules of `POST /vessels`."""

from dataclasses import dataclass, field

from pydantic import ValidationError

from keelway.core.errors import FieldError
from keelway.core.i18n import Message, _
from keelway.core.shipping import VesselType
from keelway.core.validation_messages import get_field_messages
from keelway.fleet.editing import validate_vessel
from keelway.fleet.schemas import VesselRequest
from keelway.vessel_imports.cells import (
    MAX_QUOTED_LENGTH,
    CellError,
    NumberConvention,
    convert_cell,
    get_cell_text,
    is_blank,
)
from keelway.vessel_imports.columns import VesselColumn
from keelway.vessel_imports.names import find_vessel_type
from keelway.vessel_imports.schemas import RowErrorCode
from keelway.vessel_imports.sheet import SheetRow


@dataclass
class ParsedRow:
    number: int
    name: str
    unknown_type: str | None
    # None while there are errors.
    body: VesselRequest | None = None
    errors: dict[VesselColumn | None, tuple[RowErrorCode, Message]] = field(default_factory=dict)

    def add_error(
        self,
        column: VesselColumn | None,
        message: Message,
        code: RowErrorCode = RowErrorCode.INVALID_VALUE,
    ) -> None:
        """Keep the first error of each column."""
        self.errors.setdefault(column, (code, message))
        self.body = None


def parse_row(
    row: SheetRow, convention: NumberConvention, fallback_type: VesselType | None
) -> ParsedRow:
    name, type_text = (
        get_cell_text(row.cells.get(column, ""))[:MAX_QUOTED_LENGTH]
        for column in (VesselColumn.NAME, VesselColumn.TYPE)
    )
    parsed = ParsedRow(row.number, name, None if find_vessel_type(type_text) else type_text)
    if row.has_extra_cells:
        parsed.add_error(None, _("This row has more cells than there are headings."))
        return parsed

    cells = dict(row.cells)
    if fallback_type and parsed.unknown_type is not None:
        cells[VesselColumn.TYPE] = fallback_type
    values: dict[str, object] = {}
    for column, cell in cells.items():
        try:
            if not is_blank(column, cell):
                values[column.value] = convert_cell(column, cell, convention)
        except CellError as error:
            parsed.add_error(column, error.message, error.code)
    _validate_values(parsed, values)
    return parsed


def _validate_values(parsed: ParsedRow, values: dict[str, object]) -> None:
    try:
        body = validate_vessel(VesselRequest.model_validate(values))
    except ValidationError as error:
        messages = get_field_messages(error)
    except FieldError as error:
        messages = error.fields
    else:
        parsed.body = None if parsed.errors else body
        return
    for path, message in messages.items():
        parsed.add_error(VesselColumn(path.partition(".")[0]), message)
