from itertools import count

from keelway.fleet.imo import compute_check_digit
from tests.support.client import get_json

_serial_numbers = count(910_000)


def generate_imo():
    digits = str(next(_serial_numbers))
    return digits + compute_check_digit(digits)


def build_vessel_body(**overrides):
    return {"name": "Baltic Heron", "imo": generate_imo(), "type": "bulk", "dwt": 38200} | overrides


def create_vessel(client, **overrides):
    """Return the response body. `overrides` are API fields: `listed=True`, `builtYear=2016`."""
    return get_json(client.post("/vessels", build_vessel_body(**overrides)))


def build_holds(*capacities):
    return [
        {"number": number, "capacityT": capacity}
        for number, capacity in enumerate(capacities, start=1)
    ]
