from decimal import Decimal

import pytest

from keelway.vessel_imports.numbers import TONNE_UNITS, find_readings


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("25000", ["25000"]),
        ("25 000", ["25000"]),
        ("25\u202f000", ["25000"]),
        ("42'500", ["42500"]),
        ("25k", ["25000"]),
        ("12,50", ["12.5"]),
        ("1,93,049", ["193049"]),
        ("1.250,5", ["1250.5"]),
        ("1,806E+05", ["180600"]),
        ("25,000 mt", ["25000", "25"]),
        ("25.000", ["25", "25000"]),
        ("25,000 lt", []),
        ("25,00,0", []),
        ("20-25", []),
    ],
)
def test_find_readings_with_a_decimal_point(text, expected):
    assert find_readings(text, ".", TONNE_UNITS) == list(map(Decimal, expected))
