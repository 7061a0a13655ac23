from dataclasses import dataclass
from decimal import Decimal

from keelway.bookings.voyage_progress import apply_voyage_completion, apply_voyage_sailing
from keelway.core.clock import get_now
from keelway.core.database import lock_entity
from keelway.voyages.lifecycle import mark_voyage_completed, mark_voyage_sailed
from keelway.voyages.models import Voyage
from tests.cargo.factories import create_open_cargo_order
from tests.organizations.factories import create_admin
from tests.support.application import call_service
from tests.support.client import Client, get_json
from tests.voyages.factories import create_published_voyage
from tests.wallet.factories import fund_wallet


@dataclass(frozen=True)
class BookingFixture:
    """A booking and the admins of its parties."""

    id: str
    voyage_id: str
    cargo_order_id: str
    shipper: Client
    carrier: Client

    def send_action(self, client, action, body=None, **options):
        return client.post(f"/bookings/{self.id}/{action}", body or {}, **options)

    def get_booking(self):
        return get_json(self.shipper.get(f"/bookings/{self.id}"))

    def get_voyage(self):
        return get_json(self.carrier.get(f"/voyages/{self.voyage_id}"))

    def get_cargo_order(self):
        return get_json(self.shipper.get(f"/cargo-orders/{self.cargo_order_id}"))


def create_shipper(name="Granaria Trading"):
    return create_admin(name, "shipper")


def send_booking_request(shipper, order=None, **fields):
    """Request 1,000 t of `order` or of a new order. `fields` has `voyageId` or `vesselId`."""
    body = {"quantityT": 1000} | fields
    order = order or create_open_cargo_order(shipper, quantityT=body["quantityT"])
    return shipper.post("/bookings", {"cargoOrderId": order["id"]} | body)


def create_booking(
    status="requested", *, shipper=None, carrier=None, voyage=None, order=None, quantity_t=1000
):
    """Return a BookingFixture in `status`. By default: 1,000 of 5,000 t at 20.00, 10% deposit.

    `voyage` and `order` are response bodies, and need their `carrier` and `shipper`.
    From `deposit_paid` on, the shipper's wallet receives exactly the deposit.
    `active` and `completed` also move the voyage, with all its other bookings.
    """
    shipper = shipper or create_shipper()
    carrier = carrier or create_admin()
    voyage = voyage or create_published_voyage(carrier)
    body = get_json(
        send_booking_request(shipper, order, voyageId=voyage["id"], quantityT=quantity_t)
    )
    booking = BookingFixture(body["id"], voyage["id"], body["cargoOrderId"], shipper, carrier)
    for step in _STEPS[status]:
        step(booking)
    return booking


def sail_voyage(voyage_id):
    """Start the voyage without an SOF entry."""

    def apply_sailing():
        voyage = lock_entity(Voyage, voyage_id)
        mark_voyage_sailed(voyage, get_now(), None)
        apply_voyage_sailing(voyage, None)

    call_service(apply_sailing)


def finish_voyage(voyage_id):
    """Complete the voyage without issuing freight statements. Return the completed bookings."""

    def apply_completion():
        voyage = lock_entity(Voyage, voyage_id)
        mark_voyage_completed(voyage, None)
        return apply_voyage_completion(voyage, None)

    return call_service(apply_completion)


def confirm_booking(booking):
    return get_json(booking.send_action(booking.carrier, "confirm"))


def fund_and_pay_deposit(booking):
    body = booking.get_booking()
    if Decimal(body["depositAmount"]) > 0:
        fund_wallet(booking.shipper, body["depositAmount"], body["currency"])
        get_json(booking.send_action(booking.shipper, "pay-deposit"))


_PAYMENT_STEPS = [confirm_booking, fund_and_pay_deposit]
_SAILING_STEPS = [*_PAYMENT_STEPS, lambda booking: sail_voyage(booking.voyage_id)]
_STEPS = {
    "requested": [],
    "rejected": [lambda booking: get_json(booking.send_action(booking.carrier, "reject"))],
    "cancelled": [lambda booking: get_json(booking.send_action(booking.shipper, "cancel"))],
    "confirmed": [confirm_booking],
    "deposit_paid": _PAYMENT_STEPS,
    "active": _SAILING_STEPS,
    "completed": [*_SAILING_STEPS, lambda booking: finish_voyage(booking.voyage_id)],
}
