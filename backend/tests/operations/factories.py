from uuid import uuid4

from dev.clock import clock
from tests.support.client import get_json


def build_sof_entry(event_type="arrived", **overrides):
    now = clock.get_now().isoformat()
    item = {"id": str(uuid4()), "kind": "sof", "portCall": "load", "type": event_type, "at": now}
    return item | overrides


def build_position(**overrides):
    now = clock.get_now().isoformat()
    item = {"id": str(uuid4()), "kind": "position", "lat": -24.0, "lon": -46.0, "reportedAt": now}
    return item | overrides


def send_entries(client, voyage_id, *items):
    """Return the result of each item."""
    return get_json(client.post(f"/voyages/{voyage_id}/entries", {"items": items}))["results"]


def record_entries(client, voyage_id, *items):
    """Send items that must all be stored."""
    results = send_entries(client, voyage_id, *items)
    assert [result for result in results if result["status"] != "created"] == []
