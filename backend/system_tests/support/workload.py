"""A seeded mix of trading and voyage writes that records what the server acknowledged."""

from collections import defaultdict
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from random import Random
from uuid import uuid4

from system_tests.support.client import create_admin

TOP_UP_AMOUNT = Decimal(1000)
BOOKING_QUANTITY_T = 100


def build_itinerary():
    start = datetime.now(UTC).date() + timedelta(days=10)
    dates = {"laycanStart": str(start), "laycanEnd": str(start + timedelta(days=5))}
    return {"loadPort": "BRSSZ", "dischargePort": "NLRTM", **dates}


def publish_voyage(carrier, capacity_t):
    vessel = {"name": "Baltic Heron", "imo": "9074729", "type": "bulk", "dwt": 200_000}
    terms = {"capacityT": capacity_t, "ratePerT": "20.00", "currency": "USD"}
    vessel_id = carrier.fetch_json("POST", "/vessels", vessel)["id"]
    body = build_itinerary() | terms | {"vesselId": vessel_id}
    voyage_id = carrier.fetch_json("POST", "/voyages", body)["id"]
    return carrier.fetch_json("POST", f"/voyages/{voyage_id}/publish")["id"]


def build_position():
    now = datetime.now(UTC).isoformat()
    return {"id": str(uuid4()), "kind": "position", "lat": -24, "lon": -46, "reportedAt": now}


class Trader:
    """One shipper that trades with the shared carrier, from one thread."""

    def __init__(self, carrier, voyage_id, seed):
        self.carrier = carrier
        self.voyage_id = voyage_id
        self.shipper = create_admin(carrier.cluster)
        self.random = Random(seed)
        self.operation_count = 0
        self.ids_by_table = defaultdict(list)
        self.booking_statuses = {}
        self.balance = Decimal(0)
        self.held = Decimal(0)

    def run_until(self, stop_event):
        while not stop_event.is_set():
            self._top_up()
            self._book_cargo()
            self._record_entries()
            self._withdraw()

    def _send(self, client, method, path, body=None):
        """Return the body, or None if the server refused because of the current state."""
        response = client.send_request(method, path, body)
        self.operation_count += 1
        is_out_of_capacity = response.status_code in (404, 409, 422) and "/bookings" in path
        assert response.ok or is_out_of_capacity, (path, response.status_code, response.text)
        return response.json() if response.ok else None

    def _top_up(self):
        body = {"amount": str(TOP_UP_AMOUNT), "currency": "USD", "method": "card"}
        top_up = self._send(self.shipper, "POST", "/top-ups", body)
        self._send(self.shipper, "GET", f"/transactions/{top_up['id']}")
        self.balance += TOP_UP_AMOUNT

    def _withdraw(self):
        account = {"accountName": "Granaria", "accountNumber": "GB82WEST12345698765432"}
        body = {"amount": "10.00", "currency": "USD", **account}
        self._send(self.shipper, "POST", "/withdrawals", body)
        self.balance -= 10

    def _book_cargo(self):
        cargo = {"commodity": "Corn", "quantityT": BOOKING_QUANTITY_T, "packaging": "bulk"}
        order_id = self._send(self.shipper, "POST", "/cargo-orders", build_itinerary() | cargo)[
            "id"
        ]
        self.ids_by_table["cargo_orders"].append(order_id)
        self._send(self.shipper, "POST", f"/cargo-orders/{order_id}/open")
        body = {
            "voyageId": self.voyage_id,
            "cargoOrderId": order_id,
            "quantityT": BOOKING_QUANTITY_T,
        }
        if booking := self._send(self.shipper, "POST", "/bookings", body):
            self.booking_statuses[booking["id"]] = booking["status"]
            self._advance_booking(booking["id"], Decimal(booking["depositAmount"]))

    def _advance_booking(self, booking_id, deposit):
        if not self._change_booking(self.carrier, booking_id, "confirm"):
            return
        assert self._change_booking(self.shipper, booking_id, "pay-deposit")
        if self.random.random() < 0.5:
            assert self._change_booking(self.shipper, booking_id, "cancel")
        else:
            self.balance -= deposit
            self.held += deposit

    def _change_booking(self, client, booking_id, action):
        booking = self._send(client, "POST", f"/bookings/{booking_id}/{action}")
        if booking:
            self.booking_statuses[booking_id] = booking["status"]
        return booking

    def _record_entries(self):
        position = build_position()
        event = {"id": str(uuid4()), "kind": "sof", "portCall": "load", "type": "other"}
        items = [position, event | {"at": position["reportedAt"], "remark": "Draft survey"}]
        self._send(self.carrier, "POST", f"/voyages/{self.voyage_id}/entries", {"items": items})
        self.ids_by_table["position_reports"].append(position["id"])
        self.ids_by_table["sof_entries"].append(event["id"])
