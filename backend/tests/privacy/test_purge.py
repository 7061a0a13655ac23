import json
from datetime import timedelta
from functools import partial
from pathlib import Path

import pytest
from sqlalchemy import select

from dev.mailbox import mailbox
from keelway.accounts.anonymous_user import ANONYMOUS_USER_EMAIL
from keelway.core.columns import EMAIL, ID
from keelway.core.database import db
from keelway.core.i18n import _
from keelway.core.mail import enqueue_mail
from keelway.core.outbox import OutboxMessage, enqueue_message
from keelway.core.sockets import get_organization_room, socketio
from keelway.privacy.purge import purge_user
from keelway.privacy.references import ADDRESS_COLUMNS, AUTHOR_COLUMNS, OWNER_COLUMNS
from keelway.wallet.models import Transaction
from tests.back_office.factories import create_reviewer
from tests.enquiries.factories import create_enquiry, post_acceptance
from tests.operations.factories import build_sof_entry, record_entries
from tests.organizations.factories import create_admin, create_member, create_user
from tests.privacy.factories import create_named_user, delete_and_purge, request_deletion
from tests.support.application import call_service, fetch_all, get_app, storage_directory
from tests.support.client import Client, get_json
from tests.support.populated import create_populated_organization
from tests.wallet.factories import (
    assert_ledger_is_consistent,
    create_top_up,
    create_withdrawal,
    fund_wallet,
)

# The id columns without a foreign key that refer to something other than a user.
OTHER_ID_COLUMN_NAMES = {
    *("id", "org_id", "entity_id", "source_id", "vessel_id", "booking_id", "wallet_id"),
    *("carrier_org_id", "shipper_org_id", "counterparty_org_id", "awaited_org_id", "from_org_id"),
    *("counterparty_id", "last_message_id", "latest_quote_id", "posting_id", "upload_id"),
    *("original_id", "replaces_id", "start_entry_id", "device_id", "credential_id", "storage_key"),
}


def dump_tables():
    def read_tables():
        return {
            name: repr(db.session.execute(select(table)).all())
            for name, table in db.metadata.tables.items()
        }

    return call_service(read_tables)


def list_locations(*terms):
    """Return the tables and stored files that contain one of `terms`."""
    paths = [path for path in Path(storage_directory.name).rglob("*") if path.is_file()]
    contents = dump_tables() | {str(path): repr(path.read_bytes()) for path in paths}
    return {
        location
        for location, content in contents.items()
        if any(term.lower() in content.lower() for term in terms)
    }


def invite_with_idempotency_key(admin, email):
    body = {"email": email, "role": "viewer"}
    return get_json(admin.post("/invitations", body, headers={"Idempotency-Key": "invite"}))


def send_enquiry_message(client, enquiry_id, text):
    path = f"/enquiries/{enquiry_id}/messages"
    return get_json(client.post(path, {"text": text}, headers={"Idempotency-Key": text}))


def enqueue_text(kind, recipient, text):
    if kind == "mail":
        enqueue_mail(recipient.email, "en", _("News"), _("{text}", text=text), recipient.user_id)
    else:
        rooms = [get_organization_room(recipient.org_id)]
        enqueue_message("socket", {"rooms": rooms, "event": "status", "data": {"text": text}})


def fail_delivery(*_arguments, **_options):
    raise ConnectionError("The SMTP server is down")


@pytest.fixture
def organization():
    """Its admin has used every feature, is a reviewer, and is named in other users' text."""
    user = create_named_user()
    organization = create_populated_organization(user)
    admin, ids = organization.admin, organization.ids
    send_enquiry_message(admin, ids["enquiry_id"], f"Write to {user.email}. Zoë Quintero")
    send_enquiry_message(organization.shipper, ids["enquiry_id"], "Thank you, ZOË QUINTERO")
    record_entries(admin, ids["voyage_id"], build_sof_entry("other", remark="Zoë Quintero aboard"))
    create_withdrawal(admin, "10.00", accountName="Z. Quintero")
    invite_code = invite_with_idempotency_key(create_admin(), user.email)["inviteCode"]
    get_json(user.post("/invitations/accept", {"inviteCode": invite_code}))
    get_json(user.post("/me/passkey-options"))
    top_up = create_top_up(organization.shipper, method="bank_transfer")
    create_reviewer(user).post(f"/top-ups/{top_up['id']}/reject", reason="Ask Zoë Quintero")
    return organization


