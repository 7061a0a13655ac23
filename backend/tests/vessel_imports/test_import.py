import pytest

from tests.fleet.factories import create_vessel, generate_imo
from tests.support.application import record_statements
from tests.support.client import get_json
from tests.support.concurrency import run_in_parallel
from tests.vessel_imports.factories import HEADER, preview_rows, upload_file

CSV = f"{HEADER}\nTern,9074729,Tanker,8000\nPetrel,9811000,Ro-Ro,9000"


def list_fleet(client):
    items = get_json(client.get("/vessels"))["items"]
    return [(vessel["name"], vessel["type"], vessel["dwt"]) for vessel in items]


def get_error_codes(row):
    return {error["field"]: error["code"] for error in row["errors"]}


def test_dry_run_saves_nothing(owner):
    preview_rows(owner, CSV)

    assert list_fleet(owner) == []


def test_import_saves_the_valid_rows(owner):
    get_json(upload_file(owner, CSV))

    assert list_fleet(owner) == [("Tern", "tanker", 8000)]


def test_row_with_an_unknown_type_names_it(owner):
    row = preview_rows(owner, CSV)[1]

    assert (row["vessel"], row["unknownType"]) == (None, "Ro-Ro")
    assert [error["message"] for error in row["errors"]] == ["“Ro-Ro” isn’t a known vessel type."]


def test_row_types_apply_only_to_unknown_types(owner):
    get_json(upload_file(owner, CSV, rowTypes='{"2": "general", "3": "general"}'))

    assert list_fleet(owner) == [("Petrel", "general", 9000), ("Tern", "tanker", 8000)]


def test_parallel_imports_of_one_file_duplicate_nothing(owner):
    responses = run_in_parallel([lambda: upload_file(owner, CSV)] * 3)

    statuses = sorted(get_json(response)["rows"][0]["status"] for response in responses)
    assert statuses == ["existing", "existing", "new"]
    assert len(list_fleet(owner)) == 1


def test_import_leaves_an_existing_vessel_unchanged(owner):
    create_vessel(owner, imo="9074729")

    get_json(upload_file(owner, CSV))

    assert list_fleet(owner) == [("Baltic Heron", "bulk", 38200)]


def test_archived_vessel_is_reported(owner):
    get_json(owner.post(f"/vessels/{create_vessel(owner, imo='9074729')['id']}/archive"))

    assert get_error_codes(preview_rows(owner, CSV)[0]) == {"imo": "duplicate_imo"}


def test_repeated_imo_names_its_first_row(owner):
    rows = preview_rows(owner, f"{CSV}\nTern II,9074729,bulk,100")

    assert rows[2]["errors"][0]["message"] == "Row 2 has the same IMO number."


def test_row_reports_every_invalid_cell(owner):
    (row,) = preview_rows(owner, f"{HEADER},Flag,Built\n,9074728,bulk,many,Atlantis,95")

    assert set(get_error_codes(row)) == {"name", "imo", "dwt", "flag", "builtYear"}


def test_unquoted_comma_does_not_shorten_a_number(owner):
    (row,) = preview_rows(owner, f"{HEADER}\nTern,9074729,bulk,38,200")

    assert (row["vessel"], get_error_codes(row)) == (None, {None: "invalid_value"})


@pytest.mark.parametrize(("language", "dwt"), [("en", "25.000"), ("es", '"25,000"')])
def test_ambiguous_deadweight_is_not_guessed(owner, language, dwt):
    (row,) = preview_rows(owner, f"{HEADER}\nTern,9074729,bulk,{dwt}", language=language)

    assert get_error_codes(row) == {"dwt": "ambiguous_number"}


@pytest.mark.parametrize(
    ("number_format", "expected"), [("decimal_point", 25), ("decimal_comma", 25000)]
)
def test_number_format_resolves_an_ambiguous_deadweight(owner, number_format, expected):
    (row,) = preview_rows(owner, f"{HEADER}\nTern,9074729,bulk,25.000", numberFormat=number_format)

    assert row["vessel"]["dwt"] == expected


@pytest.mark.parametrize(
    ("heading", "text", "field", "expected"),
    [
        ("Flag", "NA", "flag", "NA"),
        ("Flag", "marshall islands", "flag", "MH"),
        ("Flag", "Panamá", "flag", "PA"),
        ("Flag", "n/a", "flag", None),
        ("Draught", '"10,450 m"', "draft", 10.45),
    ],
)
def test_optional_cells_are_read(owner, heading, text, field, expected):
    (row,) = preview_rows(owner, f"{HEADER},{heading}\nTern,9074729,bulk,8000,{text}")

    assert row["vessel"][field] == expected


def test_statement_count_does_not_grow_with_the_rows(owner):
    def count_statements(row_count):
        rows = (f"Tern,{generate_imo()},bulk,8000" for _ in range(row_count))
        with record_statements() as statements:
            get_json(upload_file(owner, "\n".join([HEADER, *rows])))
        return len(statements)

    assert count_statements(20) == count_statements(2)
