from tests.fleet.factories import create_vessel
from tests.support.client import get_json
from tests.voyages.factories import format_date_in


def build_window(port="BRSSZ", from_day=8, to_day=14):
    return {
        "openPort": port,
        "fromDate": format_date_in(from_day),
        "toDate": format_date_in(to_day),
    }


def create_open_vessel(client, *windows, **overrides):
    """Offer a vessel. By default it is open at the default cargo's load port, within its laycan."""
    fields = {"listed": True, "availability": list(windows) or [build_window()]}
    return create_vessel(client, **fields | overrides)


def list_matches(client, collection, record):
    return get_json(client.get(f"/{collection}/{record['id']}/matches"))["items"]