def test_fixture_has_a_row_for_every_user_column(organization):
    unused_columns = [
        str(column)
        for column in OWNER_COLUMNS + AUTHOR_COLUMNS
        if not fetch_all(select(column).where(column == organization.admin.user_id))
    ]

    assert unused_columns == ["OutboxMessage.user_id", "Decision.appointee_id"]


def test_purge_leaves_no_name_address_or_id(organization, clock, monkeypatch):
    admin = organization.admin
    monkeypatch.setattr(mailbox, "send_mail", fail_delivery)
    request_deletion(admin)
    clock.advance_and_run_jobs(timedelta(days=27, hours=23, minutes=59))
    invite_with_idempotency_key(create_admin(), admin.email)
    send_enquiry_message(organization.shipper, organization.ids["enquiry_id"], "Zoë Quintero?")
    Client().post("/auth/codes", {"email": admin.email})
    short_lived_tables = {"outbox_messages", "idempotency_records", "invitations", "sign_in_codes"}
    assert list_locations("Quintero") >= short_lived_tables

    clock.advance_and_run_jobs(timedelta(minutes=1))

    assert list_locations("Quintero", admin.user_id) == set()


def test_purge_clears_payment_details_and_keeps_the_ledger_consistent(organization):
    create_withdrawal(organization.colleague, "10.00", accountName="Heron Bulk Lines")

    delete_and_purge(organization.admin)

    details = [
        (row.account_name, row.account_number, row.card_last_digits)
        for row in fetch_all(select(Transaction))
    ]
    assert set(details) == {
        (None, None, None),
        ("Heron Bulk Lines", "GB82WEST12345698765432", None),
    }
    assert_ledger_is_consistent()


def test_other_members_still_read_the_anonymised_records(organization):
    delete_and_purge(organization.admin)

    def read_text(path):
        return json.dumps(get_json(organization.colleague.get(path.format_map(organization.ids))))

    for path in (
        "/voyages/{voyage_id}/sof",
        "/enquiries/{enquiry_id}/messages",
        "/documents/{document_id}",
    ):
        assert "Deleted user" in read_text(path)
    for path in (
        *("/home", "/notifications", "/bookings/{booking_id}", "/transactions/{transaction_id}"),
        *("/voyages/{voyage_id}/tally-entries", "/voyages/{voyage_id}/tracking"),
    ):
        assert organization.admin.user_id not in read_text(path)
    assert ANONYMOUS_USER_EMAIL in create_reviewer().get("/log").text


def test_second_purge_changes_nothing(organization):
    delete_and_purge(organization.admin)
    expected = dump_tables()

    call_service(purge_user, organization.admin.user_id)

    assert dump_tables() == expected


def test_purge_removes_a_former_name_from_notifications():
    admin, user = create_admin(), create_named_user("Zoë Former")
    invite_code = invite_with_idempotency_key(admin, user.email)["inviteCode"]
    get_json(user.post("/invitations/accept", {"inviteCode": invite_code}))
    get_json(user.patch("/me", {"displayName": "Zoë Quintero"}))

    delete_and_purge(user)

    assert list_locations("Former") == set()


@pytest.mark.parametrize(
    ("name", "text", "expected"),
    [
        ("Ana Lim", "Ana Lim, not Diana Lima", "[…], not Diana Lima"),
        ("Budi", "Thank you, Budi. BUDI, not Budiman", "Thank you, […]. […], not Budiman"),
        ("will", "Will will call", "[…] will call"),
        ("Santos", "Loading at Santos", "Loading at Santos"),
        ("Heron", "Ask Heron at Heron Bulk Lines", "Ask […] at Heron Bulk Lines"),
        ("王伟", "请联系王伟先生", "请联系[…]先生"),
        ("A. (100%)", "Ask A. (100%) or AB (100%)", "Ask […] or AB (100%)"),
    ],
)
def test_purge_redacts_a_name_only_where_it_means_the_person(name, text, expected):
    enquiry = create_enquiry()
    user = create_member(enquiry.carrier, "viewer", create_named_user(name))
    get_json(enquiry.post_message(enquiry.shipper, text))

    delete_and_purge(user)

    messages = get_json(enquiry.shipper.get(f"{enquiry.path}/messages"))["items"]
    assert expected in [message["text"] for message in messages]


