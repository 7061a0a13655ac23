import pytest

from tests.bookings.factories import create_booking, create_shipper
from tests.documents.factories import (
    create_company_document,
    create_document,
    list_document_ids,
    open_url,
    send_download,
    send_share,
    send_upload,
)
from tests.organizations.factories import create_admin, create_member
from tests.support.client import get_error, get_json


@pytest.fixture
def booking():
    return create_booking("deposit_paid")


@pytest.fixture
def document(booking):
    """The carrier's document of the voyage."""
    return create_document(booking.carrier, entity=("voyage", booking.voyage_id))


def create_second_booking(booking, shipper=None, status="deposit_paid"):
    shipper = shipper or create_shipper("Rival Grain")
    return create_booking(
        status, shipper=shipper, carrier=booking.carrier, voyage=booking.get_voyage()
    )


def test_document_is_private_until_shared(booking):
    document = create_document(booking.carrier, entity=("booking", booking.id))

    assert send_download(booking.shipper, document).status_code == 404


def test_share_reaches_only_the_chosen_shipper(booking, document):
    other_shipper = create_second_booking(booking).shipper

    send_share(booking.carrier, document, booking)

    assert send_download(booking.shipper, document).status_code == 200
    assert send_download(other_shipper, document).status_code == 404


def test_shared_document_is_listed_under_the_booking(booking, document):
    send_share(booking.carrier, document, booking)

    ids = list_document_ids(booking.shipper, entityType="booking", entityId=booking.id)

    assert ids == [document["id"]]


def test_voyage_lists_a_shippers_document_for_the_carrier_only(booking):
    other_shipper = create_second_booking(booking).shipper
    document = create_document(booking.shipper, entity=("booking", booking.id))
    send_share(booking.shipper, document, booking)
    scope = {"entityType": "voyage", "entityId": booking.voyage_id}

    assert list_document_ids(booking.carrier, **scope) == [document["id"]]
    assert list_document_ids(other_shipper, **scope) == []


def test_shipper_cannot_see_or_choose_another_shippers_booking(booking):
    other_booking = create_second_booking(booking)
    document = create_document(booking.shipper, entity=("voyage", booking.voyage_id))

    shares = get_json(booking.shipper.get(f"/documents/{document['id']}/shares"))["items"]

    assert [share["bookingId"] for share in shares] == [booking.id]
    assert send_share(booking.shipper, document, other_booking).status_code == 404


def test_recipient_is_notified_once(booking, document):
    send_share(booking.carrier, document, booking)
    send_share(booking.carrier, document, booking)

    notifications = get_json(booking.shipper.get("/notifications"))["items"]

    entity_ids = [item["entityId"] for item in notifications if item["kind"] == "document.shared"]
    assert entity_ids == [document["id"]]


def test_recipient_can_only_read(booking, document):
    send_share(booking.carrier, document, booking)
    shipper, path = booking.shipper, f"/documents/{document['id']}"

    responses = [
        shipper.patch(path, {"name": "Renamed"}),
        shipper.delete(path),
        shipper.get(f"{path}/shares"),
        shipper.get(f"{path}/share-links"),
        shipper.post(f"{path}/share-links", {"expiresInDays": 1}),
    ]

    assert {get_error(response) for response in responses} == {(403, "not_document_owner")}


def test_removed_share_ends_downloads_and_previews(booking, document):
    send_share(booking.carrier, document, booking)
    preview_path = get_json(booking.shipper.get(f"/documents/{document['id']}"))["previewPath"]

    booking.carrier.delete(f"/documents/{document['id']}/shares/{booking.id}")

    assert send_download(booking.shipper, document).status_code == 404
    assert open_url(f"{preview_path}/pages/1").status_code == 404


def test_second_booking_of_the_same_shipper_keeps_the_access(booking, document):
    send_share(booking.carrier, document, booking)
    send_share(booking.carrier, document, create_second_booking(booking, booking.shipper))

    booking.carrier.delete(f"/documents/{document['id']}/shares/{booking.id}")

    assert send_download(booking.shipper, document).status_code == 200


def test_rejected_booking_cannot_receive_a_share(booking, document):
    rejected_booking = create_second_booking(booking, status="rejected")

    response = send_share(booking.carrier, document, rejected_booking)

    assert get_error(response) == (409, "booking_ended")


def test_unrelated_organization_cannot_attach_to_any_entity(booking):
    outsider = create_admin()
    entity_ids = {
        "vessel": booking.get_voyage()["vesselId"],
        "voyage": booking.voyage_id,
        "cargo_order": booking.cargo_order_id,
        "booking": booking.id,
        "organization": booking.carrier.org_id,
    }

    statuses = {send_upload(outsider, entity=entity).status_code for entity in entity_ids.items()}

    assert statuses == {404}


def test_company_documents_are_for_admins_only():
    admin = create_admin()
    manager = create_member(admin, "manager")
    document = create_company_document(admin)

    assert (list_document_ids(admin), list_document_ids(manager)) == ([document["id"]], [])
    assert send_download(manager, document).status_code == 404
    assert send_upload(manager, entity=("organization", admin.org_id)).status_code == 403


def test_company_document_cannot_be_shared(booking):
    document = create_company_document(booking.carrier)

    responses = [
        send_share(booking.carrier, document, booking),
        booking.carrier.post(f"/documents/{document['id']}/share-links", {"expiresInDays": 1}),
    ]

    assert {get_error(response) for response in responses} == {(403, "document_not_shareable")}
