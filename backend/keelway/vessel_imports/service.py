from collections.abc import Mapping, Sequence

from babel.numbers import get_decimal_symbol

from keelway.core.errors import SizeLimitError
from keelway.core.i18n import _
from keelway.fleet.editing import insert_vessels, lock_vessels_by_imo
from keelway.fleet.models import Vessel
from keelway.organizations.access import Actor
from keelway.vessel_imports.cells import NumberConvention
from keelway.vessel_imports.columns import VesselColumn
from keelway.vessel_imports.rows import ParsedRow, parse_row
from keelway.vessel_imports.schemas import (
    ImportedVessel,
    NumberFormat,
    RowErrorCode,
    RowStatus,
    VesselImportError,
    VesselImportForm,
    VesselImportResponse,
    VesselImportRow,
)
from keelway.vessel_imports.sheet import read_fleet_sheet

MAX_FILE_BYTES = 5 * 2**20

_DECIMAL_SEPARATORS = {NumberFormat.DECIMAL_POINT: ".", NumberFormat.DECIMAL_COMMA: ","}


def import_vessels(actor: Actor, form: VesselImportForm, language: str) -> VesselImportResponse:
    """Add the valid rows whose IMO number is new to the fleet. No existing vessel changes."""
    sheet = read_fleet_sheet(_read_content(form))
    convention = (
        NumberConvention(_DECIMAL_SEPARATORS[form.number_format], is_confirmed=True)
        if form.number_format
        else NumberConvention(get_decimal_symbol(language), is_confirmed=False)
    )
    rows = [parse_row(row, convention, form.row_types.get(row.number)) for row in sheet.rows]
    existing = lock_vessels_by_imo(actor.org_id, [row.body.imo for row in rows if row.body])
    _reject_duplicates(rows, existing)
    if not form.dry_run:
        new_bodies = [row.body for row in rows if row.body and row.body.imo not in existing]
        insert_vessels(actor.org_id, new_bodies)
    return VesselImportResponse(
        sheet_name=sheet.name,
        ignored_columns=sheet.ignored_headings,
        rows=[_build_row_response(row, existing, language) for row in rows],
    )


def _read_content(form: VesselImportForm) -> bytes:
    # A transaction that is retried reads the stream again.
    form.file.stream.seek(0)
    content = form.file.stream.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise SizeLimitError(MAX_FILE_BYTES)
    return content


def _reject_duplicates(rows: Sequence[ParsedRow], existing: Mapping[str, Vessel]) -> None:
    first_numbers: dict[str, int] = {}
    for row in rows:
        if row.body is None:
            continue
        vessel = existing.get(row.body.imo)
        first_number = first_numbers.setdefault(row.body.imo, row.number)
        if first_number != row.number:
            message = _("Row {number} has the same IMO number.", number=first_number)
            row.add_error(VesselColumn.IMO, message, RowErrorCode.DUPLICATE_IMO)
        elif vessel and vessel.is_archived:
            message = _("You archived this vessel. Use Add vessel to restore it.")
            row.add_error(VesselColumn.IMO, message, RowErrorCode.DUPLICATE_IMO)


def _build_row_response(
    row: ParsedRow, existing: Mapping[str, Vessel], language: str
) -> VesselImportRow:
    status = RowStatus.INVALID
    if row.body:
        status = RowStatus.EXISTING if row.body.imo in existing else RowStatus.NEW
    return VesselImportRow(
        row_number=row.number,
        status=status,
        name=row.name,
        unknown_type=row.unknown_type,
        vessel=ImportedVessel.model_validate(row.body) if row.body else None,
        errors=[
            VesselImportError(field=column, code=code, message=message.render(language))
            for column, (code, message) in row.errors.items()
        ],
    )
