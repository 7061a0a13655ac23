from tests.support.client import get_json
from tests.voyages.factories import build_itinerary


def build_cargo_order_body(**overrides):
    cargo = {"commodity": "Soybean meal", "quantityT": 1000, "packaging": "bulk"}
    return build_itinerary() | cargo | overrides


def create_draft_cargo_order(client, **overrides):
    """Return the response body. `overrides` are API fields: `visibility="market"`."""
    return get_json(client.post("/cargo-orders", build_cargo_order_body(**overrides)))


def create_open_cargo_order(client, **overrides):
    draft = create_draft_cargo_order(client, **overrides)
    return get_json(client.post(f"/cargo-orders/{draft['id']}/open"))
