import json
from pathlib import Path

import pytest

from keelway.ports.distance import calculate_path_nm

VECTORS_PATH = Path(__file__).parents[3] / "test-vectors" / "rules.json"


@pytest.mark.parametrize("vector", json.loads(VECTORS_PATH.read_bytes())["greatCircle"])
def test_path_distance_matches_the_shared_vector(vector):
    assert round(calculate_path_nm(vector["waypoints"]), 1) == vector["expectedNm"]
