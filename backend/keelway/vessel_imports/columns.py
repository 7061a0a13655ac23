"""Recognizes the header row of a fleet list."""

import re
from collections.abc import Sequence
from enum import StrEnum

from keelway.core.errors import FieldError
from keelway.core.i18n import LANGUAGES, _
from keelway.ports.search import normalize_name
from keelway.vessel_imports.tables import Cell

MAX_HEADING_LENGTH = 100


class VesselColumn(StrEnum):
    """The values are the field names of `VesselRequest` in JSON."""

    NAME = "name"
    IMO = "imo"
    TYPE = "type"
    DWT = "dwt"
    LOA = "loa"
    BEAM = "beam"
    DRAFT = "draft"
    BUILT_YEAR = "builtYear"
    FLAG = "flag"
    HOLDS = "holds"
    AVAILABILITY = "availability"


REQUIRED_COLUMNS = (VesselColumn.NAME, VesselColumn.IMO, VesselColumn.TYPE, VesselColumn.DWT)

# The headings of an export, which are recognized in every language.
COLUMN_TITLES = {
    VesselColumn.NAME: _("Vessel name"),
    VesselColumn.IMO: _("IMO number"),
    VesselColumn.TYPE: _("Vessel type"),
    VesselColumn.DWT: _("DWT (t)"),
    VesselColumn.LOA: _("Length (m)"),
    VesselColumn.BEAM: _("Beam (m)"),
    VesselColumn.DRAFT: _("Draft (m)"),
    VesselColumn.BUILT_YEAR: _("Year built"),
    VesselColumn.FLAG: _("Flag"),
    VesselColumn.HOLDS: _("Hold capacities (t)"),
    VesselColumn.AVAILABILITY: _("Availability windows"),
}

# Separated by commas, most specific first. A plain "Holds" is absent: it is usually their count.
_HEADINGS = {
    VesselColumn.NAME: "vessel name, ship name, name of vessel, name of ship, vessel, ship, name, "
    "buque, nombre, navio, nome, nama kapal, 船名",
    VesselColumn.IMO: "imo number, imo no, imo nr, imo, número IMO, número OMI, nomor imo, imo编号",
    VesselColumn.TYPE: "vessel type, ship type, type of vessel, type of ship, type, tipo, "
    "jenis kapal, 船型",
    VesselColumn.DWT: "summer dwt, summer deadweight, sdwt, dwt, deadweight, deadweight tonnage, "
    "deadweight dwt, peso muerto, porte bruto, tpb, 载重吨",
    VesselColumn.LOA: "loa, length overall, length, eslora, comprimento, panjang, 船长",
    VesselColumn.BEAM: "beam, breadth, manga, boca, lebar, 船宽",
    VesselColumn.DRAFT: "summer draft, summer draught, draft, draught, calado, sarat, 吃水",
    VesselColumn.BUILT_YEAR: "year built, built year, build year, year of build, built, yob, year, "
    "año, ano, tahun, 建造年份",
    VesselColumn.FLAG: "flag, flag state, bandera, bandeira, bendera, 船旗",
    VesselColumn.HOLDS: "hold capacities",
    VesselColumn.AVAILABILITY: "availability windows",
}
# Only metric units are removed, so a column in feet or long tons is not recognized.
_UNIT_PATTERN = re.compile(r"(?: (?:in|m|metres|meters|t|mt|metric|tons|tonnes|吨|米))+$")


def _normalize_heading(heading: str) -> str:
    return _UNIT_PATTERN.sub("", normalize_name(heading[:MAX_HEADING_LENGTH])).replace(" ", "")


_COLUMNS_BY_HEADING = {
    _normalize_heading(heading): column
    for column, headings in _HEADINGS.items()
    for heading in (*headings.split(","), *map(COLUMN_TITLES[column].render, LANGUAGES))
}


def find_columns(row: Sequence[Cell]) -> dict[VesselColumn, list[int]]:
    """Map each column that `row` names to the indexes of its most specific heading."""
    indexes_by_heading: dict[str, list[int]] = {}
    for index, cell in enumerate(row):
        if cell:
            indexes_by_heading.setdefault(_normalize_heading(str(cell)), []).append(index)
    columns: dict[VesselColumn, list[int]] = {}
    for heading, column in _COLUMNS_BY_HEADING.items():
        if heading in indexes_by_heading:
            columns.setdefault(column, indexes_by_heading[heading])
    return columns


def get_column_indexes(header: Sequence[Cell]) -> dict[VesselColumn, int]:
    columns = find_columns(header)
    for first_index, *other_indexes in columns.values():
        if other_indexes:
            message = _(
                "Two columns are named “{heading}”. Rename or remove one.",
                heading=header[first_index],
            )
            raise FieldError("file", message)
    return {column: indexes[0] for column, indexes in columns.items()}
