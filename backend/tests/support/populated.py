"""An admin who has used every feature, with one private record of each kind."""

from dataclasses import dataclass

from tests.accounts.test_passkeys import register_passkey
from tests.bookings.factories import create_booking, create_shipper
from tests.cargo.factories import create_open_cargo_order
from tests.documents.factories import create_document, send_share
from tests.enquiries.factories import format_instant_in, post_enquiry
from tests.market.test_saved_searches import save_search
from tests.operations.factories import build_position, build_sof_entry, record_entries
from tests.organizations.factories import create_admin, create_member
from tests.settlement.factories import complete_voyage
from tests.sof.factories import sign_off
from tests.support.client import Client, get_json
from tests.tally.factories import SharedVoyage
from tests.tracking.factories import create_link, set_sharing
from tests.wallet.factories import create_top_up, create_withdrawal, set_gateway_status


@dataclass(frozen=True)
class PopulatedOrganization:
    admin: Client
    colleague: Client
    shipper: Client
    # A record's id by the name of the path parameter that takes it, or else by its kind.
    ids: dict[str, str]

    def get_path_id(self, path, parameter_name):
        if parameter_name == "link_id":
            return self.ids["share_link_id" if "/share-links" in path else "tracking_link_id"]
        return self.ids[parameter_name]


def create_populated_organization(user=None):
    admin, shipper = create_admin(user=user), create_shipper()
    colleague = create_member(admin, "manager")
    completed_booking = create_booking("active", carrier=admin, shipper=shipper)
    complete_voyage(completed_booking)
    ids = {
        "code": "BRSSZ",
        "org_id": shipper.org_id,
        "booking_id": completed_booking.id,
        "cargo_order_id": create_open_cargo_order(admin, visibility="private")["id"],
        **_create_voyage_records(admin, shipper),
        **_create_document_records(admin, completed_booking),
        **_create_wallet_records(admin),
        **_create_account_records(admin),
    }
    return PopulatedOrganization(admin, colleague, shipper, ids)


def _get_last_id(client, path):
    return get_json(client.get(path))["items"][-1]["id"]


def _create_voyage_records(admin, shipper):
    booking = create_booking("deposit_paid", carrier=admin, shipper=shipper)
    voyage_id, vessel_id = booking.voyage_id, booking.get_voyage()["vessel"]["id"]
    hold_ids = [hold["id"] for hold in get_json(admin.get(f"/vessels/{vessel_id}"))["holds"]]
    order = create_open_cargo_order(shipper, visibility="private")
    enquiry_id = get_json(post_enquiry(shipper, voyageId=voyage_id, cargoOrderId=order["id"]))["id"]
    terms = {"rate": "18.50", "currency": "USD", "quantityT": 800}
    quote_body = terms | {"expiresAt": format_instant_in(hours=24)}
    quote = get_json(admin.post(f"/enquiries/{enquiry_id}/quotes", quote_body))
    get_json(shipper.post(f"/enquiries/{enquiry_id}/messages", {"text": "We will check"}))

    SharedVoyage(voyage_id, vessel_id, hold_ids, admin, booking, booking).record_tally()
    record_entries(admin, voyage_id, build_sof_entry("sailed"))
    record_entries(admin, voyage_id, build_position())
    sign_off(admin, voyage_id)
    set_sharing(admin, True)
    get_json(admin.post(f"/voyages/{voyage_id}/reporting-device/claim", {"deviceId": "phone-1"}))
    return {
        "vessel_id": vessel_id,
        "hold_id": hold_ids[0],
        "voyage_id": voyage_id,
        "enquiry_id": enquiry_id,
        "quote_id": quote["id"],
        "tracking_link_id": create_link(admin, voyage_id)["id"],
    }


def _create_document_records(admin, booking):
    document = create_document(admin, entity=("voyage", booking.voyage_id))
    assert send_share(admin, document, booking).status_code == 204
    link = get_json(admin.post(f"/documents/{document['id']}/share-links", {"expiresInDays": 7}))
    return {"document_id": document["id"], "share_link_id": link["id"]}


def _create_wallet_records(admin):
    top_up = create_top_up(admin, "5000.00")
    set_gateway_status(top_up, "succeeded")
    get_json(admin.get(f"/transactions/{top_up['id']}"))
    return {
        "transaction_id": create_withdrawal(admin)["id"],
        "wallet_id": _get_last_id(admin, "/wallets"),
    }


def _create_account_records(admin):
    register_passkey(admin)
    preference = {"category": "booking", "isEmailEnabled": True}
    get_json(admin.patch("/me/notification-preferences", preference))
    invitation = get_json(admin.post("/invitations", {"email": "kim@a.example", "role": "viewer"}))
    return {
        "device_id": _get_last_id(admin, "/me/devices"),
        "passkey_id": _get_last_id(admin, "/me/passkeys"),
        "membership_id": _get_last_id(admin, "/members"),
        "notification_id": _get_last_id(admin, "/notifications"),
        "invitation_id": invitation["id"],
        "search_id": save_search(admin)["id"],
    }
