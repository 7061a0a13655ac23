"""No list or detail read runs more SQL statements when it has more rows to return."""

from uuid import uuid4

from keelway.core.requests import API_PREFIX
from tests.bookings.factories import create_booking, create_shipper
from tests.cargo.factories import create_open_cargo_order
from tests.documents.factories import create_document, send_share
from tests.enquiries.factories import create_enquiry, post_enquiry
from tests.fleet.factories import build_holds, create_vessel
from tests.operations.factories import build_position, build_sof_entry, record_entries
from tests.organizations.factories import create_member
from tests.settlement.factories import create_statement, reissue_statement
from tests.support.application import get_app, record_statements
from tests.support.client import get_json
from tests.tracking.factories import create_link
from tests.voyages.factories import build_laytime_terms, create_published_voyage
from tests.wallet.factories import create_top_up

QUERIES = {
    "/sea-routes": {"fromPort": "BRSSZ", "toPort": "NLRTM"},
    "/enquiries": {"box": "inbox"},
}
SHIPPER_PREFIXES = ("/cargo-orders", "/deposits", "/transactions", "/wallets")


class Trade:
    """The records that fill the routes' parameters."""

    def __init__(self):
        self.enquiry = create_enquiry()
        self.carrier, self.shipper = self.enquiry.carrier, self.enquiry.shipper
        self.parties = {"carrier": self.carrier, "shipper": self.shipper}
        self.vessel = create_vessel(self.carrier, holds=build_holds(9000, 9000))
        self.voyage = create_published_voyage(
            self.carrier, vesselId=self.vessel["id"], laytimeTerms=build_laytime_terms()
        )
        self.settled_booking = create_statement(**self.parties)
        self.document = create_document(self.carrier, entity=("vessel", self.vessel["id"]))
        self.stowage_lines = []
        self.parameters = self.add_rows(self.shipper)

    def add_rows(self, shipper):
        """Add a row to every list, and return route parameters that name the new records."""
        carrier, voyage_id = self.carrier, self.voyage["id"]
        booking = create_booking(
            "deposit_paid", carrier=carrier, shipper=shipper, voyage=self.voyage
        )
        create_booking("deposit_paid", **self.parties)
        self._add_port_work(booking)
        reissue_statement(self.settled_booking, loadedT=1000 + len(self.stowage_lines))
        create_link(carrier, voyage_id)
        get_json(post_enquiry(create_shipper(), voyageId=voyage_id))
        create_document(carrier, entity=("voyage", voyage_id))
        send_share(carrier, self.document, booking)
        get_json(
            carrier.post(f"/documents/{self.document['id']}/share-links", {"expiresInDays": 7})
        )
        create_member(carrier, "viewer")
        get_json(carrier.post("/invitations", {"email": f"{uuid4()}@a.example", "role": "viewer"}))
        get_json(carrier.post("/saved-searches", {"name": "All", "tab": "cargo", "filters": {}}))
        return {
            "booking_id": booking.id,
            "cargo_order_id": create_open_cargo_order(shipper, visibility="market")["id"],
            "code": "NLRTM",
            "document_id": self.document["id"],
            "enquiry_id": self.enquiry.body["id"],
            "org_id": shipper.org_id,
            "quote_id": self.enquiry.create_quote(carrier)["id"],
            "transaction_id": create_top_up(shipper, method="bank_transfer")["id"],
            "vessel_id": self.vessel["id"],
            "voyage_id": voyage_id,
            "wallet_id": get_json(shipper.get("/wallets"))["items"][0]["id"],
        }

    def _add_port_work(self, booking):
        line = {"holdId": self.vessel["holds"][0]["id"], "bookingId": booking.id, "tonnes": 100}
        self.stowage_lines.append(line)
        get_json(
            self.carrier.put(f"/voyages/{booking.voyage_id}/stowage", {"lines": self.stowage_lines})
        )
        event = build_sof_entry("other", remark="Draft survey")
        tally = line | {"id": str(uuid4()), "kind": "tally", "direction": "load", "at": event["at"]}
        record_entries(self.carrier, booking.voyage_id, event, tally, build_position())

    def count_statements(self, rule):
        route = rule.rule.removeprefix(API_PREFIX)
        client = self.shipper if route.startswith(SHIPPER_PREFIXES) else self.carrier
        parameters = self.parameters
        if "freight-statement" in route:
            parameters = {"booking_id": self.settled_booking.id}
        path = route.replace("<", "{").replace(">", "}").format_map(parameters)
        # The first read may store a sea route.
        client.get(path, **QUERIES.get(route, {}))
        with record_statements() as statements:
            response = client.get(path, **QUERIES.get(route, {}))
        assert response.status_code == 200, route
        return len(statements)


def list_read_rules():
    return [
        rule
        for rule in get_app().url_map.iter_rules()
        if rule.rule.startswith(API_PREFIX)
        and "GET" in rule.methods
        and not rule.rule.endswith((".pdf", "/content"))
    ]


def test_statement_count_of_every_read_is_independent_of_row_count():
    trade = Trade()
    expected = {rule.rule: trade.count_statements(rule) for rule in list_read_rules()}

    trade.add_rows(create_shipper())
    trade.add_rows(create_shipper())

    assert {rule.rule: trade.count_statements(rule) for rule in list_read_rules()} == expected
