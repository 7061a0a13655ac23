import json
from pathlib import Path

import pytest

from keelway.fleet.imo import normalize_imo

VECTORS = json.loads((Path(__file__).parents[3] / "test-vectors" / "rules.json").read_text())


@pytest.mark.parametrize("vector", VECTORS["imo"], ids=lambda vector: vector["input"])
def test_normalize_imo_matches_the_test_vectors(vector):
    assert normalize_imo(vector["input"]) == vector["expected"]
