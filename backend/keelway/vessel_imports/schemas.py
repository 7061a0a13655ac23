from enum import StrEnum

from apiflask.fields import UploadFile
from pydantic import Field, Json

from keelway.core.schemas import DecimalNumber, RequestModel, ResponseModel
from keelway.core.shipping import VesselType
from keelway.vessel_imports.columns import VesselColumn


class NumberFormat(StrEnum):
    DECIMAL_POINT = "decimal_point"
    DECIMAL_COMMA = "decimal_comma"


class VesselImportForm(RequestModel):
    file: UploadFile
    dry_run: bool = Field(default_factory=bool, description="Preview the result and save nothing.")
    row_types: Json[dict[int, VesselType]] = Field(
        default_factory=dict,
        description='Types for rows whose type is unknown, by row number: {"7": "general"}',
    )
    number_format: NumberFormat | None = Field(
        default=None, description="Resolves ambiguous numbers such as 25.000."
    )


class RowStatus(StrEnum):
    NEW = "new"
    EXISTING = "existing"
    INVALID = "invalid"


class RowErrorCode(StrEnum):
    INVALID_VALUE = "invalid_value"
    UNKNOWN_TYPE = "unknown_type"
    AMBIGUOUS_NUMBER = "ambiguous_number"
    DUPLICATE_IMO = "duplicate_imo"


class VesselImportError(ResponseModel):
    field: VesselColumn | None
    code: RowErrorCode
    message: str


class ImportedHold(ResponseModel):
    number: int
    capacity_t: DecimalNumber


class ImportedVessel(ResponseModel):
    name: str
    imo: str
    type: VesselType
    dwt: DecimalNumber
    loa: DecimalNumber | None
    beam: DecimalNumber | None
    draft: DecimalNumber | None
    built_year: int | None
    flag: str | None
    holds: list[ImportedHold]


class VesselImportRow(ResponseModel):
    row_number: int = Field(description="As a spreadsheet application numbers it.")
    status: RowStatus
    name: str
    unknown_type: str | None = Field(description="The type cell's text, if it names no type.")
    vessel: ImportedVessel | None
    errors: list[VesselImportError]


class VesselImportResponse(ResponseModel):
    sheet_name: str | None
    ignored_columns: list[str]
    rows: list[VesselImportRow]
