from datetime import date

import pytest

from tests.support.client import get_error, get_json
from tests.vessel_imports.factories import HEADER, build_workbook, preview_rows, upload_file

EXPECTED = {"name": "São Luís", "imo": "9074729", "type": "bulk", "dwt": 38200, "builtYear": 1995}
CSV = (
    "IMO NUMBER,Vessel Name,Ship Type,Deadweight Tons,Year of Build\n"
    '9074729,São Luís,Dry Bulk,"38,200",1995\n'
)
HEADINGS = ["IMO No.", "Name", "Type", "DWT (t)", "Built"]
FILES = {
    "commas": CSV,
    "semicolons": "imo;name;type;dwt;built\nIMO 9074729;São Luís;BULKER;38 200 mt;1995",
    "tabs": "imo\tname\ttype\tdwt\tbuilt\r9074729\tSão Luís\tbulk\t38.2k\t1995.0",
    "title_and_empty_rows": f"Our fleet\n\n{CSV},,,,\n\n",
    "invisible_characters": CSV.replace("Luís", "Luís\x00\u200b"),
    "repeated_header": CSV + CSV.splitlines()[0],
    "total_row": CSV + 'Total,,,"38,200",\n',
    "units_row": CSV.replace("Build\n", "Build\n-,,,t,-\n"),
    "rule_row": CSV + "-----\n",
    "byte_order_mark": "\ufeff" + CSV.replace("\n", "\r\n"),
    "workbook": build_workbook(
        Notes=[["Prepared for the board"]],
        Fleet=[["Our fleet"], HEADINGS, [9074729, "São Luís", "Bulk", 38200.0, date(1995, 6, 1)]],
    ),
}


@pytest.mark.parametrize("file_name", FILES)
def test_file_variants_give_the_same_vessel(owner, file_name):
    (row,) = preview_rows(owner, FILES[file_name])

    assert row["vessel"].items() >= EXPECTED.items()


def test_row_numbers_count_title_and_empty_rows(owner):
    assert preview_rows(owner, FILES["title_and_empty_rows"])[0]["rowNumber"] == 4


def test_columns_in_other_units_are_reported_as_ignored(owner):
    response = upload_file(owner, f"{HEADER},LOA (ft),Holds\nTern,9074729,bulk,8000,390,2")

    assert get_json(response)["ignoredColumns"] == ["LOA (ft)", "Holds"]


@pytest.mark.parametrize(
    ("content", "expected_text"),
    [
        ("", "Add a row of headings"),
        ("Name,IMO,Type,Gross Tons\nTern,9074729,bulk,8000", "No “DWT” column"),
        (f"{HEADER},DWT\nTern,9074729,bulk,8000,9000", "Two columns are named “DWT”"),
        (f"{HEADER}\n,,,long tons\nTern,9074729,bulk,8000", "No “DWT” column"),
        (HEADER, "no vessels"),
        (f'{HEADER}\n"Tern,9074729,bulk,8000\nPetrel,9811000,bulk,9000', "Row 2 can’t be read"),
    ],
)
def test_unusable_table_is_refused_with_its_cause(owner, content, expected_text):
    assert expected_text in upload_file(owner, content).json["fields"]["file"]


@pytest.mark.parametrize(
    "content", [CSV.encode("cp1252"), FILES["workbook"][:300]], ids=["cp1252", "truncated_workbook"]
)
def test_unreadable_file_is_refused(owner, content):
    assert get_error(upload_file(owner, content)) == (415, "unsupported_file")


@pytest.mark.parametrize("size_bytes", [5 * 2**20 + 1, 6 * 2**20])
def test_file_over_5_mb_is_refused(owner, size_bytes):
    response = upload_file(owner, b"x" * size_bytes)

    assert (response.status_code, "5 MB" in response.json["message"]) == (413, True)


def test_file_of_5_mb_is_read(owner):
    content = CSV.encode()
    content += (b" " * 1023 + b"\n") * 5000

    assert len(preview_rows(owner, content.ljust(5 * 2**20, b"\n"))) == 1


def test_file_over_5000_rows_is_refused(owner):
    response = upload_file(owner, HEADER + "\nTern,9074729,bulk,8000" * 5001)

    assert get_error(response) == (413, "too_many_rows")


def test_sheet_that_spans_millions_of_cells_is_refused(owner):
    content = build_workbook(Fleet=[HEADINGS, *[[]] * 200, {"XFD": "note"}])

    assert get_error(upload_file(owner, content)) == (413, "too_large")


def test_column_whose_units_row_says_feet_is_reported_as_ignored(owner):
    response = upload_file(owner, f"{HEADER},LOA\n,,,t,ft\nTern,9074729,bulk,8000,390")

    assert get_json(response)["ignoredColumns"] == ["LOA (ft)"]


def test_vessel_named_total_is_read(owner):
    assert preview_rows(owner, f"{HEADER}\nTotal,9074729,bulk,8000")[0]["status"] == "new"
