from dataclasses import dataclass
from datetime import timedelta

from keelway.core.clock import get_now
from tests.bookings.factories import create_shipper
from tests.cargo.factories import create_open_cargo_order
from tests.fleet.factories import create_vessel
from tests.organizations.factories import create_admin
from tests.support.application import call_service
from tests.support.client import Client, get_json
from tests.voyages.factories import create_published_voyage


@dataclass(frozen=True)
class EnquiryFixture:
    """An enquiry and the admins of its parties."""

    path: str
    body: dict
    shipper: Client
    carrier: Client

    def post_quote(self, client, **overrides):
        terms = {"rate": "18.50", "currency": "USD", "quantityT": 800}
        body = terms | {"expiresAt": format_instant_in(hours=24)} | overrides
        return client.post(f"{self.path}/quotes", body)

    def create_quote(self, client, **overrides):
        return get_json(self.post_quote(client, **overrides))

    def post_message(self, client, text="Any news?"):
        return client.post(f"{self.path}/messages", {"text": text})


def format_instant_in(**duration):
    return (call_service(get_now) + timedelta(**duration)).isoformat()


def post_enquiry(client, **fields):
    return client.post("/enquiries", {"text": "Can you take this cargo?"} | fields)


def post_acceptance(client, quote, **options):
    return client.post(f"/quotes/{quote['id']}/accept", **options)


def create_enquiry(listing="voyage", has_cargo=True):
    """Return a shipper's enquiry about a `voyage` at 20.00 or a `vessel`, for a private order."""
    shipper, carrier = create_shipper(), create_admin()
    if listing == "voyage":
        fields = {"voyageId": create_published_voyage(carrier)["id"]}
    else:
        fields = {"vesselId": create_vessel(carrier, listed=True)["id"]}
    if has_cargo:
        fields["cargoOrderId"] = create_open_cargo_order(shipper, visibility="private")["id"]
    body = get_json(post_enquiry(shipper, **fields))
    return EnquiryFixture(f"/enquiries/{body['id']}", body, shipper, carrier)
