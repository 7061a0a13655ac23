"""Converts a cell to the value of its `VesselRequest` field."""

import re
import unicodedata
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any

from keelway.core.i18n import Message, _
from keelway.vessel_imports.columns import VesselColumn
from keelway.vessel_imports.names import find_country_code, find_vessel_type
from keelway.vessel_imports.numbers import METRE_UNITS, TONNE_UNITS, find_readings
from keelway.vessel_imports.schemas import RowErrorCode
from keelway.vessel_imports.tables import Cell

LIST_SEPARATOR = "|"
MAX_QUOTED_LENGTH = 120

_BLANK_MARKERS = {"", "-", "–", "—", "?", "n/a", "#n/a", "null", "unknown", "tba"}
# Control characters other than white space, the zero-width space and the byte order mark.
_INVISIBLE_PATTERN = re.compile(r"[\x00-\x08\x0e-\x1b\x7f\u200b\ufeff]")
_HOLD_PATTERN = re.compile(r"([0-9]{1,2}):(.*)")


class CellError(Exception):
    def __init__(self, message: Message, code: RowErrorCode = RowErrorCode.INVALID_VALUE) -> None:
        super().__init__(message.template)
        self.message = message
        self.code = code


@dataclass(frozen=True)
class NumberConvention:
    decimal_separator: str
    # Whether the user stated the separator for this file. Otherwise it is their language's.
    is_confirmed: bool


def get_cell_text(cell: Cell) -> str:
    """Return the cell with single spaces between its words, and without invisible characters."""
    text = " ".join(_INVISIBLE_PATTERN.sub("", str(cell)).split())
    return unicodedata.normalize("NFC", text)


def is_blank(column: VesselColumn, cell: Cell) -> bool:
    text = get_cell_text(cell)
    return not text if column == VesselColumn.NAME else text.lower() in _BLANK_MARKERS


def convert_cell(column: VesselColumn, cell: Cell, convention: NumberConvention) -> object:
    text = get_cell_text(cell)
    match column:
        case VesselColumn.NAME:
            return text
        case VesselColumn.IMO:
            return _convert_identifier(text)
        case VesselColumn.TYPE:
            return _convert_type(text)
        case VesselColumn.DWT:
            return cell if isinstance(cell, Decimal) else _convert_tonnes(text, convention)
        case VesselColumn.LOA | VesselColumn.BEAM | VesselColumn.DRAFT:
            return _convert_metres(text)
        case VesselColumn.BUILT_YEAR:
            return cell.year if isinstance(cell, date) else _convert_identifier(text)
        case VesselColumn.FLAG:
            return _convert_flag(text)
        case VesselColumn.HOLDS:
            return [_convert_hold(item, convention) for item in text.split(LIST_SEPARATOR)]
        case VesselColumn.AVAILABILITY:
            return [_convert_window(item) for item in text.split(LIST_SEPARATOR)]


def _convert_identifier(text: str) -> str:
    """Undo the grouping or decimals that a number format gave to an IMO number or a year."""
    readings = find_readings(text, ".", ())
    integers = [reading for reading in readings if reading == reading.to_integral_value()]
    return str(int(max(integers))) if integers and not text.startswith("0") else text


def _convert_type(text: str) -> str:
    vessel_type = find_vessel_type(text)
    if vessel_type is None:
        message = _("“{value}” isn’t a known vessel type.", value=text[:MAX_QUOTED_LENGTH])
        raise CellError(message, RowErrorCode.UNKNOWN_TYPE)
    return vessel_type


def _convert_flag(text: str) -> str:
    code = find_country_code(text)
    if code is None:
        raise CellError(_("“{value}” isn’t a known country.", value=text[:MAX_QUOTED_LENGTH]))
    return code


def _convert_tonnes(text: str, convention: NumberConvention) -> Decimal:
    first, *others = _get_readings(text, convention.decimal_separator, TONNE_UNITS)
    if others and convention.decimal_separator in text and not convention.is_confirmed:
        message = _(
            "“{value}” could mean {first} or {second}.",
            value=text,
            first=first,
            second=format(others[0], "f"),
        )
        raise CellError(message, RowErrorCode.AMBIGUOUS_NUMBER)
    return first


def _convert_metres(text: str) -> Decimal:
    # No vessel measures thousands of metres, so of two readings the smaller one is meant.
    metres = min(_get_readings(text, ".", METRE_UNITS))
    return Decimal(format(metres, ".2f"))


def _get_readings(text: str, decimal_separator: str, units: tuple[str, ...]) -> list[Decimal]:
    readings = find_readings(text, decimal_separator, units)
    if not readings:
        message = _("“{value}” isn’t a number in metric units.", value=text[:MAX_QUOTED_LENGTH])
        raise CellError(message)
    return readings


def _convert_hold(text: str, convention: NumberConvention) -> dict[str, Any]:
    match = _HOLD_PATTERN.fullmatch(text.strip())
    if match is None:
        raise CellError(_("Write holds like this: 1: 7000 | 2: 7800"))
    return {"number": match[1], "capacityT": _convert_tonnes(match[2], convention)}


def _convert_window(text: str) -> dict[str, str]:
    match text.split():
        case [open_port, from_date, to_date]:
            return {"openPort": open_port, "fromDate": from_date, "toDate": to_date}
        case _:
            raise CellError(_("Write open dates like this: NLRTM 2027-02-01 2027-02-15"))
