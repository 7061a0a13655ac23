import csv
import io
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from keelway.core.csv_files import escape_formula, unescape_formula, write_csv


def write_and_read_cell(value):
    content = write_csv(["value"], [[value]], "en").decode("utf-8-sig")
    return list(csv.reader(io.StringIO(content, newline="")))[1][0]


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", " =1", "＝1"])
def test_formula_text_is_escaped(text):
    assert write_and_read_cell(text) == f"'{text}"


def test_negative_number_is_not_escaped():
    assert write_and_read_cell(Decimal("-12.50")) == "-12.50"


def test_text_keeps_quotes_commas_and_line_breaks():
    assert write_and_read_cell('São "Luís",\nII') == 'São "Luís",\nII'


@given(st.text(alphabet="'=- a\t"))
def test_unescape_reverses_escape(text):
    assert unescape_formula(escape_formula(text)) == text