def test_purge_leaves_no_name_of_one_word(clock):
    enquiry = create_enquiry()
    user = create_member(enquiry.carrier, "manager", create_named_user("Suharto"))
    request_deletion(user)
    clock.advance_and_run_jobs(timedelta(days=27))
    send_enquiry_message(enquiry.shipper, enquiry.body["id"], "Where is Suharto?")

    clock.advance_and_run_jobs(timedelta(days=1))

    assert list_locations("Suharto") == set()


def test_anonymous_author_is_named_in_the_request_language(organization):
    delete_and_purge(organization.admin)

    path = f"/voyages/{organization.ids['voyage_id']}/sof"
    response = organization.colleague.send_request("GET", path, {"Accept-Language": "es"})

    assert response.json["load"]["signOff"]["signerName"] == "Usuario eliminado"


def test_purge_redacts_only_the_address_from_agreed_terms():
    enquiry = create_enquiry()
    user = create_member(enquiry.carrier, "viewer", create_named_user("No despatch"))
    quote = enquiry.create_quote(enquiry.carrier, terms=f"No despatch. Notices to {user.email}")
    get_json(post_acceptance(enquiry.shipper, quote))

    delete_and_purge(user)

    assert list_locations("No despatch. Notices to […]") == {"quotes", "bookings"}


def test_purge_keeps_a_namesake_in_an_unrelated_organization():
    admin = create_admin()
    fund_wallet(admin, "600.00")
    create_withdrawal(admin, accountName="Zoë Quintero")

    delete_and_purge(create_admin(user=create_named_user()))

    assert "Zoë Quintero" in fetch_all(select(Transaction.account_name))


def test_purge_keeps_the_replayed_response_of_an_unrelated_organization(clock):
    user = create_member(create_admin(), "viewer", create_named_user("Kestrel"))
    request_deletion(user)
    clock.advance_and_run_jobs(timedelta(days=27))
    enquiry = create_enquiry()
    expected = send_enquiry_message(enquiry.shipper, enquiry.body["id"], "Kestrel")

    clock.advance_and_run_jobs(timedelta(days=1))

    assert send_enquiry_message(enquiry.shipper, enquiry.body["id"], "Kestrel") == expected


@pytest.mark.parametrize("kind", ["mail", "socket"])
def test_purge_redacts_pending_messages_only_for_related_users(kind, clock, monkeypatch):
    colleague, outsider = create_admin(), create_admin()
    request_deletion(create_member(colleague, "viewer", create_named_user("Kestrel")))
    clock.advance_and_run_jobs(timedelta(days=27))
    monkeypatch.setattr(mailbox, "send_mail", fail_delivery)
    monkeypatch.setattr(socketio, "emit", fail_delivery)
    for recipient in (colleague, outsider):
        call_service(partial(enqueue_text, kind, recipient, "Kestrel has sailed"))

    clock.advance_and_run_jobs(timedelta(days=1))

    payloads = [repr(payload) for payload in fetch_all(select(OutboxMessage.payload))]
    [unchanged] = [payload for payload in payloads if "Kestrel" in payload]
    assert outsider.email in unchanged or outsider.org_id in unchanged
    assert sum("[…] has sailed" in payload for payload in payloads) == 1


def test_address_starts_a_new_account_after_the_purge():
    user = create_named_user()
    delete_and_purge(user)

    profile = get_json(create_user(user.email).get("/me"))

    assert (profile["id"] == user.user_id, profile["displayName"]) == (False, "")


def test_anonymous_user_cannot_sign_in():
    assert Client().post("/auth/codes", {"email": ANONYMOUS_USER_EMAIL}).status_code == 422


def test_purge_handles_every_column_that_can_refer_to_a_user():
    """Add a new column to keelway/privacy/references.py or to OTHER_ID_COLUMN_NAMES."""
    get_app()

    def can_refer_to_user(column):
        if column.foreign_keys:
            return any(
                key.column.table.name == "users" or can_refer_to_user(key.column)
                for key in column.foreign_keys
            )
        is_id = column.type is ID or column.name.endswith("_id")
        return column.type is EMAIL or (is_id and column.name not in OTHER_ID_COLUMN_NAMES)

    columns = {
        str(column)
        for table in db.metadata.tables.values()
        for column in table.columns
        if can_refer_to_user(column)
    }

    handled = OWNER_COLUMNS + AUTHOR_COLUMNS + ADDRESS_COLUMNS
    assert columns == {"users.email", *(str(column.expression) for column in handled)}
