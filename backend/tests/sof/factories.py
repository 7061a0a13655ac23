from uuid import uuid4

from tests.support.client import get_json

SIGNATURE = [[[0, 0], [200, 300], [400, 20], [600, 280], [1000, 100]]]


def build_revision(item, **overrides):
    return item | {"id": str(uuid4()), "replacesId": item["id"]} | overrides


def get_sof(client, voyage_id):
    return get_json(client.get(f"/voyages/{voyage_id}/sof"))


def list_entries(client, voyage_id, port_call="load"):
    return get_sof(client, voyage_id)[port_call]["entries"]


def send_sign_off(client, voyage_id, items, **overrides):
    body = {"portCall": "load", "entryIds": [item["id"] for item in items], "signature": SIGNATURE}
    return client.post(f"/voyages/{voyage_id}/sof/sign-offs", body | overrides)


def sign_off(client, voyage_id, port_call="load"):
    items = list_entries(client, voyage_id, port_call)
    return get_json(send_sign_off(client, voyage_id, items, portCall=port_call))
